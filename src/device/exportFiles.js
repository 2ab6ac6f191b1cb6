import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

/**
 * Writes bytes, so that no native string conversion can drop the byte order mark. It uses a handle
 * because on iOS the `append` option of `write` raises an Objective-C exception on a full disk.
 */
async function appendText(uri, text) {
  const handle = new File(uri).open(FileMode.Append);
  try {
    await handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

function shareFile(uri) {
  return shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const exportFiles = { createFile, appendText, shareFile, removeFiles };
