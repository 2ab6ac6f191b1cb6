import { render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import DateDialog from '../../src/device/DateDialog.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { createFakeFileDependencies } from '../fakes/fakeFiles.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { buildTestClaim, generateTestId } from './builders.js';
import { createPhoneDependencies } from './phone.js';
import { loadSqlJs } from './sqlJsDatabase.js';
import { readActivityDetails, readAllClaims, writeClaims } from './storage.js';
import { advanceTime, tapControls } from './user.js';

function createOnboardingFlag(isOnboarded) {
  let isFlagSet = isOnboarded;
  return {
    isSet: async () => isFlagSet,
    async setFlag() {
      isFlagSet = true;
    },
  };
}

/** Console output fails the test, so a caught programming error cannot pass as a storage failure. */
function failOnProgrammingError(error) {
  if (error instanceof TypeError || error instanceof ReferenceError) console.error(error);
}

/**
 * Renders the whole app. `claims` are passed to buildTestClaim, and other options replace
 * dependencies. Returns the dependencies, with readers of what is stored.
 */
export async function launchApp({ claims = [], settings, isOnboarded = true, ...overrides } = {}) {
  const dependencies = {
    repository: createFakeRepository(),
    ...createFakeFileDependencies(),
    generateId: generateTestId,
    getCurrentTime: () => new Date(),
    decimalSeparator: '.',
    logError: jest.fn(failOnProgrammingError),
    onboardingFlag: createOnboardingFlag(isOnboarded),
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => true),
    exportFiles: {
      appendText: jest.fn(async () => {}),
      createFile: jest.fn(async (fileName) => `file:///cache/${fileName}`),
      shareFile: jest.fn(async () => {}),
      removeFiles: jest.fn(async () => {}),
    },
    DateDialog,
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
  const { repository } = dependencies;
  await writeClaims(repository, claims.map(buildTestClaim));
  if (settings) await repository.writeSettings({ ...DEFAULT_SETTINGS, ...settings });

  async function renderApp() {
    render(<App dependencies={dependencies} />);
    await advanceTime();
  }
  await renderApp();

  const readClaim = async () => (await readAllClaims(repository)).at(-1);
  return {
    ...dependencies,
    readClaims: () => readAllClaims(repository),
    /** The most recently created claim. */
    readClaim,
    readActivity: async () => readActivityDetails(repository, (await readClaim()).id),
    getExportedText: () =>
      dependencies.exportFiles.appendText.mock.calls.map(([, text]) => text).join(''),
    async restartApp() {
      screen.unmount();
      await renderApp();
    },
  };
}

/** As launchApp, on real SQLite with all of its files. `fileBytes` is an existing database. */
export async function launchOnSqlite({ fileBytes, ...options } = {}) {
  // Compiling SQLite takes real time, which the fake clock would not wait for.
  await loadSqlJs();
  return launchApp({ ...createPhoneDependencies({ fileBytes }), ...options });
}

/** Launches the app with one claim, and opens its Claim Detail from the Claims tab. */
export async function launchClaimDetail(claimFields = {}, options = {}) {
  const app = await launchApp({ claims: [claimFields], ...options });
  await tapControls('Claims', /^(PRO|BOL) /);
  return app;
}
