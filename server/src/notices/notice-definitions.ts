import type { TrialClass } from '../i18n/trial-name.js';
import type { MembershipRole } from '../memberships/membership.entity.js';
import type { NoticeGroup, NoticeParams, NoticeType } from './notice-types.js';

/** Formats parameter values in the reader's language. */
export interface NoticeFormatter {
  formatDate: (date: string) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatDateTime: (localDateTime: string) => string;
  formatList: (items: string[]) => string;
  formatRole: (role: MembershipRole) => string;
  formatTrial: (trial: TrialClass) => string;
}

interface NoticeDefinition<Params> {
  category: NoticeGroup;
  /** Returns the app route that shows the notice's subject. */
  getPath: (params: Params) => string;
  /** Returns the i18next values, `count` and `context` included, that the text needs besides the parameters. */
  getTextValues?: (params: Params, formatter: NoticeFormatter) => Record<string, string | number | undefined>;
}

type Definition<Type extends NoticeType> = NoticeDefinition<NoticeParams[Type]>;

const getHomePath = (): string => '/';
const getEntriesPath = (): string => '/entries';
const getEventPath = ({ eventId }: { eventId: string }): string => `/events/${eventId}`;
const getEventDayPath = ({ eventId }: { eventId: string }): string => `/events/${eventId}/day`;
const getAffiliationPath = ({ clubId }: { clubId: string }): string => `/clubs/${clubId}/affiliation`;
const getHealthPath = ({ dogId }: { dogId: string }): string => `/dogs/${dogId}?tab=health`;
const getLicensesPath = ({ dogId }: { dogId: string }): string => `/dogs/${dogId}?tab=licenses`;

const ENTRY_DECISION: Definition<'entries_accepted'> = {
  category: 'entries',
  getPath: getEntriesPath,
  getTextValues: ({ dogNames, entryCount }, { formatList }) => ({ dogNames: formatList(dogNames), count: entryCount }),
};

const LICENSE_DECISION: Definition<'license_approved'> = {
  category: 'licenses',
  getPath: ({ dogs: [firstDog, ...otherDogs] }) =>
    firstDog && otherDogs.length === 0 ? getLicensesPath(firstDog) : '/dogs',
  getTextValues: ({ dogs }, { formatList }) => ({
    dogNames: formatList([...new Set(dogs.map((dog) => dog.dogName))]),
    count: dogs.length,
  }),
};

const ROLE_ASSIGNMENT: Definition<'role_changed'> = {
  category: 'organisation',
  getPath: getHomePath,
  getTextValues: ({ role }, { formatRole }) => ({ role: formatRole(role) }),
};

const VACCINATION_REMINDER: Definition<'vaccination_expiring'> = {
  category: 'reminders',
  getPath: getHealthPath,
  getTextValues: ({ validUntil }, { formatDate }) => ({ validUntil: formatDate(validUntil) }),
};

/** The text of each type is in `i18n/locales/<language>/notices.json`, under `types.<type>`. */
export const NOTICE_DEFINITIONS: { [Type in NoticeType]: Definition<Type> } = {
  entry_submitted: {
    category: 'entries',
    getPath: getEntriesPath,
    getTextValues: ({ trialCount, waitlistedCount }) => ({
      count: trialCount,
      context: waitlistedCount > 0 ? 'waitlisted' : undefined,
    }),
  },
  entries_accepted: ENTRY_DECISION,
  entries_rejected: ENTRY_DECISION,
  entry_moved: {
    category: 'entries',
    getPath: getEntriesPath,
    getTextValues: ({ trial, isSizeChanged }, { formatTrial }) => ({
      trialName: formatTrial(trial),
      context: isSizeChanged ? 'resized' : undefined,
    }),
  },
  organiser_message: { category: 'events', getPath: getEventPath },
  event_changed: {
    category: 'events',
    getPath: getEventPath,
    getTextValues: ({ startDate, endDate }, { formatDateRange }) => ({ dates: formatDateRange(startDate, endDate) }),
  },
  trials_rescheduled: {
    category: 'events',
    getPath: getEntriesPath,
    getTextValues: ({ date }, { formatDate }) => ({ date: formatDate(date) }),
  },
  event_cancelled: { category: 'events', getPath: getEventPath },
  trial_cancelled: {
    category: 'events',
    getPath: getEventPath,
    getTextValues: ({ trial }, { formatTrial }) => ({ trialName: formatTrial(trial) }),
  },
  start_lists_published: { category: 'competition', getPath: getEventDayPath },
  start_list_changed: {
    category: 'competition',
    getPath: ({ trialId }) => `/trials/${trialId}`,
    getTextValues: ({ trial }, { formatTrial }) => ({ trialName: formatTrial(trial) }),
  },
  results_published: { category: 'competition', getPath: getEventDayPath },
  results_amended: { category: 'competition', getPath: getEventDayPath },
  runs_held: {
    category: 'competition',
    getPath: ({ eventId }) => `/events/${eventId}/manage/results`,
    getTextValues: ({ areResultsAmended }) => ({ context: areResultsAmended ? 'amended' : undefined }),
  },
  license_approved: LICENSE_DECISION,
  license_rejected: LICENSE_DECISION,
  license_amended: LICENSE_DECISION,
  license_revoked: LICENSE_DECISION,
  invitation_received: ROLE_ASSIGNMENT,
  role_changed: ROLE_ASSIGNMENT,
  membership_removed: { category: 'organisation', getPath: getHomePath },
  affiliation_requested: { category: 'organisation', getPath: () => '/queue' },
  affiliation_approved: { category: 'organisation', getPath: getAffiliationPath },
  affiliation_rejected: { category: 'organisation', getPath: getAffiliationPath },
  affiliation_revoked: { category: 'organisation', getPath: getAffiliationPath },
  sanction_revoked: { category: 'organisation', getPath: getEventPath },
  sanction_restored: { category: 'organisation', getPath: getEventPath },
  entries_closing: {
    category: 'reminders',
    getPath: getEventPath,
    getTextValues: ({ entryCloseLocal }, { formatDateTime }) => ({ entryClose: formatDateTime(entryCloseLocal) }),
  },
  vaccination_expiring: VACCINATION_REMINDER,
  vaccination_expires_before_trial: VACCINATION_REMINDER,
  license_season_ending: {
    category: 'reminders',
    getPath: getLicensesPath,
    getTextValues: ({ seasonEndDate }, { formatDate }) => ({ seasonEndDate: formatDate(seasonEndDate) }),
  },
  passkey_added: { category: 'security', getPath: () => '/settings/passkeys' },
};
