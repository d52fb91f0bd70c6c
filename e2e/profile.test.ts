import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { limits } from '@nahstelle/contract';
import sharp from 'sharp';
import { PDF, signUp } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { button, dialog, field, fillIn, pickFile, sendDialog, shown } from './support/controls';
import { inspect } from './support/inspect';

test('the profile fills up part by part, and a dialog keeps what was typed', async ({ server, open }) => {
  const page = await open('/profile', { as: await signUp(server, 'candidate') });
  await button(page, 'Edit: Personal data').click();
  await field(page, 'Postcode').fill('00000');
  await button(page, 'Save').click();
  await expect(field(page, 'Postcode')).toHaveAccessibleDescription('This postcode is unknown.');
  await inspect(page, 'personal-dialog');
  await sendDialog(page, 'Save', { Postcode: 'D-50667' });
  await expect(shown(page, '20% complete')).toBeVisible();

  await button(page, 'Add: Education').click();
  await fillIn(page, { 'School or university': 'Muster-Realschule', From: '8.2020' });
  await page.keyboard.press('Escape');
  await expect(button(page, 'Discard')).toBeVisible();
  await inspect(page, 'education-dialog');
  await button(page, 'Keep editing').click();
  await sendDialog(page, 'Save');
  await expect(shown(page, 'since 08/2020')).toBeVisible();

  await button(page, 'Add: Experience').click();
  await fillIn(page, { Job: 'Praktikum', Employer: 'Musterholz', From: '03/2025', To: '02/2025' });
  await button(page, 'Save').click();
  await expect(field(page, 'To')).toHaveAccessibleDescription('The end is before the start.');
  await inspect(page, 'experience-dialog');
  await sendDialog(page, 'Save', { To: '04/2025' });
  await expect(shown(page, '55% complete')).toBeVisible();

  await button(page, 'Edit: What you are looking for').click();
  await dialog(page).getByRole('checkbox', { name: 'Crafts' }).click();
  await inspect(page, 'wishes-dialog');
  await sendDialog(page, 'Save');
  await expect(shown(page, 'Crafts')).toBeVisible();
  await button(page, 'Delete: Muster-Realschule').click();
  await sendDialog(page, 'Delete');
  await expect(shown(page, '35% complete')).toBeVisible();
});

test('documents: too large, unsupported, cancelled, a large photo, open and delete', async ({ server, open }) => {
  const lena = await signUp(server, 'candidate');
  const page = await open('/profile', { as: lena });
  const pickPdf = (buffer: Buffer) =>
    pickFile(page, 'Choose PDF', { name: 'Lebenslauf ä.pdf', mimeType: 'application/pdf', buffer });

  await pickPdf(Buffer.concat([PDF, Buffer.alloc(limits.documentBytes)]));
  await expect(shown(page, /^Too large/)).toBeVisible();
  await pickPdf(Buffer.from('No PDF, whatever its name'));
  await expect(shown(page, /^Only PDFs and images/)).toBeVisible();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose PDF').click()]);
  await chooser.element().dispatchEvent('cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await lena.all('listDocuments')).toEqual([]);

  await pickPdf(PDF);
  await expect(shown(page, '30% complete')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Open Lebenslauf ä.pdf').click()]);
  expect(await readFile(await download.path())).toEqual(PDF);

  const raw = { width: 3200, height: 2000, channels: 3 } as const;
  const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
  const buffer = await noise.jpeg({ quality: 98, chromaSubsampling: '4:4:4' }).toBuffer();
  expect(buffer.length).toBeGreaterThan(limits.documentBytes);
  await pickFile(page, 'Choose photo', { name: 'Zeugnis.jpeg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Open Zeugnis.jpg')).toBeVisible({ timeout: 60_000 });

  await button(page, 'Delete Lebenslauf ä.pdf').click();
  await sendDialog(page, 'Delete');
  await expect(shown(page, '0% complete')).toBeVisible();
  expect(await lena.all('listDocuments')).toMatchObject([{ kind: 'certificate', mime: 'image/jpeg' }]);
});
