import type { Json } from '@tarazu/server/test/client';
import type { TestUser } from '@tarazu/server/test/harness';
import type { SampleContext, SampleStep } from './context';

import { addDays } from '@tarazu/domain/days';
import { expireTradesJob } from '@tarazu/server/features/trades';
import {
  agreeDeal,
  commodityId,
  completeDeal,
  makeOffer,
  postTrade,
  samplePdf,
  uploadDocument,
} from '@tarazu/server/test/trades';
import { CROPS, MANDIS, usualPriceOf } from './markets';

const MS_PER_HOUR = 3_600_000;

const COMMENTS = [
  'Sample comment: the lot matched its description.',
  'नमूना राय: तौल सही, भुगतान समय पर।',
  'Sample comment: loading was a day late.',
];

function rewind({ server }: SampleContext, hours: number): void {
  server.setTime(new Date(Date.now() - hours * MS_PER_HOUR));
}

const near = (price: number, percent: number): number => Math.round((price * (100 + percent)) / 500) * 5;
const offerAt = (trade: Json, percent: number, rest?: Json): Json => ({
  price: near(trade.pricePerUnit, percent),
  ...rest,
});

/** Posts a trade priced that many percent from the mandi level. */
async function post(owner: TestUser, commodity: string, percent: number, fields?: Json): Promise<Json> {
  const { level } = await owner.get(`/commodities/${await commodityId(owner, commodity)}/summary`);
  return postTrade(owner, {
    commodity,
    pricePerUnit: near(level?.price ?? usualPriceOf(commodity), percent),
    specsNote: 'Sample trade',
    ...fields,
  });
}

async function addHistory(context: SampleContext): Promise<void> {
  const { farmer, trader, agent, mill, broker } = context.users;
  const deals = [
    [farmer, trader, 'Soybean'],
    [agent, mill, 'Chana'],
    [trader, mill, 'Tur'],
    [broker, trader, 'Wheat'],
    [trader, agent, 'Mustard'],
    [farmer, agent, 'Soybean'],
    [trader, mill, 'Chana'],
  ] as const;

  rewind(context, 12 * 24);
  await post(trader, 'Potato', 12);
  for (const [index, [seller, buyer, commodity]] of deals.entries()) {
    rewind(context, (deals.length - index) * 22);
    const trade = await post(seller, commodity, index % 3, { quantity: 40 + index * 30 });
    await completeDeal(seller, buyer, trade, offerAt(trade, -1));
    await buyer.post('/ratings', { tradeId: trade.id, stars: 5 - (index % 3), comment: COMMENTS[index % 3] });
    if (index < deals.length - 1) await seller.post('/ratings', { tradeId: trade.id, stars: 5 - (index % 2) });
  }
  await expireTradesJob.run(context.server.platform, {});
}

async function fillMarket(context: SampleContext): Promise<void> {
  const { agent, broker, mill } = context.users;
  const lots = Object.entries(CROPS).flatMap(([commodity, { varieties }]) =>
    Object.entries(varieties).flatMap(([variety, { mandis, premium = 1 }]) =>
      mandis.slice(-3).map((mandi) => ({ commodity, variety, premium, place: MANDIS[mandi] })),
    ),
  );
  for (const [index, { commodity, variety, premium, place }] of lots.entries()) {
    const isWanted = index % 4 === 3;
    const seller = index % 2 ? agent : broker;
    const owner = isWanted ? mill : seller;
    rewind(context, 3 + ((index * 17) % 60));
    await post(owner, commodity, (premium - 1) * 100 + ((index * 5) % 9) - (isWanted ? 6 : 3), {
      side: isWanted ? 'buy' : 'sell',
      variety,
      quantity: 20 + ((index * 70) % 480),
      state: place[0],
      district: place[1],
      deliveryTerms: isWanted ? 'delivered' : 'ex_warehouse',
      validUntil: addDays(context.today, 2 + index),
      onBehalfOf: owner === broker ? 'Sample Client' : null,
    });
  }
}

/** Leaves the sample trader with something to do at each step of a deal. */
async function addDealsUnderWay(context: SampleContext): Promise<void> {
  const { farmer, trader, agent, mill, broker } = context.users;

  rewind(context, 20);
  const wheat = await post(farmer, 'Wheat', 2, { variety: 'Lokwan', quantity: 100 });
  const { deal } = await agreeDeal(farmer, trader, wheat, offerAt(wheat, -1, { quantity: 60 }));
  await makeOffer(farmer, wheat, { negotiationId: deal.negotiationId, message: 'नमूना संदेश: गाड़ी सुबह 7 बजे निकल गई।' });
  await uploadDocument(farmer, wheat, samplePdf(['Sample weighment slip', 'Net weight 60.00 qtl']), 'तौल पर्ची.pdf');
  await farmer.post(`/trades/${wheat.id}/delivered`);

  rewind(context, 5);
  const mustard = await post(trader, 'Mustard', 2, {
    quantity: 120,
    moisturePct: 7.5,
    foreignMatterPct: 1,
    grade: 'FAQ',
  });
  await uploadDocument(
    trader,
    mustard,
    samplePdf(['Sample lab report', 'Oil 41.2%', 'Moisture 7.5%']),
    'Lab report.pdf',
  );
  await makeOffer(broker, mustard, offerAt(mustard, -4, { onBehalfOf: 'Sample Client' }));
  await makeOffer(agent, mustard, offerAt(mustard, -2.5, { quantity: 50 }));
  const { negotiationId } = await makeOffer(mill, mustard, offerAt(mustard, -3, { message: 'Can lift tomorrow.' }));
  rewind(context, 2);
  await makeOffer(trader, mustard, offerAt(mustard, -0.5, { negotiationId, message: 'See the lab report.' }));
  rewind(context, 1);
  await makeOffer(mill, mustard, offerAt(mustard, -1.5));

  const soybean = await post(farmer, 'Soybean', 3, { variety: 'JS 9560', quantity: 35, moisturePct: 10 });
  await makeOffer(trader, soybean, offerAt(soybean, -2));
  const chana = await post(agent, 'Chana', 4, {
    variety: 'Desi',
    quantity: 200,
    validUntil: addDays(context.today, 1),
  });
  const cardamom = await postTrade(broker, {
    commodity: 'Cardamom',
    quantity: 250,
    pricePerUnit: 2480,
    specsNote: 'Sample trade',
  });
  for (const { id } of [soybean, chana, cardamom]) await trader.put(`/trades/${id}/watch`);
  await farmer.put(`/trades/${chana.id}/watch`);
  rewind(context, 0.3);
  await agent.patch(`/trades/${chana.id}`, { pricePerUnit: near(chana.pricePerUnit, -2) });
}

export const sampleTrades: SampleStep = async (context) => {
  await addHistory(context);
  await fillMarket(context);
  await addDealsUnderWay(context);
};
