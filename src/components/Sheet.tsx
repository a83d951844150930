import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  AccessibilityInfo,
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../i18n';
import { createStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { IconButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
import { DURATIONS_MS } from './motion';
import { Overlay, useIsOverlayOpen } from './Overlay';
import { RenderFailure } from './RenderFailure';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to its child, a `VirtualList`. */
  hasList?: boolean;
  children?: ReactNode;
}

/** A panel that slides up, open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  useCloseRequests(props.onClose);
  // This runs before the panel mounts, so an input in it can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** Calls `onClose` for Android's back button, and when a notification or link opens another screen. */
function useCloseRequests(onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  // The newest listener runs first. Subscribing only once keeps that the top sheet's.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Returns the ref of the view that a screen reader moves to, once the sheet has slid in. */
function useInitialFocus(): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (view.current && (Platform.OS === 'ios' || Platform.OS === 'android')) {
        AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
      }
    }, DURATIONS_MS.enter);
    return () => clearTimeout(timer);
  }, []);
  return view;
}

function SheetPanel({ title, subtitle, onClose, footer, hasList, children }: SheetProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useIsOverlayOpen();
  const { offset, scrimOpacity, panHandlers, savePanelHeight } = useSheetMotion(isOpen, onClose);
  const titleView = useInitialFocus();

  function renderScrollingContent(content: ReactNode): ReactElement {
    return (
      <InputScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        {content}
      </InputScrollView>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Animated.View style={[styles.scrim, { opacity: scrimOpacity }]}>
        <Pressable aria-hidden onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal={isOpen}
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        onLayout={savePanelHeight}
        style={[
          styles.panel,
          hasList && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <View collapsable={false} {...panHandlers}>
          <View style={styles.handle} />
          <Row gap="xs" style={styles.header}>
            <View ref={titleView} accessible style={styles.title}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="textMuted" maxScale={1.5}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
          </Row>
        </View>
        {/* A closing sheet may refer to a record that its action has just deleted. */}
        <ErrorBoundary
          renderFallback={retry => isOpen && renderScrollingContent(<RenderFailure onRetry={retry} />)}
        >
          {hasList ? children : renderScrollingContent(children)}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </ErrorBoundary>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.textMuted,
  },
  title: { flex: 1 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  // A scroll view grows by default, and Yoga would then stretch the panel to the full height.
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
