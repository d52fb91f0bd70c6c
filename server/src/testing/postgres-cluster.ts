import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_ROOT = '/usr/lib/postgresql';

function findBinaries(): string {
  const debian = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => Number(b) - Number(a)) : [];
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...debian.map((v) => join(DEBIAN_ROOT, v, 'bin'))];
  const folder = folders.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed: initdb is neither on PATH nor in /usr/lib/postgresql.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

export interface Cluster {
  /** The `postgres` database, as its superuser. */
  url: string;
  /** Stops the server as a crash would. */
  halt(): void;
  start(): void;
  /** Stops the server and deletes its data. */
  remove(): void;
}

/** A throw-away PostgreSQL on loopback. `settings` are those of postgresql.conf. */
export async function startCluster(settings: Record<string, string> = { fsync: 'off' }): Promise<Cluster> {
  const binaries = findBinaries();
  const user = owner();
  const folder = mkdtempSync(join(tmpdir(), 'nahstelle-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(binaries, program), ['-D', data, ...args], { ...user, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = (): void => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.join(' '));
  const halt = (): void => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove() {
      if (existsSync(join(data, 'postmaster.pid'))) halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
