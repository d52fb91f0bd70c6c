import { readdirSync } from 'node:fs';
import { limits } from '@nahstelle/contract';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { filesFolder } from '../platform/files';
import { newColleague } from '../testing/mailbox';
import { fileForm, newApplication, PDF, signUp, upload } from '../testing/people';
import { testServer } from '../testing/server';

const server = await testServer();
const storedFiles = () => readdirSync(filesFolder(server));
const tryUpload = (owner, bytes, name) =>
  owner.outcome('uploadDocument', { body: fileForm(bytes, name, { kind: 'other' }) });
const picture = () => sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } });

test('Text stays text: in download names', async () => {
  const owner = await signUp(server, 'candidate');
  for (const name of ['Zeugnis "ä".pdf', '<b>Müller & Söhne; 100%.pdf', 'Атестат.pdf']) {
    const document = await upload(owner, { name });
    expect(document).toEqual({
      id: expect.any(String),
      ownerId: owner.id,
      kind: 'cv',
      fileName: name,
      mime: 'application/pdf',
      sizeBytes: PDF.length,
      uploadedAt: expect.any(String),
    });
    const { headers, body } = await owner.call('getDocumentFile', { id: document.id });
    expect(contentDisposition.parse(headers.get('content-disposition')).parameters.filename).toBe(name);
    expect(body).toEqual(PDF);
  }
});

test('Phone photo', async () => {
  const owner = await signUp(server, 'candidate');
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  expect(await tryUpload(owner, heic, 'IMG_0001.jpg')).toBe('415 unsupported_type');

  const bytes = await picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 56/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(bytes).metadata()).exif).toBeDefined();
  const photo = await upload(owner, { name: 'Zeugnis.pdf', bytes });
  expect(photo).toMatchObject({ mime: 'image/jpeg', fileName: 'Zeugnis.pdf.jpg' });
  const { exif, width, height } = await sharp(await owner.ok('getDocumentFile', { id: photo.id })).metadata();
  expect({ exif, width, height }).toEqual({ exif: undefined, width: 20, height: 40 });
});

test('a file that is too large, of another type, empty or damaged is refused and not kept', async () => {
  const owner = await signUp(server, 'candidate');
  const pdfOf = (size) => Buffer.concat([PDF], size);
  expect(await tryUpload(owner, pdfOf(limits.documentBytes), 'a.pdf')).toBe('201');
  const before = storedFiles();
  expect(await tryUpload(owner, pdfOf(limits.documentBytes + 1), 'a.pdf')).toBe('413 too_large');
  expect(await tryUpload(owner, Buffer.from('<svg onload="x()"/>'), 'a.png')).toBe('415 unsupported_type');
  expect(await tryUpload(owner, Buffer.alloc(0), 'a.pdf')).toBe('415 unsupported_type');
  const cutOff = (await picture().jpeg().toBuffer()).subarray(0, 60);
  expect(await tryUpload(owner, cutOff, 'a.jpg')).toBe('415 image_unreadable');
  expect(storedFiles()).toEqual(before);
});

test('twelve uploads at once leave ten documents, and deleting one makes room', async () => {
  const owner = await signUp(server, 'candidate');
  const outcomes = await Promise.all(Array.from({ length: 12 }, () => tryUpload(owner, PDF, 'a.pdf')));
  expect(outcomes.filter((outcome) => outcome !== '201')).toEqual(Array(2).fill('409 too_many_documents'));
  const listed = await owner.all('listDocuments', { query: { limit: 3 } });
  expect(new Set(listed.map(({ id }) => id)).size).toBe(10);
  await owner.ok('deleteDocument', { id: listed[0].id });
  expect(storedFiles()).not.toContain(listed[0].id);
  expect(await tryUpload(owner, PDF, 'a.pdf')).toBe('201');
});

test('a file is only for its owner and those it was sent to, and never passes for a logo', async () => {
  const { candidate, recruiter } = await newApplication(server);
  const sent = { id: candidate.resumeId };
  const colleague = await newColleague(server, recruiter);
  expect(await recruiter.outcome('getDocumentFile', sent)).toBe('200');
  expect(await recruiter.outcome('getDocumentFile', { id: (await upload(candidate)).id })).toBe('404 not_found');
  expect(await recruiter.outcome('deleteDocument', sent)).toBe('404 not_found');
  expect(await colleague.outcome('getDocumentFile', sent)).toBe('404 not_found');
  expect(await server.guest.outcome('getLogo', sent)).toBe('404 not_found');
});
