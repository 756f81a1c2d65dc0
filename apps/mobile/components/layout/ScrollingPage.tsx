import { createContext, useCallback, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';

const MARGIN = 12;

type Field = RefObject<View | null>;

/** A field calls it with its whole box while it has the focus. Returns how to stop. */
export const KeepInView = createContext<(field: Field) => () => void>(() => () => undefined);

/**
 * Keeps the focused field above the keyboard, with its label and its error or hint. The systems bring at most the
 * line with the cursor into view.
 */
export function ScrollingPage({ children, ...props }: ScrollViewProps): ReactElement {
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const focused = useRef<Field>(undefined);

  const reveal = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    focused.current?.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const lowestInView = top + height + MARGIN - shown.current.height;
      // Of a field too tall to fit, the top is shown.
      const y = Math.max(0, Math.min(top - MARGIN, Math.max(shown.current.top, lowestInView)));
      if (y !== shown.current.top) page.current?.scrollTo({ y });
    });
  }, []);

  const keepInView = useCallback(
    (field: Field) => {
      focused.current = field;
      reveal();
      return () => {
        if (focused.current === field) focused.current = undefined;
      };
    },
    [reveal],
  );

  // iOS makes room before it says that the keyboard is up, and Android after.
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', reveal);
    return () => keyboard.remove();
  }, [reveal]);

  return (
    <ScrollView
      ref={page}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        reveal();
      }}
      {...props}
    >
      <KeepInView value={keepInView}>{children}</KeepInView>
    </ScrollView>
  );
}
