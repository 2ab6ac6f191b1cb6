import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import App from './App.js';
import { createDatabaseFiles } from './src/database/databaseFiles.js';
import { createSqliteRepository } from './src/database/sqliteRepository.js';
import { backupFiles } from './src/device/backupFiles.js';
import { copyText } from './src/device/clipboard.js';
import { databaseDirectory } from './src/device/database.js';
import DateDialog from './src/device/DateDialog.js';
import { exportFiles } from './src/device/exportFiles.js';
import { hashText } from './src/device/hashText.js';
import { getDecimalSeparator } from './src/device/locale.js';
import { logError } from './src/device/logError.js';
import { onboardingFlag } from './src/device/onboardingFlag.js';
import { shareText } from './src/device/shareText.js';

SplashScreen.preventAutoHideAsync();

const databaseFiles = createDatabaseFiles(databaseDirectory);

const dependencies = {
  repository: createSqliteRepository(databaseFiles.openLiveDatabase),
  databaseFiles,
  backupFiles,
  hashText,
  generateId: randomUUID,
  getCurrentTime: () => new Date(),
  decimalSeparator: getDecimalSeparator(),
  logError,
  onboardingFlag,
  copyText,
  shareText,
  exportFiles,
  DateDialog,
  hideSplashScreen: SplashScreen.hide,
};

function PhoneApp() {
  return <App dependencies={dependencies} />;
}

registerRootComponent(PhoneApp);
