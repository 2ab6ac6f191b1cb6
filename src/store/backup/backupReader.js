// Reads the backup format, which docs/backup.md specifies, and refuses any other content.
import { isDateTime } from '../../domain/storedRecords.js';
import { BackupFileError } from './backupFileError.js';
import { APP_NAME, createTrailerBuilder } from './backupWriter.js';
import { createLineReader } from './lineReader.js';

export const MAX_FILE_BYTES = 500 * 2 ** 20;
const PREFIX_BYTES = 1024;

const HEADER_START = `{"app":"${APP_NAME}"`;
const LATER_LINE_PATTERN = /^\{"line":\d+,"(table|rowCounts)"/;
// Both CSV formats start with this column. A spreadsheet may quote it or change the delimiter.
const CSV_EXPORT_PATTERN = /^"?claim_id"?[,;\t]/;

/** Decides by the first bytes, so that a large file of another kind is not read. */
async function assertBackupPrefix(backupFiles, { uri, size }) {
  if (size > MAX_FILE_BYTES) {
    throw new BackupFileError('fileTooLarge', `File size ${size} exceeds ${MAX_FILE_BYTES} B`);
  }
  const prefix = new TextDecoder().decode(await backupFiles.readBytes(uri, 0, PREFIX_BYTES)).trim();
  if (prefix === '' && size <= PREFIX_BYTES) {
    throw new BackupFileError('empty', 'The file is blank');
  }
  if (prefix !== '' && HEADER_START.startsWith(prefix.slice(0, HEADER_START.length))) return;
  if (LATER_LINE_PATTERN.test(prefix)) {
    throw new BackupFileError('lineOrder', 'Line 1 is not the header');
  }
  const code = CSV_EXPORT_PATTERN.test(prefix) ? 'csvExport' : 'notBackup';
  throw new BackupFileError(code, 'The file does not start with a backup header');
}

const isHeader = ({ formatVersion, createdAt }) =>
  Number.isInteger(formatVersion) && formatVersion >= 1 && isDateTime(createdAt);
const isChunk = ({ table, values }) => typeof table === 'string' && Array.isArray(values);

/**
 * Opens `file`, a `{ uri, size }`. Resolves to its `{ formatVersion, createdAt }` and to
 * `readChunks(onChunk)`, which resolves to the checksum once the trailer has confirmed every line.
 */
export async function openBackupFile({ backupFiles, hashText }, file, onProgress) {
  await assertBackupPrefix(backupFiles, file);
  const { readLine, getProgress } = createLineReader(backupFiles, file);
  const { trailer, addLine } = createTrailerBuilder(hashText);
  const refuseLine = (code, problem, cause) =>
    new BackupFileError(code, `Line ${trailer.line} ${problem}`, cause);

  async function readRecord() {
    const lineText = await readLine();
    if (lineText === null) throw refuseLine('truncated', 'is missing: the file has no trailer');
    try {
      return { lineText, record: JSON.parse(lineText) ?? {} };
    } catch (cause) {
      const isCutOff = !lineText.endsWith('}') && (await readLine()) === null;
      throw refuseLine(isCutOff ? 'truncated' : 'modified', 'is not JSON', cause);
    }
  }

  async function checkTrailer(lineText) {
    if (lineText !== JSON.stringify(trailer)) throw refuseLine('modified', 'does not match');
    if ((await readLine()) !== null) throw refuseLine('lineOrder', 'is not the last line');
    return trailer.sha256;
  }

  async function readChunks(onChunk) {
    for (;;) {
      const { lineText, record } = await readRecord();
      if (record.line !== trailer.line) {
        const isMisplaced = Number.isInteger(record.line) || record.app === APP_NAME;
        throw refuseLine(isMisplaced ? 'lineOrder' : 'modified', `is numbered ${record.line}`);
      }
      if (!isChunk(record)) return checkTrailer(lineText);
      await addLine(lineText, record);
      await onChunk(record);
      onProgress(getProgress());
    }
  }

  const { lineText, record: header } = await readRecord();
  if (!isHeader(header)) throw refuseLine('modified', 'is not a valid header');
  await addLine(lineText, {});
  return { formatVersion: header.formatVersion, createdAt: header.createdAt, readChunks };
}

/** Reads `file` to its end without storing a row. Resolves to its checksum. */
export async function readChecksum(services, file, onProgress) {
  const { readChunks } = await openBackupFile(services, file, onProgress);
  return readChunks(() => {});
}
