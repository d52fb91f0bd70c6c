// Plain JavaScript, like install.js: it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Expo's commands neither call home nor wait for it. */
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs Node with these arguments, and shows what it printed only if it fails.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string | undefined> }} [options]
 * @returns {void}
 */
export function node(args, { cwd = root, env } = {}) {
  const { status, stdout, stderr } = spawnSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`Failed: node ${args.join(' ')}\n${stdout}${stderr}`);
}

/**
 * Runs, quietly, the npm that started this script.
 * @param {string[]} args
 * @param {string} [cwd]
 * @returns {void}
 */
export function npm(args, cwd) {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error('Run this through its npm script.');
  node([cli, ...args, '--no-audit', '--no-fund', '--loglevel=error'], { cwd });
}

/**
 * @param {string} path A file or folder, from the root.
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (/(^|[\\/])(node_modules|dist|testing|android|ios|\.[^\\/]+)$|\.test\.tsx?$/.test(path)) return [];
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * Runs `make` unless `stamp` shows that it last ran on these very inputs.
 * @param {{ stamp: string, inputs: string[] }} step Paths from the root.
 * @param {() => unknown} make
 * @returns {Promise<void>}
 */
export async function unlessFresh({ stamp, inputs }, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(sourceFiles)) hash.update(file).update(readFileSync(join(root, file)));
  const digest = hash.digest('hex');
  const file = join(root, stamp);
  if (existsSync(file) && readFileSync(file, 'utf8') === digest) return;
  await make();
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, digest);
}
