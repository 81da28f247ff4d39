import { locale } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [
    { languageTag: 'es-US', regionCode: 'US' },
    { languageTag: 'en-US', regionCode: 'US' },
  ],
  getCalendars: () => [{ timeZone: 'America/Denver', uses24hourClock: false, firstWeekday: 1 }],
}));

test("the library's locale is translated, with Sunday as weekday 0", () => {
  expect(locale.getDeviceLocale()).toEqual({
    languageTags: ['es-US', 'en-US'],
    regionCode: 'US',
    timeZone: 'America/Denver',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});
