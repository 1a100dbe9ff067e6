#!/usr/bin/env node
import { builtLayout } from '#platform/layout';
import { runCli } from './run';

await runCli(builtLayout(import.meta.dirname));
