import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { renderApp } from '../../../test/render';
import { confirm } from '../../store/dialog';
import { showToast } from '../../store/toast';
import { Sheet } from './Sheet';
import { Text } from './Text';

const openSheet = (
  <Sheet visible title="Filters" onClose={jest.fn()}>
    <Text>Age</Text>
  </Sheet>
);

test.each([
  ['Block', true],
  ['Cancel', false],
])('a dialog opens over a sheet, and %s answers %s', async (button, expected) => {
  await renderApp(openSheet);
  let answer;
  act(() => {
    answer = confirm({ title: 'Block Wren?', confirmLabel: 'Block' });
  });

  fireEvent.press(screen.getByRole('button', { name: button }));

  await expect(answer).resolves.toBe(expected);
  expect(screen.getByText('Age', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a toast shows once while a sheet is open, and its action dismisses it', async () => {
  const onPress = jest.fn();
  await renderApp(openSheet);
  act(() => showToast({ message: 'A new match', action: { label: 'View', onPress } }));
  expect(screen.getAllByText('A new match', { includeHiddenElements: true })).toHaveLength(1);

  fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('A new match')).toBeNull();
});

if (Platform.OS === 'ios') {
  test('a sheet, which the blur cannot reach, is hidden in the app switcher', async () => {
    const { mock } = jest.mocked(AppState.addEventListener).mockClear();
    const become = (state) => act(() => mock.calls.forEach(([, listener]) => listener(state)));
    await renderApp(openSheet);
    const content = screen.getByText('Age');

    become('inactive');
    expect(content).not.toBeVisible();

    become('active');
    expect(content).toBeVisible();
  });
}
