import { photosApi } from '@td/core/api/photos';
import { profilesApi } from '@td/core/api/profiles';
import type { ImagePickerAsset } from 'expo-image-picker';
import { create } from 'zustand';
import { t } from '../i18n';
import { call, upload } from '../services/api/client';
import { failureText } from '../services/api/failure';
import { discardFile, discardLeftovers, toUploadFile } from '../services/photoPicker/files';
import { pickPhotos, preparePhoto, type PreparedPhoto } from '../services/photoPicker/pick';
import { invalidate, queryClient } from '../services/queryClient';
import { ME_KEY, onSignOut } from './session';
import { showToast } from './toast';

/** A photo on its way. It lives outside the screens, so leaving one does not lose it. */
export interface Upload {
  id: string;
  /** Missing while the picture is being converted. */
  photo?: PreparedPhoto;
  progress: number;
  error?: string;
  /** The key of a photo to remove once this one is saved. */
  replaces?: string;
}

export const useUploads = create<Upload[]>(() => []);

const find = (id: string): Upload | undefined =>
  useUploads.getState().find((held) => held.id === id);

function update(id: string, changes: Partial<Upload>): void {
  useUploads.setState(
    (all) => all.map((held) => (held.id === id ? { ...held, ...changes } : held)),
    true,
  );
}

export function discardUpload(id: string): void {
  const uri = find(id)?.photo?.uri;
  useUploads.setState((all) => all.filter((held) => held.id !== id), true);
  if (uri) discardFile(uri);
}
onSignOut(() => useUploads.getState().forEach(({ id }) => discardUpload(id)));
onSignOut(discardLeftovers);

async function send(id: string): Promise<void> {
  const { photo, replaces } = find(id) ?? {};
  if (!photo) return;
  try {
    const file = await toUploadFile(photo.uri, photo.type);
    await upload(photosApi.upload, file, (progress) => update(id, { progress }));
  } catch (error) {
    update(id, { error: failureText(error) });
    return;
  }
  // The photo is saved, so nothing from here on may offer to send it again.
  const account = replaces
    ? call(photosApi.remove, { params: { key: replaces } })
    : call(profilesApi.me);
  await account.then(
    (me) => queryClient.setQueryData([ME_KEY], me),
    () => invalidate('me'),
  );
  discardUpload(id);
}

async function prepare(id: string, asset: ImagePickerAsset): Promise<void> {
  try {
    const photo = await preparePhoto(asset);
    if (find(id)) update(id, { photo });
    else discardFile(photo.uri);
  } catch {
    discardUpload(id);
    showToast({ message: t('profile.photos.unreadable'), tone: 'error' });
  }
}

/** One at a time, so that photos keep the order in which they were picked. */
let queue = Promise.resolve();

export async function addPhotos(limit: number, replaces?: string): Promise<void> {
  const assets = await pickPhotos(limit).catch(() => {
    showToast({ message: t('profile.photos.unreadable'), tone: 'error' });
    return [];
  });
  for (const asset of assets) {
    const id = asset.uri;
    useUploads.setState((all) => [...all, { id, progress: 0, replaces }], true);
    queue = queue.then(() => prepare(id, asset)).then(() => send(id));
  }
}

export function retryUpload(id: string): void {
  update(id, { progress: 0, error: undefined });
  queue = queue.then(() => send(id));
}
