import type { SnapshotFiles } from '../services/snapshotFiles';

type Method = keyof SnapshotFiles;

export interface FakeSnapshotFiles extends SnapshotFiles {
  readonly textsByName: Map<string, string>;
  /** Makes each call of these methods reject, until the next call of `failCalls`. */
  failCalls(...methods: Method[]): void;
}

export function createFakeSnapshotFiles(): FakeSnapshotFiles {
  const textsByName = new Map<string, string>();
  let failingMethods: Method[] = [];

  function assertSucceeds(method: Method): void {
    if (failingMethods.includes(method)) throw new Error(`Simulated failure of "${method}"`);
  }

  function getText(name: string): string {
    const text = textsByName.get(name);
    if (text === undefined) throw new Error(`Snapshot file "${name}" does not exist`);
    return text;
  }

  return {
    async listNames() {
      assertSucceeds('listNames');
      return [...textsByName.keys()];
    },
    async readText(name) {
      assertSucceeds('readText');
      return getText(name);
    },
    async createFile(name) {
      assertSucceeds('createFile');
      textsByName.set(name, '');
    },
    async appendText(name, text) {
      assertSucceeds('appendText');
      textsByName.set(name, getText(name) + text);
    },
    async renameFile(name, newName) {
      assertSucceeds('renameFile');
      textsByName.set(newName, getText(name));
      textsByName.delete(name);
    },
    async deleteFile(name) {
      assertSucceeds('deleteFile');
      getText(name);
      textsByName.delete(name);
    },

    textsByName,
    failCalls(...methods) {
      failingMethods = methods;
    },
  };
}
