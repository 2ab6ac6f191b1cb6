import { parse } from 'csv-parse/sync';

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
