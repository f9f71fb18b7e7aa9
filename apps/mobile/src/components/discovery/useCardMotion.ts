import type { Decision } from '@td/core/rules/likes';
import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, sizes, space } from '../../constants/theme';

const DRAG_SLOP = 8;
/** How far a card must be dragged, or be about to fly, for letting go to decide. */
const DECIDING_DISTANCE = 110;
const SHORTEST_FLING = 30;
const FLING_SECONDS = 0.15;
const DEGREES_PER_POINT = 0.05;
const SCALE_PER_DEPTH = 0.05;
const SPRING = { damping: 22, stiffness: 220, mass: 0.9 };

/** A short twitch, or a card that is being thrown back to the middle, decides nothing. */
export function decisionOnRelease(distance: number, velocity: number): Decision | undefined {
  'worklet';
  const reach = Math.sign(distance) * (distance + velocity * FLING_SECONDS);
  if (Math.abs(distance) < SHORTEST_FLING || reach < DECIDING_DISTANCE) return undefined;
  return distance > 0 ? 'like' : 'pass';
}

interface Options {
  /** Zero for the top card. */
  depth: number;
  /** Set once the card is decided, and on its way out. */
  leaving: Decision | undefined;
  draggable: boolean;
  onDecide: (decision: Decision) => void;
}

type Styles = Record<'card' | Decision, AnimatedStyle<ViewStyle>>;

/** The drag, tilt, stamps and flight of one card, all on the UI thread. */
export function useCardMotion({
  depth,
  leaving,
  draggable,
  onDecide,
}: Options): { drag: PanGesture } & Styles {
  const exit = Math.min(useWindowDimensions().width, sizes.column) * 1.5;
  const tilt = useReducedMotion() ? 0 : DEGREES_PER_POINT;
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const sunk = useSharedValue(depth);

  useEffect(() => {
    sunk.set(withSpring(depth, SPRING));
  }, [depth, sunk]);
  useEffect(() => {
    if (leaving) x.set(withTiming(leaving === 'like' ? exit : -exit, { duration: motion.calmMs }));
    else {
      x.set(withSpring(0, SPRING));
      y.set(withSpring(0, SPRING));
    }
  }, [leaving, exit, x, y]);

  const drag = Gesture.Pan()
    .withTestId('card-drag')
    .enabled(draggable)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY / 2);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const decision = completed ? decisionOnRelease(translationX, velocityX) : undefined;
      if (decision) scheduleOnRN(onDecide, decision);
      else {
        x.set(withSpring(0, SPRING));
        y.set(withSpring(0, SPRING));
      }
    });

  const card = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(x.get()), [exit * 0.6, exit], [1, 0], 'clamp'),
    transform: [
      { translateX: x.get() },
      { translateY: y.get() - sunk.get() * space.sm },
      { rotate: `${x.get() * tilt}deg` },
      { scale: 1 - sunk.get() * SCALE_PER_DEPTH },
    ],
  }));
  const like = useAnimatedStyle(() => ({
    opacity: interpolate(x.get(), [SHORTEST_FLING, DECIDING_DISTANCE], [0, 1], 'clamp'),
  }));
  const pass = useAnimatedStyle(() => ({
    opacity: interpolate(-x.get(), [SHORTEST_FLING, DECIDING_DISTANCE], [0, 1], 'clamp'),
  }));

  return { drag, card, like, pass };
}
