// The app's own backup files, in three areas, and the system's pickers.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { wrapDriverFunctions } from '../utils/storageError.js';
import { appendText, listEntries, readBytes } from './fileAccess.js';

// Android's code, then iOS's.
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const describeFile = ({ uri, name, size }) => ({ uri, name, size });

/** `area` is `shared`, `working` or `undo`. The system may empty the cache, so `undo` is not in it. */
function getDirectory(area) {
  return new Directory(area === 'undo' ? Paths.document : Paths.cache, 'backups', area);
}

/** Returns a file that does not exist, in a directory that does. */
function prepareFile(area, name) {
  const directory = getDirectory(area);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

function createFile(area, name) {
  const file = prepareFile(area, name);
  file.create();
  return file.uri;
}

async function moveFile(uri, area) {
  const file = new File(uri);
  const destination = prepareFile(area, file.name);
  await file.move(destination);
  return destination.uri;
}

function removeFiles(area) {
  const directory = getDirectory(area);
  if (directory.exists) directory.delete();
}

async function copyToCache(uri) {
  const copy = prepareFile('working', 'copy.jsonl');
  const source = new File(uri);
  await source.copy(copy);
  // Android copies no bytes, without an error, from a provider that streams through a pipe.
  if (copy.size < source.size) throw new Error(`Copied ${copy.size} of ${source.size} B of ${uri}`);
  return describeFile(copy);
}

/**
 * Resolves to a readable `{ uri, size }`, or to null if cancelled. A file over `maxSize` is not
 * copied. The picker's own copying is off: on Android it blocks the main thread whatever the size,
 * and on iOS it would leave the system's temporary copy behind.
 */
async function pickFile(maxSize) {
  // Android gives an unfamiliar extension an arbitrary type, so no type can be filtered out.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (canceled) return null;
  const [{ uri, size }] = assets;
  if (Platform.OS === 'ios') return describeFile(new File(await moveFile(uri, 'working')));
  return size > maxSize ? { uri, size } : copyToCache(uri);
}

async function pickDirectory() {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

function findUnusedName(name, usedUris) {
  const isUsed = (candidate) => usedUris.some((uri) => uri.endsWith(candidate));
  let unusedName = name;
  for (let number = 2; isUsed(unusedName); number += 1) {
    unusedName = name.replace(/(?=\.\w+$)/, `-${number}`);
  }
  return unusedName;
}

/**
 * Copies `uri` to a new file in a picked directory, and resolves to that file's URI.
 *
 * On Android, a copy onto an existing `content://` file deletes it first and then fails, so the
 * destination is the directory. The provider chooses the new URI, which only a listing reveals.
 */
async function saveFile(uri, directoryUri) {
  const directory = new Directory(directoryUri);
  const earlierUris = directory.list().map((entry) => entry.uri);
  const source = new File(uri);
  const name = findUnusedName(source.name, earlierUris);
  if (name !== source.name) source.rename(name);

  const listNewEntries = () => directory.list().filter((entry) => !earlierUris.includes(entry.uri));
  const hasName = (entry) => entry.uri.endsWith(name);
  try {
    await source.copy(directory);
  } catch (error) {
    listNewEntries().find(hasName)?.delete();
    throw error;
  }
  // A cloud provider's URIs hold no name, so there the copy is the only new entry.
  const newEntries = listNewEntries();
  const copy = newEntries.find(hasName) ?? (newEntries.length === 1 ? newEntries[0] : null);
  if (!copy) throw new Error(`${name} is not listed in ${directoryUri}`);
  return copy.uri;
}

export const backupFiles = wrapDriverFunctions({
  createFile,
  appendText,
  readBytes,
  moveFile,
  copyToCache,
  removeFiles,
  pickFile,
  pickDirectory,
  saveFile,
  getFileSize: (uri) => new File(uri).size,
  listFiles: (area) => listEntries(getDirectory(area)).map(describeFile),
  removeFile: (uri) => new File(uri).delete(),
  shareFile: (uri) => shareAsync(uri, { mimeType: 'application/octet-stream' }),
});
