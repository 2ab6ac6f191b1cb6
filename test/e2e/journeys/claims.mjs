import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { downloadFile } from '../../../scripts/fileActions.mjs';
import { testJourney, waitForEstimate } from '../testJourney.mjs';

async function typeQuery(user, query) {
  await user.findField('Search').fill('');
  await user.findField('Search').pressSequentially(query);
}

testJourney('a claim is found by what a caller quotes', 'sample', async (user) => {
  await user.openTab('Claims');
  await typeQuery(user, 'PRO number: 482771936');
  await user.waitForText('1 claim');
  await user.waitForText('PRO 0482-771936 · Alder Tile & Stone');

  await typeQuery(user, 'wh5040');
  await user.waitForText('SKU: WH-5040');
  await user.tapFirst(/PRO 731188104/);
  await waitForEstimate(user, '$1,576.48');
});

testJourney('the Paid list and its export agree', 'sample', async (user) => {
  await user.openTab('Claims');
  await user.chooseOption('Status filter', 'Paid');
  const countText = await user.findText(/^\d+ claims, \d+ archived$/).textContent();
  const totalText = await user.findText(/ estimated$/).textContent();

  await user.tapControl('Export');
  const rows = parse(await downloadFile(user, 'Export CSV'), { bom: true, columns: true });
  const archivedCount = rows.filter(({ archived }) => archived === 'true').length;
  const readMinorUnits = (text) => Number(text.replace(/\D/g, ''));
  const valueMinor = rows.reduce((sum, row) => sum + readMinorUnits(row.estimated_value), 0);
  assert.deepEqual([...new Set(rows.map(({ status }) => status))], ['paid']);
  assert.equal(`${rows.length} claims, ${archivedCount} archived`, countText);
  assert.equal(valueMinor, readMinorUnits(totalText));
});
