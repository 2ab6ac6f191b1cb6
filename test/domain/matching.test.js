import { getNameKey, getNumberKey } from '../../src/domain/matching.js';

describe('getNameKey', () => {
  test.each([
    ['J.B. Hunt', 'JB Hunt'],
    ['J.B. Hunt', 'j. b. hunt'],
    ['R+L Carriers', 'R&L Carriers'],
    ['R+L Carriers', 'R and L Carriers'],
    ['R+L Carriers', 'R + L Carriers'],
    ['R+L Carriers', 'RL Carriers'],
    ['O’Reilly', "O'Reilly"],
    ['O´Reilly', 'oreilly'],
    ['Tri-State', 'Tri State'],
    ['Peña', ' PENA\u200b '],
    ['ヤマト・運輸', 'ヤマト運輸'],
  ])('%j equals %j', (left, right) => {
    expect(getNameKey(left)).toBe(getNameKey(right));
  });

  test.each([
    ['UPS', 'UPS Freight'],
    ['Anderson', 'Erson'],
    ['顺丰速运', '中通快递'],
    ['Деловые Линии', 'Байкал Сервис'],
    ['कमल', 'कमला'],
    ['🚚', '🚢'],
    ['???', '---'],
  ])('%j differs from %j', (left, right) => {
    expect(getNameKey(left)).not.toBe(getNameKey(right));
  });

  test('a blank name has an empty key', () => {
    expect(getNameKey(' ')).toBe('');
  });
});

describe('getNumberKey', () => {
  test.each([
    '482771936',
    '00482 771 936',
    '0482–771936',
    '０４８２７７１９３６',
    '#0482771936',
    'No. 0482771936',
    'PRO # 0482771936',
    'PRO No. 0482-771936',
    'PRO number: 0482-771936',
    'PRO0482771936',
    'B/L 0482771936',
    'Carrier’s claim number: 0482771936',
  ])('%j equals "0482-771936"', (number) => {
    expect(getNumberKey(number)).toBe(getNumberKey('0482-771936'));
  });

  test.each([
    ['BOLT-55', 'bolt55'],
    ['PRO NORTH-1', 'north1'],
    ['100200', '100200'],
    ['000', '0'],
    ['PRO', 'pro'],
    ['', ''],
  ])('the key of %j is %j', (number, expected) => {
    expect(getNumberKey(number)).toBe(expected);
  });
});
