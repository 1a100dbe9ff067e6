import qrcode from 'qrcode-generator';

/** A scanner needs this many blank squares around a code. */
const QUIET_ZONE = 4;

/** A QR code as one SVG path, in a square of `side` units that includes its blank border. */
export function qrOutline(text: string): { path: string; side: number } {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();

  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      const start = column;
      while (column < count && code.isDark(row, column)) column++;
      if (column > start) path += `M${start + QUIET_ZONE} ${row + QUIET_ZONE}h${column - start}v1h${start - column}z`;
    }
  }
  return { path, side: count + 2 * QUIET_ZONE };
}
