import { screen } from '@testing-library/react-native';
import { getRelativeDate } from '../support/builders.js';
import { launchClaimDetail } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  fillFields,
  getFieldText,
  pickDate,
  tapControls,
} from '../support/user.js';

const FOLLOW_UP = { nextAction: 'Call the desk', nextActionDate: '2027-01-08' };
const FILED = { status: 'filed', ...FOLLOW_UP };

async function logNote(text) {
  await tapControls('Log Update');
  await fillFields({ 'What happened': text });
  await tapControls('Save');
}

test.each(['draft', 'filed', 'paid', 'withdrawn'])(
  'a %s claim takes a log entry',
  async (status) => {
    const app = await launchClaimDetail({ status });
    await logNote('They offer 1,100.');
    expect(await app.readActivity()).toEqual(['They offer 1,100.']);
  },
);

test('an entry alone leaves the next action', async () => {
  const app = await launchClaimDetail(FILED);
  await logNote('Called.');
  expect(await app.readClaim()).toMatchObject(FOLLOW_UP);
});

test('a next action alone writes no entry of the user’s', async () => {
  await launchClaimDetail();
  await tapControls('Add a next action');
  await fillFields({ 'Next action': 'Call the desk' });
  await tapControls('Tomorrow', 'Save');
  expectText('Call the desk');
  expectNoText(/Your log/);
});

test('None clears the action', async () => {
  const app = await launchClaimDetail(FILED);
  await tapControls('Log Update', 'None', 'Save');
  expect(await app.readClaim()).toMatchObject({ nextAction: null, nextActionDate: null });
});

test('an untouched form writes nothing', async () => {
  const app = await launchClaimDetail(FILED);
  const claim = await app.readClaim();
  await tapControls('Log Update', 'Save');
  expect(await app.readClaim()).toEqual(claim);
});

test('an entry for an earlier day is listed in date order', async () => {
  const app = await launchClaimDetail(FILED);
  await logNote('Today');
  await tapControls('Log Update');
  await fillFields({ 'What happened': 'Earlier' });
  await pickDate('Date', '2027-01-05');
  await tapControls('Save');
  expect(await app.readActivity()).toEqual(['Earlier', 'Today']);
});

test('an entry for a future day is refused', async () => {
  await launchClaimDetail(FILED);
  await tapControls('Log Update');
  await pickDate('Date', '2027-01-11');
  await tapControls('Save');
  expectText('Pick today or an earlier day.');
});

test('an entry of 10,000 characters is shown in full', async () => {
  await launchClaimDetail(FILED);
  await logNote('x'.repeat(10_000));
  expect(screen.getByText('x'.repeat(10_000)).props.numberOfLines).toBeUndefined();
});

test('a longer entry is refused and kept', async () => {
  await launchClaimDetail(FILED);
  await logNote('x'.repeat(10_001));
  expect(getFieldText('What happened')).toHaveLength(10_001);
});

describe('the check button', () => {
  test('logs the action as done and clears it', async () => {
    const app = await launchClaimDetail(FILED);
    await tapControls(/^Mark done/, 'Save');
    expect(await app.readActivity()).toEqual([
      'Next action cleared (was Call the desk, Jan 8, 2027)',
      'Done: Call the desk',
    ]);
  });

  test('repeats the action on a new date', async () => {
    const app = await launchClaimDetail(FILED);
    await tapControls(/^Mark done/, '1 week', 'Save');
    expect(await app.readClaim()).toMatchObject({
      nextAction: 'Call the desk',
      nextActionDate: getRelativeDate(7),
    });
  });

  test('keeps what happened below the done action', async () => {
    const app = await launchClaimDetail(FILED);
    await tapControls(/^Mark done/);
    await fillFields({ 'What happened': 'No answer.' });
    await tapControls('Save');
    expect((await app.readActivity()).at(-1)).toBe('Done: Call the desk\nNo answer.');
  });
});

describe('an entry of the user’s', () => {
  let app;

  beforeEach(async () => {
    app = await launchClaimDetail(FILED);
    await logNote('Called.');
  });

  const readEntries = async () => app.repository.readActivity((await app.readClaim()).id);

  test('is edited without changing its time', async () => {
    const [entry] = await readEntries();
    await tapControls('Called.');
    await fillFields({ 'What happened': 'Called twice.' });
    await tapControls('Save');
    expect(await readEntries()).toEqual([{ ...entry, detail: 'Called twice.' }]);
  });

  test('sets updatedAt when edited, so that a restore sees the change', async () => {
    const { updatedAt } = await app.readClaim();
    await tapControls('Called.');
    await fillFields({ 'What happened': 'Called twice.' });
    await tapControls('Save');
    expect((await app.readClaim()).updatedAt > updatedAt).toBe(true);
  });

  test('cannot be saved empty', async () => {
    await tapControls('Called.');
    await fillFields({ 'What happened': ' ' });
    await tapControls('Save');
    expectText('Write what happened, or delete this entry.');
  });

  test('is deleted', async () => {
    await tapControls('Called.', 'Delete Entry');
    expect(await readEntries()).toEqual([]);
  });

  test('is restored by Undo', async () => {
    const entries = await readEntries();
    await tapControls('Called.', 'Delete Entry', 'Undo');
    expect(await readEntries()).toEqual(entries);
  });
});

test('an entry of the app’s is no button', async () => {
  await launchClaimDetail();
  await tapControls('Archive');
  expectText('Archived');
  expect(screen.queryByRole('button', { name: /^Archived/ })).toBeNull();
});
