import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { reshape, root, type Collection, type Feature } from './inputs';
import { smoothFeature, type Line } from './smooth';

export type NaturalEarthLayer = 'towns' | 'rivers' | 'roads' | 'motorways';

/** Natural Earth at 1:10 million (public domain), as conda-forge packages it. */
const PACKAGE = 'cartopy_offlinedata=0.25.0';
const folder = join(root, '.cache/natural-earth');

async function read(file: string, condition: string = 'true'): Promise<Feature<object>[]> {
  const path = join(folder, 'share/cartopy/shapefiles/natural_earth', `${file}.shp`);
  const commands = `-i "${path}" -filter "${condition}" -clip bbox=-5,40,26,62 -explode`;
  const { features } = await reshape<Collection<object, Line & Line[]>>({}, commands);
  return features.map(({ geometry: { type, coordinates } }) =>
    type === 'Polygon' ? smoothFeature(type, coordinates) : smoothFeature('MultiLineString', [coordinates])
  );
}

export async function naturalEarthLayers(): Promise<Record<NaturalEarthLayer, Feature<object>[]>> {
  if (!existsSync(folder)) {
    execFileSync('micromamba', ['create', '-y', '-p', folder, '-c', 'conda-forge', '--no-deps', PACKAGE], {
      stdio: 'inherit',
    });
  }
  return {
    towns: await read('cultural/ne_10m_urban_areas'),
    rivers: await read('physical/ne_10m_rivers_lake_centerlines'),
    roads: await read('cultural/ne_10m_roads', "featurecla === 'Road' && type !== 'Major Highway'"),
    motorways: await read('cultural/ne_10m_roads', "type === 'Major Highway'"),
  };
}
