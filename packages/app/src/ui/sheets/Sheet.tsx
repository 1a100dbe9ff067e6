import type { ReactElement } from 'react';
import type { SheetFrameProps } from './SheetFrame';

import { ConfirmHost } from './confirm';
import { SheetFrame } from './SheetFrame';

export interface SheetProps extends SheetFrameProps {
  /** True by default, for a sheet that is only rendered while it is open. */
  visible?: boolean;
}

/** Its children exist only while it is open, so their state starts afresh each time. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactElement | null {
  return visible ? <SheetFrame {...rest} above={<ConfirmHost />} /> : null;
}
