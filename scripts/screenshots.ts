/** Takes the README's pictures from a fresh demo. */
import { mkdirSync } from 'node:fs';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '../e2e/support/chromium';
import { signInAs } from '../e2e/support/session';
import { loaded, sampleTours } from '../e2e/support/tour';
import { startProcess } from '../server/src/testing/process';

const FOLDER = 'docs/images';
const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, isMobile: true };
const desktop = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1.25 };

const pictures = [
  { file: 'map', role: 'candidate', screen: 'map', device: phone },
  { file: 'posting', role: 'candidate', screen: 'posting', device: phone },
  { file: 'company', role: 'candidate', screen: 'company', device: phone },
  { file: 'application', role: 'candidate', screen: 'application', device: { ...phone, colorScheme: 'dark' } },
  { file: 'map-wide', role: 'candidate', screen: 'map', device: desktop },
  { file: 'pipeline', role: 'recruiter', screen: 'applications', device: desktop },
] as const;

const server = await startProcess({ DATABASE_URL: 'memory' }, { mode: 'demo' });
const browser = await chromium.launch(launchOptions);
mkdirSync(FOLDER, { recursive: true });
for (const { person, paths } of await sampleTours(server.url)) {
  for (const { file, screen, device } of pictures.filter(({ role }) => role === person.role)) {
    const page = await browser.newPage({
      ...device,
      baseURL: server.url,
      locale: 'de-DE',
      timezoneId: 'Europe/Berlin',
    });
    await signInAs(page, person);
    await page.goto(paths[screen] ?? '/', { waitUntil: 'networkidle' });
    await loaded(page);
    // Map tiles fade in.
    await page.waitForTimeout(3000);
    await sharp(await page.screenshot())
      .webp({ quality: 85 })
      .toFile(`${FOLDER}/${file}.webp`);
    await page.close();
  }
}
await Promise.all([browser.close(), server.stop()]);
