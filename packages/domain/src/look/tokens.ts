/** A colour that carries meaning. */
export type Hue = 'accent' | 'up' | 'down' | 'buy' | 'sell' | 'warning';
/** A colour for text and icons. */
export type Tone = Hue | 'strong' | 'muted';

interface Palette extends Record<Hue, string> {
  background: string;
  strong: string;
  text: string;
  grid: string;
  hairline: string;
  /** Text on a surface filled with a hue. */
  onFill: string;
}

export interface Theme {
  name: 'dark' | 'light';
  colors: Palette & {
    /** Fields, cards and table heads. */
    surface: string;
    /** Tracks, skeletons and whatever lies on `surface`. */
    raised: string;
    /** The edge of a field or a box to tick, at 3:1 against the background. */
    outline: string;
    hovered: string;
    pressed: string;
    scrim: string;
  };
  /** Each reads at 4.5:1 on the background, on both surfaces and on a tint. */
  tones: Record<Tone, string>;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;
export const radius = { chip: 4, control: 6, sheet: 10 } as const;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.45;

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** A see-through wash of a `#rrggbb` colour. */
export function tint(color: string, opacity = 0.14): string {
  return color + toHexByte(opacity * 255);
}

/** The `#rrggbb` colour that lies that share of the way from one to the other. */
export function mix(from: string, to: string, share: number): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  return `#${[1, 3, 5].map((at) => toHexByte(channel(from, at) * (1 - share) + channel(to, at) * share)).join('')}`;
}

function deriveTheme(name: Theme['name'], palette: Palette, readableTones: Partial<Theme['tones']>): Theme {
  const { background, strong, text, accent, up, down, buy, sell, warning } = palette;
  return {
    name,
    colors: {
      ...palette,
      surface: mix(background, text, 0.06),
      raised: mix(background, text, 0.14),
      outline: mix(background, text, name === 'dark' ? 0.55 : 0.78),
      hovered: tint(strong, 0.04),
      pressed: tint(strong, 0.1),
      scrim: tint('#000000', 0.6),
    },
    tones: { strong, muted: text, accent, up, down, buy, sell, warning, ...readableTones },
  };
}

export const THEMES: Record<Theme['name'], Theme> = {
  dark: deriveTheme(
    'dark',
    {
      background: '#16171a',
      strong: '#f4f4f5',
      text: '#adb1b8',
      grid: '#202124',
      hairline: tint('#ffffff', 0.1),
      onFill: '#0b0f0c',
      accent: '#3ba55d',
      up: '#0ecb81',
      down: '#f6465d',
      buy: '#0ba7da',
      sell: '#fa6b67',
      warning: '#f97316',
    },
    { accent: '#4dba70', down: '#ff6f81' },
  ),
  light: deriveTheme(
    'light',
    {
      background: '#ffffff',
      strong: '#18181b',
      text: '#71717a',
      grid: tint('#18181b', 0.08),
      hairline: tint('#18181b', 0.08),
      onFill: '#ffffff',
      accent: '#1f7a3f',
      up: '#0b7a53',
      down: '#c8233f',
      buy: '#07739a',
      sell: '#c2372f',
      warning: '#c2410c',
    },
    {
      muted: '#5f5f68',
      accent: '#1b7039',
      up: '#09704c',
      down: '#bc1f3a',
      buy: '#066a8e',
      sell: '#b53129',
      warning: '#b13a09',
    },
  ),
};
