import { launchClaimDetail } from './launchApp.js';
import { getControl, tapControls } from './user.js';

/** Launches the app on the blank Line Editor of a claim, which has no lines by default. */
export async function launchNewLine(claimFields, options) {
  const app = await launchClaimDetail({ lines: [], ...claimFields }, options);
  await tapControls('Add line');
  return { ...app, readLines: async () => (await app.readClaim()).lineItems };
}

export function expectEstimate(text) {
  expect(getControl(/^Estimated value/)).toHaveAccessibleName(`Estimated value: ${text}`);
}
