import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '.';
import { LICENCE_BY_CATEGORY } from '../models/categories';
import { countDaysBetween, getStockholmDate, getStockholmTime, type Instant } from '../models/time';
import type { Category } from '../services/api/generated';

const DATE_PATTERNS = {
  /** Tuesday 12 January */
  long: 'EEEE d MMMM',
  /** Tue 12 Jan */
  short: 'EEE d MMM',
  /** Tue 12 Jan 2027 */
  shortWithYear: 'EEE d MMM yyyy',
  /** 12 January 2027 */
  withYear: 'd MMMM yyyy',
  /** January 2027 */
  monthWithYear: 'LLLL yyyy',
  /** Jan */
  month: 'LLL',
  /** 12 */
  day: 'd',
  /** Tue */
  weekday: 'EEE',
  /** T */
  weekdayInitial: 'EEEEE',
};

const KILOBYTE = { unit: 'kB', bytes: 1e3, maximumFractionDigits: 0 };
const LARGE_BYTE_UNITS = [
  { unit: 'GB', bytes: 1e9, maximumFractionDigits: 1 },
  { unit: 'MB', bytes: 1e6, maximumFractionDigits: 1 },
];

export interface Formatters {
  /** `date` is `YYYY-MM-DD`; use `getStockholmDate` for an instant. */
  formatDate: (date: string, style: keyof typeof DATE_PATTERNS) => string;
  /** Tue 12 Jan 09:30 */
  formatDateTime: (instant: Instant) => string;
  /** Today, tomorrow, yesterday or a short date. */
  formatRelativeDate: (date: string, today: string) => string;
  /** 1 h 30 min */
  formatMinutes: (minuteCount: number) => string;
  /** 1.25 in English, 1,25 in Swedish. */
  formatNumber: (value: number) => string;
  /** 340 kB, 12.5 MB or 2.1 GB, in the decimal units of the phone's settings. */
  formatBytes: (byteCount: number) => string;
  /** Car · Licence B */
  formatLicence: (category: Category) => string;
}

/** Swedish days and months are in lower case, so a text that begins with one needs this. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(language: string): Formatters {
  const t = i18n.getFixedT(language);
  const locale = language === 'sv' ? sv : enGB;
  const formatDate: Formatters['formatDate'] = (date, style) =>
    format(parseISO(date), DATE_PATTERNS[style], { locale });

  return {
    formatDate,

    formatDateTime: (instant) =>
      `${formatDate(getStockholmDate(instant), 'short')} ${getStockholmTime(instant)}`,

    formatRelativeDate(date, today) {
      switch (countDaysBetween(today, date)) {
        case -1:
          return t('common.yesterday');
        case 0:
          return t('common.today');
        case 1:
          return t('common.tomorrow');
        default:
          return capitalize(
            formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear'),
          );
      }
    },

    formatNumber: (value) => value.toLocaleString(locale.code),

    formatBytes(byteCount) {
      const { unit, bytes, maximumFractionDigits } =
        LARGE_BYTE_UNITS.find(({ bytes }) => byteCount >= bytes) ?? KILOBYTE;
      const amount = (byteCount / bytes).toLocaleString(locale.code, { maximumFractionDigits });
      return `${amount}\u00a0${unit}`;
    },

    formatLicence: (category) =>
      t('common.licence', {
        category: t(`common.categories.${category}`),
        code: LICENCE_BY_CATEGORY[category].code,
      }),

    formatMinutes(minuteCount) {
      const hours = Math.floor(minuteCount / 60);
      const minutes = minuteCount % 60;
      if (hours === 0) {
        return t('common.minutes', { minutes });
      }
      return minutes === 0
        ? t('common.hours', { hours })
        : t('common.hoursAndMinutes', { hours, minutes });
    },
  };
}
