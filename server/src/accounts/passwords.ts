import { limits } from '@nahstelle/contract';
import { hash, verify } from '@node-rs/argon2';
import { invalid } from '../platform/errors';
import { newToken } from '../platform/ids';

/** The 3,000 most common passwords that are long enough to be chosen at all. */
async function loadCommonPasswords(): Promise<Set<string>> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return new Set(dictionary['passwords-common'].filter(({ length }) => length >= limits.passwordMin).slice(0, 3000));
}

let common: Promise<Set<string>> | undefined;
let decoy: Promise<string> | undefined;

/** Hashes with Argon2id, at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export async function hashNewPassword(password: string): Promise<string> {
  if ((await (common ??= loadCommonPasswords())).has(password.toLowerCase()))
    throw invalid('password', 'common_password');
  return hash(password);
}

/** Takes as long without a hash as with one, so the time does not tell whether an account exists. */
export async function isPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  return verify(stored ?? (await (decoy ??= hash(newToken()))), password);
}
