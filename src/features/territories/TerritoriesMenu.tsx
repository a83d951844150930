import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../i18n';
import { useHasRight, useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { useShareFile } from '../printing/useShareFile';
import { buildGeoJsonFile } from './geoJsonExport';
import { RecordExportSheet } from './RecordExportSheet';

export function TerritoriesMenu(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const canManage = useHasRight('territories');
  const { shareFile } = useShareFile();
  const [openSheet, setOpenSheet] = useState<'menu' | 'record'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('territories.title')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'print-outline',
              label: t('territories.record.title'),
              description: t('territories.record.description'),
              onPress: () => setOpenSheet('record'),
            },
            canManage && {
              icon: 'download-outline',
              label: t('territories.import.title'),
              description: t('territories.import.formats'),
              onPress: () => navigation.navigate('TerritoryImport'),
            },
            {
              icon: 'share-outline',
              label: t('territories.export.title'),
              description: t('territories.export.description'),
              onPress: () => shareFile(() => buildGeoJsonFile(selectTables(store.getState()), locale)),
            },
          ]}
        />
      )}
      {openSheet === 'record' && <RecordExportSheet onClose={closeSheet} />}
    </>
  );
}
