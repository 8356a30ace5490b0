import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View } from 'react-native';

/** Leaves room for the error message under an input. */
const MARGIN_BELOW_INPUT = 44;

/** An input calls this when it gains focus. Outside a `ScreenScrollView` it does nothing. */
export const InputFocusContext = createContext<(input: TextInput | null) => void>(() => {});

interface InputReveal {
  scrollViewProps: Required<Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'>>;
  onInputFocus(input: TextInput | null): void;
}

/**
 * Scrolls the focused input above the keyboard. The keyboard shrinks the scroll view only after the input has gained
 * focus, and iOS follows neither that nor the growth of a multiline input.
 */
export function useRevealInput(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): InputReveal {
  const inputRef = useRef<TextInput | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealInput = useCallback(() => {
    if (contentRef.current === null || !inputRef.current?.isFocused()) return;
    inputRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top, top + height + MARGIN_BELOW_INPUT - viewport.height);
      if (viewport.height > 0 && offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, [scrollViewRef, contentRef]);

  const onInputFocus = useCallback(
    (input: TextInput | null) => {
      inputRef.current = input;
      revealInput();
    },
    [revealInput],
  );

  return {
    onInputFocus,
    scrollViewProps: {
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealInput();
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onContentSizeChange: revealInput,
    },
  };
}
