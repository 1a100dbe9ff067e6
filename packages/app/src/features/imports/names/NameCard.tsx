import type { FileName, NameTarget } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { compact, uniqBy } from 'es-toolkit';

import { columnName } from '@tarazu/domain/imports';
import { stateName } from '@tarazu/domain/places';
import { MAX_VARIETY_LENGTH } from '@tarazu/domain/prices';
import { isAdmin } from '#features';
import { CommoditySheet, MandiSheet, StateSheet, useFullName, usePlaceName } from '#features/catalogue';
import { joinFacts, useLanguage, useT } from '#i18n';
import { router, useUser } from '#state';
import { Badge, Checkbox, Chip, Divider, Input, Row, Stack, Text } from '#ui';
import { counted } from '../wording';

/** What is to become of a name. */
export type NamePick = { target: NameTarget; variety: string } | 'skip' | 'undecided';

interface NameCardProps {
  name: FileName;
  pick: NamePick;
  onChange: (pick: NamePick) => void;
}

/** As in "YEOLA (UNHALI)" and "CHILLI-TEJA". */
const MAY_HOLD_VARIETY = /[(-]/;

function TargetSheet({
  name,
  onPick,
  onClose,
}: {
  name: FileName;
  onPick: (target: NameTarget) => void;
  onClose: () => void;
}): ReactElement {
  const sheet = { title: name.written, onClose };
  if (name.kind === 'commodity') return <CommoditySheet {...sheet} onPick={onPick} />;
  if (name.kind === 'mandi') return <MandiSheet {...sheet} state={name.state} onPick={onPick} />;
  return (
    <StateSheet {...sheet} onPick={(state) => onPick({ id: state, name: state, nameHi: stateName(state, 'hi') })} />
  );
}

function openEditor({ kind, written: name, state, district }: FileName): void {
  if (kind === 'mandi') router.open('MandiEditor', { name, state, district });
  else router.open('CommodityEditor', { name });
}

export function NameCard({ name, pick, onChange }: NameCardProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const placeName = usePlaceName();
  const fullName = useFullName();
  const mayCreate = isAdmin(useUser()) && name.kind !== 'state' && name.decision === 'none';
  const [isSearching, setSearching] = useState(false);

  const mapped = typeof pick === 'object' ? pick : undefined;
  const targets = uniqBy(compact([...name.suggestions, name.target, mapped?.target]), ({ id }) => id);
  const map = (target: NameTarget): void => onChange({ target, variety: mapped?.variety ?? '' });

  return (
    <>
      <Stack padded gap="xs" role="group" aria-label={name.written}>
        <Row>
          <Text bold grow>
            {name.written}
          </Text>
          {name.decision === 'create' && pick === 'undecided' && (
            <Badge label={t('imports.names.willBeAdded')} hue="accent" />
          )}
        </Row>
        <Text variant="caption">
          {joinFacts(
            columnName(name.kind, language),
            placeName(name.state, name.district),
            t('imports.rowCount', counted(name.rows)),
          )}
        </Text>
        {targets.map((target) => (
          <Checkbox
            key={target.id}
            label={fullName(target.state === name.state ? { ...target, state: undefined } : target)}
            value={target.id === mapped?.target.id}
            onChange={(isChosen) => (isChosen ? map(target) : onChange('undecided'))}
          />
        ))}
        <Row wrap>
          <Chip icon="search" label={t('common.search')} onPress={() => setSearching(true)} />
          <Chip
            icon="ban"
            label={t('imports.names.skip')}
            selected={pick === 'skip'}
            onPress={() => onChange(pick === 'skip' ? 'undecided' : 'skip')}
          />
          {mayCreate && <Chip icon="plus" label={t('common.add')} onPress={() => openEditor(name)} />}
        </Row>
        {mapped && name.kind !== 'state' && MAY_HOLD_VARIETY.test(name.written) && (
          <>
            <Text variant="caption">{t('imports.names.variety')}</Text>
            <Input
              label={t('imports.names.variety')}
              maxLength={MAX_VARIETY_LENGTH}
              value={mapped.variety}
              onChangeText={(variety) => onChange({ ...mapped, variety })}
            />
          </>
        )}
      </Stack>
      <Divider />
      {isSearching && <TargetSheet name={name} onPick={map} onClose={() => setSearching(false)} />}
    </>
  );
}
