// Each journey starts on the Board and counts its taps; a field's focus counts as one.
import assert from 'node:assert/strict';
import { testJourney } from '../testJourney.mjs';

const DAY_MS = 86_400_000;
const READY_CLAIM = /Send packet to the claims desk.*Ridgeway Express/;
const FILED_CLAIM = /Call for a claim number.*Northline Freight/;

/** A step is a control's name, a `[name, role]`, or a `{ label: text }` to type into one field. */
async function runTaps(user, maxTapCount, steps) {
  assert.ok(steps.length <= maxTapCount, `${steps.length} taps exceed the limit ${maxTapCount}`);
  for (const step of steps) {
    if (step.constructor === Object) await user.fillFields(step);
    else await user.tapControl(...[step].flat());
  }
}

testJourney(
  'copying a packet, filing it and scheduling the follow-up takes 5 taps',
  'sample',
  async (user) => {
    await runTaps(user, 5, [READY_CLAIM, 'Preview Packet', 'Copy', 'Mark as Filed', 'Save']);
    await user.findControl('Status: Filed').waitFor();
    await user.findControl(/Check claim status\s*In 30 days/).waitFor();
  },
);

testJourney(
  'recording an acknowledgment with its number, a note and a follow-up takes 7 taps',
  'sample',
  async (user) => {
    await runTaps(user, 7, [
      FILED_CLAIM,
      'Status: Filed',
      ['Acknowledged', 'radio'],
      { 'Carrier’s claim number': 'NF-1007' },
      { 'What happened': 'Their letter arrived.' },
      ['1 week', 'radio'],
      'Save',
    ]);
    await user.findControl('Carrier’s claim number: NF-1007').waitFor();
    await user.waitForText('Their letter arrived.');
    await user.waitForText('In 7 days');
  },
);

testJourney('logging a chase and rescheduling it takes 3 taps', 'sample', async (user) => {
  await runTaps(user, 3, [
    /^Mark done: Ask for the inspection report/,
    ['Tomorrow', 'radio'],
    'Save',
  ]);
  await user.tapControl(/Ask for the inspection report\s*Tomorrow/);
  await user.waitForText('Done: Ask for the inspection report');
});

testJourney('recording payment in full takes 5 taps', 'sample', async (user) => {
  await runTaps(user, 5, [FILED_CLAIM, 'Status: Filed', ['Paid', 'radio'], /^In full/, 'Save']);
  await user.findControl('Received: $890.00').waitFor();
});

testJourney(
  'the follow-up of a filed claim is late on the Board months later',
  '',
  async (user) => {
    await user.tapControl('Get Started');
    await user.tapControl('New Claim');
    await user.fillFields({ Carrier: 'Ridgeway Express', 'PRO number': '731190452' });
    await user.tapControl('Save Claim');
    await user.tapControl('Status: Draft');
    await user.tapControl('Filed', 'radio');
    await user.tapControl('Save');
    await user.findControl('Status: Filed').waitFor();

    await user.page.clock.setSystemTime(Date.now() + 90 * DAY_MS);
    await user.page.reload();
    await user.findControl(/Check claim status\s*(59|60|61) days late/).waitFor();
  },
);
