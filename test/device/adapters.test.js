import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { copyText } from '../../src/device/clipboard.js';
import { exportFiles } from '../../src/device/exportFiles.js';
import { onboardingFlag } from '../../src/device/onboardingFlag.js';
import { shareText } from '../../src/device/shareText.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('copyText passes the text to the clipboard', async () => {
  setStringAsync.mockResolvedValue(true);
  await copyText('Packet');
  expect(setStringAsync).toHaveBeenCalledWith('Packet');
});

test('copyText rejects if the clipboard refuses', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(copyText('Packet')).rejects.toThrow('refused');
});

test.each([
  [Share.sharedAction, true],
  [Share.dismissedAction, false],
])('shareText maps %s to %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await shareText({ title: 'Claim', text: 'Packet' })).toBe(expected);
  expect(Share.share).toHaveBeenCalledWith(
    { title: 'Claim', message: 'Packet' },
    { subject: 'Claim' },
  );
});

test('the onboarding flag is unset until it is set', async () => {
  expect(await onboardingFlag.isSet()).toBe(false);
  await onboardingFlag.setFlag();
  expect(await onboardingFlag.isSet()).toBe(true);
});

describe('exportFiles', () => {
  test('appends text as UTF-8, byte order mark included, to a file in the cache', async () => {
    const uri = await exportFiles.createFile('claims.csv');
    await exportFiles.appendText(uri, '\ufeff');
    await exportFiles.appendText(uri, 'ñ');
    expect(uri).toBe(new File(Paths.cache, 'exports', 'claims.csv').uri);
    expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb1]);
  });

  test('removes the previous export at the next one', async () => {
    const firstUri = await exportFiles.createFile('first.csv');
    await exportFiles.createFile('second.csv');
    expect(new File(firstUri).exists).toBe(false);
  });

  test('shares as CSV and keeps the file for the recipient', async () => {
    const uri = await exportFiles.createFile('claims.csv');
    await exportFiles.shareFile(uri);
    expect(shareAsync).toHaveBeenCalledWith(uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
    expect(new File(uri).exists).toBe(true);
  });

  test('removeFiles leaves nothing in the cache', async () => {
    await exportFiles.createFile('claims.csv');
    await exportFiles.removeFiles();
    expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
  });
});
