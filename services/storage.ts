import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
  /** A hexadecimal digest, computed off the JavaScript thread, that reveals a changed value. */
  computeChecksum(text: string): Promise<string>;
}

export function createDeviceStorage(): KeyValueStorage {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    readValue: (key) => AsyncStorage.getItem(key),
    writeValue: (key, value) => AsyncStorage.setItem(key, value),
    removeKeys: (keys) => AsyncStorage.multiRemove(keys),
    computeChecksum: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
