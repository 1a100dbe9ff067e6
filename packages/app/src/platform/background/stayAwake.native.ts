import { delay } from 'es-toolkit';
import { AppRegistry } from 'react-native';

import { isInForeground } from '../foreground';
import Headless from '../specs/NativeHeadless';

const TASK = 'StayAwake';
/** Within the time that `HeadlessModule.kt` allows a task. */
const AWAKE_MS = 25_000;

AppRegistry.registerHeadlessTask(TASK, () => () => delay(AWAKE_MS));

/** After Home, Android fires timers only in a headless task. This runs an empty one, long enough for a few retries. */
export function stayAwake(): void {
  if (!isInForeground()) Headless?.start(TASK, '');
}
