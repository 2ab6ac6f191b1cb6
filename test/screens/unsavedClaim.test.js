import { UNSAVED_CLAIM_WRITE_DELAY_MS } from '../../src/store/unsavedClaimActions.js';
import version1 from '../fixtures/version1.json';
import { launchApp } from '../support/launchApp.js';
import {
  advanceTime,
  changeAppState,
  expectNoText,
  expectText,
  fillFields,
  getFieldText,
  tapControls,
} from '../support/user.js';

let app;

beforeEach(async () => {
  app = await launchApp();
  await tapControls('New Claim');
  await fillFields({ Carrier: 'Ridgeway', 'PRO number': '007' });
});

async function restartAtNewClaim() {
  await advanceTime(UNSAVED_CLAIM_WRITE_DELAY_MS);
  await app.restartApp();
  await tapControls('New Claim');
}

test('it is offered after a restart, and restores the input', async () => {
  await restartAtNewClaim();
  await tapControls('Continue This Claim');
  expect(['Carrier', 'PRO number'].map(getFieldText)).toEqual(['Ridgeway', '007']);
});

test('leaving a restored claim asks first', async () => {
  await restartAtNewClaim();
  await tapControls('Continue This Claim', 'Cancel');
  expectText('Discard changes?');
});

test('leaving the offer keeps it', async () => {
  await restartAtNewClaim();
  await tapControls('Cancel', 'New Claim');
  expectText('You have an unsaved claim');
});

test('Discard and Start New opens a blank form and deletes it', async () => {
  await restartAtNewClaim();
  await tapControls('Discard and Start New');
  expect(getFieldText('Carrier')).toBe('');
  expect(await app.repository.readUnsavedClaim()).toBeNull();
});

test.each([
  ['Save', () => tapControls('Save Claim')],
  ['Discard', () => tapControls('Cancel', 'Discard')],
  ['erasing the input', () => fillFields({ Carrier: '', 'PRO number': '' })],
])('it is not offered after %s', async (_name, finishClaim) => {
  await advanceTime(UNSAVED_CLAIM_WRITE_DELAY_MS);
  await finishClaim();
  await restartAtNewClaim();
  expectNoText('You have an unsaved claim');
});

test('it is written at once when the app goes to the background', async () => {
  await changeAppState('background');
  expect(await app.repository.readUnsavedClaim()).toMatchObject({ proNumber: '007' });
});

test('a kill after 18 s of steady typing loses at most the last 2 s', async () => {
  // fillFields takes 50 ms, so there are five keystrokes a second.
  for (let length = 1; length <= 90; length += 1) {
    await fillFields({ Notes: 'x'.repeat(length) });
    await advanceTime(150);
  }
  expect((await app.repository.readUnsavedClaim()).notes.length).toBeGreaterThanOrEqual(80);
});

test('it is written again after a failed Save', async () => {
  app.repository.failNextWrite();
  await tapControls('Save Claim');
  await advanceTime(UNSAVED_CLAIM_WRITE_DELAY_MS);
  expect(await app.repository.readUnsavedClaim()).toMatchObject({ proNumber: '007' });
});

test('its optional fields are shown when it is restored', async () => {
  await tapControls('Show');
  await fillFields({ 'Shipped from': 'Dayton, OH' });
  await restartAtNewClaim();
  await tapControls('Continue This Claim');
  expect(getFieldText('Shipped from')).toBe('Dayton, OH');
});

async function restartWithStoredValues(values) {
  await advanceTime(UNSAVED_CLAIM_WRITE_DELAY_MS);
  await app.repository.writeUnsavedClaim(values);
  await restartAtNewClaim();
}

test('one stored by version 1 opens and saves', async () => {
  await restartWithStoredValues(version1.draft);
  await tapControls('Continue This Claim');
  await fillFields({ 'PRO number': '12' });
  await tapControls('Save Claim');
  expect(await app.readClaim()).toMatchObject({
    carrier: 'Norcoast',
    receiver: 'Sample Clerk',
    referenceNumber: '',
    shipDate: null,
  });
});

test.each([{ proNumber: 7 }, { notes: null }, { deliveryDate: null }, { type: 'constructor' }])(
  'one with %j is dropped for a blank form',
  async (invalidValues) => {
    await restartWithStoredValues({ ...version1.draft, ...invalidValues });
    expect(getFieldText('Carrier')).toBe('');
  },
);

test('a failed write does not disturb typing', async () => {
  app.repository.failNextWrite();
  await advanceTime(UNSAVED_CLAIM_WRITE_DELAY_MS);
  expectNoText(/Couldn’t/);
  expect(getFieldText('Carrier')).toBe('Ridgeway');
});

test('a failed Discard still leaves the editor, and says so', async () => {
  await advanceTime(UNSAVED_CLAIM_WRITE_DELAY_MS);
  app.repository.failNextWrite();
  await tapControls('Cancel', 'Discard');
  expectText('No claims yet');
  expectText(/Couldn’t clear the unsaved claim/);
});
