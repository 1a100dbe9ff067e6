import { Image, Platform } from 'react-native';

import { native } from '#test/phone/nativeModules';
import font from '../../../test/phone/font';
import { loadPdfMaker } from '.';

const [uri, read, file] = Platform.select({
  android: ['noto', native.RNFSManager.readFileRes, 'noto.ttf'],
  default: ['file:///Tarazu.app/%40fonts/noto.ttf', native.RNFSManager.readFile, '/Tarazu.app/@fonts/noto.ttf'],
});

jest.mock('@tarazu/domain/paperPdf', () => ({ drawPdf: async (_title, _papers, _size, fonts) => fonts.main }));

test('draws with the font that ships with the app', async () => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri });
  read.mockResolvedValue(Buffer.from(font).toString('base64'));

  const given = await (await loadPdfMaker())('Slip', [], 'a4');
  expect(read).toHaveBeenCalledWith(file);
  expect(Buffer.from(given).equals(font)).toBe(true);
});
