import { limits } from '@nahstelle/contract';
import {
  control,
  device,
  field,
  fill,
  followLink,
  gone,
  newCandidate,
  newRecruiter,
  openApp,
  PASSWORD,
  PDF,
  press,
  see,
  server,
  signUp,
  t,
  until,
} from '@/testing';
import { Client } from '../../server/src/testing/client';
import { CODE, mailed, TOKEN } from '../../server/src/testing/mailbox';

test('from Welcome to a new account and a confirmed address', async () => {
  await openApp();
  await press('Sign in');
  await fill('E-mail', 'lena@example.org');
  await press('I am new here');
  await fill('First and last name', 'Lena Beispiel');
  await press('Create account');
  await see('At least 8 characters.');
  await fill('Password', PASSWORD);
  await press(t('auth.showTyped'));
  expect((await field('Password')).props.secureTextEntry).toBe(false);
  await press('Create account');

  await press(/Confirm e-mail address/);
  await fill('Code', await mailed(server, 'lena@example.org', CODE));
  await press('Confirm');
  await gone('Confirm e-mail address');
});

test('an e-mail link signs in and leads to a new password', async () => {
  const { email } = await signUp(server, 'candidate');
  await openApp('/sign-in');
  await fill('E-mail', email);
  await press(t('auth.useLink'));
  await press('Send link');
  await see(t('auth.linkSent', { email }));

  followLink(`/link#token=${await mailed(server, email, TOKEN)}`);
  await press('Sign in now');
  await press('Set a new password');
  await fill('New password', 'blaue-hobelbank-23');
  await press('Save');
  await press('Go to Home');
  await see('Hello, Lena');
  await new Client(server.url).ok('signIn', { body: { email, password: 'blaue-hobelbank-23' } });
});

test('the profile takes entries and languages, and refuses what cannot be', async () => {
  const candidate = await newCandidate(server, { birthYear: new Date().getFullYear() - 14 });
  await openApp('/profile', { as: candidate });
  await press('Open to Opportunities');
  await see('This is possible from the age of 16.');

  await press('Add: Experience');
  await fill('Job', 'Praktikum');
  await fill('Employer', 'Musterholz');
  await press('Close');
  await press('Keep editing');
  await press('Save');
  await see(/^Please enter month and year/);
  await fill('From', '3.2025');
  await press('Save');
  await press('Edit: Skills');
  await press('German');
  await press('Native');
  await press('Save');
  await see('100% complete');
  await see('German (Native)');
});

test('a document that is too large, unsupported or cancelled changes nothing; deleting asks first', async () => {
  const candidate = await newCandidate(server);
  await openApp('/profile', { as: candidate });
  device.pick = { name: 'Groß.pdf', bytes: Buffer.concat([PDF, Buffer.alloc(limits.documentBytes)]) };
  await press('Choose PDF');
  await see(/^Too large/);
  device.pick = { name: 'Text.pdf', bytes: Buffer.from('No PDF, whatever its name') };
  await press('Choose PDF');
  await see(/^Only PDFs and images/);
  device.pick = undefined;
  await press('Choose photo');
  await gone(/^Only PDFs and images/);

  await press('Delete Lebenslauf.pdf');
  await control('Cancel');
  expect(await candidate.all('listDocuments')).toHaveLength(1);
  await press('Delete');
  await see(t('documents.none'));
});

test('settings change the name, the mail switch and the language; signing out forgets the token', async () => {
  const recruiter = await newRecruiter(server);
  await openApp('/settings', { as: recruiter });
  await press(/Change name/);
  await fill('First and last name', 'Martin Probemann');
  await press('Save');
  await see('Martin Probemann');
  await press('By e-mail');
  await press('Deutsch');
  await until(async () =>
    expect((await recruiter.ok('getAccount')).user).toMatchObject({ emailEnabled: false, locale: 'de' })
  );
  await press('Abmelden');
  await see(t('auth.welcomeTitle'));
  expect(device.keychain.size).toBe(0);
});
