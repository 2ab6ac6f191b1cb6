import { launchApp } from '../support/launchApp.js';
import {
  changeAppState,
  expectNoText,
  expectText,
  fillFields,
  getFieldText,
  tapControls,
} from '../support/user.js';

const CLAIMS = [
  { carrier: 'Alpha', carrierContact: 'Alpha desk', dueDate: '2027-02-01' },
  { carrier: 'Bravo', carrierContact: 'Bravo desk' },
  { carrier: 'Charlie' },
];

const getContact = () => getFieldText('Carrier contact');
let app;

beforeEach(async () => {
  app = await launchApp({ claims: CLAIMS });
});

describe('in New Claim', () => {
  beforeEach(() => tapControls('New Claim'));

  test('tapping one carrier and then another saves the second one’s contact', async () => {
    await tapControls('Alpha');
    await fillFields({ Carrier: '', 'PRO number': '1' });
    await tapControls('Bravo', 'Save Claim');
    expect((await app.readClaim()).carrierContact).toBe('Bravo desk');
  });

  test('a typed carrier brings its contact', async () => {
    await fillFields({ Carrier: 'bravo' });
    expect(getContact()).toBe('Bravo desk');
  });

  test.each(['Charlie', 'Alpha Two'])('%s, which has no contact, clears it', async (carrier) => {
    await tapControls('Alpha');
    await fillFields({ Carrier: carrier });
    expect(getContact()).toBe('');
  });

  test('a restored unsaved claim still replaces the contact', async () => {
    await tapControls('Alpha');
    await changeAppState('background');
    await app.restartApp();
    await tapControls('New Claim', 'Continue This Claim');
    await fillFields({ Carrier: 'Bravo' });
    expect(getContact()).toBe('Bravo desk');
  });

  test('a typed contact stays', async () => {
    await tapControls('Alpha');
    await fillFields({ 'Carrier contact': 'Pat', Carrier: 'Bravo' });
    expect(getContact()).toBe('Pat');
  });
});

describe.each(['Edit', 'Duplicate'])('after %s', (buttonTitle) => {
  beforeEach(() => tapControls('Nearest deadline', buttonTitle));

  test.each([
    ['Bravo', 'Bravo desk'],
    ['Delta', ''],
    ['ALPHA.', 'Alpha desk'],
  ])('carrier %s has contact %j', async (carrier, expected) => {
    await fillFields({ Carrier: carrier });
    expect(getContact()).toBe(expected);
  });

  test('the replaced contact is named beside the carrier', async () => {
    await fillFields({ Carrier: 'Delta' });
    expectText('It was: Alpha desk');
  });

  test('Keep That Contact keeps it through further typing', async () => {
    await fillFields({ Carrier: 'Alph' });
    await tapControls('Keep That Contact');
    await fillFields({ Carrier: 'Bravo' });
    expect(getContact()).toBe('Alpha desk');
  });

  test('returning to the saved carrier leaves nothing to discard', async () => {
    await fillFields({ Carrier: 'Bravo' });
    await fillFields({ Carrier: 'Alpha' });
    await tapControls('Cancel');
    expectNoText('Discard changes?');
  });
});
