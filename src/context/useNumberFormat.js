import { formatMoney } from '../utils/money.js';
import { formatCount, formatInteger } from '../utils/quantity.js';
import { useDependencies } from './DependenciesContext.js';
import { useSettings } from './StoreContext.js';

/** Returns formatters for a screen, which follow the phone's separator and the currency setting. */
export default function useNumberFormat() {
  const { decimalSeparator } = useDependencies();
  const { currency } = useSettings();
  return {
    currency,
    decimalSeparator,
    formatMoney: (amountMinor) =>
      formatMoney(amountMinor, currency, decimalSeparator).replace('-', '−'),
    formatCount: (count, noun) => formatCount(count, noun, decimalSeparator),
    formatQuantity: (quantity) => formatInteger(quantity, decimalSeparator),
  };
}
