import { screen } from '@testing-library/react-native';
import { colors } from '../../src/theme/index.js';
import { convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { getRelativeDate } from '../support/builders.js';
import { launchClaimDetail } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  fillFields,
  getDateText,
  getFieldText,
  pickDate,
  tapControls,
} from '../support/user.js';

const FILED_AT = '2026-11-03T21:15:00.000Z';
const CLOSED_AT = '2026-12-02T16:00:00.000Z';
const FILED = { status: 'filed', filedAt: FILED_AT };
const PAID = { status: 'paid', filedAt: FILED_AT, closedAt: CLOSED_AT, amountReceivedMinor: 620 };
const FOLLOW_UP = { nextAction: 'Call the desk', nextActionDate: '2027-01-20' };

async function chooseStatus(label) {
  await tapControls(/^Status: /, label);
}

async function saveStatus(label) {
  await chooseStatus(label);
  await tapControls('Save');
}

describe('Filed', () => {
  test('the status changes only when the form is saved', async () => {
    const app = await launchClaimDetail();
    await chooseStatus('Filed');
    await tapControls('Cancel');
    expect((await app.readClaim()).status).toBe('draft');
  });

  test('the defaults file today and follow up in 30 days', async () => {
    const app = await launchClaimDetail(FOLLOW_UP);
    await saveStatus('Filed');
    expect(await app.readClaim()).toMatchObject({
      status: 'filed',
      filedAt: expect.stringMatching(/^2027-01-10T15:41/),
      nextAction: 'Check claim status',
      nextActionDate: getRelativeDate(30),
    });
  });

  test('an earlier day is stored as local noon', async () => {
    const app = await launchClaimDetail();
    await chooseStatus('Filed');
    await pickDate('Filed on', '2027-01-06');
    await tapControls('Save');
    expect((await app.readClaim()).filedAt).toBe(convertToLocalNoon('2027-01-06').toISOString());
  });

  test('a future day is refused at its field', async () => {
    await launchClaimDetail();
    await chooseStatus('Filed');
    await pickDate('Filed on', '2027-01-11');
    await tapControls('Save');
    expectText('Pick today or an earlier day.');
  });

  test('the filing date survives Acknowledged and then Filed', async () => {
    const app = await launchClaimDetail(FILED);
    await saveStatus('Acknowledged');
    await saveStatus('Filed');
    expect((await app.readClaim()).filedAt).toBe(FILED_AT);
  });

  test('a day before the delivery is warned about', async () => {
    await launchClaimDetail();
    await chooseStatus('Filed');
    await pickDate('Filed on', '2026-01-05');
    expectText('This is before the delivery date. Check the year.');
  });

  test('None saves no follow-up', async () => {
    const app = await launchClaimDetail();
    await chooseStatus('Filed');
    await tapControls('None', 'Save');
    expect(await app.readClaim()).toMatchObject({ nextAction: null, nextActionDate: null });
  });
});

describe('Acknowledged', () => {
  test('invents no filing date', async () => {
    const app = await launchClaimDetail();
    await saveStatus('Acknowledged');
    expect((await app.readClaim()).filedAt).toBeNull();
  });

  test('keeps the next action', async () => {
    const app = await launchClaimDetail({ ...FILED, ...FOLLOW_UP });
    await saveStatus('Acknowledged');
    expect(await app.readClaim()).toMatchObject(FOLLOW_UP);
  });

  test('logs the number, the status and what happened', async () => {
    const app = await launchClaimDetail(FILED);
    await chooseStatus('Acknowledged');
    await fillFields({ 'Carrier’s claim number': ' 007-A ', 'What happened': 'Letter arrived.' });
    await tapControls('Save');
    expect(await app.readActivity()).toEqual([
      'Carrier’s claim number: 007-A',
      'Filed to Acknowledged',
      'Letter arrived.',
    ]);
  });
});

describe('Paid', () => {
  test.each([
    ['', null],
    ['0', 0],
    ['$6.20', 620],
    ['1,000', 100_000],
  ])('the amount %j is stored as %j', async (text, expected) => {
    const app = await launchClaimDetail(FILED);
    await chooseStatus('Paid');
    await fillFields({ 'Amount received': text });
    await tapControls('Save');
    expect((await app.readClaim()).amountReceivedMinor).toBe(expected);
  });

  test('In full enters the estimate', async () => {
    await launchClaimDetail(FILED);
    await chooseStatus('Paid');
    await tapControls(/^In full/);
    expect(getFieldText('Amount received')).toBe('10.00');
  });

  test('an amount in another currency is refused and kept', async () => {
    const app = await launchClaimDetail(FILED);
    await chooseStatus('Paid');
    await fillFields({ 'Amount received': '€6' });
    await tapControls('Save');
    expect([(await app.readClaim()).status, getFieldText('Amount received')]).toEqual([
      'filed',
      '€6',
    ]);
  });

  test('a closing date before the filing date is refused', async () => {
    await launchClaimDetail(FILED);
    await chooseStatus('Paid');
    await pickDate('Paid on', '2026-11-02');
    await tapControls('Save');
    expectText('Pick a day on or after the filing date.');
  });

  test('the day of an afternoon filing is accepted as the closing date', async () => {
    const app = await launchClaimDetail(FILED);
    await chooseStatus('Paid');
    await pickDate('Paid on', '2026-11-03');
    await tapControls('Save');
    expect((await app.readClaim()).status).toBe('paid');
  });

  test('a closing date of today is stored as the time now', async () => {
    const app = await launchClaimDetail(FILED);
    await saveStatus('Paid');
    expect((await app.readClaim()).closedAt).toMatch(/^2027-01-10T15:41/);
  });

  test('clears the next action', async () => {
    const app = await launchClaimDetail({ ...FILED, ...FOLLOW_UP });
    await saveStatus('Paid');
    expect(await app.readClaim()).toMatchObject({ nextAction: null, nextActionDate: null });
  });

  test('the header compares the amount with the unchanged estimate', async () => {
    await launchClaimDetail(PAID);
    expectText('Deadline met · $3.80 under the estimate');
  });
});

describe('Denied', () => {
  test('the follow-up starts empty', async () => {
    await launchClaimDetail({ ...FILED, ...FOLLOW_UP });
    await chooseStatus('Denied');
    expect([getFieldText('Next action'), getDateText('Next action date')]).toEqual(['', 'No date']);
  });

  test('the closing date starts as today, even on a closed claim', async () => {
    await launchClaimDetail(PAID);
    await chooseStatus('Denied');
    expect(getDateText('Denied on')).toBe('Jan 10, 2027');
  });

  test('an appeal keeps the filing date and clears the closing date', async () => {
    const app = await launchClaimDetail({ status: 'denied', filedAt: FILED_AT });
    await saveStatus('Filed');
    expect(await app.readClaim()).toMatchObject({ filedAt: FILED_AT, closedAt: null });
  });
});

describe('a correction', () => {
  test.each([
    [/^Filed Nov 3/, { ...FILED, ...FOLLOW_UP }],
    [/^Filed Nov 3/, { ...FILED, ...FOLLOW_UP, status: 'acknowledged' }],
    [/^Received: /, PAID],
    [/^Denied Dec 2/, { ...FILED, ...FOLLOW_UP, status: 'denied', closedAt: CLOSED_AT }],
  ])('opened from %s and saved changes nothing', async (label, fields) => {
    const app = await launchClaimDetail({ ...fields, carrierClaimNumber: 'CV-1' });
    const claim = await app.readClaim();
    await tapControls(label, 'Save');
    expect(await app.readClaim()).toEqual(claim);
  });

  test('logs the replaced amount', async () => {
    const app = await launchClaimDetail(PAID);
    await tapControls(/^Received: /);
    await fillFields({ 'Amount received': '7' });
    await tapControls('Save');
    expect(await app.readActivity()).toEqual(['Amount received: 7.00 (was 6.20)']);
  });
});

describe('a status without a form', () => {
  test('Withdrawn closes today and clears the next action', async () => {
    const app = await launchClaimDetail(FOLLOW_UP);
    await chooseStatus('Withdrawn');
    expect(await app.readClaim()).toMatchObject({
      closedAt: expect.stringMatching(/^2027-01-10/),
      nextAction: null,
    });
  });

  test('reopening logs the values that it clears', async () => {
    const app = await launchClaimDetail(PAID);
    await chooseStatus('Gathering');
    expect(await app.readActivity()).toEqual([
      'Filing date cleared (was Nov 3, 2026)',
      'Closing date cleared (was Dec 2, 2026)',
      'Amount received cleared (was 6.20)',
      'Paid to Gathering',
    ]);
  });

  test('Undo restores the values that reopening cleared', async () => {
    const app = await launchClaimDetail(PAID);
    await chooseStatus('Gathering');
    await tapControls('Undo');
    expect(await app.readClaim()).toMatchObject(PAID);
  });
});

describe('the deadline after filing', () => {
  const LATE = { ...FILED, deliveryDate: '2026-01-05', dueDate: '2026-08-02' };

  test('is green if the filing was in time', async () => {
    await launchClaimDetail(FILED);
    expect(screen.getByText('Deadline met')).toHaveStyle({ color: colors.success });
    expectNoText(/after the due date/);
  });

  test('is not green if the filing was late', async () => {
    await launchClaimDetail(LATE);
    expect(screen.getByText('Deadline met')).not.toHaveStyle({ color: colors.success });
  });

  test('says how late the filing was', async () => {
    await launchClaimDetail(LATE);
    expectText('Filed 93 days after the due date');
  });
});

describe('a version 1 claim', () => {
  test('paid shows no invented amount', async () => {
    await launchClaimDetail({ status: 'paid' });
    expect(screen.getByLabelText('Received: Not recorded')).toBeOnTheScreen();
  });

  test('acknowledged shows no invented filing date', async () => {
    await launchClaimDetail({ status: 'acknowledged' });
    expect(screen.getByLabelText('Filed on: Not recorded')).toBeOnTheScreen();
  });

  test.each(['paid', 'withdrawn'])(
    '%s does not show its old next action as late',
    async (status) => {
      await launchClaimDetail({ status, nextAction: 'Call', nextActionDate: '2026-12-01' });
      expectText('Call');
      expectNoText(/late/);
    },
  );
});
