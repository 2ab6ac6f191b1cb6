import MetricTile from '../../components/display/MetricTile.js';
import WrapRow from '../../components/layout/WrapRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';

export default function BoardTotals({ openValueMinor, openLineCount }) {
  const { formatMoney, formatQuantity } = useNumberFormat();
  return (
    <WrapRow>
      <MetricTile label="Estimated open value" value={formatMoney(openValueMinor)} />
      <MetricTile label="Open damaged lines" value={formatQuantity(openLineCount)} />
    </WrapRow>
  );
}
