import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { negotiations, trades } from '#schema/trades';
import { addUsers, commodityId } from '#test/trades';
import { useServer } from '#test/useServer';
import { expireTradesJob } from './expiry';
import { acceptOffer } from './negotiations/answers';
import { makeOffer } from './negotiations/offering';
import { closeTrade, editTrade, postTrade } from './posting';

const ROUNDS = 200;
const server = useServer();

/** Starts the acts together, each on its own connection and led by a different one each round. Returns those that took. */
async function race(acts, round) {
  const names = Object.keys(acts);
  const order = names.map((_, index) => names[(index + round) % names.length]);
  const results = await Promise.allSettled(order.map((name) => acts[name]()));
  for (const { reason } of results) {
    if (reason && !(reason instanceof Refusal && reason.kind === 'conflict')) throw reason;
  }
  return order.filter((_, index) => results[index].status === 'fulfilled');
}

test(`${ROUNDS} rounds of simultaneous accepts, edits, closes and expiry each leave exactly one outcome`, async () => {
  const { platform } = server;
  const tomorrow = { ...platform, now: () => daysAfter(platform.now(), 1) };
  const [owner, first, second, latecomer] = await addUsers(server, 4);
  server.setTime(`${server.today()}T12:00+05:30`);
  const mustard = await commodityId(owner, 'Mustard');
  const input = { side: 'sell', commodityId: mustard, quantity: 50, pricePerUnit: 5600, validUntil: server.today() };
  const winners = new Set();

  for (let round = 0; round < ROUNDS; round++) {
    const id = await postTrade(platform, owner.id, input);
    const bid = await makeOffer(platform, first.id, id, { price: 5500 });
    const { negotiationId } = await makeOffer(platform, second.id, id, { price: 5400 });
    const counter = await makeOffer(platform, owner.id, id, { negotiationId, price: 5550, quantity: 30 });

    const took = await race(
      {
        ownerAccepts: () => acceptOffer(platform, owner.id, bid.id),
        edit: () => editTrade(platform, owner.id, id, { quantity: 20 }),
        bidderAccepts: () => acceptOffer(platform, second.id, counter.id),
        offer: () => makeOffer(platform, latecomer.id, id, { price: 5590 }),
        // These two reach the lock a query sooner than the others, and without a handicap would nearly always win.
        close: () => platform.db.execute('select').then(() => closeTrade(platform, owner.id, id)),
        expiry: () => platform.db.execute('select').then(() => expireTradesJob.run(tomorrow, {})),
      },
      round,
    );

    const [trade] = await platform.db.select().from(trades).where(eq(trades.id, id));
    const threads = await platform.db.select().from(negotiations).where(eq(negotiations.tradeId, id));
    const outcomes = {
      ownerAccepts: {
        status: 'agreed',
        counterpartyId: first.id,
        agreedPrice: 550_000,
        agreedQuantity: 50,
        quantity: 50,
      },
      bidderAccepts: {
        status: 'agreed',
        counterpartyId: second.id,
        agreedPrice: 555_000,
        agreedQuantity: 30,
        quantity: 50,
      },
      close: { status: 'closed', counterpartyId: null },
    };
    const [winner = 'expiry', ...alsoWon] = took.filter((name) => name in outcomes);
    expect(alsoWon).toEqual([]);
    expect(trade).toMatchObject(outcomes[winner] ?? { status: 'expired', counterpartyId: null });
    expect(trade.quantity).toBe(took.includes('edit') ? 20 : 50);
    for (const { status, counterpartyId } of threads) {
      expect(status).toBe(counterpartyId === trade.counterpartyId ? 'accepted' : 'rejected');
    }
    winners.add(winner);
  }
  expect(winners.size).toBeGreaterThan(1);
});
