import { fireEvent } from '@testing-library/react-native';
import { listCarriers } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import { parseExport } from '../support/parseExport.js';
import { readActivityDetails } from '../support/storage.js';
import {
  chooseOption,
  expectNoText,
  expectText,
  fillFields,
  getControl,
  tapControls,
} from '../support/user.js';

const CLAIMS = [
  { carrier: 'Northline', lines: [{}, {}] },
  { carrier: 'Ridgeway', lines: [], archived: true },
];

async function launchExport({ claims = CLAIMS, query, filterKey } = {}) {
  const app = await launchApp({ claims });
  await tapControls('Claims');
  if (query) await fillFields({ Search: query });
  if (filterKey) await chooseOption('Status filter', filterKey);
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

test.each([
  ['a search', { query: 'north' }, 'Filtered claims'],
  ['a status filter', { filterKey: 'draft' }, 'Filtered claims'],
  ['neither', {}, 'All claims'],
])(
  'opened from a list with %s, it selects the matching scope',
  async (_name, options, expected) => {
    await launchExport(options);
    expect(getControl(expected)).toBeChecked();
  },
);

test('the Paid filter exports archived paid claims too', async () => {
  const claims = [
    { carrier: 'Northline', status: 'paid' },
    { carrier: 'Ridgeway', status: 'paid', archived: true },
    { carrier: 'Cedar' },
  ];
  const app = await launchExport({ claims, filterKey: 'paid' });
  await tapControls('Export CSV');
  expect(app.listExportedCarriers()).toEqual(['Northline', 'Ridgeway']);
});

test('no message claims a result, because the share sheet may have been cancelled', async () => {
  await launchExport();
  await tapControls('Export CSV');
  expectNoText(/exported|saved|sent/i);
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

test.each(['createFile', 'appendText', 'shareFile'])(
  'the error of %s is logged',
  async (functionName) => {
    const app = await launchExport();
    const error = new Error('ENOSPC');
    app.exportFiles[functionName].mockRejectedValue(error);
    await tapControls('Export CSV');
    expect(app.logError).toHaveBeenCalledWith(error);
  },
);

test('leaving while the file is being written cancels the export', async () => {
  const app = await launchExport();
  fireEvent.press(getControl('Export CSV'));
  await tapControls('Back');
  expect(app.exportFiles.shareFile).not.toHaveBeenCalled();
});

test('a cancelled export appends no more rows, which could be written to the next export', async () => {
  const app = await launchExport();
  fireEvent.press(getControl('Export CSV'));
  await tapControls('Back');
  expect(app.listExportedCarriers()).toEqual([]);
});
