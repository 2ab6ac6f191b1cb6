import { randomUUID } from 'expo-crypto';
import { convertToCalendarDate } from '../../src/utils/calendarDate.js';
import { buildExtremeSample } from './extremeSample.js';
import { buildGeneratedSample } from './generatedSample.js';
import { buildTypicalSample } from './typicalSample.js';
import { writeSample } from './writeSample.js';

const NUMBER_OPTION_NAMES = ['seed', 'claimCount', 'activeCount', 'filedCount', 'linesPerClaim'];

const BUILDER_BY_NAME = {
  typical: (today) => buildTypicalSample(today, randomUUID),
  extreme: (today) => buildExtremeSample(today, randomUUID),
  large: (today, options) =>
    buildGeneratedSample(today, { claimCount: 10_000, seed: 0, ...options }),
};

const selectFirstClaim = (status) =>
  `(SELECT min(id) FROM claims WHERE status = '${status}' AND archived = 0)`;

// `?damage=` stores values that break the records' rules, which is how recovery is previewed.
const DAMAGE_SQL_BY_NAME = {
  board: `UPDATE claims SET due_date = 'damaged' WHERE id = ${selectFirstClaim('filed')};
    UPDATE line_items SET qty_received = qty_shipped + 1
    WHERE claim_id = ${selectFirstClaim('gathering')}`,
  history: `UPDATE claims SET filed_at = 'damaged' WHERE id = ${selectFirstClaim('paid')}`,
};

// `?backupAge=` is the number of days since a backup, after which the records changed.
const BACKUP_STATE_SQL = `INSERT INTO backup_state (id, last_backup_at, first_change_at)
  SELECT 1, time, time FROM (SELECT strftime('%Y-%m-%dT%H:%M:%fZ', 'now', ?) AS time)`;

/** Returns the `name` of the sample that the URL `parameters` ask for, and `fillDatabase`. */
export function describeSample(parameters) {
  const builderName = parameters.get('sample') || 'typical';
  const [damageName, backupAge] = [parameters.get('damage'), parameters.get('backupAge')];
  const options = { isVaried: parameters.has('varied') };
  for (const name of NUMBER_OPTION_NAMES) {
    if (parameters.has(name)) options[name] = Number(parameters.get(name));
  }

  async function fillDatabase(database) {
    const today = convertToCalendarDate(new Date());
    await writeSample(database, BUILDER_BY_NAME[builderName](today, options));
    if (damageName) await database.execAsync(DAMAGE_SQL_BY_NAME[damageName]);
    if (backupAge) await database.runAsync(BACKUP_STATE_SQL, [`-${backupAge} days`]);
  }

  return { name: JSON.stringify([builderName, options, damageName, backupAge]), fillDatabase };
}
