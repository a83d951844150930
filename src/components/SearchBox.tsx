import { type ReactElement, startTransition, useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '../i18n';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps {
  label: string;
  initialValue: string;
  onChange: (value: string) => void;
}

/** Shows a typed key at once. The results render in a transition, which the next key interrupts. */
export function SearchBox({ label, initialValue, onChange }: SearchBoxProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const [text, setText] = useState(initialValue);

  function changeText(changedText: string): void {
    setText(changedText);
    startTransition(() => onChange(changedText));
  }

  return (
    <View style={styles.box}>
      <Icon name="search-outline" color="textMuted" size={18} />
      <Input
        variant="body"
        maxScale={1.5}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => changeText('')}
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
