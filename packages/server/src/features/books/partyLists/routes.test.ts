import { expect, test } from 'vitest';

import { fileForm } from '#test/imports';
import { useServer } from '#test/useServer';

const server = useServer();

test('an unsure list is refused with the answer that it needs, and a proposal is never saved', async () => {
  const user = await server.addUser();
  const send = async (fields) =>
    (
      await user.request(
        'POST',
        '/ledger/parties/import',
        fileForm('Sample Buyer,-1000\nSample Mill,-50\nDemo Supplier,20', fields),
      )
    ).body;
  const columns = 'name,balance';

  expect(await send({ propose: true })).toMatchObject({ code: 'party_list_ask_columns', field: 'columns' });
  expect(await send({ columns: 'ignore,balance' })).toMatchObject({ code: 'party_columns_unnamed' });
  expect(await send({ columns, dryRun: true })).toMatchObject({ code: 'party_list_ask_side', field: 'side' });
  expect(await send({ dryRun: true, propose: true })).toMatchObject({
    totals: { toGet: 1050, toGive: 20 },
    reading: { questions: ['columns', 'side'], plain: { side: 'give', name: 'Sample Buyer' } },
  });
  expect((await user.get('/ledger/parties')).items).toEqual([]);

  await send({ columns, side: 'get' });
  expect((await user.get('/ledger/parties')).items.map(({ balance }) => balance)).toEqual([20, -1000, -50]);
});
