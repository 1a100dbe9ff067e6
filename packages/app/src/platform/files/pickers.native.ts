import type { DocumentPickerOptions } from '@react-native-documents/picker';
import type { Asset, ErrorCode, ImagePickerResponse, OptionsCommon } from 'react-native-image-picker';
import type { PickedFile, Pickers, PickFailureReason } from './types';

import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { DOCUMENT_TYPES } from '@tarazu/domain/trades';
import Photos from '../specs/NativePhotos';
import { PHOTO_MAX_SIDE, PHOTO_QUALITY, PickFailure } from './types';

const SHRUNK_BY_PICKER: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIDE,
  maxHeight: PHOTO_MAX_SIDE,
  // Below 1, the picker encodes even a small photo anew.
  quality: PHOTO_QUALITY,
  // JPEG in place of an iPhone's HEIC.
  assetRepresentationMode: 'compatible',
};

// On Android the picker shrinks a photo by first decoding all of it: 200 MB, from a cheap phone's 50 megapixels.
const UNTOUCHED: OptionsCommon = { mediaType: 'photo', assetRepresentationMode: 'current' };
const PHOTO_OPTIONS = Photos ? UNTOUCHED : SHRUNK_BY_PICKER;

const FILE_TYPES = Platform.OS === 'ios' ? [types.pdf, 'public.jpeg', 'public.png'] : [...DOCUMENT_TYPES];

const PHOTO_FAILURES: Record<ErrorCode, PickFailureReason> = {
  camera_unavailable: 'no_camera',
  permission: 'permission_denied',
  others: 'failed',
};

export function pickedFile(
  uri: string,
  facts: { name?: string | null; size?: number | null; type?: string | null },
): PickedFile {
  const name = facts.name ?? 'file';
  const type = facts.type ?? 'application/octet-stream';
  return {
    name,
    type,
    size: facts.size ?? 0,
    source: uri,
    // React Native streams a part that is described by its address, which the DOM's types do not know.
    appendTo: (form, field) => form.append(field, { uri, name, type } as unknown as Blob),
  };
}

async function photoAt(uri: string, { fileName = 'photo', fileSize, type }: Asset): Promise<PickedFile> {
  // On iOS the picker makes the type from the file's ending.
  if (!Photos) return pickedFile(uri, { name: fileName, size: fileSize, type: type?.replace('/jpg', '/jpeg') });
  try {
    const { uri: shrunk, size, format } = await Photos.shrink(uri, PHOTO_MAX_SIDE, PHOTO_QUALITY);
    return pickedFile(shrunk, { name: fileName.replace(/(\.\w+)?$/, `.${format}`), size, type: `image/${format}` });
  } catch (error) {
    throw new PickFailure('failed', error);
  }
}

async function photosOf({ assets = [], errorCode, errorMessage }: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode) throw new PickFailure(PHOTO_FAILURES[errorCode], errorMessage);
  const photos: PickedFile[] = [];
  // In turn, so that only one is in memory.
  for (const asset of assets) if (asset.uri) photos.push(await photoAt(asset.uri, asset));
  return photos;
}

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  try {
    return (await pick(options)).map((file) => pickedFile(file.uri, file));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw new PickFailure('failed', error);
  }
}

export const pickers: Pickers = {
  DOCUMENT_SOURCES: ['camera', 'gallery', 'files'],
  async pickDocuments(source, limit) {
    if (source === 'camera') return photosOf(await launchCamera(PHOTO_OPTIONS));
    if (source === 'gallery') return photosOf(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: limit }));
    return pickFiles({ type: FILE_TYPES, allowMultiSelection: limit > 1 });
  },
  pickDataFile: async () => (await pickFiles({ type: types.allFiles }))[0] ?? null,
};
