import type { ReactElement } from 'react';

import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO } from '@tarazu/domain/look';

export function Logo({ size }: { size: number }): ReactElement {
  const { side, cornerRadius, ground, ink, lines, solids } = LOGO;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${side} ${side}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={side} height={side} rx={cornerRadius} fill={ground} />
      {lines.map(({ path, width }) => (
        <Path key={path} d={path} fill="none" stroke={ink} strokeWidth={width} />
      ))}
      {solids.map(({ path, colour }) => (
        <Path key={path} d={path} fill={colour} />
      ))}
    </Svg>
  );
}
