/** How the base map's files are cut and written. `npm run data` makes them from the same definitions. */

export const TILE_PIXELS = 256;

export interface Level {
  /** It serves from this zoom until the next level takes over. */
  fromZoom: number;
  /** Each file covers one map tile of this zoom. */
  chunkZoom: number;
  /** Coordinates in a file run from 0 to this. */
  extent: number;
  /** The first and last chunk that exist. Beyond them a coarser level serves. */
  x: [number, number];
  y: [number, number];
}

export const levels: Level[] = [
  { fromZoom: 0, chunkZoom: 2, extent: 8192, x: [1, 2], y: [1, 1] },
  { fromZoom: 7, chunkZoom: 6, extent: 2048, x: [32, 34], y: [20, 22] },
  { fromZoom: 9, chunkZoom: 8, extent: 2048, x: [131, 138], y: [80, 89] },
  { fromZoom: 11, chunkZoom: 9, extent: 4096, x: [264, 277], y: [161, 179] },
];

// prettier-ignore
export const layerNames = ['sea', 'land', 'towns', 'lakes', 'rivers', 'roads', 'motorways', 'municipalities', 'districts', 'states'] as const;
export type LayerName = (typeof layerNames)[number];

/** A line, or a polygon's rings. Each is x and y of its first point, then the steps to each next one. */
export type EncodedShape = number[][];

/** No two labels overlap from their `fromZoom` on, as long as each keeps within `labelWidth`. */
export type Label = [text: string, x: number, y: number, fromZoom: number, fontSize: number, isMinor: 0 | 1];

export const labelWidth = (text: string, fontSize: number): number => Math.ceil((text.length * 0.6 + 0.8) * fontSize);

export type ChunkFile = Record<LayerName, EncodedShape[]> & { labels: Label[] };

export const chunkName = ({ chunkZoom }: Level, x: number, y: number): string => `${chunkZoom}-${x}-${y}.json`;
