import { type ReactElement, type ReactNode, useContext } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { RowCardCell } from './Card';
import { SectionLabel } from './Headings';
import { ClosingGap, EnteringRow, useRowTransitions } from './rowTransitions';
import { BottomSpaceContext, useRefreshControl } from './screenContext';
import { Stack } from './Stack';

export interface ListSection<Item> {
  label?: string;
  items: Item[];
}

interface VirtualListProps<Item> {
  /** Each non-empty section is one card. */
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list: a search box, filters, a map. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
  onEndReached?: () => void;
  /** The rows of the first frame. The others follow in batches. */
  initialRowCount?: number;
}

/** A list of any length, inside a `Screen` or `Sheet` with `hasList`. */
export function VirtualList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  onEndReached,
  initialRowCount = 12,
}: VirtualListProps<Item>): ReactElement {
  const bottomSpace = useContext(BottomSpaceContext);
  const rows = sections.flatMap(({ label, items }, sectionIndex) =>
    items.map((item, index) => ({
      key: `${sectionIndex}:${getKey(item)}`,
      item,
      label,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
  const { insertedKeys, gap } = useRowTransitions(rows.map(row => row.key));
  return (
    <FlatList
      data={rows}
      renderItem={({ item: { key, item, label, isFirst, isLast }, index }) => (
        <EnteringRow isInserted={insertedKeys.includes(key)}>
          <View style={isLast && styles.spaced}>
            {isFirst && label ? (
              <View style={styles.spaced}>
                <SectionLabel label={label} />
              </View>
            ) : null}
            <RowCardCell isFirst={isFirst} isLast={isLast}>
              <ClosingGap gap={gap} index={index} />
              {renderItem(item)}
              {index === rows.length - 1 && <ClosingGap gap={gap} index={rows.length} />}
            </RowCardCell>
          </View>
        </EnteringRow>
      )}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      ListEmptyComponent={<View style={styles.spaced}>{emptyState}</View>}
      onEndReached={onEndReached}
      refreshControl={useRefreshControl()}
      initialNumToRender={initialRowCount}
      windowSize={5}
      // Android clips by default, which detaches a focused search box or a map in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      contentContainerStyle={[styles.content, { paddingBottom: bottomSpace }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  spaced: { marginBottom: SPACING.md },
});
