import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Animated, type LayoutRectangle, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { useTransitionOnChange } from './contentTransition';
import { playTransition } from './motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SlidingHighlight {
  translateX: Animated.Value;
  saveLayout: (index: number, layout: LayoutRectangle) => void;
}

/** The highlight is a child of the selected segment, and slides there from the previous one. */
function useSlidingHighlight(selectedIndex: number): SlidingHighlight {
  const [translateX] = useState(() => new Animated.Value(0));
  const segmentLayouts = useRef<(LayoutRectangle | undefined)[]>([]);
  const previousIndex = useRef(selectedIndex);

  useLayoutEffect(() => {
    const from = segmentLayouts.current[previousIndex.current];
    const to = segmentLayouts.current[selectedIndex];
    previousIndex.current = selectedIndex;
    // Segments that have wrapped onto different lines change without a slide.
    if (from && to && from.y === to.y) {
      playTransition(translateX, from.x + (from.width - to.width) / 2 - to.x);
    }
  }, [selectedIndex, translateX]);

  function saveLayout(index: number, layout: LayoutRectangle): void {
    segmentLayouts.current[index] = layout;
  }

  return { translateX, saveLayout };
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  const { translateX, saveLayout } = useSlidingHighlight(selectedIndex);
  const setDirection = useTransitionOnChange(value);

  function selectOption(index: number): void {
    setDirection(Math.sign(index - selectedIndex));
    onChange(options[index].value);
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(index)}
            onLayout={event => saveLayout(index, event.nativeEvent.layout)}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              !isSelected && styles.aboveHighlight,
            ]}
          >
            <Animated.View
              style={[styles.highlight, isSelected && styles.selected, { transform: [{ translateX }] }]}
            />
            <Text
              variant="secondaryStrong"
              maxScale={1.4}
              align="center"
              color={isSelected ? 'onPrimary' : 'textMuted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const HIGHLIGHT_INSET = 3;

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: RADIUS.control + 2,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    minWidth: '24%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: HIGHLIGHT_INSET,
    paddingHorizontal: HIGHLIGHT_INSET + 2,
  },
  half: { minWidth: '46%' },
  aboveHighlight: { zIndex: 1 },
  highlight: { position: 'absolute', inset: HIGHLIGHT_INSET, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.primary },
}));
