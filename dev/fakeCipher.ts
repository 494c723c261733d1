import range from 'lodash/range';

import type { Cipher } from '../services/cipher';

const KEY_BYTE_COUNT = 16;
const NONCE_BYTE_COUNT = 12;
const CHUNK_BYTE_COUNT = 8192;

const getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));

const toHex = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Converts in chunks, because a call for each byte would outweigh the app's work in the benchmark. */
const toBinaryString = (bytes: Uint8Array) =>
  range(0, bytes.length, CHUNK_BYTE_COUNT)
    .map((start) =>
      Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + CHUNK_BYTE_COUNT)),
    )
    .join('');

function fromBinaryString(text: string) {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

function importKey(key: string) {
  const bytes = Uint8Array.from(key.match(/../g) ?? [], (digits) => parseInt(digits, 16));
  return crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Real AES-GCM through Web Crypto, so that its files open on a phone. */
export function createFakeCipher(): Cipher {
  return {
    generateKey: async () => toHex(getRandomBytes(KEY_BYTE_COUNT)),

    async encryptText(text, key) {
      const iv = getRandomBytes(NONCE_BYTE_COUNT);
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await importKey(key),
        new TextEncoder().encode(text),
      );
      return btoa(toBinaryString(iv) + toBinaryString(new Uint8Array(ciphertext)));
    },

    async decryptText(sealedText, key) {
      const bytes = fromBinaryString(atob(sealedText));
      const plaintext = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv: bytes.subarray(0, NONCE_BYTE_COUNT) },
        await importKey(key),
        bytes.subarray(NONCE_BYTE_COUNT),
      );
      return new TextDecoder().decode(plaintext);
    },
  };
}
