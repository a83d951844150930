import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card, RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { ELIGIBILITY_AREAS } from './eligibility';
import { listRelatives } from './personForm';
import { type Member, selectMembers } from './selectors';

/** Lets a long email address wrap between its two parts. */
const ZERO_WIDTH_SPACE = '\u200B';

export function ContactCard({ member }: { member: Member }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const group = findRecord(useTable('groups'), member.groupId);

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showErrorToast(t('people.noApp')));
  }

  return (
    <RowCard>
      <ListRow
        icon="albums-outline"
        overline={t('people.group')}
        title={group?.name ?? t('people.noGroup')}
        onPress={() => navigation.navigate('Group', { groupId: member.groupId })}
      />
      {member.phone !== '' && (
        <ListRow
          icon="call-outline"
          overline={t('people.phone')}
          title={member.phone}
          onPress={() => openUrl(`tel:${member.phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
      {member.email !== '' && (
        <ListRow
          icon="mail-outline"
          overline={t('people.email')}
          title={member.email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
          onPress={() => openUrl(`mailto:${encodeURIComponent(member.email).replace('%40', '@')}`)}
        />
      )}
    </RowCard>
  );
}

export function HouseholdSection({ member }: { member: Member }): ReactElement | null {
  const locale = useLocale();
  const navigation = useNavigation();
  const relatives = listRelatives(
    useAppSelector(state => selectMembers(state, locale)),
    member,
  );
  if (relatives.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={locale.t('people.household')} />
      <RowCard>
        {relatives.map(relative => (
          <ListRow
            key={relative.id}
            hasAvatar
            title={getFullName(relative)}
            onPress={() => navigation.dispatch(StackActions.push('Person', { personId: relative.id }))}
          />
        ))}
      </RowCard>
    </>
  );
}

export function EligibilitySection({ member }: { member: Member }): ReactElement {
  const { t } = useLocale();
  const areas = ELIGIBILITY_AREAS.map(({ name, values }) => ({
    name,
    values: values.filter(value => member.eligibility.includes(value)),
  })).filter(area => area.values.length > 0);
  return (
    <>
      <SectionTitle title={t('people.eligibleFor')} />
      <Card>
        {areas.length === 0 && <Text color="textMuted">{t('people.noEligibility')}</Text>}
        {areas.map(area => (
          <Stack key={area.name} gap="sm">
            <Text variant="secondary" color="textMuted">
              {t(`people.areas.${area.name}`)}
            </Text>
            <Row wrap gap="sm">
              {area.values.map(value => (
                <Badge key={value} color="text" label={t(`people.eligibility.${value}`)} />
              ))}
            </Row>
          </Stack>
        ))}
      </Card>
    </>
  );
}
