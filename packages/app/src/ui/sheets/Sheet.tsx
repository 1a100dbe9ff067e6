import type { ReactElement } from 'react';
import type { SheetFrameProps } from './SheetFrame';

import { useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContext } from '@react-navigation/native';

import { ConfirmHost } from './confirm';
import { SheetFrame } from './SheetFrame';

export interface SheetProps extends SheetFrameProps {
  /** True by default, for a sheet that is only rendered while it is open. */
  visible?: boolean;
}

function OpenSheet(props: SheetFrameProps): ReactElement {
  // A tapped alert or the browser's back button can change the screen underneath.
  const navigation = useContext(NavigationContext);
  const close = useEffectEvent(props.onClose);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);
  return <SheetFrame {...props} above={<ConfirmHost />} />;
}

/** Its children exist only while it is open, so their state starts afresh each time. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...rest} /> : null;
}
