import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  chunkName,
  labelWidth,
  layerNames,
  levels,
  TILE_PIXELS,
  type ChunkFile,
  type EncodedShape,
  type Label,
  type LayerName,
  type Level,
} from '../../mobile/components/map/basemap/chunks';
import type { Area } from './areas';
import { collection, requireInput, reshape, root, type Collection, type Feature, type Position } from './inputs';
import type { PlacedLabel } from './labels';
import { naturalEarthLayers, type NaturalEarthLayer } from './natural-earth';
import { waterLayers, type WaterLayer } from './water';

/** For each level: how far a line may stray, in the level's coordinates, and the layers that it leaves out. */
const details: { tolerance: number; without: LayerName[] }[] = [
  { tolerance: 3, without: ['districts', 'municipalities', 'towns', 'roads', 'motorways'] },
  { tolerance: 2, without: ['municipalities', 'roads'] },
  { tolerance: 3, without: [] },
  { tolerance: 4, without: [] },
];

type Features = Feature<object>[];

interface Slicer {
  getTile: (zoom: number, x: number, y: number) => { features: { geometry: Position[][] }[] } | null;
}

/** Every border comes from the municipalities, so that the lines of all ranks meet exactly. */
async function landLayers(
  areas: Feature<Area>[]
): Promise<Record<Exclude<LayerName, WaterLayer | NaturalEarthLayer>, Features>> {
  const input = collection(
    areas.map(({ properties: { key }, ...area }) => ({
      ...area,
      properties: { state: key.slice(0, 2), district: key.slice(0, 5) },
    }))
  );
  const shaped = async (commands: string): Promise<Features> => {
    const all = `-i areas.json snap ${commands} -explode -each kept=1 -filter-fields kept`;
    return (await reshape<Collection<object>>({ 'areas.json': input }, all)).features;
  };
  return {
    land: await shaped('-dissolve'),
    municipalities: await shaped(`-innerlines where='A.district === B.district'`),
    districts: await shaped(`-dissolve district copy-fields=state -innerlines where='A.state === B.state'`),
    states: await shaped('-dissolve state -lines'),
  };
}

function encode(paths: Position[][]): EncodedShape {
  return paths
    .map((path) => path.map(([x, y], index) => [x - (path[index - 1]?.[0] ?? 0), y - (path[index - 1]?.[1] ?? 0)]))
    .map((steps) => steps.filter(([x, y], index) => index === 0 || x || y).flat())
    .filter((numbers) => numbers.length > 2);
}

/** The labels that reach into a chunk at any zoom that its level serves. */
function labelsOf(labels: PlacedLabel[], level: Level, x: number, y: number): Label[] {
  const untilZoom = levels[levels.indexOf(level) + 1]?.fromZoom ?? Infinity;
  return labels.flatMap((label): Label[] => {
    const [across, down] = [label.x * 2 ** level.chunkZoom - x, label.y * 2 ** level.chunkZoom - y];
    const chunkPixels = TILE_PIXELS * 2 ** (Math.max(label.fromZoom, level.fromZoom) - level.chunkZoom);
    const reach = 0.5 + labelWidth(label.text, label.fontSize) / chunkPixels;
    if (label.fromZoom >= untilZoom || Math.abs(across - 0.5) > reach || Math.abs(down - 0.5) > reach) return [];
    const [left, top] = [Math.round(across * level.extent), Math.round(down * level.extent)];
    return [[label.text, left, top, label.fromZoom, label.fontSize, label.isMinor ? 1 : 0]];
  });
}

/** Writes the browser's base map and returns its size in bytes. */
export async function writeBaseMap(areas: Feature<Area>[], labels: PlacedLabel[]): Promise<number> {
  const slice = requireInput<(features: object, options: object) => Slicer>('geojson-vt');
  const layers = { ...(await landLayers(areas)), ...(await naturalEarthLayers()), ...(await waterLayers()) };
  const folder = join(root, 'mobile/public/basemap');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  let bytes = 0;
  for (const [index, level] of levels.entries()) {
    const { tolerance, without } = details[index] ?? {};
    // The slicer does not simplify at its `maxZoom`, so that lies one further in.
    const options = { extent: level.extent, tolerance, buffer: 16, maxZoom: level.chunkZoom + 1, indexMaxZoom: 0 };
    const slicers = layerNames.map((name) => ({
      name,
      slicer: slice(collection(without?.includes(name) ? [] : layers[name]), options),
    }));
    for (let x = level.x[0]; x <= level.x[1]; x++) {
      for (let y = level.y[0]; y <= level.y[1]; y++) {
        const shapes = slicers.map(({ name, slicer }) => {
          const features = slicer.getTile(level.chunkZoom, x, y)?.features ?? [];
          return [name, features.map(({ geometry }) => encode(geometry)).filter((shape) => shape.length)];
        });
        const file: ChunkFile = { ...Object.fromEntries(shapes), labels: labelsOf(labels, level, x, y) };
        const json = JSON.stringify(file);
        writeFileSync(join(folder, chunkName(level, x, y)), json);
        bytes += Buffer.byteLength(json);
      }
    }
  }
  return bytes;
}
