import { colors } from '../../theme/index.js';
import { formatAmount, getCurrencyPrefix, parseMoney } from '../../utils/money.js';
import AppText from '../display/AppText.js';
import FormTextField from './FormTextField.js';

/** Shows the parsed amount on blur; text that does not parse stays as typed. */
export default function FormMoneyField({ currency, decimalSeparator, ...props }) {
  function formatText(text) {
    const { amountMinor, errorCode } = parseMoney(text, decimalSeparator);
    return errorCode ? text : formatAmount(amountMinor, decimalSeparator);
  }

  return (
    <FormTextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      formatText={formatText}
      leading={<AppText color={colors.placeholder}>{getCurrencyPrefix(currency).trim()}</AppText>}
      {...props}
    />
  );
}
