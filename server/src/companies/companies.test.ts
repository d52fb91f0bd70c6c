import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY } from '../platform/clock';
import { mailed, newColleague, TOKEN } from '../testing/mailbox';
import { fileForm, newApplication, newRecruiter, PDF, signUp } from '../testing/people';
import { testServer } from '../testing/server';

const server = await testServer();
const { guest } = server;

test('a recruiter creates one company and is its admin, which outsiders are not told', async () => {
  const founder = await newRecruiter(server, { website: 'musterholz.example' });
  const id = founder.companyId;
  expect((await founder.ok('getAccount')).recruiter).toMatchObject({ companyId: id, isAdmin: true });
  expect((await founder.ok('getCompany', { id })).adminIds).toEqual([founder.id]);
  expect(await guest.ok('getCompany', { id })).toMatchObject({ adminIds: [], website: 'https://musterholz.example' });
  const body = { name: 'Zweite GmbH', industry: 'it', description: '' };
  expect(await founder.outcome('createCompany', { body })).toBe('409 already_member');
  expect(await founder.faults('changeCompany', { id, body: { website: 'javascript:x()' } })).toHaveProperty('website');
  expect((await newRecruiter(server)).companyId).not.toBe(id);
});

test('a changed name or logo shows everywhere at once', async () => {
  const { recruiter, candidate, posting } = await newApplication(server);
  const id = recruiter.companyId;
  await candidate.ok('savePosting', { id: posting.id });
  const image = await sharp({ create: { width: 90, height: 30, channels: 3, background: 'teal' } })
    .webp()
    .toBuffer();
  const first = await recruiter.ok('uploadLogo', { id, body: fileForm(image, 'logo.webp') });
  const { logoPath } = await recruiter.ok('uploadLogo', { id, body: fileForm(image, 'logo.webp') });
  expect(await recruiter.outcome('uploadLogo', { id, body: fileForm(PDF, 'logo.png') })).toBe('415 image_required');
  const name = '<b>Müller & Söhne</b>';
  await recruiter.ok('changeCompany', { id, body: { name } });

  const shown = [
    await guest.ok('getPosting', { id: posting.id }),
    ...(await guest.all('searchPostings', { query: { q: 'soehne' } })),
    ...(await candidate.all('listSavedPostings')),
    ...(await candidate.all('listApplications')),
  ];
  expect(shown.map(({ company }) => company)).toEqual(Array(4).fill({ id, name, logoPath }));
  expect((await guest.ok('getMarkers', { query: { companyId: id } })).markers).toMatchObject([{ name, logoPath }]);
  const logo = await (await fetch(server.url + logoPath)).arrayBuffer();
  expect(await sharp(logo).metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
  expect((await fetch(server.url + first.logoPath)).status).toBe(404);
});

describe('invitations', () => {
  async function invite(admin, email) {
    const { id } = await admin.ok('invite', { body: { email } });
    return { id, link: { body: { token: await mailed(server, email, TOKEN) } } };
  }

  test('a mailed token lets one recruiter join, and confirms the address that it came to', async () => {
    const admin = await newRecruiter(server);
    const [invitee, other] = [await signUp(server, 'recruiter'), await signUp(server, 'recruiter')];
    const { link } = await invite(admin, invitee.email);
    expect((await invitee.ok('getAccount')).recruiter).toBeNull();
    expect(await guest.ok('previewInvitation', link)).toMatchObject({ company: { id: admin.companyId } });
    expect(await (await newRecruiter(server)).outcome('acceptInvitation', link)).toBe('409 already_member');

    expect(await invitee.ok('acceptInvitation', link)).toMatchObject({
      user: { emailConfirmed: true },
      recruiter: { companyId: admin.companyId, isAdmin: false },
    });
    expect(await other.outcome('acceptInvitation', link)).toBe('400 link_invalid');
    expect(await admin.outcome('invite', { body: { email: invitee.email } })).toBe('409 already_member');
  });

  test('a token ends when it is replaced, revoked or 14 days old', async () => {
    const admin = await newRecruiter(server);
    const colleague = await newColleague(server, admin);
    const replaced = await invite(admin, 'first@example.org');
    const ageing = await invite(admin, 'first@example.org');
    const revoked = await invite(admin, 'second@example.org');
    await admin.ok('revokeInvitation', { id: revoked.id });
    const outcomes = [replaced, ageing, revoked].map(({ link }) => guest.outcome('previewInvitation', link));
    expect(await Promise.all(outcomes)).toEqual(['400 link_invalid', '200', '400 link_invalid']);
    expect((await admin.ok('getTeam')).invitations).toMatchObject([{ id: ageing.id }]);
    expect((await colleague.ok('getTeam')).invitations).toEqual([]);

    server.clock.advance(14 * DAY);
    expect(await guest.outcome('previewInvitation', ageing.link)).toBe('400 link_invalid');
  });
});

describe('admins', () => {
  const setAdmin = (actor, { id }, isAdmin) => actor.outcome('changeMember', { id, body: { isAdmin } });

  test('only an admin makes admins, and anyone changes their own job title', async () => {
    const admin = await newRecruiter(server);
    const colleague = await newColleague(server, admin);
    expect(await setAdmin(colleague, colleague, true)).toBe('403 forbidden');
    expect(await setAdmin(colleague, admin, false)).toBe('403 forbidden');
    expect(await setAdmin(admin, admin, false)).toBe('409 last_admin');
    await colleague.ok('changeMember', { id: colleague.id, body: { jobTitle: 'Ausbilderin' } });
    expect(await setAdmin(admin, colleague, true)).toBe('200');
    expect((await admin.ok('getTeam')).members[1]).toMatchObject({ jobTitle: 'Ausbilderin', isAdmin: true });
  });

  test('two admins who step down at once leave one', async () => {
    const first = await newRecruiter(server);
    const second = await newColleague(server, first);
    await setAdmin(first, second, true);
    const outcomes = await Promise.all([setAdmin(first, first, false), setAdmin(second, second, false)]);
    expect(outcomes.sort()).toEqual(['200', '409 last_admin']);
  });
});
