import type { Ref } from 'react';
import type { ModalProps } from 'react-native';

import { useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';

export interface SheetHandle {
  /** For a choice that closes the sheet: takes the sheet off the screen, and only then acts. */
  leave: (act: () => void) => void;
}

/** iOS opens the camera, the share sheet or another sheet from whatever is on top, and loses it if that is closing. */
export function useExit(ref: Ref<SheetHandle> | undefined): Pick<ModalProps, 'visible' | 'onDismiss'> {
  const [waiting, setWaiting] = useState<{ act: () => void }>();
  useImperativeHandle(ref, () => ({ leave: (act) => (Platform.OS === 'ios' ? setWaiting({ act }) : act()) }), []);
  return {
    visible: !waiting,
    onDismiss() {
      setWaiting(undefined);
      waiting?.act();
    },
  };
}
