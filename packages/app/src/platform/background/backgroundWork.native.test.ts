import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { native } from '#test/phone/nativeModules';
import { runHeadlessTask } from '#test/phone/system';
import { backgroundWork } from '.';

test('runs when woken, open or closed, and reports back after a failure or a timeout too', async () => {
  const { configure, finish } = native.RNBackgroundFetch;
  const task = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Offline'));
  backgroundWork.register(task);
  expect(configure.mock.lastCall[0]).toMatchObject({ stopOnTerminate: false, enableHeadless: true, startOnBoot: true });

  DeviceEventEmitter.emit('fetch', { taskId: 'open' });
  await waitFor(() => expect(finish).toHaveBeenCalled());
  await runHeadlessTask('BackgroundFetch', { taskId: 'closed' });
  await runHeadlessTask('BackgroundFetch', { taskId: 'late', timeout: true });

  expect(task).toHaveBeenCalledTimes(2);
  expect(finish.mock.calls.flat()).toEqual(['open', 'closed', 'late']);
});
