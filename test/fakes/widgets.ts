// SCAFFOLD
import type { FakeSystem } from './system';

export function createFakeWidgets(_system: FakeSystem) {
  return { handleProcessExit() {} };
}
