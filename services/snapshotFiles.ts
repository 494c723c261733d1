import { Directory, File, Paths } from 'expo-file-system';

import { backupExclusionModule } from '../modules/backup-exclusion/backupExclusionModule';

/** A private directory that is independent of AsyncStorage and outside the phone's cloud backup. */
export interface SnapshotFiles {
  listNames(): Promise<string[]>;
  readText(name: string): Promise<string>;
  createFile(name: string): Promise<void>;
  appendText(name: string, text: string): Promise<void>;
  renameFile(name: string, newName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

/** Not in the cache directory, which both systems empty when space is short. */
const getDirectory = () => new Directory(Paths.document, 'Snapshots');

const getFile = (name: string) => new File(getDirectory(), name);

export function createDeviceSnapshotFiles(): SnapshotFiles {
  return {
    async listNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    readText: async (name) => getFile(name).text(),
    async createFile(name) {
      const directory = getDirectory();
      directory.create({ idempotent: true });
      backupExclusionModule?.excludeFromBackup(directory.uri);
      getFile(name).create({ overwrite: true });
    },
    appendText: async (name, text) => getFile(name).write(text, { append: true }),
    renameFile: async (name, newName) => getFile(name).rename(newName),
    deleteFile: async (name) => getFile(name).delete(),
  };
}
