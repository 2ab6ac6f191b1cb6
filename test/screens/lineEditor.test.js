import { launchClaimDetail } from '../support/launchApp.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getControl, getFieldText, tapControls } = user;
const LINE_TEXT = { Description: 'Tile', Shipped: '10', Rejected: '2', 'Unit value': '5' };
const MIXED_TEXT = {
  Description: 'Tile',
  Shipped: '100',
  Received: '90',
  Rejected: '5',
  'Unit value': '12',
};

async function launchNewLine(claimFields, options) {
  const app = await launchClaimDetail({ lines: [], ...claimFields }, options);
  await tapControls('Add line');
  return { ...app, readLines: async () => (await app.readClaim()).lineItems };
}

const getQuantityTexts = () => ['Shipped', 'Received', 'Rejected'].map(getFieldText);
const expectEstimate = (text) =>
  expect(getControl(/^Estimated value/)).toHaveAccessibleName(`Estimated value: ${text}`);

test.each([
  ['short', 'short'],
  ['rejected', 'rejected'],
  ['disputed', 'damaged'],
])('on a %s claim the condition starts as %s', async (type, condition) => {
  const app = await launchNewLine({ type });
  await fillFields({ ...LINE_TEXT, Received: '9' });
  await tapControls('Save Line');
  expect(await app.readLines()).toMatchObject([{ condition }]);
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

  test('does not follow on a saved line where it differs', async () => {
    await launchClaimDetail({ lines: [{ qtyShipped: 10, qtyReceived: 8 }] });
    await tapControls('Carton');
    await fillFields({ Shipped: '12' });
    expect(getFieldText('Received')).toBe('8');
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

  test('asks for Shipped first', async () => {
    await launchNewLine();
    await tapControls('All of them');
    expectText('Enter how many were shipped.');
  });
});

test('a line that affects 0 units warns and saves', async () => {
  const app = await launchNewLine();
  await fillFields({ ...LINE_TEXT, Rejected: '' });
  expectText('This line adds nothing to the estimate.');
  await tapControls('Save Line');
  expect(await app.readLines()).toMatchObject([{ qtyRejected: 0 }]);
});

describe.each([
  ['short', 'This line leaves out 5 damaged units.', 'Save & Add Damaged Line', ['5', '5', '5']],
  ['damaged', 'This line leaves out 10 short units.', 'Save & Add Short Line', ['10', '0', '0']],
])('a %s line with both kinds of loss', (type, notice, actionTitle, expectedTexts) => {
  beforeEach(async () => {
    await launchNewLine({ type });
    await fillFields(MIXED_TEXT);
  });

  test('names the uncounted units', () => {
    expectText(notice);
  });

  test('opens a second line for those units alone', async () => {
    await tapControls(actionTitle);
    expect(getQuantityTexts()).toEqual(expectedTexts);
  });

  test('totals 180.00 with its second line', async () => {
    await tapControls(actionTitle, 'Save Line');
    expectEstimate('$180.00');
  });

  test('hides the notice once the second line exists', async () => {
    await tapControls(actionTitle, 'Save Line', new RegExp(`^${type} · `, 'i'));
    expectNoText(notice);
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
