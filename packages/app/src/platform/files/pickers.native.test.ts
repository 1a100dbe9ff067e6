import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { native } from '#test/phone/nativeModules';
import { pickDataFile, pickDocuments } from '.';

const { launchCamera, launchImageLibrary } = native.ImagePicker;
const answering = (response: object) => (_options: object, answer: (response: object) => void) => answer(response);

const isAndroid = Platform.OS === 'android';

test('a photo is shrunk, on Android without being decoded whole, and goes in a form by its address', async () => {
  const [asked, picked, sent] = isAndroid
    ? [
        // With any other options, the picker's Utils.java decodes every pixel.
        { quality: 1, maxWidth: 0, assetRepresentationMode: 'current' },
        { uri: 'file:///cache/1.heic', fileName: 'slip.heic', fileSize: 9000, type: 'image/heic' },
        { uri: 'file:///cache/shrunk.jpeg', name: 'slip.jpeg', size: 300 },
      ]
    : [
        { quality: 0.8, maxWidth: 2400, assetRepresentationMode: 'compatible' },
        { uri: 'file:///cache/1.jpg', fileName: 'slip.jpg', fileSize: 900, type: 'image/jpg' },
        { uri: 'file:///cache/1.jpg', name: 'slip.jpg', size: 900 },
      ];
  launchImageLibrary.mockImplementationOnce(answering({ assets: [picked] }));
  const [photo] = await pickDocuments('gallery', 4);
  const form = new PhoneFormData();
  photo!.appendTo(form, 'file');

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ ...asked, mediaType: 'photo', selectionLimit: 4 });
  expect(photo).toMatchObject({ name: sent.name, size: sent.size, type: 'image/jpeg' });
  expect(form.getParts()).toMatchObject([
    { fieldName: 'file', uri: sent.uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('the file picker, which converts nothing, offers only what the server takes', async () => {
  native.RNDocumentPicker.pick.mockResolvedValueOnce([]);
  await pickDocuments('files', 1);
  expect(native.RNDocumentPicker.pick.mock.lastCall[0].type).toEqual(
    isAndroid ? ['application/pdf', 'image/jpeg', 'image/png'] : ['com.adobe.pdf', 'public.jpeg', 'public.png'],
  );
});

test('backing out picks nothing, and a refusal says why', async () => {
  native.RNDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  launchCamera
    .mockImplementationOnce(answering({ didCancel: true }))
    .mockImplementationOnce(answering({ errorCode: 'permission' }));

  expect(await pickDocuments('files', 10)).toEqual([]);
  expect(await pickDocuments('camera', 1)).toEqual([]);
  await expect(pickDocuments('camera', 1)).rejects.toMatchObject({ name: 'PickFailure', reason: 'permission_denied' });
});

test('a file with a Hindi name goes in a form under a header that is plain ASCII, as Android demands', async () => {
  const uri = 'content://downloads/msf%3A12';
  native.RNDocumentPicker.pick.mockResolvedValueOnce([{ uri, name: 'आज के भाव.csv', size: 15, type: 'text/csv' }]);
  const file = await pickDataFile();
  const form = new PhoneFormData();
  file!.appendTo(form, 'file');

  expect(file).toMatchObject({ name: 'आज के भाव.csv', size: 15 });
  expect(form.getParts()).toMatchObject([
    { uri, headers: { 'content-disposition': expect.stringMatching(/^[ -~]+$/) } },
  ]);
});
