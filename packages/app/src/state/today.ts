import type { Day } from '@tarazu/domain/days';

import { dayInIndia } from '@tarazu/domain/days';

/** India's date, by the device's clock. */
export function today(): Day {
  return dayInIndia(new Date());
}
