/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Commodity } from '@tarazu/domain/catalogue';
import type { Rupees } from '@tarazu/domain/money';
import type { ComponentChildren } from 'preact';
import type { Visit } from '../page';
import type { Card, Rate, Trend } from './card';
import type { Lettering } from './lettering';

import { renderToString } from 'preact-render-to-string';

import { formatRupeeChange, formatRupees } from '@tarazu/domain/format';
import { GROUP_COLORS, THEMES } from '@tarazu/domain/look';
import { perPlatform } from '#platform';
import { CropTile, Logo } from '../parts/pictures';
import { CARD_HEIGHT, CARD_WIDTH, ROWS_IN_A_CARD } from './card';
import { loadLettering } from './lettering';

const { colors, tones } = THEMES.dark;
const LEFT = 64;
const RIGHT = CARD_WIDTH - LEFT;
const BODY_TOP = 196;
const ROW_HEIGHT = 84;
const FOOT_HEIGHT = 96;
const CHANGE_COLUMN = 200;
const TREND = { left: 720, top: 250, height: 200, floor: 490 };
/** A taller card is drawn smaller, to stay under 100 kB. */
const MAX_HEIGHT = 960;
/** Enough for smooth edges on flat colours, and a third of the bytes. */
const PALETTE_SIZE = 128;

/** Loaded at the first picture, so that a server which draws none never pays for them. */
const toolsOf = perPlatform(({ layout }) => Promise.all([loadLettering(layout.fonts), import('sharp')]));

function tile(crop: Commodity, y: number, size: number): ComponentChildren {
  return <CropTile crop={crop} size={size} x={LEFT} y={y} color={GROUP_COLORS.dark[crop.category]} />;
}

function changeMark(
  { write }: Lettering,
  change: Rupees,
  x: number,
  baseline: number,
  size: number,
): ComponentChildren {
  const color = change > 0 ? tones.up : tones.down;
  const side = size * 0.56;
  const [base, rise] = change > 0 ? [baseline - size * 0.06, -side] : [baseline - size * 0.06 - side, side];
  return (
    <>
      <path d={`M${x} ${base}h${side}l${-side / 2} ${rise}z`} fill={color} />
      {write(formatRupeeChange(change), x + size * 0.8, baseline, { size, color, bold: true })}
    </>
  );
}

function heading({ write }: Lettering, { title, subtitle, crop }: Card): ComponentChildren {
  const x = crop ? LEFT + 144 : LEFT;
  const maxWidth = RIGHT - x;
  return (
    <>
      {crop && tile(crop, 52, 116)}
      {write(title, x, 106, { size: 58, color: tones.strong, bold: true, maxWidth })}
      {write(subtitle, x, 162, { size: 33, color: tones.muted, maxWidth })}
    </>
  );
}

function trendLine({ days, values }: Trend): ComponentChildren {
  const [first = 0, last = 0] = [days[0], days.at(-1)];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, at) => [
    TREND.left + (((days[at] ?? 0) - first) / (last - first)) * (RIGHT - TREND.left),
    TREND.top + (high === low ? 0.5 : (high - value) / (high - low)) * TREND.height,
  ]);
  const line = `M${points.join('L')}`;
  const [cx, cy] = points.at(-1) ?? [];
  return (
    <>
      <path d={`${line}V${TREND.floor}H${TREND.left}z`} fill={colors.accent} opacity={0.14} />
      <path d={line} fill="none" stroke={tones.accent} stroke-width={5} stroke-linejoin="round" />
      <circle cx={cx} cy={cy} r={10} fill={tones.accent} />
    </>
  );
}

function largeFigure(
  lettering: Lettering,
  { price, change, note = '' }: NonNullable<Card['figure']>,
  trend?: Trend,
): ComponentChildren {
  const { write, widthOf } = lettering;
  const hasTrend = trend && trend.days.length > 1;
  const maxWidth = (hasTrend ? TREND.left - 40 : RIGHT) - LEFT;
  const largest = { size: 164, color: tones.strong, bold: true };
  const size = largest.size * Math.min(1, maxWidth / widthOf(formatRupees(price), largest));
  const baseline = change ? 352 : 380;
  return (
    <>
      {write(formatRupees(price), LEFT, baseline, { ...largest, size })}
      {!!change && changeMark(lettering, change, LEFT + 6, 432, 54)}
      {write(note, LEFT + 4, change ? 492 : 456, { size: 34, color: tones.muted, maxWidth })}
      {hasTrend && trendLine(trend)}
    </>
  );
}

function rateRow(
  lettering: Lettering,
  { label, note = '', crop, price, change }: Rate,
  top: number,
  priceEnd: number,
): ComponentChildren {
  const { write, widthOf } = lettering;
  const baseline = top + 57;
  const figure = { size: 46, color: tones.strong, bold: true, alignsRight: true };
  const x = crop ? LEFT + 78 : LEFT;
  const room = priceEnd - widthOf(formatRupees(price), figure) - 24 - x;
  const name = { size: 40, color: tones.strong, bold: true, maxWidth: note ? room * 0.65 : room };
  const indent = Math.min(widthOf(label, name), name.maxWidth) + 18;
  return (
    <>
      <rect x={LEFT} y={top} width={RIGHT - LEFT} height={2} fill={colors.raised} />
      {crop && tile(crop, top + 14, 58)}
      {write(label, x, baseline, name)}
      {write(note, x + indent, baseline, { size: 29, color: tones.muted, maxWidth: room - indent })}
      {write(formatRupees(price), priceEnd, baseline, figure)}
      {!!change && changeMark(lettering, change, priceEnd + 36, baseline - 2, 34)}
    </>
  );
}

function body(lettering: Lettering, { figure, trend, rates, text = '' }: Card): ComponentChildren {
  if (figure) return largeFigure(lettering, figure, trend);
  if (rates) {
    const priceEnd = rates.some(({ change }) => change) ? RIGHT - CHANGE_COLUMN : RIGHT;
    return rates.map((rate, index) => rateRow(lettering, rate, BODY_TOP + index * ROW_HEIGHT, priceEnd));
  }
  const style = { size: 60, color: tones.strong, maxWidth: RIGHT - LEFT };
  return lettering.wrap(text, 3, style).map((line, index) => lettering.write(line, LEFT, 290 + index * 90, style));
}

function foot({ write }: Lettering, { t, platform }: Visit, { leftOut }: Card, top: number): ComponentChildren {
  const site = new URL(platform.settings.PUBLIC_URL).host;
  const where = leftOut ? t('pages.moreAt', { number: leftOut, site }) : site;
  return (
    <>
      <rect y={top} width={CARD_WIDTH} height={FOOT_HEIGHT} fill={THEMES.light.colors.accent} />
      <Logo size={84} x={LEFT - 12} y={top + 8} />
      {write(t('app.name'), LEFT + 80, top + 62, { size: 42, color: tones.strong, bold: true })}
      {write(where, RIGHT, top + 60, { size: 32, color: tones.strong, alignsRight: true, maxWidth: 760 })}
    </>
  );
}

export async function drawCard(visit: Visit, card: Card): Promise<Buffer> {
  const [lettering, { default: sharp }] = await toolsOf(visit.platform);
  const height = CARD_HEIGHT + Math.max(0, (card.rates?.length ?? 0) - ROWS_IN_A_CARD) * ROW_HEIGHT;
  const scale = Math.min(1, MAX_HEIGHT / height);
  const drawing = (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={CARD_WIDTH * scale}
      height={height * scale}
      viewBox={`0 0 ${CARD_WIDTH} ${height}`}
    >
      <rect width={CARD_WIDTH} height={height} fill={colors.background} />
      {heading(lettering, card)}
      {body(lettering, card)}
      {foot(lettering, visit, card, height - FOOT_HEIGHT)}
    </svg>
  );
  return sharp(Buffer.from(renderToString(drawing)))
    .png({ colours: PALETTE_SIZE, effort: 1, dither: 0 })
    .toBuffer();
}
