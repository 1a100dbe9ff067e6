import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';

import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';

import { temporaryFolder } from './harness';
import { freePort } from './ports';
import { findProgram } from './programs';

const KEYS = { accessKeyId: 'tarazu', secretAccessKey: 'only-for-this-test' };

export interface Seaweed {
  /** Returns the settings of a new, empty bucket. */
  addBucket(): Promise<Record<'S3_URL' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY', string>>;
  stop(): Promise<void>;
}

/** A real S3-compatible store on loopback. */
export async function startSeaweed(): Promise<Seaweed> {
  const folder = await temporaryFolder();
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'tarazu', credentials, actions: ['Admin'] }];
  await writeFile(`${folder}/s3.json`, JSON.stringify({ identities }));

  const port = await freePort();
  const flags = [
    '-dir=.',
    '-ip=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=60',
  ];
  flags.push('-s3', '-s3.config=s3.json', `-s3.port=${port}`, '-s3.port.iceberg=0');
  for (const part of ['master', 'volume', 'filer']) flags.push(`-${part}.port=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3']) flags.push(`-${part}.port.grpc=${await freePort()}`);
  const weed = spawn(findProgram('weed')!, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const client = new AwsClient({ ...KEYS, service: 's3' });

  return {
    async addBucket() {
      const S3_URL = `http://127.0.0.1:${port}/${randomUUID()}`;
      const create = async () => {
        const { ok, status } = await client.fetch(S3_URL, { method: 'PUT' });
        if (!ok) throw new Error(`SeaweedFS answered ${status}`);
      };
      await retry(create, { retries: 360, delay: 250 });
      return { S3_URL, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey };
    },
    async stop() {
      if (weed.kill('SIGKILL')) await once(weed, 'exit');
      await rm(folder, { recursive: true });
    },
  };
}
