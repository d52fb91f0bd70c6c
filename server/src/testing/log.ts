import { pino } from 'pino';

/** A logger for `testServer`'s parts, and the lines that it has written. */
export function collectingLog(level = 'info') {
  const lines: string[] = [];
  return { lines, log: pino({ level }, { write: (line) => lines.push(line) }) };
}
