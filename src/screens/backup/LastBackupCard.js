import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useToday } from '../../context/TodayContext.js';
import { describeAge } from '../../domain/deadline.js';
import { spacing, tones } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';
import formatBackupTime from './formatBackupTime.js';

function getTone({ backupState, isDue }) {
  if (isDue) return 'warning';
  return backupState.lastBackupAt && !backupState.firstChangeAt ? 'success' : 'neutral';
}

/** `lastBackup` is the result of useLastBackup. */
export default function LastBackupCard({ lastBackup }) {
  const today = useToday();
  const { lastBackupAt } = lastBackup.backupState;
  const tone = getTone(lastBackup);
  return (
    <SectionCard edgeTone={tone}>
      <View accessible tabIndex={0} style={styles.text}>
        <AppText variant="overline">Last backup</AppText>
        <AppText variant="countdown" color={tones[tone].emphasis}>
          {lastBackupAt ? describeAge(lastBackupAt, today).replace('today', 'Today') : 'None yet'}
        </AppText>
        <AppText variant="caption">
          {lastBackupAt
            ? joinText([formatBackupTime(lastBackupAt), lastBackup.changeText])
            : 'Save or share one, so that a lost phone doesn’t lose your claims.'}
        </AppText>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xxs },
});
