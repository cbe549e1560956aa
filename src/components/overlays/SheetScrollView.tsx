import { useRef } from 'react';
import {
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollView as NativeScrollView,
  type ViewProps,
} from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

/** Scrolls the focused input back into view when the keyboard makes the sheet shorter. */
export function SheetScrollView({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const scrollRef = useRef<NativeScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<FocusEvent['target']>(null);
  const previousHeight = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < previousHeight.current;
    previousHeight.current = layout.height;
    if (!hasShrunk || !contentRef.current) return;
    focusedInput.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + (height - layout.height) / 2) });
    });
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedInput}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={event => (focusedInput.current = event.target)}
        onBlur={() => (focusedInput.current = null)}
        style={style}
      >
        {children}
      </View>
    </ScrollView>
  );
}
