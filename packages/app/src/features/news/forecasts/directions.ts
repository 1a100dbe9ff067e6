import type { ForecastDirection } from '@tarazu/domain/content';
import type { Hue, IconName } from '../../../ui';

export const DIRECTION_LOOKS: Record<ForecastDirection, { icon: IconName; hue?: Hue }> = {
  up: { icon: 'trending-up', hue: 'up' },
  flat: { icon: 'move-right' },
  down: { icon: 'trending-down', hue: 'down' },
};
