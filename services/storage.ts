export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}
