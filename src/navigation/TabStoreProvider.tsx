import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useWorkspace } from '../store/hooks';
import type { AppStore } from '../store/store';

const HIDDEN_TAB_DELAY_MS = 500;

interface TabFocus {
  isFocused: () => boolean;
  addListener: (type: 'focus', listener: () => void) => () => void;
}

/** Returns a view of `store` whose state is current while `tab` is focused, and lags behind otherwise. */
function createTabStore(store: AppStore, tab: TabFocus): AppStore {
  let shownState = store.getState();

  function getState(): ReturnType<AppStore['getState']> {
    if (tab.isFocused()) {
      shownState = store.getState();
    }
    return shownState;
  }

  function subscribe(listener: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function showCurrentState(): void {
      clearTimeout(timer);
      timer = undefined;
      shownState = store.getState();
      listener();
    }

    const unsubscribeFromFocus = tab.addListener('focus', showCurrentState);
    const unsubscribeFromStore = store.subscribe(() => {
      if (tab.isFocused()) {
        showCurrentState();
      } else {
        timer ??= setTimeout(showCurrentState, HIDDEN_TAB_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  }

  return { ...store, getState, subscribe };
}

/** Lets an edit appear on the visible screen before the hidden tabs render it. */
export function TabStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useWorkspace();
  const navigation = useNavigation();
  const tabStore = useMemo(() => createTabStore(store, navigation), [store, navigation]);
  return <Provider store={tabStore}>{children}</Provider>;
}
