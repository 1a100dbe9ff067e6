import type { PricedMandi, PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { CommoditySheet } from '#features/catalogue';
import { useT } from '#i18n';
import { Button } from '#ui';
import { PricedMandiSheet } from '../selection/PricedMandiSheet';
import { VarietySheet } from '../selection/VarietySheet';

type Step =
  | { asks: 'commodity' }
  | { asks: 'mandi'; commodityId: string }
  | { asks: 'variety'; commodityId: string; mandi: PricedMandi };

/** Asks for a commodity, then a mandi, and then a variety if that mandi prices several. */
export function PairPicker({ onPick }: { onPick: (pair: PriceSelection) => void }): ReactElement {
  const t = useT();
  const [step, setStep] = useState<Step>();
  // A sheet also closes after a pick, which must not undo the step that the pick has just started.
  const close = (): void => setStep((current) => (current === step ? undefined : current));

  function pickMandi(commodityId: string, mandi?: PricedMandi): void {
    if (mandi && mandi.varieties.length > 1) setStep({ asks: 'variety', commodityId, mandi });
    else onPick({ commodityId, mandiId: mandi?.id });
  }

  return (
    <>
      <Button icon="plus" label={t('commodity.compare.add')} onPress={() => setStep({ asks: 'commodity' })} />
      {step?.asks === 'commodity' && (
        <CommoditySheet onPick={({ id }) => setStep({ asks: 'mandi', commodityId: id })} onClose={close} />
      )}
      {step?.asks === 'mandi' && (
        <PricedMandiSheet
          commodityId={step.commodityId}
          onPick={(mandi) => pickMandi(step.commodityId, mandi)}
          onClose={close}
        />
      )}
      {step?.asks === 'variety' && (
        <VarietySheet
          of={step.mandi}
          onPick={(variety) => onPick({ commodityId: step.commodityId, mandiId: step.mandi.id, variety })}
          onClose={close}
        />
      )}
    </>
  );
}
