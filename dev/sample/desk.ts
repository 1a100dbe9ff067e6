import type { HeldPrice } from '@tarazu/domain/imports';
import type { SampleStep } from './context';

import { addDays } from '@tarazu/domain/days';
import { fileForm, priceFile } from '@tarazu/server/test/imports';

/** A mandi that quotes papaya by the kg, a state's weekly closing day, and a mandi that is on holiday today. */
export const sampleDesk: SampleStep = async ({ users: { analyst }, today, priceFiles }) => {
  if (priceFiles) return;
  const papaya = { state: 'Rajasthan', district: 'Jaipur', mandi: 'Chomu', commodity: 'Papaya' };
  for (const [daysAgo, modal] of [
    [2, 2400],
    [1, 25],
  ] as const) {
    const file = priceFile([{ ...papaya, date: addDays(today, -daysAgo), modal }]);
    await analyst.post('/prices/bulk', fileForm(file, {}, 'sample-papaya.csv'));
  }
  const held: HeldPrice[] = (await analyst.get('/held-prices')).items;
  const ids = held.filter(({ price }) => price.commodity.name === papaya.commodity).map(({ id }) => id);
  await analyst.post('/held-prices/decisions', { decision: 'unit', unit: 'kg', ids });

  const [chomu] = (await analyst.get('/quoted-units')).items;
  await analyst.put('/closures/weekly', { state: papaya.state, weekdays: ['sunday'] });
  await analyst.post('/closures/holidays', {
    mandiId: chomu.mandi.id,
    name: 'Amavasya',
    nameHi: 'अमावस्या',
    from: today,
    to: today,
  });
};
