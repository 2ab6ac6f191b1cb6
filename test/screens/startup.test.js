import { createFakeRepository } from '../fakes/fakeRepository.js';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { expectNoText, expectText, getControl, tapControls } from '../support/user.js';

const createPendingPromise = () => new Promise(() => {});

function createFailingRepository(functionName, code) {
  const repository = createFakeRepository();
  jest
    .spyOn(repository, functionName)
    .mockRejectedValueOnce(Object.assign(new Error('disk I/O error'), { code }));
  return repository;
}

test('the first-launch note shows once', async () => {
  const app = await launchApp({ isOnboarded: false });
  await tapControls('Get Started');
  await app.restartApp();
  expectText('No claims yet');
});

test('a failing onboarding flag does not block the app', async () => {
  const rejectCall = () => Promise.reject(new Error('AsyncStorage is unavailable'));
  await launchApp({ onboardingFlag: { isSet: rejectCall, setFlag: rejectCall } });
  await tapControls('Get Started');
  expectText('No claims yet');
});

test('a failing onboarding flag is logged', async () => {
  const error = new Error('AsyncStorage is unavailable');
  const app = await launchApp({ onboardingFlag: { isSet: () => Promise.reject(error) } });
  expect(app.logError).toHaveBeenCalledWith(error);
});

test('the splash screen stays while the claims are being read', async () => {
  const app = await launchApp({
    repository: { ...createFakeRepository(), readActiveClaims: createPendingPromise },
  });
  expect(app.hideSplashScreen).not.toHaveBeenCalled();
});

test('the splash screen hides once the Board is ready', async () => {
  expect((await launchApp()).hideSplashScreen).toHaveBeenCalled();
});

test.each([
  [undefined, 'Couldn’t open your records'],
  ['corrupt', 'Some records can’t be read'],
  ['diskFull', 'The phone’s storage is full'],
  ['newerVersion', 'Update Dockslip'],
])('a start-up error with code %s shows "%s"', async (code, title) => {
  const app = await launchApp({ repository: createFailingRepository('readActiveClaims', code) });
  expectText(title);
  expect(app.hideSplashScreen).toHaveBeenCalled();
});

test('a start-up error of unknown cause leads to recovery', async () => {
  await launchApp({ repository: createFailingRepository('readActiveClaims') });
  await tapControls('Recover or Restore');
  expectText('Recover What Can Be Read');
});

test('Try Again opens the Board after a failed read', async () => {
  await launchApp({ claims: [{}], repository: createFailingRepository('readActiveClaims') });
  await tapControls('Try Again');
  expectText('Nearest deadline');
});

test('a failed activity read offers Try Again', async () => {
  await launchClaimDetail({}, { repository: createFailingRepository('readActivity') });
  expectText('Couldn’t read the activity.');
  await tapControls('Try Again');
  expectNoText('Couldn’t read the activity.');
});

describe('while the history is loading', () => {
  beforeEach(() =>
    launchApp({
      claims: [{}, { status: 'paid' }],
      repository: { ...createFakeRepository(), readHistoryClaims: createPendingPromise },
    }),
  );

  test('the Board shows', () => {
    expectText('Nearest deadline');
  });

  test('the list says that it is incomplete', async () => {
    await tapControls('Claims');
    expectText('This list is not complete yet.');
  });

  test('export is disabled', async () => {
    await tapControls('Claims', 'Export');
    expect(getControl('Export CSV')).toBeDisabled();
  });
});

test('after a failed history load, export waits for Try Again', async () => {
  await launchApp({
    claims: [{}, { status: 'paid' }],
    repository: createFailingRepository('readHistoryClaims'),
  });
  await tapControls('Claims', 'Export');
  expect(getControl('Export CSV')).toBeDisabled();
  await tapControls('Try Again');
  expect(getControl('Export CSV')).toBeEnabled();
});

describe('a render error', () => {
  const error = new Error('Injected render error');
  let app;

  function FailingDateDialog() {
    throw error;
  }

  beforeEach(async () => {
    // React reports the caught error to the console.
    console.error.mockImplementation(() => {});
    app = await launchApp({ claims: [{}], DateDialog: FailingDateDialog });
    await tapControls('New Claim', 'Delivery date');
  });

  test('leads back to the Board', async () => {
    await tapControls('Back to Board');
    expectText('Nearest deadline');
  });

  test('is logged', () => {
    expect(app.logError).toHaveBeenCalledWith(error);
  });
});
