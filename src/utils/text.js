const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };
const NON_ASCII_PATTERN = /[^ -~]/;

/** Removes NUL, at which iOS truncates a bound SQL string, and zero-width control characters. */
function removeInvisibleCharacters(text) {
  return text.replace(/[\0\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');
}

export function cleanMultilineText(text) {
  return removeInvisibleCharacters(text).replace(/\r\n?/g, '\n').trim();
}

export function cleanSingleLineText(text) {
  return cleanMultilineText(text).replace(/[\n\t]+/g, ' ');
}

/** Prepares typed numbers: full-width forms become ASCII and each whitespace run one space. */
export function cleanNumericText(text) {
  return removeInvisibleCharacters(text)
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}

function simplifyUnicode(text) {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[‐-―−]/g, '-');
}

/** Returns a name's comparison key, without case, accents, invisible characters or extra spaces. */
export function normalizeText(text) {
  const lowerCaseText = text.toLowerCase();
  const plainText = NON_ASCII_PATTERN.test(text) ? simplifyUnicode(lowerCaseText) : lowerCaseText;
  return plainText.replace(/\s+/g, ' ').trim();
}

/**
 * Returns the comparison key of a PRO, BOL or SKU: spaces and punctuation are ignored as well.
 * `%` and `_` remain significant.
 */
export function normalizeIdentifier(text) {
  return normalizeText(text).replace(/[ !-$&-/:-@[-^`{-~]/g, '');
}

/** Joins the non-empty `parts`. */
export function joinText(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}

/** Shortens `text` for display, which spares laying out characters that would be clipped. */
export function truncateText(text, maxLength) {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
