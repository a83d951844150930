import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  BackHandler,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../i18n';
import { createStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;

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
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, subtitle, onClose, footer, hasList, children }: SheetProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [offset] = useState(() => new Animated.Value(duration ? height : 0));

  function slideTo(toValue: number, onEnd?: () => void): void {
    Animated.timing(offset, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(onEnd);
  }

  function dismiss(): void {
    slideTo(height, () => onClose());
  }

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(offset, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [offset, duration]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  });

  const dragResponder = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dy }) => dy > SPACING.sm,
    onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
    onPanResponderRelease: (_event, { dy }) => (dy > DISMISS_DISTANCE ? dismiss() : slideTo(0)),
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Animated.View
        style={[
          styles.scrim,
          { opacity: offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
        ]}
      >
        <Pressable aria-hidden onPress={dismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[
          styles.panel,
          hasList && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <View {...dragResponder.panHandlers}>
          <View style={styles.handle} />
          <Row gap="xs" style={styles.header}>
            <Stack fill gap="none">
              <Text variant="title" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="textMuted" maxScale={1.5}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={dismiss} />
          </Row>
        </View>
        {hasList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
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
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, paddingTop: SPACING.xs },
}));
