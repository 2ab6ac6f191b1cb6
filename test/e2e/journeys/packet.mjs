import assert from 'node:assert/strict';
import { testJourney } from '../testJourney.mjs';

const LONG_PRESS_DURATION_MS = 800;

const readClipboard = (user) => user.page.evaluate(() => navigator.clipboard.readText());

/** Returns the text as the browser lays it out, so a style that rewrites it would show. */
async function readPreview(user) {
  const paragraphTexts = await user.page.getByTestId('packet-paragraph').allInnerTexts();
  return paragraphTexts.join('\n\n');
}

testJourney('a first packet, with the details for the carrier’s form', '', async (user) => {
  await user.tapControl('Get Started');
  await user.tapControl('New Claim');
  await user.fillFields({ Carrier: 'Ridgeway Express', 'PRO number': '731188104' });
  await user.tapControl('Show');
  await user.fillFields({ 'Your reference': 'PO 55102', 'Shipped from': 'Dayton, OH' });
  await user.pickDate('Ship date', '2020-07-30');
  await user.tapControl('Save Claim');
  await user.tapControl('Preview Packet');
  await user.tapControl('Add Company Details');
  await user.fillFields({ 'Company name': 'Sample Supply Co.', 'Packet header': 'Example Road' });
  await user.tapControl('Save');
  await user.tapControl('Copy');
  await user.findControl('Mark as Filed').waitFor();

  const text = await readClipboard(user);
  assert.equal(text, await readPreview(user));
  assert.match(text, /^Sample Supply Co\.\nExample Road\n/);
  assert.match(
    text,
    /Our reference: PO 55102\nShipped from: Dayton, OH\n\nShip date: Jul 30, 2020/,
  );
});

testJourney('a long press copies one section of the packet', 'sample', async (user) => {
  await user.tapFirst(/Nearest deadline/);
  await user.tapControl('Preview Packet');
  await user.findControl('Claim type: Damaged').click({ delay: LONG_PRESS_DURATION_MS });
  await user.waitForText('Claim type copied');
  assert.equal(await readClipboard(user), 'Claim type: Damaged');
});

testJourney('a follow-up text for an acknowledged claim', 'sample', async (user) => {
  await user.openTab('Claims');
  await user.fillFields({ Search: '00918273' });
  await user.tapFirst(/PRO 00918273/);
  await user.tapControl('Preview Packet');
  await user.tapControl('Follow-up', 'radio');
  await user.tapControl('Copy');
  await user.waitForText('Follow-up copied');
  assert.match(await readClipboard(user), /CV-20417.*Filed on: .* days ago\).*current status/s);
});
