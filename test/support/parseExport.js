import { parse } from 'csv-parse/sync';
import { CSV_FORMATS, encodeCsvBody } from '../../src/domain/export.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { TODAY } from './builders.js';

/** Returns the whole text of an export. `formatKey` is a key of CSV_FORMATS. */
export function buildExportText(formatKey, claims) {
  const format = CSV_FORMATS[formatKey];
  return format.header + encodeCsvBody(format, claims, DEFAULT_SETTINGS, TODAY);
}

/** Reads an export with an independent parser; returns one object per row, keyed by header. */
export function parseExport(csvText) {
  return parse(Buffer.from(csvText), { bom: true, columns: true });
}

export function restoreText(cell) {
  return cell.replace(/^'/, '');
}

/** Converts "1,236.00" or "1236.00" to 123600. */
export function convertToMinorUnits(amountText) {
  return Number(amountText.replace(/\D/g, ''));
}
