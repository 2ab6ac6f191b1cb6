import { BackupFileError } from './backupFileError.js';

const MAX_LINE_BYTES = 16 * 2 ** 20;
const SCAN_BLOCK_BYTES = 64 * 2 ** 10;
const LINE_FEED = 0x0a;

/**
 * Reads `file`, a `{ uri, size }`, one line at a time. `readLine()` resolves to the next line that
 * is not blank, without surrounding white space or a byte order mark, or to null at the end.
 */
export function createLineReader(backupFiles, { uri, size }) {
  const decoder = new TextDecoder();
  let offset = 0;

  /** Keeps no block, so that a line over the limit is refused without being held in memory. */
  async function findLineEnd() {
    const limit = Math.min(size, offset + MAX_LINE_BYTES + 1);
    for (let start = offset; start < limit; start += SCAN_BLOCK_BYTES) {
      const length = Math.min(SCAN_BLOCK_BYTES, limit - start);
      const index = (await backupFiles.readBytes(uri, start, length)).indexOf(LINE_FEED);
      if (index !== -1) return start + index;
    }
    if (size - offset <= MAX_LINE_BYTES) return size;
    throw new BackupFileError('lineTooLong', `The line at ${offset} exceeds ${MAX_LINE_BYTES} B`);
  }

  async function readLine() {
    while (offset < size) {
      const end = await findLineEnd();
      const line = decoder.decode(await backupFiles.readBytes(uri, offset, end - offset)).trim();
      offset = end + 1;
      if (line !== '') return line;
    }
    return null;
  }

  return { readLine, getProgress: () => offset / size };
}
