/** Read from formatted text, because Hermes has `formatToParts` on Android only. */
export function getDecimalSeparator(locale) {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}
