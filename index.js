import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import App from './App.js';
import { createSqliteRepository } from './src/database/sqliteRepository.js';
import { copyText } from './src/device/clipboard.js';
import { openDatabase } from './src/device/database.js';
import DateDialog from './src/device/DateDialog.js';
import { exportFiles } from './src/device/exportFiles.js';
import { getDecimalSeparator } from './src/device/locale.js';
import { logError } from './src/device/logError.js';
import { onboardingFlag } from './src/device/onboardingFlag.js';
import { shareText } from './src/device/shareText.js';

SplashScreen.preventAutoHideAsync();

const dependencies = {
  repository: createSqliteRepository(openDatabase),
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
