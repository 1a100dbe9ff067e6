import type { TurnoverRow } from '@tarazu/domain/organisations';

import { useCommodityName } from '#features/catalogue';
import { useT } from '#i18n';

/** Names what a row is about: its member if it has one, else its commodity. */
export function useSubjectName(): (row: TurnoverRow) => string {
  const t = useT();
  const commodityName = useCommodityName();
  return ({ commodityId, memberId, memberName }) =>
    commodityId && !memberId ? commodityName(commodityId) : (memberName ?? t('common.deletedUser'));
}
