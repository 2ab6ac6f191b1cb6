import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import TouchTarget from '../../../components/buttons/TouchTarget.js';
import AppText from '../../../components/display/AppText.js';
import DateBadge from '../../../components/display/DateBadge.js';
import Icon from '../../../components/display/Icon.js';
import useIsLargeText from '../../../components/layout/useIsLargeText.js';
import ListRow from '../../../components/lists/ListRow.js';
import { useToday } from '../../../context/TodayContext.js';
import { formatReference, getNextActionText } from '../../../domain/claim.js';
import { describeActionDate } from '../../../domain/deadline.js';
import { colors, radii, spacing } from '../../../theme/index.js';

/** The check button opens Log Update with the action done. `isClaimNamed` adds carrier and number. */
export default function NextActionRow({ claim, isClaimNamed = false, onPress }) {
  const navigation = useNavigation();
  // With large text the badge would leave no room for a word; the caption also gives the day.
  const isLargeText = useIsLargeText();
  const title = getNextActionText(claim);
  const { text, isLate } = describeActionDate(claim, useToday());

  return (
    <View style={styles.row}>
      <ListRow
        leading={!isLargeText && <DateBadge date={claim.nextActionDate} isLate={isLate} />}
        title={title}
        onPress={onPress}
        style={styles.action}
      >
        <AppText variant="caption" numberOfLines={2}>
          <AppText variant={isLate ? 'captionStrong' : 'caption'} color={isLate && colors.danger}>
            {text}
          </AppText>
          {isClaimNamed && ` · ${claim.carrier}`}
        </AppText>
        {isClaimNamed && (
          <AppText variant="caption" numberOfLines={2}>
            {formatReference(claim)}
          </AppText>
        )}
      </ListRow>
      <TouchTarget
        label={`Mark done: ${title}, ${formatReference(claim)}`}
        onPress={() => navigation.navigate('LogUpdate', { claimId: claim.id, isActionDone: true })}
        style={styles.check}
      >
        <Icon name="checkmark" size={22} color={colors.primary} />
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  action: { flex: 1, paddingRight: spacing.sm },
  check: {
    alignItems: 'center',
    backgroundColor: colors.primaryBackground,
    borderRadius: radii.pill,
  },
});
