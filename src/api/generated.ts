import { baseApi as api } from "./base-api";
export const addTagTypes = ["Users", "Auth"] as const;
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
  | "MAIL_UNAVAILABLE";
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
export const {
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRevokeSessionMutation,
} = injectedRtkApi;
