import { PHOTO_LIMITS } from '@td/core/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { discardFile } from './files';

const QUALITY = 0.9;
/** As a JPEG their clear parts would turn black; the server makes them white. */
const MAY_BE_CLEAR = ['image/png', 'image/webp', 'image/gif'];

export interface PreparedPhoto {
  uri: string;
  type: string;
}

/** The system's own picker, which shows the app only what was chosen and needs no permission. */
export async function pickPhotos(limit: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const picked = assets ?? [];
  // Browsers and some Android pickers ignore the limit.
  for (const { uri } of picked.slice(limit)) discardFile(uri);
  return picked.slice(0, limit);
}

/** Always encodes afresh, which converts HEIC and leaves the file's position on the phone. */
export async function preparePhoto({
  uri,
  width,
  height,
  mimeType = '',
}: ImagePickerAsset): Promise<PreparedPhoto> {
  const { longEdge } = PHOTO_LIMITS;
  const format = MAY_BE_CLEAR.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > longEdge) {
      context.resize(width > height ? { width: longEdge } : { height: longEdge });
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: QUALITY });
    image.release();
    return { uri: saved.uri, type: `image/${format}` };
  } finally {
    context.release();
    discardFile(uri);
  }
}
