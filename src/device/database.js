import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { wrapDriverFunctions } from '../utils/storageError.js';
import { listEntries } from './fileAccess.js';

// expo-sqlite's default directory, on both platforms.
const getDirectory = () => new Directory(Paths.document, 'SQLite');
const getFile = (name) => new File(getDirectory(), name);

export const databaseDirectory = wrapDriverFunctions({
  // Without `useNewConnection`, Android shares a cached handle that garbage collection can close.
  openDatabase: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  listFileNames: () => listEntries(getDirectory()).map(({ name }) => name),
  moveFile: (name, newName) => getFile(name).move(getFile(newName)),
  removeFile: (name) => getFile(name).delete(),
  shareFile: (name) => shareAsync(getFile(name).uri, { mimeType: 'application/octet-stream' }),
});
