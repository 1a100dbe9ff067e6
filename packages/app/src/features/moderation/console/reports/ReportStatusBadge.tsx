import type { ReportStatus } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { Hue } from '#ui';

import { useT } from '#i18n';
import { Badge } from '#ui';

const HUES: Partial<Record<ReportStatus, Hue>> = { open: 'warning', upheld: 'down' };

export function ReportStatusBadge({ status }: { status: ReportStatus }): ReactElement {
  const t = useT();
  return <Badge hue={HUES[status]} label={t(`moderation.console.reports.statuses.${status}`)} />;
}
