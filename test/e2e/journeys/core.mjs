import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { downloadFile } from '../../../scripts/fileActions.mjs';
import { testJourney, waitForEstimate } from '../testJourney.mjs';

function getRelativeDate(dayOffset) {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  return date.toLocaleDateString('sv');
}

async function startFirstClaim(user, type) {
  await user.tapControl('Get Started');
  await user.tapControl('New Claim');
  await user.chooseOption('Claim type', type);
  await user.fillFields({ Carrier: 'Northline Freight', 'PRO number': '0482-771936' });
}

async function startFirstLine(user, type, textByLabel) {
  await startFirstClaim(user, type);
  await user.tapControl('Save Claim');
  await user.tapControl('Add line');
  await user.fillFields(textByLabel);
}

testJourney(
  'concealed damage found days later is on the Board after a reload',
  '',
  async (user) => {
    await startFirstClaim(user, 'Damaged');
    await user.pickDate('Delivery date', getRelativeDate(-4));
    await user.pickDate('Due date', getRelativeDate(1));
    await user.tapControl('Save Claim');
    await user.tapControl('Add line');
    await user.fillFields({
      Description: 'Sink',
      Shipped: '12',
      Rejected: '3',
      'Unit value': '$178',
    });
    await user.tapControl('Save Line');
    await user.tapControl(/^Options for Signed delivery receipt/);
    await user.tapControl('Not applicable', 'radio');
    await user.tapControl('Save');
    await user.tapControl('Photos taken', 'checkbox');
    await user.waitForText('Evidence · 2 of 4 required');

    await user.page.reload();
    await user.waitForText('1 day left');
    await user.waitForText('$534.00');
    await user.findControl(/Bill of lading, Commercial invoice missing$/).waitFor();
  },
);

testJourney('a shortage whose cartons turn up', '', async (user) => {
  await startFirstLine(user, 'Short', {
    Description: 'Paper',
    Shipped: '80',
    Received: '68',
    'Unit value': '34,40',
  });
  await user.tapControl('Save Line');
  await waitForEstimate(user, '$412.80');
  await user.tapControl(/^Paper/);
  await user.tapControl('Resolved', 'switch');
  await user.tapControl('Save Line');
  await waitForEstimate(user, '$0.00');
  await user.tapControl(/^Status/);
  await user.tapControl('Withdrawn', 'radio');
  await user.tapControl('Back');
  await user.waitForText('No deadline pending');
});

testJourney('a refused pallet, through to a copied packet', '', async (user) => {
  await startFirstLine(user, 'Rejected', {
    Description: 'Pallet of fixtures',
    Shipped: '48',
    'Unit value': '20',
  });
  await user.tapControl('All of them');
  await user.tapControl('Save Line');
  for (const name of [/^Signed delivery/, 'Bill of lading', 'Commercial invoice']) {
    await user.tapControl(name, 'checkbox');
  }
  await user.tapControl('Mark as Ready');
  await user.tapControl('Preview Packet');
  await user.tapControl('Copy');
  await user.waitForText('Packet copied');
  assert.match(
    await user.page.evaluate(() => navigator.clipboard.readText()),
    /48 rejected x \$20\.00 = \$960\.00/,
  );
  assert.match(String(await downloadFile(user, 'Share Text')), /Estimated total: \$960\.00/);
});

testJourney('a month-end export, then Delete all data', 'sample', async (user) => {
  const exportRows = async () =>
    parse(await downloadFile(user, 'Export CSV'), { bom: true, columns: true });
  await user.openTab('Claims');
  await user.fillFields({ Search: 'pena' });
  await user.tapControl('Export');
  await user.tapControl('All claims', 'radio');
  assert.equal((await exportRows()).length, 40);
  await user.tapControl('Filtered claims', 'radio');
  await user.tapControl('Line items', 'radio');
  assert.deepEqual(
    (await exportRows()).map((row) => [row.pro_number, row.line_value]),
    [["'07200000017", '378.50']],
  );

  await user.tapControl('Back');
  await user.openTab('Settings');
  await user.tapControl('Delete all data');
  await user.fillFields({ 'Type DELETE to confirm': 'delete' });
  await user.tapControl('Delete Everything');
  await user.waitForText('No claims yet');
  await user.page.reload();
  await user.waitForText('No claims yet');
});
