import { setImmediate } from 'node:timers/promises';

import { noop } from 'es-toolkit';

/**
 * Runs one read at a time, for all who have asked since the last began, so the busier the server the less each pays.
 * Nobody joins a read under way, so each sees every write made before they asked.
 */
export function inRounds<Result, Key = void>(read: (keys: Key[]) => Promise<Result>): (key: Key) => Promise<Result> {
  let underWay: Promise<unknown> | undefined;
  let next: Promise<Result> | undefined;
  const keys: Key[] = [];

  async function readNext(): Promise<Result> {
    await underWay;
    // Twice, so that requests which arrived while the last round was being answered are read first and can join.
    await setImmediate();
    await setImmediate();
    next = undefined;
    const result = read(keys.splice(0));
    underWay = result.catch(noop);
    return result;
  }

  return (key) => {
    keys.push(key);
    return (next ??= readNext());
  };
}
