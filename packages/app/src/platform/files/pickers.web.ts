import type { PickedFile, Pickers } from './types';

import { isHandheld } from '../browser/isHandheld';
import { PHOTO_MAX_SIDE, PHOTO_QUALITY, PickFailure } from './types';

const PHOTO_TYPES = 'image/jpeg,image/png';

function chooseFiles(settings: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, settings);
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function redrawPhoto(photo: File): Promise<File> {
  try {
    const bitmap = await createImageBitmap(photo);
    const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    const redrawn = await canvas.convertToBlob({ type: photo.type, quality: PHOTO_QUALITY });
    return new File([redrawn], photo.name, { type: redrawn.type });
  } catch (error) {
    throw new PickFailure('failed', error);
  }
}

export function pickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    type: file.type,
    source: file,
    appendTo: (form, field) => form.append(field, file),
  };
}

export const pickers: Pickers = {
  DOCUMENT_SOURCES: isHandheld() ? ['camera', 'gallery', 'files'] : ['files'],
  async pickDocuments(source, limit) {
    const multiple = limit > 1;
    if (source === 'files')
      return (await chooseFiles({ accept: `application/pdf,${PHOTO_TYPES}`, multiple })).map(pickedFile);
    const photos = await chooseFiles({
      accept: PHOTO_TYPES,
      ...(source === 'camera' ? { capture: 'environment' } : { multiple }),
    });
    return (await Promise.all(photos.map(redrawPhoto))).map(pickedFile);
  },
  pickDataFile: async () => (await chooseFiles({})).map(pickedFile)[0] ?? null,
};
