import { Directory, File, Paths } from 'expo-file-system';
import type { UploadFile } from '../api/client';

export function toUploadFile(uri: string, type: string): Promise<UploadFile> {
  return Promise.resolve({ uri, type, name: 'photo' });
}

/** Deletes a working copy from the app's cache. The member's library is never touched. */
export function discardFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system has emptied the cache already, or will.
  }
}

/** If the app is ended during an upload, its copies stay behind, position and all. */
export function discardLeftovers(): void {
  for (const name of ['ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
