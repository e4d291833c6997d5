import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type FocusEvent, type HostInstance, ScrollView, View } from 'react-native';

import { useServices } from '../../services';

/** The offset below a field for its error. */
const ERROR_CLEARANCE = 44;

/**
 * Scrolls a sheet's fields and keeps the focused one visible. KeyboardAwareScrollView cannot,
 * because it assumes a fixed frame and a sheet moves and shrinks with the keyboard.
 */
export function SheetFields({ children }: PropsWithChildren): ReactElement {
  const { keyboard } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedField(): void {
    if (!contentRef.current || !keyboard.isVisible()) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + ERROR_CLEARANCE - viewportHeightRef.current;
      const y = Math.max(Math.min(bottomAlignedOffset, top), 0);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function handleFocus(event: FocusEvent): void {
    focusedFieldRef.current = event.target;
    scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToFocusedField}
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}>
      <View ref={contentRef} onFocus={handleFocus} className="gap-3.5 px-4 pb-2.5">
        {children}
      </View>
    </ScrollView>
  );
}
