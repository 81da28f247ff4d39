import { getRow } from './rows';
import type { SqlConnection } from '../types/services/storage';

export async function getLockOn(sql: SqlConnection): Promise<boolean> {
  const row = await getRow<{ lockOn: number }>(sql, 'SELECT lockOn FROM privacy');
  return row.lockOn === 1;
}

export async function saveLockOn(sql: SqlConnection, lockOn: boolean): Promise<void> {
  await sql.run('UPDATE privacy SET lockOn = ?', [Number(lockOn)]);
}
