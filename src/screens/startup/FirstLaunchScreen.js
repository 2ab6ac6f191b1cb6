import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../../components/buttons/ActionButton.js';
import TextButton from '../../components/buttons/TextButton.js';
import AppLogo from '../../components/display/AppLogo.js';
import AppText from '../../components/display/AppText.js';
import IconTile from '../../components/display/IconTile.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { colors, contentColumn, spacing } from '../../theme/index.js';
import useRestorePicker from '../backup/useRestorePicker.js';
import FocusedToastOutlet from '../shared/frames/FocusedToastOutlet.js';
import useFinishOnboarding from './useFinishOnboarding.js';

// Android's cloud backup is turned off for this app, and iOS's is not.
const PHONE_BACKUP_EXCEPTION =
  Platform.OS === 'ios' ? ', here or with the iPhone’s own backup' : '';

const NOTES = [
  {
    icon: 'create-outline',
    title: 'You enter everything',
    text: 'Dockslip does not connect to carriers, email or any other service.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Records are kept on this phone',
    text: `It holds the only copy until you back it up${PHONE_BACKUP_EXCEPTION}. Dockslip uploads nothing, and has no account, ads or tracking.`,
  },
  {
    icon: 'information-circle-outline',
    title: 'An organizer, not advice',
    text: 'It gives no legal, insurance or financial advice. All values are estimates.',
  },
];

export default function FirstLaunchScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const finishOnboarding = useFinishOnboarding();
  const pickAndRestore = useRestorePicker();

  function openBoard() {
    finishOnboarding();
    navigation.replace('Tabs');
  }

  return (
    <ScreenFrame
      topBar={<View style={[styles.statusBarFill, { height: insets.top }]} />}
      toast={<FocusedToastOutlet />}
      footer={
        <>
          <ActionButton title="Get Started" onPress={openBoard} />
          <TextButton
            title="Restore from Backup"
            variant="strong"
            onPress={pickAndRestore}
            style={styles.restore}
          />
        </>
      }
    >
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.container}>
        <View style={styles.hero}>
          <AppLogo size={84} />
          <AppText role="heading" variant="countdown" color={colors.inverseText}>
            Dockslip
          </AppText>
          <AppText color={colors.topBarSecondaryText} isCentered>
            Freight claims, organized before the deadline.
          </AppText>
        </View>
        <View style={styles.notes}>
          <SectionCard style={styles.card}>
            {NOTES.map(({ icon, title, text }) => (
              <View key={title} style={styles.note}>
                <IconTile name={icon} />
                <View style={styles.noteText}>
                  <AppText variant="heading">{title}</AppText>
                  <AppText variant="detail" color={colors.secondaryText}>
                    {text}
                  </AppText>
                </View>
              </View>
            ))}
          </SectionCard>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  statusBarFill: { backgroundColor: colors.topBar },
  restore: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  container: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.topBar,
  },
  notes: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  card: { gap: spacing.xl, paddingVertical: spacing.xl },
  note: { flexDirection: 'row', gap: spacing.md },
  noteText: { flex: 1, gap: spacing.xxs },
});
