import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
} from 'expo-crypto';

/**
 * AES-128-GCM. A key is 32 hexadecimal digits. Sealed text is the base64 of a 12-byte nonce, the
 * ciphertext of the UTF-8 text and a 16-byte tag.
 */
export interface Cipher {
  generateKey(): Promise<string>;
  encryptText(text: string, key: string): Promise<string>;
  /** Rejects if `key` is wrong or `sealedText` has changed. */
  decryptText(sealedText: string, key: string): Promise<string>;
}

/** 12 bytes are exactly 16 base64 characters, so the nonce splits off without decoding. */
const NONCE_BASE64_LENGTH = 16;
const TAG_BYTE_COUNT = 16;

export function createDeviceCipher(): Cipher {
  return {
    async generateKey() {
      const key = await AESEncryptionKey.generate(AESKeySize.AES128);
      return key.encoded('hex');
    },

    async encryptText(text, key) {
      const sealedData = await aesEncryptAsync(
        new TextEncoder().encode(text),
        await AESEncryptionKey.import(key, 'hex'),
      );
      return sealedData.combined('base64');
    },

    async decryptText(sealedText, key) {
      // On Android `fromCombined` rejects base64, which `fromParts` accepts.
      const sealedData = AESSealedData.fromParts(
        sealedText.slice(0, NONCE_BASE64_LENGTH),
        sealedText.slice(NONCE_BASE64_LENGTH),
        TAG_BYTE_COUNT,
      );
      const bytes = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex'));
      // Android returns a buffer of `Cipher.getOutputSize`, which may exceed the plaintext.
      const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return new TextDecoder().decode(bytes.subarray(0, byteCount));
    },
  };
}
