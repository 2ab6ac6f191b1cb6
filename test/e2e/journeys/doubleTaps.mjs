// Double-taps each control that closes a sheet, leaves a screen or removes a notice, and reads the
// claim's activity to find exactly one change.
import assert from 'node:assert/strict';
import { testJourney } from '../testJourney.mjs';

const ENTRY_TIME_PATTERN = /\d:\d\d [AP]M$/;

async function createCompleteClaim(user) {
  await user.tapControl('Get Started');
  await user.tapControl('New Claim');
  await user.fillFields({ Carrier: 'Northline Freight', 'PRO number': '0482-771936' });
  await user.tapControl('Save Claim');
  await user.tapControl('Add line');
  await user.fillFields({ Description: 'Tile', Shipped: '4', Rejected: '2', 'Unit value': '5' });
  await user.tapControl('Save Line');
  for (const name of [/^Signed delivery/, 'Bill of lading', 'Commercial invoice', 'Photos taken']) {
    await user.tapControl(name, 'checkbox');
  }
}

/** Returns the activity of the open claim, oldest entry first. */
async function readActivity(user) {
  await user.tapControl('Show all');
  const entries = await user.page
    .getByText(ENTRY_TIME_PATTERN)
    .filter({ visible: true })
    .evaluateAll((times) => times.map((time) => time.previousElementSibling.textContent));
  await user.tapControl('Back');
  return entries.reverse();
}

/** Fails unless `runTaps` ends on Claim Detail and has added exactly `expectedEntries`. */
async function expectEntries(user, expectedEntries, runTaps) {
  const initialCount = (await readActivity(user)).length;
  await runTaps();
  assert.deepEqual((await readActivity(user)).slice(initialCount), expectedEntries);
}

testJourney('a double tap that closes a sheet makes one change', '', async (user) => {
  await createCompleteClaim(user);
  for (const [previousStatus, status] of [
    ['Draft', 'Gathering'],
    ['Gathering', 'Withdrawn'],
  ]) {
    await expectEntries(user, [`${previousStatus} to ${status}`], async () => {
      await user.tapControl(/^Status: /);
      await user.doubleTapControl(status, 'radio');
    });
  }
  await expectEntries(user, ['Photos taken: Not applicable'], async () => {
    await user.tapControl('Options for Photos taken');
    await user.tapControl('Not applicable', 'radio');
    await user.doubleTapControl('Save');
  });
});

testJourney('a double tap that leaves a screen makes one change', '', async (user) => {
  await createCompleteClaim(user);
  await expectEntries(user, ['Draft to Paid'], async () => {
    await user.tapControl(/^Status: /);
    await user.doubleTapControl('Paid', 'radio');
    await user.doubleTapControl('Save');
  });
  await expectEntries(user, ['Edited vendor'], async () => {
    await user.tapControl('Edit');
    await user.fillFields({ Vendor: 'Moss' });
    await user.doubleTapControl('Save Claim');
  });
  await expectEntries(user, ['Packet copied'], async () => {
    await user.tapControl('Preview Packet');
    await user.doubleTapControl('Copy');
    await user.doubleTapControl('Back');
  });
  await expectEntries(user, ['Line deleted: Tile'], async () => {
    await user.tapControl(/^Tile/);
    await user.doubleTapControl('Delete Line');
  });
});

testJourney('a double tap that removes a notice makes one change', '', async (user) => {
  await createCompleteClaim(user);
  await expectEntries(user, ['Draft to Ready'], async () => {
    await user.tapControl('All 7 items');
    await user.doubleTapControl('Mark as Ready');
    await user.waitForText('Marked as Ready');
    await user.tapControl('Back');
  });
  await expectEntries(user, ['Archived'], () => user.doubleTapControl('Archive'));
});
