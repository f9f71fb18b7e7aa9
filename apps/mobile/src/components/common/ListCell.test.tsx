import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

test('a late layout event never reaches the handler of an index that is gone', () => {
  const [before, after] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" index={9} onLayout={before} />);
  const reportLate = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<ListCell testID="cell" index={8} onLayout={after} />);
  reportLate();
  screen.unmount();
  reportLate();

  expect(before).not.toHaveBeenCalled();
  expect(after).toHaveBeenCalledTimes(1);
});
