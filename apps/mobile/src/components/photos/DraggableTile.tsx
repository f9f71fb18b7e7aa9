import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion, radius, shadows, space } from '../../constants/theme';
import { Touchable } from '../common/Touchable';
import type { Point, Slots } from './slots';

const HOLD_MS = 250;
const LIFTED_SCALE = 1.08;

interface Props {
  label: string;
  slots: Slots;
  slot: number;
  held: boolean;
  onPress: () => void;
  /** Called with the slot that the tile is over. */
  onDrag: (slot: number) => void;
  onDrop: (slot: number | undefined) => void;
  children: ReactNode;
}

/** Glides to its slot, and follows a finger that holds it or pulls it sideways. */
export function DraggableTile({
  label,
  slots,
  slot,
  held,
  onPress,
  onDrag,
  onDrop,
  children,
}: Props): ReactNode {
  const home = slots.cornerOf(slot);
  const x = useSharedValue(home.x);
  const y = useSharedValue(home.y);
  const start = useSharedValue<Point>(home);
  // A browser also reports the end of a drag as a click.
  const wasDragged = useSharedValue(false);

  useEffect(() => {
    if (held) return;
    x.set(withTiming(home.x, { duration: motion.quickMs }));
    y.set(withTiming(home.y, { duration: motion.quickMs }));
    const settled = setTimeout(() => wasDragged.set(false), motion.quickMs);
    return () => clearTimeout(settled);
  }, [held, home.x, home.y, x, y, wasDragged]);

  const cornerAfter = (pull: { translationX: number; translationY: number }): Point => ({
    x: start.get().x + pull.translationX,
    y: start.get().y + pull.translationY,
  });
  const drag = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(() => {
        start.set(home);
        wasDragged.set(true);
        onDrag(slot);
      })
      .onUpdate((pull) => {
        const corner = cornerAfter(pull);
        x.set(corner.x);
        y.set(corner.y);
        onDrag(slots.nearestTo(corner));
      })
      .onEnd((pull, completed) =>
        onDrop(completed ? slots.nearestTo(cornerAfter(pull)) : undefined),
      );
  // A quick pull up or down is left to the screen, which scrolls.
  const gesture = Gesture.Race(
    drag().activateAfterLongPress(HOLD_MS),
    drag().activeOffsetX([-space.md, space.md]),
  );

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: held ? LIFTED_SCALE : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.tile, slots.size, held && styles.held, position]}>
        <Touchable
          aria-label={label}
          onPress={() => wasDragged.get() || onPress()}
          style={styles.face}
        >
          {children}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', borderRadius: radius.lg, zIndex: 1 },
  held: { zIndex: 2, boxShadow: shadows.lifted },
  face: { flex: 1, borderRadius: radius.lg, overflow: 'hidden' },
});
