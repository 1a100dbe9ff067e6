import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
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

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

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
