import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from '../../scripts/browser.mjs';
import { openAuditedPage } from './auditedDriver.mjs';

let preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.stopPreview());

/** Runs `runJourney(user)` in a new browser profile, and fails on any problem that the audit sees. */
export async function runAudited(query, runJourney) {
  const { user, problems } = await openAuditedPage(preview, query);
  try {
    await runJourney(user);
  } finally {
    await user.page.context().close();
  }
  assert.deepEqual([...problems], []);
}

export function testJourney(name, query, runJourney) {
  test(name, () => runAudited(query, runJourney));
}

export const waitForEstimate = (user, text) =>
  user.findControl(`Estimated value: ${text}`).waitFor();
