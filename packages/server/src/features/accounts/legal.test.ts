import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '#platform/settings';
import { temporaryFolder } from '#test/harness';
import { readLegal } from './legal';

test.each(['en', 'hi'])('the default texts in %s name the operator and the deletion page', async (language) => {
  const settings = readSettings({
    PUBLIC_URL: 'https://tarazu.example',
    OPERATOR_NAME: 'Test Mandi Board',
    GRIEVANCE_CONTACT: 'grievances@tarazu.example',
  });
  const { terms, privacy, grievanceContact } = await readLegal(settings, language);
  expect(terms).toContain('Test Mandi Board');
  expect(privacy).toContain('https://tarazu.example/delete-account');
  expect(terms + privacy).not.toMatch(/[{}]/);
  expect(grievanceContact).toBe('grievances@tarazu.example');
});

test("the operator's own texts replace them, and must exist in both languages", async () => {
  const LEGAL_DIR = await temporaryFolder();
  onTestFinished(() => rm(LEGAL_DIR, { recursive: true }));
  const write = (name) => writeFile(path.join(LEGAL_DIR, `${name}.md`), `\ufeff# ${name}`);

  await Promise.all(['terms.en', 'privacy.en', 'terms.hi'].map(write));
  expect(() => readSettings({ LEGAL_DIR })).toThrow(/^LEGAL_DIR: .*privacy\.hi\.md/);
  await write('privacy.hi');
  expect(await readLegal(readSettings({ LEGAL_DIR }), 'hi')).toMatchObject({
    terms: '# terms.hi',
    privacy: '# privacy.hi',
  });
});
