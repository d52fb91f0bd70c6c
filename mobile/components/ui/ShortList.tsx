import type { ComponentType, ReactNode } from 'react';
import type { Paged } from '@/hooks/api';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { Loading } from './States';
import { Text } from './Text';

interface ShortListProps<T> {
  list: Paged<T>;
  Item: ComponentType<{ item: T }>;
  empty?: string;
  /** Shows only this many; the section links to the rest. */
  most?: number;
}

/** A list inside a scrolling page. It grows by a button. */
export function ShortList<T extends { id: string }>({ list, Item, empty, most }: ShortListProps<T>): ReactNode {
  const { t } = useText();
  if (!list.data) return <Loading of={list} cards={1} />;
  return (
    <>
      {list.data.slice(0, most).map((item) => (
        <Item key={item.id} item={item} />
      ))}
      {!list.data.length && empty ? <Text tone="quiet">{empty}</Text> : null}
      {list.hasMore && !most && (
        <Button small kind="outline" label={t('common.more')} busy={list.isLoadingMore} onPress={list.loadMore} />
      )}
    </>
  );
}
