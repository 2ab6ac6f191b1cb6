import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../theme/index.js';

// The space that a toast takes at the end of a screen, so that the last controls stay in view.
const TOAST_CLEARANCE = 72;

const ScrollIntoViewContext = createContext(() => {});

/** Returns `scrollIntoView(view)`, which scrolls the enclosing ScrollBody until `view` is visible. */
export function useScrollIntoView() {
  return useContext(ScrollIntoViewContext);
}

/** Returns the nearest scroll offset that shows a block; its top, if it exceeds the viewport. */
export function calculateScrollOffset({ top, height }, viewport) {
  const maxOffset = top - spacing.lg;
  const minOffset = top + height + spacing.lg - viewport.height;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.offset)));
}

export default function ScrollBody({ style, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const trackedViewRef = useRef(null);

  /** Null stops tracking the last view. */
  const scrollIntoView = useCallback((view) => {
    trackedViewRef.current = view;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = calculateScrollOffset({ top, height }, viewportRef.current);
      if (y !== viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y });
    });
  }, []);

  // The viewport shrinks when the keyboard opens, which can hide the focused field.
  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollIntoView(trackedViewRef.current);
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScrollBeginDrag={() => scrollIntoView(null)}
      onScroll={handleScroll}
      // An error that appears below the tracked field makes it taller.
      onContentSizeChange={() => scrollIntoView(trackedViewRef.current)}
      style={style}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: TOAST_CLEARANCE,
  },
});
