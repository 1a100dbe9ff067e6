import { waitFor } from '@testing-library/react-native';

import { buildSettings, native } from '#test/phone/nativeModules';
import { crashReports } from '.';

const { configure, dispatchAsync, leaveBreadcrumb } = native.BugsnagReactNative;
const PRIVATE = ['kXzQ-wLmNpRsTuVwXyZaBcDeFgHiJkLm', '+919876543210', 'farmer@example.com', '₹2,75,000', 'किसान'];

test('with no key, Bugsnag is never started', () => {
  crashReports.start();
  crashReports.report(new Error('Fault'));
  expect(configure).not.toHaveBeenCalled();
});

test('with a key, a report has the fault and no token, contact or amount', async () => {
  for (const level of ['debug', 'log', 'warn', 'error'] as const) jest.spyOn(console, level).mockImplementation();
  buildSettings.BUGSNAG_API_KEY = 'a'.repeat(32);
  crashReports.start();

  console.log(...PRIVATE);
  crashReports.report(new TypeError(`Cannot save ${PRIVATE.join(' for ')}`, { cause: { entry: PRIVATE } }));
  await waitFor(() => expect(dispatchAsync).toHaveBeenCalled());

  const [report] = dispatchAsync.mock.lastCall;
  expect(report.errors[0]).toMatchObject({
    errorClass: 'TypeError',
    errorMessage: expect.stringMatching(/^Cannot save/),
  });
  for (const value of PRIVATE) expect(JSON.stringify(report)).not.toContain(value);
  expect(leaveBreadcrumb).not.toHaveBeenCalled();
});
