import { screen } from '@testing-library/react-native';
import { getRelativeDate } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import {
  advanceTime,
  changeAppState,
  expectNoText,
  expectText,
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

test('a filed claim shows its value, age and next action', async () => {
  await launchApp({ claims: [FILED_CLAIM] });
  expect(screen.getByRole('button', { name: /Filed 34 days ago/ })).toHaveTextContent(
    /\$10\.00.*Jan 14: Call/,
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

test('a long section shows five rows and expands to all', async () => {
  await launchApp({ claims: Array(7).fill(BLOCKED_CLAIM) });
  expect(screen.getAllByLabelText(/ missing$/)).toHaveLength(5);
  await tapControls('Show all 7: Blocking proof');
  expect(screen.getAllByLabelText(/ missing$/)).toHaveLength(7);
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
