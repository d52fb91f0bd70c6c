import { chunkName, layerNames, levels, type ChunkFile, type EncodedShape, type Label, type LayerName } from './chunks';

export interface Tile {
  x: number;
  y: number;
  z: number;
}

export interface Shape {
  /** x and y of each point in turn. */
  paths: number[][];
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Chunk {
  shapes: Map<LayerName, Shape[]>;
  labels: Label[];
}

/** A chunk, and the square of it that one tile shows, in the chunk's coordinates. */
export interface Cutout extends Chunk {
  left: number;
  top: number;
  size: number;
}

const KEPT_CHUNKS = 48;
const chunks = new Map<string, Promise<Chunk>>();

function decode(paths: EncodedShape): Shape {
  const shape = { paths, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const path of paths) {
    for (let index = 0, x = 0, y = 0; index < path.length; index += 2) {
      path[index] = x += path[index] ?? 0;
      path[index + 1] = y += path[index + 1] ?? 0;
      shape.left = Math.min(shape.left, x);
      shape.right = Math.max(shape.right, x);
      shape.top = Math.min(shape.top, y);
      shape.bottom = Math.max(shape.bottom, y);
    }
  }
  return shape;
}

async function fetchChunk(name: string): Promise<Chunk> {
  const response = await fetch(`/basemap/${name}`);
  if (!response.ok) throw new Error(`${name}: ${response.status}`);
  const file = (await response.json()) as ChunkFile;
  return { shapes: new Map(layerNames.map((layer) => [layer, file[layer].map(decode)])), labels: file.labels };
}

/** Keeps the chunks used last, and forgets one that failed so that it is asked for again. */
function loadChunk(name: string): Promise<Chunk> {
  const chunk = chunks.get(name) ?? fetchChunk(name);
  chunk.catch(() => chunks.delete(name));
  chunks.delete(name);
  chunks.set(name, chunk);
  const [oldest = ''] = chunks.keys();
  if (chunks.size > KEPT_CHUNKS) chunks.delete(oldest);
  return chunk;
}

/** The finest data for a tile, or undefined far from Germany. */
export async function loadCutout(tile: Tile): Promise<Cutout | undefined> {
  for (const level of [...levels].reverse()) {
    const tilesAcross = 2 ** (tile.z - level.chunkZoom);
    const [x, y] = [Math.floor(tile.x / tilesAcross), Math.floor(tile.y / tilesAcross)];
    const exists = x >= level.x[0] && x <= level.x[1] && y >= level.y[0] && y <= level.y[1];
    if (!exists || tile.z < Math.max(level.fromZoom, level.chunkZoom)) continue;
    const size = level.extent / tilesAcross;
    const chunk = await loadChunk(chunkName(level, x, y));
    return { ...chunk, size, left: (tile.x % tilesAcross) * size, top: (tile.y % tilesAcross) * size };
  }
  return undefined;
}
