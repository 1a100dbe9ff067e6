import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { TRADE_STATUSES } from '@tarazu/domain/trades';
import { negotiations, trades } from '#schema/trades';
import { addUsers, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { expireTradesJob } from '.';

const server = useServer();
const OWNER = 0;

/** The state rules, written again as simply as possible. Users are numbers. */
class Model {
  status = 'open';
  pastValidity = false;
  threads = [];
  deal = null;

  get isLive() {
    return ['open', 'negotiating'].includes(this.status) && !this.pastValidity;
  }

  threadOf(bidder) {
    return this.threads.findLast((thread) => thread.bidder === bidder);
  }

  isParty(user, ...statuses) {
    return statuses.includes(this.status) && [OWNER, this.deal.bidder].includes(user);
  }

  end(status) {
    this.status = status;
    for (const thread of this.threads) if (thread.status === 'active') thread.status = 'rejected';
  }
}

function write(model, { user, bidder }, price) {
  const thread = model.threadOf(bidder);
  const isOpen = thread?.status === 'active';
  const aboutDeal = !price && thread?.status === 'accepted' && model.isParty(user, 'agreed', 'completed');
  return {
    request: [
      'POST',
      '/trades/:id/offers',
      { price, message: 'Hello', negotiationId: user === OWNER ? thread?.id : null },
    ],
    allowed: aboutDeal || (model.isLive && (isOpen || user !== OWNER)),
    apply(entry) {
      if (!isOpen && !aboutDeal) model.threads.push({ id: entry.negotiationId, bidder, status: 'active', offers: [] });
      if (!price) return;
      model.threadOf(bidder).offers.push({ id: entry.id, user, price });
      model.status = 'negotiating';
    },
  };
}

function accept(model, { user, bidder }, index) {
  const thread = model.threadOf(bidder);
  const offer = thread?.offers.at(index);
  return {
    request: offer && ['POST', `/offers/${offer.id}/accept`],
    allowed: model.isLive && thread?.status === 'active' && index === -1 && offer?.user !== user && !offer?.lapsed,
    apply() {
      thread.status = 'accepted';
      model.deal = { bidder, price: offer.price, delivered: new Set(), rated: new Set(), cancelling: new Set() };
      model.end('agreed');
    },
  };
}

function endThread(model, { bidder }, verb, status) {
  const thread = model.threadOf(bidder);
  return {
    request: thread && ['POST', `/negotiations/${thread.id}/${verb}`],
    allowed: model.isLive && thread?.status === 'active',
    apply: () => (thread.status = status),
  };
}

/** Each gives a request, whether the rules allow it now, and its effect. The number is how often it is tried. */
const ACTIONS = {
  offer: [8, (model, step) => write(model, step, step.price)],
  message: [2, (model, step) => write(model, step, null)],
  accept: [8, (model, step) => accept(model, step, -1)],
  acceptOlder: [2, (model, step) => accept(model, step, -2)],
  reject: [1, (model, step) => endThread(model, step, 'reject', 'rejected')],
  withdraw: [1, (model, step) => endThread(model, step, 'withdraw', 'withdrawn')],
  reprice: [
    1,
    (model, { user, price }) => ({
      request: ['PATCH', '/trades/:id', { pricePerUnit: price }],
      allowed: model.isLive && user === OWNER,
      apply() {},
    }),
  ],
  regrade: [
    2,
    (model, { user }) => ({
      request: ['PATCH', '/trades/:id', { grade: crypto.randomUUID() }],
      allowed: model.isLive && user === OWNER,
      apply: () => model.threads.flatMap(({ offers }) => offers).forEach((offer) => (offer.lapsed = true)),
    }),
  ],
  close: [
    1,
    (model, { user }) => ({
      request: ['POST', '/trades/:id/close'],
      allowed: model.isLive && user === OWNER,
      apply: () => model.end('closed'),
    }),
  ],
  deliver: [
    6,
    (model, { user }) => ({
      request: ['POST', '/trades/:id/delivered'],
      allowed: model.isParty(user, 'agreed', 'completed'),
      apply() {
        if (!model.deal.delivered.has(user)) model.deal.cancelling.clear();
        if (model.deal.delivered.add(user).size === 2) model.status = 'completed';
      },
    }),
  ],
  cancel: [
    3,
    (model, { user }) => ({
      request: ['POST', '/trades/:id/cancellation'],
      allowed: model.isParty(user, 'agreed'),
      apply: () => model.deal.cancelling.add(user).size === 2 && model.end('closed'),
    }),
  ],
  rate: [
    3,
    (model, { user, tradeId }) => ({
      request: ['POST', '/ratings', { tradeId, stars: 4 }],
      allowed: model.isParty(user, 'completed') && !model.deal.rated.has(user),
      apply: () => model.deal.rated.add(user),
    }),
  ],
  midnight: [1],
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name))),
    byOwner: fc.boolean(),
    bidder: fc.constantFrom(1, 1, 2),
    price: fc.integer({ min: 5000, max: 6000 }),
  }),
  { minLength: 30, maxLength: 40 },
);

/** The first midnight ends the validity, and only at the second does the job run. */
async function passMidnight(model) {
  server.setTime(`${addDays(server.today(), 1)}T00:00+05:30`);
  if (model.pastValidity) {
    await expireTradesJob.run(server.platform, {});
    if (['open', 'negotiating'].includes(model.status)) model.end('expired');
  }
  model.pastValidity = true;
}

test('no sequence of actions breaks the state rules', async () => {
  const { db } = server.platform;
  const users = await addUsers(server, 3);
  const noon = `${server.today()}T12:00+05:30`;
  const reached = new Set();

  async function play(sequence) {
    server.setTime(noon);
    const { id: tradeId } = await postTrade(users[OWNER], { validUntil: server.today() });
    const model = new Model();

    for (const { action, byOwner, ...step } of sequence) {
      const user = byOwner ? OWNER : step.bidder;
      if (action === 'midnight') {
        await passMidnight(model);
      } else {
        const { request, allowed, apply } = ACTIONS[action][1](model, { ...step, user, tradeId });
        if (!request) continue;
        const [method, path, body] = request;
        const reply = await users[user].request(method, path.replace(':id', tradeId), body);
        expect(allowed ? [200] : [403, 409], `${action} by ${user} when ${model.status}`).toContain(reply.status);
        if (allowed) apply(reply.body);
      }

      const [trade] = await db.select().from(trades).where(eq(trades.id, tradeId));
      const threads = await db.select().from(negotiations).where(eq(negotiations.tradeId, tradeId));
      const statuses = (list) => Object.fromEntries(list.map(({ id, status }) => [id, status]));
      expect(statuses(threads)).toEqual(statuses(model.threads));
      expect(trade).toMatchObject({
        status: model.status,
        agreedPrice: model.deal && model.deal.price * 100,
        counterpartyId: model.deal && users[model.deal.bidder].id,
      });
      reached.add(trade.cancelledAt ? 'cancelled' : trade.status);
    }
  }

  await fc.assert(fc.asyncProperty(steps, play), { seed: 3, numRuns: 50, unbiased: true });
  expect(reached).toEqual(new Set([...TRADE_STATUSES, 'cancelled']));
});
