import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectViewer } from '../../store/selectors';
import { createStyles, MIN_TOUCH_SIZE, SPACING, useIsNarrow } from '../../theme';
import { selectUnreadNotificationIds } from '../notifications/selectors';

const MAX_SHOWN_COUNT = 9;
const BADGE_SIZE = 18;

/** The bell, which counts unread notifications, and the viewer's avatar, which opens Settings. */
export function HeaderActions(): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const viewer = useAppSelector(selectViewer);
  const count = useAppSelector(selectUnreadNotificationIds).length;
  // On a narrow screen the greeting needs the avatar's width. More also links to Settings.
  const hasAvatar = !useIsNarrow();
  return (
    <>
      <Touchable
        aria-label={joinDetails([t('notifications.title'), count > 0 && t('home.unread', { count })])}
        onPress={() => navigation.navigate('Notifications')}
        style={styles.button}
      >
        <Icon name="notifications-outline" size={24} />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="label" color="onPrimary" maxScale={1}>
              {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
          </View>
        )}
      </Touchable>
      {hasAvatar && (
        <Touchable
          aria-label={t('home.openSettings')}
          onPress={() => navigation.navigate('Settings')}
          style={[styles.button, styles.avatar]}
        >
          <Avatar name={getFullName(viewer)} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  avatar: { marginLeft: SPACING.xs, marginRight: SPACING.sm - 2 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
