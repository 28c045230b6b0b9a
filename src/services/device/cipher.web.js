import { keychain } from './keychain';

const KEY = 'cipher-key';
const NONCE_BYTES = 12;

/** The browser keeps this key as an object that no script can export. */
async function secretKey() {
  const stored = await keychain.get(KEY);
  if (stored) return stored;
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await keychain.set(KEY, key);
  return key;
}

export const cipher = {
  async seal(text) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const sealed = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await secretKey(),
      new TextEncoder().encode(text),
    );
    return btoa(
      [...iv, ...new Uint8Array(sealed)].map((byte) => String.fromCharCode(byte)).join(''),
    );
  },
  async open(base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const iv = bytes.subarray(0, NONCE_BYTES);
    return new TextDecoder().decode(
      await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv },
        await secretKey(),
        bytes.subarray(NONCE_BYTES),
      ),
    );
  },
};
