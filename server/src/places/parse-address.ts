import { HOUSE_NUMBER, readHouseNumber, type HouseNumber } from './street';
import { isPlaceName, placesCalled } from './towns';

export interface TypedAddress {
  street?: string;
  house?: HouseNumber;
  /** The digits as typed; not always five. */
  postcode?: string;
  town?: string;
  /** Whatever else was typed: a building, a floor, the firm's name. */
  extras: string[];
}

const COUNTRY = /(?:^|(?<=[\s,(]))(?:(?:Bundesrepublik )?Deutschland|Germany|BRD|DEU?)\)?\.?\s*(?=,|$)/giu;
const POSTCODE = /(?:\b(?:DE?|PLZ)\s*[-–:]?\s*)?(?<!\d)(\d{5})(?!\d)/i;
/** Digits that stand where a postcode does, but are too few or too many. */
const BROKEN_POSTCODE = /^(?:DE?\s*[-–]?\s*)?(\d{4}|\d{6})\s+(\D+)$/i;
/** The street's name may hold digits of its own: `Straße des 17. Juni 135`, `Q7 24`. */
const STREET_THEN_NUMBER = new RegExp(
  String.raw`^(\p{L} ?\d{1,2}(?= \d)|.*?\p{L}.*?)\s*(?:\bNr\.?\s*)?(?<!\d)(${HOUSE_NUMBER})(?!\d|\.\s*\p{L})\.?(?:\s+(.*))?$`,
  'iu'
);
const NUMBER_THEN_STREET = new RegExp(String.raw`^(${HOUSE_NUMBER})\s+(\p{L}\D*)$`, 'iu');
const NUMBER_ALONE = new RegExp(String.raw`^(?:Nr\.?\s*)?${HOUSE_NUMBER}$`, 'iu');
/** Parts with a number that are not the street. */
const INSIDE_BUILDING =
  /^(?:c\/o|(?:haus|geb(?:äude)?|halle|raum|etage|stock|tor|eingang|aufgang|werk|postfach)\.? ?\w?\d*$|\d+\. ?(?:og|etage|stock))/i;

const trimmed = (part: string): string => part.replace(/^[\s\-–/(]+|[\s\-–/(]+$/g, '');

function partsOf(typed: string): string[] {
  const parts = typed
    .replace(/[;|·•\r\n]|\s[-–]\s(?=\d{5})/g, ',')
    .replace(/\s+/g, ' ')
    .replace(COUNTRY, '')
    .split(',')
    .map(trimmed)
    .filter(Boolean);
  // `Hauptstraße, 5` and `Q7, 24` are one part.
  return parts.flatMap((part, index) => {
    if (index > 0 && NUMBER_ALONE.test(part)) return [];
    return NUMBER_ALONE.test(parts[index + 1] ?? '') ? `${part} ${parts[index + 1]}` : part;
  });
}

/** Parts `Köln Venloer Str. 12` after the longest beginning that names a place. */
function splitAfterTown(text: string): [town: string, rest: string] {
  const words = text.split(' ');
  for (let count = words.length - 1; count > 1; count--) {
    const town = words.slice(0, count).join(' ');
    if (!/\d|\b(?:a[mn]|i[mn]|de[mnr]|bei|vor)$/i.test(town) && isPlaceName(town))
      return [town, words.slice(count).join(' ')];
  }
  return placesCalled(words[0] ?? '').length ? [words[0] ?? '', words.slice(1).join(' ')] : ['', text];
}

/** Takes the postcode, and the town that follows it, out of `parts`. */
function takePostcode(parts: string[]): Pick<TypedAddress, 'postcode' | 'town'> {
  const index = parts.findLastIndex((part) => POSTCODE.test(part));
  if (index < 0) {
    const [, postcode, town] = parts.map((part) => BROKEN_POSTCODE.exec(part)).find(Boolean) ?? [];
    return { postcode, town };
  }
  const [before = '', postcode, ...after] = (parts[index] ?? '').split(POSTCODE);
  const tail = trimmed(after.join(' '));
  const [town, rest] = /\d/.test(tail) ? splitAfterTown(tail) : [tail, ''];
  parts.splice(index, 1, ...[before, rest].map(trimmed).filter(Boolean));
  return { postcode, town: town || undefined };
}

/** Takes the street and house number out of `parts`, leaving what followed the number. */
function takeStreet(parts: string[]): Pick<TypedAddress, 'street' | 'house'> {
  for (const [index, part] of [...parts.entries()].reverse()) {
    if (INSIDE_BUILDING.test(part)) continue;
    const [, first, name] = NUMBER_THEN_STREET.exec(part) ?? [];
    const [, street = name, number = first, rest] = STREET_THEN_NUMBER.exec(part) ?? [];
    if (!street || !number) continue;
    parts.splice(index, 1, ...(rest ? [trimmed(rest)] : []));
    return { street: street.trim(), house: readHouseNumber(number) };
  }
  return {};
}

function takeLast(parts: string[], wanted: (part: string) => boolean): string | undefined {
  const index = parts.findLastIndex(wanted);
  return index < 0 ? undefined : parts.splice(index, 1)[0];
}

/** Reads one line of address in any order that people write it. */
export function parseAddress(typed: string): TypedAddress {
  const parts = partsOf(typed);
  const { postcode, town: afterPostcode } = takePostcode(parts);
  const { street, house } = takeStreet(parts);
  const town =
    afterPostcode ?? takeLast(parts, isPlaceName) ?? takeLast(parts, (part) => placesCalled(part).length > 0);
  return {
    street: street ?? takeLast(parts, (part) => !INSIDE_BUILDING.test(part)),
    house,
    postcode,
    town,
    extras: parts,
  };
}
