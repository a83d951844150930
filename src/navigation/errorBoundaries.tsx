import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { RenderFailure } from '../components/RenderFailure';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { createStyles, MAX_CONTENT_WIDTH, SPACING } from '../theme';

function FailedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const isRoot = useNavigationState(state => state.index === 0);
  const navigation = useNavigation();

  function retryScreen(): void {
    // A tab's first screen cannot be closed, so it drops the parameters that may have caused the error.
    if (isRoot) {
      navigation.dispatch(CommonActions.replaceParams({}));
    }
    onRetry();
  }

  return (
    <Screen isRoot={isRoot}>
      <Stack fill justify="center">
        <RenderFailure onRetry={retryScreen} />
      </Stack>
    </Screen>
  );
}

/** Replaces one failed screen. Going back, the tab bar and syncing keep working. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary renderFallback={retry => <FailedScreen onRetry={retry} />}>{children}</ErrorBoundary>;
}

function FailedApp({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <RenderFailure onRetry={onRetry} />
    </ScrollView>
  );
}

/** Catches what fails outside a screen. It must be inside `SessionProvider`, which holds the queued edits. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary renderFallback={retry => <FailedApp onRetry={retry} />}>{children}</ErrorBoundary>;
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
