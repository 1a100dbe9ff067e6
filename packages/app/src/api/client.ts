import type { AccountsRoutes } from '@tarazu/server/routes';
import type { ClientRequestOptions } from 'hono/client';
import type { Upload } from '../platform/files';

import { hc } from 'hono/client';

import { uploadFile } from '../platform/files';
import { serverUrl } from '../platform/settings';
import { exchange, fetchWithin, json, requireConnection } from './request';

/** Makes a server feature's typed client: `const tradesApi = hc<TradesRoutes>(...connection)`. */
export const connection: [string, ClientRequestOptions] = [serverUrl, { fetch: fetchWithin() }];

export const accountsApi = hc<AccountsRoutes>(...connection);

/** Posts a picked file with progress, and fails as any other request does. It has no time limit: pass a signal. */
export async function upload<Reply>(request: Omit<Upload, 'token'>): Promise<Reply> {
  requireConnection();
  return json<Reply>(exchange((token = '') => uploadFile({ ...request, token })));
}
