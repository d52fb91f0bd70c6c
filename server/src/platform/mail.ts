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
}

export type SendMail = (mail: Mail) => Promise<void>;

const outboxFolder = ({ dataDir }: Settings): string => join(dataDir, 'outbox');
const suffixFor = (address: string): string => `-${digest(address).slice(0, 10)}.eml`;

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
    await rename(file, file + suffixFor(mail.to));
  };
}

/** Deletes the `.eml` files addressed to someone. */
export async function eraseMailTo(settings: Settings, address: string): Promise<void> {
  const folder = outboxFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    if (name.endsWith(suffixFor(address))) await rm(join(folder, name), { force: true });
  }
}
