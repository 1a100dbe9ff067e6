import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { makeTradeLink, takeTradeLinkBack, useTradeLink } from '#queries/publicPages';
import { Button, Notice, Sheet, Stack, Text, useAction } from '#ui';
import { useShareTrade } from './useShareTrade';

/** For a live trade's poster, who alone can make it public. */
export function ShareTradeSheet({ trade, onClose }: { trade: TradeDetail; onClose: () => void }): ReactElement {
  const t = useT();
  const link = useTradeLink(trade.id).data;
  const share = useShareTrade(trade, onClose);
  const publish = useAction({ ...makeTradeLink, onSuccess: ({ url }) => share(url) });
  const takeBack = useAction({ ...takeTradeLinkBack, success: t('sharing.trade.takenBack') });
  const canShare = link?.canShare ?? true;

  return (
    <Sheet
      title={t('sharing.trade.title')}
      onClose={onClose}
      footer={
        <Stack gap="sm">
          {canShare && (
            <Button
              icon="share-2"
              label={t('sharing.trade.withLink')}
              busy={publish.isPending}
              onPress={() => publish.mutate(trade.id)}
            />
          )}
          <Button
            variant={canShare ? 'secondary' : 'primary'}
            label={t('sharing.trade.withoutLink')}
            onPress={() => share()}
          />
        </Stack>
      }
    >
      <Text tone="muted">{t(canShare ? 'sharing.trade.shown' : 'sharing.trade.membersOnly')}</Text>
      {!!link?.url && (
        <Notice
          icon="link"
          message={t('sharing.trade.isPublic')}
          action={{
            label: t('sharing.trade.takeBack'),
            busy: takeBack.isPending,
            onPress: () => takeBack.mutate(trade.id),
          }}
        />
      )}
    </Sheet>
  );
}
