import { parseMoneyField, parseQuantityField } from '../../src/domain/forms/fields.js';

test.each([
  ['2.000', '.', 'Rejected can be read two ways. Write 2 or 2000.'],
  ['2,000', ',', 'Rejected can be read two ways. Write 2 or 2000.'],
  ['1.200', '.', 'Rejected has too many decimals. Write 1200 if you mean thousands.'],
  ['12 cs', '.', 'Rejected takes digits only, such as 12.'],
  ['1 20', '.', 'Rejected has a comma, point or space out of place. Use digits only.'],
  ['1000000', ',', 'Rejected can be 999.999 at most.'],
])('the quantity %j with separator "%s" gets "%s"', (text, decimalSeparator, error) => {
  expect(parseQuantityField(text, { label: 'Rejected', decimalSeparator })).toEqual({ error });
});

test.each([
  ['25.000', '.', 'This amount can be read two ways. Write 25 or 25000.'],
  ['1,250', ',', 'This amount can be read two ways. Write 1,25 or 1250.'],
  ['1.255', '.', 'This amount has too many decimals. Write 1255 if you mean thousands.'],
  ['€40', '.', 'Amounts are in USD. Enter the USD amount, in digits only.'],
  ['free', ',', 'Use digits only, such as 25,00.'],
  ['1.2.3', ',', 'A comma, point or space is out of place. Write it like 1.250,00.'],
  ['1000000001', ',', 'The most is 1.000.000.000,00.'],
])('the amount %j with separator "%s" gets "%s"', (text, decimalSeparator, error) => {
  expect(parseMoneyField(text, { decimalSeparator, currency: 'USD' })).toEqual({ error });
});
