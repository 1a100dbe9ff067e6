/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Commodity } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { PriceSummary } from '@tarazu/domain/prices';
import type { ComponentChildren, JSX, RenderableProps } from 'preact';
import type { Visit } from '../page';

import { compact } from 'es-toolkit';

import { daysBetween } from '@tarazu/domain/days';
import { formatPercentChange, formatRupeeChange, formatRupees } from '@tarazu/domain/format';
import { subtractRupees } from '@tarazu/domain/money';
import { LEVEL_DAYS, MAX_SEARCH_LENGTH } from '@tarazu/domain/prices';
import { hrefOf } from '../addresses';
import { CropTile } from './pictures';

export function Title({ title, subtitle, crop }: { title: string; subtitle?: string; crop?: Commodity }): JSX.Element {
  return (
    <div class="title">
      {crop && <CropTile crop={crop} size={52} />}
      <div>
        <h1>{title}</h1>
        {subtitle && <p>{subtitle}</p>}
      </div>
    </div>
  );
}

export function Section({
  id,
  title,
  hint,
  children,
}: RenderableProps<{ id?: string; title: string; hint?: string }>): JSX.Element {
  return (
    <section id={id}>
      <h2>{title}</h2>
      {hint && <p class="hint">{hint}</p>}
      {children}
    </section>
  );
}

function Move({ by, children }: RenderableProps<{ by: number }>): JSX.Element {
  return <span class={['down', 'hint', 'up'][Math.sign(by) + 1]}>{children}</span>;
}

export function Change({ change }: { change?: Rupees | null }): JSX.Element {
  return <>{!!change && <Move by={change}>{formatRupeeChange(change)}</Move>}</>;
}

export function Quote({ price, change, note }: { price: Rupees; change?: Rupees | null; note: string }): JSX.Element {
  return (
    <>
      <p class="quote">
        <b>{formatRupees(price)}</b> <Change change={change} />
      </p>
      <p class="hint">{note}</p>
    </>
  );
}

export function AgeWarning({ visit: { t, today }, date }: { visit: Visit; date: Day }): JSX.Element {
  const days = daysBetween(date, today);
  return <>{days >= LEVEL_DAYS && <p class="old">{t('pages.old', { days })}</p>}</>;
}

type Stat = [label: string, value: ComponentChildren] | false | null;

export function Stats({ stats }: { stats: Stat[] }): JSX.Element {
  return (
    <dl>
      {compact(stats).map(([label, value]) => (
        <div>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function performanceStats({ t }: Visit, performance: PriceSummary['performance']): Stat[] {
  return (['week', 'month'] as const).map((period) => {
    const percent = performance[period];
    return percent !== null && [t(`pages.over.${period}`), <Move by={percent}>{formatPercentChange(percent)}</Move>];
  });
}

export function supportStats({ t }: Visit, price: Rupees, msp: PriceSummary['msp']): Stat[] {
  if (!msp) return [];
  const gap = subtractRupees(price, msp.price);
  return [
    [t('pages.msp'), formatRupees(msp.price)],
    [t('pages.againstMsp'), <Move by={gap}>{formatRupeeChange(gap)}</Move>],
  ];
}

export function SearchForm({ visit, typed }: { visit: Visit; typed?: string }): JSX.Element {
  const { t } = visit;
  return (
    <form role="search" action={hrefOf(visit, '/search')}>
      <input
        type="search"
        name="q"
        value={typed}
        required
        maxlength={MAX_SEARCH_LENGTH}
        aria-label={t('pages.search.label')}
        placeholder={t('pages.search.label')}
      />
      <button class="button">{t('pages.search.go')}</button>
    </form>
  );
}
