import * as z from 'zod';
import { limits } from '../limits';
import { decimal, filledText, page, postcode } from '../schemas/fields';
import { placeSuggestion, postcodePlace } from '../schemas/places';
import { postingSummary } from '../schemas/postings';
import { listQuery, markers, markersQuery, searchHint, searchQuery } from '../schemas/search';
import type { RouteTable } from './route';

export const searchRoutes = {
  getPostcode: {
    method: 'GET',
    path: '/postcodes/:code',
    summary: "A postcode's place and centre",
    access: 'public',
    params: z.object({ code: postcode }),
    reply: postcodePlace,
  },
  suggestPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Postcodes and towns for what was typed, best first',
    access: 'public',
    query: z.object({ q: filledText(limits.query) }),
    reply: page(placeSuggestion).extend({
      isAmbiguous: z.boolean().describe('Several towns have this name, and none is far larger than the rest'),
    }),
  },
  getNearestPlace: {
    method: 'GET',
    path: '/places/nearest',
    summary: 'The nearest postcode; 404 for a position away from Germany',
    access: 'public',
    query: z.object({ lat: decimal(-90, 90), lng: decimal(-180, 180) }),
    reply: postcodePlace,
  },
  searchPostings: {
    method: 'GET',
    path: '/postings',
    summary: 'Search published postings',
    access: 'public',
    query: listQuery,
    reply: page(postingSummary).extend({ total: z.number() }),
  },
  getMarkers: {
    method: 'GET',
    path: '/postings/markers',
    summary: 'The same search as at most 500 map markers',
    access: 'public',
    query: markersQuery,
    reply: markers,
  },
  countPostings: {
    method: 'GET',
    path: '/postings/count',
    summary: 'The total of the same search',
    access: 'public',
    query: searchQuery,
    reply: z.object({ total: z.number() }),
  },
  getSearchHints: {
    method: 'GET',
    path: '/postings/hints',
    summary: 'Single changes that would give an empty search results',
    access: 'public',
    query: searchQuery,
    reply: z.object({ hints: z.array(searchHint) }),
  },
} as const satisfies RouteTable;
