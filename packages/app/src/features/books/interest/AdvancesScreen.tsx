import type { ReactElement } from 'react';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { interestSchema, interestTermsKind, setting } from '@tarazu/domain/books';
import { daysBetween } from '@tarazu/domain/days';
import { sumPaise } from '@tarazu/domain/money';
import { joinFacts, useT, useWords } from '#i18n';
import { router, today } from '#state';
import { EmptyState, FloatingAction, FormSheet, List, ListRow, QueryView, Screen, useForm } from '#ui';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { Initial } from '../parties/Initial';
import { BookLine, TotalsBar } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { settingOf } from '../store/reading';
import { readAdvances } from './reading';
import { TermsFields } from './TermsFields';
import { termsInWords } from './views';

const usualTermsSchema = interestSchema.pick({ terms: true });

function UsualTermsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const record = useRecord();
  const held = settingOf(useBooks().overview, interestTermsKind);
  const form = useForm({
    schema: usualTermsSchema,
    defaultValues: { terms: held ?? { per: 'month' } },
    async onSubmit({ terms }) {
      await record(setting(interestTermsKind, held, terms));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('interest.usualRate')} submitLabel={t('common.save')} onClose={onClose}>
      <TermsFields form={form} />
    </FormSheet>
  );
}

export default function AdvancesScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview, role } = useBooks();
  const mayWrite = role !== 'reader';
  const [isSettingRate, setSettingRate] = useState(false);
  const day = today();
  const query = useBooksQuery(['advances', day], (pages) => readAdvances(pages, day));
  const advances = query.data ?? [];
  const usual = settingOf(overview, interestTermsKind);

  const header = (
    <>
      {advances.length > 0 && (
        <TotalsBar
          totals={[
            { label: t('books.balance.toGet'), paise: sumPaise(advances.map(({ balance }) => balance)), tone: 'up' },
            {
              label: t('interest.notCharged'),
              paise: sumPaise(compact(advances.map(({ interest }) => interest))),
              tone: 'strong',
            },
          ]}
        />
      )}
      <ListRow
        icon="percent"
        title={t('interest.usualRate')}
        subtitle={usual ? termsInWords(words, usual) : t('interest.noRate')}
        onPress={mayWrite ? () => setSettingRate(true) : undefined}
      />
    </>
  );
  const empty = (
    <OnceFetched>
      <EmptyState icon="hand-coins" title={t('interest.emptyTitle')} message={t('interest.emptyMessage')} />
    </OnceFetched>
  );

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      floating={
        mayWrite && (
          <FloatingAction
            label={t('interest.give')}
            onPress={() => router.open('EntryForm', { type: 'payment_out' })}
          />
        )
      }
    >
      <List
        items={advances}
        keyOf={({ party }) => party.id}
        header={header}
        empty={<QueryView query={query}>{() => empty}</QueryView>}
        renderItem={({ party, balance, since, interest }) => (
          <BookLine
            leading={<Initial name={party.name} />}
            title={party.name}
            detail={joinFacts(
              party.village,

              t('interest.days', { count: daysBetween(since, day) }),
            )}
            amount={formatPaise(balance)}
            footnote={interest ? t('interest.plus', { amount: formatPaise(interest) }) : undefined}
            onPress={() => router.open(mayWrite ? 'InterestForm' : 'Party', { partyId: party.id })}
          />
        )}
      />
      {isSettingRate && <UsualTermsSheet onClose={() => setSettingRate(false)} />}
    </Screen>
  );
}
