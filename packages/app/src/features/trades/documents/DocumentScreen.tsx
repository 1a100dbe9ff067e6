import type { TradeDocument } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';
import { useStore } from '@nanostores/react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useT } from '#i18n';
import { DocumentViewer } from '#platform/viewer';
import { shareServerFile } from '#queries/serverFiles';
import { useTrade } from '#queries/trades';
import { $session } from '#state';
import { EmptyState, IconButton, Screen, ScreenFor, useShareFile, useTheme } from '#ui';

function OpenDocument({ document: { fileKey, fileName, mimeType } }: { document: TradeDocument }): ReactElement {
  const t = useT();
  const { colors } = useTheme();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const file = { path: `/documents/${fileKey}`, token: useStore($session)?.token ?? '', mimeType };
  const share = useShareFile(() => shareServerFile({ path: file.path, mimeType, name: fileName }));

  return (
    <Screen
      title={fileName}
      scroll={false}
      width="wide"
      actions={
        <IconButton
          icon="download"
          label={t('trades.documents.save')}
          disabled={share.isPending}
          onPress={share.mutate}
        />
      }
    >
      {state === 'failed' ? (
        <EmptyState
          icon="circle-alert"
          title={t('states.errorTitle')}
          message={t('trades.documents.notShown')}
          action={{ label: t('common.retry'), onPress: () => setState('loading') }}
        />
      ) : (
        <DocumentViewer
          {...file}
          title={fileName}
          background={colors.raised}
          onLoad={() => setState('shown')}
          onError={() => setState('failed')}
        />
      )}
      {state === 'loading' && (
        <ActivityIndicator
          aria-label={t('states.loading')}
          size="large"
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Screen>
  );
}

export default function DocumentScreen({ params }: ScreenProps<'TradeDocument'>): ReactElement {
  const t = useT();
  return (
    <ScreenFor query={useTrade(params.tradeId)}>
      {({ documents }) => {
        const document = documents.find(({ fileKey }) => fileKey === params.fileKey);
        if (document) return <OpenDocument document={document} />;
        return (
          <Screen>
            <EmptyState icon="eye-off" title={t('states.unavailableTitle')} message={t('trades.documents.gone')} />
          </Screen>
        );
      }}
    </ScreenFor>
  );
}
