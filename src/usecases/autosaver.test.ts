import { createAutosaver } from './autosaver';

jest.useFakeTimers();

/** Each save takes 3000 ms, longer than the autosave interval. */
function createSlowAutosaver() {
  const save = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 3000, 'result')));
  const onSaved = jest.fn();
  return { save, onSaved, ...createAutosaver({ save, onSaved, onFailed: jest.fn() }) };
}

test('flushChanges saves nothing without a change', async () => {
  const { flushChanges, save } = createSlowAutosaver();

  expect(await flushChanges()).toBe(true);
  expect(save).not.toHaveBeenCalled();
});

test('saves never overlap', async () => {
  const { markDirty, save } = createSlowAutosaver();
  markDirty();
  await jest.advanceTimersByTimeAsync(2000);
  markDirty();
  await jest.advanceTimersByTimeAsync(2999);

  expect(save).toHaveBeenCalledTimes(1);
});

test('a change during a save is saved afterwards', async () => {
  const { markDirty, onSaved } = createSlowAutosaver();
  markDirty();
  await jest.advanceTimersByTimeAsync(2000);
  markDirty();
  await jest.advanceTimersByTimeAsync(6000);

  expect(onSaved.mock.calls).toEqual([
    ['result', true],
    ['result', false],
  ]);
});
