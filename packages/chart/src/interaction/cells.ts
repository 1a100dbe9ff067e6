'worklet';

// On a phone the view is held in shared values, which the UI thread moves. Browsers use this file's web twin.
import type { Cell } from '../viewport/sharedView';

import { withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export { useSharedValue as useCell } from 'react-native-reanimated';
export { scheduleOnUI } from 'react-native-worklets';

export function tellReact<Value>(listener: (value: Value) => void, value: Value): void {
  scheduleOnRN(listener, value);
}

export function easeTo(cell: Cell<number>, target: number, duration: number): void {
  cell.set(withTiming(target, { duration }));
}

/** Moves on at `velocity` a second, ever slower, and stops at either limit. `onStop` is not called if it is cut short. */
export function coast(cell: Cell<number>, velocity: number, limits: [number, number], onStop: () => void): void {
  cell.set(
    withDecay({ velocity, clamp: limits }, (finished) => {
      if (finished) onStop();
    }),
  );
}
