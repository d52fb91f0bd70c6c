import { distanceKm, type Geo } from '@nahstelle/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { encodeGeohash } from './geohash';
import { keysAgree, nameKey } from './names';
import { streetKey, type HouseNumber } from './street';
import { ADDRESS_CELL_LENGTH, addresses, type AddressRow } from './tables';

export interface HouseQuery {
  street: string;
  house: HouseNumber;
  /** Undefined where none was typed, or an unknown one. */
  postcode: string | undefined;
  place: string;
  centre: Geo;
}

/** How far from a postcode's centre a house may lie that the address data files under another postcode, or none. */
const STRAY_KM = 5;
/** Neighbouring numbers further apart than this are on two streets of one name. */
const ONE_STREET_KM = 1.5;

/** What counts against a candidate, in house numbers. */
const PENALTY = { otherSuffix: 0.5, otherSide: 6, otherPostcode: 8, perKmFromCentre: 1 };

function cellsAround({ lat, lng }: Geo): string[] {
  const points = [-0.15, 0, 0.15].flatMap((north) =>
    [-0.25, 0, 0.25].map((east) => ({ lat: lat + north, lng: lng + east }))
  );
  return [...new Set(points.map((point) => encodeGeohash(point, ADDRESS_CELL_LENGTH)))];
}

async function housesOnStreet(db: Db, query: HouseQuery): Promise<AddressRow[]> {
  const town = nameKey(query.place);
  const found = await db
    .select()
    .from(addresses)
    .where(and(eq(addresses.street, streetKey(query.street)), inArray(addresses.cell, cellsAround(query.centre))));
  const inTown = found.filter((row) => keysAgree(row.town, town));
  return (inTown.length ? inTown : found).filter((row) => {
    if (row.postcode === query.postcode) return true;
    if (inTown.length && !query.postcode) return true;
    return (inTown.length > 0 || row.town === '') && distanceKm(row, query.centre) <= STRAY_KM;
  });
}

function misfit(row: AddressRow, { house, postcode, centre }: HouseQuery): number {
  const gap = Math.abs(row.number - house.number);
  return (
    gap +
    (gap % 2) * PENALTY.otherSide +
    Number(row.suffix !== house.suffix) * PENALTY.otherSuffix +
    Number(row.postcode !== postcode) * PENALTY.otherPostcode +
    distanceKm(row, centre) * PENALTY.perKmFromCentre
  );
}

/** The house's point from imported addresses. One that they lack goes between its neighbours, or to the nearest. */
export async function findHouse(db: Db, query: HouseQuery): Promise<Geo | undefined> {
  const [best, ...others] = (await housesOnStreet(db, query))
    .map((row) => ({ ...row, misfit: misfit(row, query) }))
    .sort((a, b) => a.misfit - b.misfit || a.number - b.number || a.lat - b.lat);
  if (!best) return undefined;
  const { number } = query.house;
  const beyond = others.find(
    (row) => (row.number - number) * (best.number - number) < 0 && distanceKm(row, best) < ONE_STREET_KM
  );
  const share = beyond ? (number - best.number) / (beyond.number - best.number) : 0;
  const along = (axis: keyof Geo): number =>
    Number((best[axis] + share * ((beyond ?? best)[axis] - best[axis])).toFixed(6));
  return { lat: along('lat'), lng: along('lng') };
}
