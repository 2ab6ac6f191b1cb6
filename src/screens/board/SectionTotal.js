import AppText from '../../components/display/AppText.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { joinText } from '../../utils/text.js';

/** The number of claims in a section and, with `hasTotal`, their estimated value. */
export default function SectionTotal({ claimCount, valueMinor, hasTotal, style }) {
  const { formatCount, formatMoney } = useNumberFormat();
  return (
    <AppText variant="caption" style={style}>
      {joinText([formatCount(claimCount, 'claim'), hasTotal && formatMoney(valueMinor)])}
    </AppText>
  );
}
