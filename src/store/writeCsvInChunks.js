import { encodeCsvBody } from '../domain/export.js';
import { yieldToEventLoop } from '../utils/async.js';
import { splitByRowCount } from '../utils/records.js';

const ROWS_PER_TASK = 200;

/**
 * Passes a CSV file's text to `appendText` over many short tasks, so that the app stays responsive
 * and never holds the whole file in memory. It stops as soon as `isCancelled()` is true.
 */
export async function writeCsvInChunks(appendText, job) {
  const { format, claims, settings, today, isCancelled = () => false } = job;
  await appendText(format.header);
  for (const chunk of splitByRowCount(claims, format.countRows, ROWS_PER_TASK)) {
    await yieldToEventLoop();
    if (isCancelled()) return;
    await appendText(encodeCsvBody(format, chunk, settings, today));
  }
}
