/** The controls above a schedule. They are memoized, because they are the same in every week. */
import { memo, type ReactElement } from 'react';

import type { MeetingKind } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsElder } from '../../store/selectors';
import { useIsNarrow } from '../../theme';

export type ScheduleTab = MeetingKind | 'duties';
export type ScheduleSheet = 'print' | 'share' | 'menu';

function ScheduleActionsView({ onOpen }: { onOpen: (sheet: ScheduleSheet) => void }): ReactElement {
  const { t } = useLocale();
  const isElder = useAppSelector(selectIsElder);
  // A third button would break the heading on a narrow phone, and the print sheet also shares.
  const hasShareButton = !useIsNarrow() || !isElder;
  return (
    <>
      <IconButton icon="print-outline" label={t('common.print')} onPress={() => onOpen('print')} />
      {hasShareButton && (
        <IconButton icon="share-outline" label={t('common.share')} onPress={() => onOpen('share')} />
      )}
      {isElder && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => onOpen('menu')}
        />
      )}
    </>
  );
}

export const ScheduleActions = memo(ScheduleActionsView);

interface ScheduleTabsProps {
  tab: ScheduleTab;
  onChange: (changes: { tab: ScheduleTab }) => void;
}

function ScheduleTabsView({ tab, onChange }: ScheduleTabsProps): ReactElement {
  const { t } = useLocale();
  return (
    <SegmentedControl<ScheduleTab>
      value={tab}
      onChange={value => onChange({ tab: value })}
      options={[
        { value: 'midweek', label: t('schedules.kinds.midweek') },
        { value: 'weekend', label: t('schedules.kinds.weekend') },
        { value: 'duties', label: t('schedules.dutiesTab') },
      ]}
    />
  );
}

export const ScheduleTabs = memo(ScheduleTabsView);
