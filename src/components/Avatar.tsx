import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '../lib/names';
import { createStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Shown as initials. Without it, the avatar shows `icon`. */
  name?: string;
  icon?: IconName;
  size?: number;
}

function AvatarView({ name, icon = 'add', size = 40 }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size, borderRadius: size / 2 }]}>
      {name ? (
        <Text
          variant="title"
          color="accent"
          maxScale={1}
          style={{ fontSize: size * 0.43, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} />
      )}
    </View>
  );
}

export const Avatar = memo(AvatarView);

const useStyles = createStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
}));
