// Installs the dependencies if they are missing or the lockfile has changed. Run through an npm script.
import { node, unlessFresh } from './shell.js';

await unlessFresh({ stamp: 'node_modules/.installed', inputs: ['package-lock.json'] }, () => {
  console.error('Installing dependencies…');
  // No dependency needs its install script, and our own `prepare` would build what a test run does not need.
  node([
    process.env.npm_execpath ?? 'npm',
    'install',
    '--no-save',
    '--ignore-scripts',
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ]);
});
