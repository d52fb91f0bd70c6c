// Runs the built command (`npm run build -- server`) as a child process. Vitest, Jest and scripts all use this, so it
// needs no test framework and no `import.meta`, and expects the repository's root as the working directory.
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

type Env = Record<string, string | undefined>;

export interface CommandOptions {
  /** Another copy of the command, such as an installed one. */
  cli?: string;
  cwd?: string;
}

export interface Ended {
  /** Null if a signal ended it. */
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  dataDir: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** SIGTERM. */
  stop(): Promise<Ended>;
  /** SIGKILL. */
  kill(): Promise<Ended>;
}

interface Launched {
  child: ChildProcessWithoutNullStreams;
  printed: Omit<Ended, 'code'>;
  ended: Promise<Ended>;
}

function launch(args: string[], env: Env, { cli = resolve('server/dist/cli.js'), cwd }: CommandOptions): Launched {
  // Settings in the caller's own environment, a DATABASE_URL above all, must not reach the child.
  const { PATH, SystemRoot, TZ } = process.env;
  const childEnv: Env = { PATH, SystemRoot, TZ, ...env };
  const child = spawn(process.execPath, [cli, ...args], { cwd, env: childEnv as NodeJS.ProcessEnv });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (printed.stderr += text));
  const abandon = (): boolean => child.kill('SIGKILL');
  process.once('exit', abandon);
  const ended = new Promise<Ended>((done, fail) => {
    child.once('error', fail).once('close', (code) => {
      process.off('exit', abandon);
      done({ code, ...printed });
    });
  });
  return { child, printed, ended };
}

/** Runs `nahstelle ...args` to its end. */
export function runCommand(args: string[], env: Env = {}, options: CommandOptions = {}): Promise<Ended> {
  return launch(args, env, options).ended;
}

/**
 * Starts `nahstelle serve` (or `demo`) on a free port and waits until it is ready. Without a DATA_DIR in `env` it gets
 * a scratch one, which is removed when it ends.
 */
export async function startProcess(
  env: Env = {},
  { mode = 'serve', ...options }: CommandOptions & { mode?: 'serve' | 'demo' } = {}
): Promise<ServerProcess> {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'nahstelle-process-'));
  const { child, printed, ended } = launch([mode], { PORT: '0', ...env, DATA_DIR: dataDir }, options);
  const cleanedUp = ended.finally(() => env.DATA_DIR ?? rmSync(dataDir, { recursive: true, force: true }));
  const output = (): string => printed.stdout + printed.stderr;
  const url = await new Promise<string>((ready, fail) => {
    child.stdout.on('data', function watch() {
      const address = /is ready at (\S+)\s/.exec(printed.stdout)?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      ready(address);
    });
    cleanedUp.then(({ code }) => fail(new Error(`The server ended with code ${code}:\n${output()}`)), fail);
  });
  const end = (signal: NodeJS.Signals): Promise<Ended> => {
    child.kill(signal);
    return cleanedUp;
  };
  return { url, dataDir, pid: child.pid!, output, stop: () => end('SIGTERM'), kill: () => end('SIGKILL') };
}
