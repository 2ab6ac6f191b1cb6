import { colors } from '../../theme/index.js';
import { getCurrencyPrefix } from '../../utils/currency.js';
import { reformatAmountText } from '../../utils/money.js';
import AppText from '../display/AppText.js';
import FormTextField from './FormTextField.js';

/** Shows the parsed amount on blur. */
export default function FormMoneyField({ currency, decimalSeparator, ...props }) {
  return (
    <FormTextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      formatText={(text) => reformatAmountText(text, decimalSeparator, currency)}
      leading={<AppText color={colors.placeholder}>{getCurrencyPrefix(currency).trim()}</AppText>}
      {...props}
    />
  );
}
