import { useCallback, useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

// Leaves room for the error message or suggestions under the input.
const BOTTOM_MARGIN = 56;

/** Returns props for the scroll view. KeyboardAvoidingView shrinks it but does not scroll it. */
export const useScrollToFocusedInput = (
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollViewProps => {
  const viewport = useRef({ offset: 0, height: 0, hasFocus: false }).current;

  const scrollToFocusedInput = useCallback((): void => {
    if (!viewport.hasFocus || !Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(
          top,
          top + height + BOTTOM_MARGIN - viewport.height,
        );
        if (viewport.offset < minOffset) {
          scrollRef.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }, [contentRef, scrollRef, viewport]);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    scrollEventThrottle: 32,
    onScroll: event => {
      viewport.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout: event => {
      viewport.height = event.nativeEvent.layout.height;
      scrollToFocusedInput();
    },
    onContentSizeChange: scrollToFocusedInput,
    // Focus events bubble, so these report the inputs inside this scroll view only.
    onFocus: () => {
      viewport.hasFocus = true;
      scrollToFocusedInput();
    },
    onBlur: () => {
      viewport.hasFocus = false;
    },
  };
};
