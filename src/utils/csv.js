export const BYTE_ORDER_MARK = '\ufeff';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const YEAR = '(?:19|20)\\d\\d';

// Whole-cell forms that a spreadsheet converts to a number, a date or a time.
const CONVERTED_FORMS = [
  '0\\d+|\\d{12,}',
  '(?=.*\\d)(?=.*[.,e%])[\\d.,]+(?:e[-+]?\\d+)? ?%?',
  '\\d{1,2}[-/]\\d{1,2}(?:[-/]\\d{1,4})?',
  `\\d{1,2}[-/]${YEAR}|${YEAR}[-/]\\d{1,2}(?:[-/]\\d{1,2})?`,
  `${MONTH}[-/ .]?\\d{1,4}(?:,?[-/ ]\\d{2,4})?`,
  `\\d{1,2}[-/ ]?${MONTH}(?:[-/ ]?\\d{2,4})?`,
  '\\d{1,4}:\\d{1,2}(?::\\d{1,2})?(?: ?[ap]m)?|\\d{1,2} [ap]m',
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
