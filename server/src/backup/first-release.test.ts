// The fixture is a backup of made-up people, written by the first release. Never rewrite it: if this test fails, so
// would an operator's restore, and the fault lies in a migration or in the reader.
import { expect, test } from 'vitest';
import { createContext } from '../platform/context';
import { readSettings } from '../platform/settings';
import { Client } from '../testing/client';
import { openTestDatabase, scratchFolder } from '../testing/databases';
import { runServer } from '../testing/running';
import { users } from '../users/tables';
import { restore } from './restore';
import { countRows } from './rows';

test("the first release's backup opens whole", async ({ onTestFinished }) => {
  const env = { DATA_DIR: scratchFolder() };
  const settings = readSettings('serve', env);
  const database = await openTestDatabase();
  await database.db.execute('do $$ begin drop schema public cascade; create schema public; end $$');
  const { rows, createdAt } = await restore(createContext(settings, database), 'server/fixtures/first-release.tar.gz');
  const server = await runServer(database, env);
  onTestFinished(server.stop);
  server.clock.set(createdAt);
  expect(await countRows(server.db, Object.keys(rows))).toEqual(rows);

  const people = {};
  for (const { email, displayName } of await server.db.select().from(users)) {
    const { token } = await server.guest.ok('signIn', { body: { email, password: 'gruene-werkbank-17' } });
    people[displayName] = new Client(server.url, token);
  }
  const { 'Lena Geheimnisvoll': lena, 'Karla Kontaktperson': karla } = people;

  expect(await lena.ok('getProfile')).toMatchObject({
    birthYear: 2003,
    education: [{ school: 'Verborgene Gesamtschule' }],
  });
  const files = await Promise.all(
    (await lena.all('listDocuments')).map(({ id }) => lena.ok('getDocumentFile', { id }))
  );
  expect(files.map(String)).toEqual(['%PDF-1.4\n%%EOF\n', '%PDF-1.4\n%%EOF\n']);

  const applications = await Promise.all(
    (await lena.all('listApplications')).map(({ id }) => karla.ok('getApplication', { id }))
  );
  const histories = applications.map(({ status, statusHistory }) => `${statusHistory.length} ${status}`);
  expect(histories.sort()).toEqual(['1 submitted', '2 in_review', '3 interview', '3 interview', '4 offer', '5 hired']);
  expect(applications.find(({ status }) => status === 'in_review')).toMatchObject({
    coverLetter: 'Mein vertrauliches Anschreiben',
    review: { notes: [{ text: 'Eine interne Einschätzung' }] },
  });
  expect(await lena.all('listInterviews')).toMatchObject([{ state: 'proposed' }, { state: 'confirmed' }]);
  expect((await lena.all('listTasks')).map(({ kind }) => kind).sort()).toEqual([
    'answer_offer',
    'choose_slot',
    'custom',
  ]);
  expect(await lena.all('listInquiries')).toMatchObject([{ state: 'pending', message: 'Eine diskrete Anfrage' }]);
  const [chat] = await karla.all('listConversations');
  expect(await karla.all('listMessages', { id: chat.id })).toMatchObject([{ text: 'Eine vertrauliche Nachricht' }]);

  const { total, items } = await server.guest.ok('searchPostings', { query: { postcode: '50667', q: 'tischler' } });
  expect(total).toBe(7);
  expect((await fetch(server.url + items[0].company.logoPath)).headers.get('content-type')).toBe('image/png');
  const { geo } = await karla.ok('locateAddress', { body: { address: 'Probeallee 7, 50667 Köln' } });
  expect(geo).toEqual({ lat: 50.935, lng: 6.95 });
});
