import type { Day } from '@tarazu/domain/days';
import type { PriceFilters } from '#queries/prices';

import { useState } from 'react';
import { useStore } from '@nanostores/react';

import { useDebounced } from '#ui';
import { $priceFilters } from './filters';

export interface ListChoices {
  typed: string;
  onType: (text: string) => void;
  /** What was typed, once the typing has paused. */
  search: string;
  filters: PriceFilters;
  onFilters: (filters: PriceFilters) => void;
  day: Day | undefined;
  onDay: (day: Day | undefined) => void;
  isNarrowed: boolean;
  clear: () => void;
}

/** A search starts with no filters, so that last week's cannot hide what is typed. They return when it is cleared. */
export function useListChoices(): ListChoices {
  const remembered = useStore($priceFilters);
  const [ofSearch, setOfSearch] = useState<PriceFilters>({});
  const [typed, setTyped] = useState('');
  const [day, onDay] = useState<Day>();
  const search = useDebounced(typed.trim());
  const filters = search ? ofSearch : remembered;

  function onType(text: string): void {
    setTyped(text);
    if (!text.trim()) setOfSearch({});
  }

  return {
    typed,
    onType,
    search,
    filters,
    onFilters: search ? setOfSearch : $priceFilters.set,
    day,
    onDay,
    isNarrowed: !!search || Object.values(filters).some(Boolean),
    clear() {
      onType('');
      $priceFilters.set({});
    },
  };
}
