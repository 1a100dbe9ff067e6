import type { Letterhead, Stored } from '@tarazu/domain/books';
import type { Firm } from '@tarazu/domain/papers';

import { letterheadKind } from '@tarazu/domain/books';
import { useBooks } from '../hooks';
import { useCurrentBook } from '../members/choice';
import { settingOf } from '../store/reading';

export function useLetterhead(): Stored<Letterhead> | undefined {
  return settingOf(useBooks().overview, letterheadKind);
}

export function useFirm(): Firm {
  const letterhead = useLetterhead();
  const { name } = useCurrentBook();
  return { ...letterhead, firmName: letterhead?.firmName || name };
}
