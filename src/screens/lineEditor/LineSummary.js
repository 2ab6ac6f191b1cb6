import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import WrapRow from '../../components/layout/WrapRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import { useSettings } from '../../context/StoreContext.js';
import {
  hasValidAmounts,
  hasValidQuantities,
  QUANTITY_NAMES,
} from '../../domain/forms/lineItemForm.js';
import { buildComplementaryLine, CONDITION_LABELS } from '../../domain/lineItems.js';
import { calculateLineValue, countAffectedUnits } from '../../domain/value.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import { formatMoney } from '../../utils/money.js';
import { formatCount, formatInteger } from '../../utils/quantity.js';
import { pickFields } from '../../utils/records.js';

const VALUE_FIELD_NAMES = ['condition', ...QUANTITY_NAMES, 'unitValueMinor'];

/** `lineItem` is null while the quantities or the unit value are incomplete. */
const LineValuePanel = memoizeShallow(function LineValuePanel({ lineItem }) {
  const { currency } = useSettings();
  const formula = lineItem
    ? `${formatInteger(countAffectedUnits(lineItem))} ${lineItem.condition} × ` +
      formatMoney(lineItem.unitValueMinor, currency)
    : 'Needs quantities and a unit value';

  return (
    <WrapRow isSpread rowGap={spacing.xs} style={styles.panel}>
      <View style={styles.formula}>
        <AppText variant="overline" color={tones.info.text}>
          Line value
        </AppText>
        <AppText variant="detail" color={colors.secondaryText}>
          {formula}
        </AppText>
      </View>
      <AppText variant="metric" color={tones.info.text}>
        {lineItem ? formatMoney(calculateLineValue(lineItem), currency) : '—'}
      </AppText>
    </WrapRow>
  );
});

function ComplementNotice({ complement, onPress }) {
  const units = formatCount(complement.qtyShipped, `${complement.condition} unit`);
  return (
    <NoticeBanner
      tone="info"
      title={`This line leaves out ${units}.`}
      message="A line counts one condition. A second line counts the rest."
      actionTitle={`Save & Add ${CONDITION_LABELS[complement.condition]} Line`}
      onAction={onPress}
    />
  );
}

/** The live line value, and notices about units that the line does not count. */
export default function LineSummary({ form, validateValues, otherLineItems, onAddComplement }) {
  const { fields, errors } = validateValues(useWatch({ control: form.control }));
  const isComplete = hasValidAmounts(errors);
  const complement =
    hasValidQuantities(errors) &&
    buildComplementaryLine({ description: '', ...fields }, otherLineItems);

  return (
    <>
      <LineValuePanel lineItem={isComplete ? pickFields(fields, VALUE_FIELD_NAMES) : null} />
      {isComplete && countAffectedUnits(fields) === 0 && (
        <NoticeBanner
          title="This line adds nothing to the estimate."
          message={`Enter the ${fields.condition} units in Rejected.`}
        />
      )}
      {complement && <ComplementNotice complement={complement} onPress={onAddComplement} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.primaryBackground,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.card,
  },
  formula: { flexShrink: 1 },
});
