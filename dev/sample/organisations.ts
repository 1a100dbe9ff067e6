import type { SampleStep } from './context';

import { addDays } from '@tarazu/domain/days';
import { toRupees } from '@tarazu/domain/money';
import { levelsOn } from '@tarazu/server/features/prices';
import { joinOrganisation } from '@tarazu/server/test/people';
import { agreeDeal, commodityId, completeDeal, postTrade } from '@tarazu/server/test/trades';
import { usualPriceOf } from './markets';

const FEED_GRAINS = ['Maize', 'Soybean', 'Wheat', 'Mustard'];
const TRADE_COUNT = 30;
const DAYS_APART = 2;
const STILL_OPEN = 5;
const OPEN_OR_UNDELIVERED = 8;
/** How far each deal's price lies from the mandi level, in turn. */
const PREMIUMS = [-0.021, 0.008, -0.012, -0.03, 0.017, -0.006, 0.024];

/** A feed company whose three buyers have been at work for two months. */
export const sampleOrganisation: SampleStep = async ({ server, users, today }) => {
  const { orgAdmin, orgMember, mill } = users;
  const depot = await server.addUser({
    contact: 'feeds-depot@tarazu.example',
    name: 'Sample Feeds Depot',
    roleType: 'feed_company',
  });
  const supplier = await server.addUser({
    contact: 'supplier@tarazu.example',
    name: 'Sample Supplier',
    roleType: 'supplier',
  });
  await orgAdmin.post('/organisation', { name: 'Sample Feeds', gstNumber: '27AAAAA0000A1Z2' });
  for (const member of [orgMember, depot]) await joinOrganisation(orgAdmin, member);
  await orgAdmin.post('/organisation/invitations', { contact: mill.user.contact });

  const inTurn = <Item>(items: Item[], turn: number) => items[turn % items.length] as Item;
  for (let age = TRADE_COUNT - 1; age >= 0; age--) {
    const date = addDays(today, -1 - age * DAYS_APART);
    server.setTime(`${date}T11:00:00+05:30`);
    const member = inTurn([orgMember, depot, orgAdmin], age);
    const commodity = inTurn(FEED_GRAINS, age);
    const [level] = await levelsOn(server.platform.db, [{ commodityId: await commodityId(member, commodity), date }]);
    const price = Math.round((level ? toRupees(level) : usualPriceOf(commodity)) * (1 + inTurn(PREMIUMS, age)));
    const terms = {
      commodity,
      quantity: inTurn([300, 120, 250, 180, 400], age),
      pricePerUnit: price,
      validUntil: addDays(date, 30),
    };

    const memberPosts = age < STILL_OPEN || age % 2 === 0;
    const [poster, bidder] = memberPosts ? [member, supplier] : [supplier, member];
    const sellsSurplus = age % 9 === 1;
    const trade = await postTrade(poster, { ...terms, side: memberPosts && !sellsSurplus ? 'buy' : 'sell' });
    if (age >= STILL_OPEN)
      await (age < OPEN_OR_UNDELIVERED ? agreeDeal : completeDeal)(poster, bidder, trade, { price });
  }
};
