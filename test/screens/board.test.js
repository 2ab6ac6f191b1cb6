import { screen } from '@testing-library/react-native';
import * as boardModule from '../../src/domain/board.js';
import { getRelativeDate } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import {
  advanceTime,
  changeAppState,
  chooseOption,
  expectNoText,
  expectText,
  fillFields,
  tapControls,
} from '../support/user.js';

const BLOCKED_CLAIM = {
  missing: ['Bill of lading'],
  nextAction: 'Call',
  nextActionDate: getRelativeDate(-2),
};
const FILED_CLAIM = {
  status: 'filed',
  filedAt: '2026-12-07T18:00:00.000Z',
  nextAction: 'Call',
  nextActionDate: '2027-01-14',
};

test('the top card shows the handoff', async () => {
  await launchApp({
    claims: [{ receiver: 'Sample Clerk', location: 'Dock 3', carrierContact: 'Claims desk' }],
  });
  expectText('Received by Sample Clerk at Dock 3');
  expectText('Claims desk');
});

test.each([
  [{}, 'Packet ready to send'],
  [BLOCKED_CLAIM, 'Packet blocked: 1 required item missing'],
])('the top card shows the packet risk of %j', async (claimFields, expected) => {
  await launchApp({ claims: [claimFields] });
  expectText(expected);
});

test('the readiness bar shows the share of ready claims', async () => {
  await launchApp({ claims: [{}, BLOCKED_CLAIM] });
  expectText('1 of 2 open claims ready');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('a late next action is marked', async () => {
  await launchApp({ claims: [BLOCKED_CLAIM] });
  expectText('2 days late');
});

test('a claim with the carrier shows its value, claim number, status and wait', async () => {
  await launchApp({ claims: [{ ...FILED_CLAIM, carrierClaimNumber: 'NF-1' }] });
  expect(screen.getByRole('button', { name: /Filed 34 days ago/ })).toHaveTextContent(
    /\$10\.00PRO 0482-771936 · Claim NF-1FiledFiled 34 days ago/,
  );
});

test('with only closed claims, no deadline is pending', async () => {
  await launchApp({ claims: [{ status: 'paid' }] });
  expectText('No deadline pending');
  expectNoText('No claims yet');
});

test.each([
  ['Nearest deadline', BLOCKED_CLAIM],
  [/ missing$/, BLOCKED_CLAIM],
  ['Call', BLOCKED_CLAIM],
  [/Filed 34/, FILED_CLAIM],
])('tapping %s opens Claim Detail', async (label, claimFields) => {
  await launchApp({ claims: [claimFields] });
  await tapControls(label);
  expectText('Preview Packet');
});

test('the sections follow the top card in a fixed order', async () => {
  await launchApp({ claims: [BLOCKED_CLAIM, FILED_CLAIM] });
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Dockslip',
    'Next carrier action',
    'Blocking proof',
    'With the carrier',
  ]);
});

test('the claims with the carrier show their total', async () => {
  await launchApp({ claims: [FILED_CLAIM, { status: 'acknowledged' }] });
  expectText('2 claims · $20.00');
});

test('a claim with no filing date shows no wait', async () => {
  await launchApp({ claims: [{ status: 'acknowledged' }] });
  expectText('No filing date');
});

test('amounts use the phone’s separator', async () => {
  await launchApp({ claims: [{ estimatedValueOverrideMinor: 123_456 }], decimalSeparator: ',' });
  expect(screen.getAllByText('$1.234,56')).toHaveLength(2);
});

test('a late action on a filed claim replaces "Nothing planned"', async () => {
  await launchApp({ claims: [{}, { ...FILED_CLAIM, nextActionDate: getRelativeDate(-22) }] });
  expectText('22 days late');
  expectNoText(/^Nothing planned/);
});

test('a denied claim with an appeal due is listed with its number', async () => {
  await launchApp({
    claims: [{ status: 'denied', nextAction: 'Appeal', nextActionDate: getRelativeDate(1) }],
  });
  expectText('Tomorrow');
  expectText('PRO 0482-771936');
});

test('every missing item is named', async () => {
  const missing = Array.from({ length: 9 }, (_, index) => `Document ${index + 1}`);
  const customEvidence = missing.map((label) => ({ label, required: true }));
  await launchApp({ claims: [{ customEvidence, missing }] });
  expect(screen.getAllByText(/^Document \d$/)).toHaveLength(9);
});

describe('the other deadlines', () => {
  const launchWithDaysLeft = (dayOffsets) =>
    launchApp({
      claims: dayOffsets.map((dayOffset) => ({
        carrier: `Due in ${dayOffset}`,
        dueDate: getRelativeDate(dayOffset),
        estimatedValueOverrideMinor: 1000 + dayOffset,
      })),
    });

  test.each([
    [[5, 12, 15], '1 more claim at risk'],
    [[-3, -2, -1], '2 more claims overdue'],
    [[-3, -1, 0, 14], '1 more claim overdue, 2 at risk'],
  ])('with %j days left read "%s"', async (dayOffsets, expected) => {
    await launchWithDaysLeft(dayOffsets);
    expectText(expected);
  });

  test('have no row if only the top claim is at risk', async () => {
    await launchWithDaysLeft([5, 15]);
    expectNoText(/more claim/);
  });

  test('open the Claims tab unfiltered and sorted by due date', async () => {
    await launchWithDaysLeft([5, 12]);
    await tapControls('Claims');
    await chooseOption('Sort', 'value');
    await chooseOption('Status filter', 'paid');
    await fillFields({ Search: 'zzz' });
    await tapControls('Board', '1 more claim at risk');
    expect(screen.getAllByText(/^Due in/).map(({ props }) => props.children)).toEqual([
      'Due in 5',
      'Due in 12',
    ]);
  });
});

describe('Show all', () => {
  const getBlockedRows = () => screen.getAllByLabelText(/ missing$/);

  test('is absent for five rows', async () => {
    await launchApp({ claims: Array(5).fill(BLOCKED_CLAIM) });
    expectNoText(/^Show all/);
  });

  test('follows the first five rows', async () => {
    await launchApp({ claims: Array(7).fill(BLOCKED_CLAIM) });
    expect(getBlockedRows()).toHaveLength(5);
  });

  test('opens every claim of the section', async () => {
    await launchApp({ claims: Array(7).fill(BLOCKED_CLAIM) });
    await tapControls('Show all 7: Blocking proof');
    expect(getBlockedRows()).toHaveLength(7);
  });

  test('renders only the first rows of a long list', async () => {
    await launchApp({ claims: Array(120).fill({ status: 'filed' }) });
    await tapControls('Show all 120: With the carrier');
    expect(screen.getAllByText('Filed today').length).toBeLessThan(30);
  });

  test('follows an edit', async () => {
    await launchApp({ claims: Array(7).fill(BLOCKED_CLAIM) });
    await tapControls('Show all 7: Blocking proof', / missing$/, 'Bill of lading', 'Back');
    expect(getBlockedRows()).toHaveLength(6);
  });

  test('says so when its last claim is resolved', async () => {
    await launchApp({ claims: Array(6).fill(BLOCKED_CLAIM) });
    await tapControls('Show all 6: Blocking proof');
    for (let index = 0; index < 6; index += 1) {
      await tapControls(/ missing$/, 'Bill of lading', 'Back');
    }
    expectText('All caught up');
  });
});

describe('an edit on another screen', () => {
  beforeEach(async () => {
    await launchApp({ claims: [BLOCKED_CLAIM] });
    await tapControls('Nearest deadline');
  });

  test('does not recompute the Board', async () => {
    const buildBoard = jest.spyOn(boardModule, 'buildBoard');
    await tapControls('Bill of lading');
    expect(buildBoard).not.toHaveBeenCalled();
  });

  test('is shown on return', async () => {
    await tapControls('Bill of lading', 'Back');
    expectText('1 of 1 open claim ready');
  });
});

describe('today', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
    await launchApp({ claims: [{ dueDate: getRelativeDate(1) }] });
  });

  test('advances at midnight', async () => {
    await advanceTime(60_000);
    expectText('Due today');
  });

  test('advances on return to the foreground', async () => {
    jest.setSystemTime(new Date(2027, 0, 12, 8));
    await changeAppState('active');
    expectText('1 day overdue');
  });
});
