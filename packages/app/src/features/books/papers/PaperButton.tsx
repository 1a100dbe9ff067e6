import type { ComponentProps, ReactElement } from 'react';
import type { PaperSheetProps } from './PaperSheet';

import { useState } from 'react';

import { Button } from '#ui';
import { PaperSheet } from './PaperSheet';

type PaperButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & Pick<PaperSheetProps, 'describe'>;

/** Opens a `PaperSheet` that has the button's label for its title. */
export function PaperButton({ describe, ...button }: PaperButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon="printer" {...button} onPress={() => setOpen(true)} />
      {isOpen && <PaperSheet title={button.label} describe={describe} onClose={() => setOpen(false)} />}
    </>
  );
}
