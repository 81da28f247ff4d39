import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

import type { RandomService } from '../types/services/system';

export const random: RandomService = {
  // The synchronous `getRandomBytes` can fall back to `Math.random` in development.
  getBytes: getRandomBytesAsync,
  createUuid: randomUUID,
};
