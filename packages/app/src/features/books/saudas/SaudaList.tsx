import type { Sauda } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { PeriodProps } from '#ui';
import type { Shown } from '../store/pages';

import { memo, useCallback } from 'react';
import { isEqual } from 'es-toolkit';

import { balanceTotals, brokerageAmount, paperNumber, SAUDA_SIDES } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { sumPaise } from '@tarazu/domain/money';
import { useT, useWords } from '#i18n';
import { router } from '#state';
import { Chip, ChipBar, EmptyState } from '#ui';
import { useBooks } from '../hooks';
import { DayBook } from '../shared/DayBook';
import { BookLine } from '../shared/Lines';
import { formatPaise, goodsInWords } from '../shared/words';
import { readSaudas } from '../store/reading';
import { searchedTextOf, sideNames } from './facts';

function bothBrokerages(sauda: Sauda): Paise {
  return sumPaise(SAUDA_SIDES.map((side) => brokerageAmount(sauda, side)));
}

const SaudaLine = memo(function SaudaLine({ sauda, ...names }: { sauda: Shown<Sauda>; seller: string; buyer: string }) {
  const words = useWords();
  const { t, language } = words;
  return (
    <BookLine
      title={t('books.saudas.between', names)}
      detail={`${localName(sauda.commodity, language)} · ${goodsInWords(words, { ...sauda, bags: null })}`}
      amount={formatPaise(bothBrokerages(sauda))}
      footnote={t('books.saudas.numbered', { number: paperNumber(sauda) })}
      pending={sauda.pending}
      voided={sauda.voided}
      onPress={() => router.open('Sauda', { saudaId: sauda.id })}
    />
  );
}, isEqual);

export function SaudaList(props: PeriodProps): ReactElement {
  const t = useT();
  const { parties, accounts, lastNumbers } = useBooks().overview;
  const searchedText = useCallback((sauda: Sauda) => searchedTextOf(parties, sauda), [parties]);
  const due = balanceTotals(Object.values(accounts).map(({ brokerage }) => brokerage.due)).toGet;

  return (
    <DayBook
      {...props}
      name="saudas"
      read={readSaudas}
      searchedText={searchedText}
      dayTotal={(saudas) =>
        `${t('books.brokerage.title')} ${formatPaise(sumPaise(saudas.filter(({ voided }) => !voided).map(bothBrokerages)))}`
      }
      renderLine={(sauda) => <SaudaLine sauda={sauda} {...sideNames(parties, sauda)} />}
      header={
        !!lastNumbers.sauda && (
          <ChipBar>
            <Chip
              label={t('brokerage.dueAmount', { amount: formatPaise(due) })}
              onPress={() => router.open('Brokerage')}
            />
            <Chip label={t('brokerage.pending.title')} onPress={() => router.open('PendingSaudas')} />
          </ChipBar>
        )
      }
      empty={
        <EmptyState
          icon="handshake"
          title={t(props.range.from ? 'books.saudas.emptyTitle' : 'books.saudas.none')}
          message={t('books.saudas.emptyMessage')}
        />
      }
    />
  );
}
