import type { LotFields } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';
import { compact, uniq } from 'es-toolkit';

import { lotKind, paperNumber } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { today } from '#state';
import { Divider, useIsWide } from '#ui';
import { useBooks, useBooksQuery, useFormStart } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { Found } from '../shared/Found';
import { DayTotals } from './DayTotals';
import { soldOn, valuesAfter, valuesOf } from './formValues';
import { LotForm } from './LotForm';
import { LotTable } from './LotLines';
import { slipPaper } from './papers';
import { readRecentLots } from './reading';

const LOTS_IN_VIEW = 8;

export default function LotFormScreen({ params: { lotId, changeId, to } }: ScreenProps<'LotForm'>): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const { overview } = useBooks();
  const [last, setLast] = useState<LotFields & { id: string }>();
  const day = last?.date ?? today();

  const start = useFormStart(
    lotKind,
    { id: lotId, changeId },
    async (pages) => (await readRecentLots(pages, day))[0] ?? {},
  );
  const { data: recent = [] } = useBooksQuery(['recentLots', day], (pages) => readRecentLots(pages, day));
  const ofDay = recent.filter(({ date }) => date === day);
  const saved = ofDay.find(({ id }) => id === last?.id);
  const recentBuyerIds = uniq(compact(recent.flatMap(({ sales }) => sales.map(({ buyerId }) => buyerId))));

  return (
    <Found query={start}>
      {({ record, refused, fields }) => {
        const shared = { record, refused, recentBuyerIds, onNext: setLast };
        if (record || refused) {
          const lot = fields as LotFields;
          const values = valuesOf(overview, to === 'price' ? soldOn(today(), lot) : lot);
          const subtitle = record && t('lots.numbered', { number: paperNumber(record) });
          return <LotForm {...shared} fields={lot} values={values} subtitle={subtitle} />;
        }
        return (
          <LotForm
            key={last?.id}
            {...shared}
            fields={last ?? fields}
            values={valuesAfter(overview, last ?? fields, day)}
            subtitle={saved && t('lots.form.saved', { number: paperNumber(saved) })}
            actions={
              saved && (
                <PaperButton
                  compact
                  variant="plain"
                  label={t('lots.form.lastSlip')}
                  describe={(words) => slipPaper(words, overview, saved)}
                />
              )
            }
          >
            {isWide && ofDay.length > 0 && (
              <>
                <Divider />
                <DayTotals lots={ofDay} />
                <LotTable lots={ofDay.slice(0, LOTS_IN_VIEW)} />
              </>
            )}
          </LotForm>
        );
      }}
    </Found>
  );
}
