import attempt from 'lodash/attempt';
import * as v from 'valibot';

const FORMAT = 'pinwheel-encrypted-backup';
const VERSION = 1;
const SIGNATURE_PATTERN = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${FORMAT}"`);

const EnvelopeSchema = v.object({
  version: v.literal(VERSION),
  /** `FORMAT`, encrypted with the same key. It tells a wrong key from damaged `data`. */
  keyCheck: v.string(),
  /** The encrypted text of a plain backup file. */
  data: v.string(),
});
const NewerEnvelopeSchema = v.object({ version: v.pipe(v.number(), v.gtValue(VERSION)) });

export type Envelope = v.InferOutput<typeof EnvelopeSchema>;

/** Encrypts or decrypts with one key. Decryption rejects if the authentication tag differs. */
type TransformText = (text: string) => Promise<string>;

export const isEncryptedBackup = (fileText: string): boolean => SIGNATURE_PATTERN.test(fileText);

export async function encryptBackup(backupText: string, encrypt: TransformText): Promise<string> {
  const keyCheck = await encrypt(FORMAT);
  const data = await encrypt(backupText);
  return JSON.stringify({ format: FORMAT, version: VERSION, keyCheck, data });
}

export function parseEnvelope(fileText: string) {
  // `trim` also removes a byte order mark.
  const value: unknown = attempt(JSON.parse, fileText.trim());
  if (v.is(EnvelopeSchema, value)) return { ok: true, envelope: value } as const;
  const errorCode = v.is(NewerEnvelopeSchema, value) ? 'newerVersion' : 'truncated';
  return { ok: false, errorCode } as const;
}

/** Tries `data` first, so that a damaged `keyCheck` alone loses nothing. */
export async function decryptBackup({ data, keyCheck }: Envelope, decrypt: TransformText) {
  const backupText = await decrypt(data).catch(() => null);
  if (backupText !== null) return { ok: true, backupText } as const;
  const isKeyCorrect = (await decrypt(keyCheck).catch(() => null)) === FORMAT;
  return isKeyCorrect
    ? ({ ok: false, errorCode: 'truncated' } as const)
    : ({ ok: false, errorCode: 'wrongKey' } as const);
}
