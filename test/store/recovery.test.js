import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { combineClaims } from '../../src/store/state.js';
import version2Content from '../fixtures/version2.json';
import { buildTestClaim, listCarriers } from '../support/builders.js';
import { editFile, zeroRootPage } from '../support/damagedFiles.js';
import { BACKUP_1_BYTES, VERSION_2_BYTES } from '../support/fixtures.js';
import { LIVE_NAME, startPhone } from '../support/phone.js';
import { readActivityDetails, readAllClaims, readContent } from '../support/storage.js';

const [activeClaim, paidClaim] = version2Content.claims;
const BAD_LINE_SQL = `UPDATE line_items SET qty_received = 999
  WHERE claim_id = '${activeClaim.id}' AND sort_order = 0`;
const BAD_HISTORY_SQL = "UPDATE claims SET filed_at = 'x' WHERE status = 'paid'";
const BAD_ACTIVITY_SQL = "UPDATE activity_entries SET at = 'x' WHERE kind = 'note'";
const BAD_SETTINGS_SQL = 'UPDATE settings SET default_window_days = -1';

const startEdited = async (sql) => startPhone({ fileBytes: await editFile(VERSION_2_BYTES, sql) });
const startZeroed = async (name) =>
  startPhone({ fileBytes: await zeroRootPage(VERSION_2_BYTES, name) });

async function recoverAll({ actions }) {
  const report = await actions.findRecoverableRecords();
  await actions.keepRecoveredRecords([]);
  return report;
}

describe('start-up', () => {
  test.each([BAD_LINE_SQL, BAD_SETTINGS_SQL])('fails as damaged after %s', async (sql) => {
    expect((await startEdited(sql)).store.getState()).toMatchObject({
      startupStatus: 'failed',
      isDamaged: true,
    });
  });

  test.each(['{"carrier":"Nor', '[]', '{"dueDate":7}'])(
    'drops the unsaved claim %s',
    async (json) => {
      const { store } = await startEdited(`UPDATE claim_draft SET values_json = '${json}'`);
      expect(store.getState()).toMatchObject({ startupStatus: 'loaded', unsavedClaim: null });
    },
  );

  test('ignores an invalid backup state', async () => {
    const { store } = await startEdited("UPDATE backup_state SET last_backup_at = 'x'");
    expect(store.getState().backupState.lastBackupAt).toBeNull();
  });
});

describe('with an invalid claim in the history', () => {
  let phone;

  beforeEach(async () => {
    const fileBytes = await editFile(VERSION_2_BYTES, BAD_HISTORY_SQL);
    phone = await startPhone({
      fileBytes,
      claims: [buildTestClaim({ status: 'withdrawn', carrier: 'Readable' })],
    });
    await phone.actions.loadHistory();
  });

  test('the other claims are loaded', () => {
    expect(listCarriers(combineClaims(phone.store.getState()))).toEqual([
      activeClaim.carrier,
      'Readable',
    ]);
  });

  test('the history is reported as damaged', () => {
    expect(phone.store.getState()).toMatchObject({ historyStatus: 'failed', isDamaged: true });
  });

  test('a second load adds no claim twice', async () => {
    await phone.actions.loadHistory();
    expect(combineClaims(phone.store.getState())).toHaveLength(2);
  });
});

test('an invalid activity entry is reported as corrupt', async () => {
  const { actions } = await startEdited(BAD_ACTIVITY_SQL);
  await expect(actions.readActivity(activeClaim.id)).rejects.toMatchObject({ code: 'corrupt' });
});

test('a restore over damage that was not yet seen keeps the file, not an undo copy', async () => {
  const phone = await startEdited(BAD_ACTIVITY_SQL);
  await phone.restoreContent(BACKUP_1_BYTES);
  expect(await phone.actions.listKeptFiles()).toEqual({
    undoCopies: [],
    damagedFiles: [expect.anything()],
  });
});

test('an inspection finds damage that was not yet seen', async () => {
  const phone = await startEdited(BAD_ACTIVITY_SQL);
  expect((await phone.inspectContent(BACKUP_1_BYTES)).phone).toBeNull();
});

describe('Recover', () => {
  test.each(['claims_by_status', 'sqlite_autoindex_claims_1', 'activity_entries_by_claim'])(
    'loses nothing if only the index %s is corrupt',
    async (name) => {
      const phone = await startZeroed(name);
      await recoverAll(phone);
      expect(await readContent(phone.repository)).toEqual(version2Content);
    },
  );

  test('keeps claims whose activity is unreadable', async () => {
    const phone = await startZeroed('activity_entries');
    expect(await recoverAll(phone)).toMatchObject({ completeCount: 2, hasLostActivity: true });
  });

  test('drops only the invalid activity entries', async () => {
    const phone = await startEdited(BAD_ACTIVITY_SQL);
    await recoverAll(phone);
    expect(await phone.repository.readActivity(activeClaim.id)).toEqual(
      version2Content.activity[0].filter(({ kind }) => kind !== 'note'),
    );
  });

  test('resets only the invalid setting', async () => {
    const phone = await startEdited(BAD_SETTINGS_SQL);
    await recoverAll(phone);
    expect(phone.store.getState().settings).toEqual({
      ...version2Content.settings,
      defaultWindowDays: DEFAULT_SETTINGS.defaultWindowDays,
    });
  });

  test('names a claim that it cannot recover', async () => {
    const phone = await startEdited("UPDATE claims SET due_date = '' WHERE status = 'paid'");
    expect(listCarriers((await recoverAll(phone)).invalidClaims)).toEqual([paidClaim.carrier]);
  });

  test('leaves out an incomplete claim that the user does not keep', async () => {
    const { actions, repository } = await startEdited(BAD_LINE_SQL);
    await actions.keepRecoveredRecords((await actions.findRecoverableRecords()).incompleteClaims);
    expect(await readAllClaims(repository)).toEqual([paidClaim]);
  });

  test('keeps the valid lines of an incomplete claim', async () => {
    const phone = await startEdited(BAD_LINE_SQL);
    await recoverAll(phone);
    expect(phone.store.getState().activeClaims[0].lineItems).toEqual([activeClaim.lineItems[1]]);
  });

  test('clears the invalid optional date of an incomplete claim', async () => {
    const phone = await startEdited(BAD_HISTORY_SQL);
    await recoverAll(phone);
    expect((await readAllClaims(phone.repository))[1].filedAt).toBeNull();
  });

  test('takes a lost closing date from the last change', async () => {
    const phone = await startEdited("UPDATE claims SET closed_at = NULL WHERE status = 'paid'");
    await recoverAll(phone);
    expect((await readAllClaims(phone.repository))[1].closedAt).toBe(paidClaim.updatedAt);
  });

  test('gives a claim whose evidence is unreadable a new checklist', async () => {
    const phone = await startZeroed('evidence_items');
    await recoverAll(phone);
    const [{ evidenceItems }] = phone.store.getState().activeClaims;
    expect(evidenceItems.map(({ state }) => state)).toEqual(Array(7).fill('missing'));
  });

  test('logs that a claim is incomplete', async () => {
    const phone = await startZeroed('adjustments');
    await recoverAll(phone);
    expect(await readActivityDetails(phone.repository, paidClaim.id)).toContainEqual(
      expect.stringMatching(/^Recovered from a damaged file/),
    );
  });
});

test('Delete all data removes undo copies, cached backups and damaged files', async () => {
  const phone = await startEdited(BAD_LINE_SQL);
  await recoverAll(phone);
  await phone.restoreContent(await phone.createBackup());
  await phone.actions.deleteAllFiles();
  expect([...phone.backupFiles.bytesByUri.keys(), ...phone.directory.bytesByName.keys()]).toEqual([
    LIVE_NAME,
  ]);
});
