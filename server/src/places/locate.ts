import type { Geo, LocatedAddress, PostcodePlace } from '@nahstelle/contract';
import type { Db } from '../platform/database';
import { invalid } from '../platform/errors';
import { findHouse } from './house';
import { nameKey } from './names';
import { parseAddress, type TypedAddress } from './parse-address';
import { nearestOf } from './postcodes';
import { streetKey, tidyStreet } from './street';
import { findPostcode, townsOfPostcode, type Place } from './table';
import { bestPlacesCalled, inSeveralTowns, isOtherTown, placeInPostcode } from './towns';

export interface Located extends LocatedAddress {
  /** The same for every spelling of one address. */
  key: string;
  /** The known postcode that was typed, else the one nearest to the town's centre. */
  postcode: string;
}

interface Whereabouts {
  place: string;
  centre: Geo;
  postcode: string;
  /** What tells this street from others of its name. */
  area: string;
}

function byPostcode(entry: PostcodePlace, typedTown: string | undefined): Whereabouts {
  const { postcode, place, geo } = entry;
  const named = typedTown ? placeInPostcode(typedTown, entry) : undefined;
  if (typedTown && !named && isOtherTown(typedTown)) {
    throw invalid('address', 'address_other_town', { postcode, place, typed: typedTown });
  }
  // Small towns share a postcode, and each has its own Hauptstraße.
  const town = named?.town;
  const isNeighbour = town && town.name !== place && townsOfPostcode(postcode).some(({ name }) => name === place);
  if (!isNeighbour) return { place, centre: geo, postcode, area: postcode };
  return { place: town.name, centre: town.geo, postcode, area: `${postcode} ${nameKey(town.name)}` };
}

/** Large customers have postcodes of their own, which start like those around them. */
function narrowByPostcode(places: Place[], postcode: string | undefined): Place[] {
  const near = places.filter(({ town }) => town.postcodes.some((code) => code.slice(0, 2) === postcode?.slice(0, 2)));
  return near.length ? near : places;
}

function byTown(typedTown: string | undefined, unknownPostcode: string | undefined): Whereabouts {
  const places = typedTown ? narrowByPostcode(bestPlacesCalled(typedTown), unknownPostcode) : [];
  const [first] = places;
  const nearest =
    first &&
    nearestOf(
      first.geo,
      first.town.postcodes.flatMap((code) => findPostcode(code) ?? [])
    );
  if (!typedTown || !first || !nearest) throw invalid('address', 'address_unknown');
  if (inSeveralTowns(places)) throw invalid('address', 'address_ambiguous', { typed: typedTown });
  const { town, geo } = first;
  // A town with one postcode leaves no doubt about it, so the site is the same with and without.
  if (town.postcodes.length === 1 && !unknownPostcode) return byPostcode(nearest, town.name);
  const area = unknownPostcode ?? `${town.postcodes[0]} ${nameKey(town.name)}`;
  return { place: town.name, centre: geo, postcode: nearest.postcode, area };
}

function displayed({ street, house, postcode, extras }: TypedAddress, place: string): string {
  const words = (...items: (string | undefined)[]): string => items.filter(Boolean).join(' ');
  const streetLine = words(street && tidyStreet(street), house && `${house.number}${house.suffix}`);
  return [streetLine, ...extras, words(postcode, place)].filter(Boolean).join(', ');
}

/** Turns an address as typed into a point, or throws the 400 that says why it cannot. */
export async function locateAddress(db: Db, line: string): Promise<Located> {
  const typed = parseAddress(line);
  if (typed.postcode && typed.postcode.length !== 5) throw invalid('address', 'postcode_digits');
  const entry = findPostcode(typed.postcode ?? '');
  const { place, centre, postcode, area } = entry ? byPostcode(entry, typed.town) : byTown(typed.town, typed.postcode);
  const { street = '', house } = typed;
  const point = house && (await findHouse(db, { street, house, postcode: entry?.postcode, place, centre }));
  return {
    key: [area, streetKey(street), house ? `${house.number}${house.suffix}` : ''].join('|'),
    address: displayed(typed, place),
    place,
    postcode,
    geo: point ?? centre,
    precision: point ? 'exact' : 'approximate',
    centre,
  };
}
