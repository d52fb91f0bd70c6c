import { isOpen, limits, type ApplicationSummary } from '@nahstelle/contract';
import { use, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { PagedList } from '@/components/ui/PagedList';
import type { Paged } from '@/hooks/api';
import { useApplications, type ApplicationsQuery } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { isAmong, TickingContext, type Ticking } from './ticking';

function TickAll({ list, ticking }: { list: Paged<ApplicationSummary>; ticking: Ticking }): ReactNode {
  const { t } = useText();
  const all = list.data ?? [];
  const first = all.slice(0, limits.bulkReject);
  return (
    <Toggle
      role="checkbox"
      label={t(list.hasMore || first.length < all.length ? 'review.tickFirst' : 'review.tickAll', {
        count: first.length,
      })}
      value={first.every((application) => isAmong(ticking.ticked, application))}
      onChange={(on) => ticking.tick(first, on)}
    />
  );
}

interface LaneListProps {
  query: ApplicationsQuery;
  Item: ComponentType<{ item: ApplicationSummary }>;
  empty: ReactElement;
  padding?: number;
  /** The page already says that it cannot be refreshed, so this lane need not. */
  knownStale?: boolean;
}

export function LaneList({ query, knownStale, ...look }: LaneListProps): ReactNode {
  const list = useApplications(query);
  const ticking = use(TickingContext);
  const tickable = list.data?.some(({ status }) => isOpen(status));
  return (
    <PagedList
      {...look}
      list={knownStale && list.data ? { ...list, error: null, hasMore: false } : list}
      header={ticking && tickable && <TickAll list={list} ticking={ticking} />}
      scrollsUpOn={JSON.stringify(query)}
    />
  );
}
