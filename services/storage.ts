import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}

export function createDeviceStorage(): KeyValueStorage {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    readValue: (key) => AsyncStorage.getItem(key),
    writeValue: (key, value) => AsyncStorage.setItem(key, value),
    removeKeys: (keys) => AsyncStorage.multiRemove(keys),
  };
}
