import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../theme/index.js';
import TextButton from '../buttons/TextButton.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import useAnnouncement from './useAnnouncement.js';

const ICON_BY_TONE = {
  danger: 'alert-circle',
  warning: 'alert-circle',
  success: 'checkmark-circle',
  info: 'information-circle',
};

export default function NoticeBanner({
  tone = 'warning',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  actionTitle,
  onAction,
  style,
}) {
  const { text, tint } = tones[tone];
  const announcementProps = useAnnouncement(title);
  return (
    <View {...announcementProps} style={[styles.banner, { backgroundColor: tint }, style]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        <AppText variant="label" color={text} style={styles.title}>
          {title}
        </AppText>
        {message && (
          <AppText variant="detail" color={text} numberOfLines={8}>
            {message}
          </AppText>
        )}
        {actionTitle && (
          <TextButton
            title={actionTitle}
            icon="arrow-forward-circle"
            variant="heading"
            color={text}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: 12 },
  content: { flex: 1, gap: spacing.xxs },
  title: { fontWeight: '700' },
  action: { justifyContent: 'flex-start', marginBottom: -spacing.sm },
});
