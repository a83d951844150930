import { type ReactElement, useState } from 'react';

import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { RadioRow } from '../../components/ChoiceRows';
import { SectionTitle } from '../../components/Headings';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type Translate, useLocale } from '../../i18n';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectCongregation, selectToday } from '../../store/selectors';
import { buildFileName } from '../printing/fileName';
import { useShareFile } from '../printing/useShareFile';
import { useVerifiedAction } from './useVerifiedAction';

type ExportFormat = Schemas['ExportInput']['format'];
type ExportFile = Schemas['ExportFile'];

const MIME_TYPES: Record<ExportFormat, string> = { json: 'application/json', csv: 'text/csv' };
const FORMATS = Object.keys(MIME_TYPES) as ExportFormat[];

function getFileTitle({ name }: ExportFile, t: Translate): string {
  return t(`admin.export.tables.${name as 'all'}`, { defaultValue: name });
}

function ExportFileRow({ file, format }: { file: ExportFile; format: ExportFormat }): ReactElement {
  const { t } = useLocale();
  const congregation = useAppSelector(selectCongregation);
  const today = useAppSelector(selectToday);
  const { shareFile } = useShareFile();
  const fileName = buildFileName([congregation.name, file.name, today], format);
  return (
    <ListRow
      icon="document-text-outline"
      title={getFileTitle(file, t)}
      subtitle={t('admin.export.rowCount', { count: file.rowCount })}
      accessory={<Icon name="share-outline" />}
      onPress={() => shareFile(() => ({ fileName, mimeType: MIME_TYPES[format], content: file.content }))}
    />
  );
}

export function ExportDataScreen(): ReactElement {
  const { t, compareText } = useLocale();
  const { engine } = useWorkspace();
  const { secondStepSheet, isRunning, runVerifiedAction } = useVerifiedAction();
  const [format, setFormat] = useState<ExportFormat>('json');
  const [filesByFormat, setFilesByFormat] = useState<Partial<Record<ExportFormat, ExportFile[]>>>({});
  const files = filesByFormat[format];

  async function exportData(): Promise<void> {
    const response = await engine.send(buildRequest('post', '/exports', { body: { format } }));
    const sortedFiles = response.files.sort((first, second) =>
      compareText(getFileTitle(first, t), getFileTitle(second, t)),
    );
    setFilesByFormat({ ...filesByFormat, [format]: sortedFiles });
  }

  return (
    <Screen
      title={t('admin.export.title')}
      canRefresh={false}
      footer={
        !files && (
          <Button
            label={t('admin.export.start')}
            isLoading={isRunning}
            onPress={() => runVerifiedAction(exportData)}
          />
        )
      }
    >
      <Text color="textMuted">{t('admin.export.message')}</Text>
      <RowCard>
        {FORMATS.map(option => (
          <RadioRow
            key={option}
            title={option.toUpperCase()}
            subtitle={t(`admin.export.formats.${option}`)}
            isChecked={option === format}
            onChange={() => setFormat(option)}
          />
        ))}
      </RowCard>
      <Banner icon="lock-closed" message={t('admin.export.warning')} />
      {files && (
        <>
          <SectionTitle title={t('admin.export.ready')} />
          <RowCard>
            {files.map(file => (
              <ExportFileRow key={file.name} file={file} format={format} />
            ))}
          </RowCard>
        </>
      )}
      {secondStepSheet}
    </Screen>
  );
}
