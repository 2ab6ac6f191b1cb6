// A document is an array of sections, from which both the copied text and the preview are made.
// A section is `{ name, text, paragraphs }`, a paragraph `{ text, rows }`, and a row
// `{ kind, label, text }`. `label` is the leading part of a row's `text`, and may be empty.

const PARAGRAPH_SEPARATOR = '\n\n';

const joinTexts = (parts, separator) => parts.map(({ text }) => text).join(separator);

/** `kind` is `plain`, `title`, `heading`, `item` or `total`. Returns null for empty `text`. */
export function createRow(text, kind = 'plain') {
  return text ? { kind, label: '', text } : null;
}

/** Returns null for an empty `value`. */
export function createFieldRow(label, value) {
  return value ? { kind: 'plain', label: `${label}:`, text: `${label}: ${value}` } : null;
}

/** Returns no rows for empty `items`. */
export function createListRows(label, items) {
  if (items.length === 0) return [];
  const labelRow = { kind: 'plain', label: `${label}:`, text: `${label}:` };
  return [labelRow, ...items.map((item) => createRow(`- ${item}`))];
}

/**
 * Each of `rowGroups` becomes a paragraph, without its falsy rows. `heading` precedes the first
 * paragraph. Returns null if no row remains.
 */
export function createSection(name, rowGroups, heading) {
  const groups = rowGroups.map((rows) => rows.filter(Boolean)).filter(({ length }) => length > 0);
  if (groups.length === 0) return null;
  if (heading) groups[0].unshift(createRow(heading, 'heading'));

  const paragraphs = groups.map((rows) => ({ rows, text: joinTexts(rows, '\n') }));
  return { name, paragraphs, text: joinTexts(paragraphs, PARAGRAPH_SEPARATOR) };
}

/** The text uses no column alignment, so it reads in any font. */
export function formatDocument(sections) {
  return joinTexts(sections, PARAGRAPH_SEPARATOR);
}
