import { native } from '#test/phone/nativeModules';
import { shareDownload, shareFile, shareText } from '.';

const { RNFSManager: files, RNShare: sheet } = native;
const bill = { path: '/documents/key', name: 'bill.pdf', mimeType: 'application/pdf' };

async function exchange(transmit) {
  const reply = await transmit({ authorization: 'Bearer secret' });
  if (!reply.ok) throw new Error(await reply.text());
  return reply;
}

test("a file is written whole inside the cache, whatever a party's name does to its own", async () => {
  expect(await shareFile({ name: '../M/s खाता #1.csv', mimeType: 'text/csv', text: '\ufeffचना' })).toBe('shared');

  const [path, content] = files.writeFile.mock.lastCall;
  expect(path).toBe('/cache/shared/..-M-s-खाता-1.csv');
  expect(Buffer.from(content, 'base64').toString()).toBe('\ufeffचना');
  expect(JSON.stringify(sheet.open.mock.lastCall)).toContain(`file://${path}`);
});

test('bytes that are no text are written as they are', async () => {
  await shareFile({ name: 'slip.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(0, 200, 255) });
  expect([...Buffer.from(files.writeFile.mock.lastCall[1], 'base64')]).toEqual([0, 200, 255]);
});

test('a download carries the token in a header, and a refused one gives its reason and is not shared', async () => {
  files.downloadFile.mockResolvedValueOnce({ statusCode: 404 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response('Removed', { status: 404 }));
  await expect(shareDownload(bill, exchange)).rejects.toThrow('Removed');
  expect(sheet.open).not.toHaveBeenCalled();

  expect(await shareDownload(bill, exchange)).toBe('shared');
  expect(files.downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: 'https://tarazu.example/documents/key',
    headers: { authorization: 'Bearer secret' },
  });
});

test('closing the sheet is no error', async () => {
  sheet.open.mockResolvedValueOnce({ success: false });
  expect(await shareText('Wheat ₹2,300')).toBe('cancelled');
  expect(sheet.open.mock.lastCall[0]).toMatchObject({ message: 'Wheat ₹2,300' });
});
