import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { launchClaimDetail } from '../support/launchApp.js';
import { expectEstimate, launchNewLine } from '../support/lineChecks.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getControl, getFieldText, tapControls } = user;
const LINE_TEXT = { Description: 'Tile', Shipped: '10', Rejected: '2', 'Unit value': '5' };

const getQuantityTexts = () => ['Shipped', 'Received', 'Rejected'].map(getFieldText);

test.each([
  ['short', 'short'],
  ['rejected', 'rejected'],
  ['disputed', 'damaged'],
])('on a %s claim the condition starts as %s', async (type, condition) => {
  const app = await launchNewLine({ type });
  await fillFields({ ...LINE_TEXT, Received: '9' });
  await tapControls('Save Line', /^Only /);
  expect(await app.readLines()).toMatchObject([{ condition }]);
});

test('a new line focuses Description only after the transition', async () => {
  await launchNewLine();
  expect(user.getFocusedLabel()).toBeUndefined();
  await user.runAndSettle(() =>
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.onAppear(),
  );
  expect(user.getFocusedLabel()).toBe('Description');
});

describe('Received', () => {
  test('follows Shipped on a damaged line', async () => {
    await launchNewLine();
    await fillFields({ Shipped: '40' });
    expect(getFieldText('Received')).toBe('40');
  });

  test('stops following once edited', async () => {
    await launchNewLine();
    await fillFields({ Received: '38', Shipped: '40' });
    expect(getFieldText('Received')).toBe('38');
  });

  test('stays 12 when Shipped is corrected to 15 in a saved 12 / 12 / 3', async () => {
    await launchClaimDetail({ lines: [{ qtyShipped: 12, count: 3 }] });
    await tapControls('Carton');
    await fillFields({ Shipped: '15' });
    expect(getFieldText('Received')).toBe('12');
  });

  test('is cleared when the line becomes short', async () => {
    await launchNewLine();
    await fillFields({ Shipped: '40' });
    await user.chooseOption('Condition', 'short');
    expect(getFieldText('Received')).toBe('');
  });
});

describe('All of them', () => {
  test('saves 48 refused at 20.00 as 960.00', async () => {
    await launchNewLine({ type: 'rejected' });
    await fillFields({
      Description: 'Pallet',
      Shipped: '48',
      Received: '0',
      'Unit value': '20.00',
    });
    await tapControls('All of them', 'Save Line');
    expectEstimate('$960.00');
  });

  test('keeps a shortage', async () => {
    await launchNewLine();
    await fillFields({ Shipped: '100', Received: '90' });
    await tapControls('All of them');
    expect(getQuantityTexts()).toEqual(['100', '90', '90']);
  });

  test('asks for Shipped first', async () => {
    await launchNewLine();
    await tapControls('All of them');
    expectText('Enter how many were shipped.');
  });
});

describe('quantities', () => {
  test('Rejected 2.000 gets a message and is not saved', async () => {
    const app = await launchNewLine();
    await fillFields({ ...LINE_TEXT, Shipped: '5000', Rejected: '2.000', 'Unit value': '18.50' });
    await tapControls('Save Line');
    expectText(/Write 2 or 2000/);
    expect(await app.readLines()).toEqual([]);
  });

  test.each([
    ['.', '2,000', '2000'],
    [',', '2.000', '2000'],
    ['.', '۱۲', '12'],
    ['.', '2.000', '2.000'],
  ])('with separator "%s", %j shows as %j on blur', async (decimalSeparator, text, expected) => {
    await launchNewLine({}, { decimalSeparator });
    await fillFields({ Shipped: text });
    await user.fireAndSettle(getControl('Shipped'), 'blur');
    expect(getQuantityTexts()).toEqual([expected, expected, '']);
  });
});

describe('the value panel', () => {
  test.each([
    [{ Rejected: '11' }, 'Rejected can’t be more than the 10 received.'],
    [{ 'Unit value': '' }, 'Enter the unit value, or 0 if you don’t know it yet.'],
    [{ Rejected: '' }, 'Adds nothing to the estimate'],
    [{ Received: '7' }, '3 short not counted'],
  ])('for %j says "%s" before Save', async (textByLabel, expected) => {
    await launchNewLine();
    await fillFields({ ...LINE_TEXT, ...textByLabel });
    expectText(expected);
  });

  test('uses the phone’s separator', async () => {
    await launchNewLine({}, { decimalSeparator: ',' });
    await fillFields({ ...LINE_TEXT, Shipped: '1200', Rejected: '1200', 'Unit value': '1,5' });
    expectText('1.200 damaged × $1,50');
    expectText('$1.800,00');
  });
});

describe('unit value', () => {
  test.each([
    ['.', '$1,250', '1,250.00'],
    [',', '1.250', '1.250,00'],
    ['.', '86,4', '86.40'],
    ['.', '1.250', '1.250'],
  ])(
    'with separator "%s", %j shows as %j on blur',
    async (decimalSeparator, typedText, expected) => {
      await launchNewLine({}, { decimalSeparator });
      await fillFields({ 'Unit value': typedText });
      await user.fireAndSettle(getControl('Unit value'), 'blur');
      expect(getFieldText('Unit value')).toBe(expected);
    },
  );

  test('€25 with USD in Settings gets a message and is not saved', async () => {
    const app = await launchNewLine();
    await fillFields({ ...LINE_TEXT, 'Unit value': '€25' });
    await tapControls('Save Line');
    expectText(/^Amounts are in USD/);
    expect(await app.readLines()).toEqual([]);
  });

  test('€25 with EUR in Settings is saved', async () => {
    const app = await launchNewLine({}, { settings: { currency: 'EUR' } });
    await fillFields({ ...LINE_TEXT, 'Unit value': '€25' });
    await tapControls('Save Line');
    expect(await app.readLines()).toMatchObject([{ unitValueMinor: 2500 }]);
  });

  test('three decimals get a message on blur', async () => {
    await launchNewLine();
    await fillFields({ 'Unit value': '0.125' });
    await user.fireAndSettle(getControl('Unit value'), 'blur');
    expectText(/two decimals at most/);
  });
});

test('Save & Add Another saves and opens a blank line', async () => {
  const app = await launchNewLine();
  await fillFields(LINE_TEXT);
  await tapControls('Save & Add Another');
  expect(await app.readLines()).toHaveLength(1);
  expect(getQuantityTexts()).toEqual(['', '', '']);
});

test('Save & Add Another dismisses the keyboard', async () => {
  await launchNewLine();
  await fillFields(LINE_TEXT);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tapControls('Save & Add Another');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('Save & Add Another on line 200 saves it and opens no form', async () => {
  const app = await launchNewLine({ lines: Array(199).fill({}) });
  await fillFields(LINE_TEXT);
  await tapControls('Save & Add Another');
  expect(await app.readLines()).toHaveLength(200);
  expectText(/^Line saved. A claim holds up to 200 lines/);
  expectNoText('Save Line');
});

test('opening and saving a fully populated line changes nothing', async () => {
  const line = {
    sku: '00-17b',
    condition: 'rejected',
    qtyShipped: 2000,
    qtyReceived: 1500,
    qtyRejected: 1250,
    unitValueMinor: 1250_05,
    includesShortage: true,
    resolved: true,
  };
  const app = await launchClaimDetail({ lines: [line] });
  const storedClaim = await app.readClaim();
  await tapControls('Carton', 'Save Line');
  expectNoText('Edit Line');
  expect(await app.readClaim()).toEqual(storedClaim);
});

test('two quick taps on Save Line add one line', async () => {
  const app = await launchNewLine();
  await fillFields(LINE_TEXT);
  await user.doubleTapControl('Save Line');
  expect(await app.readLines()).toHaveLength(1);
});

test('a resolved line leaves the estimate', async () => {
  await launchClaimDetail({ lines: [{}, { description: 'Crate', count: 3 }] });
  await tapControls(/^Crate/);
  await user.fireAndSettle(getControl('Resolved'), 'valueChange', true);
  await tapControls('Save Line');
  expectEstimate('$10.00');
});

test('Delete Line removes it and offers Undo', async () => {
  await launchClaimDetail();
  await tapControls(/^Carton/, 'Delete Line');
  expectEstimate('$0.00');
  await tapControls('Undo');
  expectEstimate('$10.00');
});

test('line 201 is refused before anything is typed', async () => {
  await launchNewLine({ lines: Array(200).fill({}) });
  expectText(/A claim holds up to 200 lines/);
  expectNoText('Add Line');
});
