// The browser preview: the real app on real SQLite, with stand-ins for what needs a phone.
// docs/architecture.md lists the URL parameters.
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import App from '../App.js';
import { createDatabaseFiles } from '../src/database/databaseFiles.js';
import { createSqliteRepository } from '../src/database/sqliteRepository.js';
import { copyText } from '../src/device/clipboard.js';
import { hashText } from '../src/device/hashText.js';
import { getDecimalSeparator } from '../src/device/locale.js';
import { logError } from '../src/device/logError.js';
import { onboardingFlag } from '../src/device/onboardingFlag.js';
import { createBrowserBackupFiles } from './browserBackupFiles.js';
import { createBrowserDatabaseDirectory } from './browserDatabaseDirectory.js';
import BrowserDateDialog from './BrowserDateDialog.js';
import { exportFiles, shareText } from './browserSharing.js';
import { emulateFontScale } from './emulateFontScale.js';
import { injectFaults } from './injectFaults.js';
import { describeSample } from './samples/describeSample.js';

const parameters = new URLSearchParams(window.location.search);
const sample = parameters.has('sample') ? describeSample(parameters) : null;
const databaseFiles = createDatabaseFiles(createBrowserDatabaseDirectory(sample));

if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));

// The errors that `?damage=` causes are expected, and are marked as those of `?fail=` are.
function logDamageError(error) {
  const isInjected = error.code === 'corrupt';
  logError(isInjected ? new Error(`Injected fault: ${error.message}`, { cause: error }) : error);
}

const dependencies = injectFaults(parameters, {
  repository: createSqliteRepository(databaseFiles.openLiveDatabase),
  databaseFiles,
  backupFiles: createBrowserBackupFiles(sample?.name ?? 'own'),
  hashText,
  generateId: randomUUID,
  getCurrentTime: () => new Date(),
  decimalSeparator: getDecimalSeparator(),
  logError: parameters.has('damage') ? logDamageError : logError,
  onboardingFlag: sample ? { isSet: async () => true } : onboardingFlag,
  copyText,
  shareText,
  exportFiles,
  DateDialog: BrowserDateDialog,
  hideSplashScreen: () => {},
});

function PreviewApp() {
  return <App dependencies={dependencies} />;
}

registerRootComponent(PreviewApp);
