import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, spacing } from '../../theme/index.js';
import useKeyboardVisibility from './useKeyboardVisibility.js';

/**
 * Android is edge-to-edge and does not resize the window for the keyboard, so both platforms use
 * padding. The frame includes the top bar and starts at the top of the window, so needs no offset.
 * `overlay` floats above the footer, and therefore above the keyboard. `banner` sits directly
 * on the footer.
 */
export default function ScreenFrame({
  topBar,
  banner,
  footer,
  overlay,
  hasTabBar = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {topBar}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {children}
        <View style={styles.overlay}>{overlay}</View>
      </View>
      {banner}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  overlay: {
    ...contentColumn,
    position: 'absolute',
    bottom: spacing.lg,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
