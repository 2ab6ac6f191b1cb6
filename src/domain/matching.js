// Two spellings are the same name or number if their keys are equal.
import { normalizeText } from '../utils/text.js';

/** The word that stands for `&` and `+` in simplified text. */
export const CONJUNCTION = 'and';

// `%` and `_` are significant, so that "100%" is not "100".
const PUNCTUATION_PATTERN = /(?![%_])[\p{P}\p{Sm}\p{Sk}]/gu;

const LABEL_NAME =
  'pro|bol|b/l|bl|b\\.o\\.l|bill of lading|po|p\\.o|sku|(?:y?our )?ref(?:erence)?|' +
  "(?:carrier(?:'s)? )?claim";
const LABEL_SUFFIX = 'number|num|nbr|no';
const LABEL_END = '(?![a-z])[ #:.-]*';

/** Matches a label such as "pro no. " or "b/l " at the start of a word of normalized text. */
const LABEL_PATTERN = new RegExp(
  `(?:^| )(?:(?:${LABEL_NAME})[ .]*(?:${LABEL_SUFFIX})|${LABEL_NAME}|${LABEL_SUFFIX})${LABEL_END}`,
);

/** Normalizes `text`, and spells `&` and `+` as CONJUNCTION. */
export function normalizeConjunctions(text) {
  return normalizeText(text.replace(/[&+＆＋]/g, ` ${CONJUNCTION} `));
}

export function replacePunctuation(text, replacement) {
  return text.replace(PUNCTUATION_PATTERN, replacement);
}

export function splitWords(text) {
  return text.split(' ').filter(Boolean);
}

/** Returns the words that identify `name`: ["r", "l", "carriers"] for "R+L Carriers". */
export function listNameWords(name) {
  const words = splitWords(replacePunctuation(normalizeConjunctions(name), ' '));
  return words.filter((word) => word !== CONJUNCTION);
}

/** A name that has no identifying word is its own key, so only a blank name has an empty key. */
export function getNameKey(name) {
  return listNameWords(name).join('') || normalizeText(name);
}

/** Removes case, accents, spaces and punctuation, and keeps a label and leading zeros. */
export function compactText(text) {
  return replacePunctuation(normalizeText(text), '').replaceAll(' ', '');
}

export function removeLeadingZeros(text) {
  return text.replace(/^0+(?=.)/, '');
}

/** Splits normalized `text` at its first label. Returns `{ before, after }`, or null without one. */
export function splitAtLabel(text) {
  const match = LABEL_PATTERN.exec(text);
  if (!match) return null;
  return { before: text.slice(0, match.index), after: text.slice(match.index + match[0].length) };
}

/** Returns normalized `number` without its leading label, unless the label is all of it. */
export function removeLabel(number) {
  const text = normalizeText(number);
  const parts = splitAtLabel(text);
  return parts?.before === '' && parts.after !== '' ? parts.after : text;
}

export function getNumberKey(number) {
  return removeLeadingZeros(compactText(removeLabel(number)));
}
