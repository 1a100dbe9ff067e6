import type { Paise } from '../money';

import { multiplyPaise, subtractPaise } from '../money';

/** Both are for one quintal, or litre. */
export interface Outlet {
  price: Paise;
  freight: Paise;
}

/** Most money in hand first. Freight above the price makes a loss, which is shown as one. */
export function rankByMoneyInHand<Option extends Outlet>(
  options: readonly Option[],
  quantity: number,
): (Option & { inHand: Paise })[] {
  return options
    .map((option) => ({ ...option, inHand: multiplyPaise(subtractPaise(option.price, option.freight), quantity) }))
    .sort((a, b) => b.inHand - a.inHand);
}
