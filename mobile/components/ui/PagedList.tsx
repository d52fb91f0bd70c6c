import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { sizes } from '@/constants/theme';
import type { Paged } from '@/hooks/api';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { restoreTabOrder } from '@/utils/tabOrder';
import { Column } from './Layout';
import { Skeleton } from './Skeleton';
import { Loading, StaleNotice } from './States';

interface PagedListProps<T> {
  list: Paged<T>;
  /** Memoise it, and a change re-renders only the row that it concerns. */
  Item: ComponentType<{ item: T }>;
  empty?: ReactElement;
  header?: ReactNode;
  padding?: number;
  columns?: number;
  /** The list returns to its top when this changes, as for a new search. */
  scrollsUpOn?: string;
  /** A bottom sheet's scroll view, where pulling down moves the sheet instead of refreshing. */
  ScrollComponent?: FlashListProps<T>['renderScrollComponent'];
}

const keyOf = ({ id }: { id: string }): string => id;
const NO_POSITION_KEEPING = { disabled: true };
const inBrowser = Platform.select<object>({ web: { onKeyDown: restoreTabOrder } });
const GAP = 12;
const inset = { paddingHorizontal: GAP / 2 };
const cell = { ...inset, paddingBottom: GAP, flexGrow: 1 };

export function PagedList<T extends { id: string }>({
  list,
  Item,
  empty,
  header,
  padding = sizes.gutter,
  columns = 1,
  scrollsUpOn,
  ScrollComponent,
}: PagedListProps<T>): ReactNode {
  const pull = usePullToRefresh(list.refetch);
  const view = useRef<FlashListRef<T>>(null);
  useEffect(() => view.current?.scrollToOffset({ offset: 0, animated: false }), [scrollsUpOn]);
  const renderItem = useCallback(
    ({ item }: { item: T }) => (
      <View style={cell} {...inBrowser}>
        <Item item={item} />
      </View>
    ),
    [Item]
  );
  const stale = list.error && list.data;
  return (
    <FlashList
      key={columns}
      numColumns={columns}
      ref={view}
      data={list.data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      renderScrollComponent={ScrollComponent}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ marginHorizontal: Math.min(0, padding - GAP / 2) }}
      contentContainerStyle={{ paddingHorizontal: Math.max(0, padding - GAP / 2), paddingBottom: 4 }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      {...(!ScrollComponent && pull)}
      ListHeaderComponent={
        header || stale ? (
          <Column style={cell}>
            <StaleNotice of={list} />
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={<View style={inset}>{list.data ? empty : <Loading of={list} />}</View>}
      ListFooterComponentStyle={inset}
      ListFooterComponent={list.isLoadingMore ? <Skeleton cards={1} /> : null}
    />
  );
}
