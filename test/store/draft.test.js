import { DRAFT_DEBOUNCE_MS } from '../../src/store/draftActions.js';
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

const waitForDebounce = () => jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS);

test('successive changes cause one write, of the last values', async () => {
  const writeDraft = jest.spyOn(repository, 'writeDraft');
  actions.scheduleDraftWrite({ carrier: 'N' });
  actions.scheduleDraftWrite({ carrier: 'No' });
  await waitForDebounce();
  expect(writeDraft.mock.calls).toEqual([[{ carrier: 'No' }]]);
});

test.each([
  ['createClaim', HEADER_FIELDS],
  ['discardDraft', undefined],
  ['deleteAllData', undefined],
])('%s cancels a pending write', async (name, argument) => {
  actions.scheduleDraftWrite({ carrier: 'N' });
  await actions[name](argument);
  await waitForDebounce();
  expect(await repository.readDraft()).toBeNull();
});

test('duplicating another claim keeps the draft', async () => {
  actions.scheduleDraftWrite({ carrier: 'N' });
  await waitForDebounce();
  await actions.duplicateClaim(claim.id);
  expect(await repository.readDraft()).toEqual({ carrier: 'N' });
});
