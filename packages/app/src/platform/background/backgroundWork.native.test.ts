import { waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { DeviceEventEmitter } from 'react-native';

import { native } from '#test/phone/nativeModules';
import { pauseTimers, runHeadlessTask } from '#test/phone/system';
import { backgroundWork } from '.';

const { configure, finish } = native.RNBackgroundFetch;
const task = jest.fn();

test('runs when woken, open or closed, and reports back after a failure or a timeout too', async () => {
  task.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Offline'));
  backgroundWork.register(task);
  expect(configure.mock.lastCall[0]).toMatchObject({ stopOnTerminate: false, enableHeadless: true, startOnBoot: true });

  DeviceEventEmitter.emit('fetch', { taskId: 'open' });
  await waitFor(() => expect(finish).toHaveBeenCalled());
  await runHeadlessTask('BackgroundFetch', { taskId: 'closed' });
  await runHeadlessTask('BackgroundFetch', { taskId: 'late', timeout: true });

  expect(task).toHaveBeenCalledTimes(2);
  expect(finish.mock.calls.flat()).toEqual(['open', 'closed', 'late']);
});

test('after Home, work that waits on a timer, as every fetch does, still ends', async () => {
  task.mockImplementation(() => delay(0));
  backgroundWork.register(task);
  const finished = new Promise((resolve) => finish.mockImplementation(resolve));

  const resumeTimers = pauseTimers();
  DeviceEventEmitter.emit('fetch', { taskId: 'paused' });
  expect(await finished).toBe('paused');
  resumeTimers();
});
