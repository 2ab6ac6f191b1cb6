import { StorageError } from '../../src/utils/storageError.js';
import { launchApp, launchOnSqlite } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  getControl,
  runAndSettle,
  tapControls,
} from '../support/user.js';

const FIVE_CLAIMS = Array(5).fill({});

async function restartOnDay(app, dayOfJanuary) {
  jest.setSystemTime(new Date(2027, 0, dayOfJanuary, 12));
  await app.restartApp();
}

describe('Backup and Restore', () => {
  let app;

  const readLastBackupAt = async () => (await app.repository.readBackupState())?.lastBackupAt;

  beforeEach(async () => {
    app = await launchOnSqlite({ claims: [{}, { status: 'paid' }] });
    await tapControls('Settings', 'Backup and Restore');
  });

  test('says what a backup holds', () => {
    expectText('2 claims with their lines, proof and activity, and your settings.');
  });

  test('Save Backup writes a file to the picked directory', async () => {
    await tapControls('Save Backup');
    expect(app.backupFiles.listUris('saved')).toEqual([
      'saved/dockslip-backup-2027-01-10-0941.jsonl',
    ]);
  });

  test('Settings shows the saved backup', async () => {
    await tapControls('Save Backup', 'Back');
    expectText('Last backup today');
  });

  test('a cancelled directory picker makes no file and no message', async () => {
    jest.spyOn(app.backupFiles, 'pickDirectory').mockResolvedValue(null);
    await tapControls('Save Backup');
    expect(app.backupFiles.bytesByUri.size).toBe(0);
    expectNoText(/saved|No backup was made/);
  });

  test.each([
    ['Save Backup', 'Cancel'],
    ['Share Backup', 'Cancel'],
    ['Share Backup', 'Back'],
  ])('%s followed by %s leaves no file', async (title, cancelTitle) => {
    let resumeWrite;
    jest
      .spyOn(app.backupFiles, 'appendText')
      .mockReturnValueOnce(new Promise((resolve) => (resumeWrite = resolve)));
    await tapControls(title, cancelTitle);
    await runAndSettle(resumeWrite);
    expect(app.backupFiles.bytesByUri.size).toBe(0);
  });

  test.each([
    [new StorageError('ENOSPC', { code: 'diskFull' }), /The storage is full/],
    [new StorageError('EACCES'), /A file couldn’t be read or written/],
    [new RangeError('Invalid length'), /Something went wrong in Dockslip/],
  ])('a save that fails with %s names the cause', async (error, expectedText) => {
    jest.spyOn(app.backupFiles, 'saveFile').mockRejectedValue(error);
    await tapControls('Save Backup');
    expectText(expectedText);
  });

  test('a file that does not read back is not counted', async () => {
    jest
      .spyOn(app.backupFiles, 'copyToCache')
      .mockImplementation(async (uri) => ({ uri, size: 90 }));
    await tapControls('Save Backup');
    expectText(/No backup was made. The file didn’t read back whole/);
    expect(await readLastBackupAt()).toBeUndefined();
  });

  test.each([
    ['Yes', expect.any(String)],
    ['No', undefined],
  ])('a shared backup answered with %s has the time %s', async (answer, expected) => {
    await tapControls('Share Backup');
    expectText('Did the file arrive?');
    await tapControls(answer);
    expect(await readLastBackupAt()).toEqual(expected);
  });

  describe('with a record that would not restore', () => {
    beforeEach(async () => {
      const database = app.directory.connections.get('dockslip.db');
      await database.execAsync("UPDATE claims SET due_date = '' WHERE status = 'paid'");
      await tapControls('Share Backup');
    });

    test('nothing is shared', () => {
      expect(app.backupFiles.listUris('sent')).toEqual([]);
    });

    test('Recover is offered', async () => {
      await tapControls('Recover');
      expectText('Recover What Can Be Read');
    });
  });
});

describe('the Board’s reminder', () => {
  test('is absent with four new claims', async () => {
    await launchApp({ claims: FIVE_CLAIMS.slice(1) });
    expectNoText('No backup yet');
  });

  test('opens Backup and Restore at five claims', async () => {
    await launchApp({ claims: FIVE_CLAIMS });
    await tapControls('Back Up');
    expect(getControl('Save Backup')).toBeEnabled();
  });

  test('is gone after a backup', async () => {
    await launchApp({ claims: FIVE_CLAIMS });
    await tapControls('Back Up', 'Save Backup', 'Back');
    expectNoText(/^(No backup yet|Last backup)/);
  });

  test('stays hidden for 6 days after Later', async () => {
    const app = await launchApp({ claims: FIVE_CLAIMS });
    await tapControls('Later');
    await restartOnDay(app, 16);
    expectNoText('No backup yet');
  });

  test('returns 7 days after Later', async () => {
    const app = await launchApp({ claims: FIVE_CLAIMS });
    await tapControls('Later');
    await restartOnDay(app, 17);
    expectText('No backup yet');
  });

  test('counts the changed claims 14 days after a change', async () => {
    const app = await launchApp({ claims: FIVE_CLAIMS });
    await tapControls('Back Up', 'Save Backup', 'Back', /Nearest deadline/, 'Bill of lading');
    await restartOnDay(app, 24);
    expectText('Last backup 14 days ago');
    expectText('1 claim changed since.');
  });
});
