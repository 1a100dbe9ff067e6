import { crc32 } from 'node:zlib';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { Refusal } from '@tarazu/domain/messages';
import { tradeDocuments } from '#schema/trades';
import { addUsers, agreeDeal, alertKinds, outcomeOf, postTrade, samplePdf, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';
import { removeUnusedFilesJob } from '..';

const MB = 1024 * 1024;
const server = useServer();
let owner, buyer, trade;

beforeEach(async () => {
  [owner, buyer] = await addUsers(server, 2);
  trade = await postTrade(owner);
});

const upload = async (...file) => (await uploadDocument(owner, trade, ...file)).body;

test('a PDF of exactly 10 MB comes back as it went, under its Hindi name', async () => {
  const pdf = samplePdf(['Bill'], 10 * MB);
  const document = await upload(pdf, 'बिल.pdf');
  expect(document).toMatchObject({ fileName: 'बिल.pdf', mimeType: 'application/pdf', sizeBytes: 10_485_760 });

  const { body, headers } = await buyer.request('GET', `/documents/${document.fileKey}`);
  expect(body.equals(pdf)).toBe(true);
  expect(headers.get('content-disposition')).toContain(encodeURIComponent('बिल.pdf'));
});

test.each([
  ['a renamed executable', () => Buffer.from('MZ'.padEnd(4096, '\0')), '415 document_type_refused'],
  ['a renamed web page', () => Buffer.from('<html><script></script>'), '415 document_type_refused'],
  ['an empty file', () => Buffer.alloc(0), '400 document_empty'],
  ['a file one byte too large', () => samplePdf([], 10 * MB + 1), '413 document_too_large'],
  ['a 12 MB file', () => samplePdf([], 12 * MB), '413 document_too_large'],
  ['the start of a photo', () => Buffer.from('ffd8ffe000104a464946', 'hex'), '400 document_damaged'],
])('%s is refused with the cause, and the trade is kept', async (_, bytes, outcome) => {
  expect(await outcomeOf(uploadDocument(owner, trade, bytes()))).toBe(outcome);
  expect(await owner.get(`/trades/${trade.id}`)).toMatchObject({ status: 'open', documents: [] });
});

test('an eleventh file is refused, even when all arrive at once', async () => {
  const outcomes = await Promise.all(Array.from({ length: 11 }, () => outcomeOf(uploadDocument(owner, trade))));
  expect(outcomes.filter((outcome) => outcome !== '200')).toEqual(['409 documents_full']);
});

test("an upload past the user's allowance is refused", async () => {
  const { id } = await upload();
  await server.platform.db
    .update(tradeDocuments)
    .set({ sizeBytes: 1024 * MB })
    .where(eq(tradeDocuments.id, id));
  expect(await outcomeOf(uploadDocument(owner, await postTrade(owner)))).toBe('413 upload_allowance_spent');
});

test('a name loses its folders and disguises, and ends as its content does', async () => {
  expect(await upload(samplePdf(), '../../bill\u202efdp.exe')).toMatchObject({ fileName: 'billfdp.exe.pdf' });
});

test('an upload that the store refused can be retried, and is then stored once', async () => {
  const attempt = () => upload(samplePdf(), 'slip.pdf', { 'Idempotency-Key': 'once' });
  vi.spyOn(server.platform.files, 'put').mockRejectedValueOnce(new Refusal('unavailable', 'files_unavailable'));
  expect(await attempt()).toMatchObject({ code: 'files_unavailable' });
  const [stored, again] = await Promise.all([attempt(), attempt()]);
  expect(again).toEqual(stored);
  expect((await owner.get(`/trades/${trade.id}`)).documents).toEqual([stored]);
});

test('a file is cleared away once its document is removed, and not before', async () => {
  const { fileKey } = await upload();
  await removeUnusedFilesJob.run(server.platform, { fileKeys: [fileKey] });
  expect(await outcomeOf(owner.request('GET', `/documents/${fileKey}`))).toBe('200');
  await expect(buyer.delete(`/documents/${fileKey}`)).rejects.toThrow('not_found');

  await owner.delete(`/documents/${fileKey}`);
  await expect
    .poll(async () => (await server.platform.files.get(fileKey))?.cancel().then(() => 'kept'))
    .toBeUndefined();
});

test('the removal of a file keeps trying through a day without the file store', async () => {
  await upload();
  const { rows } = await server.platform.engine.pool.query(
    'select min(retry_delay * (2 ^ retry_limit - 1)) / 3600 as hours from pgboss.job where name = $1 and retry_backoff',
    [removeUnusedFilesJob.name],
  );
  expect(rows[0].hours).toBeGreaterThan(24);
});

test('after agreement either party adds papers, and the earlier ones are frozen', async () => {
  const report = await upload();
  expect(await outcomeOf(uploadDocument(buyer, trade))).toBe('403 not_allowed');
  await agreeDeal(owner, buyer, trade);

  const { body: slip } = await uploadDocument(buyer, trade);
  expect(await alertKinds(owner)).toContain('document_added');
  await expect(owner.delete(`/documents/${report.fileKey}`)).rejects.toThrow('document_frozen');
  await expect(owner.delete(`/documents/${slip.fileKey}`)).rejects.toThrow('document_frozen');
  await buyer.delete(`/documents/${slip.fileKey}`);
});

describe('photos', () => {
  const picture = () => sharp({ create: { width: 40, height: 20, channels: 3, background: 'gold' } });
  const roundTrip = async (bytes, name) => owner.get(`/documents/${(await upload(bytes, name)).fileKey}`);

  test.each(['jpeg', 'png'])('a %s loses its location and stays upright', async (format) => {
    const photo = await picture()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 43/1 0/1', GPSMapDatum: 'MY-GODOWN' } })
      .toFormat(format)
      .toBuffer();
    expect(photo.includes('MY-GODOWN')).toBe(true);

    const stored = await roundTrip(photo, `lot.${format}`);
    expect(stored.includes('MY-GODOWN')).toBe(false);
    expect(await sharp(stored).metadata()).toMatchObject({ format, width: 20, height: 40 });
  });

  test('a location after the pixels of a PNG goes too', async () => {
    const png = await picture().png().toBuffer();
    const chunk = Buffer.from('....tEXtLocation\0MY-GODOWN....');
    chunk.writeUInt32BE(chunk.length - 12);
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    const stored = await roundTrip(Buffer.concat([png.subarray(0, -12), chunk, png.subarray(-12)]), 'lot.png');
    expect(stored.includes('MY-GODOWN')).toBe(false);
  });

  const large = () =>
    sharp({ create: { width: 8000, height: 4500, channels: 3, background: 'gold' } }).withMetadata({ orientation: 6 });

  test('a very large one is shrunk to 13 megapixels, in its own shape', async () => {
    const { width, height } = await sharp(await roundTrip(await large().jpeg().toBuffer(), 'lot.jpg')).metadata();
    expect((width * height) / 1e6).toBeCloseTo(13, 1);
    expect(height / width).toBeCloseTo(16 / 9);
  });

  test('one that would have to be decoded all at once has a lower limit, which is named', async () => {
    const photo = await large().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
    expect((await upload(photo, 'lot.jpg')).message).toContain('over 33 megapixels');
  });

  test('one with no metadata is not compressed again', async () => {
    const photo = await picture().jpeg().toBuffer();
    expect(await roundTrip(photo, 'lot.jpg')).toEqual(photo);
  });
});
