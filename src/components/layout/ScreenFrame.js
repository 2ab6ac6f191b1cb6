import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, spacing } from '../../theme/index.js';
import useKeyboardVisibility from './useKeyboardVisibility.js';

/**
 * From the top: `topBar`, the body with `overlay` floating over it, `toast`, `banner` and `footer`.
 * The toast takes its own space, so that it covers no control.
 *
 * Android is edge-to-edge and does not resize the window for the keyboard, so both platforms use
 * padding. The frame includes the top bar and starts at the top of the window, so needs no offset.
 */
export default function ScreenFrame({
  topBar,
  overlay,
  toast,
  banner,
  footer,
  hasTabBar = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {topBar}
      <View style={[styles.body, sideInsets, !footer && { marginBottom: bottomInset }]}>
        <View style={styles.body}>
          {children}
          <View style={styles.overlay}>{overlay}</View>
        </View>
        <View style={contentColumn}>{toast}</View>
        {banner}
      </View>
      {footer && (
        <View style={[styles.footer, sideInsets, { paddingBottom: bottomInset }]}>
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
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
