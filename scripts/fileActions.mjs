// The actions of a user that move a file into or out of the preview.
import { readFile } from 'node:fs/promises';

/** Resolves to the content of the file that the control `title` downloads. */
export async function downloadFile(user, title) {
  const downloadPromise = user.page.waitForEvent('download');
  await user.tapControl(title);
  return readFile(await (await downloadPromise).path());
}

/** Answers the file chooser that the control `title` opens with a file of content `buffer`. */
export async function pickFile(user, title, buffer) {
  const chooserPromise = user.page.waitForEvent('filechooser');
  await user.tapControl(title);
  await (await chooserPromise).setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer });
}

export async function openBackupScreen(user) {
  await user.openTab('Settings');
  await user.tapControl(/^Backup and Restore/);
}
