import type { PanelFilter } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { CommodityChip } from '#features/catalogue';
import { useT } from '#i18n';
import { useIsOrgAdmin, useOrganisation } from '#queries/organisations';
import { PickerChip } from '#ui';

export interface FilteredTabProps {
  filter: PanelFilter;
  onFilter: (filter: PanelFilter) => void;
}

/** Chips for a `ChipBar`. */
export function PanelFilters({ filter, onFilter }: FilteredTabProps): ReactElement {
  const t = useT();
  const isAdmin = useIsOrgAdmin();
  const members = useOrganisation().data?.members ?? [];
  return (
    <>
      <CommodityChip value={filter.commodityId} onChange={(commodityId) => onFilter({ ...filter, commodityId })} />
      {isAdmin && (
        <PickerChip
          label={t('organisations.member')}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.memberId}
          otherLabel={t('organisations.formerMember')}
          onChange={(memberId) => onFilter({ ...filter, memberId })}
        />
      )}
    </>
  );
}
