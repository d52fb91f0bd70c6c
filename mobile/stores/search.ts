import type { Geo, SearchSort } from '@nahstelle/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { noFilters, type Filters } from '@/utils/filters';

export interface Centre {
  geo: Geo;
  /** Empty until the nearest place is known. */
  label: string;
  source: 'device' | 'profile' | 'typed' | 'map';
}

interface Search {
  filters: Filters;
  q: string;
  sort: SearchSort;
  /** What the user chose since the app started. It beats the device's position. */
  chosen: Centre | null;
  /** The last place typed, for when there is neither a position nor a profile. */
  lastTyped: Centre | null;
}

export const useSearchStore = create<Search>()(
  persist((): Search => ({ filters: noFilters, q: '', sort: 'distance', chosen: null, lastTyped: null }), {
    name: 'search',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ filters, sort, lastTyped }) => ({ filters, sort, lastTyped }),
    skipHydration: true,
  })
);

export function changeFilters(change: Partial<Filters>): void {
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...change } }));
}

export function chooseCentre(centre: Centre | null): void {
  useSearchStore.setState(centre?.source === 'typed' ? { chosen: centre, lastTyped: centre } : { chosen: centre });
}
