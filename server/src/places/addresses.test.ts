import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceKm } from '@nahstelle/contract';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiError } from '../platform/errors';
import { openTestDatabase, scratchFolder } from '../testing/databases';
import { describeSkipped, importAddresses } from './import';
import { locateAddress } from './locate';
import { findPostcode, listPostcodes } from './table';
import { addresses } from './tables';
import { geoOf, hasPublicData, publicDataPath, quantile, readPublicData } from './testing/public-data';

const database = await openTestDatabase();
const { db } = database;
afterAll(() => database.close());
beforeEach(() => db.delete(addresses));

const locate = (line: string) => locateAddress(db, line);
const refusal = (line: string) => locate(line).then(JSON.stringify, (error: ApiError) => error.fields!('en').address);

describe('an address as typed', () => {
  test.each([
    'Venloer Str. 12a, 50672 Köln',
    'Venloer Straße 12 a 50672 Koeln',
    '50672 Köln, Venloer Strasse 12A',
    '50672 Köln Venloer Str.12a',
    'venloer str 12a, D-50672 köln, Germany',
    'VENLOER STRASSE 12 A\n50672 KÖLN\nDEUTSCHLAND',
    'Venloer Straße Nr. 12a - 50672 Köln (Deutschland)',
    'Venloer Straße, 12a, 50672, Köln',
    '12a Venloer Str., Cologne 50672',
    'Venloer Str. 12a, 50672',
  ])('%j is the one site, at its postcode’s centre', async (line) => {
    const { geo } = findPostcode('50672')!;
    expect(await locate(line)).toEqual({
      key: (await locate('Venloer Straße 12a, 50672 Köln')).key,
      address: 'Venloer Straße 12a, 50672 Köln',
      place: 'Köln',
      postcode: '50672',
      precision: 'approximate',
      geo,
      centre: geo,
    });
  });

  test.each([
    ['Venloer Str. 300, 50823 Köln-Ehrenfeld', 'Venloer Straße 300, 50823 Köln'],
    ['Venloer Str. 300, 50823 Ehrenfeld', 'Venloer Straße 300, 50823 Köln'],
    ['Wiener Pl. 1, 51065 Mülheim', 'Wiener Platz 1, 51065 Köln'],
    ['Zeil 1, 60313 Frankfurt', 'Zeil 1, 60313 Frankfurt am Main'],
    ['60313 Frankfurt am Main Zeil 1', 'Zeil 1, 60313 Frankfurt am Main'],
    ['Zeil 1 Frankfurt a. M.', 'Zeil 1, Frankfurt am Main'],
    ['Markt 1, Essen', 'Markt 1, Essen'],
    ['Straße des 17. Juni 135, 10623 Berlin', 'Straße des 17. Juni 135, 10623 Berlin'],
    ['Q7 24, 68161 Mannheim', 'Q7 24, 68161 Mannheim'],
    ['Am Markt 12 – 14, 2. OG, 01097 Dresden', 'Am Markt 12-14, 2. OG, 01097 Dresden'],
    ['Werkstr. 3, Halle 2, 50667 Köln', 'Werkstraße 3, Halle 2, 50667 Köln'],
    ['Dorfstr. 1, 03096 Guhrow', 'Dorfstraße 1, 03096 Guhrow'],
    ['Marktplatz, 50667 Köln', 'Marktplatz, 50667 Köln'],
  ])('%j is %j', async (line, address) => {
    expect((await locate(line)).address).toBe(address);
    expect((await locate(address)).key).toBe((await locate(line)).key);
  });

  test('differs from its neighbours', async () => {
    const lines = ['Hauptstr. 12', 'Hauptstr. 12a', 'Hauptstr. 121', 'Hauptweg 12'].flatMap((street) =>
      ['50667 Köln', '50668 Köln', '03096 Burg', '03096 Guhrow'].map((town) => `${street}, ${town}`)
    );
    const keys = await Promise.all(lines.map(async (line) => (await locate(line)).key));
    expect(new Set(keys).size).toBe(lines.length);
  });

  test('with an unknown postcode falls back to the town named', async () => {
    const { place, geo } = await locate('Hauptstr. 5, 50600 Köln');
    expect(place).toBe('Köln');
    expect(distanceKm(geo, findPostcode('50667')!.geo)).toBeLessThan(2);
    expect((await locate('Zeil 1, 60000 Frankfurt')).place).toBe('Frankfurt am Main');
  });

  test.each([
    ['Hauptstr. 5, 80331 Köln', '80331 is München, not Köln.'],
    ['Hauptstr. 5, 80331 Frankfurt-Höchst', '80331 is München, not Frankfurt-Höchst.'],
    ['Hauptstr. 5, 50667 Bad Honnef', '50667 is Köln, not Bad Honnef.'],
    ['Hauptstr. 5, 1097 Dresden', 'A postcode has five digits.'],
    ['Hauptstr. 5, Neustadt', 'Several towns are called Neustadt. Please add the postcode.'],
    ['Hauptstr. 5, 00000 Nirgendwo', 'Neither postcode nor town is known.'],
    ['Hauptstr. 5', 'Neither postcode nor town is known.'],
  ])('%j is refused with its cause', async (line, cause) => {
    expect(await refusal(line)).toContain(cause);
  });

  test('is accepted with any postcode and the place that the table gives it', async () => {
    for (const { postcode, place } of listPostcodes()) {
      expect(await locate(`${postcode} ${place}`)).toMatchObject({ postcode, place });
    }
  });

  test('is located or refused, whatever it holds', async () => {
    const piece = fc.oneof(
      fc.constantFrom('Köln', '50667', 'Str.', '12', 'a', ',', ' ', '-', 'D', '(', '/'),
      fc.string()
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 20 }), async (pieces) => {
        const outcome = await locate(pieces.join('')).catch((error) => error);
        expect(outcome instanceof ApiError || typeof outcome.key === 'string').toBe(true);
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const ROWS = [
  '13.74,51.06,2,Müllerstraße,,Dresden,,SN,01097,,',
  '13.742,51.062,10,Müllerstraße,,Dresden,,SN,01097,,',
  '13.7425,51.0625,10 a,Müllerstraße,,Dresden,,SN,01097,,',
  '13.47,51.16,2,Müllerstr.,,Meißen,,SN,01662,,',
];
const CLEAN = [HEADER, ...ROWS].join('\n');

function load(content: string | Buffer, onProgress?: (rows: number) => void) {
  const path = join(scratchFolder(), 'addresses.csv');
  writeFileSync(path, content);
  return importAddresses(database, path, onProgress);
}

const stored = () => db.select().from(addresses).orderBy(addresses.lat);

describe('imported addresses', () => {
  test.each([
    ['Muellerstr. 10A, 01097 Dresden', { lat: 51.0625, lng: 13.7425 }],
    ['Müllerstraße 2, 01662 Meißen', { lat: 51.16, lng: 13.47 }],
    ['Müllerstraße 2, Dresden', { lat: 51.06, lng: 13.74 }],
    ['Müllerstraße 4, 01097 Dresden', { lat: 51.0605, lng: 13.7405 }],
    ['Müllerstraße 2, 01067 Dresden', { lat: 51.06, lng: 13.74 }],
  ])('give %j its own point', async (line, geo) => {
    const before = await locate(line);
    await load(CLEAN);
    expect(await locate(line)).toEqual({ ...before, geo, precision: 'exact' });
  });

  test('leave another street, or one of that name in the next town, approximate', async () => {
    await load(CLEAN);
    expect((await locate('Schulzestraße 2, 01097 Dresden')).precision).toBe('approximate');
    expect((await locate('Müllerstraße 2, 01445 Radebeul')).precision).toBe('approximate');
  });

  test('can be imported again, which moves what has moved', async () => {
    await load(CLEAN);
    await load(`${CLEAN.replace('13.74,', '13.7401,')}\n${ROWS[1]}`);
    expect((await stored()).map(({ lng }) => lng)).toEqual([13.7401, 13.742, 13.7425, 13.47]);
  });

  test('stream in batches, with progress', async () => {
    const many = Array.from(
      { length: 10_500 },
      (_, index) => `13.74,51.06,${index + 1},Lange Straße,,Dresden,,,01097,,`
    );
    const progress: number[] = [];
    await load([HEADER, ...many].join('\n'), (rows) => progress.push(rows));
    expect(progress).toEqual([10_000, 10_500]);
    expect(await db.$count(addresses)).toBe(10_500);
  });

  const german = CLEAN.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2');
  test.each([
    ['semicolons and decimal commas', german],
    ['a byte order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['a title and empty rows', `sep=;\nAdressen 2027;;\n;;\n${german}\n;;;;\n\n`],
    ['lost leading zeros', CLEAN.replaceAll(',01', ',1')],
    ['scientific notation', CLEAN.replace('13.742,', '1.3742E+01,')],
    ['quotes and a lower-case header', CLEAN.replace(HEADER, HEADER.toLowerCase()).replace(/[^,\n]+/g, '"$&"')],
    ['other column order', CLEAN.replace(/^([^,\n]+),([^,\n]+)/gm, '$2,$1')],
  ])('load the same from a spreadsheet: %s', async (_, content) => {
    await load(CLEAN);
    const clean = await stored();
    await db.delete(addresses);
    await load(content);
    expect(await stored()).toEqual(clean);
  });

  test.each([
    [Buffer.from(CLEAN, 'latin1'), /^Row 2: STREET .* is not UTF-8/],
    [CLEAN.replace('13.47', '1.347.000'), /^Row 5: LON "1.347.000" is not in decimal degrees/],
    [CLEAN.replace('10 a', '01. Mrz'), /^Row 4: NUMBER "01. Mrz" has become a date/],
    [CLEAN.replace('13.47,51.16', '13,47,51,16'), /^Row 5 has more cells than the header/],
    [`${CLEAN}\n13.7,51.1,1,"Offene Straße`, /^Row 6 is not CSV/],
    [CLEAN.replace('LON,LAT', 'LAT,LON'), /no usable address\. Skipped 4 with a point outside Germany/],
    [ROWS.join('\n'), /no header with LON, LAT, NUMBER, STREET/],
    ['', /no header/],
  ])('refuse a damaged file with the row and the cause, and keep none of it: %#', async (content, message) => {
    await expect(load(content)).rejects.toThrow(message);
    expect(await stored()).toEqual([]);
  });

  test('say which rows were of no use', async () => {
    const result = await load(`${CLEAN}\n13.7,51.1,,Feldweg,,,,,,,\n0,0,1,Feldweg,,,,,,,`);
    expect([result.imported, ...describeSkipped(result)]).toEqual([
      4,
      'Skipped 1 with no street or house number, the first in row 6.',
      'Skipped 1 with a point outside Germany, the first in row 7.',
    ]);
  });

  test('name a file that is missing', async () => {
    await expect(importAddresses(database, join(scratchFolder(), 'none.csv'))).rejects.toThrow(
      /^Cannot read .*none\.csv/
    );
  });

  test.runIf(hasPublicData)('put real Cologne addresses within 100 m at the median and 300 m at p95', async () => {
    await importAddresses(database, publicDataPath('cologne-addresses.csv'));
    const metres = [];
    for (const row of readPublicData('cologne-places.csv')) {
      const { geo } = await locate(`${row.street} ${row.number}, ${row.postcode} ${row.city}`);
      metres.push(distanceKm(geo, geoOf(row)) * 1000);
    }
    expect(metres).toHaveLength(238);
    expect(quantile(metres, 0.5)).toBeLessThanOrEqual(100);
    expect(quantile(metres, 0.95)).toBeLessThanOrEqual(300);
  });
});
