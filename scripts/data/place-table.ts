import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Geo } from '@nahstelle/contract';
import { namesAgree } from '../../server/src/places/names';
import type { LocalityRow, PlaceFile } from '../../server/src/places/table';
import { root } from './inputs';
import type { Postcode } from './postcodes';
import { nearestTo, type Settlement, type Town } from './towns';

const rounded = ({ lat, lng }: Geo): [number, number] => [Number(lat.toFixed(4)), Number(lng.toFixed(4))];

/** The state, and the district too where the state has two towns of that name. */
function regionOf(town: Town, towns: Town[]): string {
  const hasTwin = towns.some((other) => other !== town && other.state === town.state && other.name === town.name);
  return hasTwin ? `${town.district}, ${town.state}` : town.state;
}

function localitiesOf(town: Town, served: Postcode[]): Settlement[] {
  const found = [...town.localities];
  for (const { otherNames, geo, towns } of served) {
    const fresh = otherNames.filter((name) => towns[0] === town && !found.some((seen) => namesAgree(seen.name, name)));
    found.push(...fresh.slice(0, 2).map((name) => ({ name, geo, population: 0 })));
  }
  return found;
}

/** Writes the table that the server reads, one row to a line so that a new edition makes a readable diff. */
export function writePlaceTable(towns: Town[], postcodes: Postcode[]): void {
  const file: PlaceFile = {
    postcodes: postcodes.map(({ code, place, geo }) => [code, place, ...rounded(geo)]),
    towns: towns.map((town) => {
      const served = postcodes.filter((postcode) => postcode.towns.includes(town));
      const codes = served.length ? served : [nearestTo(town.geo, postcodes)];
      return [
        town.name,
        regionOf(town, towns),
        ...rounded(town.geo),
        town.population,
        codes.flatMap((postcode) => postcode?.code ?? []),
        localitiesOf(town, served).map(({ name, geo, population }): LocalityRow => [name, ...rounded(geo), population]),
      ];
    }),
  };
  const sections = Object.entries(file).map(
    ([name, rows]: [string, unknown[]]) => `"${name}":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`
  );
  writeFileSync(join(root, 'server/data/places.json'), `{${sections.join(',\n')}}\n`);
}
