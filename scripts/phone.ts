/** Runs the demo on this machine's private address, and Expo's development server pointed at it. Arguments go to Expo. */
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expoCli, mobileDir } from './expo';
import { expoEnv, root } from './shell.js';

/** A home router's range first, and Docker's last. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

const addresses = Object.values(networkInterfaces()).flatMap((list = []) => list.map(({ address }) => address));
const candidates = PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)));
const host = process.env.HOST?.trim().replace(/^(0\.0\.0\.0|::)$/, '') || candidates[0];
if (!host) {
  console.error("This machine has no private network address. Join the phone's Wi-Fi, or name an address in HOST.");
  process.exit(1);
}

const children: ChildProcess[] = [];
const stopAll = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

/** When one of the two ends, so does the other. */
function supervise(child: ChildProcess): void {
  children.push(child);
  child.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}

function startExpo(apiUrl: string): void {
  const others = candidates.filter((address) => address !== host);
  console.log('Everyone on this network can open the demo and its sample accounts.');
  if (others.length) console.log(`If the phone cannot reach it, set HOST to one of: ${others.join(', ')}`);
  const env = { ...expoEnv, ...process.env, API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  const args = [expoCli, 'start', ...process.argv.slice(2)];
  supervise(spawn(process.execPath, args, { cwd: mobileDir, env, stdio: 'inherit' }));
}

const server = spawn(process.execPath, [join(root, 'server/dist/cli.js'), 'demo'], {
  cwd: root,
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
supervise(server);
createInterface(server.stdout).on('line', (line) => {
  console.log(line);
  const apiUrl = /is ready at (\S+)/.exec(line)?.[1];
  if (apiUrl) startExpo(apiUrl);
});
