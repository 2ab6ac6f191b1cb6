// Writes the backup format, which docs/backup.md specifies.
import { format } from 'date-fns/format';

export const APP_NAME = 'Dockslip';

export function getBackupFileName(now) {
  return `dockslip-backup-${format(now, 'yyyy-MM-dd-HHmm')}.jsonl`;
}

/** Accumulates the trailer of a backup from its earlier lines. */
export function createTrailerBuilder(hashText) {
  const trailer = { line: 1, rowCounts: {}, sha256: '' };

  /** `record` is the parsed `lineText`. */
  async function addLine(lineText, { table, values }) {
    trailer.line += 1;
    trailer.sha256 = await hashText(trailer.sha256 + lineText);
    if (table) trailer.rowCounts[table] = (trailer.rowCounts[table] ?? 0) + values.length;
  }

  return { trailer, addLine };
}

/** Writes every table to the empty file `uri`. Resolves to `{ uri, size }`. */
export async function writeBackupFile(services, { uri, createdAt, onProgress }) {
  const { repository, backupFiles, hashText } = services;
  const { trailer, addLine } = createTrailerBuilder(hashText);
  let totalRowCount;
  let writtenRowCount = 0;

  async function writeLine(record) {
    const lineText = JSON.stringify(record);
    await addLine(lineText, record);
    await backupFiles.appendText(uri, `${lineText}\n`);
  }

  await repository.exportTables({
    onStart({ formatVersion, rowCount }) {
      totalRowCount = rowCount;
      return writeLine({ app: APP_NAME, formatVersion, createdAt });
    },
    async onChunk(chunk) {
      await writeLine({ line: trailer.line, ...chunk });
      writtenRowCount += chunk.values.length;
      onProgress(writtenRowCount / totalRowCount);
    },
  });
  await backupFiles.appendText(uri, `${JSON.stringify(trailer)}\n`);
  return { uri, size: await backupFiles.getFileSize(uri) };
}
