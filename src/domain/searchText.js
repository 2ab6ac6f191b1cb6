// What search knows about a claim: its fields, and the strings in which terms are looked up.
import {
  compactText,
  getNumberKey,
  listNameWords,
  normalizeConjunctions,
  replacePunctuation,
  splitWords,
} from './matching.js';

/**
 * Returns the non-empty searchable fields as `{ label, kind, text, isVisible }`. `kind` is `name`,
 * `number` or `text`, and `isVisible` is whether the claim's row shows the field anyway.
 */
export function listSearchFields(claim) {
  return [
    { label: 'Carrier', kind: 'name', text: claim.carrier, isVisible: true },
    { label: 'Vendor', kind: 'name', text: claim.vendor, isVisible: true },
    { label: 'PRO', kind: 'number', text: claim.proNumber, isVisible: true },
    { label: 'BOL', kind: 'number', text: claim.bolNumber, isVisible: !claim.proNumber },
    { label: 'Carrier’s claim number', kind: 'number', text: claim.carrierClaimNumber },
    { label: 'Your reference', kind: 'number', text: claim.referenceNumber },
    ...claim.lineItems.map(({ description }) => ({
      label: 'Line',
      kind: 'text',
      text: description,
    })),
    ...claim.lineItems.map(({ sku }) => ({ label: 'SKU', kind: 'number', text: sku })),
    { label: 'Notes', kind: 'text', text: claim.notes },
  ].filter(({ text }) => text);
}

/** Removes case, accents and punctuation, and keeps the spaces between words. */
export function simplifyText(text) {
  return replacePunctuation(normalizeConjunctions(text), '');
}

/** Returns ["jbhunt", "bhunt", "hunt"] for "J.B. Hunt": the name run together from each of its words. */
function listJoinedSpellings(name) {
  const words = listNameWords(name);
  return words.map((_, index) => words.slice(index).join(''));
}

/** Puts a space before and after each item, so that a term can require the start of one. */
function joinItems(items) {
  return ['', ...items, ''].join(' ');
}

/**
 * Returns the strings in which terms are looked up. A term matches anywhere in `words` and
 * `numbers`, but only from the start of an item of the others: a match inside one would find "ups"
 * in "Group Supply", or "007" in every number that has a 7.
 */
export function buildSearchText(fields) {
  const listTexts = (kind) => fields.filter((field) => field.kind === kind).map(({ text }) => text);
  const [names, numbers] = [listTexts('name'), listTexts('number')];
  const compactNumbers = numbers.map(compactText);
  const allWords = splitWords(simplifyText(fields.map(({ text }) => text).join(' ')));
  return {
    // Without repeats, because a keystroke scans this string for every claim.
    words: joinItems(new Set([...allWords, ...compactNumbers])),
    phrases: joinItems(allWords),
    nameWords: joinItems(names.flatMap(listNameWords)),
    joinedNames: joinItems(names.flatMap(listJoinedSpellings)),
    numbers: joinItems(compactNumbers),
    numberKeys: joinItems(numbers.map(getNumberKey)),
  };
}
