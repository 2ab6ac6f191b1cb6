// A query is read in two ways, as plain words and as a number, and a claim matches if it matches
// every term of either reading. A term has `isFoundIn(searchText)`, and the `spellings` that a row
// may show in bold. A word term also has an `id`, which is equal for terms that match alike.
import { normalizeText } from '../utils/text.js';
import {
  compactText,
  CONJUNCTION,
  normalizeConjunctions,
  removeLabel,
  removeLeadingZeros,
  replacePunctuation,
  splitAtLabel,
  splitWords,
} from './matching.js';

/** Matches initials around the conjunction, as in "r and l" or "at and t", or else one word. */
const TOKEN_PATTERN = new RegExp(
  `(\\p{L}{1,2})\\.? ${CONJUNCTION} (\\p{L})(?![\\p{L}\\p{N}])\\p{P}*|\\S+`,
  'gu',
);

/** Matches a word and the groups of digits that follow it, as in "ab 55 209". */
const NUMBER_PATTERN = /^.*?[\p{L}\p{N}]\S*(?: \d\S*)*/u;

/** "tri-state" is found in "Tri-State", "TriState" and "Tri State", and "0720" in "7200000017". */
function createWordTerm(word) {
  const parts = splitWords(replacePunctuation(word, ' '));
  const [joined, spaced] = [parts.join(''), parts.join(' ')];
  const key = removeLeadingZeros(joined);
  const [keyStart, spacedStart] = [` ${key}`, ` ${spaced}`];
  const hasParts = parts.length > 1;
  const hasLeadingZero = key !== joined;
  return {
    id: spaced,
    spellings: [joined, spaced, key],
    // Both spellings contain the first part, so one scan of `words` rules out most claims.
    isFoundIn: ({ words, phrases, joinedNames, numberKeys }) =>
      (words.includes(parts[0]) &&
        (!hasParts || words.includes(joined) || phrases.includes(spacedStart))) ||
      (hasLeadingZero ? numberKeys : joinedNames).includes(keyStart),
  };
}

/** "R&L" is found in "R+L", "RL" and "R.L.", but not in every text with an r and an l. */
function createInitialsTerm(left, right) {
  const phrase = `${left} ${CONJUNCTION} ${right}`;
  const [phraseStart, joined, spaced] = [` ${phrase}`, ` ${left}${right} `, ` ${left} ${right} `];
  return {
    id: `${left}&${right}`,
    spellings: [phrase, left + right],
    isFoundIn: ({ words, phrases, nameWords }) =>
      (words.includes(CONJUNCTION) && phrases.includes(phraseStart)) ||
      nameWords.includes(joined) ||
      nameWords.includes(spaced),
  };
}

function createNumberTerm(number) {
  const compactNumber = compactText(removeLabel(number));
  const key = removeLeadingZeros(compactNumber);
  const keyStart = ` ${key}`;
  return {
    spellings: [compactNumber, key],
    isFoundIn: ({ numbers, numberKeys }) =>
      numbers.includes(key) && (numbers.includes(compactNumber) || numberKeys.includes(keyStart)),
  };
}

function parseWords(text) {
  const tokens = [...normalizeConjunctions(text).matchAll(TOKEN_PATTERN)].filter(
    ([token]) => compactText(token) !== '',
  );
  const tokenByText = new Map(tokens.map((token) => [token[0], token]));
  // On its own the conjunction is kept, because it may be the start of "Anderson".
  if (tokenByText.size > 1) tokenByText.delete(CONJUNCTION);
  return [...tokenByText.values()].map(([word, left, right]) =>
    left ? createInitialsTerm(left, right) : createWordTerm(word),
  );
}

function hasLabeledNumber(text) {
  return NUMBER_PATTERN.test(splitAtLabel(text)?.after ?? '');
}

/** Reads what follows each label in normalized `text` as a number, and the rest as words. */
function parseLabeledNumbers(text) {
  if (!hasLabeledNumber(text)) return parseWords(text);

  const { before, after } = splitAtLabel(text);
  const [number] = NUMBER_PATTERN.exec(after);
  return [
    createNumberTerm(number),
    ...parseWords(before),
    ...parseLabeledNumbers(after.slice(number.length)),
  ];
}

function parseNumbers(text, wordCount) {
  if (hasLabeledNumber(text)) return parseLabeledNumbers(text);
  // The words find an unlabeled number too, unless its extra zeros are set apart, as in "00 7311".
  return wordCount > 1 && text.startsWith('0') ? [createNumberTerm(text)] : [];
}

/**
 * Returns the terms of both readings of `query`. A reading without terms matches nothing. The
 * words include any label, so that a name such as "Pro Freight" is found.
 */
export function parseQuery(query) {
  const text = normalizeText(query);
  const wordTerms = parseWords(text);
  return { wordTerms, numberTerms: parseNumbers(text, wordTerms.length) };
}

/** Whether word `term` matches only what `previousTerm` does. "07" finds "7", which "0" does not. */
export function isNarrowerTerm(term, previousTerm) {
  return term.id.startsWith(previousTerm.id) && /[^0 ]/.test(previousTerm.id);
}

/** Whether `query` is a label, or one being typed such as "PRO numb", with no number after it. */
export function isLabelOnly(query) {
  const parts = splitAtLabel(normalizeText(query));
  return parts?.before === '' && 'number'.startsWith(parts.after);
}
