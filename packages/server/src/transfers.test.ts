import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { beforeEach, expect, test } from 'vitest';

import { beginUpload } from '#test/rawUpload';
import { completeDeal, postTrade, samplePdf } from '#test/trades';
import { useServer } from '#test/useServer';

const MB = 2 ** 20;
const server = useServer({ environment: { STALL_SECONDS: '2' } });
const scratchFiles = () => readdir(path.join(server.environment.DATA_DIR, 'scratch')).catch(() => []);
let owner, documents;

beforeEach(async () => {
  owner = await server.addUser({ staffRole: 'analyst' });
  documents = `/trades/${(await postTrade(owner)).id}/documents`;
});

test('a slow upload outlasts one that stalls, which gets our error and leaves nothing', async () => {
  const [slow, stalled] = [1, 2].map(() => beginUpload(owner, documents, samplePdf([], MB)));
  await stalled.send(stalled.body.subarray(0, MB / 2));
  let sent = 0;
  while (!stalled.socket.closed) {
    await slow.send(slow.body.subarray(sent, (sent += 1024)));
    await setTimeout(100);
  }
  await slow.send(slow.body.subarray(sent));

  expect(await stalled.reply).toMatchObject({ status: 408, body: { code: 'upload_stalled' } });
  expect(await slow.reply).toMatchObject({ status: 200, body: { sizeBytes: MB } });
  await expect.poll(scratchFiles).toEqual([]);
});

test('an upload goes to disk as it arrives, and is removed when its sender hangs up', async () => {
  const upload = beginUpload(owner, documents, samplePdf([], MB));
  await upload.send(upload.body.subarray(0, MB / 2));
  await expect.poll(scratchFiles).toHaveLength(1);
  upload.socket.destroy();
  await expect.poll(scratchFiles).toEqual([]);
});

test('an upload that outlasts the erasure of its sender is not kept', async () => {
  const [admin, buyer] = await Promise.all([server.addUser({ staffRole: 'admin' }), server.addUser()]);
  const deal = await completeDeal(owner, buyer, await postTrade(owner));
  const upload = beginUpload(buyer, `/trades/${deal.id}/documents`, samplePdf([], MB));
  await upload.send(upload.body.subarray(0, MB / 2));
  await expect.poll(scratchFiles).toHaveLength(1);

  let [sent, erased] = [MB / 2, undefined];
  void buyer
    .post('/deletion-requests')
    .then(({ id }) => admin.post(`/deletion-requests/${id}/complete`))
    .finally(() => (erased = true));
  while (!erased) await upload.send(upload.body.subarray(sent, (sent += 1024))).then(() => setTimeout(100));
  await upload.send(upload.body.subarray(sent));
  expect(await upload.reply).toMatchObject({ status: 404 });
});

test('106 MB are refused at once, and a client that sends them all the same meets no broken pipe', async () => {
  const upload = beginUpload(owner, '/prices/bulk', Buffer.alloc(106 * MB));
  expect(await upload.reply).toMatchObject({ status: 413, body: { code: 'import_too_large' } });
  const closed = once(upload.socket, 'close');
  await upload.send(upload.body);
  expect(await closed).toEqual([false]);
});

test('an upload that states no length is cut off at the limit', async () => {
  const form = new FormData();
  form.append('file', new Blob([samplePdf([], 30 * MB)]));
  const { body, headers } = new Response(form);
  const reply = await fetch(server.url + documents, {
    method: 'POST',
    body,
    duplex: 'half',
    headers: { 'content-type': headers.get('content-type'), authorization: `Bearer ${owner.token}` },
  });
  expect([reply.status, (await reply.json()).code]).toEqual([413, 'document_too_large']);
  expect(await scratchFiles()).toEqual([]);
});
