import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../i18n';
import { createStyles, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING, useIsLargeText } from '../theme';
import { ContentTransitionContext, useContentTransition } from './contentTransition';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
import { BottomSpaceContext, ScreenChromeContext, useRefreshControl } from './screenContext';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ScalingTouchable } from './Touchable';

const ADD_BUTTON_SIZE = 56;
/** A longer title, such as a long name, is set smaller so that its words stay whole. */
const MAX_LARGE_TITLE_LENGTH = 32;

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** A line above the title. */
  overline?: string;
  /** The first screen of a tab or flow, which has no back button. */
  isRoot?: boolean;
  /** Replaces going back in the navigator, for a screen with steps. */
  onBack?: () => void;
  /** Icon buttons in the top corner. */
  actions?: ReactNode;
  /** Stays in view above the content: a segmented control, a week switcher. */
  toolbar?: ReactNode;
  /** Stays in view below the content: the screen's main buttons. */
  footer?: ReactNode;
  addButton?: { label: string; onPress: () => void };
  /** Leaves scrolling to its child, such as a `VirtualList`. */
  hasList?: boolean;
  canRefresh?: boolean;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, banners, heading, scrolling and the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
  const {
    title,
    subtitle,
    overline,
    isRoot,
    onBack,
    actions,
    toolbar,
    footer,
    addButton,
    hasList,
    canRefresh = true,
    scrollKey,
    children,
  } = props;
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { banners } = useContext(ScreenChromeContext);
  const refreshControl = useRefreshControl();
  const transition = useContentTransition();
  // The tab bar, where there is one, already clears the home indicator.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const floatingInset = footer ? 0 : bottomInset;
  const bottomSpace = floatingInset + SPACING.lg + (addButton ? ADD_BUTTON_SIZE + SPACING.lg : 0);
  // Large text would leave no room for the content under a fixed toolbar.
  const isToolbarFixed = !useIsLargeText() || hasList;
  const isHeadingFixed = hasList || (isToolbarFixed && Boolean(toolbar));

  const heading = title ? (
    <Row gap="none" style={styles.heading}>
      <Stack fill gap="none">
        {overline ? (
          <Text variant="secondary" color="textMuted" maxScale={1.5}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figureSmall' : 'heading'}
          color="heading"
          role="heading"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" maxScale={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {isRoot && actions ? (
        <Row gap="none" style={styles.rootActions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  ) : null;

  return (
    // The offset lets the keyboard cover the space that is kept free for the home indicator.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.page}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top + SPACING.xs, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {banners}
        {!isRoot && (
          <Row justify="space-between" style={styles.topBar}>
            <IconButton
              icon="arrow-back"
              color="text"
              label={t('common.back')}
              onPress={onBack ?? navigation.goBack}
            />
            <Row gap="none">{actions}</Row>
          </Row>
        )}
        {isHeadingFixed && (
          <Stack gap="sm" style={styles.fixedHeader}>
            {heading}
            <ContentTransitionContext value={transition.startTransition}>{toolbar}</ContentTransitionContext>
          </Stack>
        )}
        <View style={styles.body}>
          <Animated.View style={[styles.body, transition.style]}>
            {hasList ? (
              <BottomSpaceContext value={bottomSpace}>{children}</BottomSpaceContext>
            ) : (
              <InputScrollView
                scrollKey={scrollKey}
                refreshControl={canRefresh ? refreshControl : undefined}
                contentContainerStyle={[styles.content, { paddingBottom: bottomSpace }]}
              >
                {!isHeadingFixed && heading}
                {!isHeadingFixed && toolbar}
                {children}
              </InputScrollView>
            )}
          </Animated.View>
          {addButton && (
            <ScalingTouchable
              aria-label={addButton.label}
              onPress={() => addButton.onPress()}
              style={[styles.addButton, { bottom: floatingInset + SPACING.lg }]}
            >
              <Icon name="add" color="background" size={30} />
            </ScalingTouchable>
          )}
        </View>
        {footer ? (
          <Stack gap="sm" style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  heading: { minHeight: MIN_TOUCH_SIZE },
  topBar: { paddingHorizontal: SPACING.xs },
  rootActions: { marginRight: -SPACING.sm },
  fixedHeader: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  addButton: {
    position: 'absolute',
    right: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.addButton,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 12px #00000047',
  },
}));
