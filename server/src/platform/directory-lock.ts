import { linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { OperatorError } from './errors';

const heldHere = new Set<string>();
const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'EPERM';
  }
}

/** A link appears whole or not at all, so no other process ever reads a lock without its process id. */
function create(file: string): boolean {
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, String(process.pid));
  try {
    linkSync(draft, file);
    return true;
  } catch (error) {
    if (codeOf(error) === 'EEXIST') return false;
    throw error;
  } finally {
    rmSync(draft);
  }
}

/** The process that holds a lock: 0 if that has ended, and undefined if the lock has gone. */
function holderOf(file: string): number | undefined {
  try {
    const pid = Number(readFileSync(file, 'utf8'));
    // In a container, each start has the same process id.
    return (pid === process.pid ? heldHere.has(file) : pid > 0 && isRunning(pid)) ? pid : 0;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  }
}

function lock(file: string): () => void {
  while (!create(file)) {
    const pid = holderOf(file);
    if (pid) {
      throw new OperatorError(
        `The database in ${dirname(file)} is in use by process ${pid}. Stop that first, or set another DATA_DIR.\n` +
          `If that process is not this program, delete ${file}.`
      );
    }
    // Of two that find the same stale lock, the slower must not clear away the faster one's new lock.
    const release = lock(`${file}.clearing`);
    if (holderOf(file) === 0) rmSync(file);
    release();
  }
  heldHere.add(file);
  return () => {
    heldHere.delete(file);
    rmSync(file, { force: true });
  };
}

/** The embedded database has no lock of its own, and two processes on one folder lose commits. Returns the release. */
export const lockDirectory = (directory: string): (() => void) => lock(join(directory, 'database.lock'));
