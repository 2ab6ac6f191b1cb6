// Reads and writes the documented backup format independently of src/.
import { createHash } from 'node:crypto';

export const splitLines = (content) => content.toString().trimEnd().split('\n');

/** Returns `{ header, chunks }`. */
export function parseBackup(content) {
  const [header, ...records] = splitLines(content).map((line) => JSON.parse(line));
  return { header, chunks: records.slice(0, -1).map(({ line, ...chunk }) => chunk) };
}

/** Returns the text of a backup with correct line numbers, row counts and checksum. */
export function encodeBackup({ header, chunks }) {
  const records = [header, ...chunks.map((chunk, index) => ({ line: index + 2, ...chunk }))];
  const lines = records.map((record) => JSON.stringify(record));
  const addLine = (hash, line) => createHash('sha256').update(hash).update(line).digest('hex');
  const rowCounts = {};
  for (const { table, values } of chunks) {
    rowCounts[table] = (rowCounts[table] ?? 0) + values.length;
  }
  const trailer = { line: lines.length + 1, rowCounts, sha256: lines.reduce(addLine, '') };
  return `${[...lines, JSON.stringify(trailer)].join('\n')}\n`;
}

/** Returns a well-formed backup, after `editBackup({ header, chunks })` has changed its content. */
export function rewriteBackup(content, editBackup) {
  const backup = parseBackup(content);
  editBackup(backup);
  return encodeBackup(backup);
}

/** Returns a well-formed backup in which the first row of `table` has `value` in `column`. */
export function replaceValue(content, table, column, value) {
  return rewriteBackup(content, ({ chunks }) => {
    const { columns, values } = chunks.find((chunk) => chunk.table === table);
    values[0][columns.indexOf(column)] = value;
  });
}
