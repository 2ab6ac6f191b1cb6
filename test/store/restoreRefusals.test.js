import * as fc from 'fast-check';
import { CSV_FORMATS } from '../../src/domain/export.js';
import { BackupFileError } from '../../src/store/backup/backupFileError.js';
import { replaceValue, rewriteBackup, splitLines } from '../support/backupText.js';
import { buildTestClaim } from '../support/builders.js';
import { BACKUP_2_BYTES, VERSION_2_BYTES } from '../support/fixtures.js';
import { startPhone } from '../support/phone.js';

const MEGABYTE = 2 ** 20;
const TEXT = BACKUP_2_BYTES.toString();
const [headerLine, claimsLine, linesLine, ...otherLines] = splitLines(TEXT);

const joinLines = (...lines) => `${lines.join('\n')}\n`;
const editBackup = (edit) => rewriteBackup(TEXT, edit);

let phone;
let initialRecords;

beforeEach(async () => {
  phone = await startPhone({ claims: [buildTestClaim()] });
  initialRecords = await phone.readRecords();
});

test.each([
  ['an empty file', 'empty', ''],
  ['a blank file', 'empty', '\ufeff\r\n'],
  ['a claims CSV', 'csvExport', CSV_FORMATS.claims.header],
  ['a line items CSV', 'csvExport', CSV_FORMATS.lineItems.header],
  ['a CSV saved with semicolons', 'csvExport', '"claim_id";"carrier"\r\n'],
  ['a database file', 'notBackup', VERSION_2_BYTES],
  ['another app’s JSON', 'notBackup', '{"app":"Other"}\n'],
  ['a large file without line ends', 'notBackup', Buffer.alloc(17 * MEGABYTE, 0xff)],
  ['a cut in the header', 'truncated', TEXT.slice(0, 10)],
  ['a cut in a line', 'truncated', TEXT.slice(0, 3000)],
  ['a cut between lines', 'truncated', joinLines(headerLine, claimsLine)],
  ['a changed amount', 'modified', TEXT.replace('16648', '16649')],
  ['a change that breaks the JSON', 'modified', TEXT.replace('16648', '1664"')],
  ['a change that breaks a constraint', 'modified', TEXT.replace('phone-', 'phony-')],
  ['a changed creation time', 'modified', TEXT.replace('2027', '2026')],
  ['a changed row count', 'modified', TEXT.replace('"claims":2', '"claims":3')],
  ['a missing header', 'lineOrder', joinLines(claimsLine, linesLine, ...otherLines)],
  ['a missing line', 'lineOrder', joinLines(headerLine, claimsLine, ...otherLines)],
  ['a repeated line', 'lineOrder', TEXT.replace(linesLine, `${linesLine}\n${linesLine}`)],
  ['reordered lines', 'lineOrder', joinLines(headerLine, linesLine, claimsLine, ...otherLines)],
  ['two backups in one file', 'lineOrder', TEXT + TEXT],
  [
    'received above shipped',
    'invalidRecord',
    replaceValue(TEXT, 'line_items', 'qty_received', 999),
  ],
  ['an unparsable date', 'invalidRecord', replaceValue(TEXT, 'claims', 'filed_at', 'soon')],
  ['a flag of 2', 'invalidRecord', replaceValue(TEXT, 'claims', 'archived', 2)],
  ['a null carrier', 'invalidRecord', replaceValue(TEXT, 'claims', 'carrier', null)],
  ['an object as text', 'invalidRecord', replaceValue(TEXT, 'claims', 'carrier', {})],
  ['a line of no claim', 'invalidRecord', replaceValue(TEXT, 'line_items', 'claim_id', 'none')],
  ['invalid settings', 'invalidRecord', replaceValue(TEXT, 'settings', 'currency', '')],
  ['invalid activity', 'invalidRecord', replaceValue(TEXT, 'activity_entries', 'at', '')],
  ['a repeated claim', 'invalidRecord', editBackup(({ chunks }) => chunks.push(chunks[0]))],
  [
    'SQL as a table name',
    'invalidRecord',
    editBackup(({ chunks }) => (chunks[0].table = 'claims; DROP TABLE claims')),
  ],
  ['an unknown column', 'invalidRecord', editBackup(({ chunks }) => (chunks[0].columns[1] = 'x'))],
  ['a newer format', 'newerVersion', editBackup(({ header }) => (header.formatVersion = 99))],
  ['a line over 16 MB', 'lineTooLong', joinLines(headerLine, 'x'.repeat(16 * MEGABYTE + 1))],
])('%s is refused as %s, and changes nothing', async (_name, code, content) => {
  await expect(phone.restoreContent(content)).rejects.toMatchObject({ code });
  expect(await phone.readRecords()).toEqual(initialRecords);
});

test('a file over 500 MB is refused without a read', async () => {
  const file = { uri: 'missing', size: 500 * MEGABYTE + 1 };
  await expect(phone.actions.inspectBackup(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('a line over 16 MB is never read whole', async () => {
  const readBytes = jest.spyOn(phone.backupFiles, 'readBytes');
  await expect(
    phone.inspectContent(`${headerLine}\n${'x'.repeat(17 * MEGABYTE)}`),
  ).rejects.toThrow();
  expect(Math.max(...readBytes.mock.calls.map(([, , length]) => length))).toBeLessThan(MEGABYTE);
});

test('a full database is refused as diskFull, and changes nothing', async () => {
  const content = replaceValue(TEXT, 'claims', 'notes', 'x'.repeat(200_000));
  await phone.getDatabase().execAsync('PRAGMA max_page_count = 20');
  await expect(phone.restoreContent(content)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await phone.readRecords()).toEqual(initialRecords);
});

describe('against the records of the original file', () => {
  let expectedRecords;

  beforeAll(async () => {
    const otherPhone = await startPhone();
    await otherPhone.restoreContent(TEXT);
    expectedRecords = await otherPhone.readRecords();
  });

  test.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
    ['trailing blank lines', `${TEXT}\n\r\n \n`],
    ['no final line end', TEXT.trimEnd()],
  ])('a file with %s restores the same', async (_name, content) => {
    await phone.restoreContent(content);
    expect(await phone.readRecords()).toEqual(expectedRecords);
  });

  async function checkRefusedOrIdentical(content) {
    const recordsBefore = await phone.readRecords();
    const error = await phone.restoreContent(content).catch((reason) => reason);
    const isRefusal = error instanceof BackupFileError || error?.code === 'newerVersion';
    expect(isRefusal ? undefined : error).toBeUndefined();
    expect(await phone.readRecords()).toEqual(isRefusal ? recordsBefore : expectedRecords);
  }

  const offset = fc.noBias(fc.nat(BACKUP_2_BYTES.length - 1));

  test('a truncated file is refused or restores identically', () =>
    fc.assert(
      fc.asyncProperty(offset, (end) => checkRefusedOrIdentical(BACKUP_2_BYTES.subarray(0, end))),
      { seed: 9, numRuns: 300 },
    ));

  test('a file with a flipped bit is refused or restores identically', () =>
    fc.assert(
      fc.asyncProperty(offset, fc.nat(7), (index, bit) => {
        const content = Buffer.from(BACKUP_2_BYTES);
        content[index] ^= 1 << bit;
        return checkRefusedOrIdentical(content);
      }),
      { seed: 9, numRuns: 400 },
    ));
});
