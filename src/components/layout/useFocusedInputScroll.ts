import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { useLatestCallback } from '../../hooks/useLatestCallback';
import { spacing } from '../../styles/tokens';

/** Leaves room for the field's border and one line of its hint or error. */
const INPUT_MARGIN = spacing.xxl;

/**
 * Returns props for a `ScrollView` that the keyboard shrinks. iOS keeps the scroll offset then,
 * which leaves a focused input in the lower half hidden.
 */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null!);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  // The measurement fails, and nothing scrolls, for an input outside this scroll view.
  const scrollToInput = useLatestCallback(() =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      innerViewRef.current,
      (_x, y, _width, height) => {
        const viewport = viewportRef.current;
        const minOffsetY = y + height + INPUT_MARGIN - viewport.height;
        if (minOffsetY > viewport.offsetY) {
          ref.current?.scrollTo({ y: minOffsetY });
        }
      },
    ),
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToInput);
    return () => subscription.remove();
  }, [scrollToInput]);

  const handlers: ScrollViewProps = {
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      // The last layout of the keyboard's animation may follow `keyboardDidShow`.
      if (Keyboard.isVisible()) {
        scrollToInput();
      }
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
  return { ref, innerViewRef, scrollEventThrottle: 16, ...handlers };
}
