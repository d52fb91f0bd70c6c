import { resolve } from 'node:path';
import { email } from '@nahstelle/contract';
import * as z from 'zod';
import { OperatorError } from './errors';
import { httpUrl, isPrivateHost } from './network';

const webUrl = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });
const whole = (min: number, max: number): z.ZodCoercedNumber =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(4000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^(memory$|postgres(ql)?:\/\/)/, 'must be "memory" or start with postgres://')
    .optional(),
  DATABASE_CONNECTIONS: whole(2, 1000).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: email.optional(),
  OPERATOR_EMAIL: email.optional(),
  PUBLIC_URL: webUrl
    .pipe(z.string().refine((url) => new URL(url).pathname === '/', 'must have no path'))
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .default('127.0.0.1,::1')
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(addressOrRange)),
  LETTER_SERVICE_URL: webUrl.optional(),
  LETTER_SERVICE_MODEL: z.string().default('default'),
  LETTER_SERVICE_KEY: z.string().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[\w.{}:[\]-]+\/\S*\{z\}/, 'must look like https://tiles.example.org/{z}/{x}/{y}.png')
    .optional(),
  IMPRINT_URL: webUrl.optional(),
  PRIVACY_URL: webUrl.optional(),
  SIGNUPS_PER_HOUR: whole(1, 100_000).default(300),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

/** For `--help`. Defaults are in brackets. */
export const settingsHelp: Record<keyof typeof environment.shape, string> = {
  HOST: 'Address to listen on [127.0.0.1]',
  PORT: 'Port to listen on [4000]',
  DATA_DIR: 'Folder for files and the embedded database [.data/serve; demo: .data/demo]',
  DATABASE_URL: 'postgres://…, or "memory" to keep nothing [embedded, in DATA_DIR]',
  DATABASE_CONNECTIONS: 'Connections to PostgreSQL for requests, in each process [10]',
  PUBLIC_URL: 'Address that users open; a public one needs PostgreSQL and SMTP_URL',
  TRUSTED_PROXIES: 'Addresses or ranges whose X-Forwarded-For counts [127.0.0.1,::1]',
  SMTP_URL: 'smtps://user:password@host [mail is written to DATA_DIR/outbox]',
  MAIL_FROM: "Sender of all mail [no-reply@ and PUBLIC_URL's host]",
  OPERATOR_EMAIL: "Is told of new companies and reports [postmaster@ and PUBLIC_URL's host]",
  IMPRINT_URL: 'Your imprint, linked in the app',
  PRIVACY_URL: 'Your privacy notice, linked in the app',
  MAP_TILE_URL: 'Your own tiles, as https://…/{z}/{x}/{y}.png [the bundled outline map]',
  LETTER_SERVICE_URL: 'Base URL of your chat-completions server [the built-in composer]',
  LETTER_SERVICE_MODEL: 'Model to ask it for [default]',
  LETTER_SERVICE_KEY: 'Its bearer token',
  SIGNUPS_PER_HOUR: 'New accounts from one network address [300]',
  LOG_LEVEL: 'silent, error, warn, or info for each request [warn]',
};

export type Mode = 'demo' | 'serve';

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  databaseConnections: number;
  smtpUrl?: string;
  mailFrom: string;
  operatorEmail: string;
  /** Without PUBLIC_URL, the address that the server listens on. */
  publicUrl: string;
  /** Reachable from the internet: companies then wait for approval. */
  isPublic: boolean;
  trustedProxies: string[];
  letterService?: { url: string; model: string; key?: string };
  tileUrl?: string;
  imprintUrl?: string;
  privacyUrl?: string;
  signupsPerHour: number;
  logLevel: string;
}

/** Reads the environment. A variable that is empty counts as not set. */
export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));

  const publicUrl = env.PUBLIC_URL ?? httpUrl(env.HOST, env.PORT);
  if (!URL.canParse(publicUrl)) throw new OperatorError('HOST: must be a host name or an address, without a port');
  const { hostname } = new URL(publicUrl);
  const isPublic = !isPrivateHost(hostname);
  const mailDomain = isPublic ? hostname : 'localhost';
  return {
    mode,
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR ?? `.data/${mode}`),
    databaseUrl: env.DATABASE_URL,
    databaseConnections: env.DATABASE_CONNECTIONS,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${mailDomain}`,
    operatorEmail: env.OPERATOR_EMAIL ?? `postmaster@${mailDomain}`,
    publicUrl,
    isPublic,
    trustedProxies: env.TRUSTED_PROXIES,
    letterService: env.LETTER_SERVICE_URL
      ? { url: env.LETTER_SERVICE_URL, model: env.LETTER_SERVICE_MODEL, key: env.LETTER_SERVICE_KEY }
      : undefined,
    tileUrl: env.MAP_TILE_URL,
    imprintUrl: env.IMPRINT_URL,
    privacyUrl: env.PRIVACY_URL,
    signupsPerHour: env.SIGNUPS_PER_HOUR,
    logLevel: env.LOG_LEVEL,
  };
}

export const usesPostgres = ({ databaseUrl }: Pick<Settings, 'databaseUrl'>): boolean =>
  databaseUrl !== undefined && databaseUrl !== 'memory';

/** Refuses to put a trial set-up on the internet. */
export function checkFitToServe(settings: Settings): void {
  if (!settings.isPublic) return;
  const isPublic = `${settings.publicUrl} is a public address`;
  if (settings.mode === 'demo') {
    throw new OperatorError(`${isPublic}, and anyone can sign in to a demo's sample accounts. Use "serve".`);
  }
  const missing = [
    !usesPostgres(settings) && 'DATABASE_URL must name PostgreSQL: the embedded database does not survive a power cut.',
    !settings.smtpUrl && 'SMTP_URL must name a mail server: without one, nobody can confirm an address.',
  ].filter(Boolean);
  if (missing.length) throw new OperatorError([`${isPublic}, so:`, ...missing].join('\n'));
}
