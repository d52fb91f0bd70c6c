import { resolve } from 'node:path';
import { email } from '@nahstelle/contract';
import * as z from 'zod';
import { OperatorError } from './errors';
import { httpUrl, isPrivateHost } from './network';

const webUrl = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });
const count = z.coerce.number().int().min(1).max(100_000);
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^(memory$|postgres(ql)?:\/\/)/, 'must be "memory" or start with postgres://')
    .optional(),
  DATABASE_CONNECTIONS: count.default(10),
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
  SIGNUPS_PER_HOUR: count.default(300),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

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
