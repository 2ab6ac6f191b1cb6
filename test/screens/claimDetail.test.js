import { screen } from '@testing-library/react-native';
import { buildLimitClaim } from '../../dev/samples/extremeSample.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { generateTestId, TODAY } from '../support/builders.js';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { parseExport } from '../support/parseExport.js';
import { writeClaims } from '../support/storage.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getControl, tapControls } = user;

describe('status', () => {
  test('choosing Filed shows the deadline as met', async () => {
    await launchClaimDetail();
    await tapControls('Status: Draft', 'Filed');
    expectText('Deadline met');
  });

  test('Mark as Ready appears once the rule holds, and sets the status', async () => {
    const app = await launchClaimDetail({ missing: ['Photos taken'] });
    expectNoText('Mark as Ready');
    await tapControls('Photos taken', 'Mark as Ready');
    expect((await app.readClaim()).status).toBe('ready');
  });

  test('a filed claim is not offered Mark as Ready', async () => {
    await launchClaimDetail({ status: 'filed' });
    expectNoText('Mark as Ready');
  });
});

describe('lines', () => {
  const claimFields = { lines: [{ description: 'Tile' }, { description: 'Grout' }] };

  test('a swipe reveals Delete, which Undo reverses', async () => {
    const app = await launchClaimDetail(claimFields);
    const { lineItems } = await app.readClaim();
    await user.swipeRow('Tile', -100);
    await tapControls('Delete Tile');
    expectNoText('Tile');
    await tapControls('Undo');
    expect((await app.readClaim()).lineItems).toEqual(lineItems);
  });

  test('a short swipe reveals nothing', async () => {
    await launchClaimDetail(claimFields);
    await user.swipeRow('Tile', -20);
    expect(screen.queryByLabelText('Delete Tile')).toBeNull();
  });

  test('a screen reader deletes without the gesture', async () => {
    await launchClaimDetail(claimFields);
    await user.fireAndSettle(getControl(/^Tile/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expectNoText('Tile');
  });

  test('Undo after the claim is deleted says so', async () => {
    const app = await launchClaimDetail(claimFields);
    await tapControls(/^Tile/, 'Delete Line');
    const { onPress } = screen.UNSAFE_getByProps({ title: 'Undo' }).props;
    await tapControls('Delete', 'Delete Claim');
    await user.runAndSettle(onPress);
    expectText('That claim has been deleted.');
    expect(await app.readClaims()).toEqual([]);
  });

  test('a line added to a collapsed list is shown', async () => {
    await launchClaimDetail({ lines: Array(11).fill({}) });
    await tapControls('Add line');
    await fillFields({ Description: 'Crate', Shipped: '1', 'Unit value': '1' });
    await tapControls('Save Line');
    expectText('Crate');
  });
});

describe('estimate override', () => {
  test('0 is a value, shown with the subtotal', async () => {
    await launchClaimDetail();
    await tapControls(/^Estimated value/);
    await fillFields({ 'Your estimate': '0' });
    await tapControls('Save');
    expect(getControl(/^Estimated value/)).toHaveAccessibleName('Estimated value: $0.00');
    expectText('Set by hand. Lines subtotal: $10.00');
  });

  test('Use Subtotal removes it', async () => {
    const app = await launchClaimDetail({ estimatedValueOverrideMinor: 500 });
    await tapControls(/^Estimated value/, 'Use Subtotal');
    expect((await app.readClaim()).estimatedValueOverrideMinor).toBeNull();
  });
});

test.each([
  [/^PRO: /, '0482-771936'],
  [/^Carrier: /, 'Northline Freight'],
  [/^Estimated value/, '10.00'],
])('a long press on %s copies %j', async (label, expected) => {
  const app = await launchClaimDetail();
  await user.fireAndSettle(getControl(label), 'longPress');
  expect(app.copyText).toHaveBeenCalledWith(expected);
});

test('the next action is edited from its row', async () => {
  await launchClaimDetail();
  await tapControls('Add a next action');
  await fillFields({ 'Next action': 'Call the desk' });
  await tapControls('Tomorrow', 'Save');
  expect(screen.getByRole('button', { name: 'Call the desk' })).toHaveTextContent(
    /Call the deskTomorrow/,
  );
});

test('Show all lists the older activity', async () => {
  await launchClaimDetail();
  await tapControls('Commercial invoice', 'Bill of lading', 'Photos taken', 'Archive');
  expectNoText('Commercial invoice: Missing');
  await tapControls('Show all');
  expectText('Commercial invoice: Missing');
});

describe('Duplicate', () => {
  test('opens the saved copy in the editor', async () => {
    const app = await launchClaimDetail();
    await tapControls('Duplicate');
    await fillFields({ 'PRO number': '999' });
    await tapControls('Save Claim');
    expectText('999');
    expect((await app.readClaims()).map(({ proNumber }) => proNumber)).toEqual([
      '0482-771936',
      '999',
    ]);
  });

  test('makes one copy on a double tap', async () => {
    const app = await launchClaimDetail();
    await user.doubleTapControl('Duplicate');
    expect(await app.readClaims()).toHaveLength(2);
  });
});

test('an archived claim can be found and unarchived', async () => {
  const app = await launchClaimDetail();
  await tapControls('Archive', 'Back', 'Show Archived', 'Northline Freight', 'Unarchive');
  expect(await app.readActivity()).toEqual(['Archived', 'Unarchived']);
});

test('cancelling Delete keeps the claim', async () => {
  const app = await launchClaimDetail();
  await tapControls('Delete', 'Cancel');
  expect(await app.readClaims()).toHaveLength(1);
});

test('a claim at every limit opens, edits, previews and exports', async () => {
  const repository = createFakeRepository();
  await writeClaims(repository, [buildLimitClaim(TODAY, generateTestId)]);
  const app = await launchApp({ repository });
  await tapControls('Nearest deadline', 'Edit');
  await fillFields({ Vendor: 'v'.repeat(200) });
  await tapControls('Save Claim', /^Line 1 /);
  await fillFields({ Description: 'd'.repeat(200) });
  await tapControls('Save Line', 'Preview Packet');
  expectText(/^LINE ITEMS\s1\. d{200}/);
  await tapControls('Copy');
  expect(app.copyText.mock.lastCall[0]).toContain('200. Line 200 ');

  await tapControls('Back', 'Back', 'Claims', 'Export', 'Line items', 'Export CSV');
  const rows = parseExport(app.getExportedText());
  expect(rows).toHaveLength(200);
  expect(rows[0]).toMatchObject({ vendor: 'v'.repeat(200), description: 'd'.repeat(200) });
});
