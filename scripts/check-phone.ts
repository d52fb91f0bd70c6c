/** Bundles the app for both phones and checks the native projects that Expo generates. Needs neither SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP_NAME, APP_SCHEME } from '@nahstelle/contract';
import { expo, expoCli, mobileDir } from './expo';
import { bundleForPhones } from './phone-bundles';
import { root } from './shell.js';

const MAX_BYTECODE_BYTES = 5_500_000;
const MAPS_KEY = 'made-up-maps-key';
const HOST = 'jobs.example.org';
const ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET'];
const IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'];

const nativeFiles = {
  manifest: 'android/app/src/main/AndroidManifest.xml',
  plist: `ios/${APP_NAME}/Info.plist`,
  delegate: `ios/${APP_NAME}/AppDelegate.swift`,
  entitlements: `ios/${APP_NAME}/${APP_NAME}.entitlements`,
  podfile: 'ios/Podfile',
  german: `ios/${APP_NAME}/Supporting/de.lproj/InfoPlist.strings`,
  english: `ios/${APP_NAME}/Supporting/en.lproj/InfoPlist.strings`,
};
type NativeProject = typeof nativeFiles;

/** The texts of the files that `expo prebuild` generates with these settings. */
function prebuild(env: { API_URL: string; GOOGLE_MAPS_API_KEY: string }): NativeProject {
  // Inside the repository, so that it finds node_modules.
  const scratch = join(root, '.cache/prebuild');
  rmSync(scratch, { recursive: true, force: true });
  mkdirSync(scratch, { recursive: true });
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales'])
    cpSync(join(mobileDir, name), join(scratch, name), { recursive: true });
  try {
    expo(['prebuild', '--no-install'], { cwd: scratch, env });
    const texts = Object.entries(nativeFiles).map(([name, path]) => [name, readFileSync(join(scratch, path), 'utf8')]);
    return Object.fromEntries(texts) as NativeProject;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

/** The manifests of the linked libraries, which Android's build merges into the app's. */
function libraryManifests(): string[] {
  const autolinking = (command: string): string =>
    execFileSync(process.execPath, [join(dirname(expoCli), 'autolinking'), command, '-p', 'android', '--json'], {
      cwd: mobileDir,
      encoding: 'utf8',
    });
  const folders = ['resolve', 'react-native-config'].flatMap(
    (command) => autolinking(command).match(/(?<="sourceDir":)"[^"]+node_modules[^"]+"/g) ?? []
  );
  const files = folders.map((folder) => join(JSON.parse(folder) as string, 'src/main/AndroidManifest.xml'));
  return files.filter((file) => existsSync(file)).map((file) => readFileSync(file, 'utf8'));
}

function androidPermissions(manifests: string[]): string[] {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]+>/g) ?? []);
  const nameIn = (tag: string): string => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

const iosPermissions = (plist: string): string[] => plist.match(/NS\w+UsageDescription/g)?.sort() ?? [];

function holds(project: NativeProject, file: keyof NativeProject, text: string, expected = true): void {
  assert(project[file].includes(text) === expected, `${nativeFiles[file]} ${expected ? 'lacks' : 'has'} ${text}`);
}

function checkPermissionTexts({ plist, german, english }: NativeProject): void {
  for (const key of iosPermissions(plist)) {
    const [de, en] = [german, english].map((strings) => new RegExp(`${key}"? = "(.+)";`).exec(strings)?.[1]);
    assert(de && en && de !== en && plist.includes(en), `${key} needs its own text in German and in English`);
  }
}

function checkRelease(): void {
  const project = prebuild({ API_URL: `https://${HOST}`, GOOGLE_MAPS_API_KEY: MAPS_KEY });
  holds(project, 'manifest', `"com.google.android.geo.API_KEY" android:value="${MAPS_KEY}"`);
  holds(project, 'delegate', `GMSServices.provideAPIKey("${MAPS_KEY}")`);
  holds(project, 'podfile', 'react-native-maps/Google');
  holds(project, 'manifest', `android:scheme="${APP_SCHEME}"`);
  holds(project, 'plist', `<string>${APP_SCHEME}</string>`);
  holds(project, 'manifest', `android:scheme="https" android:host="${HOST}"`);
  holds(project, 'entitlements', `applinks:${HOST}`);
  holds(project, 'manifest', 'android:allowBackup="false"');
  holds(project, 'manifest', 'usesCleartextTraffic', false);
  assert.deepEqual(androidPermissions([project.manifest, ...libraryManifests()]), ANDROID_PERMISSIONS);
  assert.deepEqual(iosPermissions(project.plist), IOS_PERMISSIONS);
  checkPermissionTexts(project);
  console.log('Release projects: Maps keys, links, permissions and their texts are right.');
}

function checkTrial(): void {
  const project = prebuild({ API_URL: 'http://127.0.0.1:4000', GOOGLE_MAPS_API_KEY: '' });
  holds(project, 'manifest', 'com.google.android.geo.API_KEY', false);
  holds(project, 'delegate', 'GMSServices', false);
  holds(project, 'manifest', 'android:usesCleartextTraffic="true"');
  assert.match(project.plist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.deepEqual(iosPermissions(project.plist), ['NSLocalNetworkUsageDescription', ...IOS_PERMISSIONS]);
  checkPermissionTexts(project);
  console.log('Trial projects: no Maps key, and plain HTTP is allowed.');
}

function checkBundles(): void {
  const ownFonts = readdirSync(join(mobileDir, 'assets/fonts')).filter((name) => name.endsWith('.ttf')).length;
  for (const { platform, isBytecode, codeBytes, fonts, fontBytes } of bundleForPhones(['android', 'ios'])) {
    const code = `${(codeBytes / 1e6).toFixed(2)} MB of ${isBytecode ? 'bytecode' : 'JavaScript'}`;
    console.log(`${platform}: ${code}, ${fonts} fonts of ${Math.round(fontBytes / 1e3)} kB.`);
    assert(codeBytes <= MAX_BYTECODE_BYTES, `The ${platform} bundle is over ${MAX_BYTECODE_BYTES / 1e6} MB`);
    assert.equal(fonts, ownFonts, `The ${platform} bundle has fonts besides those in assets/fonts`);
  }
}

checkRelease();
checkTrial();
checkBundles();
