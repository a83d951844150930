import type { InitialState } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { Provider } from 'react-redux';

import { ScreenChromeContext } from '../components/screenContext';
import { DemoBanner } from '../features/demo/DemoBanner';
import { NotificationDelivery } from '../features/notifications/NotificationDelivery';
import { FirstSyncScreen } from '../features/syncStatus/FirstSyncScreen';
import { SyncBanner } from '../features/syncStatus/SyncBanner';
import { UpdateRequiredScreen } from '../features/syncStatus/UpdateRequiredScreen';
import { useSyncTriggers } from '../features/syncStatus/useSyncTriggers';
import { useAppSelector, useWorkspace } from '../store/hooks';
import { selectIsReady } from '../store/selectors';
import { type Workspace, WorkspaceContext } from '../store/workspace';
import { CacheGate } from './CacheGate';
import { NavigationFrame } from './NavigationFrame';
import { FORMS, SCREENS } from './screens';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

// The root stack lists the other screens too, so that a form can open one above itself.
const ROOT_SCREENS = { Tabs: () => TabNavigator, ...FORMS, ...SCREENS };

export function SignedInApp({
  workspace,
  initialState,
}: {
  workspace: Workspace;
  initialState?: InitialState;
}): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <NavigationFrame initialState={initialState}>
          <WorkspaceScreens />
        </NavigationFrame>
      </Provider>
    </WorkspaceContext>
  );
}

function WorkspaceScreens(): ReactElement {
  const { engine, isDemo } = useWorkspace();
  const isReady = useAppSelector(selectIsReady);
  const isUpdateRequired = useAppSelector(state => state.sync.syncError?.code === 'update_required');
  useSyncTriggers();

  const chrome = useMemo(
    () => ({
      banners: (
        <>
          {isDemo && <DemoBanner />}
          <SyncBanner />
        </>
      ),
      refresh: () => engine.synchronize(),
    }),
    [engine, isDemo],
  );

  if (isUpdateRequired) {
    return <UpdateRequiredScreen />;
  }
  if (!isReady) {
    return <FirstSyncScreen />;
  }
  return (
    <ScreenChromeContext value={chrome}>
      <StackNavigator screens={ROOT_SCREENS} Gate={CacheGate} />
      {!isDemo && <NotificationDelivery />}
    </ScreenChromeContext>
  );
}
