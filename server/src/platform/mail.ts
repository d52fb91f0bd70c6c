import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_NAME } from '@nahstelle/contract';
import nodemailer from 'nodemailer';
import { SECOND, systemClock } from './clock';
import { digest, newId } from './ids';
import type { Settings } from './settings';

/** Mail is plain text, so nothing that a user wrote can turn into markup. */
export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  /** The id of a user whom the text names. */
  about?: string | null;
}

export type SendMail = (mail: Mail) => Promise<void>;

export const outboxFolder = ({ dataDir }: Settings): string => join(dataDir, 'outbox');
/** Marks a file's name with a person, so that deleting their account finds it. */
const mark = (addressOrId: string): string => `.${digest(addressOrId).slice(0, 8)}`;

/** Sends through SMTP_URL or, without one, writes `.eml` files that sort by time. */
export function mailSender(settings: Settings): SendMail {
  const message = ({ to, subject, paragraphs }: Mail): object => ({
    from: { name: APP_NAME, address: settings.mailFrom },
    to: { name: '', address: to },
    subject: subject.replace(/\s+/g, ' '),
    text: `${paragraphs.join('\n\n')}\n`,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });

  if (settings.smtpUrl) {
    const patience = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND };
    const smtp = nodemailer.createTransport({ url: settings.smtpUrl, ...patience });
    return async (mail) => void (await smtp.sendMail(message(mail)));
  }

  const writer = nodemailer.createTransport({ streamTransport: true, buffer: true });
  return async (mail) => {
    const { message: eml } = await writer.sendMail(message(mail));
    const file = join(outboxFolder(settings), `${systemClock.now().replace(/\D/g, '')}-${newId()}`);
    await mkdir(outboxFolder(settings), { recursive: true, mode: 0o700 });
    await writeFile(file, eml);
    await rename(file, `${file}${mark(mail.to)}${mail.about ? mark(mail.about) : ''}.eml`);
  };
}

/** Deletes the `.eml` files to or about someone. */
export async function eraseMailOf(settings: Settings, { id, email }: { id: string; email: string }): Promise<void> {
  const folder = outboxFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    if (name.includes(mark(email)) || name.includes(mark(id))) await rm(join(folder, name), { force: true });
  }
}
