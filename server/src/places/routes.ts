import { ApiError } from '../platform/errors';
import type { Handlers } from '../platform/handlers';
import { nearestPostcode } from './postcodes';
import { suggestPlaces } from './suggest';
import { bestPlacesCalled, inSeveralTowns } from './towns';
import { findPostcode } from './table';

export const placeHandlers = {
  getPostcode({ params }) {
    const entry = findPostcode(params.code);
    if (!entry) throw new ApiError('postcode_unknown');
    return entry;
  },

  suggestPlaces({ query }) {
    return { items: suggestPlaces(query.q), nextCursor: null, isAmbiguous: inSeveralTowns(bestPlacesCalled(query.q)) };
  },

  getNearestPlace({ query }) {
    const entry = nearestPostcode(query);
    if (!entry) throw new ApiError('not_found');
    return entry;
  },
} satisfies Handlers;
