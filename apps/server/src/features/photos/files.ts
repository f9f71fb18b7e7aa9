import type { FileStore } from '../../platform/files/file-store';

const SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof SIZES)[number];

/** A photo's JPEG in each stored size. */
export type PhotoFiles = Record<PhotoSize, Buffer>;

const fileName = (key: string, size: PhotoSize): string => `${key}-${size}.jpg`;

export function photoFileNames(key: string): string[] {
  return SIZES.map((size) => fileName(key, size));
}

export async function savePhotoFiles(
  files: FileStore,
  key: string,
  photo: PhotoFiles,
): Promise<void> {
  await Promise.all(SIZES.map((size) => files.write(fileName(key, size), photo[size])));
}

export function readPhotoFile(
  files: FileStore,
  key: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  return files.read(fileName(key, size));
}

export async function deletePhotoFiles(files: FileStore, keys: readonly string[]): Promise<void> {
  await Promise.all(keys.flatMap(photoFileNames).map((name) => files.remove(name)));
}
