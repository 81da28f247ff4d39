// SCAFFOLD
export function createFakeEditor() {
  return { handleProcessExit() {} };
}
