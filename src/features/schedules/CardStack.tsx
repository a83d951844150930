import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClosingGap, EnteringRow, useRowTransitions } from '../../components/rowTransitions';
import { Stack } from '../../components/Stack';

interface CardStackProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Returns a card, optionally after its label. */
  renderItem: (item: Item) => ReactNode;
}

/** Separate cards, which enter and leave as the rows of a `RowCard` do. */
export function CardStack<Item>({ items, getKey, renderItem }: CardStackProps<Item>): ReactNode {
  const keys = items.map(getKey);
  const { insertedKeys, gap } = useRowTransitions(keys);
  return items.map((item, index) => (
    <View key={keys[index]}>
      <ClosingGap gap={gap} index={index} />
      <EnteringRow isInserted={insertedKeys.includes(keys[index])}>
        <Stack>{renderItem(item)}</Stack>
      </EnteringRow>
      {index === items.length - 1 && <ClosingGap gap={gap} index={items.length} />}
    </View>
  ));
}
