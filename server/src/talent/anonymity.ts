import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';
import { id } from '@nahstelle/contract';

// An id fills one block, so the cipher needs no mode: it is a shuffle of ids that only the company's key undoes.
const CIPHER = 'aes-256-ecb';
const keyOf = (talentKey: string): Buffer => createHash('sha256').update(talentKey).digest();

/** The id by which one company knows a candidate. Two companies cannot match theirs up. */
export function aliasOf(talentKey: string, candidateId: string): string {
  const cipher = createCipheriv(CIPHER, keyOf(talentKey), null);
  return Buffer.concat([cipher.update(candidateId), cipher.final()]).toString('base64url');
}

/** Undefined for anything that this company's key did not make. */
export function candidateBehind(talentKey: string, alias: string): string | undefined {
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(talentKey), null);
    return id.parse(Buffer.concat([decipher.update(alias, 'base64url'), decipher.final()]).toString());
  } catch {
    return undefined;
  }
}

/** "L. B.", from the profile's names or, while those are empty, the account's. */
export function initialsOf(person: { firstName: string; lastName: string; displayName: string }): string {
  const [first = '', ...rest] = person.displayName.split(/\s+/);
  const names = person.firstName || person.lastName ? [person.firstName, person.lastName] : [first, rest.at(-1) ?? ''];
  return names.flatMap((name) => /\p{L}/u.exec(name)?.[0].toUpperCase().concat('.') ?? []).join(' ');
}
