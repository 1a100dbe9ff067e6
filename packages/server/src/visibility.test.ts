import { and, eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';

import { addDays, daysAfter } from '@tarazu/domain/days';
import { answerRecord, deliverTruck, enterPhoneDeal, proposeSettlement, recordTruck } from '#test/deals';
import {
  addOrganisation,
  agreeDeal,
  commodityId,
  completeDeal,
  makeOffer,
  postTrade,
  samplePdf,
  uploadDocument,
} from '#test/trades';
import { useServer } from '#test/useServer';
import { reports, staffActions } from './schema/moderation';

const server = useServer();

const OWNER_SIDE = ['owner', 'ownersAdmin'];
const WINNER_SIDE = ['winner', 'winnersAdmin'];
const BOTH_SIDES = [...OWNER_SIDE, ...WINNER_SIDE];
const SIGNED_IN = [...BOTH_SIDES, 'loser', 'colleague', 'stranger', 'analyst', 'admin'];

/** One trade passes through these. The report is on the trade, and is still open. */
const STAGES = ['negotiating', 'agreed', 'reported'];

/**
 * Who sees what. `mark` is text that only this data holds, and each stage lists exactly who finds it; a stage that is
 * left out is as the one before. `plant` writes data that the deal itself does not. `allowed` may find it, but need not.
 */
const ROWS = [
  { data: 'a trade', mark: 'Mark-specs', negotiating: SIGNED_IN },
  { data: 'its goods, once shared', mark: 'Mark-goods', negotiating: [...SIGNED_IN, 'visitor'], agreed: SIGNED_IN },
  {
    data: 'the goods of a trade that is not shared',
    mark: 'Mark-unshared',
    negotiating: SIGNED_IN,
    plant: ({ owner }) => postTrade(owner, { variety: 'Mark-unshared' }),
  },
  { data: 'its public link', mark: /"url":"[^"]+\/trade\//, negotiating: ['owner'] },
  { data: "its poster's name", mark: 'Mark-owner', negotiating: SIGNED_IN },
  { data: 'its agreed price', mark: '"agreedPrice":5512.25', negotiating: [], agreed: SIGNED_IN },
  { data: 'the winning thread', mark: 'Mark-winning', negotiating: BOTH_SIDES, reported: [...BOTH_SIDES, 'admin'] },
  {
    data: 'a losing offer',
    mark: /5,?433\.75/,
    negotiating: [...OWNER_SIDE, 'loser'],
    reported: [...OWNER_SIDE, 'loser', 'admin'],
  },
  { data: "the counterparty's name", mark: 'Mark-winner', negotiating: BOTH_SIDES, allowed: ['admin'] },
  { data: "the counterparty's id", mark: '77777777-', negotiating: BOTH_SIDES, allowed: ['admin'] },
  {
    data: "the owner's phone",
    mark: '9876500001',
    negotiating: ['owner'],
    agreed: ['owner', 'winner'],
    allowed: ['admin'],
  },
  {
    data: "the winner's e-mail",
    mark: 'winner@',
    negotiating: ['winner'],
    agreed: ['owner', 'winner'],
    allowed: ['admin'],
  },
  { data: "a losing bidder's e-mail", mark: 'loser@', negotiating: ['loser'], allowed: ['admin'] },
  {
    data: "the posting broker's client",
    mark: 'Mark-seller',
    negotiating: OWNER_SIDE,
    agreed: [...OWNER_SIDE, 'winner'],
  },
  {
    data: "the bidding broker's client",
    mark: 'Mark-buyer',
    negotiating: WINNER_SIDE,
    agreed: [...WINNER_SIDE, 'owner'],
  },
  {
    data: 'a document',
    mark: 'Mark-content',
    negotiating: SIGNED_IN,
    agreed: BOTH_SIDES,
    reported: [...BOTH_SIDES, 'admin'],
  },
  {
    data: "a document's name",
    mark: 'Mark-file',
    negotiating: SIGNED_IN,
    agreed: BOTH_SIDES,
    reported: [...BOTH_SIDES, 'admin'],
  },
  ...Object.entries({
    'a truck': 'Mark-vehicle',
    'a slip': 'Mark-slip',
    'an objection': 'Mark-objection',
    'a settlement': '5987.65',
    'a charge of failure': 'Mark-failure',
    'the running account': '"goodsValue":38585.75',
  }).map(([data, mark]) => ({ data, mark, negotiating: [], agreed: BOTH_SIDES, reported: [...BOTH_SIDES, 'admin'] })),
  { data: 'a position', mark: '"averagePrice":21000,', negotiating: OWNER_SIDE },
  {
    data: 'a saved search',
    mark: 'Mark-sought',
    negotiating: ['owner'],
    plant: ({ owner }) => owner.post('/saved-searches', { side: 'buy', q: 'Mark-sought' }),
  },
  {
    data: 'a deal closed by phone',
    mark: 'Mark-phoned',
    negotiating: OWNER_SIDE,
    plant: ({ owner }) => enterPhoneDeal(owner, { date: '2026-01-01', partyName: 'Mark-phoned' }),
  },
  {
    data: 'who took a part of a trade',
    mark: 'Mark-taker',
    negotiating: OWNER_SIDE,
    allowed: ['admin'],
    async plant({ owner, loser }, ids) {
      const listing = await postTrade(owner, { inParts: true });
      const takers = [await server.addUser({ name: 'Mark-taker' }), loser];
      for (const taker of takers) await agreeDeal(owner, taker, listing, { quantity: 10 });
      ids['/trades'] = [listing.id];
    },
  },
  {
    data: 'a comment on an earlier deal',
    mark: 'Mark-comment',
    negotiating: SIGNED_IN,
    async plant({ owner }) {
      const author = await server.addUser({ name: 'Mark-author' });
      const { id } = await completeDeal(owner, author, await postTrade(owner));
      await author.post('/ratings', { tradeId: id, stars: 5, comment: 'Mark-comment' });
    },
  },
  { data: "that comment's author", mark: 'Mark-author', negotiating: [], allowed: [...OWNER_SIDE, 'admin'] },
  {
    data: 'books, saudas and their earlier versions',
    mark: 'Mark-books',
    negotiating: ['owner'],
    async plant({ owner }, ids) {
      const [date, mark] = ['2026-05-01', 'Mark-books'];
      const entry = await owner.post('/ledger', {
        id: crypto.randomUUID(),
        date,
        partyName: mark,
        type: 'sale',
        amount: 1,
        note: mark,
      });
      await owner.put(`/ledger/${entry.id}`, { ...entry, amount: 2 });
      const goods = { commodityId: await commodityId(owner, 'Chana'), quantity: 1, unit: 'quintal', pricePerUnit: 1 };
      await owner.post('/saudas', {
        id: crypto.randomUUID(),
        date,
        sellerName: mark,
        buyerName: 'Mill',
        terms: mark,
        ...goods,
      });
      const sale = [{ name: mark, basis: 'fixed', rate: 1, effect: 'add' }];
      await owner.put('/ledger/charges', { ...(await owner.get('/ledger/charges')), sale });
      ids['/ledger/history'] = [entry.id];
    },
  },
  {
    data: "an organisation's roster",
    mark: 'Mark-roster',
    negotiating: [...OWNER_SIDE, 'colleague'],
    allowed: ['admin'],
    plant: ({ ownersAdmin: { orgId } }) => server.addUser({ orgId, orgRole: 'member', name: 'Mark-roster' }),
  },
  {
    data: "an invited person's e-mail",
    mark: 'invited@',
    negotiating: ['ownersAdmin'],
    plant: ({ ownersAdmin }) => ownersAdmin.post('/organisation/invitations', { contact: 'invited@example.com' }),
  },
  { data: "a member's row in the Corporate Panel", mark: '"memberName":"Mark-owner"', negotiating: OWNER_SIDE },
  {
    data: 'a report',
    mark: 'Mark-complaint',
    negotiating: ['stranger', 'admin'],
    plant: ({ stranger, colleague }) =>
      stranger.post('/reports', { userId: colleague.id, reason: 'other', note: 'Mark-complaint' }),
  },
];

/** The values tried for a route's parameter, by the path before it. `plant` may add its own. */
const ids = {};
/** All that each person could get, by stage. */
const gathered = {};
const publicPaths = ['/en/', '/en/crops', '/en/news', '/en/search?q=mustard', '/sitemap.xml'];
let cast;

async function assembleCast() {
  const [ownersAdmin, winnersAdmin, stranger] = await Promise.all([1, 2, 3].map(() => addOrganisation(server)));
  const member = ({ orgId }, fields) => server.addUser({ orgId, orgRole: 'member', roleType: 'broker', ...fields });
  return {
    owner: await member(ownersAdmin, { name: 'Mark-owner', contact: '+919876500001' }),
    ownersAdmin,
    winner: await member(winnersAdmin, {
      id: '77777777-7777-4777-8777-777777777777',
      name: 'Mark-winner',
      contact: 'winner@example.com',
    }),
    winnersAdmin,
    loser: await server.addUser({ contact: 'loser@example.com' }),
    colleague: await member(ownersAdmin, {}),
    stranger,
    analyst: await server.addUser({ staffRole: 'analyst' }),
    admin: await server.addUser({ staffRole: 'admin' }),
    visitor: server.visitor,
  };
}

/** Every route that can be read, so a new one is covered as soon as it exists. */
async function readablePaths() {
  const { paths } = await server.visitor.get('/openapi.json');
  return Object.keys(paths)
    .filter((path) => paths[path].get)
    .flatMap((path) => {
      const [before, after] = path.split(/\/\{\w+\}/);
      return after === undefined ? path : (ids[before] ?? []).map((id) => `${before}/${id}${after}`);
    });
}

/** Asks to follow every thread. The answers come after any event that was already on its way. */
async function subscribeToAll(socket) {
  const answers = () => socket.events.filter(({ type }) => type.startsWith('subscribe')).length;
  const expected = answers() + ids['/negotiations'].length;
  for (const negotiationId of ids['/negotiations']) socket.send({ type: 'subscribe', negotiationId });
  while (answers() < expected) await server.visitor.get('/health');
}

async function gather(stage, sockets) {
  const paths = [
    ...(await readablePaths()),
    ...publicPaths,
    '/position?scope=organisation',
    '/position/deals?scope=organisation',
  ];
  gathered[stage] = {};
  for (const [name, person] of Object.entries(cast)) {
    const replies = await Promise.all(paths.map((path) => person.request('GET', path)));
    if (sockets[name]) await subscribeToAll(sockets[name]);
    const texts = replies.map(({ body }) => (Buffer.isBuffer(body) ? body.toString() : body));
    gathered[stage][name] = JSON.stringify([texts, sockets[name]?.events]);
  }
}

async function fallOutOverDelivery(deal, { owner, winner }) {
  await deliverTruck(owner, winner, deal, { loadedQuantity: 7 });
  const truck = await recordTruck(owner, deal, { vehicle: 'Mark-vehicle', loadedQuantity: 10 });
  const slip = new FormData();
  slip.append('file', new Blob([samplePdf(['Mark-slip'])]), 'slip.pdf');
  ids['/documents'].push((await owner.post(`/trades/${deal.id}/documents?truckId=${truck.id}`, slip)).fileKey);
  await answerRecord(winner, 'dispute', truck, 'Mark-objection');
  await proposeSettlement(owner, deal, 5987.65);
  server.setTime(daysAfter(server.platform.now(), 2));
  await winner.post(`/trades/${deal.id}/failure`, { note: 'Mark-failure' });
}

beforeAll(async () => {
  cast = await assembleCast();
  const { owner, winner, loser, stranger } = cast;
  for (const { plant } of ROWS) await plant?.(cast, ids);

  const trade = await postTrade(owner, {
    variety: 'Mark-goods',
    specsNote: 'Mark-specs',
    onBehalfOf: 'Mark-seller',
    deliverBy: addDays(server.today(), 1),
  });
  const link = new URL((await owner.put(`/trades/${trade.id}/link`)).url).pathname;
  publicPaths.push(link, `/en/trade/${trade.id}`);
  const { body: document } = await uploadDocument(owner, trade, samplePdf(['Mark-content']), 'Mark-file.pdf');
  const openings = [
    await makeOffer(winner, trade, { message: 'Hello', onBehalfOf: 'Mark-buyer' }),
    await makeOffer(loser, trade, { message: 'Hello' }),
  ];
  Object.assign(ids, {
    '/trades': [...ids['/trades'], trade.id],
    '/commodities': [trade.commodityId],
    '/users': [owner.id],
    '/documents': [document.fileKey],
    '/negotiations': openings.map(({ negotiationId }) => negotiationId),
  });

  const sockets = {};
  for (const name of SIGNED_IN) {
    await cast[name].put(`/trades/${trade.id}/watch`);
    await cast[name].post('/pushes/collect');
    sockets[name] = await cast[name].socket();
    await subscribeToAll(sockets[name]);
  }

  await makeOffer(loser, trade, { price: 5433.75 });
  const offer = await makeOffer(winner, trade, { price: 5512.25, message: 'Mark-winning' });
  await gather('negotiating', sockets);

  await fallOutOverDelivery(await owner.post(`/offers/${offer.id}/accept`), cast);
  await gather('agreed', sockets);

  const report = { reporterId: stranger.id, reportedUserId: owner.id, tradeId: trade.id, reason: 'other' };
  await server.platform.db.insert(reports).values({ ...report, createdAt: new Date() });
  await gather('reported', sockets);
});

describe.each(STAGES)('once a trade is %s', (stage) => {
  test.each(ROWS)('$data reaches only those who should see it', (row) => {
    const expected = row[STAGES.slice(0, STAGES.indexOf(stage) + 1).findLast((earlier) => row[earlier])];
    const finders = Object.keys(cast).filter((name) => gathered[stage][name].match(row.mark));
    expect(finders.filter((name) => !row.allowed?.includes(name)).sort()).toEqual([...expected].sort());
  });
});

test("offers travel over the sockets of a thread's two sides, and no others", () => {
  const hearers = Object.keys(cast).filter((name) => gathered.reported[name].includes('offer.created'));
  expect(hearers).toEqual([...BOTH_SIDES, 'loser']);
});

test.each(['negotiation_viewed', 'document_viewed'])("an admin's look is logged as %s", async (action) => {
  const looks = and(eq(staffActions.action, action), eq(staffActions.actorId, cast.admin.id));
  expect(await server.platform.db.$count(staffActions, looks)).toBeGreaterThan(0);
});
