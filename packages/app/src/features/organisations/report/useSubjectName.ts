import type { TurnoverRow } from '@tarazu/domain/organisations';

import { useT } from '../../../i18n';
import { useCommodityName } from '../../catalogue';

/** Names what a row is about: its member if it has one, else its commodity. */
export function useSubjectName(): (row: TurnoverRow) => string {
  const t = useT();
  const commodityName = useCommodityName();
  return ({ commodityId, memberId, memberName }) =>
    commodityId && !memberId ? commodityName(commodityId) : (memberName ?? t('common.deletedUser'));
}
