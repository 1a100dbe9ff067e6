import { expect, test } from 'vitest';

import { useServer } from '#test/useServer';

const ANDROID = '/.well-known/assetlinks.json';
const APPLE = '/.well-known/apple-app-site-association';
const FINGERPRINT = Array(32).fill('AB').join(':');

const withApps = useServer({ environment: { ANDROID_CERT_FINGERPRINTS: FINGERPRINT, APPLE_TEAM_ID: 'TEAM123456' } });
const browserOnly = useServer();

test('vouches for both apps, for links and for passkeys, with no token', async () => {
  expect(await withApps.visitor.get(ANDROID)).toMatchObject([
    {
      relation: [expect.stringContaining('handle_all_urls'), expect.stringContaining('get_login_creds')],
      target: { package_name: 'in.tarazu.app', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
  expect(await withApps.visitor.get(APPLE)).toMatchObject({
    applinks: { details: [{ appIDs: ['TEAM123456.in.tarazu.app'] }] },
    webcredentials: { apps: ['TEAM123456.in.tarazu.app'] },
  });
});

test.each([ANDROID, APPLE])('%s is absent until its setting is given', async (path) => {
  expect((await browserOnly.visitor.request('GET', path)).status).toBe(404);
});
