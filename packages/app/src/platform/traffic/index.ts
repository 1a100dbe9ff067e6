import { atom, readonlyType } from 'nanostores';

/** One reply often leads to the next request, as a screen's code does to its data. */
const LULL_MS = 500;

const $inUse = atom(false);
let transfers = 0;
let lull: ReturnType<typeof setTimeout> | undefined;

/** Whether the user may be waiting for something to cross the link. */
export const $isLinkInUse = readonlyType($inUse);

export async function overLink<Result>(transfer: Promise<Result>): Promise<Result> {
  transfers++;
  clearTimeout(lull);
  $inUse.set(true);
  try {
    return await transfer;
  } finally {
    if (--transfers === 0) lull = setTimeout(() => $inUse.set(false), LULL_MS);
  }
}

/** For a download that nobody is waiting for yet. */
export function whenLinkIsSpare(): Promise<void> {
  return new Promise((resolve) => {
    if (!$inUse.get()) return resolve();
    const stop = $inUse.listen(() => {
      stop();
      resolve();
    });
  });
}
