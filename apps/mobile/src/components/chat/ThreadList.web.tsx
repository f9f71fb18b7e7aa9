import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import type { ThreadListProps } from './ThreadList';

const SCROLL_REPORT_MS = 100;

/** An inverted list would turn the arrow keys and a screen reader's order upside down. */
export function ThreadList({
  ref,
  label,
  bubbles,
  renderBubble,
  top,
  onNearTop,
}: ThreadListProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({ showNewest: () => scroller.current?.scrollTo({ y: 0 }) }));

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={label}
      tabIndex={0}
      scrollEventThrottle={SCROLL_REPORT_MS}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const hiddenAbove = contentSize.height - layoutMeasurement.height + contentOffset.y;
        if (hiddenAbove < layoutMeasurement.height) onNearTop();
      }}
      style={styles.fromBottom}
      contentContainerStyle={styles.content}
    >
      {top}
      {bubbles.map(renderBubble)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The browser then holds the end in view, and counts offsets from it, negative upwards.
  fromBottom: { flexDirection: 'column-reverse' },
  content: { paddingHorizontal: sizes.gutter },
});
