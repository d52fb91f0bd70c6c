import { createContext, useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

/** What stays visible above a field that is scrolled to. */
const HEADROOM = 24;

/** Scrolls a field, with its label and its fault, into view. */
export const RevealField = createContext<(field: View) => void>(() => undefined);

/** A scroll view whose fields can ask to be shown. */
export function FormScroll({ ref, children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const origin = useRef<View>(null);
  useImperativeHandle(ref, () => scroller.current as ScrollView);
  const reveal = useCallback(
    (field: View) =>
      origin.current?.measureInWindow((_left, top) =>
        field.measureInWindow((_x, y) =>
          scroller.current?.scrollTo({ y: Math.max(0, y - top - HEADROOM), animated: false })
        )
      ),
    []
  );
  return (
    <ScrollView ref={scroller} {...props}>
      <View ref={origin} collapsable={false} style={{ position: 'absolute', top: 0 }} />
      <RevealField value={reveal}>{children}</RevealField>
    </ScrollView>
  );
}
