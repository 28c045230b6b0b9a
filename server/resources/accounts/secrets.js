import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { isFarTooLong, textLength } from '../../../rules/text.js';

const KEY_BYTES = 32;
// OWASP's scrypt setting for 16 MiB a guess. Each hash carries its own, so this can rise.
export const PASSWORD_COST = { N: 2 ** 14, r: 8, p: 5 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };
// Node has four threads for scrypt, compression and every file. Hashing gets two of them.
export const HASHES_AT_ONCE = 2;

/** Hexadecimal, so that it never starts with a dash and reads as a command-line option. */
export const newToken = () => randomBytes(KEY_BYTES).toString('hex');

/** Tokens, keys and links are stored only in this form. It is also PKCE's S256. */
export const digest = (token) => hash('sha256', token, 'base64url');

/** A password in the one spelling that is hashed, or nothing if no account can have it. */
export function readPassword(typed) {
  const { min, max } = PASSWORD_LENGTH;
  if (isFarTooLong(typed, max)) return undefined;
  const password = typed.normalize('NFKC');
  const length = textLength(password);
  return length >= min && length <= max ? password : undefined;
}

const inTurn = pLimit(HASHES_AT_ONCE);
const derive = (password, salt, cost) => inTurn(promisify(scrypt), password, salt, KEY_BYTES, cost);

/** Takes what `readPassword` gave. */
export async function hashPassword(password, cost) {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join('$');
}

export async function passwordMatches(typed, stored) {
  const password = readPassword(typed);
  if (!password || !stored) return false;
  const [, N, r, p, salt, key] = stored.split('$');
  const guess = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(guess, Buffer.from(key, 'hex'));
}
