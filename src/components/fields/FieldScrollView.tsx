import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

/** Leaves the end of the previous field visible. */
const SCROLL_MARGIN = 48;

const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** A scrolling column that brings the first field with a new error into view. */
export function FieldScrollView({ children, ...props }: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isRevealingRef = useRef(false);

  // Fields report in layout order within one commit, so only the first call of a commit counts.
  const revealField = useCallback((field: View) => {
    if (isRevealingRef.current || !contentRef.current) return;
    isRevealingRef.current = true;
    queueMicrotask(() => (isRevealingRef.current = false));
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={contentRef} collapsable={false} className="gap-gap">
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

/** Returns the ref of a field that scrolls into view when `hasError` becomes true. */
export function useRevealOnError(hasError: boolean) {
  const fieldRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  useEffect(() => {
    if (hasError && fieldRef.current) revealField?.(fieldRef.current);
  }, [hasError, revealField]);
  return fieldRef;
}
