import { buildLimitClaim } from '../../dev/samples/extremeSample.js';
import { SAMPLE_SETTINGS } from '../../dev/samples/typicalSample.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { buildTestClaim, generateTestId, listCarriers, NOW, TODAY } from '../support/builders.js';
import {
  openSqliteStorage,
  readActivityDetails,
  readAllClaims,
  writeClaims,
} from '../support/storage.js';

const UNSAVED_VALUES = { carrier: 'Nor\0', nextActionDate: null };

function buildEntry(claim, detail) {
  return { id: generateTestId(), claimId: claim.id, at: NOW, kind: 'edit', detail };
}

describe.each([
  ['the fake', async () => createFakeRepository()],
  ['SQLite', async () => (await openSqliteStorage()).repository],
])('%s', (_name, createRepository) => {
  const claim = buildTestClaim({ lines: [{ description: 'First' }, { description: 'Second' }] });
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
  });

  test.each([
    ['an ordinary claim', claim],
    ['a claim at every limit', buildLimitClaim(TODAY, generateTestId)],
    ['digits as text', buildTestClaim({ proNumber: '007', bolNumber: '10614141000004158' })],
    ['SQL as text', buildTestClaim({ carrier: "'); DROP TABLE claims; --", notes: 'ñ 📦 ?\n$1' })],
    ['true flags', buildTestClaim({ archived: true, lines: [{ resolved: true }] })],
  ])('returns %s unchanged', async (_description, storedClaim) => {
    await writeClaims(repository, [storedClaim]);
    expect(await readAllClaims(repository)).toEqual([storedClaim]);
  });

  test('applies added, changed and removed child rows', async () => {
    const [, secondLine] = claim.lineItems;
    const lineItems = [
      { ...secondLine, qtyRejected: 0 },
      { ...secondLine, id: 'a-new-line', sortOrder: 2 },
    ];
    const changedClaim = { ...claim, vendor: 'Moss', lineItems };
    await writeClaims(repository, [claim]);
    await repository.writeClaim({ previousClaim: claim, claim: changedClaim, activityEntries: [] });
    expect(await readAllClaims(repository)).toEqual([changedClaim]);
  });

  describe('with active and history claims', () => {
    const claims = [
      { carrier: 'Draft' },
      { carrier: 'Archived', archived: true },
      { carrier: 'Paid', status: 'paid' },
    ].map(buildTestClaim);
    beforeEach(() => writeClaims(repository, claims));

    test('reads the unarchived claims with the given statuses', async () => {
      expect(listCarriers(await repository.readActiveClaims(['draft']))).toEqual(['Draft']);
    });

    test.each([
      ['', 'Archived'],
      [claims[1].id, 'Paid'],
    ])('reads the history batch after %j', async (afterId, carrier) => {
      expect(
        listCarriers(await repository.readHistoryClaims(['draft'], { afterId, limit: 1 })),
      ).toEqual([carrier]);
    });

    test('reports that there is a history', async () => {
      expect(await repository.hasHistoryClaims(['draft'])).toBe(true);
    });
  });

  test('reports no history when every claim is active', async () => {
    await writeClaims(repository, [claim]);
    expect(await repository.hasHistoryClaims(['draft'])).toBe(false);
  });

  test('keeps activity with equal times in the order written', async () => {
    await repository.writeClaim({
      previousClaim: null,
      claim,
      activityEntries: [buildEntry(claim, 'b')],
    });
    await repository.writeActivity([buildEntry(claim, 'c'), buildEntry(claim, 'a')]);
    expect(await readActivityDetails(repository, claim.id)).toEqual(['b', 'c', 'a']);
  });

  test('deletes one claim with its activity', async () => {
    const otherClaim = buildTestClaim();
    await writeClaims(repository, [claim, otherClaim]);
    await repository.writeActivity([buildEntry(claim, 'a')]);
    await repository.deleteClaim(claim.id);
    expect(await readAllClaims(repository)).toEqual([otherClaim]);
    expect(await repository.readActivity(claim.id)).toEqual([]);
  });

  test('returns the latest settings', async () => {
    await repository.writeSettings({ ...SAMPLE_SETTINGS, currency: 'EUR' });
    await repository.writeSettings(SAMPLE_SETTINGS);
    expect(await repository.readSettings()).toEqual(SAMPLE_SETTINGS);
  });

  test.each([
    [false, UNSAVED_VALUES],
    [true, null],
  ])(
    'with shouldDeleteUnsavedClaim %s, the unsaved claim is %j',
    async (shouldDeleteUnsavedClaim, expected) => {
      await repository.writeUnsavedClaim(UNSAVED_VALUES);
      await repository.writeClaim({
        previousClaim: null,
        claim,
        activityEntries: [],
        shouldDeleteUnsavedClaim,
      });
      expect(await repository.readUnsavedClaim()).toEqual(expected);
    },
  );

  test('deleteAllData removes claims, settings and the unsaved claim', async () => {
    await writeClaims(repository, [claim]);
    await repository.writeSettings(SAMPLE_SETTINGS);
    await repository.writeUnsavedClaim(UNSAVED_VALUES);
    await repository.deleteAllData();
    expect([
      await readAllClaims(repository),
      await repository.readSettings(),
      await repository.readUnsavedClaim(),
    ]).toEqual([[], null, null]);
  });
});
