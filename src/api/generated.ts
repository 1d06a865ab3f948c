import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "Users",
  "Notices",
  "Auth",
  "Dogs",
  "HealthRecords",
  "Photos",
  "ManagedEvents",
] as const;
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
      listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
        query: (queryArg) => ({
          url: `/notices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            language: queryArg.language,
          },
        }),
        providesTags: ["Notices"],
      }),
      getUnreadNoticeCount: build.query<
        GetUnreadNoticeCountApiResponse,
        GetUnreadNoticeCountApiArg
      >({
        query: () => ({ url: `/notices/unread-count` }),
        providesTags: ["Notices"],
      }),
      markAllNoticesRead: build.mutation<
        MarkAllNoticesReadApiResponse,
        MarkAllNoticesReadApiArg
      >({
        query: () => ({ url: `/notices/read`, method: "POST" }),
        invalidatesTags: ["Notices"],
      }),
      markNoticeRead: build.mutation<
        MarkNoticeReadApiResponse,
        MarkNoticeReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notices/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["Notices"],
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
      listDogs: build.query<ListDogsApiResponse, ListDogsApiArg>({
        query: () => ({ url: `/dogs` }),
        providesTags: ["Dogs"],
      }),
      createDog: build.mutation<CreateDogApiResponse, CreateDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs`,
          method: "POST",
          body: queryArg.newDog,
        }),
        invalidatesTags: ["Dogs"],
      }),
      getDog: build.query<GetDogApiResponse, GetDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Dogs"],
      }),
      updateDog: build.mutation<UpdateDogApiResponse, UpdateDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.dogChanges,
        }),
        invalidatesTags: ["Dogs"],
      }),
      deleteDog: build.mutation<DeleteDogApiResponse, DeleteDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Dogs"],
      }),
      listHealthRecords: build.query<
        ListHealthRecordsApiResponse,
        ListHealthRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/health-records`,
        }),
        providesTags: ["HealthRecords"],
      }),
      createHealthRecord: build.mutation<
        CreateHealthRecordApiResponse,
        CreateHealthRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/health-records`,
          method: "POST",
          body: queryArg.healthRecordFields,
        }),
        invalidatesTags: ["HealthRecords"],
      }),
      updateHealthRecord: build.mutation<
        UpdateHealthRecordApiResponse,
        UpdateHealthRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/health-records/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.healthRecordFields,
        }),
        invalidatesTags: ["HealthRecords"],
      }),
      deleteHealthRecord: build.mutation<
        DeleteHealthRecordApiResponse,
        DeleteHealthRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/health-records/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["HealthRecords"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Photos"],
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
export type ListNoticesApiResponse = /** status 200  */ NoticePage;
export type ListNoticesApiArg = {
  cursor?: string;
  limit?: number;
  language: Language;
};
export type GetUnreadNoticeCountApiResponse =
  /** status 200  */ UnreadNoticeCount;
export type GetUnreadNoticeCountApiArg = void;
export type MarkAllNoticesReadApiResponse = unknown;
export type MarkAllNoticesReadApiArg = void;
export type MarkNoticeReadApiResponse = unknown;
export type MarkNoticeReadApiArg = {
  id: string;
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
export type ListDogsApiResponse = /** status 200  */ OwnDogList;
export type ListDogsApiArg = void;
export type CreateDogApiResponse = /** status 201  */ OwnDog;
export type CreateDogApiArg = {
  newDog: NewDog;
};
export type GetDogApiResponse = /** status 200  */ OwnDog;
export type GetDogApiArg = {
  id: string;
};
export type UpdateDogApiResponse = /** status 200  */ OwnDog;
export type UpdateDogApiArg = {
  id: string;
  dogChanges: DogChanges;
};
export type DeleteDogApiResponse = unknown;
export type DeleteDogApiArg = {
  id: string;
};
export type ListHealthRecordsApiResponse = /** status 200  */ HealthRecordList;
export type ListHealthRecordsApiArg = {
  id: string;
};
export type CreateHealthRecordApiResponse = /** status 201  */ DogHealthRecord;
export type CreateHealthRecordApiArg = {
  id: string;
  healthRecordFields: HealthRecordFields;
};
export type UpdateHealthRecordApiResponse = /** status 200  */ DogHealthRecord;
export type UpdateHealthRecordApiArg = {
  id: string;
  healthRecordFields: HealthRecordFields;
};
export type DeleteHealthRecordApiResponse = unknown;
export type DeleteHealthRecordApiArg = {
  id: string;
};
export type GetPhotoApiResponse = /** status 200  */ Blob;
export type GetPhotoApiArg = {
  id: string;
};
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
  | "MICROCHIP_INVALID"
  | "MICROCHIP_ALREADY_REGISTERED"
  | "MICROCHIP_LOCKED"
  | "SIZE_CATEGORY_LOCKED"
  | "DOG_HAS_FUTURE_ENTRIES"
  | "PHOTO_UNREADABLE"
  | "PHOTO_TOO_LARGE"
  | "PHOTO_TOO_MANY_PIXELS"
  | "VALID_UNTIL_BEFORE_DATE"
  | "LICENSE_SEASON_UNAVAILABLE"
  | "LICENSE_ALREADY_REQUESTED"
  | "LICENSE_ALREADY_DECIDED"
  | "LICENSE_NOT_APPROVED"
  | "LICENSE_NUMBER_IN_USE"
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
export type NoticeGroup =
  | "entries"
  | "events"
  | "competition"
  | "licenses"
  | "organisation"
  | "reminders"
  | "security";
export type Notice = {
  id: string;
  category: NoticeGroup;
  title: string;
  body: string;
  /** The app route of the notice's subject. */
  path: string;
  isRead: boolean;
  createdAt: string;
};
export type NoticePage = {
  items: Notice[];
  nextCursor: string | null;
};
export type UnreadNoticeCount = {
  count: number;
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
export type DogSex = "M" | "F";
export type SizeCategory = "S" | "M" | "I" | "L";
export type OwnDog = {
  id: string;
  name: string;
  breed: string;
  sex: DogSex;
  birthDate: string;
  microchip: string;
  heightCm: number;
  sizeCategory: SizeCategory;
  /** Relative to the API's base URL. */
  photoUrl: string | null;
  /** The latest end date of a vaccination; it may have passed. */
  vaccinationEndDate: string | null;
  /** The best status among the licenses that have not expired. */
  licenseStatus: "approved" | "pending" | "none";
  /** When true, the size category is locked and deletion is refused. */
  hasFutureEntries: boolean;
  isMicrochipLocked: boolean;
};
export type OwnDogList = {
  items: OwnDog[];
};
export type NewDog = {
  name: string;
  breed: string;
  sex: DogSex;
  birthDate: string;
  microchip: string;
  heightCm: number;
  sizeCategory: SizeCategory;
};
export type DogChanges = {
  name?: string;
  breed?: string;
  sex?: DogSex;
  birthDate?: string;
  microchip?: string;
  heightCm?: number;
  sizeCategory?: SizeCategory;
  shouldRemovePhoto?: boolean;
};
export type HealthRecordType = "vaccination" | "vet_check" | "other";
export type DogHealthRecord = {
  id: string;
  dogId: string;
  type: HealthRecordType;
  date: string;
  validUntil: string | null;
  /** validUntil, or the end of one year for a vaccination without it. */
  endDate: string | null;
  notes: string;
};
export type HealthRecordList = {
  items: DogHealthRecord[];
};
export type HealthRecordFields = {
  type: HealthRecordType;
  date: string;
  validUntil?: string | null;
  notes?: string;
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
  useListNoticesQuery,
  useLazyListNoticesQuery,
  useGetUnreadNoticeCountQuery,
  useLazyGetUnreadNoticeCountQuery,
  useMarkAllNoticesReadMutation,
  useMarkNoticeReadMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRevokeSessionMutation,
  useListDogsQuery,
  useLazyListDogsQuery,
  useCreateDogMutation,
  useGetDogQuery,
  useLazyGetDogQuery,
  useUpdateDogMutation,
  useDeleteDogMutation,
  useListHealthRecordsQuery,
  useLazyListHealthRecordsQuery,
  useCreateHealthRecordMutation,
  useUpdateHealthRecordMutation,
  useDeleteHealthRecordMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useListClubEventsQuery,
  useLazyListClubEventsQuery,
  useGetManagedEventQuery,
  useLazyGetManagedEventQuery,
} = injectedRtkApi;
