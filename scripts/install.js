// Installs the dependencies if they are missing or the lockfile has changed. Run through an npm script.
import { npm, unlessFresh } from './shell.js';

await unlessFresh({ stamp: 'node_modules/.installed', inputs: ['package-lock.json'] }, () => {
  console.error('Installing dependencies…');
  // No dependency needs its install script, and our own `prepare` would build what a test run does not need.
  // `npm pack --dry-run` would hand its flag down.
  npm(['install', '--no-save', '--ignore-scripts', '--include=dev', '--no-dry-run']);
});
