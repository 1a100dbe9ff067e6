/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Commodity } from '@tarazu/domain/catalogue';
import type { JSX } from 'preact';

import {
  Apple,
  Banana,
  Bean,
  Carrot,
  Cherry,
  Citrus,
  Coffee,
  Droplet,
  Egg,
  Fish,
  Flower,
  Grape,
  LeafyGreen,
  Milk,
  Nut,
  Sprout,
  TreeDeciduous,
  Wheat,
} from 'lucide';
import { createElement } from 'preact';

import { cropPicture, LOGO } from '@tarazu/domain/look';

const CROP_ICONS = {
  apple: Apple,
  banana: Banana,
  bean: Bean,
  carrot: Carrot,
  cherry: Cherry,
  citrus: Citrus,
  coffee: Coffee,
  droplet: Droplet,
  egg: Egg,
  fish: Fish,
  flower: Flower,
  grape: Grape,
  leaves: LeafyGreen,
  milk: Milk,
  nut: Nut,
  sprout: Sprout,
  tree: TreeDeciduous,
  wheat: Wheat,
};

const ROUNDED = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' } as const;

/** `x` and `y` place a picture inside another drawing. */
interface Placed {
  size: number;
  x?: number;
  y?: number;
}

export function Logo({ size, ...place }: Placed): JSX.Element {
  const { side, cornerRadius, ground, ink, lines, solids } = LOGO;
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      aria-hidden="true"
      width={size}
      height={size}
      viewBox={`0 0 ${side} ${side}`}
      {...ROUNDED}
      {...place}
    >
      <rect width={side} height={side} rx={cornerRadius} fill={ground} />
      {lines.map(({ path, width }) => (
        <path d={path} fill="none" stroke={ink} stroke-width={width} />
      ))}
      {solids.map(({ path, colour }) => (
        <path d={path} fill={colour} />
      ))}
    </svg>
  );
}

/** In a page its colour comes from the style sheet, which knows the reader's theme. */
export function CropTile({ crop, size, ...rest }: Placed & { crop: Commodity; color?: string }): JSX.Element {
  const picture = cropPicture(CROP_ICONS, crop.name, crop.category);
  return (
    <svg aria-hidden="true" class={crop.category} width={size} height={size} viewBox="-6 -6 36 36" {...rest}>
      <rect x={-6} y={-6} width={36} height={36} rx={6} fill="currentColor" opacity={0.14} />
      <g fill="none" stroke="currentColor" stroke-width={1.6} {...ROUNDED}>
        {typeof picture === 'string' ? (
          <path d={picture} />
        ) : (
          picture.map(([tag, attributes]) => createElement(tag, { ...attributes }))
        )}
      </g>
    </svg>
  );
}
