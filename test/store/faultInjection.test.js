import { buildLine, buildTestClaim, HEADER_FIELDS } from '../support/builders.js';
import { startSqliteStore } from '../support/storage.js';

const claim = buildTestClaim({
  status: 'ready',
  adjustments: [{ label: 'Freight charges', amountMinor: 100 }],
  customEvidence: [{ label: 'Seal log', required: false }],
});
// More claims than fit in one INSERT, so that the export log spans several statements.
const claims = [claim, ...Array.from({ length: 110 }, () => buildTestClaim())];
const [lineItem] = claim.lineItems;
const [adjustment] = claim.adjustments;
const customItem = claim.evidenceItems.at(-1);

const ARGUMENTS_BY_OPERATION = [
  ['createClaim', HEADER_FIELDS],
  ['updateClaim', claim.id, { vendor: 'Moss' }],
  ['updateClaim', claim.id, { archived: true }],
  ['updateClaim', claim.id, { estimatedValueOverrideMinor: 5 }],
  ['setStatus', claim.id, 'paid'],
  ['duplicateClaim', claim.id],
  ['deleteClaim', claim.id],
  ['replaceLineItems', claim.id, { fields: buildLine({}), removedIds: [] }],
  [
    'replaceLineItems',
    claim.id,
    { lineItemId: lineItem.id, fields: { resolved: true }, removedIds: [] },
  ],
  ['removeLineItem', claim.id, lineItem.id],
  ['replaceLineItems', claim.id, { fields: buildLine({}), removedIds: [lineItem.id] }],
  [
    'undoChange',
    { previousClaim: { ...claim, lineItems: [{ ...lineItem, id: 'deleted' }] }, claim },
  ],
  ['addAdjustment', claim.id, { label: 'Salvage', amountMinor: -100 }],
  ['updateAdjustment', claim.id, adjustment.id, { amountMinor: 200 }],
  ['removeAdjustment', claim.id, adjustment.id],
  ['logUpdate', claim.id, { note: { detail: 'Called' }, fields: { nextAction: 'Call' } }],
  ['removeNote', { claimId: claim.id, id: 'note' }],
  ['addEvidenceItem', claim.id, { label: 'Weight ticket', required: true }],
  ['updateEvidenceItem', claim.id, customItem.id, { reference: 'Binder' }],
  ['toggleEvidenceItem', claim.id, claim.evidenceItems[0].id],
  ['removeEvidenceItem', claim.id, customItem.id],
  ['logActivity', claims.map(({ id }) => id), { kind: 'exported', detail: 'CSV exported' }],
  ['updateSettings', { currency: 'EUR' }],
  ['discardUnsavedClaim'],
  ['deleteAllData'],
];

async function startScenario() {
  const context = await startSqliteStore(claims);
  await context.actions.updateSettings({ companyName: 'Sample Supply Co.' });
  context.actions.scheduleUnsavedClaimWrite({ carrier: 'Unsaved' });
  await context.actions.flushUnsavedClaimWrite();
  return context;
}

describe.each(ARGUMENTS_BY_OPERATION.map(([name, ...args]) => [name, args]))('%s', (name, args) => {
  let transactionStatements;
  let expectedRowCounts;

  const countRowsPerTable = (database) =>
    Object.values(database.dumpTables()).map((rows) => rows.length);

  beforeAll(async () => {
    const { database, actions } = await startScenario();
    const startIndex = database.statements.length;
    await actions[name](...args);
    transactionStatements = database.statements.slice(startIndex).filter((sql) => sql !== 'VACUUM');
    expectedRowCounts = countRowsPerTable(database);
  });

  test('is one transaction', () => {
    const isBoundary = (sql) => sql === 'BEGIN' || sql === 'COMMIT';
    expect(transactionStatements.map((sql) => (isBoundary(sql) ? sql : '.')).join('')).toMatch(
      /^BEGIN\.+COMMIT$/,
    );
  });

  test('changes neither the database nor the state, whichever statement fails', async () => {
    const { database, store, actions } = await startScenario();
    const [initialTables, initialState] = [database.dumpTables(), store.getState()];
    for (const offset of transactionStatements.keys()) {
      database.failStatement(offset);
      await expect(actions[name](...args)).rejects.toThrow('disk I/O error');
      expect(database.dumpTables()).toEqual(initialTables);
      expect(store.getState()).toBe(initialState);
    }
  });

  test('succeeds on the retry, whichever statement failed', async () => {
    for (const offset of transactionStatements.keys()) {
      const { database, actions } = await startScenario();
      database.failStatement(offset);
      await expect(actions[name](...args)).rejects.toThrow();
      await actions[name](...args);
      expect(countRowsPerTable(database)).toEqual(expectedRowCounts);
    }
  });
});
