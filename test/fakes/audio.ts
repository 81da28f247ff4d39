// SCAFFOLD
import type { FakeSystem } from './system';

export function createFakeAudio(_system: FakeSystem) {
  return { handleProcessExit() {} };
}
