import { launchApp } from '../support/launchApp.js';
import { expectNoText, expectText, fillFields, getControl, tapControls } from '../support/user.js';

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

  test('does not bring back the first-launch note', async () => {
    await confirmDeletion();
    await app.restartApp();
    expectText('No claims yet');
  });
});
