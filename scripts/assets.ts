/** Regenerates mobile/assets: the typeface, a font of only the icons in use, and the app's icon. */
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { root } from './shell.js';

const packageDir = (name: string): string => dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const asset = (path: string): string => join(root, 'mobile/assets', path);

async function copyTypeface(): Promise<void> {
  const source = packageDir('@expo-google-fonts/manrope');
  for (const [weight, name] of Object.entries({ 400: 'Regular', 500: 'Medium', 700: 'Bold' })) {
    await copyFile(join(source, `${weight}${name}/Manrope_${weight}${name}.ttf`), asset(`fonts/Manrope-${name}.ttf`));
  }
  await copyFile(join(source, 'LICENSE_FONT'), asset('fonts/Manrope-OFL.txt'));
}

async function quotedWords(): Promise<Set<string>> {
  const words = new Set<string>();
  for (const folder of ['components', 'constants', 'navigation', 'screens']) {
    const files = await readdir(join(root, 'mobile', folder), { recursive: true });
    for (const file of files.filter((name) => /(?<!\.test)\.tsx?$/.test(name))) {
      const source = await readFile(join(root, 'mobile', folder, file), 'utf8');
      for (const [word] of source.matchAll(/(?<=['"])[a-z-]+(?=['"])/g)) words.add(word);
    }
  }
  return words;
}

/** An icon that the app names but this font lacks is a type error, so the font cannot fall behind unnoticed. */
async function cutIconFont(): Promise<void> {
  const vendor = join(packageDir('@expo/vector-icons'), 'build/vendor/react-native-vector-icons');
  const all = JSON.parse(await readFile(join(vendor, 'glyphmaps/Ionicons.json'), 'utf8')) as Record<string, number>;
  const words = await quotedWords();
  const used = Object.fromEntries(Object.entries(all).filter(([name]) => words.has(name)));
  const font = await readFile(join(vendor, 'Fonts/Ionicons.ttf'));
  await writeFile(
    asset('fonts/icons.ttf'),
    await subsetFont(font, String.fromCodePoint(...Object.values(used)), { targetFormat: 'truetype' })
  );
  await writeFile(asset('fonts/icons.json'), `${JSON.stringify(used, null, 2)}\n`);
}

/** A map pin with an N cut out of it. */
async function drawIcon(): Promise<void> {
  const pin =
    'M50 14c-16 0-28 12-28 28 0 19 28 45 28 45s28-26 28-45c0-16-12-28-28-28z M38 55V29h6l12 16V29h6v26h-6L44 39v16z';
  const svg = (viewBox: string): Buffer =>
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}"><path d="${pin}" fill="#fff" fill-rule="evenodd"/></svg>`
    );
  await sharp(svg('-4 -4 108 108')).flatten({ background: '#1FA2DF' }).png().toFile(asset('images/icon.png'));
  // Android crops an adaptive icon to its middle two thirds.
  await sharp(svg('-25 -25 150 150')).png().toFile(asset('images/mark.png'));
}

await Promise.all([copyTypeface(), cutIconFont(), drawIcon()]);
