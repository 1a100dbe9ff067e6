import type { UseQueryResult } from '@tanstack/react-query';
import type { TradeDetail } from '@tarazu/domain/trades';
import type { TradesRoutes } from '@tarazu/server/routes';

import { useQuery } from '@tanstack/react-query';
import { hc } from 'hono/client';

import { connection, json } from '../../../api';

export const tradesApi = hc<TradesRoutes>(...connection);

export function useTrade(id: string): UseQueryResult<TradeDetail> {
  return useQuery({
    queryKey: ['dealToBook', id],
    queryFn: () => json(tradesApi.trades[':id'].$get({ param: { id } })),
  });
}
