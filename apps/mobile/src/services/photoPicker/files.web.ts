import type { UploadFile } from '../api/client';

export async function toUploadFile(uri: string, type: string): Promise<UploadFile> {
  return new File([await (await fetch(uri)).blob()], 'photo', { type });
}

export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A browser's copies end with its tab. */
export const discardLeftovers = (): void => undefined;
