import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useSegmentMotion } from '../../components/segmentMotion';
import { useLocale } from '../../i18n';
import { useHasRight } from '../../store/hooks';
import { CongregationTab } from './CongregationTab';
import { MyReportsTab } from './MyReportsTab';
import { Panel } from './Panel';

const TABS = ['mine', 'congregation'] as const;

type ReportsParams = { tab?: (typeof TABS)[number]; month?: string };

export function ReportsScreen({ route }: StaticScreenProps<ReportsParams | undefined>): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasRight = useHasRight('reports');
  const motion = useSegmentMotion();
  const tab = hasRight ? (route.params?.tab ?? 'congregation') : 'mine';

  function setParams(params: ReportsParams): void {
    navigation.dispatch(CommonActions.setParams(params));
  }

  const toolbar = hasRight && (
    <SegmentedControl
      options={TABS.map(value => ({ value, label: t(`reports.tabs.${value}`) }))}
      value={tab}
      onChange={value => setParams({ tab: value })}
      motion={motion}
    />
  );
  const tabProps = {
    title: t(hasRight ? 'common.tabs.Reports' : 'reports.mine.title'),
    requestedMonth: route.params?.month,
    onMonthChange: (month: string) => setParams({ month }),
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
