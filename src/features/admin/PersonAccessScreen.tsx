import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { RadioRow } from '../../components/ChoiceRows';
import { SectionLabel } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectCongregation, selectViewerId } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { PersonalCodeCard } from '../people/PersonalCodeCard';
import { RightsCard } from './RightsCard';
import { useAccessActions } from './useAccessActions';

const ROLES = ['publisher', 'elder', 'admin'] as const;

function NewCodeSheet(props: { name: string; personalCode: string; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const { code } = useAppSelector(selectCongregation);
  return (
    <Sheet
      title={t('admin.access.newCode', { name: props.name })}
      subtitle={t('admin.access.newCodeHint')}
      onClose={props.onClose}
      footer={<Button label={t('common.done')} onPress={props.onClose} />}
    >
      <PersonalCodeCard congregationCode={code ?? ''} personalCode={props.personalCode} />
    </Sheet>
  );
}

export function PersonAccessScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const { personId } = route.params;
  const { t } = useLocale();
  const person = findRecord(useTable('people'), personId);
  const profile = findRecord(useTable('profiles'), personId);
  const isViewer = useAppSelector(selectViewerId) === personId;
  const name = person ? getFullName(person) : '';
  const actions = useAccessActions(personId, name);

  if (!person || !profile || person.isErased) {
    return <UnavailableScreen reason="missing" />;
  }
  const canChangeAccess = person.active && !isViewer;
  return (
    <Screen title={name} subtitle={t('admin.access.title')}>
      {canChangeAccess ? (
        <RowCard>
          {ROLES.map(role => (
            <RadioRow
              key={role}
              title={t(`admin.roles.${role}.name`)}
              subtitle={t(`admin.roles.${role}.description`)}
              isChecked={role === profile.role}
              onChange={() => role !== profile.role && actions.changeRole(role)}
            />
          ))}
        </RowCard>
      ) : (
        <Banner
          icon="information-circle"
          color="accent"
          message={t(isViewer ? 'admin.access.ownAccess' : 'admin.access.inactive')}
        />
      )}
      {canChangeAccess && profile.role === 'elder' && (
        <>
          <SectionLabel label={t('admin.access.rights')} />
          <RightsCard profile={profile} />
        </>
      )}
      {!isViewer && (
        <RowCard>
          {person.active && profile.role === 'admin' && (
            <ListRow
              icon="refresh-outline"
              title={t('admin.reset.title')}
              subtitle={t('admin.reset.subtitle')}
              onPress={actions.resetSecondStep}
            />
          )}
          <ListRow
            icon="trash-outline"
            iconColor="primaryText"
            titleColor="primaryText"
            title={t('admin.erase.title')}
            subtitle={t('admin.erase.subtitle')}
            onPress={actions.erasePerson}
          />
        </RowCard>
      )}
      {actions.secondStepSheet}
      {actions.newCode && (
        <NewCodeSheet name={name} personalCode={actions.newCode} onClose={actions.clearNewCode} />
      )}
    </Screen>
  );
}
