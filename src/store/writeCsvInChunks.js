import { encodeCsvBody } from '../domain/export.js';
import { yieldToEventLoop } from '../utils/async.js';

const ROWS_PER_TASK = 200;

/** A chunk ends with the claim that brings it to ROWS_PER_TASK rows. */
function splitByRowCount(claims, countRows) {
  const chunks = [];
  let rowCount = ROWS_PER_TASK;
  for (const claim of claims) {
    if (rowCount >= ROWS_PER_TASK) {
      chunks.push([]);
      rowCount = 0;
    }
    chunks.at(-1).push(claim);
    rowCount += countRows(claim);
  }
  return chunks;
}

/**
 * Passes a CSV file's text to `appendText` over many short tasks, so that the app stays responsive
 * and never holds the whole file in memory. It stops as soon as `isCancelled()` is true.
 */
export async function writeCsvInChunks(appendText, job) {
  const { format, claims, settings, today, isCancelled = () => false } = job;
  await appendText(format.header);
  for (const chunk of splitByRowCount(claims, format.countRows)) {
    await yieldToEventLoop();
    if (isCancelled()) return;
    await appendText(encodeCsvBody(format, chunk, settings, today));
  }
}
