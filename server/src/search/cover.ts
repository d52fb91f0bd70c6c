import { halves, WORLD, type Box } from '../places';
import { overlap, type Area } from './area';

/** A `cell` in the database is a 10-character geohash as a number, so that a prefix is a range of numbers. */
export const CELL_BITS = 50;

export interface CellRange {
  first: number;
  last: number;
  /** Every point of the range is in the area, so none needs the exact check. */
  inside: boolean;
}

interface Cell {
  first: number;
  box: Box;
}

function joinNeighbours(ranges: CellRange[]): CellRange[] {
  const joined: CellRange[] = [];
  for (const range of ranges.sort((a, b) => a.first - b.first)) {
    const before = joined.at(-1);
    if (before?.inside === range.inside && before.last + 1 === range.first) before.last = range.last;
    else joined.push(range);
  }
  return joined;
}

/**
 * Geohash prefixes of mixed length that hold the whole area between them, as ranges that do not overlap. Cells on the
 * edge are halved until there are `edgeCells` of them.
 */
export function cover(area: Area, edgeCells: number): CellRange[] {
  const ranges: CellRange[] = [];
  let cells: Cell[] = [{ first: 0, box: WORLD }];
  for (let bits = 0, size = 2 ** CELL_BITS; cells.length; bits++, size /= 2) {
    const edge: Cell[] = [];
    for (const cell of cells) {
      const verdict = overlap(area, cell.box);
      if (verdict === 'edge') edge.push(cell);
      if (verdict === 'inside') ranges.push({ first: cell.first, last: cell.first + size - 1, inside: true });
    }
    cells = [];
    for (const { first, box } of edge) {
      if (edge.length >= edgeCells || bits === CELL_BITS) {
        ranges.push({ first, last: first + size - 1, inside: false });
      } else {
        const [lower, upper] = halves(box, bits);
        cells.push({ first, box: lower }, { first: first + size / 2, box: upper });
      }
    }
  }
  return joinNeighbours(ranges);
}

/** The prefixes of `bits` that these ranges touch, unless they are more than `most`. */
export function prefixesOf(ranges: CellRange[], bits: number, most: number): number[] | undefined {
  const size = 2 ** (CELL_BITS - bits);
  const prefixes = new Set<number>();
  for (const { first, last } of ranges) {
    for (let prefix = Math.floor(first / size); prefix * size <= last; prefix++) {
      if (prefixes.add(prefix).size > most) return undefined;
    }
  }
  return [...prefixes];
}
