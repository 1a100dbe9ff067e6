import { randomUUID } from 'node:crypto';

import { difference, uniq } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import { addOrganisation } from '#test/trades';
import { useServer } from '#test/useServer';
import { ROUTERS } from './routes';

const server = useServer();

const ORG_ADMINS = ['orgAdmin', 'otherOrgAdmin'];
const WITH_PROFILE = ['trader', 'member', ...ORG_ADMINS, 'localAgent', 'analyst', 'admin'];
const LET_IN = {
  public: ['visitor', 'newcomer', ...WITH_PROFILE],
  signed_in: ['newcomer', ...WITH_PROFILE],
  with_profile: WITH_PROFILE,
  org_member: ['member', ...ORG_ADMINS],
  org_admin: ORG_ADMINS,
  reporter: ['localAgent', 'analyst', 'admin'],
  analyst: ['analyst', 'admin'],
  admin: ['admin'],
};
const TURNED_AWAY = ['sign_in_needed', 'profile_needed', 'not_allowed'];

/** What each part of the API must ask for, written apart from the routes. The first match counts. */
const POLICY = [
  [/ \/mandi-joins|\/unknown-rows$/, 'admin'],
  [/ \/hindi-names/, 'analyst'],
  [/\/referral$/, 'reporter'],
  [
    /^GET \/(health|ready|config|legal)$|^POST \/book-copies\/check$|^POST \/auth\/(code|passkey|revoke)| \/delete-account$/,
    'public',
  ],
  [/^POST \/(reports|deletion-requests)$/, 'signed_in'],
  [
    / \/(reports|deletion-requests|analysts|mandi-duplicates|staff\/(overview|public-pages|storage|backups|log))|^GET \/users$| \/users\/\{id\}\/(account|staff-role|mandi-limit|suspension)/,
    'admin',
  ],
  [/^POST \/imports\/\{id\}\/(?!save|undo)/, 'analyst'],
  [/^POST \/prices| \/(imports|held-prices|quoted-units|price-entries|price-desk|missing-mandis|closures)/, 'reporter'],
  [/^(?!GET)\w+ \/(commodities|mandis)/, 'admin'],
  [/^(?!GET)\w+ \/(support-prices|news|analyses)| \/(staff)/, 'analyst'],
  [/^POST \/organisation$/, 'with_profile'],
  [/^GET \/organisation(\/open-volume|\/deals)?$|^POST \/organisation\/leave$/, 'org_member'],
  [/ \/organisation/, 'org_admin'],
  [/./, expect.stringMatching(/^(signed_in|with_profile)$/)],
];

let routes;
beforeAll(async () => {
  const { paths } = await server.visitor.get('/openapi.json');
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      permission: operation['x-permission'],
    })),
  );
});

async function assembleCast() {
  const [orgAdmin, otherOrgAdmin] = await Promise.all([addOrganisation(server), addOrganisation(server)]);
  const [newcomer, trader, member, localAgent, analyst, admin] = await Promise.all(
    [
      { name: null, roleType: null, state: null, district: null },
      {},
      { orgId: orgAdmin.orgId, orgRole: 'member' },
      { staffRole: 'analyst', mandiLimit: [randomUUID()] },
      { staffRole: 'analyst' },
      { staffRole: 'admin' },
    ].map(server.addUser),
  );
  return { visitor: server.visitor, newcomer, trader, member, orgAdmin, otherOrgAdmin, localAgent, analyst, admin };
}

test('every route is in the OpenAPI document, but for the two files that phones fetch', () => {
  const served = ROUTERS.flatMap((router) => router.routes).map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect(
    difference(
      uniq(served),
      routes.map(({ name }) => name),
    ),
  ).toEqual(['GET /.well-known/assetlinks.json', 'GET /.well-known/apple-app-site-association']);
});

test('every route states the permission that its part of the API calls for', () => {
  for (const { name, permission } of routes) {
    expect.soft(permission, name).toEqual(POLICY.find(([pattern]) => pattern.test(name))[1]);
  }
});

test('every route lets in exactly those whom its permission names, and fails for none', async () => {
  let cast = await assembleCast();
  for (const { name, permission } of routes) {
    const [method, path] = name.replace(/\{\w+\}/g, randomUUID()).split(' ');
    const replies = await Promise.all(Object.values(cast).map((person) => person.request(method, path)));

    const letIn = Object.keys(cast).filter((_, index) => !TURNED_AWAY.includes(replies[index].body.code));
    expect.soft(letIn, `${name}: ${replies.map(({ status }) => status)}`).toEqual(LET_IN[permission]);
    expect.soft(Math.max(...replies.map(({ status }) => status)), name).toBeLessThan(500);
    // A write that needs no body has gone through, and may have signed everyone out or dissolved their organisations.
    if (method !== 'GET' && replies.some(({ status }) => status === 200)) cast = await assembleCast();
  }
});
