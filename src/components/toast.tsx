import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

function showMessage(type: 'success' | 'error', message: string, action?: ToastAction): void {
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `action` is for Undo. */
export function showToast(message: string, action?: ToastAction): void {
  showMessage('success', message, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  showMessage('error', message, action);
}

function ToastBody({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement {
  const styles = useStyles();
  const isError = type === 'error';

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
      {/* A tap dismisses the toast, which can cover the back button. */}
      <Pressable accessible={false} onPress={() => hide()} style={styles.content}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'primaryText' : 'success'}
        />
        <Text variant="secondaryStrong" maxScale={1.5} style={styles.message}>
          {text1}
        </Text>
      </Pressable>
      {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastBody {...params} />,
  error: params => <ToastBody {...params} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createStyles(({ colors, isDark }) => ({
  toast: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    // In the dark theme, a toast has the colour of the banners and controls below it.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.textMuted,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    boxShadow: '0 4px 16px #00000047',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
