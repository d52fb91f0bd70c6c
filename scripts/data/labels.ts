import type { Geo } from '@nahstelle/contract';
import { labelWidth, TILE_PIXELS } from '../../mobile/components/map/basemap/chunks';
import type { Postcode } from './postcodes';
import { largestFirst, type Town } from './towns';

export interface PlacedLabel {
  text: string;
  /** Web Mercator, from 0 to 1 across the world. */
  x: number;
  y: number;
  fromZoom: number;
  fontSize: number;
  isMinor: boolean;
}

const LAST_ZOOM = 16;
/** Clear pixels around each label: the map stays calm under its markers. */
const SPACING = { x: 14, y: 16 };

const TOWN_CLASSES = [
  { population: 450_000, fromZoom: 5, fontSize: 14 },
  { population: 200_000, fromZoom: 6, fontSize: 13 },
  { population: 90_000, fromZoom: 7, fontSize: 13 },
  { population: 18_000, fromZoom: 8, fontSize: 12 },
  { population: 6_000, fromZoom: 9, fontSize: 12 },
  { population: 1_000, fromZoom: 10, fontSize: 11 },
  { population: 0, fromZoom: 11, fontSize: 11 },
];

/** A city needs no river to tell it from its namesakes: `Frankfurt`, `Halle`. */
const CITY = 90_000;
const shortName = (name: string): string => name.replace(/ (?:am |an der |im |\().*/, '');

function mercator({ lat, lng }: Geo): { x: number; y: number } {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

/** Most important first, each with the earliest zoom at which it is wanted. */
function wantedLabels(towns: Town[], postcodes: Postcode[]): PlacedLabel[] {
  const minor = (text: string, geo: Geo, fromZoom: number, fontSize: number): PlacedLabel => {
    return { text, ...mercator(geo), fromZoom, fontSize, isMinor: true };
  };
  const localities = towns.flatMap((town) => town.localities).sort(largestFirst);
  return [
    ...towns.map(({ name, geo, population }) => {
      const { fromZoom = 0, fontSize = 0 } = TOWN_CLASSES.find((size) => population >= size.population) ?? {};
      return {
        text: population >= CITY ? shortName(name) : name,
        ...mercator(geo),
        fromZoom,
        fontSize,
        isMinor: false,
      };
    }),
    ...localities.map(({ name, geo, population }) => minor(name, geo, population >= 10_000 ? 11 : 12, 11)),
    ...postcodes.map(({ code, geo }) => minor(code, geo, 12, 10)),
  ];
}

function collide(a: PlacedLabel, b: PlacedLabel, worldPixels: number): boolean {
  const apartX = (labelWidth(a.text, a.fontSize) + labelWidth(b.text, b.fontSize)) / 2 + SPACING.x;
  const apartY = (a.fontSize + b.fontSize) / 2 + SPACING.y;
  return Math.abs(a.y - b.y) * worldPixels < apartY && Math.abs(a.x - b.x) * worldPixels < apartX;
}

/** Gives each label the first zoom at which it has room. Zooming in only moves labels apart, so it keeps that room. */
export function placeLabels(towns: Town[], postcodes: Postcode[]): PlacedLabel[] {
  const placed: PlacedLabel[] = [];
  let waiting = wantedLabels(towns, postcodes);
  for (let zoom = 0; zoom <= LAST_ZOOM; zoom++) {
    const worldPixels = TILE_PIXELS * 2 ** zoom;
    waiting = waiting.filter((label) => {
      if (label.fromZoom > zoom || placed.some((other) => collide(label, other, worldPixels))) return true;
      placed.push({ ...label, fromZoom: zoom });
      return false;
    });
  }
  return placed;
}
