import type { HeldDecision, HeldPrice } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { perQuintal } from '@tarazu/domain/desk';
import { formatRupees } from '@tarazu/domain/format';
import { toPaise, toRupees } from '@tarazu/domain/money';
import { useLanguage, useT } from '#i18n';
import { Button, confirm, MenuSheet, Row } from '#ui';

interface HeldActionsProps {
  held: HeldPrice;
  disabled: boolean;
  onDecide: (decision: HeldDecision) => void;
}

export function HeldActions({
  held: { id, price, standing, likelyUnits },
  disabled,
  onDecide,
}: HeldActionsProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [isChoosingUnit, setChoosingUnit] = useState(false);
  const ids = [id];
  const button = { compact: true, variant: 'secondary', disabled } as const;

  async function confirmPrice(): Promise<void> {
    if (!standing?.isTyped) return onDecide({ decision: 'confirm', ids });
    const figures = { typed: formatRupees(standing.modalPrice), price: formatRupees(price.modalPrice) };
    const replaceTyped = await confirm({
      title: t('desk.held.replaceTitle'),
      message: t('desk.held.replaceMessage', figures),
      confirmLabel: t('desk.held.replace', figures),
      cancelLabel: t('desk.held.keep', figures),
      danger: true,
    });
    if (replaceTyped) onDecide({ decision: 'confirm', ids, replaceTyped });
  }

  return (
    <Row wrap gap="xs">
      {likelyUnits.length > 0 && (
        <Button {...button} icon="scale" label={t('desk.held.otherUnit')} onPress={() => setChoosingUnit(true)} />
      )}
      <Button {...button} icon="check" label={t('imports.held.confirm')} onPress={confirmPrice} />
      <Button
        {...button}
        icon="x"
        label={t('imports.held.discard')}
        onPress={() => onDecide({ decision: 'discard', ids })}
      />
      {isChoosingUnit && (
        <MenuSheet
          title={t('desk.held.unitTitle', {
            mandi: localName(price.mandi, language),
            commodity: localName(price.commodity, language),
          })}
          items={likelyUnits.map((unit) => ({
            label: t(`desk.units.by.${unit}`),
            hint:
              unit === 'piece'
                ? t('desk.held.pieceHint')
                : t('desk.held.convertHint', {
                    price: formatRupees(toRupees(perQuintal(toPaise(price.modalPrice), unit))),
                  }),
            onPress: () => onDecide({ decision: 'unit', ids, unit }),
          }))}
          onClose={() => setChoosingUnit(false)}
        />
      )}
    </Row>
  );
}
