import type { ReactElement, RefObject } from 'react';
import type { HostInstance, ScrollViewProps, View } from 'react-native';

import { createContext, useCallback, useContext, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

const ROOM_FOR_LABEL = 56;

const RevealContext = createContext<((control: HostInstance) => void) | undefined>(undefined);

/** The scrolling body of a screen or a sheet. Its buttons take the first tap while the keyboard is open. */
export function Scroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const reveal = useCallback((control: HostInstance) => {
    control.measureLayout(content.current, (_left, top) => scroller.current?.scrollTo({ y: top - ROOM_FOR_LABEL }));
  }, []);
  return (
    <RevealContext value={Platform.OS === 'web' ? undefined : reveal}>
      <ScrollView {...props} ref={scroller} innerViewRef={content} tabIndex={0} keyboardShouldPersistTaps="handled" />
    </RevealContext>
  );
}

/** Makes focusing a control scroll to it. A browser does so by itself, but on a phone only a text box takes the focus. */
export function useRevealingRef(
  ref: (control: Pick<HostInstance, 'focus'> | null) => void,
): (control: HostInstance | null) => void {
  const reveal = useContext(RevealContext);
  return useCallback(
    (control) => {
      if (!control || !reveal) return ref(control);
      ref({
        focus() {
          reveal(control);
          control.focus();
        },
      });
    },
    [ref, reveal],
  );
}
