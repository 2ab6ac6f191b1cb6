import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { version } from '../../package.json';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { getRelativeDate } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import {
  expectText,
  fillFields,
  getControl,
  getFocusedLabel,
  runAndSettle,
  tapControls,
} from '../support/user.js';

async function saveSetting(label, text) {
  await tapControls('Settings', label);
  await fillFields({ [label]: text });
  await tapControls('Save');
}

test.each([
  ['Default claim window', '90', { defaultWindowDays: 90 }],
  ['At-risk threshold', '0', { riskThresholdDays: 0 }],
  ['Currency', 'cad', { currency: 'CAD' }],
  ['Company name', ' Sample Co. ', { companyName: 'Sample Co.' }],
  ['Packet header', 'One\nTwo', { packetHeader: 'One\nTwo' }],
  ['Default receiver', 'Clerk', { defaultReceiver: 'Clerk' }],
  ['Default location', 'Dock 3', { defaultLocation: 'Dock 3' }],
  ['Disclaimer', '', { disclaimer: '' }],
])('%s is stored', async (label, text, expected) => {
  const app = await launchApp();
  await saveSetting(label, text);
  expect(await app.repository.readSettings()).toMatchObject(expected);
});

test('an editor is titled by its setting', async () => {
  await launchApp();
  await tapControls('Settings', 'At-risk threshold');
  expect(screen.getByRole('heading', { name: 'At-risk threshold' })).toBeOnTheScreen();
});

test.each(['Currency', 'Packet header'])('%s is focused after the transition', async (label) => {
  await launchApp();
  await tapControls('Settings', label);
  expect(getControl(label).props.autoFocus).toBeUndefined();
  await runAndSettle(() => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.onAppear());
  expect(getFocusedLabel()).toBe(label);
});

test('a day count is read with the phone’s separator', async () => {
  const app = await launchApp({ decimalSeparator: ',' });
  await saveSetting('Default claim window', '1.200');
  expect((await app.repository.readSettings()).defaultWindowDays).toBe(1200);
});

describe('the packet settings', () => {
  const TEXT_BY_LABEL = { 'Company name': 'Acme', 'Packet header': 'Elm St', Disclaimer: 'Mine' };
  const settings = { companyName: 'Acme', packetHeader: 'Elm St', disclaimer: 'Mine' };

  test('are saved by one form', async () => {
    const app = await launchApp();
    await tapControls('Settings', 'Company name');
    await fillFields(TEXT_BY_LABEL);
    await tapControls('Save');
    expect(await app.repository.readSettings()).toEqual({ ...DEFAULT_SETTINGS, ...settings });
  });

  test('Reset restores only the disclaimer', async () => {
    const app = await launchApp({ settings });
    await tapControls('Settings', 'Disclaimer', 'Reset', 'Save');
    expect(await app.repository.readSettings()).toMatchObject({
      ...settings,
      disclaimer: DEFAULT_SETTINGS.disclaimer,
    });
  });

  test('a failed write keeps the form', async () => {
    const app = await launchApp();
    app.repository.failNextWrite();
    await saveSetting('Packet header', 'Elm St');
    expectText(/Couldn’t save/);
    expect(getControl('Packet header').props.value).toBe('Elm St');
  });
});

test('an invalid value gets a message and is not stored', async () => {
  const app = await launchApp();
  await saveSetting('Default claim window', '0');
  expectText('Enter a whole number of days from 1 to 3,650.');
  expect(await app.repository.readSettings()).toBeNull();
});

test('a new threshold reaches the Board at once', async () => {
  await launchApp({ claims: [{ dueDate: getRelativeDate(20) }] });
  await saveSetting('At-risk threshold', '30');
  await tapControls('Board');
  expectText('At risk');
});

test('a new claim window moves no saved date', async () => {
  const app = await launchApp({ claims: [{}] });
  await saveSetting('Default claim window', '30');
  await tapControls('Board', 'Nearest deadline', 'Edit', 'Save Claim');
  expect((await app.readClaim()).dueDate).toBe('2027-10-01');
});

describe('changing the currency with claims', () => {
  beforeEach(async () => {
    await launchApp({ claims: [{}] });
    await saveSetting('Currency', 'eur');
  });

  test('says first that nothing is converted', () => {
    expectText(/Nothing is converted/);
  });

  test('relabels the amounts when confirmed', async () => {
    await tapControls('Change Currency', 'Board');
    expectText('€10.00');
  });

  test('changes nothing when cancelled', async () => {
    await tapControls('Cancel', 'Cancel', 'Discard', 'Board');
    expectText('$10.00');
  });
});

test('the version is the package version', async () => {
  await launchApp();
  await tapControls('Settings');
  expectText(`Dockslip ${version} · Never uploads your records.`);
});
