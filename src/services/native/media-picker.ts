import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { t } from 'i18next';

import { type MediaPicker, PermissionDeniedError, type PickedFile } from '../media-services';

const MAXIMUM_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: false };
/** The formats that cameras write, with orientation and location as metadata. */
const CAMERA_FORMAT_PATTERN = /\.(jpe?g|heic|heif)$/i;

/** Decoding applies the orientation tag, and encoding writes no metadata. */
async function reencodePhoto({ uri, fileName }: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  if (original[longEdge] > MAXIMUM_EDGE_PIXELS) context.resize({ [longEdge]: MAXIMUM_EDGE_PIXELS });
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri: saved.uri, fileName: `${fileName.replace(/\.\w+$/, '')}.jpg` };
}

async function readPhoto({ assets }: ImagePickerResult): Promise<PickedFile | null> {
  const [asset] = assets ?? [];
  if (!asset) return null;
  return reencodePhoto({ uri: asset.uri, fileName: asset.fileName ?? t('attachments.photo') });
}

export const mediaPicker: MediaPicker = {
  pickFile: async () => {
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const file = { uri: asset.uri, fileName: asset.name };
    return CAMERA_FORMAT_PATTERN.test(file.fileName) ? reencodePhoto(file) : file;
  },
  pickPhoto: async () => {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('photos');
    return readPhoto(await launchImageLibraryAsync(PICKER_OPTIONS));
  },
  takePhoto: async () => {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    return readPhoto(await launchCameraAsync(PICKER_OPTIONS));
  },
  recoverPhoto: async () => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? readPhoto(result) : null;
  },
};
