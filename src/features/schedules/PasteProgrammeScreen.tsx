import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { preventLineBreaks } from '../../lib/text';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { applyProgramme, findProgrammeError } from './programme';
import { parseProgramme, type Programme } from './programmeParser';
import { ProgrammePreview } from './ProgrammePreview';
import { selectMeetingOrTemplate } from './selectors';
import { useMeetingChange } from './useMeetingChange';
import { formatWeek } from './weekTexts';

const MAX_TEXT_LENGTH = 20_000;

function ProgrammeExample(): ReactElement {
  const { t } = useLocale();
  const formatMinutes = (minutes: number): string =>
    `(${preventLineBreaks(t('common.minutes', { minutes }))})`;
  return (
    <Card>
      <Text variant="secondaryStrong">{t('schedules.paste.exampleTitle')}</Text>
      <Text variant="secondary" color="textMuted">
        {[
          t('schedules.paste.exampleReading'),
          t('schedules.numberedSong', { number: 12 }),
          `1. ${t('schedules.paste.exampleTalk')} ${formatMinutes(10)}`,
          `2. ${t('schedules.partTypes.spiritual_gems')} ${formatMinutes(10)}`,
          `3. ${t('schedules.partTypes.bible_reading')} ${formatMinutes(4)}`,
          '…',
        ].join('\n')}
      </Text>
    </Card>
  );
}

/** Two steps: the pasted text, then a preview in which the result can be corrected. */
export function PasteProgrammeScreen({ route }: StaticScreenProps<{ weekStart: string }>): ReactElement {
  const { weekStart } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const changeMeetings = useMeetingChange();
  const current = useAppSelector(state => selectMeetingOrTemplate(state, weekStart, 'midweek'));
  const [text, setText] = useState('');
  const [parsedText, setParsedText] = useState<string>();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [error, setError] = useState<string>();
  const form = useForm<Programme>({ defaultValues: parseProgramme('') });
  const closeScreen = useDiscardPrompt(text !== '', isPreviewing ? () => showStep(false) : undefined);
  const week = formatWeek(weekStart, locale);

  function showStep(isPreview: boolean): void {
    setError(undefined);
    setIsPreviewing(isPreview);
  }

  function openPreview(): void {
    if (!text.trim() || text.length > MAX_TEXT_LENGTH) {
      setError(
        text.trim()
          ? t('common.validation.tooLong', { maxLength: MAX_TEXT_LENGTH })
          : t('common.validation.required'),
      );
      return;
    }
    // Corrections are kept unless the text has changed.
    if (text !== parsedText) {
      form.reset(parseProgramme(text));
      setParsedText(text);
    }
    showStep(true);
  }

  async function saveProgramme(programme: Programme): Promise<void> {
    const programmeError = findProgrammeError(current, programme, t);
    setError(programmeError);
    const isSaved =
      !programmeError &&
      (await changeMeetings({
        weekStart,
        kinds: ['midweek'],
        transform: version => applyProgramme(version, programme),
        message: t('schedules.paste.applied'),
      }));
    if (isSaved) {
      closeScreen();
    }
  }

  if (!useHasRight('schedules')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (isPreviewing) {
    return (
      <Screen
        key="preview"
        title={t('schedules.paste.previewTitle')}
        subtitle={week}
        canRefresh={false}
        footer={
          <>
            {error && <FieldError message={error} />}
            <Button
              label={t('schedules.paste.apply')}
              isLoading={form.formState.isSubmitting}
              onPress={form.handleSubmit(saveProgramme, () => setError(t('common.validation.summary')))}
            />
          </>
        }
      >
        <ProgrammePreview form={form} current={current} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('schedules.paste.title')}
      subtitle={week}
      canRefresh={false}
      footer={<Button label={t('schedules.paste.preview')} onPress={openPreview} />}
    >
      <TextField
        multiline
        autoCorrect={false}
        label={t('schedules.paste.field')}
        placeholder={t('schedules.paste.placeholder')}
        value={text}
        onChange={setText}
        error={error}
      />
      <ProgrammeExample />
    </Screen>
  );
}
