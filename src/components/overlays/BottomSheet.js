import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, radii, spacing } from '../../theme/index.js';
import IconButton from '../buttons/IconButton.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';
import ScrollBody from '../layout/ScrollBody.js';
import useKeyboardVisibility from '../layout/useKeyboardVisibility.js';
import OverlayModal from './OverlayModal.js';

/** Visible while mounted. It covers the toast, so its owner reports errors in `footer`. */
export default function BottomSheet({ title, footer, isFlush = false, onClose, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardVisibility() ? 0 : insets.bottom;

  return (
    <OverlayModal label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <TouchTarget
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
        />
        <View
          style={[
            styles.sheet,
            { paddingBottom, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollBody
            style={styles.scroller}
            contentStyle={[styles.content, isFlush && styles.flushContent]}
          >
            {children}
          </ScrollBody>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  // On a phone, a growing ScrollView would stretch the sheet to the full height.
  scroller: { flexGrow: 0 },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  flushContent: { paddingHorizontal: 0, gap: spacing.sm },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
