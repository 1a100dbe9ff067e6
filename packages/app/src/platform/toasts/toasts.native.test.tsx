import { act, render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { showToast, ToastOutlet } from '.';

const outlets = (hasSheet: boolean) => (
  <View>
    <View testID="sheet">{hasSheet && <ToastOutlet top={0} />}</View>
    <ToastOutlet top={0} />
  </View>
);

test('the first toast shows over an open sheet, outlives the sheet and then goes', () => {
  jest.useFakeTimers();
  render(outlets(false));
  screen.rerender(outlets(true));

  act(() => showToast(<Text>Saved</Text>, 3000));
  expect(within(screen.getByTestId('sheet')).getAllByText('Saved')).toHaveLength(1);

  screen.rerender(outlets(false));
  expect(screen.getAllByText('Saved')).toHaveLength(1);

  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).toBeNull();
  jest.useRealTimers();
});
