// SCAFFOLD
import type { FakeSystem } from './system';

export function createFakePrinting(_system: FakeSystem) {
  return { handleProcessExit() {} };
}
