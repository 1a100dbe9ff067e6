import type { History } from './model/history';

import { parentPort } from 'node:worker_threads';

import { forecastLatest } from './model/latest';

parentPort?.on('message', (histories: History[]) => parentPort?.postMessage(forecastLatest(histories)));
