import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo';

export type PhonePlatform = 'android' | 'ios';

export interface BundleSize {
  platform: PhonePlatform;
  /** False where Hermes' compiler does not run: `codeBytes` is then minified JavaScript. */
  isBytecode: boolean;
  codeBytes: number;
  fonts: number;
  fontBytes: number;
}

type Exported = Record<PhonePlatform, { bundle: string; assets: { path: string; ext: string }[] }>;

/** Hermes' compiler comes for x64, and for any Mac. */
const isBytecode = process.arch === 'x64' || process.platform === 'darwin';

/** Bundles the app as a release build does, and returns the sizes. */
export function bundleForPhones(platforms: PhonePlatform[]): BundleSize[] {
  const out = mkdtempSync(join(tmpdir(), 'nahstelle-bundles-'));
  const sizeOf = (path: string): number => statSync(join(out, path)).size;
  try {
    expo([
      'export',
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', out, '--max-workers', String(availableParallelism())],
      // A release build moves the debug information out of the bytecode, into a source map.
      isBytecode ? '--source-maps' : '--no-bytecode',
    ]);
    const exported = JSON.parse(readFileSync(join(out, 'metadata.json'), 'utf8')).fileMetadata as Exported;
    return platforms.map((platform) => {
      const { bundle, assets } = exported[platform];
      const fonts = assets.filter(({ ext }) => /^[ot]tf$/.test(ext));
      const fontBytes = fonts.reduce((sum, { path }) => sum + sizeOf(path), 0);
      return { platform, isBytecode, codeBytes: sizeOf(bundle), fonts: fonts.length, fontBytes };
    });
  } finally {
    rmSync(out, { recursive: true, force: true });
  }
}
