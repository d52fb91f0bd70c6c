import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { signUp, type Person, type Recruiter } from './people';

type Server = { url: string; dataDir: string; runJobs?(): Promise<void> };

/** The mail that the server has written to its outbox folder for one address, oldest first. */
export async function mailsTo(server: Server, address: string): Promise<{ subject: string; text: string }[]> {
  await server.runJobs?.();
  const folder = join(server.dataDir, 'outbox');
  const names = existsSync(folder) ? (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort() : [];
  const files = await Promise.all(names.map((name) => readFile(join(folder, name))));
  const mails = await Promise.all(files.filter((file) => file.includes(address)).map((file) => simpleParser(file)));
  return (mails as { to: { text: string }; subject: string; text: string }[]).filter(({ to }) => to.text === address);
}

/** Waits for a mail that matches `pattern`, and returns the match in the newest one. */
export async function mailed(server: Server, address: string, pattern: RegExp): Promise<string> {
  for (let attempt = 0; attempt < 300; attempt++) {
    const [match] = (await mailsTo(server, address)).reverse().flatMap(({ text }) => pattern.exec(text) ?? []);
    if (match) return match;
    await setTimeout(100);
  }
  throw new Error(`No mail to ${address} matches ${pattern}`);
}

export const TOKEN = /(?<=#token=)[\w-]+/;
export const CODE = /\b\d{6}\b/;

/** Confirms an address with its mailed code, so that notices are mailed to it. */
export async function confirmAddress(server: Server, person: Person): Promise<void> {
  await person.ok('confirmEmail', { body: { code: await mailed(server, person.email, CODE) } });
}

/** A recruiter who has joined by `admin`'s mailed invitation. */
export async function newColleague(server: Server, admin: Recruiter, account: object = {}): Promise<Recruiter> {
  const person = await signUp(server, 'recruiter', { displayName: 'Petra Probe', ...account });
  await admin.ok('invite', { body: { email: person.email } });
  await person.ok('acceptInvitation', { body: { token: await mailed(server, person.email, TOKEN) } });
  return Object.assign(person, { companyId: admin.companyId });
}
