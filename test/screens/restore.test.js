import { CSV_FORMATS } from '../../src/domain/export.js';
import { StorageError } from '../../src/utils/storageError.js';
import { replaceValue, rewriteBackup } from '../support/backupText.js';
import { listCarriers } from '../support/builders.js';
import { BACKUP_2_BYTES } from '../support/fixtures.js';
import { launchOnSqlite } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  getControl,
  navigateBackNatively,
  tapControls,
} from '../support/user.js';

const TEXT = BACKUP_2_BYTES.toString();

let app;

async function pickContent(content, title = 'Restore from Backup') {
  app.backupFiles.offerFile(content);
  await tapControls(title);
}

describe('on a new phone', () => {
  beforeEach(async () => {
    app = await launchOnSqlite({ isOnboarded: false });
  });

  test('the first-launch note restores, and is not shown again', async () => {
    await pickContent(TEXT);
    await tapControls('Replace With Backup');
    await app.restartApp();
    expectText('Call the claims desk');
  });

  test('Cancel returns to the first-launch note', async () => {
    await pickContent(TEXT);
    await tapControls('Cancel');
    expectText('Get Started');
  });

  test('a cancelled picker opens nothing', async () => {
    await tapControls('Restore from Backup');
    expectNoText('Replace With Backup');
  });

  test('the empty Board restores, history included', async () => {
    await tapControls('Get Started');
    await pickContent(TEXT);
    await tapControls('Replace With Backup', 'Claims', 'Export');
    expect(getControl('Export CSV')).toBeEnabled();
  });

  test.each([
    ['This file is empty', ''],
    ['This is a CSV export', CSV_FORMATS.claims.header],
    ['This is not a Dockslip backup', '%PDF-1.7'],
    ['This backup is cut off', TEXT.slice(0, 3000)],
    ['This backup has been changed', TEXT.replace('16648', '16649')],
    ['This backup is out of order', TEXT + TEXT],
    ['This backup holds an invalid record', replaceValue(TEXT, 'claims', 'status', 'lost')],
    [
      'This backup is from a newer Dockslip',
      rewriteBackup(TEXT, ({ header }) => (header.formatVersion = 99)),
    ],
    ['A part of this file is too large', TEXT + 'x'.repeat(2 ** 24 + 1)],
  ])('"%s" is a refusal’s title', async (title, content) => {
    await pickContent(content);
    expectText(title);
  });

  test('an oversized file is refused', async () => {
    jest.spyOn(app.backupFiles, 'pickFile').mockResolvedValue({ uri: 'video', size: 2 ** 30 });
    await tapControls('Restore from Backup');
    expectText('This file is too large');
  });

  test('another file can be chosen after a refusal', async () => {
    await pickContent('');
    await pickContent(TEXT, 'Choose Another File');
    expectText('This backup is complete');
  });

  test('a check on a full disk can be tried again', async () => {
    const error = new StorageError('disk is full', { code: 'diskFull' });
    jest.spyOn(app.databaseFiles, 'buildStagingDatabase').mockRejectedValueOnce(error);
    await pickContent(TEXT);
    expectText(/The storage is full/);
    await tapControls('Try Again');
    expectText('This backup is complete');
  });

  test('leaving removes the copy of the picked file', async () => {
    await pickContent(TEXT);
    await tapControls('Cancel');
    expect(app.backupFiles.bytesByUri.size).toBe(0);
  });
});

describe('on a phone with claims', () => {
  const readCarriers = async () => listCarriers(await app.readClaims());

  async function reviewBackup() {
    await tapControls('Settings', 'Backup and Restore');
    await pickContent(TEXT);
  }

  beforeEach(async () => {
    app = await launchOnSqlite({ claims: [{ carrier: 'Own Carrier' }] });
  });

  test.each(['Claims: backup 2, this phone 1', 'Currency: backup CAD, this phone USD'])(
    'the comparison has the row "%s"',
    async (label) => {
      await reviewBackup();
      expect(getControl(label)).toBeOnTheScreen();
    },
  );

  test('the comparison says what would be lost', async () => {
    await reviewBackup();
    expectText(/^1 claim here is new or changed since this backup/);
  });

  test('the Board shows only the restored claims', async () => {
    await reviewBackup();
    await tapControls('Replace With Backup');
    expectText('Call the claims desk');
    expectNoText(/Own Carrier/);
  });

  test('Undo Restore brings back the replaced claims', async () => {
    await reviewBackup();
    await tapControls('Replace With Backup', 'Settings', 'Backup and Restore');
    await tapControls('Undo Restore', 'Replace With Backup');
    expect(await readCarriers()).toEqual(['Own Carrier']);
  });

  test('no Undo of a replaced record remains', async () => {
    await tapControls(/Nearest deadline/, 'Carton', 'Delete Line', 'Back');
    await reviewBackup();
    await tapControls('Replace With Backup');
    expectNoText('Undo');
  });

  test('a restore does not start if its undo copy fails', async () => {
    await reviewBackup();
    jest.spyOn(app.backupFiles, 'moveFile').mockRejectedValue(new StorageError('EIO'));
    await tapControls('Replace With Backup');
    expectText(/^Nothing was replaced/);
    expect(await readCarriers()).toEqual(['Own Carrier']);
  });

  test('the screen cannot be left while it replaces', async () => {
    await reviewBackup();
    jest.spyOn(app.backupFiles, 'moveFile').mockReturnValue(new Promise(() => {}));
    await tapControls('Replace With Backup');
    await navigateBackNatively();
    expectText('Restoring…');
  });
});
