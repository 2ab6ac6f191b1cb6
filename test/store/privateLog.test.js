import * as fc from 'fast-check';
import { buildLogUpdate } from '../../src/domain/forms/logForm.js';
import { buildStatusDetails, FORM_STATUSES } from '../../src/domain/forms/statusForm.js';
import { buildFollowUpSections, buildPacketText } from '../../src/domain/packet.js';
import { formatDocument } from '../../src/domain/packetDocument.js';
import { buildSearchIndex, searchClaims } from '../../src/domain/search.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { buildTestClaim, NOW, TODAY } from '../support/builders.js';
import { buildExportText } from '../support/parseExport.js';
import { readActivityDetails, startStore, writeClaims } from '../support/storage.js';

const MARKER = 'zqprivate';

/** An entry is written through the status form of `status`, or through Log Update if that is null. */
const entries = fc.array(
  fc.record({
    status: fc.option(fc.constantFrom(...FORM_STATUSES)),
    noteText: fc.string({ unit: 'grapheme' }).map((text) => `${MARKER} ${text}`),
  }),
  { minLength: 1, maxLength: 6 },
);

async function writeEntries(entryList) {
  const repository = createFakeRepository();
  let claim = buildTestClaim({ notes: 'Torn wrap' });
  await writeClaims(repository, [claim]);
  const { actions } = await startStore(repository);

  for (const { status, noteText } of entryList) {
    const statusFields = { noteText, filedDate: TODAY, closedDate: TODAY };
    ({ claim } = status
      ? await actions.setStatus(claim.id, status, buildStatusDetails(claim, statusFields, NOW))
      : await actions.logUpdate(claim.id, buildLogUpdate({ noteText, noteDate: TODAY }, NOW)));
  }
  return { claim, details: await readActivityDetails(repository, claim.id) };
}

test.each([
  ['the packet', (claim) => buildPacketText(claim, DEFAULT_SETTINGS, TODAY)],
  [
    'the follow-up text',
    (claim) => formatDocument(buildFollowUpSections(claim, DEFAULT_SETTINGS, TODAY)),
  ],
  ['the claims CSV', (claim) => buildExportText('claims', [claim])],
  ['the line items CSV', (claim) => buildExportText('lineItems', [claim])],
  [
    'a search',
    (claim) => (searchClaims(buildSearchIndex([claim]), MARKER).length > 0 ? MARKER : ''),
  ],
])('no log entry reaches %s', (_name, buildOutput) =>
  fc.assert(
    fc.asyncProperty(entries, async (entryList) => {
      const { claim, details } = await writeEntries(entryList);
      expect(details.filter((detail) => detail.includes(MARKER))).toHaveLength(entryList.length);
      expect(buildOutput(claim)).not.toContain(MARKER);
    }),
    { seed: 11, numRuns: 50 },
  ),
);
