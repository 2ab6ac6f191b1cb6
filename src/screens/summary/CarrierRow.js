import useNumberFormat from '../../context/useNumberFormat.js';
import { describeCarrier, describeCarrierPayments } from '../../domain/summaryText.js';
import { chartColors } from '../../theme/index.js';
import BarRow from './BarRow.js';

export default function CarrierRow({ row, scaleMinor }) {
  const numberFormat = useNumberFormat();
  return (
    <BarRow
      title={row.carrier}
      total={row}
      caption={describeCarrierPayments(row, numberFormat)}
      label={describeCarrier(row, numberFormat)}
      segments={[
        { amountMinor: row.receivedMinor, color: chartColors.received },
        { amountMinor: row.valueMinor - row.receivedMinor, color: chartColors.remainder },
      ]}
      scaleMinor={scaleMinor}
    />
  );
}
