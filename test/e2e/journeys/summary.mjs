import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { downloadFile } from '../../../scripts/fileActions.mjs';
import { testJourney } from '../testJourney.mjs';

async function copySummary(user) {
  await user.tapControl('Copy');
  await user.waitForText('Summary copied');
  return user.page.evaluate(() => navigator.clipboard.readText());
}

testJourney('a manager copies this month’s results', 'sample', async (user) => {
  await user.tapControl('Summary');
  await user.findControl(/^Over 120 days: 2 claims/, 'group').waitFor();
  await user.chooseOption('Period', 'This month');
  const monthName = new Date().toLocaleDateString('en-US', { month: 'long', year: 'numeric' });
  await user.waitForText(`Delivered in ${monthName}, by carrier`);
  assert.match(await copySummary(user), new RegExp(`closed in ${monthName}\\n\\$[\\d,.]+ of `));
});

testJourney('the amount received in the Summary is the sum of the CSV', 'sample', async (user) => {
  await user.tapControl('Summary');
  const [, amountText] = /all closed claims\n\$([\d,.]+)/.exec(await copySummary(user));
  await user.tapControl('Back');
  await user.openTab('Settings');
  await user.tapControl('Export CSV');
  await user.waitForText(/ rows · amounts in /);
  const rows = parse(await downloadFile(user, 'Export CSV'), { bom: true, columns: true });
  const csvTotal = rows.reduce((sum, row) => sum + Number(row.amount_received), 0);
  assert.equal(amountText.replaceAll(',', ''), csvTotal.toFixed(2));
});
