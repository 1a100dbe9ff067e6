import type { Rupees } from '@tarazu/domain/money';

import { formatRupees } from '@tarazu/domain/format';

export function formatRange(low: Rupees, high: Rupees): string {
  return `${formatRupees(low)} – ${formatRupees(high)}`;
}
