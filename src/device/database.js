import { openDatabaseAsync } from 'expo-sqlite';

/** Without `useNewConnection`, Android shares a cached handle that garbage collection can close. */
export function openDatabase(fileName = 'dockslip.db') {
  return openDatabaseAsync(fileName, { useNewConnection: true });
}
