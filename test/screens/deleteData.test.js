import { launchApp } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  navigateBackNatively,
  tapControls,
} from '../support/user.js';

describe('Delete all data', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ claims: [{}], settings: { companyName: 'Sample Co.' } });
    await tapControls('Settings', 'Delete all data');
  });

  async function confirmDeletion() {
    await fillFields({ 'Type DELETE to confirm': 'Delete' });
    await tapControls('Delete Everything');
  }

  test('is disabled until the word is typed', async () => {
    await fillFields({ 'Type DELETE to confirm': 'DELET' });
    expect(getControl('Delete Everything')).toBeDisabled();
  });

  test('resets the settings', async () => {
    await confirmDeletion();
    await tapControls('Settings');
    expectNoText('Sample Co.');
  });

  test('removes the exported files', async () => {
    await confirmDeletion();
    expect(app.exportFiles.removeFiles).toHaveBeenCalledTimes(1);
  });

  test('keeps the records if the files cannot be removed', async () => {
    app.exportFiles.removeFiles.mockRejectedValue(new Error('EBUSY'));
    await confirmDeletion();
    expect(await app.readClaims()).toHaveLength(1);
  });

  test('removes the undo copies and the cached backups', async () => {
    for (const area of ['undo', 'shared']) await app.backupFiles.createFile(area, 'backup.jsonl');
    await confirmDeletion();
    expect(app.backupFiles.bytesByUri.size).toBe(0);
  });

  test('says when the last backup was', () => {
    expect(getControl('Back Up First, No backup yet')).toBeOnTheScreen();
  });

  test('is still open after Back Up First', async () => {
    await tapControls('Back Up First', 'Save Backup', 'Back');
    expectText('Last backup today · No changes since');
  });

  test.each([
    ['the Back button', () => tapControls('Back')],
    ['the system’s back action', navigateBackNatively],
  ])('cannot be left by %s while it runs', async (_name, goBack) => {
    jest.spyOn(app.repository, 'deleteAllData').mockReturnValue(new Promise(() => {}));
    await confirmDeletion();
    await goBack();
    expectText('This can’t be undone.');
  });

  test('does not bring back the first-launch note', async () => {
    await confirmDeletion();
    await app.restartApp();
    expectText('No claims yet');
  });
});
