import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { generateTestId as mockGenerateId } from '../support/builders.js';
import { openSqlJsDatabase } from '../support/sqlJsDatabase.js';
import { advanceTime, fillFields, tapControls } from '../support/user.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => mockGenerateId() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('the registered app saves a first claim through the real adapters', async () => {
  const database = await openSqlJsDatabase();
  openDatabaseAsync.mockResolvedValue(database);
  jest.requireActual('../../index.js');
  const [PhoneApp] = registerRootComponent.mock.lastCall;
  render(<PhoneApp />);
  await advanceTime();

  await tapControls('Get Started', 'New Claim');
  await fillFields({ Carrier: 'Ridgeway', 'PRO number': '007' });
  await tapControls('Save Claim');
  expect(database.dumpTables().claims).toMatchObject([{ carrier: 'Ridgeway', pro_number: '007' }]);
});
