import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { getPioneerCategory } from '../reports/pioneers';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { ActivationButton } from './ActivationButton';
import { AssignmentHistory } from './AssignmentHistory';
import { ContactCard, EligibilitySection, HouseholdSection } from './PersonDetails';
import { PersonLinks } from './PersonLinks';
import { findMember } from './selectors';
import { SignInCard } from './SignInCard';
import { getStanding } from './standing';

export function PersonScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const { personId } = route.params;
  const { t } = useLocale();
  const navigation = useNavigation();
  const tables = useAppSelector(selectTables);
  const member = findMember(tables, personId);
  const pioneerCategory = getPioneerCategory(tables, personId, getMonth(useAppSelector(selectToday)));

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (!member) {
    return <UnavailableScreen reason="missing" />;
  }
  return (
    <Screen
      actions={
        <IconButton
          icon="create-outline"
          label={t('people.edit')}
          onPress={() => navigation.navigate('PersonForm', { personId })}
        />
      }
    >
      <Stack align="center" gap="sm">
        <Avatar name={getFullName(member)} size={72} />
        <Text
          variant="figure"
          color="heading"
          role="heading"
          align="center"
          maxScale={1.2}
          style={styles.name}
        >
          {getFullName(member)}
        </Text>
      </Stack>
      <Row wrap gap="sm" justify="center">
        <Badge label={t(`people.standings.${getStanding(member)}`)} />
        {pioneerCategory && <Badge color="success" label={t(`reports.category.${pioneerCategory}`)} />}
        {member.gender && <Badge color="textMuted" label={t(`people.genders.${member.gender}`)} />}
        {member.role !== 'publisher' && (
          <Badge icon="shield-checkmark-outline" color="warning" label={t(`people.roles.${member.role}`)} />
        )}
        <WaitingBadge recordId={personId} />
      </Row>
      {member.active ? (
        <SignInCard member={member} />
      ) : (
        <>
          <Banner icon="person-remove-outline" message={t('people.deactivate.banner')} />
          <ActivationButton member={member} />
        </>
      )}
      <ContactCard member={member} />
      <PersonLinks member={member} />
      <HouseholdSection member={member} />
      <EligibilitySection member={member} />
      <AssignmentHistory personId={personId} />
      {member.active && <ActivationButton member={member} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { alignSelf: 'stretch' } });
