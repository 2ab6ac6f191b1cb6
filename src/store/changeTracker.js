const CHANGE_METHOD_NAMES = ['writeClaim', 'deleteClaim', 'writeSettings'];

/**
 * Returns a `repository` whose record writes also store the time of the first change since the last
 * backup, and `getChangeCount()`, which tells whether anything was written between two moments.
 */
export function createChangeTracker({ store, repository, getCurrentTime }) {
  let changeCount = 0;

  async function writeChange(methodName, change) {
    const { backupState } = store.getState();
    const isFirstChange = backupState.lastBackupAt !== null && backupState.firstChangeAt === null;
    const newState = isFirstChange
      ? { ...backupState, firstChangeAt: getCurrentTime().toISOString() }
      : null;
    await repository[methodName](change, newState);
    changeCount += 1;
    if (newState) store.setState({ backupState: newState });
  }

  const trackedRepository = Object.create(repository);
  for (const methodName of CHANGE_METHOD_NAMES) {
    trackedRepository[methodName] = (change) => writeChange(methodName, change);
  }
  return { repository: trackedRepository, getChangeCount: () => changeCount };
}
