import { randomUUID } from 'expo-crypto';
import { openDatabase } from '../../src/device/database.js';
import { convertToCalendarDate } from '../../src/utils/calendarDate.js';
import { buildExtremeSample } from './extremeSample.js';
import { buildGeneratedSample } from './generatedSample.js';
import { buildTypicalSample } from './typicalSample.js';
import { writeSample } from './writeSample.js';

const BUILDER_BY_NAME = {
  typical: (today) => buildTypicalSample(today, randomUUID),
  extreme: (today) => buildExtremeSample(today, randomUUID),
  large: (today, seed) => buildGeneratedSample(today, { claimCount: 10_000, seed }),
};

/** Each sample has its own database, which is filled once and keeps later edits. */
export async function openSampleDatabase(name, seed) {
  const database = await openDatabase(`sample-${name}.db`);
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  if (version === 0) {
    await writeSample(database, BUILDER_BY_NAME[name](convertToCalendarDate(new Date()), seed));
  }
  return database;
}
