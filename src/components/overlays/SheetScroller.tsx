import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { SHEET_GUTTER, space } from '@/theme/metrics';

import { ScrollerContext } from '../forms/scroller';
import { useKeyboardHeight } from '../platform/useKeyboardHeight';

/**
 * A sheet's content. The sheet itself stands above the keyboard, so this makes no room of its own:
 * it only keeps the focused field in view as it shrinks.
 */
export function SheetScroller({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isTyping = useKeyboardHeight() > 0;

  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isTyping || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const toShowItsEnd = top + height + space.lg - layout.height;
        scroller.current?.scrollTo({
          y: Math.max(0, Math.min(top, toShowItsEnd)),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      testID="sheet-scroller"
      style={styles.scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={showFocusedField}
    >
      <View ref={content} style={styles.content}>
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: space.snug, paddingHorizontal: SHEET_GUTTER, paddingVertical: space.xs },
});
