import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useSegmentMotion } from '../../components/segmentMotion';
import { useLocale } from '../../i18n';
import { useSelection } from '../../navigation/useSelection';
import { useAppSelector } from '../../store/hooks';
import { selectIsElder } from '../../store/selectors';
import { ShiftsTab } from '../shifts/ShiftsTab';
import { AllTerritoriesTab } from '../territories/AllTerritoriesTab';
import { MyTerritoriesTab } from '../territories/MyTerritoriesTab';
import type { ListFilter } from '../territories/territoryList';

type MinistryParams = {
  tab?: 'shifts' | 'territories';
  /** The day whose shifts are shown. */
  date?: string;
  filter?: ListFilter;
};

export function MinistryScreen({ route }: StaticScreenProps<MinistryParams | undefined>): ReactElement {
  const [{ tab = 'shifts', date, filter = 'all' }, updateSelection] = useSelection(route.params);
  const { t } = useLocale();
  const isElder = useAppSelector(selectIsElder);
  const motion = useSegmentMotion();
  const toolbar = (
    <SegmentedControl
      options={[
        { value: 'shifts', label: t('shifts.title') },
        { value: 'territories', label: t(isElder ? 'territories.title' : 'territories.ownTitle') },
      ]}
      value={tab}
      motion={motion}
      onChange={value => updateSelection({ tab: value })}
    />
  );

  if (tab === 'shifts') {
    return (
      <ShiftsTab toolbar={toolbar} date={date} onChangeDate={value => updateSelection({ date: value })} />
    );
  }
  return isElder ? (
    <AllTerritoriesTab
      toolbar={toolbar}
      filter={filter}
      onChangeFilter={value => updateSelection({ filter: value })}
    />
  ) : (
    <MyTerritoriesTab toolbar={toolbar} />
  );
}
