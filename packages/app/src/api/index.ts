export type { PagedQuery, Query, Write } from './queries';

export { batched } from './batch';
export { api, upload } from './client';
export { ApiError, errorMessage, isRefused, NetworkError, reportIfFault } from './errors';
export { endLater, endOnServer, finishSignOuts } from './leftSessions';
export {
  ALL_QUERIES,
  invalidate,
  itemsOf,
  perform,
  persisted,
  queryClient,
  useApiPages,
  useApiQuery,
  usePagedQuery,
  write,
} from './queries';
export { exchange, fetchWithin, json } from './request';
export { restoreQueries } from './savedQueries';
export { holdEvents, openSocket, useFollowNegotiation, useLiveEvent, useOnConnect } from './socket';
