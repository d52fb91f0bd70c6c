import { distanceKm } from '@nahstelle/contract';
import type { Handlers } from '../platform/handlers';
import { postingCards } from '../postings/cards';
import { findHints } from './hints';
import { findPage } from './list';
import { findMarkers } from './markers';
import { countMatches, readSearch } from './matches';

export const searchHandlers = {
  async searchPostings({ query }, { db }) {
    const search = readSearch(query);
    const total = await countMatches(db, search);
    const { items, nextCursor } = await findPage(db, search, total, query);
    const cards = await postingCards(
      db,
      items.map(({ id }) => id)
    );
    const centre = search.area.circle?.centre;
    return {
      items: cards.map((card) => ({ ...card, distanceKm: centre && distanceKm(centre, card.geo) })),
      nextCursor,
      total,
    };
  },

  async getMarkers({ query }, { db }) {
    const { bbox } = query;
    const viewport = bbox && { west: bbox[0], south: bbox[1], east: bbox[2], north: bbox[3] };
    const markers = await findMarkers(db, readSearch(query, viewport));
    return { markers, total: markers.reduce((sum, { count }) => sum + count, 0) };
  },

  async countPostings({ query }, { db }) {
    return { total: await countMatches(db, readSearch(query)) };
  },

  async getSearchHints({ query }, { db }) {
    return { hints: await findHints(db, query) };
  },
} satisfies Handlers;
