import type { AlertKind } from '@tarazu/domain/alerts';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { listAdminIds } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';

export async function alertAdmins<Params>(
  platform: Platform,
  tx: Transaction,
  kind: AlertKind<Params>,
  params: Params,
  actorId?: string,
): Promise<void> {
  await raiseAlerts(platform, tx, kind, [{ to: await listAdminIds(tx), params, actorId }]);
}
