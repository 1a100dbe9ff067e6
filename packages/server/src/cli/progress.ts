import progress from 'cli-progress';

/** Draws a bar on standard error while the work runs, if that is a terminal. */
export function withProgress<Result>(
  label: string,
  work: (onProgress: (share: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new progress.SingleBar(
    { format: '{bar} {percentage}% {label}', clearOnComplete: true },
    progress.Presets.shades_classic,
  );
  bar.start(1, 0, { label });
  return work((share) => bar.update(share)).finally(() => bar.stop());
}
