import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Shows the keyboard over a 300 point viewport, with a 50 point input at `inputY`. */
function showKeyboard({ inputY, offsetY }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 100, 50),
  });
  const props = renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  props.ref.current = { scrollTo };
  props.onLayout({ nativeEvent: { layout: { height: 300 } } });
  props.onScroll({ nativeEvent: { contentOffset: { y: offsetY } } });

  addListener.mock.lastCall[1]();
  return scrollTo;
}

test('an input below the viewport is scrolled to its bottom edge', () => {
  expect(showKeyboard({ inputY: 500, offsetY: 0 })).toHaveBeenCalledWith({
    y: 282,
  });
});

test('a visible input causes no scroll', () => {
  expect(showKeyboard({ inputY: 500, offsetY: 400 })).not.toHaveBeenCalled();
});
