import type { BackgroundWork } from './types';

import { noop } from 'es-toolkit';
import BackgroundFetch from 'react-native-background-fetch';

import Headless from '../specs/NativeHeadless';

/** The name under which the library registers its headless task. */
const HEADLESS_TASK = 'BackgroundFetch';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const backgroundWork: BackgroundWork = {
  register(task) {
    const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
    // The system wakes an app less often if it does not report back. After a failure the next wake tries again.
    const run = (taskId: string): Promise<void> =>
      task()
        .catch(noop)
        .then(() => finish(taskId));

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : run(taskId)));
    // After Home, Android fires timers, on which `fetch` waits too, only in a headless task. The library starts one
    // only when the app has been closed.
    const wake = (taskId: string): unknown => (Headless ? Headless.start(HEADLESS_TASK, taskId) : run(taskId));
    // This rejects where the user has switched background refresh off, which is theirs to choose.
    BackgroundFetch.configure(SCHEDULE, wake, finish).catch(noop);
  },
};
