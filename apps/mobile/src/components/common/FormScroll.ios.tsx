import { useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type HostInstance,
  type LayoutChangeEvent,
  type View,
} from 'react-native';
import { space } from '../../constants/theme';
import type { FormScrollProps } from './FormScroll';

/** Unlike Android, iOS leaves a field of several lines behind the keyboard that opens for it. */
export function FormScroll(props: FormScrollProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Null when nothing has the focus, which its type leaves out.
    const field = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_x, top, _width, height) => {
      // With room for the hint or the error under the field.
      const y = top + height + space.xxl - layout.height;
      if (y > offset.current) scroll.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
