const symbolByOptions = new Map();

/** Cached, because Hermes is slow to construct an Intl formatter. */
function getSymbol(currency, locale, currencyDisplay) {
  const key = currency + locale + currencyDisplay;
  if (!symbolByOptions.has(key)) {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay });
    symbolByOptions.set(key, format.format(0).replace(/[\d.,\s]/g, ''));
  }
  return symbolByOptions.get(key);
}

/** Returns "$" for USD, or the code and a space for a currency without a symbol. */
export function getCurrencyPrefix(currency) {
  const symbol = getSymbol(currency, 'en-US', 'symbol');
  return /[A-Z]$/.test(symbol) ? `${symbol} ` : symbol;
}

function listSymbols(currency) {
  // An ISO 4217 code starts with its region's code.
  const region = currency.slice(0, 2);
  const symbols = [
    getSymbol(currency, 'en-US', 'symbol'),
    getSymbol(currency, 'en-US', 'narrowSymbol'),
    getSymbol(currency, `en-${region}`, 'symbol'),
  ];
  return symbols.includes('$') ? [...symbols, `${region}$`, `${region[0]}$`] : symbols;
}

/** Whether `label` names `currency`, as "cad", "$", "C$", "CA$" and "CAD $" name CAD. */
export function isCurrencyLabel(label, currency) {
  const labelKey = label.replace(/ /g, '').toLowerCase();
  const symbolLabels = listSymbols(currency).flatMap((symbol) => [symbol, currency + symbol]);
  return [currency, ...symbolLabels].some((knownLabel) => knownLabel.toLowerCase() === labelKey);
}
