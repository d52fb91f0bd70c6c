import { createHash } from 'node:crypto';
import { customAlphabet, nanoid } from 'nanoid';

/** 59 random bits: short enough for 500 markers to travel light. An id is never a secret. */
export const newId: () => string = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 10);

/** 192 random bits, for sessions and mailed links. */
export const newToken = (): string => nanoid(32);

/** What is stored in place of a token. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
