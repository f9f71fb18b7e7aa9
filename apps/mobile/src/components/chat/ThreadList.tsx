import {
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import type { Bubble } from '../../services/chat/thread';

/** Within this distance of the end, the list follows new messages; further up, it holds still. */
const FOLLOWING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export interface ThreadHandle {
  showNewest: () => void;
}

export interface ThreadListProps {
  ref: Ref<ThreadHandle>;
  label: string;
  /** Oldest first. */
  bubbles: Bubble[];
  renderBubble: (bubble: Bubble) => ReactElement;
  top: ReactElement | null;
  onNearTop: () => void;
}

/** Inverted, so that the newest message stays at the field when the keyboard opens. */
export function ThreadList({
  ref,
  label,
  bubbles,
  renderBubble,
  top,
  onNearTop,
}: ThreadListProps): ReactNode {
  const list = useRef<FlatList<Bubble>>(null);
  useImperativeHandle(ref, () => ({
    showNewest: () => list.current?.scrollToOffset({ offset: 0 }),
  }));
  const newestFirst = useMemo(() => [...bubbles].reverse(), [bubbles]);

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      renderItem={({ item }) => renderBubble(item)}
      ListFooterComponent={top}
      onEndReached={onNearTop}
      maintainVisibleContentPosition={FOLLOWING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: sizes.gutter } });
