import { buildTestClaim } from '../support/builders.js';
import { readActivityDetails, startSqliteStore } from '../support/storage.js';

async function logTwice(kind) {
  const claim = buildTestClaim();
  const { actions, repository } = await startSqliteStore([claim]);
  await actions.logActivity([claim.id], { kind, detail: 'First' });
  await actions.logActivity([claim.id], { kind, detail: 'Second' });
  return readActivityDetails(repository, claim.id);
}

test('a repeated export replaces its entry', async () => {
  expect(await logTwice('exported')).toEqual(['Second']);
});

test('a repeated copy of the packet keeps both entries', async () => {
  expect(await logTwice('packetCopied')).toEqual(['First', 'Second']);
});
