import type { Geo } from './distance';

/**
 * Reads an amount as people type it in German or English: `1.100`, `1,100`, `1100,00`, `1.100,- €`.
 * A separator before three digits groups thousands; before one or two it starts the cents. NaN otherwise.
 */
export function readEuros(typed: string): number {
  const bare = typed.replace(/€|eur(os?)?/gi, ' ').trim();
  const match = /^(\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*(?!\2\d))(?:[.,](?:(\d{1,2})|[-–]+))?$/.exec(bare);
  return match?.[1] ? Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? 0}`) : NaN;
}

/** Reads `2,5` and `2.5` alike. NaN for anything else. */
export function readDecimal(typed: string): number {
  return /^\s*-?\d+([.,]\d+)?\s*$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}

/** The five digits of ` 50667 `, `D-50667` or `50667 Köln`. */
export function readPostcode(typed: string): string | undefined {
  return /^\s*(?:DE?\s*[-–]?\s*)?(\d{5})(?:[\s,]\D*)?$/i.exec(typed)?.[1];
}

/** Reads `2024-08`, `08/2024` or `8.2024` as `2024-08`. */
export function readMonth(typed: string): string | undefined {
  const [first = '', second = '', extra] = typed.trim().split(/\s*[-./]\s*|\s+/);
  const [year, month] = first.length === 4 ? [first, second] : [second, first];
  const joined = `${year}-${month.padStart(2, '0')}`;
  return extra === undefined && /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(joined) ? joined : undefined;
}

const DEGREES = String.raw`(\d{1,2}(?:[.,]\d+|(?=\s*°)))\s*(?:°\s*(?:(\d{1,2}(?:[.,]\d+)?)\s*['′]\s*(?:([\d.,]+)\s*["″])?)?)?`;
const COORDINATES = new RegExp(
  String.raw`(?:^[\s(N]*|map=[\d.]+/|[@=:])${DEGREES}\s*N?(?:\s*[,;/]\s*|\s+)[EO]?\s*${DEGREES}`,
  'i'
);

/** Reads pasted coordinates, latitude first: decimal with point or comma, degrees and minutes, or a map's link. */
export function readCoordinates(typed: string): Geo | undefined {
  const parts = COORDINATES.exec(typed)?.map((part: string | undefined) => readDecimal(part ?? '0'));
  if (!parts) return undefined;
  const degreesAt = (index: number): number =>
    parts.slice(index, index + 3).reduce((sum, part, power) => sum + part / 60 ** power, 0);
  const geo = { lat: degreesAt(1), lng: degreesAt(4) };
  return geo.lat <= 90 && geo.lng <= 180 ? geo : undefined;
}
