import { UNSAVED_CLAIM_DEBOUNCE_MS } from '../../src/store/unsavedClaimActions.js';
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
  await advanceTime(UNSAVED_CLAIM_DEBOUNCE_MS);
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
  await advanceTime(UNSAVED_CLAIM_DEBOUNCE_MS);
  await finishClaim();
  await restartAtNewClaim();
  expectNoText('You have an unsaved claim');
});

test('it is written at once when the app goes to the background', async () => {
  await changeAppState('background');
  expect(await app.repository.readUnsavedClaim()).toMatchObject({ proNumber: '007' });
});

test('a failed write does not disturb typing', async () => {
  app.repository.failNextWrite();
  await advanceTime(UNSAVED_CLAIM_DEBOUNCE_MS);
  expectNoText(/Couldn’t/);
  expect(getFieldText('Carrier')).toBe('Ridgeway');
});

test('a failed Discard still leaves the editor, and says so', async () => {
  await advanceTime(UNSAVED_CLAIM_DEBOUNCE_MS);
  app.repository.failNextWrite();
  await tapControls('Cancel', 'Discard');
  expectText('No claims yet');
  expectText(/Couldn’t clear the unsaved claim/);
});
