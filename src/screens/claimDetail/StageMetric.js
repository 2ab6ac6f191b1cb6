import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import Metric from '../../components/display/Metric.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeAge, formatCountdown, getDeadline } from '../../domain/deadline.js';
import { FORM_STATUSES } from '../../domain/forms/statusForm.js';
import { isPreparing, isWaiting, STATUS_LABELS } from '../../domain/status.js';
import { colors, tones } from '../../theme/index.js';
import { convertToCalendarDate, formatDate } from '../../utils/calendarDate.js';
import { TONE_BY_RISK } from '../shared/claims/claimTones.js';

const UNRECORDED = { value: 'Not recorded', color: colors.placeholder };

function describeEvent(verb, dateTime, today) {
  const age = describeAge(dateTime, today);
  return {
    label: `${verb} ${formatDate(convertToCalendarDate(dateTime))}`,
    value: age[0].toUpperCase() + age.slice(1),
  };
}

function describeStage(claim, { today, riskThresholdDays, formatMoney }) {
  if (isPreparing(claim)) {
    const deadline = getDeadline(claim, riskThresholdDays, today);
    return {
      label: `Due ${formatDate(claim.dueDate)}`,
      value: formatCountdown(deadline),
      color: tones[TONE_BY_RISK[deadline.risk]].emphasis,
    };
  }
  if (isWaiting(claim)) {
    return claim.filedAt
      ? describeEvent('Filed', claim.filedAt, today)
      : { label: 'Filed on', ...UNRECORDED };
  }
  if (claim.status !== 'paid') {
    return describeEvent(STATUS_LABELS[claim.status], claim.closedAt, today);
  }
  if (claim.amountReceivedMinor === null) return { label: 'Received', ...UNRECORDED };
  return {
    label: 'Received',
    value: formatMoney(claim.amountReceivedMinor),
    color: colors.success,
  };
}

/** The key figure of the claim's stage. After filing, it opens the form that corrects it. */
export default function StageMetric({ claim, style }) {
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormat();
  const { riskThresholdDays } = useSettings();
  const metricProps = describeStage(claim, { today: useToday(), riskThresholdDays, formatMoney });
  const label = `${metricProps.label}: ${metricProps.value}`;

  if (!FORM_STATUSES.includes(claim.status)) {
    return (
      <View accessible style={style}>
        <Metric {...metricProps} />
      </View>
    );
  }
  return (
    <TouchTarget
      label={label}
      onPress={() => navigation.navigate('StatusForm', { claimId: claim.id, status: claim.status })}
      style={style}
    >
      <Metric {...metricProps} isEditable />
    </TouchTarget>
  );
}
