import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import * as z from 'zod';

import { loadLanguage } from '#i18n';
import { viewFaults } from '#test/phone/viewFaults';
import { CheckboxField } from './form/ChoiceFields';
import { SubmitButton } from './form/SubmitButton';
import { useForm } from './form/useForm';
import { Scroller } from './layout/Scroller';
import { CalendarSheet } from './sheets/CalendarSheet';
import { confirm, ConfirmHost } from './sheets/confirm';
import { MenuSheet } from './sheets/MenuSheet';
import { PickerSheet } from './sheets/PickerSheet';

// It probes on a timer for good.
jest.mock('#platform/network', () => ({ $online: jest.requireActual('nanostores').atom(true) }));

const chosen = jest.fn();
const sheet = { title: 'Choose', onClose() {} };

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Only iOS has to wait, and says when the sheet has gone. */
async function letSheetGo() {
  if (Platform.OS !== 'ios') return;
  const { props } = screen.UNSAFE_getByType(Modal);
  expect(props.visible).toBe(false);
  expect(chosen).not.toHaveBeenCalled();
  await act(async () => props.onDismiss());
}

beforeAll(() => loadLanguage());

test.each([
  ['Camera', <MenuSheet {...sheet} items={[{ label: 'Camera', onPress: chosen }]} />],
  ['Wheat', <PickerSheet {...sheet} options={[{ value: 'wheat', label: 'Wheat' }]} onPick={chosen} />],
  ['2 Mar 2026', <CalendarSheet {...sheet} value="2026-03-01" onPick={chosen} />],
])(
  'a sheet fits its content, puts the keyboard away, and acts on %s once it is out of the way',
  async (choice, element) => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    render(element);
    expect(dismiss).toHaveBeenCalled();
    expect(viewFaults(screen.toJSON())).toEqual([]);

    await press(choice);
    await letSheetGo();
    expect(chosen).toHaveBeenCalledTimes(1);
  },
);

test('a sheet rests on the keyboard, and on Android leaves that to its window, so the room is made once', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 34, left: 0 }}>
      <MenuSheet {...sheet} items={[]} />
    </SafeAreaInsetsContext>,
  );
  const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  const padding = () => StyleSheet.flatten(frame.props.style).paddingBottom;
  await act(() => frame.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } }));
  const tell = (change: string, screenY: number) =>
    act(async () => {
      for (const when of ['Will', 'Did'])
        DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { screenY } });
    });

  await tell('Show', 340);
  expect(padding()).toBe(Platform.OS === 'ios' ? 640 - 340 - 34 : 0);
  await tell('Hide', 640);
  expect(padding()).toBe(0);
});

test('a question is answered once its sheet is out of the way, and the next one shows', async () => {
  render(<ConfirmHost />);
  for (const confirmLabel of ['Discard', 'Delete']) {
    chosen.mockClear();
    act(() => void confirm({ title: 'Sure?', confirmLabel }).then(chosen));
    await press(confirmLabel);
    await letSheetGo();
    expect(chosen.mock.calls).toEqual([[true]]);
  }
});

test('a refused form scrolls to its first wrong field, though that is no text box', async () => {
  function Terms() {
    const form = useForm({ schema: z.object({ agrees: z.literal(true) }), onSubmit() {} });
    return (
      <Scroller>
        <CheckboxField form={form} name="agrees" label="I agree" />
        <SubmitButton form={form} label="Save" />
      </Scroller>
    );
  }
  jest.mocked(View.prototype.measureLayout).mockImplementation((_content, report) => report(0, 900, 300, 48));
  render(<Terms />);

  await press('Save');
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 844 }));
});
