import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';
import { startSeaweed } from '#test/bucket';
import { startTestServer } from '#test/harness';
import { findProgram } from '#test/programs';
import { postTrade, samplePdf, uploadDocument } from '#test/trades';
import { openFileStore } from '..';

const open = (environment) => openFileStore(readSettings(environment), createLog('silent'));

describe.runIf(findProgram('weed'))('on SeaweedFS', () => {
  let seaweed, bucket, server;
  beforeAll(async () => {
    seaweed = await startSeaweed();
    bucket = await seaweed.addBucket();
    server = await startTestServer({ environment: bucket });
  });
  afterAll(() => Promise.all([server?.close(), seaweed.stop()]));

  test('a document is stored, read and removed', async () => {
    const owner = await server.addUser();
    const { fileKey } = (await uploadDocument(owner, await postTrade(owner))).body;
    expect(await owner.get(`/documents/${fileKey}`)).toEqual(samplePdf());
    await server.platform.files.remove(fileKey);
    expect(await server.platform.files.get(fileKey)).toBeNull();
    await owner.delete(`/documents/${fileKey}`);
  });

  test('a large file goes in parts and comes back whole', async () => {
    const { files } = server.platform;
    const megabytes = range(33).map(() => randomBytes(2 ** 20));
    await files.put('large', Readable.from(megabytes));
    expect((await buffer(await files.get('large'))).equals(Buffer.concat(megabytes))).toBe(true);
    expect(await files.list('lar')).toEqual(['large']);
  });

  test('nightly backups and the list of deletions are copied to the bucket, and old backups leave it', async () => {
    const { files, settings } = server.platform;
    const [admin, leaver] = await Promise.all([server.addUser({ staffRole: 'admin' }), server.addUser()]);
    await leaver.post('/deletion-requests');
    await files.put('nightly-2020-01-01.tar.gz', Buffer.from('old'));
    await admin.post('/staff/backups');
    await expect
      .poll(() => admin.get('/staff/storage'))
      .toMatchObject({ place: 'bucket', recent: [{ outcome: 'whole' }] });

    const name = `nightly-${server.today()}.tar.gz`;
    expect(await files.list('nightly-')).toEqual([name]);
    expect((await buffer(await files.get(name))).equals(await readFile(`${settings.BACKUP_DIR}/${name}`))).toBe(true);
    expect(String(await buffer(await files.get('tarazu-deletions.txt')))).toContain(`requested ${leaver.id}`);
    expect((await admin.get('/staff/overview')).stepsLeft).not.toContain('backups');
  });

  test('a wrong bucket or key stops the start, and is named', async () => {
    await expect(open({ ...bucket, S3_URL: `${bucket.S3_URL}-typo` })).rejects.toThrow(/^S3_URL: .*NoSuchBucket/);
    await expect(open({ ...bucket, S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(/^S3_ACCESS_KEY_ID: /);
  });
});

describe('with the errors that Amazon documents', () => {
  async function standIn(status, code) {
    const answer = { status, code };
    const store = createServer((request, response) => {
      if (answer.code === 'NoSuchKey' && request.url.includes('list-type')) return response.end('<ListBucketResult/>');
      response.writeHead(answer.status).end(`<Error><Code>${answer.code}</Code></Error>`);
    }).listen(0, '127.0.0.1');
    await once(store, 'listening');
    onTestFinished(() => void store.close());
    const S3_URL = `http://127.0.0.1:${store.address().port}/documents`;
    return { answer, bucket: { S3_URL, S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' } };
  }

  test('keys that would get 403 for a missing file stop the start', async () => {
    await expect(open((await standIn(403, 'AccessDenied')).bucket)).rejects.toThrow('may not list and read');
  });

  test('a store that is down does not', async () => {
    const files = await open((await standIn(503, 'ServiceUnavailable')).bucket);
    await expect(files.get('bill')).rejects.toMatchObject({ code: 'files_unavailable' });
  });

  test.each([
    [404, 'NoSuchBucket'],
    [403, 'AccessDenied'],
  ])('a later %i %s is never taken for a missing file', async (status, code) => {
    const { answer, bucket } = await standIn(404, 'NoSuchKey');
    const files = await open(bucket);
    expect(await files.get('bill')).toBeNull();

    Object.assign(answer, { status, code });
    await expect(files.get('bill')).rejects.toMatchObject({ code: 'files_unavailable' });
    await expect(files.remove('bill')).rejects.toMatchObject({ code: 'files_unavailable' });
  });
});
