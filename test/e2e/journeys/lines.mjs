import assert from 'node:assert/strict';
import { testJourney, waitForEstimate } from '../testJourney.mjs';

const TILE_TEXT = { Description: 'Tile', Shipped: '100', Received: '90', Rejected: '5' };

async function startTileLine(user, textByLabel = {}) {
  await user.tapControl('Get Started');
  await user.tapControl('New Claim');
  await user.fillFields({ Carrier: 'Northline Freight', 'PRO number': '0482-771936' });
  await user.tapControl('Save Claim');
  await user.tapControl('Add line');
  await user.fillFields({ ...TILE_TEXT, 'Unit value': '12', ...textByLabel });
}

testJourney(
  'a short and damaged product stays one line through its corrections',
  '',
  async (user) => {
    await startTileLine(user);
    await user.tapControl('Save Line');
    await user.doubleTapControl(/^Count Both/);
    await waitForEstimate(user, '$180.00');

    await user.tapControl(/^Tile Damaged \+ short/);
    await user.fillFields({ Received: '80' });
    await user.tapControl('Save Line');
    await waitForEstimate(user, '$300.00');

    await user.tapControl(/^Tile Damaged \+ short/);
    await user.tapControl('Resolved', 'switch');
    await user.tapControl(/^Missing units arrived/);
    await user.tapControl('Save Line');
    await waitForEstimate(user, '$60.00');
    await user.page.reload();
    await user.waitForText('$60.00');
  },
);

testJourney(
  'a charge and a credit change the estimate, and Undo restores one',
  '',
  async (user) => {
    await startTileLine(user, { Received: '100', Rejected: '3', 'Unit value': '520' });
    await user.tapControl('Save Line');
    await user.tapControl('Add a charge or credit');
    await user.tapControl('Freight charges', 'radio');
    await user.fillFields({ Amount: '166.48' });
    await user.tapControl('Save');
    await user.tapControl('Add a charge or credit');
    await user.fillFields({ 'What for': 'Scrap metal', Amount: '-150' });
    await user.tapControl('Save');
    await waitForEstimate(user, '$1,576.48');

    await user.swipeLeft(/^Scrap metal/);
    await user.tapControl('Delete Scrap metal');
    await waitForEstimate(user, '$1,726.48');
    await user.tapControl('Undo');
    await waitForEstimate(user, '$1,576.48');
    await user.page.reload();
    await user.waitForText('$1,576.48');
  },
);

for (const fontScale of [1, 2]) {
  testJourney(
    `a quantity error is above the footer at 320x568 with font scale ${fontScale}`,
    `fontScale=${fontScale}`,
    async (user) => {
      await user.page.setViewportSize({ width: 320, height: 568 });
      await startTileLine(user, { Rejected: '2.000' });
      await user.findField('Description').focus();
      await user.tapControl('Save Line');
      const alert = user.page.getByRole('alert').filter({ hasText: 'Write 2 or 2000' });
      await alert.waitFor();
      await user.page.waitForTimeout(1000);

      const alertBox = await alert.boundingBox();
      const inputBox = await user.findField('Rejected').boundingBox();
      const titleBox = await user.findText('Add Line').boundingBox();
      const buttonBox = await user.findControl('Save Line').boundingBox();
      assert.ok(inputBox.y >= titleBox.y + titleBox.height, 'the input is under the top bar');
      assert.ok(alertBox.y + alertBox.height <= buttonBox.y, 'the error is under the footer');
    },
  );
}
