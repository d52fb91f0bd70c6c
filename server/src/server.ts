import type { AddressInfo } from 'node:net';
import { sessionAuthenticator } from './accounts/sessions';
import { paths } from './paths';
import { SECOND } from './platform/clock';
import type { Context } from './platform/context';
import { OperatorError } from './platform/errors';
import { buildHttp } from './platform/http';
import { JobRunner, type Job } from './platform/jobs';
import { mailSender } from './platform/mail';
import { httpUrl } from './platform/network';
import { outboxJob } from './platform/outbox';
import { Sockets } from './platform/sockets';
import { eventHandlers, handlers, mailKinds, timedJobs } from './wiring';

export interface RunningServer {
  /** Where it listens. */
  url: string;
  context: Context;
  /** The outbox worker comes last. */
  jobs: Job[];
  startJobs(): void;
  /** Lets requests finish. The database stays open. */
  close(): Promise<void>;
}

/** How long requests get to finish when the server stops. */
const GRACE = 20 * SECOND;

/** Listens for HTTP and sockets, on a database that is already migrated. */
export async function startServer(base: Context, webRoot: string = paths.webApp): Promise<RunningServer> {
  const sockets = new Sockets();
  const settings = { ...base.settings };
  const context: Context = { ...base, settings, realtime: sockets, wakeMailer: () => mailer.wake() };
  const mailer = new JobRunner(outboxJob(mailKinds, mailSender(settings)), context);
  const runners = [...timedJobs.map((job) => new JobRunner(job, context)), mailer];

  const authenticate = sessionAuthenticator(context);
  const http = await buildHttp(context, { handlers, authenticate, webRoot });
  await http.listen({ host: settings.host, port: settings.port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new OperatorError(
      `Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set another PORT or HOST.`
    );
  });
  sockets.attach(http.server, context, eventHandlers, authenticate);
  const url = httpUrl(settings.host, (http.server.address() as AddressInfo).port);
  if (settings.publicUrl === httpUrl(settings.host, 0)) settings.publicUrl = url;

  return {
    url,
    context,
    jobs: runners.map(({ job }) => job),
    startJobs: () => runners.forEach((runner) => runner.start()),
    async close() {
      await sockets.drain();
      // A kept-alive connection would otherwise stay open after its last reply.
      const reaper = setInterval(() => http.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => http.server.closeAllConnections(), GRACE);
      await http.close();
      clearInterval(reaper);
      clearTimeout(deadline);
      await Promise.all(runners.map((runner) => runner.stop()));
      await sockets.close();
    },
  };
}
