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

/** More cells on the edge mean fewer rows to check, and more ranges to look up. */
const EDGE_CELLS = 40;

function joinNeighbours(ranges: CellRange[]): CellRange[] {
  const joined: CellRange[] = [];
  for (const range of ranges.sort((a, b) => a.first - b.first)) {
    const before = joined.at(-1);
    if (before?.inside === range.inside && before.last + 1 === range.first) before.last = range.last;
    else joined.push(range);
  }
  return joined;
}

/** Geohash prefixes of mixed length that hold the whole area between them, as ranges that do not overlap. */
export function cover(area: Area, edgeCells: number = EDGE_CELLS): CellRange[] {
  const ranges: CellRange[] = [];
  let cells: { first: number; box: Box }[] = [{ first: 0, box: WORLD }];
  for (let bits = 0; cells.length; bits++) {
    const size = 2 ** (CELL_BITS - bits);
    const judged = cells.map((cell) => ({ ...cell, overlap: overlap(area, cell.box) }));
    const edge = judged.filter((cell) => cell.overlap === 'edge');
    const fineEnough = edge.length >= edgeCells || bits === CELL_BITS;
    for (const { first, overlap } of judged) {
      const inside = overlap === 'inside';
      if (inside || (fineEnough && overlap === 'edge')) ranges.push({ first, last: first + size - 1, inside });
    }
    cells = fineEnough
      ? []
      : edge.flatMap(({ first, box }) =>
          halves(box, bits).map((half, bit) => ({ first: first + (bit * size) / 2, box: half }))
        );
  }
  return joinNeighbours(ranges);
}
