// An undo copy is a private backup of the records that a restore replaced.
import { compareText } from '../../utils/text.js';
import { readChecksum } from './backupReader.js';
import { writeBackupFile } from './backupWriter.js';
import { scaleProgress } from './progress.js';

export const UNDO_DAYS = 7;
const DAY_MS = 86_400_000;

/**
 * Resolves to the copy's URI. It is written in the cache and then moved, so that a partial file is
 * never listed.
 */
export async function keepUndoCopy(services, onProgress) {
  const { backupFiles, getCurrentTime, generateId } = services;
  const now = getCurrentTime();
  const file = await writeBackupFile(services, {
    uri: await backupFiles.createFile('working', `${now.getTime()}-${generateId()}.jsonl`),
    createdAt: now.toISOString(),
    onProgress: scaleProgress(onProgress, 0, 0.7),
  });
  await readChecksum(services, file, scaleProgress(onProgress, 0.7, 1));
  return backupFiles.moveFile(file.uri, 'undo');
}

/** Removes the expired copies, and resolves to the others, newest first. */
export async function pruneUndoCopies({ backupFiles, getCurrentTime }) {
  const copies = [];
  for (const { uri, size, name } of await backupFiles.listFiles('undo')) {
    const creationTime = new Date(Number.parseInt(name, 10));
    if (getCurrentTime() - creationTime < UNDO_DAYS * DAY_MS) {
      copies.push({ uri, size, createdAt: creationTime.toISOString(), isUndoCopy: true });
    } else {
      await backupFiles.removeFile(uri);
    }
  }
  return copies.sort((left, right) => compareText(right.createdAt, left.createdAt));
}
