import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { keychain } from './keychain';

const KEY = 'cipher-key';

async function secretKey() {
  const stored = await keychain.get(KEY);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await keychain.set(KEY, await key.encoded('hex'));
  return key;
}

/** AES-GCM between text and base64, with its key in the keychain. */
export const cipher = {
  async seal(text) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await secretKey());
    return sealed.combined('base64');
  },
  async open(base64) {
    // On Android `fromCombined` takes only bytes.
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const sealed = AESSealedData.fromCombined(bytes);
    const plain = await aesDecryptAsync(sealed, await secretKey());
    // Android 7 to 9 gives back its whole buffer, which has room for the tag as well.
    const length = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
    return new TextDecoder().decode(plain.subarray(0, length));
  },
};
