import { EMPTY_BACKUP_STATE } from '../../src/domain/backupReminder.js';
import { encodeBackup, parseBackup } from '../support/backupText.js';
import { buildTestClaim, HEADER_FIELDS, NOW } from '../support/builders.js';
import { BACKUP_2_BYTES } from '../support/fixtures.js';
import { LIVE_NAME, startPhone } from '../support/phone.js';

const LATER = '2027-01-12T15:00:00.000Z';
// More evidence rows than fit in one chunk.
const claims = Array.from({ length: 40 }, (_, index) =>
  buildTestClaim({ status: index % 2 ? 'paid' : 'draft' }),
);

let phone;
let actions;

const getBackupState = () => phone.store.getState().backupState;
const listFileNames = () => [
  ...phone.backupFiles.bytesByUri.keys(),
  ...phone.directory.bytesByName.keys(),
];

beforeEach(async () => {
  phone = await startPhone({ claims });
  actions = phone.actions;
});

test('the file follows the documented format', async () => {
  const content = (await phone.createBackup()).toString();
  expect(content).toBe(encodeBackup(parseBackup(content)));
});

test('the file holds the history without loading it', async () => {
  const { chunks } = parseBackup(await phone.createBackup());
  expect(chunks.find(({ table }) => table === 'claims').values).toHaveLength(claims.length);
});

test('the file does not hold the backup state', async () => {
  await actions.dismissBackupReminder();
  expect((await phone.createBackup()).includes('backup_state')).toBe(false);
});

test('a table that is added later is in the file', async () => {
  await phone
    .getDatabase()
    .execAsync('CREATE TABLE later (id PRIMARY KEY); INSERT INTO later VALUES (7)');
  const onChunk = jest.fn();
  await phone.repository.exportTables({ onStart: () => {}, onChunk });
  expect(onChunk).toHaveBeenLastCalledWith({ table: 'later', columns: ['id'], values: [[7]] });
});

test('a backup taken during edits is one snapshot', async () => {
  const expectedRecords = await phone.readRecords();
  const edits = [];
  const { uri } = await actions.prepareBackup(() => edits.push(actions.createClaim(HEADER_FIELDS)));
  await Promise.all(edits);
  const otherPhone = await startPhone();
  await otherPhone.restoreContent(phone.backupFiles.bytesByUri.get(uri));
  expect(await otherPhone.readRecords()).toEqual(expectedRecords);
});

test('progress rises to 1', async () => {
  const fractions = [];
  await actions.saveBackup('saved', (fraction) => fractions.push(fraction));
  expect([...fractions, 1]).toEqual([...fractions, 1].sort((left, right) => left - right));
});

describe('saving', () => {
  test('leaves only the saved file, named after the local time', async () => {
    await actions.saveBackup('saved');
    expect(listFileNames()).toEqual(['saved/dockslip-backup-2027-01-10-0941.jsonl', LIVE_NAME]);
  });

  test.each([0.1, 0.5, 0.9])('cancelled at %d leaves no file', async (limit) => {
    function cancelAtLimit(fraction) {
      if (fraction >= limit) throw new Error('Cancelled');
    }
    await expect(actions.saveBackup('saved', cancelAtLimit)).rejects.toThrow('Cancelled');
    expect(listFileNames()).toEqual([LIVE_NAME]);
  });

  test('removes a saved file that does not read back whole', async () => {
    const { bytesByUri } = phone.backupFiles;
    jest.spyOn(phone.backupFiles, 'saveFile').mockImplementation(async (uri) => {
      bytesByUri.set('saved/partial', bytesByUri.get(uri).subarray(0, 9000));
      return 'saved/partial';
    });
    await expect(actions.saveBackup('saved')).rejects.toMatchObject({ code: 'truncated' });
    expect(listFileNames()).toEqual([LIVE_NAME]);
  });

  test('removes a saved file that reads back as another backup', async () => {
    jest.spyOn(phone.backupFiles, 'saveFile').mockImplementation(async () => {
      phone.backupFiles.bytesByUri.set('saved/other', BACKUP_2_BYTES);
      return 'saved/other';
    });
    await expect(actions.saveBackup('saved')).rejects.toMatchObject({ code: 'modified' });
  });

  test('rejects as corrupt, with no file, if a record would not restore', async () => {
    await phone.getDatabase().execAsync("UPDATE claims SET filed_at = 'x' WHERE status = 'paid'");
    await expect(actions.saveBackup('saved')).rejects.toMatchObject({ code: 'corrupt' });
    expect(listFileNames()).toEqual([LIVE_NAME]);
  });
});

describe('the backup state', () => {
  test('is unchanged until a backup is recorded', async () => {
    await actions.prepareBackup();
    expect(getBackupState()).toEqual(EMPTY_BACKUP_STATE);
  });

  test('keeps a change made between the snapshot and its recording', async () => {
    const backup = await actions.prepareBackup();
    await actions.deleteClaim(claims[0].id);
    await actions.recordBackup(backup);
    expect(getBackupState().firstChangeAt).toBe(NOW);
  });

  describe('after a backup', () => {
    beforeEach(async () => {
      await actions.recordBackup(await actions.prepareBackup());
      phone.clock.now = new Date(LATER);
    });

    test.each([
      ['updateClaim', claims[0].id, { vendor: 'Moss' }],
      ['deleteClaim', claims[0].id, undefined],
      ['updateSettings', { currency: 'EUR' }, undefined],
    ])('stores the time of %s as the first change', async (name, ...args) => {
      await actions[name](...args);
      expect(await phone.repository.readBackupState()).toMatchObject({
        lastBackupAt: NOW,
        firstChangeAt: LATER,
      });
    });

    test('keeps the first change at a second one', async () => {
      await actions.updateSettings({ currency: 'EUR' });
      phone.clock.now = new Date('2027-02-01T15:00:00.000Z');
      await actions.updateSettings({ currency: 'CAD' });
      expect(getBackupState().firstChangeAt).toBe(LATER);
    });

    test('does not count a failed write as a change', async () => {
      phone.getDatabase().failStatement(1);
      await expect(actions.deleteClaim(claims[0].id)).rejects.toThrow();
      expect(getBackupState().firstChangeAt).toBeNull();
    });

    test('is reset by Delete all data', async () => {
      await actions.deleteAllData();
      expect(await phone.repository.readBackupState()).toBeNull();
    });
  });
});
