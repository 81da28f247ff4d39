import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from '../types/services/system';

export const locale: LocaleService = {
  getDeviceLocale() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      timeZone: calendar.timeZone,
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
