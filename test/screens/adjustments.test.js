import { launchClaimDetail } from '../support/launchApp.js';
import { expectEstimate } from '../support/lineChecks.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getControl, getFieldText, tapControls } = user;
const LINES = [{ count: 3, unitValueMinor: 520_00 }];
const FREIGHT = { label: 'Freight charges', amountMinor: 166_48 };
const SALVAGE = { label: 'Salvage', amountMinor: -150_00 };

async function launchNewAdjustment(claimFields, options) {
  const app = await launchClaimDetail({ lines: LINES, ...claimFields }, options);
  await tapControls('Add a charge or credit');
  return app;
}

const launchWithAdjustments = (adjustments, claimFields) =>
  launchClaimDetail({ lines: LINES, adjustments, ...claimFields });

const expectDirection = (title) => expect(getControl(title)).toBeChecked();

test('freight of 166.48 and salvage of 150.00 turn 1,560.00 into 1,576.48', async () => {
  await launchNewAdjustment();
  await tapControls('Freight charges');
  await fillFields({ Amount: '166.48' });
  await tapControls('Save', 'Add a charge or credit', 'Salvage');
  await fillFields({ Amount: '150' });
  await tapControls('Save');
  expectEstimate('$1,576.48');
});

test('a credit’s row shows a minus sign', async () => {
  await launchWithAdjustments([SALVAGE]);
  expectText('Credit');
  expectText('−$150.00');
});

test('the panel shows the arithmetic before Save', async () => {
  await launchNewAdjustment();
  await fillFields({ Amount: '166.48' });
  expectText('$1,560.00 + $166.48');
  expectText('$1,726.48');
});

test('the panel does not count the edited adjustment twice', async () => {
  await launchWithAdjustments([FREIGHT, SALVAGE]);
  await tapControls('Salvage');
  expectText('$1,726.48 − $150.00');
});

test('a chip moves the focus to the amount', async () => {
  await launchNewAdjustment();
  await tapControls('Repair');
  expect(user.getFocusedLabel()).toBe('Amount');
});

describe('the direction', () => {
  test('follows a typed label', async () => {
    await launchNewAdjustment();
    await fillFields({ 'What for': 'salvage value' });
    expectDirection('Subtract');
  });

  test('returns to Add when another chip is tapped', async () => {
    await launchNewAdjustment();
    await tapControls('Discount', 'Repair');
    expectDirection('Add to estimate');
  });

  test('stays once the user has chosen it', async () => {
    await launchNewAdjustment();
    await tapControls('Subtract', 'Repair');
    expectDirection('Subtract');
  });

  test('stays when a saved credit is renamed', async () => {
    await launchWithAdjustments([SALVAGE]);
    await tapControls('Salvage');
    await fillFields({ 'What for': 'Scrap metal' });
    expectDirection('Subtract');
  });
});

describe('a typed minus sign', () => {
  test('saves a credit', async () => {
    const app = await launchNewAdjustment();
    await fillFields({ Amount: '-150', 'What for': 'Refund' });
    await tapControls('Save');
    expect((await app.readClaim()).adjustments).toMatchObject([{ amountMinor: -150_00 }]);
  });

  test('leaves the field on blur', async () => {
    await launchNewAdjustment();
    await fillFields({ Amount: '-150' });
    await user.fireAndSettle(getControl('Amount'), 'blur');
    expect(getFieldText('Amount')).toBe('150.00');
  });

  test('leaves the field when Add to estimate is chosen', async () => {
    await launchNewAdjustment();
    await fillFields({ Amount: '-150' });
    await tapControls('Add to estimate');
    expect(getFieldText('Amount')).toBe('150');
  });
});

test('an empty form gets a message at each field', async () => {
  await launchNewAdjustment();
  await tapControls('Save');
  expectText(/^Enter what it is for/);
  expectText('Enter the amount.');
});

test('a failed write keeps the form', async () => {
  const app = await launchNewAdjustment();
  await fillFields({ 'What for': 'Repair', Amount: '80' });
  app.repository.failNextWrite();
  await tapControls('Save');
  expectText(/^Couldn’t save/);
  expect(getFieldText('Amount')).toBe('80');
});

test.each(['.', ','])(
  'with separator "%s", opening and saving a credit changes nothing',
  async (decimalSeparator) => {
    const adjustments = [{ label: 'Scrap metal', amountMinor: -1250_05 }];
    const app = await launchClaimDetail({ lines: LINES, adjustments }, { decimalSeparator });
    const storedClaim = await app.readClaim();
    await tapControls('Scrap metal', 'Save');
    expectNoText('Charge or Credit');
    expect(await app.readClaim()).toEqual(storedClaim);
  },
);

test('adding, editing and deleting are logged', async () => {
  const app = await launchNewAdjustment();
  await fillFields({ 'What for': 'Rework', Amount: '80' });
  await tapControls('Save', 'Rework', 'Subtract', 'Save', 'Rework', 'Delete Credit');
  expect(await app.readActivity()).toEqual(
    expect.arrayContaining([
      'Charge added: Rework, 80.00',
      'Credit edited: Rework, 80.00',
      'Credit deleted: Rework, 80.00',
    ]),
  );
});

test('Delete Charge removes it and offers Undo', async () => {
  await launchWithAdjustments([FREIGHT]);
  await tapControls('Freight charges', 'Delete Charge');
  expectEstimate('$1,560.00');
  await tapControls('Undo');
  expectEstimate('$1,726.48');
});

test('a swipe deletes a credit, and the toast names it', async () => {
  await launchWithAdjustments([SALVAGE]);
  await user.swipeRow('Salvage', -100);
  await tapControls('Delete Salvage');
  expectText('Credit deleted: Salvage');
});

test('adjustment 21 is refused before the form opens', async () => {
  await launchNewAdjustment({ adjustments: Array(20).fill(FREIGHT) });
  expectText(/A claim holds up to 20 charges and credits/);
  expectNoText('Charge or Credit');
});

test('Duplicate copies no adjustment', async () => {
  const app = await launchWithAdjustments([FREIGHT]);
  await tapControls('Duplicate');
  expect((await app.readClaims()).map(({ adjustments }) => adjustments.length)).toEqual([1, 0]);
});

describe('credits that exceed the rest', () => {
  const LARGE_CREDIT = { label: 'Salvage', amountMinor: -1600_00 };

  test('are explained in the form', async () => {
    await launchNewAdjustment();
    await fillFields({ 'What for': 'Salvage', Amount: '1600' });
    expectText(/^Credits are more than the rest/);
  });

  test('are explained in Claim Detail', async () => {
    await launchWithAdjustments([LARGE_CREDIT]);
    expectEstimate('$0.00');
    expectText('Credits are $40.00 more than the rest.');
  });

  test('are not mentioned under an override', async () => {
    await launchWithAdjustments([LARGE_CREDIT], { estimatedValueOverrideMinor: 900_00 });
    expectNoText(/^Credits are/);
  });
});

describe('with an override', () => {
  const OVERRIDE = { estimatedValueOverrideMinor: 900_00 };

  test('the form says that the amount does not change the estimate', async () => {
    await launchNewAdjustment(OVERRIDE);
    await fillFields({ Amount: '80' });
    expectText(/set by hand, so this amount does not change it/);
    expectText('$900.00');
  });

  test('the override sheet returns to the total with the adjustments', async () => {
    await launchWithAdjustments([FREIGHT], OVERRIDE);
    await tapControls(/^Estimated value/);
    expectText(/^The lines, charges and credits come to \$1,726\.48/);
    await tapControls('Use Total');
    expectEstimate('$1,726.48');
  });
});

test('a label chip keeps the direction that the user chose for a saved credit', async () => {
  const app = await launchClaimDetail({
    adjustments: [{ label: 'Freight refund', amountMinor: -150 }],
  });
  await tapControls(/^Freight refund/, 'Freight charges', 'Save');
  expect((await app.readClaim()).adjustments).toMatchObject([
    { label: 'Freight charges', amountMinor: -150 },
  ]);
});
