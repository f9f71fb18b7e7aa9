import { File } from 'expo-file-system';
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
