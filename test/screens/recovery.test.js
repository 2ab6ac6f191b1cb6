import { StorageError } from '../../src/utils/storageError.js';
import { editFile, zeroFirstRows, zeroPage, zeroRootPage } from '../support/damagedFiles.js';
import { BACKUP_2_BYTES, VERSION_2_BYTES } from '../support/fixtures.js';
import { launchOnSqlite } from '../support/launchApp.js';
import { LIVE_NAME } from '../support/phone.js';
import { expectText, fillFields, getFieldText, tapControls } from '../support/user.js';

const RECOVER_TITLE = 'Recover What Can Be Read';

const launchOnFile = (fileBytes) => launchOnSqlite({ fileBytes });
const launchEdited = async (sql) => launchOnFile(await editFile(VERSION_2_BYTES, sql));

describe('with an invalid line on the Board', () => {
  let app;

  beforeEach(async () => {
    app = await launchEdited(
      "UPDATE line_items SET qty_received = 999 WHERE claim_id IN (SELECT id FROM claims WHERE status = 'denied')",
    );
  });

  test('Recover first names the incomplete claim', async () => {
    await tapControls(RECOVER_TITLE);
    expectText('1 incomplete claim');
    expectText(/Northline Freight · PRO 0482-771936/);
  });

  test.each([
    ['Keep 1 Claim', 1],
    ['Keep Incomplete Too', 2],
  ])('%s keeps %i', async (title, claimCount) => {
    await tapControls(RECOVER_TITLE, title);
    expect(await app.readClaims()).toHaveLength(claimCount);
  });

  test('a failed swap can be tried again', async () => {
    jest.spyOn(app.directory, 'moveFile').mockRejectedValueOnce(new StorageError('EIO'));
    await tapControls(RECOVER_TITLE, 'Keep 1 Claim', 'Keep Incomplete Too');
    expectText('2 claims recovered');
  });

  test('Cancel leaves only the damaged file', async () => {
    await tapControls(RECOVER_TITLE, 'Cancel');
    expect([...app.directory.bytesByName.keys()]).toEqual([LIVE_NAME]);
  });

  test('a backup restores', async () => {
    app.backupFiles.offerFile(BACKUP_2_BYTES);
    await tapControls('Restore from Backup', 'Replace With Backup');
    expectText('Call the claims desk');
  });

  test('the damaged file can be shared', async () => {
    await tapControls('Share the Damaged File');
    expect(app.directory.sharedNames).toEqual([LIVE_NAME]);
  });

  test('the damaged file can still be shared after Start With No Claims', async () => {
    await tapControls('Start With No Claims', 'Start With No Claims');
    await tapControls('Settings', 'Backup and Restore', 'Share the Damaged File');
    expect(app.directory.sharedNames).toEqual([expect.stringMatching(/^dockslip-damaged-/)]);
  });

  test('Try Again shows the options again', async () => {
    await tapControls('Try Again');
    expectText(RECOVER_TITLE);
  });
});

test('a file with no readable claim leads back to the other options', async () => {
  await launchOnFile(zeroPage(VERSION_2_BYTES, 1));
  await tapControls(RECOVER_TITLE, 'See Other Options');
  expectText('Start With No Claims');
});

describe('with an invalid claim in the history', () => {
  beforeEach(() => launchEdited("UPDATE claims SET filed_at = 'x' WHERE status = 'paid'"));

  test('the Board stays usable, with a notice', () => {
    expectText('Call the claims desk');
    expectText('The records file is damaged.');
  });

  test('the list’s notice leads to recovery', async () => {
    await tapControls('Claims', 'Recover', RECOVER_TITLE, 'Keep Incomplete Too');
    expectText('2 claims recovered');
  });
});

describe('with lines that a damaged page hides without an error', () => {
  beforeEach(async () => launchOnFile(await zeroFirstRows(VERSION_2_BYTES, 'line_items')));

  test('the Board reports the damage', () => {
    expectText('The records file is damaged.');
  });

  test('Recover says that lines are lost', async () => {
    await tapControls('Recover', RECOVER_TITLE);
    expectText('Some lines, charges or proof can’t be read');
  });
});

test('a write to a corrupt page offers Recover, and Back keeps the input', async () => {
  await launchOnFile(await zeroRootPage(VERSION_2_BYTES, 'claim_draft'));
  await tapControls('New Claim');
  await fillFields({ Carrier: 'Ridgeway', 'PRO number': '007' });
  await tapControls('Save Claim', 'Recover');
  expectText(RECOVER_TITLE);
  await tapControls('Back');
  expect(getFieldText('Carrier')).toBe('Ridgeway');
});
