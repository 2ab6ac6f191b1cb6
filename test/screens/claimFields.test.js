import { screen } from '@testing-library/react-native';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  getFieldText,
  getFocusedLabel,
  pickDate,
  tapControls,
} from '../support/user.js';

const OPTIONAL_FIELDS = {
  referenceNumber: 'PO 55102',
  origin: 'Dayton, OH',
  shipDate: '2026-12-30',
  discoveredDate: '2027-01-06',
  weight: '310 lb',
};

const FULL_CLAIM = {
  ...OPTIONAL_FIELDS,
  type: 'disputed',
  status: 'filed',
  bolNumber: '0055',
  vendor: 'Peña',
  dueDate: '2027-06-01',
  receiver: 'Clerk',
  location: 'Yard',
  carrierContact: 'Desk',
  carrierClaimNumber: 'RX-77',
  nextAction: 'Call',
  nextActionDate: '2027-01-20',
  notes: 'Torn\nWet',
  estimatedValueOverrideMinor: 500,
  adjustments: [{ label: 'Freight charges', amountMinor: 100 }],
};

describe('opening and saving a fully populated claim', () => {
  test.each([
    ['Edit Claim', {}, ['Edit', 'Save Claim']],
    ['Edit Claim, once paid', { status: 'paid', amountReceivedMinor: 1 }, ['Edit', 'Save Claim']],
    ['Notes', {}, [/^Notes: /, 'Save']],
  ])('in %s changes nothing', async (_mode, fields, labels) => {
    const app = await launchClaimDetail({ ...FULL_CLAIM, ...fields });
    const expected = await app.readClaim();
    await tapControls(...labels);
    expectText('Preview Packet');
    expect(await app.readClaim()).toEqual(expected);
  });

  test('after Duplicate keeps the copied fields', async () => {
    const app = await launchClaimDetail(FULL_CLAIM);
    await tapControls('Duplicate', 'Save Claim');
    expect(await app.readClaim()).toMatchObject({
      ...OPTIONAL_FIELDS,
      carrierContact: 'Desk',
      status: 'draft',
    });
  });
});

test('Notes saves although a field that it does not show is invalid', async () => {
  const app = await launchClaimDetail({ notes: 'Torn', dueDate: '9999-01-01' });
  await tapControls(/^Notes: /);
  await fillFields({ Notes: 'Wet' });
  await tapControls('Save');
  expect((await app.readClaim()).notes).toBe('Wet');
});

test('a paid claim is not offered a next action', async () => {
  await launchClaimDetail({ status: 'paid' });
  await tapControls('Edit');
  expect(screen.queryByLabelText('Next action')).toBeNull();
});

test('an invalid next action date on a paid claim shows its error', async () => {
  await launchClaimDetail({ status: 'paid', nextActionDate: '9999-01-01' });
  await tapControls('Edit', 'Save Claim');
  expectText('Pick a date from 1900 to 2999.');
});

test.each(['Notes', 'Your reference'])('the hint of %s says that it is printed', async (label) => {
  await launchClaimDetail(OPTIONAL_FIELDS);
  await tapControls('Edit');
  expect(getControl(label).props.accessibilityHint).toMatch('Printed in the packet.');
});

describe('More for the carrier’s form', () => {
  async function launchEditor(fields) {
    const app = await launchClaimDetail(fields);
    await tapControls('Edit');
    return app;
  }

  test('is collapsed in a new claim', async () => {
    await launchApp();
    await tapControls('New Claim');
    expect(screen.queryByLabelText('Your reference')).toBeNull();
  });

  test.each(Object.entries(OPTIONAL_FIELDS))('is expanded by %s', async (name, value) => {
    await launchEditor({ [name]: value });
    expect(getControl('Your reference')).toBeVisible();
  });

  test('stores its five fields', async () => {
    const app = await launchEditor();
    await tapControls('Show');
    await fillFields({
      'Your reference': 'PO 55102',
      'Shipped from': 'Dayton, OH',
      'Weight of affected goods': '310 lb',
    });
    await pickDate('Ship date', '2026-12-30');
    await pickDate('Discovered on', '2027-01-06');
    await tapControls('Save Claim');
    expect(await app.readClaim()).toMatchObject(OPTIONAL_FIELDS);
  });

  test('keeps its values while hidden', async () => {
    const app = await launchEditor(OPTIONAL_FIELDS);
    await tapControls('Hide', 'Save Claim');
    expect(await app.readClaim()).toMatchObject(OPTIONAL_FIELDS);
  });

  test.each([
    ['Ship date', 'shipDate'],
    ['Discovered on', 'discoveredDate'],
  ])('%s can be cleared', async (label, name) => {
    const app = await launchEditor(OPTIONAL_FIELDS);
    await tapControls(`Clear ${label}`, 'Save Claim');
    expect((await app.readClaim())[name]).toBeNull();
  });

  test('expands when a new delivery date makes a hidden date wrong', async () => {
    await launchEditor(OPTIONAL_FIELDS);
    await tapControls('Hide');
    await pickDate('Delivery date', '2026-12-29');
    expectText('Pick a ship date on or before the delivery date.');
  });

  test('expands and takes the focus when Save finds an error in it', async () => {
    await launchEditor({ origin: 'x'.repeat(201) });
    await tapControls('Hide', 'Save Claim');
    expectText('Use 200 characters or fewer. This has 201.');
    expect(getFocusedLabel()).toBe('Shipped from');
  });

  test('stays expanded once that error is corrected', async () => {
    await launchEditor({ origin: 'x'.repeat(201) });
    await tapControls('Hide', 'Save Claim');
    await fillFields({ 'Shipped from': 'Dayton' });
    expectNoText(/characters or fewer/);
    expect(getFieldText('Shipped from')).toBe('Dayton');
  });
});
