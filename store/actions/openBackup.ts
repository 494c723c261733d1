import { parseBackup } from '../../domain/backup/backup';
import type { BackupResult } from '../../domain/backup/backupTypes';
import {
  decryptBackup,
  type Envelope,
  isEncryptedBackup,
  parseEnvelope,
} from '../../domain/backup/encryptedBackup';
import { removeCodeFence } from '../../domain/input/codeFence';
import type { FractionListener } from '../../domain/records/mapInChunks';
import type { StoreContext } from '../storeContext';

export type OpenResult = BackupResult | { ok: false; errorCode: 'keyRequired'; envelope: Envelope };

export function createBackupOpener({ store, services, commit, reportError }: StoreContext) {
  const parseText = (text: string, onProgress?: FractionListener) =>
    parseBackup(text, { timeZone: store.getState().displayTimeZone, onProgress });

  /** A phone without a key keeps this one, so that the user needs a single key across phones. */
  const adoptKey = (backupKey: string) =>
    commit(({ settings }) =>
      settings.backupKey ? {} : { settings: { ...settings, backupKey } },
    ).catch(reportError);

  /** Resolves to `keyRequired` where `backupKey` is the wrong one. */
  async function openEncryptedBackup(
    envelope: Envelope,
    backupKey: string,
    onProgress?: FractionListener,
  ): Promise<OpenResult> {
    const decrypted = await decryptBackup(envelope, (text) =>
      services.cipher.decryptText(text, backupKey),
    );
    if (!decrypted.ok) {
      return decrypted.errorCode === 'wrongKey'
        ? { ok: false, errorCode: 'keyRequired', envelope }
        : decrypted;
    }
    // Without an `await` here, both texts are freed before the records are copied.
    return parseText(decrypted.backupText, onProgress).then(async (result) => {
      if (result.ok) await adoptKey(backupKey);
      return result;
    });
  }

  /** Tries the phone's own key on an encrypted file. */
  async function openBackup(fileText: string, onProgress?: FractionListener): Promise<OpenResult> {
    const text = removeCodeFence(fileText);
    if (!isEncryptedBackup(text)) return parseText(text, onProgress);
    const parsed = parseEnvelope(text);
    if (!parsed.ok) return parsed;
    const { backupKey } = store.getState().settings;
    return backupKey
      ? openEncryptedBackup(parsed.envelope, backupKey, onProgress)
      : { ok: false, errorCode: 'keyRequired', envelope: parsed.envelope };
  }

  return { openBackup, openEncryptedBackup };
}
