import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { whenEmpty, type Paged } from '../../hooks/usePagedQuery';
import { showFailure } from '../../store/toast';
import { ErrorState } from './ErrorState';
import { ListCell } from './ListCell';
import { ListSkeleton, NextPage } from './PagedListStates';

const SCREENS_AHEAD = 2;

interface Props<Item> {
  list: Paged<Item>;
  renderItem: (item: Item) => ReactNode;
  /** The shape of one item, repeated while the first page loads. */
  skeleton: ReactNode;
  empty: ReactNode;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  /** Follows the last item of the last page. */
  end?: ReactNode;
  columns?: number;
  /** Items of one kind are recycled into each other. */
  kindOf?: (item: Item) => string;
  /** Whether an item takes a whole row of a grid. */
  isWide?: (item: Item) => boolean;
  /** Room for a floating button. */
  bottomSpace?: number;
}

/** Every paged list of the app, with all its states. Use it in a `Screen` whose layout is `fill`. */
export function PagedList<Item>(props: Props<Item>): ReactNode {
  const { list, header, columns = 1 } = props;
  const [refreshing, setRefreshing] = useState(false);

  // Every loaded item can be removed, by swipes for one, while more pages wait.
  const drained = list.items.length === 0 && list.nextPage === 'available';
  useEffect(() => {
    if (drained) list.loadMore();
  });

  const refreshControl = (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.cream}
      colors={[colors.cream]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setRefreshing(true);
        list
          .refresh()
          .catch(showFailure)
          .finally(() => setRefreshing(false));
      }}
    />
  );
  if (list.items.length > 0) return <Items {...props} refreshControl={refreshControl} />;

  const { state, retry } = whenEmpty(list);
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.placeholder}>
      {header}
      {state === 'empty' && props.empty}
      {state === 'loading' && <ListSkeleton columns={columns}>{props.skeleton}</ListSkeleton>}
      {state === 'failed' && <ErrorState error={list.error} onRetry={retry} />}
    </ScrollView>
  );
}

function Items<Item>({
  list,
  renderItem,
  header,
  end,
  columns = 1,
  kindOf,
  isWide,
  bottomSpace = 0,
  refreshControl,
}: Props<Item> & { refreshControl: ReactElement<RefreshControl['props']> }): ReactNode {
  const ref = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref);

  return (
    <FlashList
      testID="paged-list"
      ref={ref}
      data={list.items}
      keyExtractor={list.keyOf}
      getItemType={kindOf}
      numColumns={columns}
      overrideItemLayout={(layout, item) => {
        layout.span = isWide?.(item) ? columns : 1;
      }}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListFooterComponent={
        <View style={[styles.cell, { marginBottom: bottomSpace }]}>
          {list.nextPage === 'none' ? (
            end
          ) : (
            <NextPage state={list.nextPage} onLoad={list.loadMore} />
          )}
        </View>
      }
      onEndReached={list.nextPage === 'failed' ? undefined : list.loadMore}
      onEndReachedThreshold={SCREENS_AHEAD}
      // Otherwise an item that arrives at the top would land above the fold, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.items}
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: HALF_GAP,
  },
  items: { paddingHorizontal: sizes.gutter - HALF_GAP },
  cell: { padding: HALF_GAP },
});
