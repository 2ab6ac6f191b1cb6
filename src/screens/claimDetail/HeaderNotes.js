import { View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { countDaysFiledLate } from '../../domain/deadline.js';
import { FORM_STATUSES } from '../../domain/forms/statusForm.js';
import { describeReceivedAmount } from '../../domain/outcome.js';
import {
  calculateEstimatedValue,
  calculateItemizedValue,
  hasOverride,
} from '../../domain/value.js';
import { colors } from '../../theme/index.js';
import { formatDate } from '../../utils/calendarDate.js';

function DeadlineNote({ claim }) {
  const { formatMoney, formatCount } = useNumberFormat();
  const lateDayCount = countDaysFiledLate(claim);
  const detail =
    claim.amountReceivedMinor === null
      ? `was due ${formatDate(claim.dueDate)}`
      : describeReceivedAmount(
          claim.amountReceivedMinor,
          calculateEstimatedValue(claim),
          formatMoney,
        );

  return (
    <View>
      <AppText variant="caption">
        <AppText
          variant="captionStrong"
          color={lateDayCount > 0 ? colors.secondaryText : colors.success}
        >
          Deadline met
        </AppText>
        {` · ${detail}`}
      </AppText>
      {lateDayCount > 0 && (
        <AppText variant="captionStrong" color={colors.warning}>
          Filed {formatCount(lateDayCount, 'day')} after the due date
        </AppText>
      )}
    </View>
  );
}

/** The small print below the header's two figures. */
export default function HeaderNotes({ claim }) {
  const { formatMoney } = useNumberFormat();
  const itemizedLabel =
    claim.adjustments.length > 0 ? 'Lines, charges and credits' : 'Lines subtotal';
  return (
    <>
      {hasOverride(claim) && (
        <AppText variant="caption">
          Set by hand. {itemizedLabel}: {formatMoney(calculateItemizedValue(claim))}
        </AppText>
      )}
      {FORM_STATUSES.includes(claim.status) && <DeadlineNote claim={claim} />}
    </>
  );
}
