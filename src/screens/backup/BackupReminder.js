import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import AppText from '../../components/display/AppText.js';
import Icon from '../../components/display/Icon.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { isReminderDismissed } from '../../domain/backupReminder.js';
import { spacing, tones } from '../../theme/index.js';
import DamageNotice from '../recovery/DamageNotice.js';
import useLastBackup from './useLastBackup.js';

const { text: TEXT_COLOR, tint: TINT_COLOR } = tones.info;

/** The Board's notice about the safety of the records. Damage comes before a due backup. */
export default function BackupReminder() {
  const navigation = useNavigation();
  const { dismissBackupReminder } = useActions();
  const { trackWrite } = useToast();
  const isDamaged = useStoreValue((state) => state.isDamaged);
  const { backupState, isDue, summaryText, changeText } = useLastBackup();
  const today = useToday();

  if (isDamaged) return <DamageNotice />;
  if (!isDue || isReminderDismissed(backupState, today)) return null;
  return (
    <WrapRow isSpread gap={spacing.xs} rowGap={0} style={styles.banner}>
      <View style={styles.message}>
        <Icon name="shield-outline" size={22} color={TEXT_COLOR} />
        <View style={styles.text}>
          <AppText variant="label" color={TEXT_COLOR} style={styles.strong}>
            {summaryText}
          </AppText>
          <AppText variant="detail" color={TEXT_COLOR}>
            {changeText ?? 'Keep a copy off this phone'}.
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <TextButton
          title="Later"
          variant="detail"
          color={TEXT_COLOR}
          onPress={() => trackWrite(dismissBackupReminder())}
        />
        <TextButton
          title="Back Up"
          variant="heading"
          color={TEXT_COLOR}
          onPress={() => navigation.navigate('Backup')}
        />
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: 12, backgroundColor: TINT_COLOR },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
  strong: { fontWeight: '700' },
  actions: { flexDirection: 'row', gap: spacing.md, marginLeft: 'auto' },
});
