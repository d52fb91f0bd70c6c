import type { KeyboardEvent } from 'react';

/**
 * A recycling list keeps its cells in the page in any order, which is the order that the Tab key follows.
 * Given a key pressed in a cell's content, this sorts the other cells around that one.
 */
export function restoreTabOrder({ key, currentTarget }: KeyboardEvent<HTMLElement>): void {
  const cell = currentTarget.parentElement;
  if (key !== 'Tab' || !cell?.parentElement) return;
  const cells = Array.from(cell.parentElement.children) as HTMLElement[];
  const index = cells.sort((a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft).indexOf(cell);
  cell.before(...cells.slice(0, index));
  cell.after(...cells.slice(index + 1));
}
