import { expect, test } from 'vitest';

import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';

const server = useServer();

test('every open socket hears that prices have changed', async () => {
  const sockets = [await (await server.addUser()).socket(), await (await server.addUser()).socket()];
  await loadPrices(server, [priceRow(await addCommodity(server), await addMandi(server), '2026-07-24', 5000)]);
  for (const socket of sockets) expect(await socket.next('prices.changed')).toEqual({ type: 'prices.changed' });
});
