// The twelve acceptance checks of the product specification, in its order.
import { screen } from '@testing-library/react-native';
import { getRelativeDate } from '../support/builders.js';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { parseExport } from '../support/parseExport.js';
import {
  chooseOption,
  expectNoText,
  expectText,
  fillFields,
  getControl,
  getDateText,
  pickDate,
  tapControls,
} from '../support/user.js';

const getTopCard = () => screen.getByRole('button', { name: 'Nearest deadline' });

test('1. a fresh install shows the note, then the empty Board', async () => {
  await launchApp({ isOnboarded: false });
  expectText('An organizer, not advice');
  await tapControls('Get Started');
  expectText('No claims yet');
  expect(screen.getByRole('button', { name: 'New Claim' })).toBeEnabled();
});

test('2. a claim with neither PRO nor BOL is not saved', async () => {
  const app = await launchApp();
  await tapControls('New Claim');
  await fillFields({ Carrier: 'Northline Freight' });
  await tapControls('Save Claim');
  expectText('Enter a PRO or a BOL number.');
  expect(screen.getAllByHintText('Enter a PRO or a BOL number.')).toEqual([
    getControl('PRO number'),
    getControl('BOL number'),
  ]);
  expect(await app.readClaims()).toEqual([]);
});

test('3. delivery on 2025-03-01 prefills the due date 2025-11-26', async () => {
  jest.setSystemTime(new Date(2025, 2, 1, 9));
  await launchApp();
  await tapControls('New Claim');
  expect(['Delivery date', 'Due date'].map(getDateText)).toEqual(['Mar 1, 2025', 'Nov 26, 2025']);
});

test('4. a short line of 10 shipped, 7 received at 25.00 is worth 75.00', async () => {
  await launchClaimDetail({ lines: [] });
  await tapControls('Add line');
  await chooseOption('Condition', 'short');
  await fillFields({ Description: 'Grout', Shipped: '10', Received: '7', 'Unit value': '25.00' });
  expectText('$75.00');
  await tapControls('Save Line');
  expect(getControl(/^Estimated value/)).toHaveAccessibleName('Estimated value: $75.00');
});

test('5. rejecting 6 of 5 received is an error and is not saved', async () => {
  const app = await launchClaimDetail({ lines: [{ qtyShipped: 5 }] });
  await tapControls(/^Carton/);
  await fillFields({ Rejected: '6' });
  await tapControls('Save Line');
  expectText('Rejected can’t be more than the 5 received.');
  expect((await app.readClaim()).lineItems[0].qtyRejected).toBe(1);
});

test('6. missing evidence disables Ready and is named on the Board', async () => {
  await launchClaimDetail({ missing: ['Commercial invoice', 'Photos taken'] });
  await tapControls('Status: Draft');
  expect(screen.getByRole('radio', { name: 'Ready' })).toBeDisabled();
  expectText('Still missing: Commercial invoice, Photos taken');
  await tapControls('Close', 'Back', 'Board');
  expectText('Blocking proof');
  expect(getControl(/ missing$/)).toHaveTextContent(
    /Northline Freight.*Commercial invoice.*Photos taken/,
  );
});

test('7. a Ready claim falls back to Gathering when the bill of lading goes missing', async () => {
  await launchClaimDetail({ status: 'ready' });
  await tapControls('Bill of lading');
  expect(getControl(/^Status: /)).toHaveAccessibleName('Status: Gathering');
  expectText('Ready to Gathering');
});

test('8. the claim due in 5 days is the top card, until one is overdue', async () => {
  await launchApp({
    claims: [
      { carrier: 'Later', dueDate: getRelativeDate(40) },
      { carrier: 'Soon', dueDate: getRelativeDate(5) },
    ],
  });
  expect(getTopCard()).toHaveTextContent(/At risk.*5 days left.*Soon/);

  await tapControls('New Claim');
  await fillFields({ Carrier: 'Yesterday', 'PRO number': '2' });
  await pickDate('Delivery date', getRelativeDate(-271));
  await tapControls('Save Claim', 'Back');
  expect(getTopCard()).toHaveTextContent(/Overdue.*1 day overdue.*Yesterday/);
});

test('9. Copy puts the packet on the clipboard and logs it', async () => {
  const app = await launchClaimDetail({
    lines: [{ description: 'Tile' }, { description: 'Grout', count: 2 }],
  });
  await tapControls('Preview Packet', 'Copy', 'Back');
  expect(app.copyText).toHaveBeenCalledWith(
    expect.stringMatching(
      /0482-771936.*1\. Tile.*2\. Grout.*total: \$30\.00.*All values are estimates\.$/s,
    ),
  );
  expect(await app.readActivity()).toEqual(['Packet copied']);
  expect(screen.getAllByText('Packet copied')).toHaveLength(2);
});

test('10. the claims CSV has a header, 3 rows and a quoted vendor', async () => {
  const { exportFiles, getExportedText } = await launchApp({
    claims: [{ vendor: 'Moss Paper, Inc.' }, {}, {}],
  });
  await tapControls('Claims', 'Export', 'Export CSV');
  const csvText = getExportedText();
  expect(exportFiles.shareFile).toHaveBeenCalledWith(
    'file:///cache/dockslip-claims-2027-01-10.csv',
  );
  expect(parseExport(csvText)).toHaveLength(3);
  expect(csvText).toContain(',"Moss Paper, Inc.",');
});

test('11. a claim is created, edited and deleted with no network', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  await launchApp({ claims: [{}] });
  await tapControls('New Claim');
  await fillFields({ Carrier: 'Ridgeway', 'BOL number': '55' });
  await tapControls('Save Claim', 'Add line');
  await fillFields({ SKU: 'A-1', Shipped: '4', Rejected: '2', 'Unit value': '50' });
  await tapControls('Save Line', 'Edit');
  await fillFields({ Vendor: 'Moss' });
  await tapControls('Save Claim');
  expectText('Moss');
  await tapControls('Back');
  expectText('$110.00');

  await tapControls(/^Ridgeway/, 'Delete', 'Delete Claim');
  expectNoText('$110.00');
  expectText('1');
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('12. Delete all data returns to the empty Board', async () => {
  const app = await launchApp({ claims: [{}, { status: 'paid' }] });
  await tapControls('Settings', 'Delete all data');
  await fillFields({ 'Type DELETE to confirm': 'delete' });
  await tapControls('Delete Everything');
  expectText('Dockslip');
  expectText('No claims yet');
  expect(await app.readClaims()).toEqual([]);
});
