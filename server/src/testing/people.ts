// Made-up people and records, created over HTTP. Server, browser and app tests all start from these.
import { randomUUID } from 'node:crypto';
import { stages, type ApplicationStatus, type Role } from '@nahstelle/contract';
import { Client } from './client';

export const PASSWORD = 'gruene-werkbank-17';
export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

type Server = { url: string };
export type Person = Client & { id: string; role: Role; email: string; displayName: string };
export type Recruiter = Person & { companyId: string };
export type Candidate = Person & { resumeId: string };

export async function signUp({ url }: Server, role: Role, fields: object = {}): Promise<Person> {
  const displayName = role === 'candidate' ? 'Lena Beispiel' : 'Martin Mustermeister';
  const body = { email: `${randomUUID()}@example.org`, password: PASSWORD, role, displayName, ...fields };
  const { token, user } = await new Client(url).ok('signUp', { body });
  return Object.assign(new Client(url, token), { id: user.id, role, email: user.email, displayName: user.displayName });
}

/** The body of a multipart request. */
export function fileForm(bytes: Uint8Array, name: string, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
}

export function upload(owner: Client, { kind = 'cv', name = 'Lebenslauf.pdf', bytes = PDF as Uint8Array } = {}) {
  return owner.ok('uploadDocument', { body: fileForm(bytes, name, { kind }) });
}

/** A candidate in Cologne who has all that applying needs. */
export async function newCandidate(server: Server, profile: Record<string, unknown> = {}): Promise<Candidate> {
  const education = [{ school: 'Muster-Realschule', degree: 'Mittlere Reife', from: '2020-08', to: '2026-07' }];
  const body = { firstName: 'Lena', lastName: 'Beispiel', postcode: '50667', education, ...profile };
  const person = await signUp(server, 'candidate', { displayName: `${body.firstName} ${body.lastName}` });
  await person.ok('changeProfile', { body });
  return Object.assign(person, { resumeId: (await upload(person)).id });
}

/** The admin of a new company. */
export async function newRecruiter(server: Server, company: object = {}, account: object = {}): Promise<Recruiter> {
  const person = await signUp(server, 'recruiter', account);
  const body = { name: 'Musterholz GmbH', industry: 'crafts', description: 'Möbel nach Maß.', jobTitle: 'Meister' };
  const { id } = await person.ok('createCompany', { body: { ...body, ...company } });
  return Object.assign(person, { companyId: id });
}

export const postingFields = {
  title: 'Ausbildung Tischler/in',
  type: 'apprenticeship',
  industry: 'crafts',
  description: 'Du baust mit uns Möbel, Türen und Treppen.',
  address: 'Musterweg 1, 50667 Köln',
};

export async function publish(recruiter: Client, fields: object = {}) {
  const { id } = await recruiter.ok('createPosting', { body: { ...postingFields, ...fields } });
  return recruiter.ok('movePosting', { id, body: { status: 'published' } });
}

export function applyTo(candidate: Candidate, postingId: string, fields: object = {}) {
  const body = { postingId, coverLetter: 'Ich möchte gern bei Ihnen anfangen.', documentIds: [candidate.resumeId] };
  return candidate.ok('apply', { body: { ...body, ...fields } });
}

/** Moves a submitted application forward, step by step, until it has `status`. */
export async function advance(recruiter: Client, id: string, status: ApplicationStatus & (typeof stages)[number]) {
  let application;
  for (const next of stages.slice(1, stages.indexOf(status) + 1)) {
    application = await recruiter.ok('moveApplication', { id, body: { status: next } });
  }
  return application;
}

/** A company, its posting, and a candidate who has just applied to it. */
export async function newApplication(server: Server) {
  const [recruiter, candidate] = await Promise.all([newRecruiter(server), newCandidate(server)]);
  const posting = await publish(recruiter);
  return { recruiter, candidate, posting, application: await applyTo(candidate, posting.id) };
}
