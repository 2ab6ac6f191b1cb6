import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import MetricTile from '../../components/display/MetricTile.js';
import PickerPill from '../../components/fields/PickerPill.js';
import TitledSection from '../../components/layout/TitledSection.js';
import WrapRow from '../../components/layout/WrapRow.js';
import CardList from '../../components/lists/CardList.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { PERIOD_LABELS } from '../../domain/periods.js';
import { describePeriod } from '../../domain/summaryText.js';
import { spacing } from '../../theme/index.js';
import AgeSection from './AgeSection.js';
import CarrierHeading from './CarrierHeading.js';
import CarrierRow from './CarrierRow.js';
import ReceivedFigures from './ReceivedFigures.js';

/** The carriers are the rows of a virtualized list, and everything above them is its header. */
export default function SummaryReport({ summary, period, periodKey, onPeriodChange }) {
  const { formatCount, formatMoney } = useNumberFormat();
  const { waiting, preparing, ageGroups, closed, carriers } = summary;
  const { receivedTitle, noClosedText, carriersTitle, noCarriersText } = describePeriod(period);
  const scaleMinor = carriers.reduce(
    (maximum, row) => Math.max(maximum, row.valueMinor, row.receivedMinor),
    0,
  );

  const renderTile = (label, { claimCount, valueMinor }) => (
    <MetricTile
      label={label}
      value={formatMoney(valueMinor)}
      caption={`Estimate for ${formatCount(claimCount, 'claim')}`}
    />
  );

  const periodPicker = (
    <View style={styles.picker}>
      <PickerPill
        label="Period"
        options={PERIOD_LABELS}
        value={periodKey}
        onChange={onPeriodChange}
      />
    </View>
  );

  const header = (
    <View style={styles.header}>
      <WrapRow>
        {renderTile('With the carrier', waiting)}
        {renderTile('Not filed yet', preparing)}
      </WrapRow>
      {waiting.claimCount > 0 && <AgeSection ageGroups={ageGroups} />}
      <TitledSection title="Results" action={periodPicker}>
        <ReceivedFigures closed={closed} title={receivedTitle} emptyText={noClosedText} />
      </TitledSection>
      {carriers.length > 0 ? (
        <CarrierHeading title={carriersTitle} />
      ) : (
        <TitledSection title={carriersTitle}>
          <AppText variant="caption">{noCarriersText}</AppText>
        </TitledSection>
      )}
    </View>
  );

  return (
    <CardList
      items={carriers}
      getKey={(row) => row.carrier}
      renderRow={(row) => <CarrierRow row={row} scaleMinor={scaleMinor} />}
      header={header}
      initialRowCount={6}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  picker: { paddingVertical: spacing.xs },
});
