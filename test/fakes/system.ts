import { randomBytes, randomUUID } from 'node:crypto';

import type { DeviceLocale, HapticEffect } from '../../src/types/services/system';

import { createFakeClock } from './clock';
import { createFakeFiles } from './files';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLifecycle } from './lifecycle';
import { createFakeSqlite } from './sqlite';

export type FakeSystem = ReturnType<typeof createFakeSystem>;

/** The fakes that other fakes build on. */
export function createFakeSystem(rootDirectory: string, time: string) {
  const lifecycle = createFakeLifecycle();
  const playedEffects: HapticEffect[] = [];
  const deviceLocale: DeviceLocale = {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    timeZone: 'Europe/London',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  return {
    clock: createFakeClock(time, () => lifecycle.getStatus() !== 'background'),
    files: createFakeFiles(rootDirectory),
    haptics: { playedEffects, play: (effect: HapticEffect) => void playedEffects.push(effect) },
    keyStorage: createFakeKeyValueStorage(),
    lifecycle,
    locale: { deviceLocale, getDeviceLocale: () => ({ ...deviceLocale }) },
    random: {
      getBytes: async (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
      createUuid: (): string => randomUUID(),
    },
    settingsStorage: createFakeKeyValueStorage(),
    sqlite: createFakeSqlite(),
  };
}
