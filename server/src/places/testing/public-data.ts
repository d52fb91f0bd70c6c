import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';

/** Public data sets that may lie beside the checkout. Checks against them are skipped where they do not. */
export const publicDataPath = (name: string): string =>
  fileURLToPath(new URL(`../../../../../shared/data/${name}`, import.meta.url));

export const hasPublicData = existsSync(publicDataPath(''));

export const readPublicData = (name: string): any[] => parse(readFileSync(publicDataPath(name)), { columns: true });

export const geoOf = (row: { lat: string; lng: string }) => ({ lat: Number(row.lat), lng: Number(row.lng) });

export const quantile = (values: number[], share: number): number =>
  values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1]!;
