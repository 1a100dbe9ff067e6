import type { SampleStep } from './context';

import { addDays } from '@tarazu/domain/days';
import { fileForm, priceFile } from '@tarazu/server/test/imports';

const DISTRICTS = { Chomu: 'Jaipur', Bagru: 'Jaipur', Sikar: 'Sikar', Alwar: 'Alwar', Dausa: 'Dausa', Tonk: 'Tonk' };

/** A saved import with a held and a rejected row, mandis that are missing today, a duplicate, a join and a draft. */
export const sampleImports: SampleStep = async ({ users, today, priceFiles }) => {
  if (priceFiles) return;
  const yesterday = addDays(today, -1);
  const barley = { state: 'Rajasthan', commodity: 'Barley (Jau)', date: yesterday };
  const week = [6, 5, 4, 3, 2, 1].flatMap((daysAgo) =>
    Object.entries(DISTRICTS).flatMap(([mandi, district], position) =>
      ['Dara', 'Malt'].map((variety, quality) => {
        const modal = 2150 + 15 * position + 120 * quality - 10 * daysAgo;
        return {
          ...barley,
          district,
          mandi,
          variety,
          date: addDays(today, -daysAgo),
          min: modal - 90,
          modal,
          max: modal + 60,
        };
      }),
    ),
  );
  const oddities = [
    { ...barley, district: 'Sikar', mandi: 'Sikar', variety: 'Other', modal: 21.5 },
    { ...barley, district: 'Tonk', mandi: 'Tonk', variety: 'Other', min: 2100, modal: 2400, max: 2300 },
    { ...barley, district: 'Jaipur', mandi: 'Chomoo', variety: 'Other', modal: 2160 },
    { ...barley, district: 'Jaipur', mandi: 'Dausa', variety: 'Dara', date: addDays(today, -7), modal: 2140 },
    { ...barley, district: 'Alwar', mandi: 'Alwar', commodity: 'Senna Leaves', modal: 7800 },
  ];
  await users.admin.post(
    '/prices/bulk',
    fileForm(priceFile([...week, ...oddities]), { createMissing: true }, 'sample-barley-week.csv'),
  );

  const unclear = [
    'Sample: jowar in Rajasthan',
    'Market,Date,Min Price,Modal Price,Max Price',
    `Kota APMC,${yesterday},2900,3100,3300`,
    `Bharatpore,${yesterday},2850,3050,3200`,
    `Jodhpur (Grain),${yesterday},0,3150,0`,
  ];
  await users.analyst.post('/imports', fileForm(unclear.join('\n'), {}, 'sample-jowar.csv'));
};
