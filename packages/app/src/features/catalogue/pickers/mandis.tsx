import type { Mandi } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ChipProps, Choices, SheetProps } from './Picker';

import { localName } from '@tarazu/domain/catalogue';
import { stateField } from '@tarazu/domain/places';
import { api, json, queryClient } from '#api';
import { useLanguage, useT } from '#i18n';
import { useUser } from '#state';
import { usePlaceName } from '../places';
import { CATALOGUE_KEY, mandiKey, useMandi } from '../queries';
import { ChoicesChip, ChoicesSheet } from './Picker';

export interface MandiScope {
  state?: string | null;
  /** Offers only the mandis that have a price for it. */
  commodityId?: string | null;
}

const MANDIS_OFFERED = 100;

export function useMandiChoices(value: string | null | undefined, { state, commodityId }: MandiScope): Choices<Mandi> {
  const t = useT();
  const language = useLanguage();
  const user = useUser();
  const placeName = usePlaceName();
  const chosen = useMandi(value);
  const scope = {
    state: stateField.safeParse(state).data,
    commodityId: commodityId ?? undefined,
    nearState: stateField.safeParse(user.state).data,
    nearDistrict: user.district ?? undefined,
  };

  return {
    label: t('catalogue.mandi'),
    allLabel: t('catalogue.allMandis'),
    searchLabel: t('catalogue.searchMandis'),
    options: {
      queryKey: [...CATALOGUE_KEY, 'mandi-options', scope, language],
      async load(q, signal) {
        const { items } = await json(
          api.mandis.$get({ query: { ...scope, q, limit: MANDIS_OFFERED } }, { init: { signal } }),
        );
        return items.map((record) => ({
          record,
          value: record.id,
          label: localName(record, language),
          hint: placeName(record.state, record.district),
        }));
      },
    },
    valueLabel: chosen && localName(chosen, language),
    remember: (mandi) => queryClient.setQueryData(mandiKey(mandi.id), mandi),
  };
}

export function MandiSheet({ state, commodityId, ...sheet }: SheetProps<Mandi> & MandiScope): ReactElement {
  return <ChoicesSheet {...sheet} choices={useMandiChoices(sheet.value, { state, commodityId })} />;
}

export function MandiChip({ state, commodityId, onChange, ...chip }: ChipProps<string> & MandiScope): ReactElement {
  const choices = useMandiChoices(chip.value, { state, commodityId });
  return <ChoicesChip {...chip} choices={choices} onChange={(picked) => onChange(picked?.id)} />;
}
