import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../../components/buttons/ActionButton.js';
import AppLogo from '../../components/display/AppLogo.js';
import AppText from '../../components/display/AppText.js';
import IconTile from '../../components/display/IconTile.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { colors, contentColumn, spacing } from '../../theme/index.js';

const NOTES = [
  {
    icon: 'create-outline',
    title: 'You enter everything',
    text: 'Dockslip does not connect to carriers, email or any other service.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Records are kept on this phone',
    text: 'Dockslip never uploads them. No account, no ads and no tracking.',
  },
  {
    icon: 'information-circle-outline',
    title: 'An organizer, not advice',
    text: 'It gives no legal, insurance or financial advice. All values are estimates.',
  },
];

export default function FirstLaunchScreen({ onContinue }) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame
      topBar={<View style={[styles.statusBarFill, { height: insets.top }]} />}
      footer={<ActionButton title="Get Started" onPress={onContinue} />}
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
