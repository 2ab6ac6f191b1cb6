// expo-file-system runs as its own in-memory mock. The pickers answer as each platform's source does.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { backupFiles } from '../../src/device/backupFiles.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const pickedDirectory = new Directory(Paths.document, 'picked');
const listPickedNames = () => pickedDirectory.list().map(({ name }) => name);

async function createBackup() {
  const uri = await backupFiles.createFile('shared', 'backup.jsonl');
  await backupFiles.appendText(uri, 'añb');
  return uri;
}

beforeEach(async () => {
  for (const area of ['shared', 'working', 'undo']) await backupFiles.removeFiles(area);
  if (pickedDirectory.exists) pickedDirectory.delete();
  pickedDirectory.create();
});

afterEach(() => jest.restoreAllMocks());

test('readBytes reads from the offset, and stops at the end', async () => {
  expect([...(await backupFiles.readBytes(await createBackup(), 1, 99))]).toEqual([
    0xc3, 0xb1, 0x62,
  ]);
});

test('an undo copy is moved out of the cache', async () => {
  await backupFiles.moveFile(await createBackup(), 'undo');
  expect(await backupFiles.listFiles('undo')).toEqual([
    { uri: `${Paths.document.uri}backups/undo/backup.jsonl`, name: 'backup.jsonl', size: 4 },
  ]);
});

test('a shared file stays for its recipient', async () => {
  const uri = await createBackup();
  await backupFiles.shareFile(uri);
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/octet-stream' });
  expect(new File(uri).exists).toBe(true);
});

describe('pickFile', () => {
  let pickedFile;

  beforeEach(() => {
    pickedFile = new File(pickedDirectory, 'renamed.txt');
    pickedFile.write('content');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: pickedFile.uri, size: 7 }],
    });
  });

  test('accepts any type', async () => {
    await backupFiles.pickFile(100);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('resolves to null if cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await backupFiles.pickFile(100)).toBeNull();
  });

  test('resolves to a working file', async () => {
    expect([await backupFiles.pickFile(100)]).toEqual(await backupFiles.listFiles('working'));
  });

  test('keeps the user’s file on Android, and takes the system’s copy on iOS', async () => {
    await backupFiles.pickFile(100);
    expect(listPickedNames()).toEqual(isAndroid ? ['renamed.txt'] : []);
  });

  test('rejects a copy that is shorter than its source', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (copy) => copy.create());
    await expect(backupFiles.copyToCache(pickedFile.uri)).rejects.toThrow('Copied 0 of 7 B');
  });

  test('reports the size of an oversized file without copying it', async () => {
    const copyFile = jest.spyOn(File.prototype, 'copy');
    expect(await backupFiles.pickFile(6)).toMatchObject({ size: 7 });
    expect(copyFile).not.toHaveBeenCalled();
  });
});

describe('pickDirectory', () => {
  const rejectWithCode = (code) =>
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error(), { code }));

  test('resolves to null if cancelled', async () => {
    rejectWithCode(isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED');
    expect(await backupFiles.pickDirectory()).toBeNull();
  });

  test('rejects on any other failure', async () => {
    rejectWithCode('ERR_PICKING_IN_PROGRESS');
    await expect(backupFiles.pickDirectory()).rejects.toMatchObject({ name: 'StorageError' });
  });
});

describe('saveFile', () => {
  const saveBackup = async () => backupFiles.saveFile(await createBackup(), pickedDirectory.uri);

  function replaceCopy(createdName, error) {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      new File(pickedDirectory, createdName).create();
      if (error) throw error;
    });
  }

  test('resolves to a file that can be copied back', async () => {
    const { uri } = await backupFiles.copyToCache(await saveBackup());
    expect(await new File(uri).text()).toBe('añb');
  });

  test('never overwrites a file of the same name', async () => {
    await saveBackup();
    await saveBackup();
    expect(listPickedNames().sort()).toEqual(['backup-2.jsonl', 'backup.jsonl']);
  });

  test('finds a copy whose URI does not hold its name', async () => {
    new File(pickedDirectory, 'earlier-id').create();
    replaceCopy('opaque-id');
    expect(await saveBackup()).toMatch(/opaque-id$/);
  });

  test('removes a partial copy', async () => {
    replaceCopy('backup.jsonl', new Error('EIO'));
    await expect(saveBackup()).rejects.toThrow('EIO');
    expect(listPickedNames()).toEqual([]);
  });

  test('reports a full disk', async () => {
    const message = isAndroid
      ? 'write failed: ENOSPC (No space left on device)'
      : 'The file couldn’t be saved because there isn’t enough space.';
    replaceCopy('backup.jsonl', new Error(message));
    await expect(saveBackup()).rejects.toMatchObject({ code: 'diskFull' });
  });
});
