import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Person, Role } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SectionLabel } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { selectActivePeople } from '../people/selectors';
import { describeRights } from './describeRights';
import { PersonSheet } from './PersonSheet';

export function AccessListScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const people = useAppSelector(state => selectActivePeople(state, locale));
  const profiles = useTable('profiles');
  const viewerId = useAppSelector(selectViewerId);
  const [isPickingPerson, setIsPickingPerson] = useState(false);
  const filterByRole = (role: Role): Person[] => people.filter(person => profiles[person.id]?.role === role);
  const [admins, elders, publishers] = (['admin', 'elder', 'publisher'] as const).map(filterByRole);

  function renderPerson(person: Person): ReactElement {
    const { role, rights } = profiles[person.id];
    return (
      <ListRow
        key={person.id}
        hasAvatar
        title={getFullName(person)}
        subtitle={role === 'elder' ? describeRights(rights, t) : undefined}
        trailing={person.id === viewerId && <Badge label={t('common.you')} />}
        onPress={() => navigation.navigate('PersonAccess', { personId: person.id })}
      />
    );
  }

  return (
    <Screen
      title={t('admin.access.title')}
      footer={
        publishers.length > 0 ? (
          <Button icon="add" label={t('admin.access.add')} onPress={() => setIsPickingPerson(true)} />
        ) : (
          <Button
            icon="person-add-outline"
            label={t('people.add')}
            onPress={() => navigation.navigate('PersonForm', {})}
          />
        )
      }
    >
      <SectionLabel label={t('admin.access.admins')} />
      <RowCard>{admins.map(renderPerson)}</RowCard>
      {admins.length === 1 && (
        <Text variant="secondary" color="textMuted">
          {t('admin.access.singleAdminHint')}
        </Text>
      )}
      <SectionLabel label={t('admin.access.elders')} />
      <RowCard>
        {elders.length > 0 ? (
          elders.map(renderPerson)
        ) : (
          <ListRow
            icon="people-outline"
            title={t('admin.access.noElders')}
            subtitle={t('admin.access.noEldersHint')}
          />
        )}
      </RowCard>
      {isPickingPerson && (
        <PersonSheet
          title={t('admin.access.add')}
          people={publishers}
          onClose={() => setIsPickingPerson(false)}
        />
      )}
    </Screen>
  );
}
