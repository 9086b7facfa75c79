import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** The media ID under which the photo will be uploaded. */
  id: string;
  /** A JPEG file in the cache directory, which the system may empty. */
  uri: string;
}

export class CameraPermissionError extends Error {
  constructor() {
    super('Allow camera access in Settings to take a photo.');
  }
}

// Equals the server's stored size; anything larger would only slow the upload.
const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Returns null if the user cancels. Throws CameraPermissionError if camera access is denied. */
export async function pickPhoto(source: PhotoSource, { isSquare = false } = {}): Promise<PickedPhoto | null> {
  const result = await launchPicker(source, { allowsEditing: isSquare, aspect: [1, 1] });
  const asset = result.assets?.[0];
  return asset ? { id: randomUUID(), uri: await resizePhoto(asset) } : null;
}

async function launchPicker(source: PhotoSource, options: ImagePicker.ImagePickerOptions) {
  if (source === 'library') return ImagePicker.launchImageLibraryAsync(options);

  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) throw new CameraPermissionError();
  return ImagePicker.launchCameraAsync(options);
}

async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return saved.uri;
}
