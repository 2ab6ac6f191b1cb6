import assert from 'node:assert/strict';
import { test } from 'node:test';
import { downloadFile, openBackupScreen, pickFile } from '../../../scripts/fileActions.mjs';
import { runAudited, testJourney } from '../testJourney.mjs';

/** The lines between a backup's header and its trailer, which hold every row of every table. */
const listTableLines = (content) => content.toString().trimEnd().split('\n').slice(1, -1);

async function saveBackup(user) {
  await openBackupScreen(user);
  const content = await downloadFile(user, 'Save Backup');
  await user.waitForText('Backup saved and checked');
  return content;
}

async function replaceWithBackup(user) {
  await user.waitForText('This backup is complete');
  await user.tapControl('Replace With Backup');
  await user.waitForText(/claims? restored$/);
}

test('a backup from one profile restores in an empty one, with every table equal', async () => {
  let content;
  await runAudited('sample', async (user) => {
    content = await saveBackup(user);
  });
  assert.match(content.toString(), /"rowCounts":\{"claims":\d\d/);

  await runAudited('', async (user) => {
    await pickFile(user, 'Restore from Backup', content);
    await replaceWithBackup(user);
    await user.page.reload();
    await user.waitForText('Nearest deadline');
    assert.deepEqual(listTableLines(await saveBackup(user)), listTableLines(content));
  });
});

test('a restore of the wrong file is undone after a restart', async () => {
  let otherContent;
  await runAudited('sample=extreme', async (user) => {
    otherContent = await saveBackup(user);
  });

  await runAudited('sample', async (user) => {
    const content = await saveBackup(user);
    await pickFile(user, /^Restore from Backup/, otherContent);
    await replaceWithBackup(user);
    await user.page.reload();
    await openBackupScreen(user);
    await user.tapControl(/^Undo Restore/);
    await replaceWithBackup(user);
    assert.deepEqual(listTableLines(await saveBackup(user)), listTableLines(content));
  });
});

testJourney('recovered claims are there after a restart', 'sample&damage=board', async (user) => {
  await user.tapControl(/^Recover What Can Be Read/);
  await user.tapControl('Keep Incomplete Too');
  await user.waitForText(/claims recovered$/);
  await user.page.reload();
  await user.waitForText('Nearest deadline');
});

testJourney(
  'the damaged file can be shared after recovery',
  'sample&damage=board',
  async (user) => {
    const content = await downloadFile(user, /^Share the Damaged File/);
    await user.tapControl('Start With No Claims');
    await user.tapControl('Start With No Claims');
    await user.waitForText('No claims yet');
    await openBackupScreen(user);
    assert.ok(content.equals(await downloadFile(user, /^Share the Damaged File/)));
  },
);

testJourney('a backup with a changed id is refused as changed', 'sample', async (user) => {
  const text = (await saveBackup(user)).toString();
  await pickFile(user, /^Restore from Backup/, Buffer.from(text.replace(/\[\["\w/, '[["x')));
  await user.waitForText('This backup has been changed');
});
