/** Runs at once when asked, up to `burst` times, and from then on once in `everyMs`. A late run serves all who waited. */
export function rationed(run: () => unknown, burst: number, everyMs: number): () => void {
  let spentUntil = 0;
  let isWaiting = false;

  return () => {
    if (isWaiting) return;
    const now = Date.now();
    spentUntil = Math.max(spentUntil, now) + everyMs;
    isWaiting = true;
    setTimeout(
      () => {
        isWaiting = false;
        run();
      },
      Math.max(0, spentUntil - now - burst * everyMs),
    );
  };
}
