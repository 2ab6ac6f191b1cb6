// Explains a search result whose matching text is not on its row.
import { memoizeByIdentity } from '../utils/records.js';
import { isBlankText } from '../utils/text.js';
import { compactText } from './matching.js';
import { getSearchEntry } from './search.js';
import { parseQuery } from './searchQuery.js';
import { buildSearchText, listSearchFields, simplifyText } from './searchText.js';

// The context before a match is short, so that the match is visible on a narrow row.
const LEADING_CONTEXT_LENGTH = 20;
const TRAILING_CONTEXT_LENGTH = 80;

const getFields = memoizeByIdentity(listSearchFields);
const getFieldText = memoizeByIdentity((field) => buildSearchText([field]));
const getVisibleText = memoizeByIdentity((claim) =>
  buildSearchText(getFields(claim).filter(({ isVisible }) => isVisible)),
);

/** Returns the length of the shortest prefix of `text` that `simplify` makes `minLength` long. */
function findPrefixLength(text, simplify, minLength) {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (simplify(text.slice(0, middle)).length < minLength) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns `{ start, end }`, the offsets of `term` in the field's text as typed, or null. */
function findRange({ kind, text }, { spellings }) {
  const simplify = kind === 'number' ? compactText : simplifyText;
  const simpleText = simplify(text);
  const spelling = spellings.find((candidate) => simpleText.includes(candidate));
  if (!spelling) return null;

  const index = simpleText.indexOf(spelling);
  return {
    start: findPrefixLength(text, simplify, index + 1) - 1,
    end: findPrefixLength(text, simplify, index + spelling.length),
  };
}

/** Returns the offsets of the range `start` to `end` with the whole words of its context. */
function findExcerpt(text, { start, end }) {
  const earliestStart = start - LEADING_CONTEXT_LENGTH;
  const latestEnd = end + TRAILING_CONTEXT_LENGTH;
  const firstSpace = text.slice(0, start).indexOf(' ', earliestStart);
  const wordStart = firstSpace === -1 ? start : firstSpace + 1;
  return {
    start: earliestStart <= 0 ? 0 : wordStart,
    end: latestEnd >= text.length ? text.length : Math.max(end, text.lastIndexOf(' ', latestEnd)),
  };
}

/** Returns an excerpt of `field` around its first match, as `{ text, isMatch }` segments. */
function splitIntoSegments(field, terms) {
  const text = field.text.replace(/\s+/g, ' ');
  const ranges = terms.map((term) => findRange({ ...field, text }, term)).filter(Boolean);
  ranges.sort((left, right) => left.start - right.start);
  const excerpt = findExcerpt(text, ranges[0] ?? { start: 0, end: 0 });

  const segments = [{ text: excerpt.start > 0 ? '…' : '', isMatch: false }];
  let offset = excerpt.start;
  function appendSegment(end, isMatch) {
    if (end <= offset) return;
    segments.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  }
  for (const { start, end } of ranges.filter((range) => range.end <= excerpt.end)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(excerpt.end, false);
  segments.push({ text: excerpt.end < text.length ? '…' : '', isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the terms that only hidden fields contain, in the reading that has the fewest. */
function listHiddenTerms(claim, query) {
  const allText = getSearchEntry(claim);
  const visibleText = getVisibleText(claim);
  const [hiddenTerms = []] = Object.values(parseQuery(query))
    .filter((terms) => terms.length > 0 && terms.every(({ isFoundIn }) => isFoundIn(allText)))
    .map((terms) => terms.filter(({ isFoundIn }) => !isFoundIn(visibleText)))
    .sort((left, right) => left.length - right.length);
  return hiddenTerms;
}

/** Returns `{ label, segments }` for each field that `claim` needs, beyond its row, to match. */
export function listHiddenMatches(claim, query) {
  if (isBlankText(query)) return [];

  let remainingTerms = listHiddenTerms(claim, query);
  const matches = [];
  for (const field of getFields(claim)) {
    if (remainingTerms.length === 0) break;
    const fieldText = getFieldText(field);
    const foundTerms = remainingTerms.filter(({ isFoundIn }) => isFoundIn(fieldText));
    if (foundTerms.length === 0) continue;
    matches.push({ label: field.label, segments: splitIntoSegments(field, foundTerms) });
    remainingTerms = remainingTerms.filter((term) => !foundTerms.includes(term));
  }
  return matches;
}
