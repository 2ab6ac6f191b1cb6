import * as fc from 'fast-check';
import { DEFAULT_LIST_OPTIONS } from '../../src/domain/claimList.js';
import { combineClaims } from '../../src/store/state.js';
import version1Content from '../fixtures/version1.json';
import version2Content from '../fixtures/version2.json';
import { buildTestClaim, HEADER_FIELDS, NOW } from '../support/builders.js';
import { BACKUP_1_BYTES, BACKUP_2_BYTES, VERSION_1_BYTES } from '../support/fixtures.js';
import { startPhone } from '../support/phone.js';
import { readContent, sortById } from '../support/storage.js';

const DAY_MS = 86_400_000;

let phone;

const listUndoCopies = async () => (await phone.actions.listKeptFiles()).undoCopies;

beforeEach(async () => {
  phone = await startPhone({ claims: [buildTestClaim(), buildTestClaim({ status: 'paid' })] });
});

test.each([
  [1, BACKUP_1_BYTES, version1Content],
  [2, BACKUP_2_BYTES, version2Content],
])('a format %i backup restores every record', async (_version, content, expectedContent) => {
  await phone.restoreContent(content);
  expect(await readContent(phone.repository)).toMatchObject(expectedContent);
});

test('a format 1 backup restores as its database migrates', async () => {
  await phone.restoreContent(BACKUP_1_BYTES);
  const migratedPhone = await startPhone({ fileBytes: VERSION_1_BYTES });
  expect(await phone.readRecords()).toEqual(await migratedPhone.readRecords());
});

test('any text in any text field round-trips', async () => {
  const awkwardCharacter = fc.constantFrom(...'"\\\n\r\t\u0001\u007f\u0085\u2028\ufeff\ufffd{}[]0');
  const character = fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), awkwardCharacter);
  // NUL is removed from typed text, because SQLite's drivers end a string there.
  const text = fc.string({ unit: character }).map((value) => value.replaceAll('\0', ''));
  const columnsByTable = {
    claims:
      'vendor carrier pro_number bol_number receiver location carrier_contact next_action notes reference_number origin weight carrier_claim_number',
    line_items: 'description sku',
    evidence_items: 'reference',
    adjustments: 'label',
    activity_entries: 'detail',
    settings: 'company_name packet_header default_receiver default_location disclaimer',
    claim_draft: 'values_json',
  };
  const updates = Object.entries(columnsByTable).flatMap(([table, columns]) =>
    columns.split(' ').map((column) => `UPDATE ${table} SET ${column} = ?`),
  );
  const otherPhone = await startPhone();
  await phone.restoreContent(BACKUP_2_BYTES);

  async function checkRoundTrip(texts) {
    for (const [index, sql] of updates.entries()) {
      phone.getDatabase().selectRows(sql, [texts[index]]);
    }
    await otherPhone.restoreContent(await phone.createBackup());
    expect(await otherPhone.readRecords()).toEqual(await phone.readRecords());
  }
  const texts = fc.tuple(...updates.map(() => text));
  await fc.assert(fc.asyncProperty(texts, checkRoundTrip), { seed: 9, numRuns: 60 });
});

test('restoring twice equals restoring once', async () => {
  await phone.restoreContent(BACKUP_2_BYTES);
  const expectedRecords = await phone.readRecords();
  await phone.restoreContent(BACKUP_2_BYTES);
  expect(await phone.readRecords()).toEqual(expectedRecords);
});

test('an inspection runs no write on the live database', async () => {
  const initialCount = phone.getDatabase().statements.length;
  await phone.inspectContent(BACKUP_2_BYTES);
  const statements = phone.getDatabase().statements.slice(initialCount);
  expect(statements.filter((sql) => !/^(SELECT|PRAGMA quick_check)/.test(sql))).toEqual([]);
});

test('an inspection compares claims by id and updatedAt', async () => {
  const [{ id }] = phone.store.getState().activeClaims;
  const deletedClaim = await phone.actions.createClaim(HEADER_FIELDS);
  const content = await phone.createBackup();
  phone.clock.now = new Date('2027-02-01T15:00:00.000Z');
  await phone.actions.updateClaim(id, { vendor: 'Moss' });
  await phone.actions.duplicateClaim(id);
  await phone.actions.deleteClaim(deletedClaim.id);
  expect((await phone.inspectContent(content)).phone).toMatchObject({
    newerCount: 2,
    olderCount: 1,
  });
});

test('a file that is swapped for another after its inspection is refused', async () => {
  const inspection = await phone.inspectContent(BACKUP_1_BYTES);
  phone.backupFiles.bytesByUri.set(inspection.file.uri, BACKUP_2_BYTES);
  const file = { ...inspection.file, size: BACKUP_2_BYTES.length };
  await expect(phone.actions.restoreBackup({ ...inspection, file })).rejects.toMatchObject({
    code: 'modified',
  });
});

describe('the state after a restore', () => {
  test('drops the search and the filter', async () => {
    phone.actions.setListOptions({ query: 'Northline', filterKey: 'paid' });
    await phone.restoreContent(BACKUP_2_BYTES);
    expect(phone.store.getState().listOptions).toEqual(DEFAULT_LIST_OPTIONS);
  });

  test('holds nothing from a history load that was under way', async () => {
    const inspection = await phone.inspectContent(BACKUP_2_BYTES);
    const oldLoad = phone.actions.loadHistory();
    await phone.actions.restoreBackup(inspection);
    await Promise.all([oldLoad, phone.actions.loadHistory()]);
    expect(sortById(combineClaims(phone.store.getState()))).toEqual(version2Content.claims);
  });

  test('has the file as its last backup, with no change since', async () => {
    await phone.restoreContent(BACKUP_1_BYTES);
    expect(phone.store.getState().backupState).toMatchObject({
      lastBackupAt: NOW,
      firstChangeAt: null,
    });
  });

  test('has no last backup if the file was an undo copy', async () => {
    await phone.restoreContent(BACKUP_1_BYTES);
    await phone.undoRestore();
    expect(phone.store.getState().backupState.lastBackupAt).toBeNull();
  });
});

describe('Undo Restore', () => {
  test('brings back every replaced record', async () => {
    const expectedRecords = await phone.readRecords();
    await phone.restoreContent(BACKUP_2_BYTES);
    await phone.undoRestore();
    expect(await phone.readRecords()).toEqual(expectedRecords);
  });

  test('can itself be undone, with the work done since the restore', async () => {
    await phone.restoreContent(BACKUP_2_BYTES);
    await phone.actions.createClaim(HEADER_FIELDS);
    const expectedRecords = await phone.readRecords();
    phone.clock.now = new Date(Date.parse(NOW) + 1);
    await phone.undoRestore();
    await phone.undoRestore();
    expect(await phone.readRecords()).toEqual(expectedRecords);
  });

  test.each([
    [7 * DAY_MS - 1, 1],
    [7 * DAY_MS, 0],
  ])('after %i ms, %i copies remain', async (ageMs, expectedCount) => {
    await phone.restoreContent(BACKUP_2_BYTES);
    phone.clock.now = new Date(Date.parse(NOW) + ageMs);
    await phone.actions.removeUnusedFiles();
    expect(phone.backupFiles.listUris('undo')).toHaveLength(expectedCount);
  });

  test('lists the newest copy first', async () => {
    await phone.restoreContent(BACKUP_2_BYTES);
    phone.clock.now = new Date('2027-01-11T15:41:00.000Z');
    await phone.restoreContent(BACKUP_1_BYTES);
    expect(await listUndoCopies()).toMatchObject([
      { createdAt: '2027-01-11T15:41:00.000Z' },
      { createdAt: NOW },
    ]);
  });
});
