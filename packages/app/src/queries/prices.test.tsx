import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react';
import { expect, test, vi } from 'vitest';

import { queryClient } from '#api';
import { PRICES_KEY, usePriceSummary } from './prices';

test('one commodity’s price does not stand in for another’s that has yet to load', () => {
  vi.stubGlobal('fetch', () => new Promise(() => {}));
  const wheat = { level: { price: 2300 } };
  queryClient.setQueryData([...PRICES_KEY, 'summary', { commodityId: 'wheat' }], wheat);
  const { result, rerender } = renderHook((commodityId) => usePriceSummary({ commodityId }).data, {
    initialProps: 'wheat',
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  expect(result.current).toEqual(wheat);

  rerender('jeera');
  expect(result.current).toBeUndefined();
});
