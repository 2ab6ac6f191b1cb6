import { BYTE_ORDER_MARK, encodeRow } from '../utils/csv.js';
import { getDeadline } from './deadline.js';
import { groupEvidenceLabels } from './evidence.js';
import { CLAIM_COLUMNS, CLAIM_KEY_COLUMNS, LINE_ITEM_COLUMNS } from './exportColumns.js';

function encodeCells(columns, context) {
  return Object.values(columns).map((encodeCell) => encodeCell(context));
}

function encodeHeader(columns) {
  return BYTE_ORDER_MARK + encodeRow(Object.keys({ ...CLAIM_KEY_COLUMNS, ...columns }));
}

function encodeClaimRow(claim, settings, today) {
  const context = {
    claim,
    currency: settings.currency,
    deadline: getDeadline(claim, settings.riskThresholdDays, today),
    evidenceLabels: groupEvidenceLabels(claim),
  };
  return encodeRow(
    encodeCells(CLAIM_KEY_COLUMNS, context).concat(encodeCells(CLAIM_COLUMNS, context)),
  );
}

function encodeLineItemRows(claim, { currency }) {
  const keyCells = encodeCells(CLAIM_KEY_COLUMNS, { claim });
  return claim.lineItems
    .map((lineItem, index) =>
      encodeRow(keyCells.concat(encodeCells(LINE_ITEM_COLUMNS, { lineItem, index, currency }))),
    )
    .join('');
}

/** The two export files. `encodeRows` returns all the rows of one claim. */
export const CSV_FORMATS = {
  claims: {
    fileLabel: 'claims',
    header: encodeHeader(CLAIM_COLUMNS),
    encodeRows: encodeClaimRow,
    countRows: () => 1,
  },
  lineItems: {
    fileLabel: 'line-items',
    header: encodeHeader(LINE_ITEM_COLUMNS),
    encodeRows: encodeLineItemRows,
    countRows: (claim) => claim.lineItems.length,
  },
};

export function getExportFileName(format, today) {
  return `dockslip-${format.fileLabel}-${today}.csv`;
}

export function encodeCsvBody(format, claims, settings, today) {
  return claims.map((claim) => format.encodeRows(claim, settings, today)).join('');
}
