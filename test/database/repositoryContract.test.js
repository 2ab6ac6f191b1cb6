import { buildLimitClaim } from '../../dev/samples/extremeSample.js';
import { SAMPLE_SETTINGS } from '../../dev/samples/typicalSample.js';
import { EMPTY_BACKUP_STATE } from '../../src/domain/backupReminder.js';
import { ACTIVE_STATUSES, isActive, STATUS_LABELS } from '../../src/domain/status.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { buildTestClaim, generateTestId, listCarriers, NOW, TODAY } from '../support/builders.js';
import { openSqliteStorage, readAllClaims, writeClaims } from '../support/storage.js';

const UNSAVED_VALUES = { carrier: 'Nor\0', nextActionDate: null };

const NEXT_ACTIONS = [
  {},
  { nextAction: '' },
  { nextAction: 'Appeal' },
  { nextActionDate: TODAY },
  { nextAction: 'Appeal', nextActionDate: TODAY },
];
const CLAIMS_IN_EVERY_STATE = Object.keys(STATUS_LABELS).flatMap((status) =>
  [false, true].flatMap((archived) =>
    NEXT_ACTIONS.map((fields) => buildTestClaim({ status, archived, ...fields })),
  ),
);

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

  test('applies added, changed and removed adjustments', async () => {
    const previousClaim = buildTestClaim({
      adjustments: [
        { label: 'Freight charges', amountMinor: 16_648 },
        { label: 'Salvage', amountMinor: -15_000 },
      ],
    });
    const [, salvage] = previousClaim.adjustments;
    const adjustments = [
      { ...salvage, amountMinor: -1 },
      { ...salvage, id: 'a-new-adjustment', sortOrder: 2 },
    ];
    const changedClaim = { ...previousClaim, adjustments };
    await writeClaims(repository, [previousClaim]);
    await repository.writeClaim({ previousClaim, claim: changedClaim, activityEntries: [] });
    expect(await readAllClaims(repository)).toEqual([changedClaim]);
  });

  describe('with a claim in every state', () => {
    beforeEach(() => writeClaims(repository, CLAIMS_IN_EVERY_STATE));

    test('the active claims are those of isActive', async () => {
      expect(await repository.readActiveClaims(ACTIVE_STATUSES)).toEqual(
        CLAIMS_IN_EVERY_STATE.filter(isActive),
      );
    });

    test('the history is all the others', async () => {
      expect(
        await repository.readHistoryClaims(ACTIVE_STATUSES, { afterId: '', limit: 1000 }),
      ).toEqual(CLAIMS_IN_EVERY_STATE.filter((storedClaim) => !isActive(storedClaim)));
    });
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

  test.each([
    ['writeClaim', { previousClaim: claim, claim, activityEntries: [] }],
    ['deleteClaim', claim.id],
    ['writeSettings', SAMPLE_SETTINGS],
  ])('%s stores the backup state that it is given', async (methodName, change) => {
    const backupState = { ...EMPTY_BACKUP_STATE, lastBackupAt: NOW };
    await repository[methodName](change, backupState);
    expect(await repository.readBackupState()).toEqual(backupState);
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
