import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { useConfirm } from '../../components/confirm';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { useSubmitMutation } from '../../store/hooks';
import { changeTerritoryDueDate, deleteTerritory } from './mutations';
import type { Territory } from './types';

/** What only an elder with the right does with a territory. */
export function TerritoryMenu({ territory }: { territory: Territory }): ReactElement {
  const { id, number, dueAt } = territory;
  const { t } = useLocale();
  const { DateTimePicker } = usePlatform();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'dueDate'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function confirmDeletion(): Promise<void> {
    const question = {
      title: t('territories.deleteTitle', { number }),
      message: t('territories.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if ((await confirm(question)) && (await submitMutation(deleteTerritory, { id, number }))) {
      navigation.goBack();
    }
  }

  function changeDueDate(date: string): void {
    closeSheet();
    void submitMutation(changeTerritoryDueDate, { id, number, dueAt: date });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('territories.numbered', { number })}
          onClose={closeSheet}
          actions={[
            dueAt !== null && {
              icon: 'swap-horizontal',
              label: t('territories.reassign'),
              onPress: () => navigation.navigate('TerritoryAssignForm', { territoryId: id }),
            },
            dueAt !== null && {
              icon: 'calendar-outline',
              label: t('territories.changeDueDate'),
              onPress: () => setOpenSheet('dueDate'),
            },
            {
              icon: 'create-outline',
              label: t('territories.edit'),
              onPress: () => navigation.navigate('TerritoryForm', { territoryId: id }),
            },
            {
              icon: 'trash-outline',
              label: t('territories.delete'),
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
      {openSheet === 'dueDate' && dueAt && (
        <DateTimePicker
          title={t('territories.dates.due')}
          mode="date"
          value={dueAt}
          onSelect={changeDueDate}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
