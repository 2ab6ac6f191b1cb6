import { digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseFiles } from '../../src/database/databaseFiles.js';
import { databaseDirectory } from '../../src/device/database.js';
import { hashText } from '../../src/device/hashText.js';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const directory = new Directory(Paths.document, 'SQLite');
const databaseFiles = createDatabaseFiles(databaseDirectory);

function createFiles(...names) {
  for (const name of names) new File(directory, name).create({ intermediates: true });
}

beforeEach(() => {
  if (directory.exists) directory.delete();
});

test('the database opens on its own connection, under its released name', async () => {
  await databaseFiles.openLiveDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('dockslip.db', { useNewConnection: true });
});

test('a swap renames the files in the directory of expo-sqlite', async () => {
  createFiles('dockslip.db', 'dockslip-staging.db');
  await databaseFiles.swapInStagingDatabase(new Date(5));
  expect((await databaseDirectory.listFileNames()).sort()).toEqual([
    'dockslip-damaged-5.db',
    'dockslip.db',
  ]);
});

test('every other database is removed', async () => {
  createFiles('dockslip.db', 'dockslip-damaged-5.db', 'dockslip-damaged-5.db-journal');
  await databaseFiles.removeOtherDatabases();
  expect(await databaseDirectory.listFileNames()).toEqual(['dockslip.db']);
});

test('the damaged file is shared by its file URI', async () => {
  await databaseFiles.shareDamagedFile();
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}SQLite/dockslip.db`, {
    mimeType: 'application/octet-stream',
  });
});

test('hashText asks for SHA-256', async () => {
  await hashText('line');
  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'line');
});
