import { remindersRestored, remindersSlice } from './reminders';

const EXPECTED_DEFAULTS = {
  morningOn: false,
  morningTime: '07:00',
  eveningOn: false,
  eveningTime: '21:00',
  hourlyOn: false,
  hourlyStart: 9,
  hourlyEnd: 20,
  chime: false,
};

function restoreSettings(payload: unknown) {
  const currentSettings = { ...EXPECTED_DEFAULTS, eveningOn: true };
  return remindersSlice.reducer(currentSettings, remindersRestored(payload));
}

test('a restore adopts the valid fields and drops unknown ones', () => {
  expect(restoreSettings({ morningOn: true, morningTime: '06:30', volume: 3 })).toEqual({
    ...EXPECTED_DEFAULTS,
    morningOn: true,
    morningTime: '06:30',
  });
});

test.each([
  { morningOn: 'yes' },
  { morningTime: '24:00' },
  { eveningTime: '21:00:30' },
  { hourlyStart: 9.5 },
  { hourlyEnd: 24 },
])('the invalid field %j alone falls back to its default', (invalidField) => {
  expect(restoreSettings({ ...invalidField, chime: true })).toEqual({
    ...EXPECTED_DEFAULTS,
    chime: true,
  });
});

test.each([null, undefined, 'text', 7])('the payload %j restores the defaults', (payload) => {
  expect(restoreSettings(payload)).toEqual(EXPECTED_DEFAULTS);
});
