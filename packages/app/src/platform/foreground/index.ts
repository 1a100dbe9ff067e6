import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

/** Hears the user leave or come back to the app or its browser tab. Returns the way to stop listening. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function whenInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (isInForeground()) return resolve();
    const stop = onForegroundChange((inForeground) => {
      if (!inForeground) return;
      stop();
      resolve();
    });
  });
}
