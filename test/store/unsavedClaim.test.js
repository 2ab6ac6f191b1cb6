import { UNSAVED_CLAIM_WRITE_DELAY_MS } from '../../src/store/unsavedClaimActions.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { buildTestClaim, HEADER_FIELDS } from '../support/builders.js';
import { startStore, writeClaims } from '../support/storage.js';

const claim = buildTestClaim();
let repository;
let actions;

beforeEach(async () => {
  jest.useFakeTimers();
  repository = createFakeRepository();
  await writeClaims(repository, [claim]);
  ({ actions } = await startStore(repository));
});

const waitForWrite = () => jest.advanceTimersByTimeAsync(UNSAVED_CLAIM_WRITE_DELAY_MS);

test('successive changes cause one write, of the last values', async () => {
  const writeUnsavedClaim = jest.spyOn(repository, 'writeUnsavedClaim');
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  actions.scheduleUnsavedClaimWrite({ carrier: 'No' });
  await waitForWrite();
  expect(writeUnsavedClaim.mock.calls).toEqual([[{ carrier: 'No' }]]);
});

test('a later change does not postpone the write', async () => {
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  await jest.advanceTimersByTimeAsync(UNSAVED_CLAIM_WRITE_DELAY_MS - 1);
  actions.scheduleUnsavedClaimWrite({ carrier: 'No' });
  await jest.advanceTimersByTimeAsync(1);
  expect(await repository.readUnsavedClaim()).toEqual({ carrier: 'No' });
});

test.each([
  ['createClaim', HEADER_FIELDS],
  ['discardUnsavedClaim', undefined],
  ['deleteAllData', undefined],
])('%s cancels a pending write', async (name, argument) => {
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  await actions[name](argument);
  await waitForWrite();
  expect(await repository.readUnsavedClaim()).toBeNull();
});

test('duplicating another claim keeps the unsaved claim', async () => {
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  await waitForWrite();
  await actions.duplicateClaim(claim.id);
  expect(await repository.readUnsavedClaim()).toEqual({ carrier: 'N' });
});
