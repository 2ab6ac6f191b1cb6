import { fireEvent } from '@testing-library/react-native';
import { listCarriers } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import { parseExport } from '../support/parseExport.js';
import { readActivityDetails } from '../support/storage.js';
import { expectText, fillFields, getControl, tapControls } from '../support/user.js';

const CLAIMS = [
  { carrier: 'Northline', lines: [{}, {}] },
  { carrier: 'Ridgeway', lines: [], archived: true },
];

async function launchExport({ claims = CLAIMS, query } = {}) {
  const app = await launchApp({ claims });
  await tapControls('Claims');
  if (query) await fillFields({ Search: query });
  await tapControls('Export');
  return {
    ...app,
    listExportedCarriers: () => listCarriers(parseExport(app.getExportedText())),
    readEveryActivity: async () =>
      Promise.all(
        (await app.readClaims()).map(({ id }) => readActivityDetails(app.repository, id)),
      ),
  };
}

test.each([
  ['All claims', ['Northline', 'Ridgeway']],
  ['Filtered claims', ['Northline']],
])('with a search on the Claims tab, "%s" exports %j', async (scope, expected) => {
  const app = await launchExport({ query: 'north' });
  await tapControls(scope, 'Export CSV');
  expect(app.listExportedCarriers()).toEqual(expected);
});

test('the line items file has one row per line', async () => {
  const app = await launchExport();
  await tapControls('Line items', 'Export CSV');
  expect(app.listExportedCarriers()).toEqual(['Northline', 'Northline']);
});

test.each([
  ['Claims', [['CSV exported'], ['CSV exported']]],
  ['Line items', [['CSV exported'], []]],
])('a %s export logs once on each claim in the file', async (format, expected) => {
  const app = await launchExport();
  await tapControls(format, 'Export CSV');
  expect(await app.readEveryActivity()).toEqual(expected);
});

test('it is busy, and logs nothing, until the share resolves', async () => {
  const app = await launchExport();
  app.exportFiles.shareFile.mockReturnValue(new Promise(() => {}));
  await tapControls('Export CSV');
  expect(getControl('Exporting…')).toBeDisabled();
  expect(await app.readEveryActivity()).toEqual([[], []]);
});

test.each([
  ['no claims', { claims: [] }, 'All claims', 'Add a claim first.'],
  ['no match', { query: 'zzz' }, 'Filtered claims', /No claim matches/],
  ['no lines', { claims: [{ lines: [] }] }, 'Line items', 'These claims have no line items.'],
])('with %s it is disabled and shows a hint', async (_name, options, choice, hint) => {
  await launchExport(options);
  await tapControls(choice);
  expect(getControl('Export CSV')).toBeDisabled();
  expectText(hint);
});

test.each([
  ['createFile', /Couldn’t write the file/],
  ['appendText', /Couldn’t write the file/],
  ['shareFile', /Couldn’t open the share sheet/],
])('a failed %s is reported and logs nothing', async (functionName, message) => {
  const app = await launchExport();
  app.exportFiles[functionName].mockRejectedValue(new Error('ENOSPC'));
  await tapControls('Export CSV');
  expectText(message);
  expect(await app.readEveryActivity()).toEqual([[], []]);
});

test('leaving while the file is being written cancels the export', async () => {
  const app = await launchExport();
  fireEvent.press(getControl('Export CSV'));
  await tapControls('Back');
  expect(app.exportFiles.shareFile).not.toHaveBeenCalled();
});

test('a cancelled export appends no more rows, which could land in the next export', async () => {
  const app = await launchExport();
  fireEvent.press(getControl('Export CSV'));
  await tapControls('Back');
  expect(app.listExportedCarriers()).toEqual([]);
});
