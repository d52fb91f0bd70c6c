import type { Feature, Position } from './inputs';

export type Line = Position[];

/** Cuts every corner (Chaikin), so that a rough outline looks like a shore and not like a polygon. */
function rounded(line: Line): Line {
  const cuts = line.slice(1).flatMap(([x, y], index): Line => {
    const [fromX, fromY] = line[index] ?? [x, y];
    return [0.25, 0.75].map((share) => [fromX + share * (x - fromX), fromY + share * (y - fromY)]);
  });
  const isRing = String(line[0]) === String(line.at(-1));
  return isRing ? [...cuts, ...cuts.slice(0, 1)] : [...line.slice(0, 1), ...cuts, ...line.slice(-1)];
}

export function smoothFeature(type: string, lines: Line[]): Feature<object> {
  return { type: 'Feature', properties: {}, geometry: { type, coordinates: lines.map(rounded).map(rounded) } };
}
