import type { TrialClass } from '../i18n/trial-name.js';
import type { MembershipRole } from '../memberships/membership.entity.js';

/** The groups of notices whose mail a user can mute. */
export const NOTICE_CATEGORIES = ['entries', 'events', 'competition', 'licenses', 'organisation', 'reminders'] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

/** Mail about the account's security cannot be muted. */
export const NOTICE_GROUPS = [...NOTICE_CATEGORIES, 'security'] as const;
export type NoticeGroup = (typeof NOTICE_GROUPS)[number];

interface EventSubject {
  eventId: string;
  eventTitle: string;
}

interface TrialSubject extends EventSubject {
  trialId: string;
  trial: TrialClass;
}

interface DogSubject {
  dogId: string;
  dogName: string;
}

interface LicenseSubject {
  /** One item per license that the action decided for this recipient. */
  dogs: DogSubject[];
  federationName: string;
}

interface AffiliationSubject {
  clubId: string;
  clubName: string;
  federationId: string;
  federationName: string;
}

/** The parameters of each notice type. They never hold a person's name, an email address or a microchip. */
export interface NoticeParams {
  entry_submitted: EventSubject & { dogName: string; trialCount: number; waitlistedCount: number };
  entries_accepted: EventSubject & { dogNames: string[]; entryCount: number };
  entries_rejected: EventSubject & { dogNames: string[]; entryCount: number; reason: string };
  entry_moved: TrialSubject & { dogName: string; isSizeChanged: boolean };
  organiser_message: EventSubject & { clubName: string; message: string };
  event_changed: EventSubject & { startDate: string; endDate: string; venue: string };
  trials_rescheduled: EventSubject & { date: string };
  event_cancelled: EventSubject & { reason: string };
  trial_cancelled: TrialSubject & { reason: string };
  start_lists_published: EventSubject;
  start_list_changed: TrialSubject;
  results_published: EventSubject;
  results_amended: EventSubject;
  runs_held: EventSubject & { areResultsAmended: boolean };
  license_approved: LicenseSubject;
  license_rejected: LicenseSubject & { reason: string };
  license_amended: LicenseSubject;
  license_revoked: LicenseSubject & { reason: string };
  invitation_received: { orgName: string; role: MembershipRole };
  role_changed: { orgName: string; role: MembershipRole };
  membership_removed: { orgName: string };
  affiliation_requested: AffiliationSubject;
  affiliation_approved: AffiliationSubject;
  affiliation_rejected: AffiliationSubject & { reason: string };
  affiliation_revoked: AffiliationSubject & { reason: string };
  sanction_revoked: EventSubject & { federationName: string; reason: string };
  sanction_restored: EventSubject & { federationName: string };
  entries_closing: EventSubject & { entryCloseLocal: string };
  vaccination_expiring: DogSubject & { validUntil: string };
  vaccination_expires_before_trial: DogSubject & EventSubject & { validUntil: string };
  license_season_ending: DogSubject & { federationName: string; seasonEndDate: string };
  passkey_added: object;
}

export type NoticeType = keyof NoticeParams;

export type NoticeContent = { [Type in NoticeType]: { type: Type; params: NoticeParams[Type] } }[NoticeType];

export type NewNotice = NoticeContent & {
  userId: string;
  /** A user receives at most one notice per key. */
  deduplicationKey?: string;
};
