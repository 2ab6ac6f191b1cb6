import { UNSAVED_CLAIM_DEBOUNCE_MS } from '../../src/store/unsavedClaimActions.js';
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

const waitForDebounce = () => jest.advanceTimersByTimeAsync(UNSAVED_CLAIM_DEBOUNCE_MS);

test('successive changes cause one write, of the last values', async () => {
  const writeUnsavedClaim = jest.spyOn(repository, 'writeUnsavedClaim');
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  actions.scheduleUnsavedClaimWrite({ carrier: 'No' });
  await waitForDebounce();
  expect(writeUnsavedClaim.mock.calls).toEqual([[{ carrier: 'No' }]]);
});

test.each([
  ['createClaim', HEADER_FIELDS],
  ['discardUnsavedClaim', undefined],
  ['deleteAllData', undefined],
])('%s cancels a pending write', async (name, argument) => {
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  await actions[name](argument);
  await waitForDebounce();
  expect(await repository.readUnsavedClaim()).toBeNull();
});

test('duplicating another claim keeps the unsaved claim', async () => {
  actions.scheduleUnsavedClaimWrite({ carrier: 'N' });
  await waitForDebounce();
  await actions.duplicateClaim(claim.id);
  expect(await repository.readUnsavedClaim()).toEqual({ carrier: 'N' });
});
