import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getBounds } from '../../lib/geometry';
import { usePlatform } from '../../platform/context';
import type { MapPolygon } from '../../platform/maps';
import type { PickedFile } from '../../platform/types';
import { useHasRight, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { POLYGON_STYLES } from './mapPolygons';
import { TerritoryMap } from './TerritoryMap';
import { NumberTile } from './NumberTile';

const MAP_HEIGHT = 180;

type ImportItem = Schemas['TerritoryImportItem'] & { id: string };

interface Preview {
  file: PickedFile;
  items: ImportItem[];
}

export function TerritoryImportScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { pickFile } = usePlatform();
  const { engine } = useWorkspace();
  const { isRunning, runAction } = useAsyncAction();
  const [preview, setPreview] = useState<Preview>();
  const acceptedCount = preview?.items.filter(item => item.polygon).length ?? 0;

  async function previewFile(): Promise<void> {
    const file = await pickFile();
    if (file) {
      const { items } = await engine.send(
        buildRequest('post', '/imports/territories/preview', { body: file }),
      );
      setPreview({ file, items: items.map((item, index) => ({ ...item, id: String(index) })) });
    }
  }

  async function importFile(file: PickedFile): Promise<void> {
    await engine.send(buildRequest('post', '/imports/territories', { body: file }));
    showToast(t('territories.import.done', { count: acceptedCount }));
    navigation.goBack();
  }

  if (!useHasRight('territories')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (!preview) {
    return (
      <Screen title={t('territories.import.title')} canRefresh={false}>
        <EmptyState
          icon="map"
          title={t('territories.import.formats')}
          message={t('territories.import.introduction')}
        >
          <Button
            label={t('territories.import.choose')}
            isLoading={isRunning}
            onPress={() => runAction(previewFile)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      hasList
      title={t('territories.import.title')}
      subtitle={preview.file.name}
      footer={
        <>
          <Button
            label={t('territories.import.confirm', { count: acceptedCount })}
            isDisabled={acceptedCount === 0}
            isLoading={isRunning}
            onPress={() => runAction(() => importFile(preview.file))}
          />
          <Button
            isCompact
            variant="text"
            label={t('territories.import.chooseAnother')}
            onPress={() => runAction(previewFile)}
          />
        </>
      }
    >
      <PreviewList items={preview.items} />
    </Screen>
  );
}

function PreviewList({ items }: { items: ImportItem[] }): ReactElement {
  const { t } = useLocale();
  const skippedItems = items.filter(item => item.rejection);
  const polygons = items.flatMap(({ id, number, name, polygon }): MapPolygon[] => {
    const ring = polygon?.coordinates[0];
    return ring
      ? [
          {
            id,
            ring,
            bounds: getBounds(ring),
            style: POLYGON_STYLES.available,
            label: number,
            accessibilityLabel: name,
          },
        ]
      : [];
  });
  return (
    <VirtualList
      header={
        polygons.length > 0 && (
          <TerritoryMap isStatic polygons={polygons} height={MAP_HEIGHT} fallback="outline" />
        )
      }
      sections={[
        { label: t('territories.import.skipped', { total: skippedItems.length }), items: skippedItems },
        {
          label: t('territories.import.created', { total: polygons.length }),
          items: items.filter(item => item.polygon),
        },
      ]}
      getKey={item => item.id}
      renderItem={({ id, number, name, rejection, otherNumber }) => (
        <ListRow
          leading={<NumberTile number={number || '–'} />}
          title={name || t('territories.import.unnamed', { number: Number(id) + 1 })}
          subtitle={rejection ? t(`territories.errors.${rejection}`, { otherNumber }) : undefined}
          accessory={
            <Icon
              name={rejection ? 'alert-circle-outline' : 'checkmark-circle'}
              color={rejection ? 'warning' : 'success'}
            />
          }
        />
      )}
      emptyState={<EmptyState icon="map" title={t('territories.errors.territory_file_empty')} />}
    />
  );
}
