import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const KEY_BYTES = 32;
// OWASP's scrypt setting for 16 MiB a guess. Each hash carries its own, so this can rise.
export const PASSWORD_COST = { N: 2 ** 14, r: 8, p: 5 };

/** Hexadecimal, so that it never starts with a dash and reads as a command-line option. */
export const newToken = () => randomBytes(KEY_BYTES).toString('hex');

/** Tokens, keys and links are stored only in this form. It is also PKCE's S256. */
export const digest = (token) => hash('sha256', token, 'base64url');

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

export async function hashPassword(password, cost) {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join('$');
}

export async function passwordMatches(password, stored) {
  const [, N, r, p, salt, key] = stored.split('$');
  const guess = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(guess, Buffer.from(key, 'hex'));
}
