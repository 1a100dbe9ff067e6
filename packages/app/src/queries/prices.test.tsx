import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react';
import { expect, onTestFinished, test, vi } from 'vitest';

import { queryClient, usePagedQuery } from '#api';
import { PRICES_KEY, usePriceSummary } from './prices';

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;

test('one commodity’s price does not stand in for another’s that has yet to load', () => {
  vi.stubGlobal('fetch', () => new Promise(() => {}));
  const wheat = { level: { price: 2300 } };
  queryClient.setQueryData([...PRICES_KEY, 'summary', { commodityId: 'wheat' }], wheat);
  const { result, rerender } = renderHook((commodityId) => usePriceSummary({ commodityId }).data, {
    initialProps: 'wheat',
    wrapper,
  });
  expect(result.current).toEqual(wheat);

  rerender('jeera');
  expect(result.current).toBeUndefined();
});

test('a list is as of its oldest page', async () => {
  vi.spyOn(onlineManager, 'isOnline').mockReturnValue(true);
  const clock = vi.spyOn(Date, 'now').mockReturnValue(1000);
  onTestFinished(() => void vi.restoreAllMocks());
  const fetchPage = async (cursor) => ({ items: [cursor ?? 'first'], nextCursor: 'second' });
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['pages'], fetchPage }), { wrapper });
  await waitFor(() => expect(result.current.data).toEqual(['first']));

  clock.mockReturnValue(9000);
  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current).toMatchObject({ data: ['first', 'second'], dataUpdatedAt: 1000 }));
});
