export const BYTE_ORDER_MARK = '\ufeff';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun)(?:[a-z]*day)?';
const NUMBER = '[.,]?\\d[\\d.,]*(?:e[-+]?\\d+)?(?: \\d+/\\d+)?';
const TIME = '\\d+:\\d*(?::\\d*)?(?:\\.\\d+)?(?: ?[ap]m)?|\\d{1,2} ?[ap]m';
const DATE = [
  '\\d{1,2}[-/]\\d{1,2}(?:[-/]\\d{1,5})?',
  '\\d{1,2}[-/](?:19|20)\\d\\d',
  '\\d{3,5}[-/](?:0?[1-9]|1[0-2])(?:[-/]\\d{1,2})?',
  `${MONTH}[-/ .]?\\d{1,5}(?:,?[-/ ]\\d{2,4})?`,
  `\\d{1,4}[-/ ]?${MONTH}(?:[-/ ]?\\d{1,4})?`,
].join('|');

// Whole-cell forms that a spreadsheet converts to a number, a date, a time or a flag.
const CONVERTED_FORMS = [
  '0\\d+|\\d{12,}',
  // Any number but plain digits: "4.10", "1 1/2", "(123)", "125-", "$25", "10%".
  `(?!\\d+$)[($€£¥ +-]*${NUMBER}[)$€£¥% +-]*`,
  `(?:${WEEKDAY},? )?(?:${DATE})(?:[ t](?:${TIME}))?`,
  TIME,
  'true|false',
];
const UNSAFE_TEXT_PATTERN = new RegExp(`^[=+\\-@'\\t\\r]|^(?:${CONVERTED_FORMS.join('|')})$`, 'i');

/**
 * Encodes user text as an RFC 4180 cell. Text that a spreadsheet would evaluate or convert gets
 * one leading apostrophe, so removing one leading apostrophe always restores the input.
 */
export function encodeTextCell(text) {
  if (!text) return '';
  const safeText = UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
  // Semicolons and tabs are quoted too: some spreadsheets also split cells at them.
  return /[",;\t\r\n]/.test(safeText) ? `"${safeText.replace(/"/g, '""')}"` : safeText;
}

/** Joins encoded `cells`; null becomes an empty cell. */
export function encodeRow(cells) {
  return `${cells.join(',')}\r\n`;
}
