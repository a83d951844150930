import { type NavigationProp, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useSegmentMotion } from '../../components/segmentMotion';
import { useLocale } from '../../i18n';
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

/** The selection is kept in the route's parameters, so that a link from another tab can set it. */
export function MinistryScreen({ route }: StaticScreenProps<MinistryParams | undefined>): ReactElement {
  const { tab = 'shifts', date, filter = 'all' } = route.params ?? {};
  const { t } = useLocale();
  const navigation = useNavigation<NavigationProp<{ Ministry: MinistryParams }, 'Ministry'>>();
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
      onChange={value => navigation.setParams({ tab: value })}
    />
  );

  if (tab === 'shifts') {
    return (
      <ShiftsTab
        toolbar={toolbar}
        date={date}
        onChangeDate={value => navigation.setParams({ date: value })}
      />
    );
  }
  return isElder ? (
    <AllTerritoriesTab
      toolbar={toolbar}
      filter={filter}
      onChangeFilter={value => navigation.setParams({ filter: value })}
    />
  ) : (
    <MyTerritoriesTab toolbar={toolbar} />
  );
}
