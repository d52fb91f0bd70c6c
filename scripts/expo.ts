import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expoEnv, node, root } from './shell.js';

export const mobileDir: string = join(root, 'mobile');
export const expoCli: string = createRequire(join(mobileDir, 'package.json')).resolve('expo/bin/cli');

export function expo(
  args: string[],
  { cwd = mobileDir, env = {} }: { cwd?: string; env?: Record<string, string> } = {}
): void {
  node([expoCli, ...args], { cwd, env: { ...expoEnv, ...env } });
}
