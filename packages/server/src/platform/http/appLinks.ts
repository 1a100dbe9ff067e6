import { createRouter } from './router';

const APPLICATION_ID = 'in.tarazu.app';

/** Android and iOS read these to let the app use this site's passkeys and open its links. */
export const appLinkRoutes = createRouter();

appLinkRoutes.get('/.well-known/assetlinks.json', (c) => {
  const fingerprints = c.var.platform.settings.ANDROID_CERT_FINGERPRINTS;
  if (fingerprints.length === 0) return c.notFound();
  return c.json([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: { namespace: 'android_app', package_name: APPLICATION_ID, sha256_cert_fingerprints: fingerprints },
    },
  ]);
});

appLinkRoutes.get('/.well-known/apple-app-site-association', (c) => {
  const team = c.var.platform.settings.APPLE_TEAM_ID;
  if (!team) return c.notFound();
  const apps = [`${team}.${APPLICATION_ID}`];
  return c.json({
    applinks: { details: [{ appIDs: apps, components: [{ '/': '/app/*' }] }] },
    webcredentials: { apps },
  });
});
