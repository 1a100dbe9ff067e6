import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { negotiations, trades } from '#schema/trades';
import { queueBehind, tradeLock } from '#test/locks';
import { addUsers, commodityId } from '#test/trades';
import { useServer } from '#test/useServer';
import { expireTradesJob } from './expiry';
import { acceptOffer } from './negotiations/answers';
import { makeOffer } from './negotiations/offering';
import { closeTrade, editTrade, postTrade } from './posting';

const server = useServer({ database: 'postgres' });
let owner, bidder, haggler, latecomer, terms;

beforeAll(async () => {
  server.setTime('2026-03-25T12:00+05:30');
  [owner, bidder, haggler, latecomer] = await addUsers(server, 4);
  const mustard = await commodityId(owner, 'Mustard');
  terms = { side: 'sell', commodityId: mustard, quantity: 50, pricePerUnit: 560_000, validUntil: '2026-03-25' };
});

/** A trade on its last day, with one offer for its owner to accept and one for a bidder. */
async function contestedTrade() {
  const { platform } = server;
  const id = await postTrade(platform, owner.id, terms);
  const bid = await makeOffer(platform, bidder.id, id, { price: 550_000 });
  const { negotiationId } = await makeOffer(platform, haggler.id, id, { price: 540_000 });
  const counter = await makeOffer(platform, owner.id, id, { negotiationId, price: 555_000, quantity: 30 });
  const acts = {
    ownerAccepts: () => acceptOffer(platform, owner.id, bid.id),
    bidderAccepts: () => acceptOffer(platform, haggler.id, counter.id),
    close: () => closeTrade(platform, owner.id, id),
    expiry: () => expireTradesJob.run({ ...platform, now: () => daysAfter(platform.now(), 1) }, {}),
    edit: () => editTrade(platform, owner.id, id, { quantity: 20 }),
    offer: () => makeOffer(platform, latecomer.id, id, { price: 559_000, termsVersion: 1 }),
  };
  return { id, acts };
}

/** What each act does to the trade, and what one that comes after it is told. */
const EFFECTS = {
  ownerAccepts: [{ status: 'agreed', agreedPrice: 550_000, agreedQuantity: 50 }, 'trade_already_agreed'],
  bidderAccepts: [{ status: 'agreed', agreedPrice: 555_000, agreedQuantity: 30 }, 'trade_already_agreed'],
  close: [{ status: 'closed' }, 'trade_closed'],
  expiry: [{ status: 'expired' }, 'trade_expired'],
  edit: [{ quantity: 20 }],
  offer: [{}],
};
const AFTER_AN_EDIT = { ownerAccepts: 'offer_lapsed', bidderAccepts: 'offer_lapsed', offer: 'terms_changed' };

const names = Object.keys(EFFECTS);
const pairs = names.flatMap((first) => names.filter((name) => name !== first).map((second) => [first, second]));

test.each(pairs)('%s, with %s waiting right behind it, leaves one outcome', async (first, second) => {
  const { platform } = server;
  const { id, acts } = await contestedTrade();
  const refusalOf = (name) => () =>
    acts[name]().then(
      () => undefined,
      (error) => error.code ?? error,
    );
  const refusals = await queueBehind(platform, tradeLock(id), [first, second].map(refusalOf));

  const [effect, ending] = EFFECTS[first];
  const obstacle = first === 'edit' ? AFTER_AN_EDIT[second] : ending;
  // The job is never refused: it passes over a trade that has ended.
  expect(refusals).toEqual([undefined, second === 'expiry' ? undefined : obstacle]);

  const [trade] = await platform.db.select().from(trades).where(eq(trades.id, id));
  const untouched = { status: 'negotiating', quantity: 50, agreedPrice: null };
  expect(trade).toMatchObject({ ...untouched, ...effect, ...(!obstacle && EFFECTS[second][0]) });
  expect(trade.counterpartyId).toBe({ 550_000: bidder.id, 555_000: haggler.id }[trade.agreedPrice] ?? null);

  const othersAre = trade.status === 'negotiating' ? 'active' : 'rejected';
  for (const thread of await platform.db.select().from(negotiations).where(eq(negotiations.tradeId, id))) {
    expect(thread.status).toBe(thread.counterpartyId === trade.counterpartyId ? 'accepted' : othersAre);
  }
});
