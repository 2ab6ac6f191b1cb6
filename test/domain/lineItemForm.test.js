import { buildLineValues, validateLineForm } from '../../src/domain/forms/lineItemForm.js';
import { buildLine } from '../support/builders.js';
import { testLargePaste, testLengthLimit } from '../support/formChecks.js';

function validateLine(values, otherLineItems = []) {
  const defaults = buildLineValues(buildLine({ qtyShipped: 10 }), '.');
  return validateLineForm(
    { ...defaults, ...values },
    { decimalSeparator: '.', currency: 'USD', otherLineItems },
  );
}

describe('line form', () => {
  test('an empty Rejected is 0', () => {
    expect(validateLine({ qtyRejected: ' ' }).fields.qtyRejected).toBe(0);
  });

  test.each([
    { description: '', sku: '007' },
    { qtyRejected: '10' },
    { unitValueText: '0' },
    { unitValueText: '10,000,000.00' },
    { condition: 'short', qtyReceived: '9' },
  ])('accepts %j', (values) => {
    expect(validateLine(values).errors).toEqual({});
  });

  test.each([
    [{ description: ' ' }, 'description', /description or a SKU/],
    [{ qtyShipped: '' }, 'qtyShipped', /how many were shipped/],
    [{ qtyShipped: '2.5' }, 'qtyShipped', /whole numbers only.*as a charge/],
    [{ qtyShipped: '1000000' }, 'qtyShipped', /999,999 at most/],
    [{ qtyReceived: '11' }, 'qtyReceived', /more than the 10 shipped/],
    [{ qtyRejected: '11' }, 'qtyRejected', /more than the 10 received/],
    [{ condition: 'short' }, 'qtyReceived', /less than Shipped/],
    [{ unitValueText: '' }, 'unitValueText', /Enter the unit value/],
    [{ unitValueText: '-5' }, 'unitValueText', /negative/],
    [{ unitValueText: '0.0642' }, 'unitValueText', /two decimals at most.*as a charge/],
    [{ unitValueText: '10000000.01' }, 'unitValueText', /10,000,000\.00/],
  ])('rejects %j at %s', (values, name, pattern) => {
    expect(validateLine(values).errors).toEqual({ [name]: expect.stringMatching(pattern) });
  });

  test.each([
    [{ qtyReceived: '9' }, true],
    [{ qtyReceived: '10' }, false],
    [{ qtyReceived: '9', condition: 'short' }, false],
  ])('with %j, includesShortage is stored as %s', (values, expected) => {
    const { fields } = validateLine({ ...values, includesShortage: true });
    expect(fields.includesShortage).toBe(expected);
  });

  test('a Received that follows Shipped does not repeat its error', () => {
    const values = { qtyShipped: '2.000', qtyReceived: '2.000', isReceivedCustom: false };
    expect(Object.keys(validateLine(values).errors)).toEqual(['qtyShipped']);
  });

  test('rejects a line that takes the claim over its total limit', () => {
    const otherLine = buildLine({ count: 100, unitValueMinor: 10_000_000_00 });
    expect(validateLine({}, [otherLine]).errors.unitValueText).toMatch('one billion');
  });
});

testLengthLimit(validateLine, 200, ['description', 'sku']);
testLargePaste(validateLine, ['qtyShipped', 'unitValueText', 'sku']);
