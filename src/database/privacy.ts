import type { SqlConnection } from '../types/services/storage';

import { getRow } from './rows';

const RECOVERY_OFFER_ENTRY_COUNT = 3;

export async function getLockOn(sql: SqlConnection): Promise<boolean> {
  const row = await getRow<{ lockOn: number }>(sql, 'SELECT lockOn FROM privacy');
  return row.lockOn === 1;
}

export async function saveLockOn(sql: SqlConnection, lockOn: boolean): Promise<void> {
  await sql.run('UPDATE privacy SET lockOn = ?', [Number(lockOn)]);
}

export async function shouldOfferRecoveryCode(sql: SqlConnection): Promise<boolean> {
  const rows = await sql.getAll(
    `SELECT 1 FROM privacy CROSS JOIN journalEntry
     WHERE NOT wasRecoveryCodeOffered AND deletedAt IS NULL LIMIT ${RECOVERY_OFFER_ENTRY_COUNT}`,
  );
  return rows.length === RECOVERY_OFFER_ENTRY_COUNT;
}

export async function markRecoveryCodeOffered(sql: SqlConnection): Promise<void> {
  await sql.run('UPDATE privacy SET wasRecoveryCodeOffered = 1');
}

export async function getLastBackupAt(sql: SqlConnection): Promise<number | null> {
  const row = await getRow<{ lastBackupAt: number | null }>(
    sql,
    'SELECT lastBackupAt FROM privacy',
  );
  return row.lastBackupAt;
}

export async function saveLastBackupAt(sql: SqlConnection, timeMs: number): Promise<void> {
  await sql.run('UPDATE privacy SET lastBackupAt = ?', [timeMs]);
}
