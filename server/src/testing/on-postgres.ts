// Runs the server's tests on a throw-away PostgreSQL cluster. Arguments are passed on to Vitest.
import { spawnSync } from 'node:child_process';
import { startCluster } from './postgres-cluster';

const cluster = await startCluster({ fsync: 'off', max_connections: '300' });
// Ctrl-C reaches Vitest too; this process stays to remove the cluster.
process.on('SIGINT', () => undefined);
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
const { status } = spawnSync('npx', ['vitest', 'run', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
cluster.remove();
process.exitCode = status ?? 1;
