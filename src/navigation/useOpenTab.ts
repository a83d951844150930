import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabName, TabParams } from './types';

type OpenTab = <Name extends TabName>(name: Name, params?: TabParams[Name]) => void;

/** Returns a function that shows a tab's first screen, from anywhere in the app. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (name: TabName, params?: object) => {
      // `useSelection` recognizes a link by the new identity of its parameters.
      const tabParams = { screen: `${name}Tab`, params: { screen: name, params: { ...params }, pop: true } };
      navigation.dispatch(CommonActions.navigate('Tabs', tabParams, { pop: true }));
    },
    [navigation],
  );
}
