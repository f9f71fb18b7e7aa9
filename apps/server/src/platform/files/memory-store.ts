import type { FileStore } from './file-store';

export function createMemoryStore(files = new Map<string, Buffer>()): FileStore {
  return {
    write(name, bytes) {
      files.set(name, bytes);
      return Promise.resolve();
    },
    read: (name) => Promise.resolve(files.get(name)),
    remove(name) {
      files.delete(name);
      return Promise.resolve();
    },
  };
}
