import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';
import { Divider } from './Divider';

/**
 * The scrolling content of a sheet. The keyboard shrinks it, so it scrolls the focused input back
 * into view. KeyboardAwareScrollView would add the keyboard's height a second time.
 */
export function SheetScrollView(contentProps: ViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const contentHeightRef = useRef(0);
  const [isOverflowing, setIsOverflowing] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + spacing.xxl - viewportHeightRef.current;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      });
    });
    return () => subscription.remove();
  }, []);

  function detectOverflow(): void {
    setIsOverflowing(contentHeightRef.current - viewportHeightRef.current > spacing.xs);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => {
          viewportHeightRef.current = nativeEvent.layout.height;
          detectOverflow();
        }}
        onContentSizeChange={(_width, height) => {
          contentHeightRef.current = height;
          detectOverflow();
        }}
      >
        <View {...contentProps} ref={contentRef} />
      </ScrollView>
      {isOverflowing && <Divider />}
    </>
  );
}
