import type { ReactElement } from 'react';

import { useEffect, useId } from 'react';
import { useStore } from '@nanostores/react';
import { without } from 'es-toolkit';
import { atom } from 'nanostores';

import { ToastFrame } from './ToastFrame';

const $card = atom<ReactElement | null>(null);
const $outlets = atom<string[]>([]);
let hiding: ReturnType<typeof setTimeout> | undefined;

export function showToast(card: ReactElement, milliseconds: number): void {
  $card.set(card);
  clearTimeout(hiding);
  hiding = setTimeout(() => $card.set(null), milliseconds);
}

/** A toast shows in whichever of these was mounted last. Until then, a phone does not load its toast library. */
export function ToastOutlet({ top }: { top: number }): ReactElement | null {
  const id = useId();
  const card = useStore($card);
  const isLast = useStore($outlets).at(-1) === id;
  useEffect(() => {
    $outlets.set([...$outlets.get(), id]);
    return () => $outlets.set(without($outlets.get(), id));
  }, [id]);
  return card && isLast ? <ToastFrame card={card} top={top} /> : null;
}
