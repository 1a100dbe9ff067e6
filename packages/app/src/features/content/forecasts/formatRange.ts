import { formatRupees } from '@tarazu/domain/format';

export function formatRange(low: number, high: number): string {
  return `${formatRupees(low)} – ${formatRupees(high)}`;
}
