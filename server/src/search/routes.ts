import type { Handlers } from '../platform/handlers';
import { findHints } from './hints';
import { listMatches } from './list';
import { findMarkers } from './markers';
import { countMatches } from './matches';
import { readSearch } from './search';

export const searchHandlers = {
  searchPostings: ({ query }, { database }) => listMatches(database, readSearch(query), query),

  async getMarkers({ query }, { database }) {
    const { bbox } = query;
    const viewport = bbox && { west: bbox[0], south: bbox[1], east: bbox[2], north: bbox[3] };
    const markers = await findMarkers(database, readSearch(query, viewport));
    return { markers, total: markers.reduce((sum, { count }) => sum + count, 0) };
  },

  async countPostings({ query }, { database }) {
    return { total: await countMatches(database, readSearch(query)) };
  },

  async getSearchHints({ query }, { database }) {
    return { hints: await findHints(database, query) };
  },
} satisfies Handlers;
