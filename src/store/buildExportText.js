import { encodeCsvBody } from '../domain/export.js';
import { yieldToEventLoop } from '../utils/async.js';
import { splitIntoChunks } from '../utils/records.js';

const CLAIMS_PER_TASK = 100;

/** Builds the text of a CSV file over many short tasks, so that the app stays responsive. */
export async function buildExportText(format, claims, settings, today) {
  const parts = [format.header];
  for (const chunk of splitIntoChunks(claims, CLAIMS_PER_TASK)) {
    await yieldToEventLoop();
    parts.push(encodeCsvBody(format, chunk, settings, today));
  }
  return parts.join('');
}
