import type { ReactElement, ReactNode } from 'react';
import type { SheetHandle } from './useExit';

import { useEffect, useId, useRef } from 'react';
import { useStore } from '@nanostores/react';
import { atom } from 'nanostores';

import { useT } from '#i18n';
import { Button } from '../controls/Button';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';

export interface Question {
  title: string;
  message?: string;
  /** What is being agreed to, such as a deal's terms. */
  details?: ReactNode;
  /** Names the act: "Close trade", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const $question = atom<(Question & { resolve: (isConfirmed: boolean) => void }) | null>(null);

// iOS opens a sheet only from inside the one on top, so every sheet has a host and the newest asks.
const $hosts = atom<string[]>([]);

function answer(isConfirmed: boolean): void {
  $question.get()?.resolve(isConfirmed);
  $question.set(null);
}

/** Asks in a sheet, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => $question.set({ ...question, resolve }));
}

export function ConfirmHost(): ReactElement | null {
  const t = useT();
  const id = useId();
  const question = useStore($question);
  const handle = useRef<SheetHandle>(null);
  const isOnTop = useStore($hosts).at(-1) === id;
  useEffect(() => {
    $hosts.set([...$hosts.get(), id]);
    return () => {
      $hosts.set($hosts.get().filter((host) => host !== id));
      if ($hosts.get().length === 0) answer(false);
    };
  }, [id]);
  if (!question || !isOnTop) return null;

  const reply = (isConfirmed: boolean) => () => handle.current?.leave(() => answer(isConfirmed));
  const buttons = (
    <Row align="stretch">
      <Button grow variant="secondary" label={question.cancelLabel ?? t('common.cancel')} onPress={reply(false)} />
      <Button
        grow
        variant={question.danger ? 'danger' : 'primary'}
        label={question.confirmLabel}
        onPress={reply(true)}
      />
    </Row>
  );
  return (
    <SheetFrame title={question.title} onClose={reply(false)} ref={handle} footer={buttons}>
      {!!question.message && <Text tone="muted">{question.message}</Text>}
      {question.details}
    </SheetFrame>
  );
}
