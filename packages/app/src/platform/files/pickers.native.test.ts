import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { native } from '#test/phone/nativeModules';
import { pickDataFile, pickDocuments } from '.';

const { launchCamera, launchImageLibrary } = native.ImagePicker;
const answering = (response: object) => (_options: object, answer: (response: object) => void) => answer(response);

test('a photo is asked for below full quality, which drops its location, and goes in a form by its address', async () => {
  launchImageLibrary.mockImplementationOnce(
    answering({ assets: [{ uri: 'file:///cache/1.jpg', fileName: 'slip.jpg', fileSize: 900, type: 'image/jpeg' }] }),
  );
  const [photo] = await pickDocuments('gallery', 4);
  const form = new PhoneFormData();
  photo!.appendTo(form, 'file');

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ mediaType: 'photo', quality: 0.8, selectionLimit: 4 });
  expect(photo).toMatchObject({ name: 'slip.jpg', size: 900, type: 'image/jpeg' });
  expect(form.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/1.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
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
