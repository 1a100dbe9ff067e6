import type { DocumentPickerOptions } from '@react-native-documents/picker';
import type { ErrorCode, ImagePickerResponse, OptionsCommon } from 'react-native-image-picker';
import type { PickedFile, Pickers, PickFailureReason } from './types';

import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { PHOTO_MAX_SIDE, PHOTO_QUALITY, PickFailure } from './types';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIDE,
  maxHeight: PHOTO_MAX_SIDE,
  // Below 1, the picker encodes even a small photo anew.
  quality: PHOTO_QUALITY,
  // JPEG in place of an iPhone's HEIC.
  assetRepresentationMode: 'compatible',
};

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

function photosOf({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickedFile[] {
  if (errorCode) throw new PickFailure(PHOTO_FAILURES[errorCode], errorMessage);
  return assets.flatMap(({ uri, fileName, fileSize, type }) =>
    uri ? [pickedFile(uri, { name: fileName, size: fileSize, type })] : [],
  );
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
    return pickFiles({ type: [types.pdf, types.images], allowMultiSelection: limit > 1 });
  },
  pickDataFile: async () => (await pickFiles({ type: types.allFiles }))[0] ?? null,
};
