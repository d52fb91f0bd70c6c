// One of every kind of person and record, for the tests that walk all routes.
import { limits } from '@nahstelle/contract';
import sharp from 'sharp';
import { DAY, HOUR, plus } from '../platform/clock';
import { CODE, mailed, newColleague, TOKEN } from './mailbox';
import {
  advance,
  applyTo,
  fileForm,
  newCandidate,
  newRecruiter,
  postingFields,
  publish,
  signUp,
  upload,
} from './people';
import type { TestServer } from './running';
import { write } from './socket';

/** Texts that occur nowhere else, so that a search of replies or logs finds a leak. */
export const secrets = {
  lastName: 'Geheimnisvoll',
  school: 'Verborgene Gesamtschule',
  letter: 'Mein vertrauliches Anschreiben',
  message: 'Eine vertrauliche Nachricht',
  note: 'Eine interne Einschätzung',
  task: 'Eine persönliche Aufgabe',
  inquiry: 'Eine diskrete Anfrage',
  draft: 'Ein unveröffentlichter Entwurf',
  unsentFile: 'Nie verschickt.pdf',
  contactName: 'Karla Kontaktperson',
};

export const png = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Who = keyof World['people'];

export async function buildWorld(server: TestServer) {
  const admin = await newRecruiter(server);
  const contact = await newColleague(server, admin, { displayName: secrets.contactName });
  const education = [{ school: secrets.school, from: '2019-08' }];
  const owner = await newCandidate(server, {
    lastName: secrets.lastName,
    education,
    birthYear: 2003,
    openToOpportunities: true,
  });
  const people = {
    guest: server.guest,
    /** The candidate whom the records belong to. */
    owner,
    /** Another candidate. */
    stranger: await newCandidate(server, { firstName: 'Xaver', openToOpportunities: true }),
    /** The recruiter whom the records belong to; no admin. */
    contact,
    colleague: await newColleague(server, admin),
    admin,
    /** The admin of another company. */
    rival: await newRecruiter(server, { name: 'Probemetall KG' }),
    /** A recruiter with no company. */
    newcomer: await signUp(server, 'recruiter'),
  };

  const slotIn = (days: number) => {
    const start = plus(server.clock.now(), days * DAY);
    return { start, end: plus(start, HOUR) };
  };
  const applied = async (status: Parameters<typeof advance>[2]) => {
    const application = await applyTo(owner, (await publish(contact)).id, { coverLetter: secrets.letter });
    await advance(contact, application.id, status);
    return application;
  };
  const invited = async (days: number) => {
    const { id } = await applied('in_review');
    const body = { status: 'interview', interview: { slots: [slotIn(days)], mode: 'onsite' } };
    return (await contact.ok('moveApplication', { id, body })).interviews[0];
  };

  const silent = await applied('submitted');
  server.clock.advance((limits.silenceDays + 1) * DAY);
  const [proposed, confirmed] = [await invited(3), await invited(4)];
  await owner.ok('answerInterview', { id: confirmed.id, body: { accept: true, start: confirmed.slots[0].start } });
  const inReview = await applied('in_review');
  await contact.ok('addPrivateNote', { id: inReview.id, body: { text: secrets.note } });

  const chat = await owner.ok('openConversation', { body: { applicationId: inReview.id } });
  await write(owner, chat.id, secrets.message);

  const talent = await contact.all('searchTalent');
  const talentId = (initial: string) => talent.find(({ initials }) => initials.startsWith(initial)).id;
  const posting = await publish(contact);
  await owner.ok('savePosting', { id: posting.id });
  await owner.ok('report', { body: { conversationId: chat.id, reason: 'Unfreundlich' } });
  const image = await png();
  const { logoPath } = await admin.ok('uploadLogo', { id: admin.companyId, body: fileForm(image, 'logo.png') });
  const invitation = await admin.ok('invite', { body: { email: people.newcomer.email } });
  await server.guest.ok('requestLink', { body: { email: people.stranger.email } });
  await owner.ok('resendCode');
  // The first call after the days that have passed renews a session.
  for (const person of Object.values(people)) await person.ok('health');

  return {
    people,
    slotIn,
    image,
    logoId: logoPath.split('/').pop(),
    posting,
    draft: await contact.ok('createPosting', { body: { ...postingFields, title: secrets.draft } }),
    unsent: await upload(owner, { kind: 'certificate', name: secrets.unsentFile }),
    silent,
    inReview,
    offered: await applied('offer'),
    hired: await applied('hired'),
    proposed,
    confirmed,
    task: await contact.ok('addTask', {
      id: proposed.applicationId,
      body: { title: secrets.task, needsDocument: true },
    }),
    chat,
    inquiry: await contact.ok('sendInquiry', { body: { candidateId: talentId('L'), message: secrets.inquiry } }),
    strangerTalentId: talentId('X'),
    invitation: { ...invitation, token: await mailed(server, invitation.email, TOKEN) },
    strangerLink: await mailed(server, people.stranger.email, TOKEN),
    ownerCode: await mailed(server, owner.email, CODE),
  };
}
