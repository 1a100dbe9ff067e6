import type { LatestPrice, PricePin } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { useLanguage, useT } from '#i18n';
import { Button, Card, Segmented, Sheet, Text, useShareText } from '#ui';
import { ratesOfList, ratesOfPins, ratesText } from './ratesText';

const SOURCES = ['pins', 'list'] as const;
const BOLD_LINE = /^\*(.+)\*$/m;

interface ShareRatesSheetProps {
  pins: PricePin[];
  prices: LatestPrice[];
  startsWithList: boolean;
  onClose: () => void;
}

export function ShareRatesSheet({ pins, prices, startsWithList, onClose }: ShareRatesSheetProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const rates = { pins: ratesOfPins(pins, t, language), list: ratesOfList(prices, t, language) };
  const sources = SOURCES.filter((name) => rates[name].length > 0);
  const [source, setSource] = useState(sources.at(startsWithList ? -1 : 0));
  const text = source ? ratesText(rates[source], t, language) : t('prices.empty.title');
  const share = useShareText(onClose);

  return (
    <Sheet
      title={t('prices.share.title')}
      onClose={onClose}
      footer={
        <Button
          icon="share-2"
          label={t('common.share')}
          disabled={!source}
          busy={share.isPending}
          onPress={() => share.mutate(text)}
        />
      }
    >
      {sources.length > 1 && (
        <Segmented
          label={t('prices.share.source')}
          options={sources.map((value) => ({ value, label: t(`prices.share.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      )}
      <Card>
        <Text selectable>
          {text.split(BOLD_LINE).map((part, index) => (
            <Text key={index} bold={index % 2 === 1}>
              {part}
            </Text>
          ))}
        </Text>
      </Card>
    </Sheet>
  );
}
