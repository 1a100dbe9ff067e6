import type { SampleStep } from './context';

import { commodityId } from '@tarazu/server/test/trades';

/** A trader who looks for maize and Kabuli chana, and a farmer who waits for a buyer of soybean. */
export const sampleSavedSearches: SampleStep = async ({ users: { trader, farmer } }) => {
  const state = 'Madhya Pradesh';
  await trader.post('/saved-searches', {
    side: 'sell',
    commodityId: await commodityId(trader, 'Maize'),
    state,
    minQuantity: 100,
  });
  await trader.post('/saved-searches', { side: 'sell', q: 'Kabuli', maxPrice: 11_000 });
  await farmer.post('/saved-searches', { side: 'buy', commodityId: await commodityId(farmer, 'Soybean'), state });
};
