import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectIsAdmin } from '../../store/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { selectMembers } from './selectors';
import { useMemberFilter } from './useMemberFilter';

function PeopleMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  return (
    <ActionSheet
      title={t('people.title')}
      onClose={onClose}
      actions={[
        {
          icon: 'checkbox-outline',
          label: t('people.bulk.title'),
          description: t('people.bulk.description'),
          onPress: () => navigation.navigate('BulkEligibility'),
        },
        {
          icon: 'qr-code-outline',
          label: t('people.cards.title'),
          description: t('people.cards.description'),
          onPress: () => navigation.navigate('CodeCards', {}),
        },
        {
          icon: 'document-attach-outline',
          label: t('imports.people.title'),
          description: t('imports.description'),
          onPress: () => navigation.navigate('ImportFile', { kind: 'people' }),
        },
        isAdmin && {
          icon: 'stats-chart-outline',
          label: t('imports.reports.title'),
          description: t('imports.description'),
          onPress: () => navigation.navigate('ImportFile', { kind: 'reports' }),
        },
      ]}
    />
  );
}

export function PeopleScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const members = useAppSelector(state => selectMembers(state, locale));
  const { controls, matches, emptyState, describeMember } = useMemberFilter(members);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOnlyViewer = members.length === 1;

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen
      title={t('people.title')}
      hasList
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      addButton={{ label: t('people.add'), onPress: () => navigation.navigate('PersonForm', {}) }}
    >
      <VirtualList
        header={!isOnlyViewer && controls}
        sections={[{ items: matches }]}
        getKey={member => member.id}
        renderItem={member => (
          <ListRow
            hasAvatar
            title={getFullName(member)}
            subtitle={describeMember(member)}
            trailing={<WaitingBadge recordId={member.id} />}
            onPress={() => navigation.navigate('Person', { personId: member.id })}
          />
        )}
        emptyState={emptyState}
        footer={
          isOnlyViewer && (
            <EmptyState icon="people" title={t('people.empty.title')} message={t('people.empty.message')}>
              <Button
                label={t('imports.people.title')}
                onPress={() => navigation.navigate('ImportFile', { kind: 'people' })}
              />
            </EmptyState>
          )
        }
      />
      {isMenuOpen && <PeopleMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
