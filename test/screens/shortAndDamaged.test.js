import { launchClaimDetail } from '../support/launchApp.js';
import { expectEstimate, launchNewLine } from '../support/lineChecks.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getControl, getFieldText, tapControls } = user;
const TILE = { description: 'Tile', unitValueMinor: 12_00 };
const DAMAGED_LINE = { ...TILE, qtyShipped: 100, qtyReceived: 90, qtyRejected: 5 };
const COMBINED_LINE = { ...DAMAGED_LINE, includesShortage: true };
const VERSION_1_PAIR = [DAMAGED_LINE, { ...TILE, condition: 'short', count: 10 }];

async function submitNewLine(type, [Shipped, Received, Rejected], options) {
  const app = await launchNewLine({ type }, options);
  await fillFields({ Description: 'Tile', Shipped, Received, Rejected, 'Unit value': '12' });
  await tapControls('Save Line');
  return app;
}

async function launchSavedLine(lines) {
  const app = await launchClaimDetail({ lines });
  await tapControls(/^Damaged.* · /);
  return { ...app, readLines: async () => (await app.readClaim()).lineItems };
}

const setSwitch = (label, value) => user.fireAndSettle(getControl(label), 'valueChange', value);

test.each([
  ['damaged', '100/90/5', 'Count Both, 5 damaged + 10 short', '$180.00'],
  ['damaged', '100/90/5', 'Only Damaged, 5 damaged', '$60.00'],
  ['rejected', '100/90/5', 'Only Rejected, 5 rejected', '$60.00'],
  ['short', '100/90/5', 'Count Both, 5 damaged + 10 short', '$180.00'],
  ['short', '100/90/5', 'Only Short, 10 short', '$120.00'],
  ['damaged', '10/5/0', 'Count as Short, 5 short', '$60.00'],
  ['damaged', '10/5/0', 'Save at 0.00, No units', '$0.00'],
  ['damaged', '10/10/0', 'Count All as Damaged, 10 damaged', '$120.00'],
  ['damaged', '10/10/0', 'Save at 0.00, No units', '$0.00'],
])('%s %s: "%s" shows and saves %s', async (type, quantities, choiceLabel, amountText) => {
  await submitNewLine(type, quantities.split('/'));
  await tapControls(`${choiceLabel}, ${amountText}`);
  expectEstimate(amountText);
});

describe('the question', () => {
  const QUANTITIES = ['100', '90', '5'];

  test('names the missing units', async () => {
    await submitNewLine('damaged', QUANTITIES);
    expectText('10 units are also missing');
    expectText('100 were shipped and 90 arrived.');
  });

  test('uses the singular for one unit', async () => {
    await submitNewLine('damaged', ['1', '0', '0']);
    expectText('1 unit is missing');
    expectText(/^1 was shipped/);
  });

  test('tells a refused delivery entered as Received 0 from a shortage', async () => {
    await submitNewLine('rejected', ['48', '0', '0']);
    expectText(/If you refused them, keep editing and tap All of them/);
  });

  test('Keep Editing saves nothing and keeps the input', async () => {
    const app = await submitNewLine('damaged', QUANTITIES);
    await tapControls('Keep Editing');
    expect(await app.readLines()).toEqual([]);
    expect(getFieldText('Received')).toBe('90');
  });

  test('is asked by Save & Add Another too', async () => {
    const app = await submitNewLine('damaged', QUANTITIES);
    await tapControls('Keep Editing', 'Save & Add Another', 'Count Both');
    expect(await app.readLines()).toMatchObject([COMBINED_LINE]);
    expect(getFieldText('Shipped')).toBe('');
  });

  test('a failed write after the answer keeps the form', async () => {
    const app = await submitNewLine('damaged', QUANTITIES);
    app.repository.failNextWrite();
    await tapControls('Count Both');
    expectText(/^Couldn’t save/);
    expect(getFieldText('Received')).toBe('90');
  });

  test('after Count Both, the packet has 100 shipped, once', async () => {
    const app = await submitNewLine('damaged', QUANTITIES);
    await tapControls('Count Both', 'Preview Packet', 'Copy');
    expect(app.copyText.mock.lastCall[0].match(/Shipped \d+/g)).toEqual(['Shipped 100']);
  });

  test('after Only Damaged, Claim Detail marks the missing units', async () => {
    await submitNewLine('damaged', QUANTITIES);
    await tapControls('Only Damaged');
    expectText('10 short not counted');
  });
});

describe('a damaged + short line', () => {
  test('reads "Damaged + short" in Claim Detail', async () => {
    await launchClaimDetail({ lines: [COMBINED_LINE] });
    expectText('Damaged + short · 15 × $12.00');
  });

  test('a new short line of the same product says so before Save', async () => {
    await launchNewLine({ type: 'short', lines: [COMBINED_LINE] });
    await fillFields({ Description: 'Tile', Shipped: '100', Received: '90', 'Unit value': '12' });
    expectText('Also counted as short on another line');
  });

  test('gives 300.00 with Received corrected to 80, and asks nothing', async () => {
    await launchSavedLine([COMBINED_LINE]);
    await fillFields({ Received: '80' });
    await tapControls('Save Line');
    expectEstimate('$300.00');
  });

  test('gives 60.00 and clears the flag with Received corrected to 100', async () => {
    const app = await launchSavedLine([COMBINED_LINE]);
    await fillFields({ Received: '100' });
    expectNoText('Also count missing units');
    await tapControls('Save Line');
    expectEstimate('$60.00');
    expect(await app.readLines()).toMatchObject([{ includesShortage: false }]);
  });

  test.each([
    [COMBINED_LINE, false, '$60.00'],
    [DAMAGED_LINE, true, '$180.00'],
  ])('its switch changes the count without a question (%#)', async (line, value, expected) => {
    await launchSavedLine([line]);
    await setSwitch('Also count missing units', value);
    await tapControls('Save Line');
    expectEstimate(expected);
  });

  test.each([
    [
      'Missing units arrived, 5 damaged still counted, $60.00',
      { qtyReceived: 100, resolved: false },
    ],
    ['Whole line, Nothing counted, $0.00', { qtyReceived: 90, resolved: true }],
    ['Keep Editing', { qtyReceived: 90, resolved: false }],
  ])('Resolved, answered with "%s", stores %j', async (answerLabel, expected) => {
    const app = await launchSavedLine([COMBINED_LINE]);
    await setSwitch('Resolved', true);
    await tapControls(answerLabel, 'Save Line');
    expectNoText('Edit Line');
    expect(await app.readLines()).toMatchObject([expected]);
  });
});

describe('a pair from version 1.0', () => {
  async function submitReceived80() {
    const app = await launchSavedLine(VERSION_1_PAIR);
    await fillFields({ Received: '80' });
    await tapControls('Save Line');
    return app;
  }

  test('is not marked as uncounted', async () => {
    await launchClaimDetail({ lines: VERSION_1_PAIR });
    expectNoText(/not counted/);
  });

  test('has no switch, which would count the shortage twice', async () => {
    await launchSavedLine(VERSION_1_PAIR);
    expectNoText('Also count missing units');
  });

  test('stays two lines and 180.00 when a SKU is added', async () => {
    const app = await launchSavedLine(VERSION_1_PAIR);
    await fillFields({ SKU: 'T-1' });
    await tapControls('Save Line');
    expectEstimate('$180.00');
    expect(await app.readLines()).toHaveLength(2);
  });

  test('the question names the other line', async () => {
    await submitReceived80();
    expectText(/The line “Tile” \(Short · 10 × \$12\.00\) is already on this claim/);
  });

  test('becomes one line of 300.00 when Received is corrected to 80', async () => {
    const app = await submitReceived80();
    await tapControls('Count Both, 5 damaged + 20 short Replaces that line, $300.00');
    expectEstimate('$300.00');
    expect(await app.readLines()).toHaveLength(1);
  });

  test('Undo restores both lines', async () => {
    const app = await submitReceived80();
    const storedLines = await app.readLines();
    await tapControls('Count Both', 'Undo');
    expect(await app.readLines()).toEqual(storedLines);
  });

  test('Only Damaged keeps the other line and marks the rest', async () => {
    await submitReceived80();
    await tapControls('Only Damaged, 5 damaged Keeps that line, $180.00');
    expectText('10 short not counted');
  });
});
