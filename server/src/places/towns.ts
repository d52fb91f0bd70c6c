import type { PostcodePlace } from '@nahstelle/contract';
import { keysAgree, nameKey, startsWithWords } from './names';
import { placesWithFirstWordOf, type Place } from './table';

/** Every place that a typed name could mean: in full, in its short form, or with a district after it. */
export function placesCalled(typed: string): Place[] {
  const key = nameKey(typed);
  const called = placesWithFirstWordOf(key).filter((place) => keysAgree(place.key, key));
  // `Frankfurt-Höchst`: a short form with a district after it.
  return called.length || !typed.includes('-') ? called : placesCalled(typed.slice(0, typed.lastIndexOf('-')));
}

/** Whether the text is a place's whole name or its short form, with nothing after it. */
export function isPlaceName(typed: string): boolean {
  const words = nameKey(typed).split(' ').length;
  return placesCalled(typed).some(({ key }) => key.split(' ').length >= words && keysAgree(key, nameKey(typed)));
}

/** A place this many times larger than any namesake is the one that people mean: Essen, not Essen (Oldenburg). */
const DOMINANCE = 20;

/** The one place that a name means, or all that it might. Towns go before villages and districts. */
export function bestPlacesCalled(typed: string): Place[] {
  const key = nameKey(typed);
  const called = placesCalled(typed);
  const spelledOut = called.filter((place) => place.key.split(' ').length >= key.split(' ').length);
  const fitting = spelledOut.length ? spelledOut : called;
  const [first, second] = fitting;
  if (!first || !second) return fitting;
  const towns = fitting.filter((place) => place.isTown);
  if (towns.length === 1 || first.population > DOMINANCE * Math.max(second.population, 500)) return [first];
  return fitting;
}

export const inSeveralTowns = (places: Place[]): boolean => new Set(places.map(({ town }) => town)).size > 1;

/** The place of that name in the postcode's area, if there is one. */
export function placeInPostcode(typed: string, { postcode }: PostcodePlace): Place | undefined {
  return placesCalled(typed).find(({ town }) => town.postcodes.includes(postcode));
}

/** A name as small as this may just as well be a district that the table lacks. */
const WELL_KNOWN_POPULATION = 20_000;

/** Whether a name that is not in a postcode's area clearly means some other town. */
export function isOtherTown(typed: string): boolean {
  const key = nameKey(typed);
  return placesCalled(typed).some(
    (place) => place.isTown && (startsWithWords(key, place.key) || place.population >= WELL_KNOWN_POPULATION)
  );
}
