import { round } from 'es-toolkit';

const [KB, MB, GB] = [2 ** 10, 2 ** 20, 2 ** 30];

/** "640 KB", "9.5 MB" or "72.4 GB" */
export function formatBytes(bytes: number): string {
  if (bytes < MB) return `${Math.ceil(bytes / KB)} KB`;
  return bytes < GB ? `${round(bytes / MB, 1)} MB` : `${round(bytes / GB, 1)} GB`;
}
