import type { CommodityQuery } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';

import { useT } from '../../../i18n';
import { Badge, Chip } from '../../../ui';

export type ListStatus = CommodityQuery['status'];

interface StatusChipsProps {
  /** What an incomplete entry lacks. */
  incompleteLabel: string;
  value: ListStatus;
  onChange: (status: ListStatus) => void;
}

export function StatusChips({ incompleteLabel, value, onChange }: StatusChipsProps): ReactElement {
  const t = useT();
  const chip = (status: ListStatus, label: string): ReactElement => (
    <Chip label={label} selected={value === status} onPress={() => onChange(value === status ? 'all' : status)} />
  );
  return (
    <>
      {chip('incomplete', incompleteLabel)}
      {chip('inactive', t('catalogue.inactive'))}
    </>
  );
}

export function StatusBadge({ active, lacks }: { active: boolean; lacks: string | false }): ReactElement | null {
  const t = useT();
  if (!active) return <Badge label={t('catalogue.inactive')} />;
  return lacks ? <Badge label={lacks} hue="warning" /> : null;
}
