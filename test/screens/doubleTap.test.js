import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/buttons/tapGuard.js';
import { findEvidence } from '../support/builders.js';
import { launchClaimDetail } from '../support/launchApp.js';
import {
  advanceTime,
  expectText,
  fireAndSettle,
  getControl,
  tapControls,
  touchControl,
} from '../support/user.js';

const readState = async (app, label) => findEvidence(await app.readClaim(), label).state;

test('the second tap on a status does not untick the proof beneath the sheet', async () => {
  const app = await launchClaimDetail();
  await tapControls('Status: Draft');
  await touchControl('Withdrawn');
  await advanceTime(150);
  await touchControl('Bill of lading');
  expect(await readState(app, 'Bill of lading')).toBe('have');
});

test('the second tap on Mark as Ready does not tick the row that moves under it', async () => {
  const app = await launchClaimDetail();
  await tapControls('All 7 items');
  await touchControl('Mark as Ready');
  await touchControl('Inspection report', 330);
  expect(await readState(app, 'Inspection report')).toBe('missing');
});

test('the second tap on Delete Line does not hit Undo', async () => {
  const app = await launchClaimDetail();
  await tapControls(/^Carton/);
  await touchControl('Delete Line');
  await touchControl('Undo');
  expect((await app.readClaim()).lineItems).toEqual([]);
});

test('the second tap does not change the tab that appears under it', async () => {
  await launchClaimDetail();
  await touchControl('Back');
  await touchControl('Settings');
  expect(getControl('Claims')).toBeSelected();
});

test('the second tap does not flip a switch', async () => {
  await launchClaimDetail();
  await tapControls('All 7 items');
  await touchControl('Add Evidence Item');
  await touchControl('Required');
  expect(getControl('Required').props.value).toBeFalsy();
});

test('a triple tap acts once', async () => {
  const app = await launchClaimDetail();
  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    await touchControl('Bill of lading');
    await advanceTime(200);
  }
  expect(await app.readActivity()).toEqual(['Bill of lading: Missing']);
});

test('a tap after the interval counts', async () => {
  const app = await launchClaimDetail();
  await touchControl('Bill of lading');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await touchControl('Bill of lading');
  expect(await readState(app, 'Bill of lading')).toBe('have');
});

test('quick taps on adjacent evidence rows all count', async () => {
  await launchClaimDetail();
  await touchControl('Bill of lading', 300);
  await touchControl('Commercial invoice', 353);
  expectText('Evidence · 2 of 4 required');
});

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'press'],
])('an activation by %s always counts', async (_name, eventName) => {
  const app = await launchClaimDetail();
  await touchControl('Bill of lading');
  await fireAndSettle(getControl('Bill of lading'), eventName);
  expect(await readState(app, 'Bill of lading')).toBe('have');
});
