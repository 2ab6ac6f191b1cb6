import { StyleSheet } from 'react-native';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import { useClaim } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { calculateNetTotal, isEstimateHeldAtZero } from '../../domain/value.js';
import { spacing } from '../../theme/index.js';

export default function ExcessCreditNotice({ claimId }) {
  const claim = useClaim(claimId);
  const { formatMoney } = useNumberFormat();
  if (!isEstimateHeldAtZero(claim)) return null;

  return (
    <NoticeBanner
      title={`Credits are ${formatMoney(-calculateNetTotal(claim))} more than the rest.`}
      message={`The estimate stays at ${formatMoney(0)}. Check the credits and the lines.`}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
