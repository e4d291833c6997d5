import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from './connection';

export function openDeviceDatabase(): Promise<SqlDatabase> {
  // On Android, a cached connection is destroyed when an earlier wrapper is garbage collected.
  return openDatabaseAsync('ginti.db', { useNewConnection: true });
}
