import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { SheetAction } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { type AgendaItem, getAgendaItemTitle } from './agenda';
import { PART_TYPES } from './partTypes';
import { SECTION_STYLES, SONG_STYLE } from './sections';

export interface RowAction extends SheetAction {
  name: string;
}

interface PartOrderRowProps {
  item: AgendaItem;
  /** Offered to screen readers, whose users cannot drag. */
  actions: RowAction[];
  onPress: () => void;
}

export function PartOrderRow({ item, actions, onPress }: PartOrderRowProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const { part, section, startTime } = item;
  const title = getAgendaItemTitle(item, t);
  const { icon, color } = PART_TYPES[part.type].hasSong ? SONG_STYLE : SECTION_STYLES[section];
  return (
    <View style={styles.row}>
      <Touchable
        onPress={onPress}
        onLongPress={startDrag}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        style={styles.content}
      >
        <Icon name={icon} color={color} size={18} />
        <Stack fill gap="none">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails([startTime, t('common.minutes', { minutes: part.minutes })])}
          </Text>
        </Stack>
      </Touchable>
      <Touchable aria-hidden testID={`drag-handle-${part.type}`} onPressIn={startDrag} style={styles.handle}>
        <Icon name="reorder-three" color="textMuted" size={26} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  row: {
    flexDirection: 'row',
    marginBottom: 6,
    borderRadius: RADIUS.card,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: 6,
  },
  handle: { width: MIN_TOUCH_SIZE + SPACING.sm, alignItems: 'center', justifyContent: 'center' },
}));
