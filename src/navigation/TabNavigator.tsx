import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useLocale } from '../i18n';
import { CacheGate } from './CacheGate';
import { SCREENS, TAB_SCREENS } from './screens';
import { StackNavigator } from './StackNavigator';
import { TabStoreProvider } from './TabStoreProvider';
import type { TabName } from './types';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Home: 'home',
  Schedules: 'calendar',
  Ministry: 'map',
  Reports: 'stats-chart',
  More: 'ellipsis-horizontal-circle',
} as const;
const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

const Tab = createBottomTabNavigator();

// A constant element lets React skip a tab's stack when the tab navigator renders.
const TAB_STACKS = TAB_NAMES.map(name => (
  <TabStoreProvider key={name}>
    <StackNavigator screens={{ [name]: TAB_SCREENS[name], ...SCREENS }} Gate={CacheGate} />
  </TabStoreProvider>
));

function buildTabOptions(name: TabName, label: string): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        color={focused ? 'primaryText' : 'textMuted'}
        size={24}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'label' : 'caption'}
        color={focused ? 'primaryText' : 'textMuted'}
        maxScale={1}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    ),
  };
}

/** Five tabs, each with its own stack of every screen except the forms, which cover the tab bar. */
export function TabNavigator(): ReactElement {
  const { t } = useLocale();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const preloadedTabCount = usePreloadedTabCount(TAB_NAMES.length);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height },
      }}
    >
      {TAB_NAMES.map((name, index) => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          options={{ ...buildTabOptions(name, t(`common.tabs.${name}`)), lazy: index >= preloadedTabCount }}
        >
          {() => TAB_STACKS[index]}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

// The label may use the padding of its tab, which the longest translations need on a narrow phone.
const styles = StyleSheet.create({ label: { marginHorizontal: -5, minWidth: 64, textAlign: 'center' } });
