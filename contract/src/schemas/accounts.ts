import * as z from 'zod';
import { locales, roles } from '../enums';
import { limits } from '../limits';
import { email, fault, filledText, password, timestamp } from './fields';

export const user = z.object({
  id: z.string(),
  role: z.enum(roles),
  email: z.string(),
  displayName: z.string(),
  locale: z.enum(locales),
  pushEnabled: z.boolean(),
  emailEnabled: z.boolean(),
  emailConfirmed: z.boolean(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const recruiter = z.object({
  userId: z.string(),
  companyId: z.string(),
  jobTitle: z.string(),
  isAdmin: z.boolean(),
});

export const account = z.object({
  user,
  recruiter: recruiter.nullable(),
  publishingBlockedBy: z
    .enum(['email', 'approval', 'suspension'])
    .nullable()
    .describe('What keeps this recruiter from publishing and Talent Search'),
  hasPassword: z.boolean().describe('False after a link was used on an unconfirmed address, until a password is set'),
});
export type Account = z.infer<typeof account>;

export const signupInput = z.object({
  email,
  password,
  role: z.enum(roles),
  displayName: filledText(limits.name),
  locale: z.enum(locales).optional(),
});

const typedPassword = z.string().normalize().min(1).max(limits.passwordMax);
export const loginInput = z.object({ email, password: typedPassword });
export const emailInput = z.object({ email });

export const confirmInput = z.object({
  code: z
    .string()
    .max(20)
    .transform((typed) => typed.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, fault('wrong_code'))),
});

export const passwordInput = z.object({
  password,
  currentPassword: typedPassword.optional().describe('Not needed in a session just opened by an e-mail link'),
});

export const accountChange = z
  .object({
    displayName: filledText(limits.name),
    locale: z.enum(locales),
    pushEnabled: z.boolean(),
    emailEnabled: z.boolean(),
  })
  .partial();

export const serverInfo = z.object({
  publicUrl: z.string(),
  tileUrl: z.string().nullable(),
  imprintUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  sampleAccounts: z.array(
    z.object({ role: z.enum(roles), displayName: z.string(), email: z.string(), password: z.string() })
  ),
});
export type ServerInfo = z.infer<typeof serverInfo>;
