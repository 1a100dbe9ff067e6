import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MB = 2 ** 20;

export interface SmallDisk {
  folder: string;
  freeMegabytes(): number;
  /** Fills the disk until this much is left. With no figure, takes the filling out again. */
  leaveFree(megabytes?: number): void;
  remove(): void;
}

/** A file system of its own, in memory. Undefined where this user may not mount one. */
export function mountSmallDisk(megabytes: number): SmallDisk | undefined {
  const folder = mkdtempSync(path.join(tmpdir(), 'tarazu-disk-'));
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder]).status !== 0) {
    rmdirSync(folder);
    return undefined;
  }
  const filling = path.join(folder, 'filling');

  function freeMegabytes(): number {
    const { bavail, bsize } = statfsSync(folder);
    return (bavail * bsize) / MB;
  }

  return {
    folder,
    freeMegabytes,
    leaveFree(left) {
      rmSync(filling, { force: true });
      if (left !== undefined) writeFileSync(filling, Buffer.alloc((freeMegabytes() - left) * MB));
    },
    remove() {
      execFileSync('umount', ['--lazy', folder]);
      rmdirSync(folder);
    },
  };
}
