import { isRegionCode } from '@domain/regions';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pt } from 'date-fns/locale/pt';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Language } from '@/api/generated';
import { LOCALE_TAGS, toLanguage } from './languages';
import type { en } from './locales/en/resources';

type DatePattern = keyof typeof en.common.datePatterns;
type CountryCode = keyof typeof en.countries;

export interface Formatter {
  /**
   * Formats a calendar date, a wall-clock time (`yyyy-MM-ddTHH:mm`, shown unchanged) or an instant (shown in the
   * device's time zone). The patterns are in `common.datePatterns`.
   */
  date(value: string | Date, pattern?: DatePattern): string;
  /** Formats like `date`, with an upper-case first letter for headings. */
  dateHeading(value: string | Date, pattern: DatePattern): string;
  /** "13–14 Mar" when `short`; "Sat 27 – Sun 28 March" when `long`. */
  dateRange(startDate: string, endDate: string, length?: 'short' | 'long'): string;
  /** "in 2 days" or "5 minutes ago". */
  relativeTime(instant: string | Date, now: Date): string;
  /** Uses exactly `fractionDigits` decimals, or up to two when omitted. */
  number(value: number, fractionDigits?: number): string;
  ordinal(value: number): string;
  region(region: string): string;
  country(countryCode: string): string;
  compare(left: string, right: string): number;
}

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, pt };

function buildFormatter(t: TFunction, language: Language): Formatter {
  const locale = DATE_LOCALES[language];
  const collator = new Intl.Collator(LOCALE_TAGS[language], { sensitivity: 'base' });
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

  function formatDate(value: string | Date, pattern: DatePattern = 'medium'): string {
    return format(typeof value === 'string' ? parseISO(value) : value, t(`common.datePatterns.${pattern}`), { locale });
  }

  return {
    date: formatDate,
    dateHeading: (value, pattern) => formatDate(value, pattern).replace(/^./, (letter) => letter.toUpperCase()),
    dateRange(startDate, endDate, length = 'short') {
      const endPattern = length === 'short' ? 'dayMonth' : 'shortWeekdayDayMonth';
      const end = formatDate(endDate, endPattern);
      if (startDate === endDate) return end;
      if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return `${formatDate(startDate, endPattern)} – ${end}`;
      return length === 'short'
        ? `${formatDate(startDate, 'day')}–${end}`
        : `${formatDate(startDate, 'shortWeekdayDay')} – ${end}`;
    },
    relativeTime: (instant, now) =>
      formatDistanceStrict(instant, now, { locale, addSuffix: true, roundingMethod: 'trunc' }),
    number(value, fractionDigits) {
      // Constructing an Intl.NumberFormat is slow on Hermes, so each one is kept.
      const numberFormat =
        numberFormats.get(fractionDigits) ??
        new Intl.NumberFormat(LOCALE_TAGS[language], {
          minimumFractionDigits: fractionDigits ?? 0,
          maximumFractionDigits: fractionDigits ?? 2,
        });
      numberFormats.set(fractionDigits, numberFormat);
      return numberFormat.format(value);
    },
    ordinal: (value) => t('common.position', { count: value, ordinal: true }),
    region: (region) => (isRegionCode(region) ? t(`regions.${region}`) : region),
    country: (countryCode) => t(`countries.${countryCode as CountryCode}`, { defaultValue: countryCode }),
    compare: collator.compare,
  };
}

const formatters = new Map<Language, Formatter>();

/** Returns the formatter for the language of `t`. */
export function createFormatter(t: TFunction): Formatter {
  const language = toLanguage(t('common.languageCode'));
  const formatter = formatters.get(language) ?? buildFormatter(t, language);
  formatters.set(language, formatter);
  return formatter;
}
