/** What users typed must not move the terminal's cursor, start a line of its own, or turn the text around. */
const plain = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' ');

const WIDEST = 40;

/** Lines of aligned cells. A very long cell juts out, and is never cut. */
export function columns(rows: string[][], indent = ''): string {
  const cells = rows.map((row) => row.map(plain));
  const widths: number[] = [];
  for (const row of cells)
    row.forEach(({ length }, at) => (widths[at] = Math.min(WIDEST, Math.max(widths[at] ?? 0, length))));
  return cells
    .map(
      (row) =>
        indent +
        row
          .map((cell, at) => cell.padEnd(widths[at] ?? 0))
          .join('  ')
          .trimEnd()
    )
    .join('\n');
}

export const printLine = (line: string): void => console.log(plain(line));

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
