import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Eligibility, Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { SelectField } from '../../components/form/PickerFields';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight, useSubmitMutation } from '../../store/hooks';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { ELIGIBILITY_AREAS, ELIGIBILITY_PRESETS, findPresetName } from './eligibility';
import { MemberChecklist } from './MemberChecklist';
import { changeEligibility } from './mutations';
import { type Member, selectActiveMembers } from './selectors';

type Change = Schemas['EligibilityChange'];

/** Gives each person who is not eligible for anything the preset that fits them. */
function listPresetChanges(members: Member[]): Change[] {
  return members.flatMap(member => {
    const presetName = member.eligibility.length === 0 ? findPresetName(member) : undefined;
    return presetName ? [{ personId: member.id, added: ELIGIBILITY_PRESETS[presetName], removed: [] }] : [];
  });
}

export function BulkEligibilityScreen({
  route,
}: StaticScreenProps<{ eligibility?: Eligibility } | undefined>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitMutation();
  const members = useAppSelector(state => selectActiveMembers(state, locale));
  const [eligibility, setEligibility] = useState<Eligibility>(route.params?.eligibility ?? 'bible_reading');
  const presetChanges = listPresetChanges(members);
  const listEligibleIds = (value: Eligibility): string[] =>
    members.filter(member => member.eligibility.includes(value)).map(member => member.id);
  const eligibleIds = listEligibleIds(eligibility);

  async function submitChanges(changes: Change[]): Promise<void> {
    if ((await submitMutation(changeEligibility, { changes })) && changes.length > 1) {
      const inverse = changes.map(({ personId, added, removed }) => ({
        personId,
        added: removed,
        removed: added,
      }));
      showToast(t('people.bulk.changed', { count: changes.length }), {
        label: t('common.undo'),
        onPress: () => submitMutation(changeEligibility, { changes: inverse }),
      });
    }
  }

  function setEligibleIds(ids: string[]): Promise<void> {
    const addedIds = ids.filter(id => !eligibleIds.includes(id));
    const removedIds = eligibleIds.filter(id => !ids.includes(id));
    return submitChanges([
      ...addedIds.map(personId => ({ personId, added: [eligibility], removed: [] })),
      ...removedIds.map(personId => ({ personId, added: [], removed: [eligibility] })),
    ]);
  }

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen title={t('people.bulk.title')} hasList>
      <MemberChecklist
        header={
          <>
            {presetChanges.length > 0 && (
              <Banner
                icon="sparkles-outline"
                color="accent"
                message={t('people.bulk.unset', { count: presetChanges.length })}
                action={{ label: t('people.bulk.applyPresets'), onPress: () => submitChanges(presetChanges) }}
              />
            )}
            <SelectField
              label={t('people.eligibleFor')}
              hint={t('people.bulk.hint')}
              value={eligibility}
              onChange={setEligibility}
              options={ELIGIBILITY_AREAS.flatMap(area =>
                area.values.map(value => ({
                  value,
                  label: t(`people.eligibility.${value}`),
                  description: `${t(`people.areas.${area.name}`)} · ${t('people.count', { count: listEligibleIds(value).length })}`,
                })),
              )}
            />
          </>
        }
        members={members}
        checkedIds={eligibleIds}
        onChange={setEligibleIds}
        renderBadge={member => <WaitingBadge recordId={member.id} />}
      />
    </Screen>
  );
}
