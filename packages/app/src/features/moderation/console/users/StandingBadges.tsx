import type { Account } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { Badge, Row } from '#ui';

export function StandingBadges({ account: { staffRole, suspended, hiddenAt } }: { account: Account }): ReactElement {
  const t = useT();
  return (
    <Row gap="xs" wrap>
      {staffRole !== 'none' && <Badge hue="accent" label={t(`staffRoles.${staffRole}`)} />}
      {suspended && <Badge hue="down" label={t('moderation.console.users.groups.suspended')} />}
      {!!hiddenAt && <Badge hue="warning" label={t('moderation.console.users.leaving')} />}
    </Row>
  );
}
