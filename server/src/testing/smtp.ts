import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback, which can be stopped and started again. It knows no mailbox called `unknown`. */
export async function startMailServer() {
  const received: { to: string; from: string; subject: string; text: string; html: string | false }[] = [];
  let smtp: SMTPServer;
  let port = 0;

  async function start(): Promise<void> {
    smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('unknown@') ? new Error('No such mailbox') : null),
      async onData(stream, { envelope }, done) {
        const { subject, text, html } = await simpleParser(stream);
        const to = envelope.rcptTo.map(({ address }) => address).join();
        received.push({ to, from: envelope.mailFrom.address, subject, text, html });
        done();
      },
    });
    await new Promise<void>((listening) => smtp.listen(port, '127.0.0.1', listening));
    port = (smtp.server.address() as AddressInfo).port;
  }
  await start();

  return {
    url: `smtp://127.0.0.1:${port}`,
    mailsTo: (address: string) => received.filter(({ to }) => to === address),
    start,
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
