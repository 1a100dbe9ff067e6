// Not the phone's library, which would bring all of Animated into the first load.
import type { ReactElement } from 'react';

import { useEffect, useId } from 'react';
import { useStore } from '@nanostores/react';
import { without } from 'es-toolkit';
import { atom } from 'nanostores';
import { StyleSheet } from 'react-native';

import { RisingView } from '../motion';

const $card = atom<ReactElement | null>(null);
const $outlets = atom<string[]>([]);
let hiding: ReturnType<typeof setTimeout> | undefined;

export function showToast(card: ReactElement, milliseconds: number): void {
  $card.set(card);
  clearTimeout(hiding);
  hiding = setTimeout(() => $card.set(null), milliseconds);
}

export function ToastOutlet({ top }: { top: number }): ReactElement | null {
  const id = useId();
  const card = useStore($card);
  const isLast = useStore($outlets).at(-1) === id;
  useEffect(() => {
    $outlets.set([...$outlets.get(), id]);
    return () => $outlets.set(without($outlets.get(), id));
  }, [id]);
  return card && isLast ? <RisingView style={[styles.outlet, { top }]}>{card}</RisingView> : null;
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
});
