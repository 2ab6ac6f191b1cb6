import { isDeleteConfirmed, validateSettingsForm } from '../../src/domain/forms/settingsForm.js';
import { testLargePaste, testLengthLimit } from '../support/formChecks.js';

describe('settings', () => {
  test.each([
    ['defaultWindowDays', '1', 1],
    ['defaultWindowDays', '3,650', 3650],
    ['defaultWindowDays', '90 days', 90],
    ['riskThresholdDays', '0', 0],
    ['riskThresholdDays', '365', 365],
    ['currency', ' eUr ', 'EUR'],
  ])('%s %j is stored as %j', (name, text, expected) => {
    expect(validateSettingsForm({ [name]: text }).fields).toEqual({ [name]: expected });
  });

  test.each([
    ['defaultWindowDays', '0'],
    ['defaultWindowDays', '3651'],
    ['defaultWindowDays', '9 months'],
    ['riskThresholdDays', '366'],
    ['riskThresholdDays', ''],
    ['currency', 'euro'],
    ['currency', 'US$'],
  ])('%s rejects %j', (name, text) => {
    expect(Object.keys(validateSettingsForm({ [name]: text }).errors)).toEqual([name]);
  });

  test.each([
    ['1.200', ',', { defaultWindowDays: 1200 }],
    ['1,200', ',', {}],
    ['1.200', '.', {}],
  ])('a day count %j with the separator %j gives %j', (text, decimalSeparator, expected) => {
    const { fields } = validateSettingsForm({ defaultWindowDays: text }, decimalSeparator);
    expect(fields).toEqual(expected);
  });

  test.each([
    ['DELETE', true],
    [' delete ', true],
    ['delet', false],
    ['', false],
  ])('%j as the delete confirmation is %s', (text, expected) => {
    expect(isDeleteConfirmed(text)).toBe(expected);
  });
});

testLengthLimit(validateSettingsForm, 200, ['companyName', 'defaultReceiver', 'defaultLocation']);
testLengthLimit(validateSettingsForm, 10_000, ['packetHeader', 'disclaimer']);
testLargePaste(validateSettingsForm, ['defaultWindowDays', 'currency']);
