import type { BooksRoutes } from '@tarazu/server/routes';

import { hc } from 'hono/client';

import { connection } from '../../api';

/** For the little that is read straight from the server. Every write goes through the queue. */
export const booksApi = hc<BooksRoutes>(...connection);
