import { searchSorts, type PostingSummary, type SearchParams } from '@nahstelle/contract';
import type { FlashListProps } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { PostingCard } from '@/components/postings/PostingCard';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useSearchResults } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { pointAt, useMapFocus } from '@/stores/mapFocus';
import { useSearchStore } from '@/stores/search';
import { NoResults } from './NoResults';

export type ScrollComponent = FlashListProps<PostingSummary>['renderScrollComponent'];

/** A card that lights up with its marker, and its marker with it. */
const ResultCard = memo(function ResultCard({ item }: { item: PostingSummary }): ReactNode {
  const pointed = useMapFocus(({ pointedSiteIds }) => pointedSiteIds.includes(item.siteId));
  return (
    <View
      onPointerEnter={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && pointAt([item.siteId])}
      onPointerLeave={() => pointAt([])}
    >
      <PostingCard item={item} highlighted={pointed} />
    </View>
  );
});

interface ResultsProps {
  query: SearchParams;
  enabled: boolean;
  /** The sheet always shows the nearest; the list can be sorted. */
  sortable: boolean;
  action?: ReactNode;
  ScrollComponent?: ScrollComponent;
}

export const Results = memo(function Results({
  query,
  enabled,
  sortable,
  action,
  ScrollComponent,
}: ResultsProps): ReactNode {
  const { t, format } = useText();
  const { colors } = useTheme();
  const chosenSort = useSearchStore((search) => search.sort);
  const hasCentre = query.lat !== undefined;
  const sort = !hasCentre ? 'newest' : sortable ? chosenSort : 'distance';
  const list = useSearchResults({ ...query, sort }, { enabled });
  const sorting = sortable && hasCentre && Boolean(list.total) && (
    <Row wrap role="radiogroup" aria-label={t('map.sort')} style={{ marginVertical: -4 }}>
      {searchSorts.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={t(`map.sort_${value}`)}
          selected={value === sort}
          onPress={() => useSearchStore.setState({ sort: value })}
        />
      ))}
    </Row>
  );
  return (
    <Column gap={4} grow>
      <Row style={{ paddingHorizontal: sizes.gutter, minHeight: 52 }}>
        <Row grow wrap aria-live="polite" style={{ alignItems: 'baseline', rowGap: 0 }}>
          <Text variant="section" heading={1}>
            {list.total === undefined
              ? t('map.searching')
              : t('map.total', { count: list.total, total: format.number(list.total) })}
          </Text>
          <Text tone="quiet">{hasCentre ? t('map.within', { km: query.radiusKm }) : t('map.inGermany')}</Text>
        </Row>
        {list.isFetching && list.data && <ActivityIndicator aria-label={t('common.loading')} color={colors.mark} />}
        {action}
      </Row>
      <PagedList
        list={list}
        Item={ResultCard}
        header={sorting}
        empty={<NoResults query={query} />}
        ScrollComponent={ScrollComponent}
        scrollsUpOn={JSON.stringify([query, sort])}
      />
    </Column>
  );
});
