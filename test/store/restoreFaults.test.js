import { createDatabaseFiles } from '../../src/database/databaseFiles.js';
import { createFaultInjector } from '../support/faultInjector.js';
import { BACKUP_1_BYTES, VERSION_2_BYTES } from '../support/fixtures.js';
import { dumpRecords, LIVE_NAME, startPhone } from '../support/phone.js';
import { createSqlJsDirectory } from '../support/sqlJsDirectory.js';

async function startScenario() {
  const injector = createFaultInjector();
  const phone = await startPhone({ fileBytes: VERSION_2_BYTES, wrapDriver: injector.wrapDriver });
  return { ...phone, ...injector };
}

/** Calls `checkFault(phone, offset)` for each SQL statement and file call of `runFlow(phone)`. */
async function forEachCall(prepareFlow, runFlow, checkFault) {
  const startPrepared = async () => {
    const phone = await startScenario();
    return [phone, await prepareFlow(phone)];
  };
  const [firstPhone, firstInput] = await startPrepared();
  const callCount = await firstPhone.countCalls(() => runFlow(firstPhone, firstInput));
  expect(callCount).toBeGreaterThan(10);

  for (let offset = 0; offset < callCount; offset += 1) {
    const [phone, input] = await startPrepared();
    await checkFault(phone, offset, () => runFlow(phone, input));
    await phone.repository.closeDatabase();
  }
}

async function checkNothingChanges(phone, offset, runFlow) {
  const [initialTables, initialState] = [phone.getDatabase().dumpTables(), phone.store.getState()];
  phone.failCall(offset);
  await expect(runFlow()).rejects.toThrow('Injected fault');
  await phone.repository.readFormatVersion();
  expect({
    tables: phone.getDatabase().dumpTables(),
    isSameState: phone.store.getState() === initialState,
    keptFiles: await phone.actions.listKeptFiles(),
  }).toEqual({
    tables: initialTables,
    isSameState: true,
    keptFiles: { undoCopies: [], damagedFiles: [] },
  });
}

const inspectBackup = (phone) => phone.inspectContent(BACKUP_1_BYTES);
const restoreBackup = (phone, inspection) => phone.actions.restoreBackup(inspection);
const findRecords = (phone) => phone.actions.findRecoverableRecords();

function inspectWhileDamaged(phone) {
  phone.actions.openRecovery();
  return inspectBackup(phone);
}

test.each([
  ['an inspection', () => {}, inspectBackup],
  ['a restore', inspectBackup, restoreBackup],
  ['a restore over a damaged file', inspectWhileDamaged, restoreBackup],
  ['a search for readable records', () => {}, findRecords],
  ['keeping the recovered records', findRecords, (phone) => phone.actions.keepRecoveredRecords([])],
  ['starting with no claims', () => {}, (phone) => phone.actions.startWithNoClaims()],
])('a fault at any call of %s changes nothing', (_name, prepareFlow, runFlow) =>
  forEachCall(prepareFlow, runFlow, checkNothingChanges),
);

test('a kill at any call of a swap leaves the old records or the new ones', async () => {
  const referencePhone = await startScenario();
  const oldRecords = await referencePhone.readRecords();
  await referencePhone.restoreContent(BACKUP_1_BYTES);
  const newRecords = await referencePhone.readRecords();

  await forEachCall(inspectWhileDamaged, restoreBackup, async (phone, offset, runFlow) => {
    phone.killAtCall(offset);
    await expect(runFlow()).rejects.toThrow('Injected fault');
    const directory = createSqlJsDirectory(new Map(phone.directory.bytesByName));
    const database = await createDatabaseFiles(directory).openLiveDatabase();
    expect([oldRecords, newRecords]).toContainEqual(dumpRecords(database));
  });
});

test('the journal of a damaged file moves with it', async () => {
  const phone = await startScenario();
  phone.directory.bytesByName.set(`${LIVE_NAME}-journal`, Buffer.from('journal'));
  await phone.actions.startWithNoClaims();
  const [{ name }] = (await phone.actions.listKeptFiles()).damagedFiles;
  expect([...phone.directory.bytesByName.keys()].sort()).toEqual([
    name,
    `${name}-journal`,
    LIVE_NAME,
  ]);
});
