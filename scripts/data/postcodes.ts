import { distanceKm, type Geo } from '@nahstelle/contract';
import { namesAgree } from '../../server/src/places/names';
import { requireInput } from './inputs';
import { largestFirst, nearestTo, type Town, type Towns } from './towns';

export interface Postcode {
  code: string;
  place: string;
  geo: Geo;
  /** The municipalities that it serves, the main one first. */
  towns: Town[];
  /** Its postal and newer names that no municipality has. */
  otherNames: string[];
}

/** No postcode reaches further from its centre than this. */
const REACH_KM = 25;

/** `Burg / Spreewald` is written `Burg (Spreewald)` everywhere else. */
const tidyPostalName = (name: string): string => name.replace(/ \/ (.+)$/, ' ($1)');

function describe(code: string, geo: Geo, postalName: string | undefined, newer: string[], towns: Towns): Postcode {
  const near = towns.all.filter((town) => Math.abs(town.geo.lat - geo.lat) < 1 && distanceKm(geo, town.geo) < REACH_KM);
  const home = towns.at(geo);
  const townCalled = (name: string): Town | undefined =>
    home && namesAgree(home.name, name)
      ? home
      : nearestTo(
          geo,
          near.filter((town) => namesAgree(town.name, name))
        );

  const named = newer.flatMap((name) => townCalled(name) ?? []).sort(largestFirst);
  const postal = postalName ? townCalled(postalName) : undefined;
  const main =
    (postal && (named.includes(postal) || !newer.length) ? postal : named[0]) ?? home ?? nearestTo(geo, near);
  if (!main) throw new Error(`${code} lies in no municipality`);
  const place = named.includes(main) ? main.name : (newer[0] ?? main.name);
  const otherNames = [...newer, ...(postalName ? [postalName] : [])].filter((name) => !townCalled(name));
  return { code, place, geo, towns: [...new Set([main, ...named, ...(postal ? [postal] : [])])], otherNames };
}

/** Where a postcode with no known centre goes: to its town, found near the postcodes next to it in number. */
function placeByTown(code: string, names: string[], known: Postcode[], towns: Towns): Geo {
  const gap = (other: Postcode): number => Math.abs(Number(other.code) - Number(code));
  const neighbour = known.reduce((best, other) => (gap(other) < gap(best) ? other : best));
  const namesakes = towns.all.filter((town) => names.some((name) => namesAgree(town.name, name)));
  const town = nearestTo(neighbour.geo, namesakes);
  return town && distanceKm(town.geo, neighbour.geo) < 2 * REACH_KM ? town.geo : neighbour.geo;
}

export function buildPostcodes(towns: Towns): Postcode[] {
  const centres = requireInput<{ zip: string; lat: string; lon: string; city: string }[]>('zip-to-city/germany.json');
  const newerNames = requireInput<Record<string, string[]>>('postleitzahlen/data/plz.full.json');
  const known = centres.map(({ zip, lat, lon, city }) =>
    describe(zip, { lat: Number(lat), lng: Number(lon) }, tidyPostalName(city), newerNames[zip] ?? [], towns)
  );
  const codes = new Set(known.map(({ code }) => code));
  const added = Object.entries(newerNames)
    .filter(([code]) => !codes.has(code))
    .map(([code, names]) => describe(code, placeByTown(code, names, known, towns), undefined, names, towns));
  return [...known, ...added].sort((a, b) => a.code.localeCompare(b.code));
}
