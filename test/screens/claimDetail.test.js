import { screen } from '@testing-library/react-native';
import { buildLimitClaim } from '../../dev/samples/extremeSample.js';
import { colors } from '../../src/theme/index.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { generateTestId, TODAY } from '../support/builders.js';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { parseExport } from '../support/parseExport.js';
import { writeClaims } from '../support/storage.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getControl, tapControls } = user;

describe('status', () => {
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
    await fillFields({ Description: 'Crate', Shipped: '1', Rejected: '1', 'Unit value': '1' });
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

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

describe('the stage', () => {
  test.each(['filed', 'acknowledged'])(
    '%s leads with the next action and the activity',
    async (status) => {
      await launchClaimDetail({ status });
      expect(listHeadings().slice(1, 4)).toEqual(['Next action', 'Activity', 'Line items']);
    },
  );

  test('a draft leads with its lines', async () => {
    await launchClaimDetail();
    expect(listHeadings()[1]).toBe('Line items');
  });

  test.each([
    ['Add Line', { lines: [] }],
    ['Log Update', { status: 'filed' }],
    ['Preview Packet', { status: 'paid' }],
  ])('the main button is %s for %j', async (title, fields) => {
    await launchClaimDetail(fields);
    expect(getControl(title)).toHaveStyle({ backgroundColor: colors.primary });
  });

  test.each([{ lines: [] }, { status: 'filed' }])(
    'Preview Packet is also offered for %j',
    async (fields) => {
      await launchClaimDetail(fields);
      expectText('Preview Packet');
    },
  );

  test('the strip dates each stage reached', async () => {
    await launchClaimDetail({ status: 'filed' });
    expect(screen.getByLabelText('Delivered: Jan 4. Filed: Jan 10. Closed: no')).toBeOnTheScreen();
  });

  test('the strip does not call a withdrawn draft filed', async () => {
    await launchClaimDetail({ status: 'withdrawn' });
    expect(screen.getByLabelText(/Filed: no. Withdrawn: Jan 10/)).toBeOnTheScreen();
  });
});

test('missing proof is shown however long the checklist is', async () => {
  const customEvidence = Array.from({ length: 12 }, (_, index) => ({
    label: `Item ${index}`,
    required: true,
  }));
  await launchClaimDetail({ customEvidence, missing: ['Item 11'] });
  expectText('Item 11');
});

test.each([
  ['referenceNumber', 'PO 55102', 'Your reference: PO 55102'],
  ['carrierClaimNumber', 'CV-1', 'Carrier’s claim number: CV-1'],
  ['origin', 'Dayton', 'Shipped from: Dayton'],
  ['weight', '310 lb', 'Weight: 310 lb'],
  ['shipDate', '2027-01-02', 'Ship date: Jan 2, 2027'],
  ['discoveredDate', '2027-01-06', 'Discovered on: Jan 6, 2027'],
])('%s is shown', async (name, value, label) => {
  await launchClaimDetail({ [name]: value });
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('amounts use the phone’s separator', async () => {
  await launchClaimDetail({ estimatedValueOverrideMinor: 123_450 }, { decimalSeparator: ',' });
  expect(getControl(/^Estimated value/)).toHaveAccessibleName('Estimated value: $1.234,50');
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

test('the Delete question names the claim', async () => {
  await launchClaimDetail();
  await tapControls('Delete');
  expectText('Delete the Northline Freight claim?');
  expectText(/^PRO 0482-771936 · Draft\s+Created Jan 4/);
});

test('cancelling Delete keeps the claim', async () => {
  const app = await launchClaimDetail();
  await tapControls('Delete', 'Cancel');
  expect(await app.readClaims()).toHaveLength(1);
});

describe('a claim at every limit', () => {
  let app;

  beforeEach(async () => {
    const repository = createFakeRepository();
    await writeClaims(repository, [buildLimitClaim(TODAY, generateTestId)]);
    app = await launchApp({ repository });
    await tapControls('Nearest deadline');
  });

  test('saves a header edit', async () => {
    await tapControls('Edit');
    await fillFields({ Vendor: 'v'.repeat(200) });
    await tapControls('Save Claim');
    expect((await app.readClaim()).vendor).toBe('v'.repeat(200));
  });

  test('saves a line edit', async () => {
    await tapControls(/^Line 1 /);
    await fillFields({ Description: 'd'.repeat(200) });
    await tapControls('Save Line');
    expect((await app.readClaim()).lineItems[0].description).toBe('d'.repeat(200));
  });

  test('copies a packet with its last line', async () => {
    await tapControls('Preview Packet', 'Copy');
    expect(app.copyText.mock.lastCall[0]).toContain('200. Line 200 ');
  });

  test('exports every line', async () => {
    await tapControls('Back', 'Claims', 'Export', 'Line items', 'Export CSV');
    expect(parseExport(app.getExportedText())).toHaveLength(200);
  });
});
