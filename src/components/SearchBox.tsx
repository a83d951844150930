import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../i18n';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" color="textMuted" size={18} />
      <Input
        variant="body"
        maxScale={1.5}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
