const MAX_QUOTED_NAME_LENGTH = 32;
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };
const NON_ASCII_PATTERN = /[^ -~]/;
// iOS truncates a bound SQL string at NUL. The rest are zero-width and change no letter or emoji.
const CONTROL_CHARACTER_PATTERN =
  /[\0\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Also joiners and variation selectors, which stored text keeps, because they shape what is visible.
const INVISIBLE_CHARACTER_PATTERN = /[\0\p{Default_Ignorable_Code_Point}]/gu;
const DIGIT_PATTERN = /\p{Decimal_Number}/u;
// A flag, or a character with its marks, modifiers and joined characters. Hermes lacks Segmenter.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|[^](?:[\p{Mark}\p{Grapheme_Extend}\p{Emoji_Modifier}]|\u200d[^]?)*/gu;

function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export function isBlankText(text) {
  return removeInvisibleCharacters(text).trim() === '';
}

export function cleanMultilineText(text) {
  if (isBlankText(text)) return '';
  return text.replace(CONTROL_CHARACTER_PATTERN, '').replace(/\r\n?/g, '\n').trim();
}

export function cleanSingleLineText(text) {
  return cleanMultilineText(text).replace(/[\n\t]+/g, ' ');
}

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function convertToAsciiDigit(digit) {
  const codePoint = digit.codePointAt(0);
  let runStart = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** Converts any script's digits and full-width forms to ASCII, and each whitespace run to a space. */
export function cleanNumericText(text) {
  return removeInvisibleCharacters(text)
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (character) => character.normalize('NFKC'))
    .replace(/(?![0-9])\p{Decimal_Number}/gu, convertToAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Lowercases after the decomposition, which can produce capitals, as from "™". */
function simplifyUnicode(text) {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłıς]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[‐-―−]/g, '-');
}

/** Returns a name's comparison key, without case, accents, invisible characters or extra spaces. */
export function normalizeText(text) {
  const plainText = NON_ASCII_PATTERN.test(text) ? simplifyUnicode(text) : text.toLowerCase();
  return plainText.replace(/\s+/g, ' ').trim();
}

/** Joins the non-empty `parts`. */
export function joinText(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}

/** Cuts `text` to at most `maxLength` code units, between graphemes, and appends an ellipsis. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  let endIndex = 0;
  for (const { index } of text.matchAll(GRAPHEME_PATTERN)) {
    if (index > maxLength) break;
    endIndex = index;
  }
  return `${text.slice(0, endIndex)}…`;
}

/** Shortens a name that is quoted in a toast or a dialog. */
export function truncateName(name) {
  return truncateText(name, MAX_QUOTED_NAME_LENGTH);
}

export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
