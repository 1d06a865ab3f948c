import type { Language } from '../common/common.schemas.js';
import { getTranslator, LOCALE_TAGS } from '../i18n/translator.js';
import { formatTrialName } from '../i18n/trial-name.js';
import { NOTICE_DEFINITIONS, type NoticeFormatter } from './notice-definitions.js';
import type { NoticeGroup, NoticeParams, NoticeType } from './notice-types.js';

export interface RenderedNotice {
  category: NoticeGroup;
  title: string;
  body: string;
  path: string;
}

function createFormatter(language: Language): NoticeFormatter {
  const t = getTranslator(language);
  const locale = LOCALE_TAGS[language];
  // Parameters hold wall-clock values. Parsing and formatting both in UTC leaves them unchanged.
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeStyle: 'short', timeZone: 'UTC' });
  const listFormat = new Intl.ListFormat(locale);
  return {
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatDateRange: (startDate, endDate) => dateFormat.formatRange(new Date(startDate), new Date(endDate)),
    formatDateTime: (localDateTime) => dateTimeFormat.format(new Date(`${localDateTime}Z`)),
    formatList: (items) => listFormat.format(items),
    formatRole: (role) => t(`notices.roles.${role}`),
    formatTrial: (trial) => formatTrialName(t, trial),
  };
}

const FORMATTERS: Record<Language, NoticeFormatter> = {
  en: createFormatter('en'),
  pt: createFormatter('pt'),
  es: createFormatter('es'),
};

/** Returns the text and the link of a notice, for both the list and the mail. */
export function renderNotice<Type extends NoticeType>(
  notice: { type: Type; params: NoticeParams[Type] },
  language: Language,
): RenderedNotice {
  const t = getTranslator(language);
  const { category, getPath, getTextValues } = NOTICE_DEFINITIONS[notice.type];
  const type: NoticeType = notice.type;
  const values: Record<string, unknown> = { ...notice.params, ...getTextValues?.(notice.params, FORMATTERS[language]) };
  return {
    category,
    title: t(`notices.types.${type}.title`, values),
    body: t(`notices.types.${type}.body`, values),
    path: getPath(notice.params),
  };
}
