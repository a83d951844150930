import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { FormFields } from '../../components/form/FormFields';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { buildAgenda, getPartTitle } from './agenda';
import { MeetingTotal } from './MeetingTotal';
import { PART_TYPES } from './partTypes';
import { applyProgramme, insertProgrammePart, isOmitted, isValidPart } from './programme';
import { parsePartLine, type Programme, type ProgrammePart } from './programmeParser';
import { ProgrammePartSheet } from './ProgrammePartSheet';
import { buildRowKeys } from './rowKeys';
import { SECTION_STYLES } from './sections';
import type { MeetingWithParts } from './templates';
import { UnrecognizedLines } from './UnrecognizedLines';

const SONG_NAMES = ['opening', 'middle', 'closing'] as const;

interface ProgrammePreviewProps {
  form: UseFormReturn<Programme>;
  current: MeetingWithParts;
}

/** An entry of `parts` or of `unrecognizedLines` that is being corrected. */
type Selection = { partIndex: number } | { lineIndex: number };

export function ProgrammePreview({ form, current }: ProgrammePreviewProps): ReactElement {
  const { t } = useLocale();
  const programme = useWatch({ control: form.control }) as Programme;
  const { parts, unrecognizedLines } = programme;
  const [selection, setSelection] = useState<Selection>();
  const rowKeys = buildRowKeys(parts.map(({ type }) => type));
  const result = applyProgramme(current, programme);
  const removedParts = current.parts.filter(part => !result.meeting.partOrder.includes(part.id));
  const { totalMinutes } = buildAgenda(
    result.meeting,
    Object.fromEntries(result.parts.map(part => [part.id, part])),
  );

  function renderPart(part: ProgrammePart, partIndex: number): ReactElement {
    const typeName = t(`schedules.partTypes.${part.type}`);
    const { icon, color } = SECTION_STYLES[PART_TYPES[part.type].section ?? 'living'];
    return (
      <ListRow
        key={rowKeys[partIndex]}
        icon={icon}
        iconColor={color}
        title={part.title || typeName}
        subtitle={joinDetails([
          part.title && typeName,
          t('common.minutes', { minutes: part.minutes }),
          isOmitted(current.meeting, part) && t('schedules.paste.omitted'),
        ])}
        trailing={
          !isValidPart(part, t) && (
            <Badge icon="alert-circle" color="primaryText" label={t('schedules.paste.check')} />
          )
        }
        onPress={() => setSelection({ partIndex })}
      />
    );
  }

  function renderSheet(selected: Selection): ReactElement {
    const onClose = (): void => setSelection(undefined);
    if ('partIndex' in selected) {
      const replacePart = (...replacement: ProgrammePart[]): void =>
        form.setValue(
          'parts',
          parts.flatMap((part, index) => (index === selected.partIndex ? replacement : [part])),
        );
      return (
        <ProgrammePartSheet
          part={parts[selected.partIndex]}
          onSave={replacePart}
          onRemove={() => replacePart()}
          onClose={onClose}
        />
      );
    }
    const addPart = (part: ProgrammePart): void => {
      form.setValue('parts', insertProgrammePart(parts, part));
      form.setValue(
        'unrecognizedLines',
        unrecognizedLines.filter((_line, index) => index !== selected.lineIndex),
      );
    };
    return (
      <ProgrammePartSheet
        part={parsePartLine(unrecognizedLines[selected.lineIndex], 'living').part}
        onSave={addPart}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      {unrecognizedLines.length > 0 && (
        <Banner
          icon="information-circle"
          color="accent"
          message={t('schedules.paste.unrecognizedCount', { count: unrecognizedLines.length })}
        />
      )}
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'bibleReading',
            label: t('schedules.settings.bibleReading'),
            rules: FIELD_RULES.NewMeeting.bibleReading,
          },
        ]}
      />
      <Row align="flex-start">
        {SONG_NAMES.map((name, index) => (
          <Stack key={name} fill>
            <FormFields
              form={form}
              fields={[
                {
                  kind: 'number',
                  name: `songNumbers.${index}`,
                  label: t(`schedules.paste.songs.${name}`),
                  rules: FIELD_RULES.PartInput.songNumber,
                },
              ]}
            />
          </Stack>
        ))}
      </Row>
      <SectionTitle title={t('schedules.partCount', { count: parts.length })} />
      {parts.length > 0 ? (
        <RowCard>{parts.map(renderPart)}</RowCard>
      ) : (
        <Text color="textMuted">{t('schedules.paste.noParts')}</Text>
      )}
      <MeetingTotal totalMinutes={totalMinutes} />
      {removedParts.length > 0 && (
        <Banner
          icon="remove-circle"
          message={t('schedules.paste.removed', {
            titles: removedParts.map(part => getPartTitle(part, t)).join(', '),
          })}
        />
      )}
      {unrecognizedLines.length > 0 && (
        <UnrecognizedLines lines={unrecognizedLines} onSelect={lineIndex => setSelection({ lineIndex })} />
      )}
      {selection && renderSheet(selection)}
    </>
  );
}
