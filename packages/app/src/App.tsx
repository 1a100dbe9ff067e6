import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';
import { useStore } from '@nanostores/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { StatusBar, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { finishSignOuts, queryClient, restoreQueries } from './api';
import { watchHolders } from './features/books/holders';
import { loadOpeningTexts, WordsProvider } from './i18n';
import { useWaitingLink } from './navigation/address';
import { Gate, loadBehindGate } from './navigation/Gate';
import { CrashScreen, reloadPage } from './navigation/LazyScreen';
import { crashReports } from './platform/crashes';
import { hideLaunchScreen } from './platform/launch';
import { $online } from './platform/network';
import { overLink } from './platform/traffic';
import { $themeChoice, restoreSession } from './state';
import { ErrorBoundary, ThemeContext, THEMES, ToastHost } from './ui';

const RESTART_WAIT_MS = 5000;

/** Asks the API for nothing, so the app opens as quickly with no network as with one. */
export const prepare = once(async () => {
  await restoreSession();
  $online.subscribe((isOnline) => isOnline && finishSignOuts().catch(crashReports.report));
  watchHolders(async () => (await import('./features/books/leftCopies')).reviewLeftCopies());
  await overLink(Promise.all([loadOpeningTexts(), loadBehindGate(), restoreQueries().catch(crashReports.report)]));
});

/** A browser can lose the network before it has the texts, and then has no words to say so with. */
function startAgainSoon(): void {
  setTimeout(() => reloadPage?.(), RESTART_WAIT_MS);
}

export function App(): ReactElement | null {
  const choice = useStore($themeChoice);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? systemTheme : choice];
  useWaitingLink();

  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady) hideLaunchScreen();
    else void prepare().then(() => setReady(true), startAgainSoon);
  }, [isReady]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
          <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <WordsProvider>
              <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
                <Gate />
              </ErrorBoundary>
              <ToastHost />
            </WordsProvider>
          </View>
        </ThemeContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
