import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useSegmentMotion } from '../../components/segmentMotion';
import { useLocale } from '../../i18n';
import { useSelection } from '../../navigation/useSelection';
import { useHasRight } from '../../store/hooks';
import { CongregationTab } from './CongregationTab';
import { MyReportsTab } from './MyReportsTab';
import { Panel } from './Panel';

const TABS = ['mine', 'congregation'] as const;

type ReportsParams = { tab?: (typeof TABS)[number]; month?: string };

export function ReportsScreen({ route }: StaticScreenProps<ReportsParams | undefined>): ReactElement {
  const { t } = useLocale();
  const [selection, updateSelection] = useSelection(route.params);
  const hasRight = useHasRight('reports');
  const motion = useSegmentMotion();
  const tab = hasRight ? (selection.tab ?? 'congregation') : 'mine';

  const toolbar = hasRight && (
    <SegmentedControl
      options={TABS.map(value => ({ value, label: t(`reports.tabs.${value}`) }))}
      value={tab}
      onChange={value => updateSelection({ tab: value })}
      motion={motion}
    />
  );
  const tabProps = {
    title: t(hasRight ? 'common.tabs.Reports' : 'reports.mine.title'),
    requestedMonth: selection.month,
    onMonthChange: (month: string) => updateSelection({ month }),
  };

  return (
    <>
      <Panel fill isShown={tab === 'mine'}>
        <MyReportsTab {...tabProps} toolbar={tab === 'mine' && toolbar} />
      </Panel>
      {tab === 'congregation' && <CongregationTab {...tabProps} toolbar={toolbar} />}
    </>
  );
}
