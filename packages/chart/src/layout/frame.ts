/** Where the parts of the chart lie, in points. The plot starts at the top left corner. */
export interface Frame {
  width: number;
  height: number;
  pixelRatio: number;
  /** The value axis is to the right of this. */
  plotRight: number;
  /** The day axis is below this. */
  plotBottom: number;
  /** The width over which the viewport's days are spread. */
  daysWidth: number;
  /** Where the highest and the lowest value in view are drawn. */
  linesTop: number;
  linesBottom: number;
  barsHeight: number;
  /** How far the plot is drawn beyond each side of the view, ready for a pan. */
  overscan: number;
  panoramaWidth: number;
}

export const FONT_SIZE = 12;
export const TAG_HEIGHT = 18;
export const TAG_PADDING = 5;

const DAY_AXIS_HEIGHT = 24;
const CHARACTER_WIDTH = 6.5;
const MIN_AXIS_CHARACTERS = 6;
const OVERSCAN_SHARE = 0.4;
const BARS_SHARE = 0.2;
export const LINES_MARGIN = 18;
/** Keeps the newest point's dot clear of the axis. */
const END_MARGIN = 5;

export function layOutFrame(
  size: Pick<Frame, 'width' | 'height' | 'pixelRatio'>,
  longestLabel: string,
  hasBars: boolean,
): Frame {
  const axisWidth = Math.max(longestLabel.length, MIN_AXIS_CHARACTERS) * CHARACTER_WIDTH + 2 * TAG_PADDING;
  const plotRight = Math.floor(size.width - axisWidth);
  const plotBottom = Math.floor(size.height - DAY_AXIS_HEIGHT);
  const barsHeight = hasBars ? plotBottom * BARS_SHARE : 0;
  const overscan = Math.round(plotRight * OVERSCAN_SHARE);
  return {
    ...size,
    plotRight,
    plotBottom,
    daysWidth: plotRight - END_MARGIN,
    linesTop: LINES_MARGIN,
    linesBottom: plotBottom - barsHeight - LINES_MARGIN,
    barsHeight,
    overscan,
    panoramaWidth: plotRight + 2 * overscan,
  };
}
