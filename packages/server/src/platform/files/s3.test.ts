import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';

import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer, temporaryFolder } from '#test/harness';
import { freePort } from '#test/ports';
import { findProgram } from '#test/programs';
import { postTrade, samplePdf, uploadDocument } from '#test/trades';
import { createLog } from '../log';
import { createFileStore } from '.';

const KEYS = { accessKeyId: 'tarazu', secretAccessKey: 'only-for-this-test' };

async function startSeaweedBucket() {
  const folder = await temporaryFolder();
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  await writeFile(
    `${folder}/s3.json`,
    JSON.stringify({ identities: [{ name: 'tarazu', credentials, actions: ['Admin'] }] }),
  );
  const port = await freePort();
  const flags = [
    '-dir=.',
    '-ip=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=16',
    '-volume.max=20',
  ];
  flags.push('-s3', '-s3.config=s3.json', `-s3.port=${port}`, '-s3.port.iceberg=0');
  for (const part of ['master', 'volume', 'filer']) flags.push(`-${part}.port=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3']) flags.push(`-${part}.port.grpc=${await freePort()}`);

  const weed = spawn('weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  onTestFinished(async () => {
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
    await rm(folder, { recursive: true });
  });
  const url = `http://127.0.0.1:${port}/documents`;
  const client = new AwsClient({ ...KEYS, service: 's3' });
  await expect.poll(async () => (await client.fetch(url, { method: 'PUT' })).status, { timeout: 90_000 }).toBe(200);
  return url;
}

test.runIf(findProgram('weed'))('documents live in an S3-compatible store', async () => {
  const environment = {
    S3_URL: await startSeaweedBucket(),
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
  const server = await startTestServer({ environment });
  onTestFinished(() => server.close());
  const { files, settings } = server.platform;

  const owner = await server.addUser();
  const { fileKey } = (await uploadDocument(owner, await postTrade(owner))).body;
  expect(await owner.get(`/documents/${fileKey}`)).toEqual(samplePdf());
  await files.remove(fileKey);
  expect(await files.get(fileKey)).toBeNull();

  const refusing = createFileStore({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' }, createLog('silent'));
  await expect(refusing.put(fileKey, samplePdf())).rejects.toMatchObject({ code: 'files_unavailable' });
});
