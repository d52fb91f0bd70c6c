import type { Geo, PlaceSuggestion, PostcodePlace } from '@nahstelle/contract';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from '@/services/api';
import { queryClient } from '@/services/cache';
import { AppError, hasCode } from '@/services/errors';
import { devicePosition } from '@/services/location';
import { chooseCentre, useSearchStore, type Centre } from '@/stores/search';
import { useRole } from '@/stores/session';
import { coarse, contains, GERMANY } from '@/utils/bounds';
import { useAction, useApiQuery, type Action, type Loaded } from './api';
import { useProfile } from './profile';
import { useText } from './useText';

export type LocationFailure = 'denied' | 'unavailable' | 'abroad';

async function locateDevice(): Promise<Centre | LocationFailure> {
  const position = await devicePosition({ exact: false });
  if ('failure' in position) return position.failure;
  return contains(GERMANY, position.geo) ? { geo: coarse(position.geo), label: '', source: 'device' } : 'abroad';
}

const positionQuery = { queryKey: ['position'], queryFn: locateDevice, staleTime: Infinity };

function nearestPlace(geo: Geo): Promise<PostcodePlace | null> {
  return call('getNearestPlace', { query: geo }).catch((error: unknown) => {
    if (hasCode(error, 'not_found', 'postcode_unknown')) return null;
    throw error;
  });
}

const nearestQuery = (geo: Geo | undefined) =>
  queryOptions({
    queryKey: ['position', geo],
    queryFn: geo ? () => nearestPlace(geo) : skipToken,
    staleTime: Infinity,
  });

export interface SearchCentre {
  centre: Centre | undefined;
  /** True while a centre may still come without the user's help. */
  waiting: boolean;
  failure: LocationFailure | undefined;
  /** Whether there is a position or a profile's postcode to go back to. */
  hasHome: boolean;
}

/** What the user chose, else the device's position, else the profile's postcode, else the last place typed. */
export function useSearchCentre({ askDevice }: { askDevice: boolean }): SearchCentre {
  const chosen = useSearchStore((search) => search.chosen);
  const lastTyped = useSearchStore((search) => search.lastTyped);
  const located = useQuery({ ...positionQuery, enabled: askDevice }).data;
  const position = useNearestPlace(typeof located === 'object' ? located.geo : undefined) === null ? 'abroad' : located;
  const profile = useProfile();
  const profilePending = useRole() === 'candidate' && profile.isPending;
  const { geo, postcode } = profile.data ?? {};
  const home = useMemo(
    (): Centre | undefined => (geo && postcode ? { geo, label: postcode, source: 'profile' } : undefined),
    [geo, postcode]
  );
  const device = typeof position === 'object' ? position : undefined;
  const centre = chosen ?? device ?? home ?? (profilePending ? undefined : (lastTyped ?? undefined));
  return {
    centre,
    waiting: !centre && (!position || profilePending),
    failure: typeof position === 'string' ? position : undefined,
    hasHome: Boolean(device ?? home),
  };
}

/** Asks the device again and searches from there. Rejects with the reason when it cannot tell. */
export function useLocateMe(): Action<void, void> {
  const { t } = useText();
  return useAction(
    async () => {
      const position = await queryClient.fetchQuery({ ...positionQuery, staleTime: 0 });
      if (typeof position === 'string') throw new AppError('device', t(`map.location_${position}`));
      // Offline, the position is taken at its word.
      const place = await queryClient.fetchQuery(nearestQuery(position.geo)).catch(() => undefined);
      if (place === null) throw new AppError('device', t('map.location_abroad'));
      chooseCentre(null);
    },
    { inForm: true }
  );
}

/** The exact position, for a recruiter who stands at the site. */
export function useExactPosition(): Action<void, Geo> {
  const { t } = useText();
  return useAction(async () => {
    const position = await devicePosition({ exact: true });
    if ('failure' in position) throw new AppError('device', t(`map.location_${position.failure}`));
    return position.geo;
  });
}

/** Null for a point abroad. Near the border only the server can tell, and the search does not wait for its word. */
export function useNearestPlace(geo: Geo | undefined): PostcodePlace | null | undefined {
  return useQuery(nearestQuery(geo)).data;
}

export function usePlaceSuggestions(q: string): Loaded<PlaceSuggestion[]> {
  return useApiQuery(
    'suggestPlaces',
    { query: { q } },
    { enabled: q.length > 1, keepPrevious: true, staleTime: Infinity, select: ({ items }) => items }
  );
}

/** The place that typed text means. Rejects with the cause when there is none, or more than one. */
export function useResolvePlace(): Action<string, PlaceSuggestion> {
  const { t } = useText();
  return useAction(
    async (typed) => {
      if (/\d/.test(typed)) return { ...(await call('getPostcode', { params: { code: typed } })), region: '' };
      const { items, isAmbiguous } = await call('suggestPlaces', { query: { q: typed } });
      const [best] = items;
      if (!best) throw new AppError('not_found', t('map.placeUnknown'));
      if (isAmbiguous) throw new AppError('invalid_input', t('map.placeAmbiguous'));
      return best;
    },
    { inForm: true }
  );
}
