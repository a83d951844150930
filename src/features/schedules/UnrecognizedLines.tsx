import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { buildRowKeys } from './rowKeys';

/** A whole workbook page has many lines of notes and questions, which start collapsed. */
const MAX_EXPANDED_LINE_COUNT = 3;

interface UnrecognizedLinesProps {
  lines: string[];
  onSelect: (lineIndex: number) => void;
}

/** The pasted lines that are not part of the programme. Each can be made a part. */
export function UnrecognizedLines({ lines, onSelect }: UnrecognizedLinesProps): ReactElement {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(lines.length <= MAX_EXPANDED_LINE_COUNT);
  const rowKeys = buildRowKeys(lines);
  return (
    <>
      <SectionTitle title={t('schedules.paste.unrecognized')} />
      <Text variant="secondary" color="textMuted">
        {t('schedules.paste.unrecognizedHint')}
      </Text>
      {isExpanded ? (
        <RowCard>
          {lines.map((line, lineIndex) => (
            <ListRow
              key={rowKeys[lineIndex]}
              title={line}
              titleColor="textMuted"
              aria-label={`${t('schedules.part.add')}: ${line}`}
              accessory={<Icon name="add-circle-outline" />}
              onPress={() => onSelect(lineIndex)}
            />
          ))}
        </RowCard>
      ) : (
        <Button
          variant="outline"
          label={t('schedules.paste.showLines', { count: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
