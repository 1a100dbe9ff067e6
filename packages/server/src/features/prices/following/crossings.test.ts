import { expect, test } from 'vitest';

import { alerts } from '#schema/alerts';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { announceCrossingsJob } from '..';

const server = useServer();

test('more watchers than one step takes each hear once, even if the job runs again', async () => {
  const { db, engine } = server.platform;
  const [commodityId, mandiId] = [await addCommodity(server), await addMandi(server)];
  await engine.pool.query(
    `with watchers as (insert into users (contact, created_at) select n || '@example.com', now() from generate_series(1, 600) n returning id)
     insert into price_alerts (user_id, commodity_id, mandi_id, direction, threshold, reached, created_at)
     select id, $1, $2, 'above', 480000, false, now() from watchers`,
    [commodityId, mandiId],
  );

  await loadPrices(server, [priceRow(commodityId, mandiId, server.today(), 4850)]);
  await expect.poll(async () => db.$count(alerts)).toBe(600);
  await announceCrossingsJob.run(server.platform, { commodityId });
  expect(await db.selectDistinct({ id: alerts.userId }).from(alerts)).toHaveLength(await db.$count(alerts));
});
