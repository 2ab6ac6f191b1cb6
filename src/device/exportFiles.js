import { Directory, File, Paths } from 'expo-file-system';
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
async function writeFile(fileName, text) {
  await removeFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  // Written as bytes, so that no native string conversion can drop the byte order mark.
  await file.write(new TextEncoder().encode(text));
  return file.uri;
}

function shareFile(uri) {
  return shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const exportFiles = { writeFile, shareFile, removeFiles };
