import { native } from '#test/phone/nativeModules';
import { pickedFile } from './pickers.native';
import { fileShelf } from './shelf.native';

const { copyFile, exists, unlink } = native.RNFSManager;
const FACTS = { name: 'my bill.pdf', size: 15, type: 'application/pdf' };

test.each([
  ['file:///inbox/my%20bill.pdf', '/inbox/my bill.pdf'],
  ['content://downloads/msf%3A12', 'content://downloads/msf%3A12'],
])('keeps its own copy of %s until that is removed', async (uri, path) => {
  const files = new Set([path]);
  exists.mockImplementation(async (file) => files.has(file));
  copyFile.mockImplementation((from, to) => (files.has(from) ? Promise.resolve(files.add(to)) : Promise.reject(from)));
  unlink.mockImplementation((file) => (files.delete(file) ? Promise.resolve() : Promise.reject(file)));

  await fileShelf.put('a', pickedFile(uri, FACTS));
  files.delete(path);
  expect(await fileShelf.get('a', FACTS)).toMatchObject({ ...FACTS, source: 'file:///documents/unsent/a' });

  await fileShelf.remove('a');
  await fileShelf.remove('a');
  expect(await fileShelf.get('a', FACTS)).toBeUndefined();
});
