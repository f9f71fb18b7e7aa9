import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { colors, radius, shadows, sizes, space } from '../../constants/theme';
import { keyProps } from './keys';

const PAGE_STEPS = 5;
const DRAG_SLOP = 4;
const THUMB_RADIUS = sizes.target / 2 - space.sm;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface Thumb {
  label: string;
  value: number;
  /** What a screen reader says for the value. */
  valueText: string;
  onChange: (value: number) => void;
}

interface Props {
  min: number;
  max: number;
  /** One, or two for a range. They cannot pass each other. */
  thumbs: [Thumb] | [Thumb, Thumb];
  /** Called with a thumb's value when a drag, tap or key press ends. */
  onCommit?: (value: number) => void;
}

/** A slider in whole steps that works by touch, keyboard and screen reader. */
export function ThumbTrack({ min, max, thumbs, onCommit }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const held = useSharedValue(0);
  const [first, second] = thumbs;
  const travel = Math.max(1, width - sizes.target);
  const offsetOf = (value: number): number => ((value - min) / (max - min)) * travel;
  const valueAt = (x: number): number => min + ((x - sizes.target / 2) / travel) * (max - min);

  const move = (index: number, wanted: number): number => {
    const lowest = thumbs[index - 1]?.value ?? min;
    const highest = thumbs[index + 1]?.value ?? max;
    const value = Math.min(highest, Math.max(lowest, Math.round(wanted)));
    if (value !== thumbs[index]?.value) thumbs[index]?.onChange(value);
    return value;
  };
  const commit = (index: number, wanted: number): void => {
    const value = move(index, wanted);
    onCommit?.(value);
  };
  const nearest = (x: number): number =>
    second && valueAt(x) > (first.value + second.value) / 2 ? 1 : 0;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onStart(({ x }) => held.set(nearest(x)))
    .onUpdate(({ x }) => {
      // Once the two have met, the finger takes whichever can follow it.
      if (first.value === second?.value) held.set(nearest(x));
      move(held.get(), valueAt(x));
    })
    .onEnd(({ x }) => commit(held.get(), valueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commit(nearest(x), valueAt(x)));

  const from = second ? offsetOf(first.value) + THUMB_RADIUS : 0;
  const to = offsetOf((second ?? first).value) + THUMB_RADIUS;
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View style={styles.area} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.track}>
          <View style={[styles.filled, { left: from, width: to - from }]} />
        </View>
        {thumbs.map(({ label, value, valueText }, index) => {
          const by = (steps: number) => () => commit(index, value + steps);
          return (
            <View
              key={label}
              accessible
              // Not `role="slider"`, which VoiceOver cannot adjust.
              accessibilityRole="adjustable"
              tabIndex={0}
              aria-label={label}
              aria-valuemin={min}
              aria-valuemax={max}
              aria-valuenow={value}
              aria-valuetext={valueText}
              accessibilityActions={ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                by(nativeEvent.actionName === 'increment' ? 1 : -1)()
              }
              {...keyProps({
                ArrowRight: by(1),
                ArrowUp: by(1),
                ArrowLeft: by(-1),
                ArrowDown: by(-1),
                PageUp: by(PAGE_STEPS),
                PageDown: by(-PAGE_STEPS),
                Home: by(min - value),
                End: by(max - value),
              })}
              style={[styles.target, { left: offsetOf(value) }]}
            >
              <View style={styles.thumb} />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Drawn out, so that the track lines up with the text above it.
  area: { height: sizes.target, justifyContent: 'center', marginHorizontal: -space.sm },
  track: {
    height: sizes.bar,
    marginHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  filled: { height: sizes.bar, borderRadius: radius.round, backgroundColor: colors.teal },
  target: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    padding: space.sm,
    borderRadius: radius.round,
    cursor: 'pointer',
  },
  thumb: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.cream,
    boxShadow: shadows.lifted,
  },
});
