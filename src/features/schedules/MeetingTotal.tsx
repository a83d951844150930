import { memo, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { STANDARD_MEETING_MINUTES } from './agenda';

function MeetingTotalView({ totalMinutes }: { totalMinutes: number }): ReactElement {
  const { t } = useLocale();
  const values = {
    total: totalMinutes,
    limit: STANDARD_MEETING_MINUTES,
    excess: totalMinutes - STANDARD_MEETING_MINUTES,
  };
  if (values.excess > 0) {
    return <Banner icon="warning" message={t('schedules.total.over', values)} />;
  }
  return (
    <Stack gap="xs">
      <Text variant="secondary" color="textMuted" aria-live="polite" maxScale={1.5}>
        {t('schedules.total.within', values)}
      </Text>
      <ProgressBar fraction={totalMinutes / STANDARD_MEETING_MINUTES} />
    </Stack>
  );
}

/** The running total, which becomes a warning above the standard length. */
export const MeetingTotal = memo(MeetingTotalView);
