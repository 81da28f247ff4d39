import type { UiLanguage } from '../constants/languages';
import { parseLocalDate } from '../domain/localDate';
import type { DeviceLocale } from '../types/services/system';
import type { LocalDate } from '../types/time';

const DATE_STYLES = {
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'long' },
  year: { year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  /** Thu 16 Sep */
  shortWeekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 16 September */
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 16 Sep 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thursday 16 September 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/**
 * For a pair without its own data, such as `de-US`, Hermes's default matcher on Android selects
 * the device's locale. This one drops the region and keeps the language.
 */
const MATCHER_OPTIONS = { localeMatcher: 'lookup' } as const;

export interface Formatters {
  /** The interface language with the device's region, such as `en-GB`. */
  locale: string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(timeMs: number): string;
  formatTimeOfDay(hour: number, minute: number): string;
  formatNumber(value: number): string;
}

export function createFormatters(
  language: UiLanguage,
  { regionCode, uses24HourClock }: Pick<DeviceLocale, 'regionCode' | 'uses24HourClock'>,
): Formatters {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  // Calendars and chapters are Gregorian months, also where the locale's default calendar differs.
  const dateLocale = `${locale}-u-ca-gregory`;
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormat = new Intl.NumberFormat(locale, MATCHER_OPTIONS);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    ...MATCHER_OPTIONS,
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  return {
    locale,
    formatDate(date, style) {
      dateFormats[style] ??= new Intl.DateTimeFormat(dateLocale, {
        ...MATCHER_OPTIONS,
        ...DATE_STYLES[style],
      });
      return dateFormats[style].format(parseLocalDate(date));
    },
    formatTime: (timeMs) => timeFormat.format(timeMs),
    formatTimeOfDay: (hour, minute) => timeFormat.format(new Date(2020, 0, 1, hour, minute)),
    formatNumber: (value) => numberFormat.format(value),
  };
}
