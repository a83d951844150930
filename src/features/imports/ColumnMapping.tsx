import { type ReactElement, useState } from 'react';

import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { SelectField } from '../../components/form/PickerFields';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { type ColumnField, getFieldLabel } from './describeRow';
import type { ImportDraft, ImportOptions } from './useFileImport';

type Column = Schemas['ImportColumn'];

interface ColumnMappingProps {
  draft: ImportDraft;
  onChange: (changes: Partial<ImportOptions>) => void;
}

/** What the file leaves open: the sheet, the header row and the order of day and month. */
function FileQuestions({ draft: { preview, options }, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t('imports.sheet')}
          hint={t('imports.sheetHint')}
          value={preview.sheetName}
          options={preview.sheetNames.map(name => ({ value: name, label: name }))}
          onChange={sheetName => onChange({ sheetName, overrides: [], hasHeader: true })}
        />
      )}
      {!preview.isHeaderRecognized && (
        <RowCard>
          <SwitchRow
            title={t('imports.hasHeader')}
            isChecked={options.hasHeader}
            onChange={hasHeader => onChange({ hasHeader })}
          />
        </RowCard>
      )}
      {preview.ambiguousDate ? (
        <SelectField
          label={t('imports.dateOrder.label')}
          error={
            options.dateOrder ? undefined : t('imports.dateOrder.question', { value: preview.ambiguousDate })
          }
          value={options.dateOrder}
          options={(['day_first', 'month_first'] as const).map(value => ({
            value,
            label: t(`imports.dateOrder.${value}`),
          }))}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      ) : null}
    </>
  );
}

export function ColumnMapping({ draft, onChange }: ColumnMappingProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { preview, options } = draft;
  const [editedColumn, setEditedColumn] = useState<Column>();
  const missingLabels = preview.missingFields.map(field => getFieldLabel(field, locale));
  const getTitle = ({ header, index }: Column): string =>
    header || t('imports.columnNumber', { number: index + 1 });
  const getLabel = (field: ColumnField | null): string =>
    field ? getFieldLabel(field, locale) : t('imports.ignored');

  function setField({ index }: Column, field: ColumnField | null): void {
    onChange({
      overrides: [...options.overrides.filter(override => override.index !== index), { index, field }],
    });
  }

  return (
    <>
      {missingLabels.length > 0 ? (
        <Banner
          icon="alert-circle"
          message={t('imports.missingFields', { fields: missingLabels.join(', ') })}
        />
      ) : (
        <Text color="textMuted">{t('imports.mappingHint')}</Text>
      )}
      <FileQuestions draft={draft} onChange={onChange} />
      <RowCard>
        {preview.columns.map(column => (
          <ListRow
            key={column.index}
            title={getTitle(column)}
            subtitle={column.example}
            trailing={<Badge color={column.field ? 'accent' : 'textMuted'} label={getLabel(column.field)} />}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </RowCard>
      {editedColumn && (
        <OptionSheet
          title={getTitle(editedColumn)}
          value={editedColumn.field}
          options={[null, ...preview.availableFields].map(field => ({
            value: field,
            label: getLabel(field),
          }))}
          onSelect={field => setField(editedColumn, field)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}
