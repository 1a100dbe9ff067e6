// The `tarazu` command, run from source.
import { runCli } from '../src/cli/run';
import { SOURCE_LAYOUT } from './layout';

await runCli(SOURCE_LAYOUT);
