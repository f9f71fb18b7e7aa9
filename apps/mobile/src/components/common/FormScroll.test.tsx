import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { space } from '../../constants/theme';
import { FormScroll } from './FormScroll.ios';

test.each([
  ['behind the keyboard is scrolled into view', 0, [[{ y: 320 + space.xxl }]]],
  ['that is in view stays where it is', 400, []],
])('on iOS, a focused field %s', (_, scrolled, scrolls) => {
  const field = { measureLayout: (_content, report) => report(0, 500, 350, 120) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScroll />);
  const view = screen.UNSAFE_getByType(ScrollView);
  view.props.innerViewRef.current = {};
  view.instance.scrollTo.mockClear();

  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: scrolled } } });
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(view.instance.scrollTo.mock.calls).toEqual(scrolls);
});
