import { cleanSingleLineText, normalizeText, truncateText } from '../../src/utils/text.js';

const FAMILY_EMOJI = '👨\u200d👩\u200d👧';

test.each(['\u2060', '\u00ad', ' \u200d\ufe0f ', '\u3164'])(
  'invisible text %j is empty',
  (text) => {
    expect(cleanSingleLineText(text)).toBe('');
  },
);

test('a soft hyphen or a word joiner inside a word is removed', () => {
  expect(cleanSingleLineText('North\u00adli\u2060ne')).toBe('Northline');
});

test.each([FAMILY_EMOJI, '❤\ufe0f', 'می\u200cروم'])('the joiners in %s are stored', (text) => {
  expect(cleanSingleLineText(text)).toBe(text);
});

test('a comparison key ignores joiners', () => {
  expect(normalizeText('Til\u200de')).toBe('tile');
});

test.each([
  ['Acme™', 'acmetm'],
  ['№ 5', 'no 5'],
  ['ØST İz', 'ost iz'],
  ['ΟΔΟΣ', 'οδοσ'],
])('the comparison key of %s is "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

describe('truncateText', () => {
  test('keeps text of exactly maxLength', () => {
    expect(truncateText('Pallet', 6)).toBe('Pallet');
  });

  test('cuts longer text at maxLength', () => {
    expect(truncateText('Pallets', 6)).toBe('Pallet…');
  });

  test.each([
    ['a surrogate pair', '📦'],
    ['a skin tone', '👍🏽'],
    ['a joined sequence', FAMILY_EMOJI],
    ['a flag', '🇨🇦'],
    ['a tag sequence', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
    ['a keycap', '1\ufe0f\u20e3'],
    ['a combining accent', 'e\u0301'],
  ])('never splits %s', (_name, grapheme) => {
    for (let extraLength = 0; extraLength < grapheme.length; extraLength += 1) {
      expect(truncateText(grapheme.repeat(3), grapheme.length + extraLength)).toBe(`${grapheme}…`);
    }
  });
});
