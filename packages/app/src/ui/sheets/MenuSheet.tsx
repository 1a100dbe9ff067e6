import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import type { SheetHandle } from './useExit';

import { useRef, useState } from 'react';
import { compact } from 'es-toolkit';

import { useT } from '#i18n';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../data/Rows';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

/** An item may be written `isOwner && {…}`. */
type MenuItems = readonly (MenuItem | false | null | undefined)[];

interface MenuSheetProps {
  visible?: boolean;
  title: string;
  items: MenuItems;
  onClose: () => void;
}

/** A list of acts. It closes when one is chosen. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactElement {
  const handle = useRef<SheetHandle>(null);
  return (
    <Sheet {...sheet} ref={handle} padded={false}>
      {compact(items).map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          subtitle={item.hint}
          icon={item.icon}
          tone={item.danger ? 'down' : undefined}
          chevron={false}
          onPress={() =>
            handle.current?.leave(() => {
              sheet.onClose();
              item.onPress();
            })
          }
        />
      ))}
    </Sheet>
  );
}

/** Three dots that open a menu. `title` names both. */
export function MenuButton({ title, items }: { title?: string; items: MenuItems }): ReactElement {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const name = title ?? t('common.more');
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={name} onPress={() => setOpen(true)} />
      <MenuSheet visible={isOpen} title={name} items={items} onClose={() => setOpen(false)} />
    </>
  );
}
