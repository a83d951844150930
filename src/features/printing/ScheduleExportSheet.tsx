import { type ReactElement, useState } from 'react';

import type { MeetingKind } from '../../api/types';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SwitchRow } from '../../components/ChoiceRows';
import { Row } from '../../components/Stack';
import { getLocale, useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { usePlatform } from '../../platform/context';
import { useAppSelector } from '../../store/hooks';
import { selectCongregation, selectIsElder, selectTables } from '../../store/selectors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { selectMeeting } from '../schedules/selectors';
import { getDefaultStart } from '../schedules/templates';
import { ExportSheet } from './ExportSheet';
import { RangeOptions } from './RangeOptions';
import { buildScheduleDocument } from './scheduleDocument';
import { formatRange, getWeekRange, isAtMostOneWeek, listSelectedMeetings } from './scheduleRange';
import { buildScheduleText } from './scheduleText';
import { buildSlipsDocument } from './slipDocument';
import { listSlips } from './slips';
import type { ExportAction } from './useExportDocument';

type Content = MeetingKind | 'both' | 'slips';

const KINDS_BY_CONTENT: Record<Content, MeetingKind[]> = {
  midweek: ['midweek'],
  weekend: ['weekend'],
  both: ['midweek', 'weekend'],
  slips: ['midweek'],
};

interface ScheduleExportSheetProps {
  weekStart: string;
  kind: MeetingKind;
  action: ExportAction;
  onClose: () => void;
}

export function ScheduleExportSheet({
  weekStart,
  kind,
  action,
  onClose,
}: ScheduleExportSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { shareText } = usePlatform();
  const { runAction } = useAsyncAction();
  const tables = useAppSelector(selectTables);
  const congregation = useAppSelector(selectCongregation);
  const isElder = useAppSelector(selectIsElder);
  const shownMeeting = useAppSelector(state => selectMeeting(state, weekStart, kind));
  const [range, setRange] = useState(getWeekRange(weekStart));
  const [content, setContent] = useState<Content>(kind);
  // A draft reaches the notice board only on purpose: when it is on screen, or switched on here.
  const [includesDrafts, setIncludesDrafts] = useState(isElder && shownMeeting?.status === 'draft');

  const selection = { ...range, kinds: KINDS_BY_CONTENT[content], includesDrafts };
  const meetings = listSelectedMeetings(tables.meetings, selection);
  const draftCount = listSelectedMeetings(tables.meetings, { ...selection, includesDrafts: isElder }).filter(
    meeting => meeting.status === 'draft',
  ).length;
  const slips = content === 'slips' ? listSlips(tables.parts, meetings) : undefined;
  const count = (slips ?? meetings).length;
  const contents: Content[] = isElder
    ? ['midweek', 'weekend', 'both', 'slips']
    : ['midweek', 'weekend', 'both'];

  async function shareAsText(): Promise<void> {
    const text = buildScheduleText({ tables, locale: getLocale(congregation.language) }, meetings);
    if (await runAction(() => shareText(text))) {
      onClose();
    }
  }

  return (
    <ExportSheet
      title={t(`printing.sheetTitles.${action}`)}
      summary={
        count > 0
          ? t(`printing.counts.${content}`, { count })
          : t(slips ? 'printing.noSlips' : 'printing.noMeetings')
      }
      details={formatRange(range, locale)}
      isEmpty={count === 0}
      action={action}
      buildDocument={context =>
        slips ? buildSlipsDocument(context, slips, range) : buildScheduleDocument(context, selection)
      }
      onClose={onClose}
      extraButton={
        count > 0 &&
        !slips &&
        isAtMostOneWeek(range) && (
          <Button
            variant="text"
            icon="chatbubble-outline"
            label={t('printing.shareAsText')}
            onPress={shareAsText}
          />
        )
      }
    >
      <RangeOptions
        weekStart={weekStart}
        month={getMonth((shownMeeting ?? getDefaultStart(congregation, weekStart, kind)).date)}
        value={range}
        onChange={setRange}
      />
      <Row wrap gap="sm" role="radiogroup">
        {contents.map(option => (
          <Chip
            key={option}
            label={t(`printing.contents.${option}`)}
            isSelected={option === content}
            onPress={() => setContent(option)}
          />
        ))}
      </Row>
      {draftCount > 0 && (
        <RowCard>
          <SwitchRow
            title={t('printing.includeDrafts', { count: draftCount })}
            subtitle={t('printing.draftsHint')}
            isChecked={includesDrafts}
            onChange={setIncludesDrafts}
          />
        </RowCard>
      )}
    </ExportSheet>
  );
}
