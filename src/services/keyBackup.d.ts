import type { KeyBackup } from '../types/services/privacy';

/** Each platform has its own file, because each native module is linked on one platform only. */
export function createKeyBackup(): KeyBackup;
