import { StorageError } from '../../src/utils/storageError.js';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { advanceTime, expectNoText, expectText, swipeRow, tapControls } from '../support/user.js';

async function deleteLine(name) {
  await swipeRow(name, -100);
  await tapControls(`Delete ${name}`);
}

async function failArchive(error) {
  const app = await launchClaimDetail({}, { logError: jest.fn() });
  jest.spyOn(app.repository, 'writeClaim').mockRejectedValue(error);
  await tapControls('Archive');
  return app;
}

test.each([
  ['a tap', () => tapControls('Claim archived')],
  ['its timeout', () => advanceTime(3000)],
])('a toast is dismissed by %s', async (_name, dismissToast) => {
  await launchClaimDetail();
  await tapControls('Archive');
  await dismissToast();
  expectNoText('Claim archived');
});

test('two deletes in a row can both be undone', async () => {
  const app = await launchClaimDetail({
    lines: [{ description: 'Tile' }, { description: 'Grout' }],
  });
  const { lineItems } = await app.readClaim();
  await deleteLine('Tile');
  await deleteLine('Grout');
  await tapControls('Undo', 'Undo');
  expect((await app.readClaim()).lineItems).toEqual(lineItems);
});

test('Undo of the only line restores Ready', async () => {
  const app = await launchClaimDetail({ status: 'ready' });
  await deleteLine('Carton');
  await tapControls('Undo');
  expect((await app.readClaim()).status).toBe('ready');
});

test('a programming error is not reported as a failed write', async () => {
  await failArchive(new TypeError('claim is undefined'));
  expectText(/^Something went wrong/);
});

test('a full disk is named as the cause', async () => {
  await failArchive(new StorageError('disk is full', { code: 'diskFull' }));
  expectText(/storage is full/);
});

test('a reported error is logged', async () => {
  const error = new StorageError('disk I/O error');
  expect((await failArchive(error)).logError.mock.calls).toEqual([[error]]);
});

test('an editor does not offer the Undo of an earlier change', async () => {
  await launchClaimDetail();
  await tapControls('Mark as Ready', 'Edit');
  expectNoText('Undo');
});

test('an editor does not show the error of the screen before it', async () => {
  await failArchive(new StorageError('disk I/O error'));
  await tapControls('Edit');
  expectNoText(/^Couldn’t save/);
});

test('a claim does not offer the Undo of another claim', async () => {
  await launchApp({ claims: [{ carrier: 'First' }, { carrier: 'Second' }] });
  await tapControls('Claims', 'First', 'Mark as Ready', 'Back', 'Second');
  expectNoText('Undo');
});

test('a correction ends the Undo of its status change', async () => {
  await launchClaimDetail({ status: 'filed' });
  await tapControls('Status: Filed', 'Paid', 'Save', /^Received: /, /^In full/, 'Save');
  expectNoText('Undo');
});
