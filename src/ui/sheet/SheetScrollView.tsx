import noop from 'lodash/noop';
import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { spacing } from '@/theme';

import { calculateScrollOffset, type VerticalSpan } from './scrollOffset';

/** Scrolls an input into view in the enclosing `SheetScrollView`, if there is one. */
export const ScrollToInputContext = createContext<(input: TextInput | null) => void>(noop);

/** The padded, scrolling body of a `Sheet`. It keeps the focused input above the keyboard. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastInputRef = useRef<TextInput | null>(null);
  const viewportRef = useRef<VerticalSpan>({ top: 0, height: 0 });

  const scrollToInput = useCallback((input: TextInput | null) => {
    lastInputRef.current = input;
    if (!input || !contentRef.current || viewportRef.current.height === 0) {
      return;
    }
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current?.scrollTo({
        y: calculateScrollOffset(viewportRef.current, { top, height }),
      });
    });
  }, []);

  function scrollToFocusedInput(): void {
    if (lastInputRef.current?.isFocused()) {
      scrollToInput(lastInputRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // A hardware keyboard can scroll the body even if it has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToInputContext value={scrollToInput}>{children}</ScrollToInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
