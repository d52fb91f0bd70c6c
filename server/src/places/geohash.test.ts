import { distanceKm } from '@nahstelle/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contains, encodeGeohash, geohashCell } from './geohash';
import { geoOf, hasPublicData, readPublicData } from './testing/public-data';

test('a point on a border belongs to the cell north and east of it', () => {
  expect(encodeGeohash({ lat: 0, lng: 0 }, 3)).toBe('s00');
  expect(geohashCell('u1h')).toEqual({ west: 5.625, south: 50.625, east: 7.03125, north: 52.03125 });
  expect(encodeGeohash({ lat: 50.625, lng: 5.625 })).toBe('u1h000000');
});

test('every prefix of a geohash names a cell that holds the point', () => {
  const degrees = (most: number) => fc.double({ min: -most, max: most, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), fc.integer({ min: 1, max: 12 }), (geo, length) => {
      expect(contains(geohashCell(encodeGeohash(geo, 12).slice(0, length)), geo)).toBe(true);
    }),
    { seed: 1 }
  );
});

describe.runIf(hasPublicData)('published vectors', () => {
  test('geohash', () => {
    const vectors = readPublicData('geohash-encode.csv');
    expect(vectors.map((row) => encodeGeohash(geoOf(row), 12))).toEqual(vectors.map((row) => row.geohash));
  });

  test('haversine', () => {
    for (const row of readPublicData('haversine.csv')) {
      const [from, to] = [geoOf({ lat: row.lat1, lng: row.lng1 }), geoOf({ lat: row.lat2, lng: row.lng2 })];
      const decimals = Math.min(6, row.distance_km.split('.')[1]?.length ?? 0);
      expect(distanceKm(from, to, Number(row.radius_km)), row.name).toBeCloseTo(Number(row.distance_km), decimals);
    }
  });
});
