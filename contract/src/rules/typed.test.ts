import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCoordinates, readDecimal, readEuros, readMonth, readPostcode } from './typed';

const check = (property) => fc.assert(property, { seed: 5, numRuns: 200 });

test('an amount reads the same however it is written', () => {
  const styles = [{}, { useGrouping: false }, { minimumFractionDigits: 2 }, { style: 'currency', currency: 'EUR' }];
  const formats = ['de', 'en', 'de-AT', 'de-CH'].flatMap((locale) =>
    styles.map((style) => new Intl.NumberFormat(locale, style))
  );
  check(
    fc.property(fc.nat(100_000), (euros) => {
      const grouped = formats[0].format(euros);
      for (const typed of [...formats.map(({ format }) => format(euros)), `${grouped},- €`, ` ${grouped} Euro `]) {
        expect(readEuros(typed), typed).toBe(euros);
      }
    })
  );
});

test.each([
  '',
  '€',
  '-900',
  '1.10.0',
  '11.00.000',
  '1.100.00',
  '900-1100',
  '900 950 1',
  '12 50',
  '1e3',
  '0.100',
  'viel',
])('"%s" is no amount', (typed) => expect(readEuros(typed)).toBeNaN());

test('a decimal takes a point or a comma', () => {
  check(
    fc.property(fc.integer({ min: -9000, max: 9000 }), fc.constantFrom('.', ','), (hundredths, mark) => {
      expect(readDecimal(` ${hundredths / 100} `.replace('.', mark))).toBe(hundredths / 100);
    })
  );
  expect(['', '1,2,3', '0x10', 'Infinity'].map(readDecimal)).toEqual([NaN, NaN, NaN, NaN]);
});

test('a postcode is its five digits, leading zero included, and never part of a longer number', () => {
  check(
    fc.property(fc.stringMatching(/^\d{5}$/), (code) => {
      for (const typed of [` ${code} `, `D-${code}`, `de ${code}`, `${code} Köln`, `${code}, Bad Muster`]) {
        expect(readPostcode(typed), typed).toBe(code);
      }
      for (const typed of [code.slice(1), `${code}1`, `${code} ${code}`]) expect(readPostcode(typed)).toBeUndefined();
    })
  );
});

test('a month reads the same in either order', () => {
  check(
    fc.property(fc.integer({ min: 1950, max: 2050 }), fc.integer({ min: 1, max: 12 }), (year, month) => {
      const padded = String(month).padStart(2, '0');
      for (const typed of [`${year}-${padded}`, `${padded}/${year}`, `${month}.${year}`, ` ${month} / ${year} `]) {
        expect(readMonth(typed), typed).toBe(`${year}-${padded}`);
      }
    })
  );
  expect(['13/2024', '0/2024', '08/24', '2024', '1.8.2024', ''].filter(readMonth)).toEqual([]);
});

test('coordinates read the same from any map', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((units) => (units / 1e4).toFixed(4));
  check(
    fc.property(degrees(47, 55), degrees(5, 15), (lat, lng) => {
      for (const typed of [
        `${lat}, ${lng}`,
        `(${lat},${lng})`,
        `${lat}; ${lng}`.replaceAll('.', ','),
        `${lat}, ${lng}`.replaceAll('.', ','),
        `${lat}° N, ${lng}° O`,
        `geo:${lat},${lng}?z=19`,
        `https://maps.example/place/Muster/@${lat},${lng},17z`,
        `https://maps.example/#map=17/${lat}/${lng}`,
      ]) {
        expect(readCoordinates(typed), typed).toEqual({ lat: Number(lat), lng: Number(lng) });
      }
    })
  );
  expect(readCoordinates(`50°56'28.7"N 6°57'29.9"E`)).toEqual({
    lat: expect.closeTo(50.9413, 4),
    lng: expect.closeTo(6.9583, 4),
  });
  expect(
    ['', 'Hauptstr. 5, 50667 Köln', '50.9413', '50,9413', '95.1, 6.9', '50.9, 106.9'].filter(readCoordinates)
  ).toEqual([]);
});
