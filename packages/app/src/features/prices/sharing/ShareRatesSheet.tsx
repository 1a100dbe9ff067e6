import type { RateCard } from '@tarazu/domain/pages';
import type { LatestPrice, PricePin } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { fromBase64 } from '@exodus/bytes/base64.js';

import { useLanguage, useT } from '#i18n';
import { serverUrl } from '#platform/settings';
import { shareFile } from '#platform/share';
import { useRateCard } from '#queries/rateCards';
import { Button, Card, Row, Segmented, Sheet, Text, useShareFile, useShareText } from '#ui';
import { RatePicture } from './RatePicture';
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
  const chosen = source ? rates[source] : [];
  const figures = chosen.map(({ date, price, change }) => [date, price, change]);
  const card = useRateCard({ language, rates: chosen.map(({ selection }) => selection) }, figures);
  // Only the server knows a page's address, so with no network the link is to the front page.
  const url = card.data?.url ?? `${serverUrl}/${language}/`;
  const text = source ? ratesText(chosen, url, t, language) : t('prices.empty.title');
  const share = useShareText(onClose);
  const sharePicture = useShareFile(({ picture }: RateCard) =>
    shareFile({
      name: 'tarazu-rates.png',
      mimeType: 'image/png',
      bytes: new Uint8Array(fromBase64(picture)),
      caption: t('sharing.rates.credit', { url }),
    }),
  );

  return (
    <Sheet
      title={t('prices.share.title')}
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button
            grow
            variant="secondary"
            label={t('sharing.rates.asText')}
            disabled={!source}
            busy={share.isPending}
            onPress={() => share.mutate(text)}
          />
          <Button
            grow
            icon="share-2"
            label={t('sharing.rates.asPicture')}
            disabled={!card.data}
            busy={sharePicture.isPending}
            onPress={() => card.data && sharePicture.mutate(card.data)}
          />
        </Row>
      }
    >
      {sources.length > 1 && (
        <Segmented
          label={t('sharing.rates.source')}
          options={sources.map((value) => ({ value, label: t(`sharing.rates.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      )}
      {source && <RatePicture card={card} />}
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
