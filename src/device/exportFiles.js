import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { wrapDriverFunctions } from '../utils/storageError.js';
import { appendText } from './fileAccess.js';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

async function removeFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Resolves to the file's URI. Earlier exports are removed now and not after sharing, because the
 * receiving app may still be reading a file when `shareAsync` resolves.
 */
async function createFile(fileName) {
  await removeFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  return file.uri;
}

function shareFile(uri) {
  return shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const exportFiles = wrapDriverFunctions({ createFile, appendText, shareFile, removeFiles });
