import type { NamedMandi } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { compact, uniqBy } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { MandiSheet } from '#features/catalogue';
import { useWords } from '#i18n';
import { Chip, Row } from '#ui';

interface MandiChoiceProps {
  near: NamedMandi[];
  chosen: NamedMandi | null;
  onChange: (mandi: NamedMandi | null) => void;
}

export function MandiChoice({ near, chosen, onChange }: MandiChoiceProps): ReactElement {
  const { t, language } = useWords();
  const [isPicking, setPicking] = useState(false);
  return (
    <Row wrap role="group" aria-label={t('home.mandi')} style={{ rowGap: 0 }}>
      {uniqBy(compact([...near, chosen]), ({ id }) => id).map((mandi) => (
        <Chip
          key={mandi.id}
          label={localName(mandi, language)}
          icon={mandi.id === chosen?.id ? 'check' : undefined}
          selected={mandi.id === chosen?.id}
          onPress={() => onChange(mandi.id === chosen?.id ? null : mandi)}
        />
      ))}
      <Chip icon="search" label={t('home.otherMandi')} onPress={() => setPicking(true)} />
      <MandiSheet visible={isPicking} value={chosen?.id} onPick={onChange} onClose={() => setPicking(false)} />
    </Row>
  );
}
