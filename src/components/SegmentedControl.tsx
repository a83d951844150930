import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, RADIUS, tintColor } from '../theme';
import { type SegmentMotion, useSegmentMotion, useSegmentTransition } from './segmentMotion';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a control below another one, or inside a section. */
  isSecondary?: boolean;
  /** From `useSegmentMotion`, for a control that remounts when `value` changes. */
  motion?: SegmentMotion;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isSecondary,
  motion: parentMotion,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  const ownMotion = useSegmentMotion();
  const motion = parentMotion ?? ownMotion;
  useSegmentTransition(motion, selectedIndex);
  const selectedColor = isSecondary ? 'accent' : 'onPrimary';
  const selectedStyle = isSecondary ? styles.selectedSecondary : styles.selected;
  // The highlight is a child of the selected segment, and slides there from the previous one.
  const highlightPosition = { transform: [{ translateX: motion.highlightOffset }] };

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={event => motion.layouts.set(index, event.nativeEvent.layout)}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              !isSelected && styles.aboveHighlight,
            ]}
          >
            <Animated.View style={[styles.highlight, isSelected && selectedStyle, highlightPosition]} />
            <Text
              variant="secondaryStrong"
              maxScale={1.4}
              align="center"
              color={isSelected ? selectedColor : 'textMuted'}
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
  half: { minWidth: '49.5%' },
  aboveHighlight: { zIndex: 1 },
  highlight: { position: 'absolute', inset: HIGHLIGHT_INSET, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.primary },
  selectedSecondary: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: tintColor(colors.accent),
  },
}));
