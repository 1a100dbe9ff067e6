import type { AppRoutes } from '@tarazu/server/routes';
import type { Upload } from '#platform/files';

import { hc } from 'hono/client';

import { uploadFile } from '#platform/files';
import { serverUrl } from '#platform/settings';
import { exchange, fetchWithin, json, requireConnection } from './request';

export const api = hc<AppRoutes>(serverUrl, { fetch: fetchWithin() });

/** Posts a picked file with progress, and fails as any other request does. It has no time limit: pass a signal. */
export async function upload<Reply>(request: Upload): Promise<Reply> {
  requireConnection();
  return json<Reply>(exchange((ours) => uploadFile({ ...request, headers: { ...request.headers, ...ours } })));
}
