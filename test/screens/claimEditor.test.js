import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { getRelativeDate, TODAY } from '../support/builders.js';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import * as user from '../support/user.js';

const { expectNoText, expectText, fillFields, getDateText, getFieldText, pickDate, tapControls } =
  user;
const REQUIRED_TEXT = { Carrier: 'Ridgeway', 'PRO number': '007' };

async function launchNewClaim(options) {
  const app = await launchApp(options);
  await tapControls('New Claim');
  return app;
}

describe('saving', () => {
  test('a new claim takes the defaults from Settings', async () => {
    const app = await launchNewClaim({
      settings: {
        defaultWindowDays: 30,
        defaultReceiver: 'Sample Clerk',
        defaultLocation: 'Dock 3',
      },
    });
    await fillFields(REQUIRED_TEXT);
    await tapControls('Save Claim');
    expect(await app.readClaim()).toMatchObject({
      status: 'draft',
      deliveryDate: TODAY,
      dueDate: '2027-02-09',
      receiver: 'Sample Clerk',
      location: 'Dock 3',
    });
  });

  test('every field is stored', async () => {
    const app = await launchNewClaim();
    await user.chooseOption('Claim type', 'disputed');
    await fillFields({
      ...REQUIRED_TEXT,
      'BOL number': ' 0055 ',
      Vendor: 'Peña',
      Receiver: 'Clerk',
      Location: 'Yard',
      'Carrier contact': 'Desk',
      'Next action': 'Call',
      Notes: 'Torn\nWet',
    });
    await pickDate('Next action date', '2027-01-20');
    await tapControls('Save Claim');
    expect(await app.readClaim()).toMatchObject({
      type: 'disputed',
      carrier: 'Ridgeway',
      proNumber: '007',
      bolNumber: '0055',
      vendor: 'Peña',
      receiver: 'Clerk',
      location: 'Yard',
      carrierContact: 'Desk',
      nextAction: 'Call',
      nextActionDate: '2027-01-20',
      notes: 'Torn\nWet',
    });
  });

  test('with a known carrier, a claim takes 3 taps and one typed value', async () => {
    const app = await launchApp({ claims: [{}] });
    await tapControls('New Claim', 'Northline Freight');
    await fillFields({ 'PRO number': '123' });
    await tapControls('Save Claim');
    expectText('Preview Packet');
    expect(await app.readClaim()).toMatchObject({ carrier: 'Northline Freight', proNumber: '123' });
  });

  test('two quick taps on Save create one claim', async () => {
    const app = await launchNewClaim();
    await fillFields(REQUIRED_TEXT);
    await user.doubleTapControl('Save Claim');
    expect(await app.readClaims()).toHaveLength(1);
  });

  test('a tap on Save between the write and the next render creates no second claim', async () => {
    const app = await launchNewClaim();
    await fillFields(REQUIRED_TEXT);
    const saveButton = user.getControl('Save Claim');
    await act(async () => {
      for (let tapCount = 0; tapCount < 2; tapCount += 1) {
        fireEvent.press(saveButton);
        await jest.advanceTimersByTimeAsync(10);
      }
    });
    await user.advanceTime();
    expect(await app.readClaims()).toHaveLength(1);
  });
});

describe('validation', () => {
  test('a failed Save focuses the first error', async () => {
    await launchNewClaim();
    await fillFields({ Carrier: 'Ridgeway', Notes: 'x'.repeat(10_001) });
    await tapControls('Save Claim');
    expect(user.getFocusedLabel()).toBe('PRO number');
  });

  test('typing a BOL clears the error of both fields', async () => {
    await launchNewClaim();
    await tapControls('Save Claim');
    await fillFields({ 'BOL number': '5' });
    expectNoText('Enter a PRO or a BOL number.');
  });

  test('a 1 MB paste is refused at once and kept', async () => {
    await launchNewClaim({ claims: [{}] });
    await fillFields({ Carrier: 'x'.repeat(1_000_000) });
    expectText('Use 200 characters or fewer. This has 1,000,000.');
    expect(getFieldText('Carrier')).toHaveLength(1_000_000);
  });

  test('Return moves to the next field', async () => {
    await launchNewClaim();
    await user.fireAndSettle(user.getControl('PRO number'), 'submitEditing');
    expect(user.getFocusedLabel()).toBe('BOL number');
  });

  test.each(['PRO number', 'BOL number'])('%s is not autocorrected', async (label) => {
    await launchNewClaim();
    expect(user.getControl(label).props).toMatchObject({ autoCorrect: false, spellCheck: false });
  });

  test('a repeated PRO names the other claim and still saves', async () => {
    const app = await launchNewClaim({ claims: [{ vendor: 'Alder Tile', status: 'paid' }] });
    await fillFields({ Carrier: 'northline freight', 'PRO number': '0482771936' });
    expectText(/Another claim has this PRO: Northline Freight, Alder Tile, delivered Jan 4, 2027/);
    await tapControls('Save Claim');
    expect(await app.readClaims()).toHaveLength(2);
  });
});

describe('dates', () => {
  test('the due date follows the delivery date', async () => {
    await launchNewClaim();
    await pickDate('Delivery date', '2025-04-01');
    expect(getDateText('Due date')).toBe('Dec 27, 2025');
  });

  test('a due date set by the user stays', async () => {
    await launchNewClaim();
    await pickDate('Due date', '2027-03-01');
    await pickDate('Delivery date', '2027-01-05');
    expect(getDateText('Due date')).toBe('Mar 1, 2027');
  });

  test('a due date picked back onto the default follows again', async () => {
    await launchNewClaim();
    await pickDate('Due date', '2027-03-01');
    await pickDate('Due date', '2027-10-07');
    await pickDate('Delivery date', '2027-01-09');
    expect(getDateText('Due date')).toBe('Oct 6, 2027');
  });

  test('a delivery in year 9999 gets only the range message', async () => {
    await launchNewClaim();
    await pickDate('Delivery date', '9999-12-31');
    expectText('Pick a date from 1900 to 2999.');
    expectNoText(/on or after the delivery date|You can still save/);
  });

  test('the due date follows a delivery that is corrected from year 9999', async () => {
    await launchNewClaim();
    await pickDate('Delivery date', '9999-12-31');
    await pickDate('Delivery date', '2027-01-09');
    expect(getDateText('Due date')).toBe('Oct 6, 2027');
  });

  test('one tap returns to the default window', async () => {
    await launchNewClaim();
    await pickDate('Due date', '2027-03-01');
    await tapControls('Use 270 days');
    expect(getDateText('Due date')).toBe('Oct 7, 2027');
  });

  test.each([
    ['2027-10-01', 'Oct 2, 2027'],
    ['2027-06-01', 'Jun 1, 2027'],
  ])('in a claim saved as due %s, a later delivery gives %s', async (dueDate, expected) => {
    await launchClaimDetail({ dueDate });
    await tapControls('Edit');
    await pickDate('Delivery date', '2027-01-05');
    expect(getDateText('Due date')).toBe(expected);
  });

  test('a due date before delivery is an error and is not saved', async () => {
    const app = await launchNewClaim();
    await fillFields(REQUIRED_TEXT);
    await pickDate('Due date', getRelativeDate(-1));
    await tapControls('Save Claim');
    expectText('Pick a due date on or after the delivery date.');
    expect(await app.readClaims()).toEqual([]);
  });

  test('a future delivery warns and still saves', async () => {
    const app = await launchNewClaim();
    await fillFields(REQUIRED_TEXT);
    await pickDate('Delivery date', getRelativeDate(1));
    expectText(/delivery date is in the future/);
    await tapControls('Save Claim');
    expect(await app.readClaims()).toHaveLength(1);
  });

  test('delivery today does not warn', async () => {
    await launchNewClaim();
    expectNoText(/delivery date is in the future/);
  });

  test.each([
    [['Tomorrow'], 'Jan 11, 2027'],
    [['1 week'], 'Jan 17, 2027'],
    [['30 days'], 'Feb 9, 2027'],
    [['1 week', 'None'], 'No date'],
  ])('%j sets the next action date to %s', async (labels, expected) => {
    await launchNewClaim();
    await tapControls(...labels);
    expect(getDateText('Next action date')).toBe(expected);
  });
});

describe('suggestions', () => {
  const claims = [{ vendor: 'Alder Tile', receiver: 'Sample Clerk', location: 'Dock 3' }];

  test.each([
    ['Vendor', 'Alder Tile'],
    ['Receiver', 'Sample Clerk'],
    ['Location', 'Dock 3'],
  ])('%s offers an earlier value', async (label, text) => {
    await launchNewClaim({ claims });
    await tapControls(text);
    expect(getFieldText(label)).toBe(text);
  });

  test('a typed "UPS" still suggests "UPS Freight"', async () => {
    await launchNewClaim({ claims: [{ carrier: 'UPS' }, { carrier: 'UPS Freight' }] });
    await fillFields({ Carrier: 'UPS' });
    await tapControls('UPS Freight');
    expect(getFieldText('Carrier')).toBe('UPS Freight');
  });

  test('choosing a carrier moves the focus to PRO', async () => {
    await launchNewClaim({ claims });
    await tapControls('Northline Freight');
    expect(user.getFocusedLabel()).toBe('PRO number');
  });
});

describe('leaving', () => {
  async function launchEditedClaim() {
    await launchNewClaim();
    await fillFields({ Carrier: 'Ridgeway' });
  }

  test('Cancel without changes asks nothing', async () => {
    await launchNewClaim();
    await tapControls('Cancel');
    expectText('No claims yet');
  });

  test('Keep Editing keeps the input', async () => {
    await launchEditedClaim();
    await tapControls('Cancel', 'Keep Editing');
    expect(getFieldText('Carrier')).toBe('Ridgeway');
  });

  test('Discard leaves the editor', async () => {
    await launchEditedClaim();
    await tapControls('Cancel', 'Discard');
    expectText('No claims yet');
  });

  test('the platform back action asks first', async () => {
    await launchEditedClaim();
    await user.navigateBackNatively();
    expectText('Discard changes?');
  });

  test('Android Back on the dialog keeps editing', async () => {
    await launchEditedClaim();
    await tapControls('Cancel');
    await user.fireAndSettle(screen.UNSAFE_getByType(Modal), 'requestClose');
    expectNoText('Discard changes?');
    expect(getFieldText('Carrier')).toBe('Ridgeway');
  });
});
