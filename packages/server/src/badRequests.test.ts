import { chunk, mapValues, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { exampleOf, operationsOf, withEachField } from '#test/openApiRequests';
import { addOrganisation, makeOffer, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { MAX_BODY_BYTES } from './platform/http';

// JSON.stringify cannot write these two, so marks stand in for them.
const RAW = { '"@deep"': '['.repeat(20_000) + ']'.repeat(20_000), '"@infinite"': '1e999' };
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const BAD_TEXT = ['a\0b', '', '%_\\\'":*&|!(', 'क'.repeat(900), '0000-00-00', '9999-12-31', 2 ** 31, 2 ** 53, -1, 1e-9];
const BAD_JSON = [...BAD_TEXT, '\ud800', null, true, [], { a: {} }, '@deep', '@infinite', crypto.randomUUID()];
const BAD_CURSORS = [
  2 ** 53,
  -1,
  'a\0',
  ...[2 ** 53 - 1, 'a\0', '0000-01-01'].flatMap((key) => [[key], [key, key], [key, crypto.randomUUID()]]),
].map(cursorOf);

const server = useServer();

function encodeBody(mediaType, body) {
  if (mediaType === 'application/json') {
    return {
      body: JSON.stringify(body).replace(/"@\w+"/, (mark) => RAW[mark]),
      headers: { 'content-type': mediaType },
    };
  }
  const form = mediaType === 'multipart/form-data' ? new FormData() : new URLSearchParams();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, value);
  return { body: form };
}

function badVariants({ parts }, known) {
  const good = () =>
    mapValues(
      parts,
      (schema, part) => schema && exampleOf(schema, part === 'path' ? known : { ...known, id: crypto.randomUUID() }),
    );
  const varied = (part, values) =>
    values.flatMap((value) =>
      withEachField(parts[part], good()[part], known, value).map((changed) => ({ ...good(), [part]: changed })),
    );
  return [
    ...varied('path', BAD_TEXT),
    ...varied('query', BAD_TEXT),
    ...(parts.query.properties.cursor
      ? BAD_CURSORS.map((cursor) => ({ ...good(), query: { ...good().query, cursor } }))
      : []),
    ...(parts.body
      ? [
          ...varied('body', BAD_JSON),
          ...[null, '@deep', { a: 'x'.repeat(MAX_BODY_BYTES) }].map((body) => ({ ...good(), body })),
        ]
      : []),
    good(),
  ];
}

test('no request made from the OpenAPI document, however malformed, gives a 5xx', async () => {
  const { orgId } = await addOrganisation(server);
  const operations = operationsOf(await server.visitor.get('/openapi.json'));
  const admin = () => server.addUser({ staffRole: 'admin', orgId, orgRole: 'org_admin' });
  let user = await admin();
  const bidder = await server.addUser();
  const trade = await postTrade(user);
  const offer = await makeOffer(bidder, trade);
  const place = { state: 'Madhya Pradesh', district: 'Indore' };
  const mandi = await user.post('/mandis', { name: 'Indore', ...place });
  const known = {
    ...place,
    commodityId: trade.commodityId,
    mandiId: mandi.id,
    tradeId: trade.id,
    contact: 'mill@example.com',
    date: server.today(),
    file: new File(
      ['State,District,Market,Commodity,Date,Min,Max,Modal\nGoa,North Goa,Mapusa,Onion,25/04/2025,1,3,2'],
      'prices.csv',
    ),
  };
  // A record that one route makes becomes the `{id}` of the routes under it.
  const ids = { '/trades': trade.id, '/offers': offer.id, '/negotiations': offer.negotiationId, '/users': bidder.id };

  const faults = [];
  const accepted = new Set();
  async function send({ method, path, mediaType }, values) {
    const address = `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(values.path[name]))}?${new URLSearchParams(values.query)}`;
    const { body, headers } = mediaType ? encodeBody(mediaType, values.body) : {};
    const reply = await fetch(server.url + address, {
      method,
      body,
      headers: { ...headers, authorization: `Bearer ${user.token}` },
    });
    const text = await reply.text();
    if (reply.status >= 500) faults.push(`${method} ${address} ${JSON.stringify(values.body)}`.slice(0, 300));
    if (reply.ok) accepted.add(method + path);
    if (reply.ok && method === 'POST' && text.startsWith('{')) ids[path] ??= JSON.parse(text).id;
  }

  for (const operation of sortBy(operations, [({ method }) => method === 'DELETE', ({ path }) => path.includes('{')])) {
    const id = ids[operation.path.split('/{')[0]];
    for (const some of chunk(badVariants(operation, { ...known, ...(id && { id }) }), 4)) {
      await Promise.all(some.map((values) => send(operation, values)));
    }
    // Some routes sign the caller out, hide them or take them out of the organisation.
    const { body: me } = await user.request('GET', '/me');
    if (me.orgRole !== 'org_admin' || me.hiddenAt) user = await admin();
  }

  expect(faults).toEqual([]);
  expect(accepted.size, 'routes whose handler was reached').toBeGreaterThan(operations.length / 2);
}, 300_000);
