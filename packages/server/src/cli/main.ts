#!/usr/bin/env node
import path from 'node:path';

import { runCli } from './run';

const beside = (name: string): string => path.join(import.meta.dirname, name);

await runCli({
  migrations: beside('migrations'),
  webApp: beside('app'),
  databaseWorker: beside('database-worker.js'),
  workbookWorker: beside('workbook-worker.js'),
  outlookWorker: beside('outlook-worker.js'),
});
