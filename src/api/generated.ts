import { baseApi as api } from "./base-api";
export const addTagTypes = ["Users", "Auth", "ManagedEvents"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Users"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.profileChanges,
        }),
        invalidatesTags: ["Users"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/request`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["Auth"],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: ["Auth"],
      }),
      listClubEvents: build.query<
        ListClubEventsApiResponse,
        ListClubEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/managed-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            group: queryArg.group,
          },
        }),
        providesTags: ["ManagedEvents"],
      }),
      getManagedEvent: build.query<
        GetManagedEventApiResponse,
        GetManagedEventApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/management`,
        }),
        providesTags: ["ManagedEvents"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetProfileApiResponse = /** status 200  */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ Profile;
export type UpdateProfileApiArg = {
  profileChanges: ProfileChanges;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200  */ SessionGrant;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type ListClubEventsApiResponse = /** status 200  */ ClubEventPage;
export type ListClubEventsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  group: ClubEventGroup;
};
export type GetManagedEventApiResponse = /** status 200  */ ManagedEvent;
export type GetManagedEventApiArg = {
  id: string;
};
export type Language = "pt" | "en" | "es";
export type ThemePreference = "system" | "light" | "dark";
export type NoticeCategory =
  | "entries"
  | "events"
  | "competition"
  | "licenses"
  | "organisation"
  | "reminders";
export type OwnMembership = {
  id: string;
  orgId: string;
  orgType: "club" | "federation";
  orgName: string;
  role: "admin" | "staff" | "judge" | "officer";
};
export type Profile = {
  id: string;
  email: string;
  /** Null until profile setup is complete. */
  name: string | null;
  language: Language;
  theme: ThemePreference;
  country: string | null;
  mutedNoticeCategories: NoticeCategory[];
  /** Active memberships only. */
  memberships: OwnMembership[];
};
export type ProblemCode =
  | "UNAUTHENTICATED"
  | "FORBIDDEN"
  | "NOT_FOUND"
  | "CONFLICT"
  | "BODY_TOO_LARGE"
  | "RATE_LIMITED"
  | "INTERNAL_ERROR"
  | "SERVICE_UNAVAILABLE"
  | "VALIDATION_FAILED"
  | "FIELD_REQUIRED"
  | "FIELD_INVALID"
  | "TEXT_TOO_LONG"
  | "NUMBER_TOO_SMALL"
  | "NUMBER_TOO_LARGE"
  | "TOO_MANY_ITEMS"
  | "DATE_IN_FUTURE"
  | "EMAIL_INVALID"
  | "SIGN_IN_CODE_INVALID"
  | "SIGN_IN_CODE_EXPIRED"
  | "SIGN_IN_ATTEMPTS_EXCEEDED"
  | "MAIL_UNAVAILABLE"
  | "EVENT_VERSION_STALE"
  | "EVENT_ACTION_NOT_ALLOWED"
  | "EVENT_ENDS_BEFORE_START"
  | "EVENT_TOO_LONG"
  | "EVENT_FEDERATION_LOCKED"
  | "EVENT_CLUB_NOT_AFFILIATED"
  | "EVENT_HAS_NO_TRIALS"
  | "EVENT_DATES_EXCLUDE_TRIALS"
  | "EVENT_HAS_PUBLISHED_START_LIST"
  | "ENTRY_CLOSE_IN_PAST"
  | "ENTRY_CLOSE_AFTER_START"
  | "ENTRY_CLOSE_LOCKED"
  | "TRIAL_COUNT_EXCEEDED"
  | "TRIAL_SELECTION_STALE"
  | "TRIAL_ALREADY_EXISTS"
  | "TRIAL_DATE_OUTSIDE_EVENT"
  | "TRIAL_CLASS_LOCKED"
  | "TRIAL_HAS_ENTRIES"
  | "TRIAL_NOT_EDITABLE"
  | "TRIAL_MODEL_INVALID"
  | "TRIAL_JUDGE_NOT_MEMBER"
  | "TRIAL_LIMIT_BELOW_ACCEPTED"
  | "TRIAL_MCT_BELOW_SCT"
  | "TRIAL_START_TIMES_OUT_OF_ORDER"
  | "START_LIST_VERSION_STALE"
  | "START_LIST_NOT_GENERATED"
  | "START_LIST_ENTRIES_STILL_OPEN"
  | "START_LIST_HAS_RUNS";
export type Problem = {
  title: string;
  status: number;
  detail: string;
  code: ProblemCode;
  params: {
    [key: string]: string | number;
  };
  errors: {
    field: string;
    code: ProblemCode;
    params: {
      [key: string]: string | number;
    };
  }[];
};
export type ProfileChanges = {
  name?: string;
  language?: Language;
  theme?: ThemePreference;
  country?: string;
  mutedNoticeCategories?: NoticeCategory[];
};
export type CodeRequest = {
  email: string;
  language?: Language;
};
export type SessionGrant = {
  token: string;
};
export type CodeVerification = {
  email: string;
  language?: Language;
  code: string;
};
export type EventStatus =
  | "draft"
  | "published"
  | "entries_closed"
  | "running"
  | "finished"
  | "cancelled";
export type ClubEvent = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  status: EventStatus;
  entryClose: string;
  entryCloseLocal: string;
  trialCount: number;
  submittedCount: number;
  acceptedCount: number;
};
export type ClubEventPage = {
  items: ClubEvent[];
  nextCursor: string | null;
  groupCounts: {
    active: number;
    draft: number;
    finished: number;
    cancelled: number;
  };
};
export type ClubEventGroup = "active" | "draft" | "finished" | "cancelled";
export type EventAction =
  | "edit"
  | "delete"
  | "publish"
  | "close_entries"
  | "reopen_entries"
  | "order_starts"
  | "start"
  | "finish"
  | "cancel";
export type PublicationBlocker =
  | "EVENT_CLUB_NOT_AFFILIATED"
  | "EVENT_HAS_NO_TRIALS"
  | "ENTRY_CLOSE_IN_PAST"
  | "ENTRY_CLOSE_AFTER_START";
export type Discipline = "agility" | "jumping";
export type Level = 1 | 2 | 3;
export type SizeCategory = "S" | "M" | "I" | "L";
export type ManagedTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  modelId: string;
  ring: number;
  sequenceIndex: number;
  startTime: string | null;
  entryLimit: number | null;
  judgeUserId: string | null;
  judgeName: string | null;
  courseLengthM: number | null;
  sctSeconds: number | null;
  mctSeconds: number | null;
  startListVersion: number;
  startListPublished: boolean;
  resultsPublished: boolean;
  cancellationReason: string | null;
  entryCount: number;
  submittedCount: number;
  acceptedCount: number;
  runCount: number;
};
export type ManagedEvent = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  status: EventStatus;
  entryClose: string;
  entryCloseLocal: string;
  version: number;
  clubId: string;
  clubName: string;
  federationId: string;
  federationName: string;
  country: string;
  region: string;
  timeZone: string;
  description: string;
  contact: string;
  cancellationReason: string | null;
  sanctionRevocationReason: string | null;
  allowedActions: EventAction[];
  publicationBlockers: PublicationBlocker[];
  dogCount: number;
  handlerCount: number;
  trials: ManagedTrial[];
};
export const {
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRevokeSessionMutation,
  useListClubEventsQuery,
  useLazyListClubEventsQuery,
  useGetManagedEventQuery,
  useLazyGetManagedEventQuery,
} = injectedRtkApi;
