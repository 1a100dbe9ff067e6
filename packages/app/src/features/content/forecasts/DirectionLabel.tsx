import type { ForecastDirection } from '@tarazu/domain/content';
import type { ReactElement } from 'react';
import type { Hue, IconName } from '#ui';

import { useT } from '#i18n';
import { Icon, Row, Text } from '#ui';

export const DIRECTION_LOOKS: Record<ForecastDirection, { icon: IconName; hue?: Hue }> = {
  up: { icon: 'trending-up', hue: 'up' },
  flat: { icon: 'move-right' },
  down: { icon: 'trending-down', hue: 'down' },
};

export function DirectionLabel({ direction }: { direction: ForecastDirection }): ReactElement {
  const t = useT();
  const { icon, hue = 'strong' } = DIRECTION_LOOKS[direction];
  return (
    <Row gap="xs" style={{ flexGrow: 1 }}>
      <Icon name={icon} size={18} tone={hue} />
      <Text variant="label" bold tone={hue}>
        {t(`content.forecast.directions.${direction}`)}
      </Text>
    </Row>
  );
}
