import { downloadFile, openBackupScreen, pickFile } from '../fileActions.mjs';

async function captureBackupAndRestore(user, captureScreen) {
  await user.findControl('Back Up').scrollIntoViewIfNeeded();
  await captureScreen('reminder');
  await user.tapControl('Back Up');
  await captureScreen('due', true);
  const backup = await downloadFile(user, 'Share Backup');
  await user.waitForText('Did the file arrive?');
  await captureScreen('arrival');
  await user.tapControl('Yes');
  await user.tapControl('Back');
  await user.tapFirst(/Nearest deadline/);
  await user.tapControl('Commercial invoice', 'checkbox');
  await user.tapControl('Back');
  await openBackupScreen(user);

  await pickFile(user, /^Restore from Backup/, backup.subarray(0, 5000));
  await user.waitForText('This backup is cut off');
  await captureScreen('refused');
  await pickFile(user, 'Choose Another File', backup);
  await user.waitForText('This backup is complete');
  await captureScreen('review', true);
  await user.tapControl('Replace With Backup');
  await user.waitForText(/claims restored$/);
  await openBackupScreen(user);
  await captureScreen('restored', true);
  await user.tapControl('Back');
  await user.tapControl('Delete all data');
  await captureScreen('delete', true);
}

async function captureFirstLaunch(user, captureScreen) {
  await user.waitForText('Get Started');
  await captureScreen('note', true);
  await user.tapControl('Get Started');
  await captureScreen('empty-board');
  await openBackupScreen(user);
  await captureScreen('no-backup');
}

async function captureSaveAttempt(user, captureScreen) {
  await openBackupScreen(user);
  await user.tapControl('Save Backup');
  await user.waitForText(/^(85%|No backup was made)/);
  await captureScreen('save');
}

async function captureCheck(user, captureScreen) {
  await pickFile(user, 'Restore from Backup', Buffer.from('any content'));
  await user.waitForText('Checking the backup…');
  await captureScreen('restore');
}

async function captureRecovery(user, captureScreen) {
  await user.waitForText('Some records can’t be read');
  await captureScreen('options', true);
  await user.tapControl('Start With No Claims');
  await captureScreen('dialog');
  await user.tapControl('Cancel');
  await user.tapControl(/^Recover What Can Be Read/);
  await user.waitForText('Found');
  await captureScreen('report', true);
  await user.tapControl(/^Keep \d+ Claims/);
  await user.waitForText(/claims recovered$/);
  await openBackupScreen(user);
  await captureScreen('kept-file', true);
}

async function captureDamagedHistory(user, captureScreen) {
  await user.findControl('Recover').scrollIntoViewIfNeeded();
  await captureScreen('board');
  await user.openTab('Claims');
  await captureScreen('claims');
  await user.tapControl('Recover');
  await captureScreen('options');
}

export const scenes = {
  backup: { query: 'sample&backupAge=19', runScene: captureBackupAndRestore },
  'backup-first': { query: '', runScene: captureFirstLaunch },
  'backup-busy': { query: 'sample&stall=copyToCache', runScene: captureSaveAttempt },
  'backup-error': { query: 'sample&fail=saveFile&code=diskFull', runScene: captureSaveAttempt },
  'backup-checking': { query: 'stall=readBytes', runScene: captureCheck },
  'backup-damaged': { query: 'sample&damage=board', runScene: captureRecovery },
  'backup-damaged-history': { query: 'sample&damage=history', runScene: captureDamagedHistory },
};
