import { accounts } from '../../packages/domain/src/languages/en/server';

import '@testing-library/react-native/dont-cleanup-after-each';

import type { StandIns } from '../stand-ins';

import { randomUUID } from 'node:crypto';

import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSettings, keychain, native } from '../../packages/app/test/phone/nativeModules';
import { drawnColors, installSkia } from '../../packages/app/test/phone/nativeSkia';
import { installPhoneSocket } from '../../packages/app/test/phone/nativeSocket';
import { pressNotification, runHeadlessTask, tapLink } from '../../packages/app/test/phone/system';
import { viewFaults } from '../../packages/app/test/phone/viewFaults';
import { startStandIns } from '../stand-ins';

const CHART_SIZE = { width: 340, height: 232 };

const sample = JSON.parse(process.env.SAMPLE_INSTALL!);
const { trader, admin } = sample.sessions[Platform.OS];
const { displayNotification } = native.NotifeeApiModule;
const faults = jest.spyOn(console, 'error');
let standIns: StandIns;

configure({ asyncUtilTimeout: 60_000 });

const press = async (role: string, name: string | RegExp) => fireEvent.press(await screen.findByRole(role, { name }));
const allFaults = () => [...faults.mock.calls, ...viewFaults(screen.toJSON())];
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
    expect(allFaults()).toEqual([]);
    isOnCourse = true;
  });
}

beforeAll(async () => {
  standIns = await startStandIns(sample.url, new Map(Object.entries({ trader, admin })));
  buildSettings.SERVER_URL = standIns.url;
  installPhoneSocket();
  await installSkia();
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
  await screen.findByText(accounts.refusals.passkey_refused);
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

step("a commodity's chart draws its line, and a tap adds the crosshair", async () => {
  const { router } = await import('../../packages/app/src/state');
  const { colors } = (await import('../../packages/app/src/ui')).THEMES.light;
  router.openPath(`/commodities/${sample.ids.commodityId}`);
  const chart = await screen.findByRole('img', { name: /₹/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_SIZE } });
  // The left half has the lines alone, without the tags of the value axis.
  const leftHalf = { ...CHART_SIZE, width: CHART_SIZE.width / 2 };
  await waitFor(async () => expect(await drawnColors(chart, leftHalf)).toContain(colors.accent));
  expect(await drawnColors(chart, leftHalf)).not.toContain(colors.strong);

  // A tap is lost if it comes before the chart has settled, as a late outlook resets the view.
  const hasCrosshair = async () => expect(await drawnColors(chart, leftHalf)).toContain(colors.strong);
  await waitFor(async () => {
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 80 }]);
    await waitFor(hasCrosshair, { timeout: 5000 });
  });
  router.back();
});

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
  expect(requests).toHaveBeenCalledWith(`${standIns.url}/pushes/device`, expect.anything());
  expect(native.RNBackgroundFetch.finish).toHaveBeenCalledWith('wake');
});

/** Opens, in turn, each screen whose address these ids can fill. */
async function openScreens(ids: Record<string, string>, only = /./) {
  const { queryClient } = await import('../../packages/app/src/api');
  const { SCREENS, STACK_SCREEN_NAMES } = await import('../../packages/app/src/navigation/registry');
  const { router } = await import('../../packages/app/src/state');
  const paths = STACK_SCREEN_NAMES.map((name) => `/${SCREENS[name].path}`)
    .filter((path) => only.test(path))
    .map((path) => path.replace(/:(\w+)/g, (param, name) => ids[name] ?? param));
  for (const path of paths.filter((filled) => !filled.includes(':'))) {
    router.openPath(path);
    await waitFor(() => {
      const isBusy = queryClient.isFetching() > 0 || screen.queryAllByLabelText('Loading').length > 0;
      expect({ path, isShowing: router.isShowing(path), isBusy }).toEqual({ path, isShowing: true, isBusy: false });
    });
    expect({ path, faults: allFaults() }).toEqual({ path, faults: [] });
    router.back();
  }
}

step("a trader can open a negotiation, a party's ledger and an entry", () => {
  expect(Object.keys(sample.tradersIds)).toEqual(['negotiationId', 'partyId', 'entryId']);
  return openScreens(sample.tradersIds, /:/);
});

step("a trader can open a deal's trucks", () => openScreens(sample.truckIds, /truck|trades\/:tradeId$/));

step('signing out empties the keychain and the tray', async () => {
  const { finishSignOuts } = await import('../../packages/app/src/api');
  const { signOut } = await import('../../packages/app/src/queries/signOut');
  await signOut();
  // If the server was slow to answer, the token is kept aside until it has.
  await finishSignOuts();
  await waitFor(() => expect(keychain.size).toBe(0));
  expect(native.NotifeeApiModule.cancelDisplayedNotifications).toHaveBeenCalled();
});

step('the next user gets the link tapped on Sign-in, and not the one that started the app', async () => {
  await screen.findByRole('button', { name: 'Sign in with a passkey' });
  tapLink('tarazu://watchlist');
  await signInWithPasskey('admin');
  await heading('Watchlist');
  expect(Linking.getInitialURL).not.toHaveBeenCalled();
  await press('button', 'Back');
});

step('an admin can open the inner screens', () => openScreens(sample.ids));
