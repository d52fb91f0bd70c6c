// A server with a public address. That address is only a setting: every request goes to loopback.
import { afterAll, describe, expect, test } from 'vitest';
import { approveCompany } from '../moderation/companies';
import { DAY, HOUR, plus } from '../platform/clock';
import { outbox } from '../platform/tables';
import { CODE } from '../testing/mailbox';
import { applyTo, newCandidate, newRecruiter, PASSWORD, postingFields, publish, signUp } from '../testing/people';
import { borrowed, runServer } from '../testing/running';
import { testServer } from '../testing/server';
import { startMailServer } from '../testing/smtp';

const smtp = await startMailServer();
const settings = {
  PUBLIC_URL: 'https://jobs.example.org',
  SMTP_URL: smtp.url,
  SIGNUPS_PER_HOUR: '2',
  LOG_LEVEL: 'silent',
};
const server = await testServer(settings);
afterAll(smtp.stop);

async function confirm(person) {
  await server.runJobs();
  await person.ok('confirmEmail', { body: { code: CODE.exec(smtp.mailsTo(person.email).at(-1).text)[0] } });
}

test('a company drafts at once, and publishes and searches once confirmed and approved', async () => {
  const recruiter = await newRecruiter(server);
  const { id } = await recruiter.ok('createPosting', { body: postingFields });
  const standing = async () => [
    (await recruiter.ok('getAccount')).publishingBlockedBy,
    await recruiter.outcome('movePosting', { id, body: { status: 'published' } }),
    await recruiter.outcome('searchTalent'),
  ];
  expect(await standing()).toEqual(['email', '403 approval_pending', '403 approval_pending']);
  await confirm(recruiter);
  expect(await standing()).toEqual(['approval', '403 approval_pending', '403 approval_pending']);
  expect(smtp.mailsTo('postmaster@jobs.example.org')).toMatchObject([
    {
      from: 'no-reply@jobs.example.org',
      text: expect.stringContaining(`nahstelle companies approve ${recruiter.companyId}`),
    },
  ]);

  await approveCompany(server.context, recruiter.companyId);
  expect(await standing()).toEqual([null, '200', '200']);
  await server.runJobs();
  expect(smtp.mailsTo(recruiter.email).at(-1).text).toContain(settings.PUBLIC_URL);
});

test('browsers are told to stay on HTTPS', async () => {
  expect((await server.guest.call('health')).headers.get('strict-transport-security')).toMatch(/^max-age=31536000/);
});

describe('limits behind a proxy', () => {
  let accounts = 0;
  async function signUpsFrom({ guest }, addresses: string[]) {
    const statuses = [];
    for (const address of addresses) {
      const body = { email: `${++accounts}@example.org`, password: PASSWORD, role: 'candidate', displayName: 'Neu' };
      statuses.push((await guest.call('signUp', { body, headers: { 'x-forwarded-for': address } })).status);
    }
    return statuses;
  }

  test('count by the address that the trusted proxy saw, whatever the client claims', async () => {
    const addresses = ['203.0.113.1', '203.0.113.1', '198.51.100.9, 203.0.113.1', '203.0.113.2'];
    expect(await signUpsFrom(server, addresses)).toEqual([201, 201, 429, 201]);
  });

  test('count an IPv6 subscriber once', async () => {
    const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:0:1::1'];
    expect(await signUpsFrom(server, addresses)).toEqual([201, 201, 429, 201]);
  });

  test('ignore the header from anyone else', async ({ onTestFinished }) => {
    const untrusting = await runServer(borrowed(server.context.database), {
      ...settings,
      DATA_DIR: server.dataDir,
      TRUSTED_PROXIES: '192.0.2.0/24',
    });
    onTestFinished(untrusting.stop);
    untrusting.clock.set(plus(server.clock.now(), HOUR));
    expect(await signUpsFrom(untrusting, ['203.0.113.3', '203.0.113.4', '203.0.113.5'])).toEqual([201, 201, 429]);
  });
});

describe('mail', () => {
  test('waits while the mail server is down, fails nothing, and arrives once', async () => {
    server.clock.advance(DAY);
    const [recruiter, candidate] = [await newRecruiter(server), await newCandidate(server)];
    for (const person of [recruiter, candidate]) await confirm(person);
    await approveCompany(server.context, recruiter.companyId);
    const { id } = await applyTo(candidate, (await publish(recruiter)).id);
    await server.runJobs();
    const before = smtp.mailsTo(candidate.email).length;
    async function hoursPass() {
      for (let hour = 0; hour < 5; hour++) {
        server.clock.advance(HOUR);
        await server.runJobs();
      }
      return smtp.mailsTo(candidate.email).slice(before);
    }

    await smtp.stop();
    expect((await recruiter.ok('moveApplication', { id, body: { status: 'in_review' } })).status).toBe('in_review');
    expect(await hoursPass()).toEqual([]);
    await smtp.start();
    expect(await hoursPass()).toMatchObject([
      { text: expect.stringContaining(`${settings.PUBLIC_URL}/applications/${id}`) },
    ]);
  });

  test('to a mailbox that does not exist is given up at once', async () => {
    server.clock.advance(DAY);
    await signUp(server, 'candidate', { email: 'unknown@example.org' });
    await server.runJobs();
    expect([await server.db.$count(outbox), smtp.mailsTo('unknown@example.org')]).toEqual([0, []]);
  });
});
