import type { StandIns } from '../stand-ins';

import { randomUUID } from 'node:crypto';

import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { AppRegistry, Linking, Platform } from 'react-native';

import { messageText } from '@tarazu/domain/messages';
import { buildSettings, keychain, native } from '../../packages/app/test/phone/nativeModules';
import { installPhoneSocket } from '../../packages/app/test/phone/nativeSocket';
import { pressNotification, runHeadlessTask } from '../../packages/app/test/phone/system';
import { startStandIns } from '../stand-ins';

const sample = JSON.parse(process.env.SAMPLE_INSTALL!);
const { trader, admin } = sample.sessions[Platform.OS];
const { displayNotification } = native.NotifeeApiModule;
const faults = jest.spyOn(console, 'error');
let standIns: StandIns;

// Skia needs a GPU and its native half. The chart package tests its own drawing.
jest.mock('../../packages/app/src/platform/chart', () => ({ loadChart: async () => () => null }));

configure({ asyncUtilTimeout: 60_000 });

const press = async (role: string, name: string | RegExp) => fireEvent.press(await screen.findByRole(role, { name }));
const heading = (name: string | RegExp) => screen.findByRole('heading', { name });

async function signInWithPasskey(id: string) {
  native.Passkey.get.mockResolvedValueOnce({ id, response: {} });
  await press('button', 'Sign in with a passkey');
}

let isOnCourse = true;

/** This is one journey through one running app, so after a failed step the rest do not wait for their screens. */
function step(name: string, take: () => Promise<unknown>) {
  test(name, async () => {
    if (!isOnCourse) throw new Error('An earlier step failed');
    isOnCourse = false;
    await take();
    expect(faults.mock.calls).toEqual([]);
    isOnCourse = true;
  });
}

beforeAll(async () => {
  standIns = await startStandIns(sample.url, new Map(Object.entries({ trader, admin })));
  buildSettings.SERVER_URL = standIns.url;
  installPhoneSocket();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${standIns.url}/app/alerts/settings`);

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../packages/app/index');
  const [, provideApp] = register.mock.calls.find(([name]) => name === 'Tarazu')!;
  const App = provideApp();
  (await import('../../packages/app/src/platform/crashes')).crashReports.report = console.error;
  render(<App />);
  // Replies and events arrive when they will, as on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterAll(() => {
  screen.unmount();
  standIns.close();
});

step('a refused passkey shows the reason and stays on Sign-in', async () => {
  await signInWithPasskey('unknown');
  await screen.findByText(messageText('passkey_refused', 'en'));
  expect(keychain.size).toBe(0);
});

step(
  'signing in keeps the token in the keychain, opens the socket, and follows the link that started the app',
  async () => {
    await signInWithPasskey('trader');
    await heading('Alert settings');
    expect([...keychain.values()]).toEqual([trader.token]);
    await waitFor(() => expect(standIns.socket.tokens).toContain(trader.token));
    await press('button', 'Back');
  },
);

const TAB_CONTENTS = [
  ['Prices', /₹[\d,]+/],
  ['Market', /Sample/],
  ['Books', /You will get/],
  ['News', /Sample/],
  ['Profile', 'Sample Trader'],
] as const;

for (const [tab, content] of TAB_CONTENTS) {
  step(`the ${tab} tab shows the server's data`, async () => {
    await press('tab', new RegExp(tab));
    await screen.findByRole('tab', { name: new RegExp(tab), selected: true });
    expect(await screen.findAllByText(content)).not.toEqual([]);
  });
}

step(
  'after a drop the socket comes back, a push that arrives twice rings once, and its tap opens its screen',
  async () => {
    const { socket } = standIns;
    const handshakes = socket.tokens.length;
    socket.drop();
    await waitFor(() => expect(socket.tokens.length).toBeGreaterThan(handshakes));

    const alert = {
      kind: 'test',
      topic: 'watchlist',
      body: '',
      link: '/watchlist',
      createdAt: new Date().toISOString(),
      read: false,
    } as const;
    const [first, second] = ['Mustard', 'Chana'].map((title) => ({ ...alert, title, id: randomUUID() }));
    for (const pushed of [first, first, second]) socket.emit({ type: 'alert.pushed', alert: pushed });
    const rung = () => displayNotification.mock.calls.map(([notification]) => notification);
    await waitFor(() => expect(rung()).toMatchObject([{ title: 'Mustard' }, { title: 'Chana' }]));

    pressNotification(rung()[0]);
    await heading('Watchlist');
  },
);

step('the background task asks the server for what it holds', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  await runHeadlessTask('BackgroundFetch', { taskId: 'wake' });
  expect(requests).toHaveBeenCalledWith(`${standIns.url}/pushes/collect`, expect.anything());
  expect(native.RNBackgroundFetch.finish).toHaveBeenCalledWith('wake');
});

step('signing out empties the keychain and the tray, and an admin can open the inner screens', async () => {
  const { queryClient, signOut } = await import('../../packages/app/src/api');
  const { SCREENS, STACK_SCREEN_NAMES } = await import('../../packages/app/src/navigation/registry');
  const { router } = await import('../../packages/app/src/state');
  await signOut();
  expect(keychain.size).toBe(0);
  expect(native.NotifeeApiModule.cancelDisplayedNotifications).toHaveBeenCalled();

  await signInWithPasskey('admin');
  await heading('Prices');
  const paths = STACK_SCREEN_NAMES.map((name) =>
    `/${SCREENS[name].path}`.replace(/:(\w+)/g, (param, name) => sample.ids[name] ?? param),
  );
  for (const path of paths.filter((filled) => !filled.includes(':'))) {
    router.openPath(path);
    await waitFor(() => {
      const isBusy = queryClient.isFetching() > 0 || screen.queryAllByLabelText('Loading').length > 0;
      expect({ path, isShowing: router.isShowing(path), isBusy }).toEqual({ path, isShowing: true, isBusy: false });
    });
    expect({ path, faults: faults.mock.calls }).toEqual({ path, faults: [] });
    router.back();
  }
});
