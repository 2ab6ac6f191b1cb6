import { screen } from '@testing-library/react-native';
import { findEvidence } from '../support/builders.js';
import { launchClaimDetail } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  fillFields,
  fireAndSettle,
  getControl,
  getFieldText,
  tapControls,
} from '../support/user.js';

const CUSTOM_ITEM = { customEvidence: [{ label: 'Seal log', required: false }] };

async function launchChecklist(claimFields) {
  const app = await launchClaimDetail(claimFields);
  await tapControls(/^All \d+ items/);
  return { ...app, readItem: async (label) => findEvidence(await app.readClaim(), label) };
}

test('one tap marks an item as held', async () => {
  await launchChecklist();
  await tapControls('Packing list');
  expect(screen.getByRole('checkbox', { name: 'Packing list' })).toBeChecked();
});

test('Not applicable satisfies a required item', async () => {
  await launchChecklist({ missing: ['Photos taken'] });
  await tapControls('Options for Photos taken', 'Not applicable', 'Save');
  expectText('4 of 4 required items');
});

test('a reference note shows on its row', async () => {
  await launchChecklist();
  await tapControls('Options for Bill of lading');
  await fillFields({ 'Reference note': 'Receiving binder' });
  await tapControls('Save');
  expectText('Have · Receiving binder');
});

test('a default item offers neither rename nor remove', async () => {
  await launchChecklist();
  await tapControls('Options for Bill of lading');
  expect(screen.queryAllByLabelText(/^(Name|Remove)$/)).toEqual([]);
});

test('adding an item suggests "Paid freight bill"', async () => {
  const app = await launchChecklist();
  await tapControls('Add Evidence Item', 'Paid freight bill', 'Save');
  expect(await app.readItem('Paid freight bill')).toMatchObject({
    required: false,
    state: 'missing',
  });
});

test('a custom item can be renamed and made required', async () => {
  const app = await launchChecklist(CUSTOM_ITEM);
  await tapControls('Options for Seal log');
  await fillFields({ Name: 'Seal record' });
  await fireAndSettle(getControl('Required'), 'valueChange', true);
  await tapControls('Save');
  expect(await app.readItem('Seal record')).toMatchObject({ required: true });
});

test('Undo restores a removed item', async () => {
  await launchChecklist(CUSTOM_ITEM);
  await tapControls('Options for Seal log', 'Remove');
  expectNoText('Seal log');
  await tapControls('Undo');
  expectText('Seal log');
});

test.each([
  [' ', 'Enter a name for this item.'],
  ['packing LIST', 'That item is already on the checklist.'],
])('the name %j is refused', async (name, message) => {
  await launchChecklist();
  await tapControls('Add Evidence Item');
  await fillFields({ Name: name });
  await tapControls('Save');
  expectText(message);
});

test('item 51 is refused before anything is typed', async () => {
  const customEvidence = Array.from({ length: 43 }, (_, index) => ({
    label: `Item ${index}`,
    required: false,
  }));
  await launchChecklist({ customEvidence });
  await tapControls('Add Evidence Item');
  expectText(/A claim holds up to 50 evidence items/);
});

test('closing a sheet with typed text asks first', async () => {
  await launchChecklist();
  await tapControls('Add Evidence Item');
  await fillFields({ Name: 'Seal log' });
  await tapControls('Close', 'Keep Editing');
  expect(getFieldText('Name')).toBe('Seal log');
});

test('opening and saving a fully populated item changes nothing', async () => {
  const app = await launchClaimDetail({
    customEvidence: [{ label: 'Seal log', required: true, reference: 'Binder' }],
  });
  const claim = await app.readClaim();
  await tapControls('Options for Seal log', 'Save');
  expect(await app.readClaim()).toEqual(claim);
});
