import type { PlaceSuggestion, PostcodePlace } from '@nahstelle/contract';
import { keysAgree, nameKey, startsWithWords } from './names';
import { listPlaces, listPostcodes, townsOfPostcode, type Place } from './table';

/** Enough for every Neustadt. */
const MOST = 30;

const ofPostcode = (entry: PostcodePlace): PlaceSuggestion => ({
  ...entry,
  region: townsOfPostcode(entry.postcode)[0]?.region ?? '',
});

const ofPlace = ({ name, town, geo, isTown }: Place): PlaceSuggestion => ({
  postcode: null,
  place: name,
  region: isTown ? town.region : `${town.name}, ${town.region}`,
  geo,
});

/** Ways in which a name can fit what was typed, best first. */
const fits: ((place: Place, typed: string) => boolean)[] = [
  ({ key, isTown }, typed) => isTown && startsWithWords(key, typed),
  ({ key }, typed) => key.startsWith(typed),
  ({ key, town, isTown }, typed) =>
    !isTown && typed.endsWith(` ${key}`) && keysAgree(nameKey(town.name), typed.slice(0, -key.length - 1)),
  ({ key }, typed) => key.includes(` ${typed}`),
  ({ key }, typed) => typed.startsWith(key.slice(0, 2)) && typed.includes(' ') && keysAgree(key, typed),
];

function placesFor(typed: string): Place[] {
  const key = nameKey(typed);
  if (!key) return [];
  const ranked = fits.flatMap((fit) => listPlaces().filter((place) => fit(place, key)));
  // A large town typed in part comes before a village of exactly that name: Münch(en), (Bergisch) Gladbach.
  const large = ranked.filter(
    (place) => place.isTown && place.population >= 100_000 && ` ${place.key}`.includes(` ${key}`)
  );
  const whole = ranked.filter((place) => place.isTown && place.population >= 10_000 && startsWithWords(place.key, key));
  return [...whole, ...large, ...ranked];
}

/** Postcodes for typed digits, else towns, villages and districts for a typed name or its beginning. */
export function suggestPlaces(typed: string): PlaceSuggestion[] {
  const digits = /\d+/.exec(typed)?.[0];
  if (digits) {
    const entries = listPostcodes().filter(({ postcode }) => postcode.startsWith(digits));
    return entries.slice(0, MOST).map(ofPostcode);
  }
  const distinct = new Map(placesFor(typed).map((place) => [place.geo, place]));
  return [...distinct.values()].slice(0, MOST).map(ofPlace);
}
