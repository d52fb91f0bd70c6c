import { readAreas } from './areas';
import { readInput, type Feature, type Position } from './inputs';
import { smoothFeature, type Line } from './smooth';

export type WaterLayer = 'sea' | 'lakes';

const inEurope = ([lng, lat]: Position): boolean => lng > -35 && lng < 55 && lat > 28 && lat < 67;

/** The source is drawn to a few hundred metres, which leaves only shards of anything smaller than this. */
const LEAST_LAKE_KM2 = 7;
const LEAST_ISLAND_KM2 = 15;
/** Far from Germany the map is seen from high up only. */
const LEAST_DISTANT_KM2 = 300;

function areaKm2(ring: Line): number {
  const doubled = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
  return (Math.abs(doubled) / 2) * 70 * 111;
}

function isWorthDrawing(ring: Line, leastKm2: number): boolean {
  const isNear = ring.some(([lng, lat]) => lng > 4 && lng < 17 && lat > 46 && lat < 56);
  return ring.some(inEurope) && areaKm2(ring) >= (isNear ? leastKm2 : LEAST_DISTANT_KM2);
}

export async function waterLayers(): Promise<Record<WaterLayer, Feature<object>[]>> {
  const world = JSON.parse(readInput('@geo-maps/earth-waterbodies-25m/map.geo.json')) as {
    geometries: { coordinates: Line[][] }[];
  };
  // The ocean is the body with the most holes: the continents and islands.
  const [[shore = [], ...lands] = [], ...lakes] = world.geometries
    .flatMap(({ coordinates }) => coordinates)
    .sort((a, b) => b.length - a.length);
  const ocean = smoothFeature('Polygon', [shore, ...lands.filter((land) => isWorthDrawing(land, LEAST_ISLAND_KM2))]);
  return {
    sea: [ocean, ...readAreas('laender', 'water')],
    lakes: lakes
      .filter(([outline = []]) => isWorthDrawing(outline, LEAST_LAKE_KM2))
      .map((rings) => smoothFeature('Polygon', rings)),
  };
}
