import type { Paise } from '@tarazu/domain/money';

import { formatNumber, formatRupeeChange, formatRupees } from '@tarazu/domain/format';
import { signedPaise, toRupees } from '@tarazu/domain/money';

export const asMoney = (amount: Paise): string => formatRupees(toRupees(amount));

/** "−₹500" for 500 taken off, and "+₹500" for its opposite. */
export const asTakenOff = (amount: Paise): string => formatRupeeChange(toRupees(signedPaise(-1, amount)));

export const asPercent = (percent: number): string => `${formatNumber(percent)}%`;
