import { DEFAULT_TIMER_PREFERENCES, parseTimerPreferences } from './timerPreferences';

describe('parseTimerPreferences', () => {
  test.each([undefined, null, 'rain', [], {}])('returns the defaults for %j', (value) => {
    expect(parseTimerPreferences(value)).toEqual(DEFAULT_TIMER_PREFERENCES);
  });

  test('keeps valid fields, and drops invalid and unknown ones', () => {
    const value = {
      startBell: null,
      sound: 'rain',
      endBell: null,
      volume: 7,
      intervalMinutes: 0,
      extra: 1,
    };

    expect(parseTimerPreferences(value)).toEqual({
      ...DEFAULT_TIMER_PREFERENCES,
      startBell: null,
      sound: 'rain',
    });
  });
});
