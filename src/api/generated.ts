import { baseApi as api } from './base-api';
export const addTagTypes = [
  'Users',
  'Account',
  'Notices',
  'Memberships',
  'Auth',
  'Federations',
  'FederationCalendar',
  'CompetitionModels',
  'RankingDefinitions',
  'Clubs',
  'Affiliations',
  'Dogs',
  'HealthRecords',
  'Photos',
  'Licenses',
  'LicenseDecisions',
  'LicenseRegister',
  'ManagedEvents',
  'EventEditor',
  'Catalogue',
  'TrialEditor',
  'Entries',
  'StartLists',
  'Polled',
  'TrialResults',
  'EventResults',
  'Runs',
  'Judging',
  'Rankings',
  'EventLifecycle',
  'EntryReview',
  'Passkeys',
  'Dashboard',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Users'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.profileChanges,
        }),
        invalidatesTags: [],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: [],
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
        providesTags: ['Notices'],
      }),
      getUnreadNoticeCount: build.query<GetUnreadNoticeCountApiResponse, GetUnreadNoticeCountApiArg>({
        query: () => ({ url: `/notices/unread-count` }),
        providesTags: ['Notices'],
      }),
      markAllNoticesRead: build.mutation<MarkAllNoticesReadApiResponse, MarkAllNoticesReadApiArg>({
        query: () => ({ url: `/notices/read`, method: 'POST' }),
        invalidatesTags: [],
      }),
      markNoticeRead: build.mutation<MarkNoticeReadApiResponse, MarkNoticeReadApiArg>({
        query: (queryArg) => ({
          url: `/notices/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      listClubMembers: build.query<ListClubMembersApiResponse, ListClubMembersApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members`,
        }),
        providesTags: ['Memberships'],
      }),
      inviteClubMember: build.mutation<InviteClubMemberApiResponse, InviteClubMemberApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/invitations`,
          method: 'POST',
          body: queryArg.clubInvitationInput,
        }),
        invalidatesTags: [],
      }),
      listFederationOfficers: build.query<ListFederationOfficersApiResponse, ListFederationOfficersApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/officers`,
        }),
        providesTags: ['Memberships'],
      }),
      inviteOfficer: build.mutation<InviteOfficerApiResponse, InviteOfficerApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/invitations`,
          method: 'POST',
          body: queryArg.officerInvitationInput,
        }),
        invalidatesTags: [],
      }),
      changeMemberRole: build.mutation<ChangeMemberRoleApiResponse, ChangeMemberRoleApiArg>({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.roleChange,
        }),
        invalidatesTags: [],
      }),
      removeMembership: build.mutation<RemoveMembershipApiResponse, RemoveMembershipApiArg>({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      listOwnInvitations: build.query<ListOwnInvitationsApiResponse, ListOwnInvitationsApiArg>({
        query: () => ({ url: `/me/invitations` }),
        providesTags: ['Memberships'],
      }),
      acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
        query: (queryArg) => ({
          url: `/me/invitations/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      declineInvitation: build.mutation<DeclineInvitationApiResponse, DeclineInvitationApiArg>({
        query: (queryArg) => ({
          url: `/me/invitations/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/request`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: [],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: 'POST',
          body: queryArg.codeVerification,
        }),
        invalidatesTags: [],
      }),
      reauthenticateSession: build.mutation<ReauthenticateSessionApiResponse, ReauthenticateSessionApiArg>({
        query: (queryArg) => ({
          url: `/auth/session/reauthentication`,
          method: 'POST',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: [],
      }),
      revokeOtherSessions: build.mutation<RevokeOtherSessionsApiResponse, RevokeOtherSessionsApiArg>({
        query: () => ({ url: `/auth/other-sessions`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      listFederations: build.query<ListFederationsApiResponse, ListFederationsApiArg>({
        query: () => ({ url: `/federations` }),
        providesTags: ['Federations'],
      }),
      getFederation: build.query<GetFederationApiResponse, GetFederationApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Federations'],
      }),
      updateFederation: build.mutation<UpdateFederationApiResponse, UpdateFederationApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.federationChanges,
        }),
        invalidatesTags: [],
      }),
      getFederationSetup: build.query<GetFederationSetupApiResponse, GetFederationSetupApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/setup`,
        }),
        providesTags: ['Federations'],
      }),
      getFederationCalendar: build.query<GetFederationCalendarApiResponse, GetFederationCalendarApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/calendar`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['FederationCalendar'],
      }),
      revokeSanction: build.mutation<RevokeSanctionApiResponse, RevokeSanctionApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/sanction/revoke`,
          method: 'POST',
          body: queryArg.officerReason,
        }),
        invalidatesTags: [],
      }),
      restoreSanction: build.mutation<RestoreSanctionApiResponse, RestoreSanctionApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/sanction/restore`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      listCompetitionModels: build.query<ListCompetitionModelsApiResponse, ListCompetitionModelsApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/competition-models`,
        }),
        providesTags: ['CompetitionModels'],
      }),
      createCompetitionModel: build.mutation<CreateCompetitionModelApiResponse, CreateCompetitionModelApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/competition-models`,
          method: 'POST',
          body: queryArg.competitionModelInput,
        }),
        invalidatesTags: [],
      }),
      updateCompetitionModel: build.mutation<UpdateCompetitionModelApiResponse, UpdateCompetitionModelApiArg>({
        query: (queryArg) => ({
          url: `/competition-models/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.competitionModelUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteCompetitionModel: build.mutation<DeleteCompetitionModelApiResponse, DeleteCompetitionModelApiArg>({
        query: (queryArg) => ({
          url: `/competition-models/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      listRankingDefinitions: build.query<ListRankingDefinitionsApiResponse, ListRankingDefinitionsApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/ranking-definitions`,
        }),
        providesTags: ['RankingDefinitions'],
      }),
      saveRankingDefinition: build.mutation<SaveRankingDefinitionApiResponse, SaveRankingDefinitionApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/ranking-definitions/${encodeURIComponent(String(queryArg.season))}`,
          method: 'PUT',
          body: queryArg.rankingDefinitionUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteRankingDefinition: build.mutation<DeleteRankingDefinitionApiResponse, DeleteRankingDefinitionApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/ranking-definitions/${encodeURIComponent(String(queryArg.season))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      createClub: build.mutation<CreateClubApiResponse, CreateClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs`,
          method: 'POST',
          body: queryArg.clubInput,
        }),
        invalidatesTags: [],
      }),
      getClub: build.query<GetClubApiResponse, GetClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Clubs'],
      }),
      updateClub: build.mutation<UpdateClubApiResponse, UpdateClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.clubUpdate,
        }),
        invalidatesTags: [],
      }),
      getClubWorkspace: build.query<GetClubWorkspaceApiResponse, GetClubWorkspaceApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/workspace`,
        }),
        providesTags: ['Clubs'],
      }),
      requestAffiliation: build.mutation<RequestAffiliationApiResponse, RequestAffiliationApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/affiliation`,
          method: 'POST',
          body: queryArg.affiliationInput,
        }),
        invalidatesTags: [],
      }),
      withdrawAffiliation: build.mutation<WithdrawAffiliationApiResponse, WithdrawAffiliationApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/affiliation`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      listAffiliations: build.query<ListAffiliationsApiResponse, ListAffiliationsApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/affiliations`,
          params: {
            status: queryArg.status,
          },
        }),
        providesTags: ['Affiliations'],
      }),
      approveAffiliation: build.mutation<ApproveAffiliationApiResponse, ApproveAffiliationApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/affiliations/${encodeURIComponent(String(queryArg.clubId))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      rejectAffiliation: build.mutation<RejectAffiliationApiResponse, RejectAffiliationApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/affiliations/${encodeURIComponent(String(queryArg.clubId))}/reject`,
          method: 'POST',
          body: queryArg.officerReason,
        }),
        invalidatesTags: [],
      }),
      revokeAffiliation: build.mutation<RevokeAffiliationApiResponse, RevokeAffiliationApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/affiliations/${encodeURIComponent(String(queryArg.clubId))}/revoke`,
          method: 'POST',
          body: queryArg.officerReason,
        }),
        invalidatesTags: [],
      }),
      listDogs: build.query<ListDogsApiResponse, ListDogsApiArg>({
        query: () => ({ url: `/dogs` }),
        providesTags: ['Dogs'],
      }),
      createDog: build.mutation<CreateDogApiResponse, CreateDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs`,
          method: 'POST',
          body: queryArg.newDog,
        }),
        invalidatesTags: [],
      }),
      getDog: build.query<GetDogApiResponse, GetDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Dogs'],
      }),
      updateDog: build.mutation<UpdateDogApiResponse, UpdateDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.dogChanges,
        }),
        invalidatesTags: [],
      }),
      deleteDog: build.mutation<DeleteDogApiResponse, DeleteDogApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      listHealthRecords: build.query<ListHealthRecordsApiResponse, ListHealthRecordsApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/health-records`,
        }),
        providesTags: ['HealthRecords'],
      }),
      createHealthRecord: build.mutation<CreateHealthRecordApiResponse, CreateHealthRecordApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/health-records`,
          method: 'POST',
          body: queryArg.healthRecordFields,
        }),
        invalidatesTags: [],
      }),
      updateHealthRecord: build.mutation<UpdateHealthRecordApiResponse, UpdateHealthRecordApiArg>({
        query: (queryArg) => ({
          url: `/health-records/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.healthRecordUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteHealthRecord: build.mutation<DeleteHealthRecordApiResponse, DeleteHealthRecordApiArg>({
        query: (queryArg) => ({
          url: `/health-records/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Photos'],
      }),
      listDogLicenses: build.query<ListDogLicensesApiResponse, ListDogLicensesApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/licenses`,
        }),
        providesTags: ['Licenses'],
      }),
      requestLicense: build.mutation<RequestLicenseApiResponse, RequestLicenseApiArg>({
        query: (queryArg) => ({
          url: `/licenses`,
          method: 'POST',
          body: queryArg.licenseRequest,
        }),
        invalidatesTags: [],
      }),
      withdrawLicense: build.mutation<WithdrawLicenseApiResponse, WithdrawLicenseApiArg>({
        query: (queryArg) => ({
          url: `/licenses/${encodeURIComponent(String(queryArg.id))}/withdrawal`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      approveLicenses: build.mutation<ApproveLicensesApiResponse, ApproveLicensesApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/license-approvals`,
          method: 'POST',
          body: queryArg.licenseApproval,
        }),
        invalidatesTags: [],
      }),
      rejectLicenses: build.mutation<RejectLicensesApiResponse, RejectLicensesApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/license-rejections`,
          method: 'POST',
          body: queryArg.licenseRejection,
        }),
        invalidatesTags: [],
      }),
      amendLicense: build.mutation<AmendLicenseApiResponse, AmendLicenseApiArg>({
        query: (queryArg) => ({
          url: `/licenses/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.licenseAmendment,
        }),
        invalidatesTags: [],
      }),
      revokeLicense: build.mutation<RevokeLicenseApiResponse, RevokeLicenseApiArg>({
        query: (queryArg) => ({
          url: `/licenses/${encodeURIComponent(String(queryArg.id))}/revocation`,
          method: 'POST',
          body: queryArg.licenseRevocation,
        }),
        invalidatesTags: [],
      }),
      listFederationLicenses: build.query<ListFederationLicensesApiResponse, ListFederationLicensesApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/licenses`,
          params: {
            search: queryArg.search,
            status: queryArg.status,
            season: queryArg.season,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            order: queryArg.order,
          },
        }),
        providesTags: ['LicenseRegister'],
      }),
      exportFederationLicenses: build.query<ExportFederationLicensesApiResponse, ExportFederationLicensesApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/licenses/export`,
          params: {
            search: queryArg.search,
            status: queryArg.status,
            season: queryArg.season,
            language: queryArg.language,
          },
        }),
        providesTags: ['LicenseRegister'],
      }),
      listClubEvents: build.query<ListClubEventsApiResponse, ListClubEventsApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/managed-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            group: queryArg.group,
          },
        }),
        providesTags: ['ManagedEvents'],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/managed-events`,
          method: 'POST',
          body: queryArg.eventFields,
        }),
        invalidatesTags: [],
      }),
      getManagedEvent: build.query<GetManagedEventApiResponse, GetManagedEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/management`,
        }),
        providesTags: ['ManagedEvents'],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
        query: () => ({ url: `/time-zones` }),
        providesTags: ['EventEditor'],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Catalogue'],
      }),
      duplicateEvent: build.mutation<DuplicateEventApiResponse, DuplicateEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/duplicate`,
          method: 'POST',
          body: queryArg.eventDuplication,
        }),
        invalidatesTags: [],
      }),
      createTrials: build.mutation<CreateTrialsApiResponse, CreateTrialsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/trials`,
          method: 'POST',
          body: queryArg.trialBatch,
        }),
        invalidatesTags: [],
      }),
      updateTrials: build.mutation<UpdateTrialsApiResponse, UpdateTrialsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/trials`,
          method: 'PATCH',
          body: queryArg.trialsUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteTrials: build.mutation<DeleteTrialsApiResponse, DeleteTrialsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/trials/delete`,
          method: 'POST',
          body: queryArg.trialsDeletion,
        }),
        invalidatesTags: [],
      }),
      saveRingOrder: build.mutation<SaveRingOrderApiResponse, SaveRingOrderApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/ring-order`,
          method: 'PUT',
          body: queryArg.ringOrder,
        }),
        invalidatesTags: [],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            search: queryArg.search,
            federationId: queryArg.federationId,
            clubId: queryArg.clubId,
            region: queryArg.region,
            level: queryArg.level,
            entriesOpen: queryArg.entriesOpen,
            forMyDogs: queryArg.forMyDogs,
            following: queryArg.following,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['Catalogue'],
      }),
      listEventDays: build.query<ListEventDaysApiResponse, ListEventDaysApiArg>({
        query: (queryArg) => ({
          url: `/events/days`,
          params: {
            search: queryArg.search,
            federationId: queryArg.federationId,
            clubId: queryArg.clubId,
            region: queryArg.region,
            level: queryArg.level,
            entriesOpen: queryArg.entriesOpen,
            forMyDogs: queryArg.forMyDogs,
            following: queryArg.following,
            month: queryArg.month,
          },
        }),
        providesTags: ['Catalogue'],
      }),
      listEventRegions: build.query<ListEventRegionsApiResponse, ListEventRegionsApiArg>({
        query: () => ({ url: `/events/regions` }),
        providesTags: ['Catalogue'],
      }),
      exportEventCalendar: build.query<ExportEventCalendarApiResponse, ExportEventCalendarApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/icalendar`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['Catalogue'],
      }),
      followEvent: build.mutation<FollowEventApiResponse, FollowEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: 'PUT',
        }),
        invalidatesTags: [],
      }),
      unfollowEvent: build.mutation<UnfollowEventApiResponse, UnfollowEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      getEntryOptions: build.query<GetEntryOptionsApiResponse, GetEntryOptionsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entry-options`,
        }),
        providesTags: ['Entries'],
      }),
      submitEntries: build.mutation<SubmitEntriesApiResponse, SubmitEntriesApiArg>({
        query: (queryArg) => ({
          url: `/entries`,
          method: 'POST',
          body: queryArg.entrySubmission,
        }),
        invalidatesTags: [],
      }),
      listOwnEntries: build.query<ListOwnEntriesApiResponse, ListOwnEntriesApiArg>({
        query: (queryArg) => ({
          url: `/entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['Entries'],
      }),
      updateParticipant: build.mutation<UpdateParticipantApiResponse, UpdateParticipantApiArg>({
        query: (queryArg) => ({
          url: `/participants/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.participantChanges,
        }),
        invalidatesTags: [],
      }),
      listManagedStartLists: build.query<ListManagedStartListsApiResponse, ListManagedStartListsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/start-lists`,
          params: {
            trialId: queryArg.trialId,
          },
        }),
        providesTags: ['StartLists'],
      }),
      generateStartLists: build.mutation<GenerateStartListsApiResponse, GenerateStartListsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/start-lists/generate`,
          method: 'POST',
          body: queryArg.startListGeneration,
        }),
        invalidatesTags: [],
      }),
      publishStartLists: build.mutation<PublishStartListsApiResponse, PublishStartListsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/start-lists/publish`,
          method: 'POST',
          body: queryArg.startListPublication,
        }),
        invalidatesTags: [],
      }),
      getManagedStartList: build.query<GetManagedStartListApiResponse, GetManagedStartListApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/start-order`,
        }),
        providesTags: ['StartLists'],
      }),
      saveStartList: build.mutation<SaveStartListApiResponse, SaveStartListApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/start-order`,
          method: 'PUT',
          body: queryArg.startListOrder,
        }),
        invalidatesTags: [],
      }),
      getLiveStartList: build.query<GetLiveStartListApiResponse, GetLiveStartListApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/startlist`,
        }),
        providesTags: ['Polled'],
      }),
      getTrialResults: build.query<GetTrialResultsApiResponse, GetTrialResultsApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/results`,
        }),
        providesTags: ['Polled'],
      }),
      getTrialOverview: build.query<GetTrialOverviewApiResponse, GetTrialOverviewApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/overview`,
        }),
        providesTags: ['TrialResults'],
      }),
      exportTrialResults: build.query<ExportTrialResultsApiResponse, ExportTrialResultsApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/results/export`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['TrialResults'],
      }),
      getCombinedResults: build.query<GetCombinedResultsApiResponse, GetCombinedResultsApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/combined-results`,
        }),
        providesTags: ['TrialResults'],
      }),
      exportCombinedResults: build.query<ExportCombinedResultsApiResponse, ExportCombinedResultsApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/combined-results/export`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['TrialResults'],
      }),
      getEventDay: build.query<GetEventDayApiResponse, GetEventDayApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/day`,
        }),
        providesTags: ['EventResults'],
      }),
      getResultsOverview: build.query<GetResultsOverviewApiResponse, GetResultsOverviewApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/results`,
        }),
        providesTags: ['EventResults'],
      }),
      exportEventResults: build.query<ExportEventResultsApiResponse, ExportEventResultsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/results/export`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['EventResults'],
      }),
      publishResults: build.mutation<PublishResultsApiResponse, PublishResultsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/results/publish`,
          method: 'POST',
          body: queryArg.resultsPublication,
        }),
        invalidatesTags: [],
      }),
      syncRuns: build.mutation<SyncRunsApiResponse, SyncRunsApiArg>({
        query: (queryArg) => ({
          url: `/runs/sync`,
          method: 'POST',
          body: queryArg.syncBatch,
        }),
        invalidatesTags: ['Runs'],
      }),
      getRunLog: build.query<GetRunLogApiResponse, GetRunLogApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/run-log`,
        }),
        providesTags: ['Runs'],
      }),
      decideHeldRun: build.mutation<DecideHeldRunApiResponse, DecideHeldRunApiArg>({
        query: (queryArg) => ({
          url: `/held-runs/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: 'POST',
          body: queryArg.heldRunDecision,
        }),
        invalidatesTags: [],
      }),
      listJudgingTrials: build.query<ListJudgingTrialsApiResponse, ListJudgingTrialsApiArg>({
        query: () => ({ url: `/judging/trials` }),
        providesTags: ['Judging'],
      }),
      getJudgingTrial: build.query<GetJudgingTrialApiResponse, GetJudgingTrialApiArg>({
        query: (queryArg) => ({
          url: `/judging/trials/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Judging'],
      }),
      setOpenEntry: build.mutation<SetOpenEntryApiResponse, SetOpenEntryApiArg>({
        query: (queryArg) => ({
          url: `/judging/trials/${encodeURIComponent(String(queryArg.id))}/open-entry`,
          method: 'PUT',
          body: queryArg.openEntry,
        }),
        invalidatesTags: [],
      }),
      listRankingClasses: build.query<ListRankingClassesApiResponse, ListRankingClassesApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/ranking-classes`,
        }),
        providesTags: ['Rankings'],
      }),
      getRanking: build.query<GetRankingApiResponse, GetRankingApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/ranking`,
          params: {
            season: queryArg.season,
            level: queryArg.level,
            sizeCategory: queryArg.sizeCategory,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Rankings'],
      }),
      listRankingResults: build.query<ListRankingResultsApiResponse, ListRankingResultsApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/ranking/dogs/${encodeURIComponent(String(queryArg.dogId))}`,
          params: {
            season: queryArg.season,
            level: queryArg.level,
            sizeCategory: queryArg.sizeCategory,
          },
        }),
        providesTags: ['Rankings'],
      }),
      listDogHistory: build.query<ListDogHistoryApiResponse, ListDogHistoryApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Rankings'],
      }),
      getDogStatistics: build.query<GetDogStatisticsApiResponse, GetDogStatisticsApiArg>({
        query: (queryArg) => ({
          url: `/dogs/${encodeURIComponent(String(queryArg.id))}/statistics`,
        }),
        providesTags: ['Rankings'],
      }),
      publishEvent: build.mutation<PublishEventApiResponse, PublishEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/publish`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      closeEntries: build.mutation<CloseEntriesApiResponse, CloseEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/close-entries`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      reopenEntries: build.mutation<ReopenEntriesApiResponse, ReopenEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/reopen-entries`,
          method: 'POST',
          body: queryArg.entriesReopening,
        }),
        invalidatesTags: [],
      }),
      cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.cancellation,
        }),
        invalidatesTags: [],
      }),
      cancelTrial: build.mutation<CancelTrialApiResponse, CancelTrialApiArg>({
        query: (queryArg) => ({
          url: `/trials/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.cancellation,
        }),
        invalidatesTags: [],
      }),
      getEntryReview: build.query<GetEntryReviewApiResponse, GetEntryReviewApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries`,
        }),
        providesTags: ['EntryReview'],
      }),
      exportEntries: build.query<ExportEntriesApiResponse, ExportEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/export`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['EntryReview'],
      }),
      acceptEntries: build.mutation<AcceptEntriesApiResponse, AcceptEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/accept`,
          method: 'POST',
          body: queryArg.entrySelection,
        }),
        invalidatesTags: [],
      }),
      rejectEntries: build.mutation<RejectEntriesApiResponse, RejectEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/reject`,
          method: 'POST',
          body: queryArg.entryRejection,
        }),
        invalidatesTags: [],
      }),
      reinstateEntries: build.mutation<ReinstateEntriesApiResponse, ReinstateEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/reinstate`,
          method: 'POST',
          body: queryArg.entrySelection,
        }),
        invalidatesTags: [],
      }),
      moveEntries: build.mutation<MoveEntriesApiResponse, MoveEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/move`,
          method: 'POST',
          body: queryArg.entryMoves,
        }),
        invalidatesTags: [],
      }),
      withdrawEntries: build.mutation<WithdrawEntriesApiResponse, WithdrawEntriesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/withdraw`,
          method: 'POST',
          body: queryArg.entrySelection,
        }),
        invalidatesTags: [],
      }),
      sendOrganiserMessage: build.mutation<SendOrganiserMessageApiResponse, SendOrganiserMessageApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/entries/messages`,
          method: 'POST',
          body: queryArg.organiserMessage,
        }),
        invalidatesTags: [],
      }),
      createPasskeySignInOptions: build.mutation<
        CreatePasskeySignInOptionsApiResponse,
        CreatePasskeySignInOptionsApiArg
      >({
        query: () => ({ url: `/auth/passkey/options`, method: 'POST' }),
        invalidatesTags: [],
      }),
      verifyPasskey: build.mutation<VerifyPasskeyApiResponse, VerifyPasskeyApiArg>({
        query: (queryArg) => ({
          url: `/auth/passkey/verify`,
          method: 'POST',
          body: queryArg.passkeyAssertion,
        }),
        invalidatesTags: [],
      }),
      listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
        query: () => ({ url: `/me/passkeys` }),
        providesTags: ['Passkeys'],
      }),
      registerPasskey: build.mutation<RegisterPasskeyApiResponse, RegisterPasskeyApiArg>({
        query: (queryArg) => ({
          url: `/me/passkeys`,
          method: 'POST',
          body: queryArg.passkeyRegistration,
        }),
        invalidatesTags: [],
      }),
      createPasskeyRegistrationOptions: build.mutation<
        CreatePasskeyRegistrationOptionsApiResponse,
        CreatePasskeyRegistrationOptionsApiArg
      >({
        query: () => ({ url: `/me/passkeys/options`, method: 'POST' }),
        invalidatesTags: [],
      }),
      deletePasskey: build.mutation<DeletePasskeyApiResponse, DeletePasskeyApiArg>({
        query: (queryArg) => ({
          url: `/me/passkeys/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      exportAccountData: build.query<ExportAccountDataApiResponse, ExportAccountDataApiArg>({
        query: (queryArg) => ({
          url: `/me/export`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['Account'],
      }),
      checkAccountDeletion: build.query<CheckAccountDeletionApiResponse, CheckAccountDeletionApiArg>({
        query: () => ({ url: `/me/deletion-check` }),
        providesTags: ['Account'],
      }),
      getHandlerDashboard: build.query<GetHandlerDashboardApiResponse, GetHandlerDashboardApiArg>({
        query: () => ({ url: `/me/dashboard` }),
        providesTags: ['Dashboard'],
      }),
      listNextRuns: build.query<ListNextRunsApiResponse, ListNextRunsApiArg>({
        query: () => ({ url: `/me/next-runs` }),
        providesTags: ['Dashboard'],
      }),
      getClubDashboard: build.query<GetClubDashboardApiResponse, GetClubDashboardApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/dashboard`,
        }),
        providesTags: ['Dashboard'],
      }),
      getFederationDashboard: build.query<GetFederationDashboardApiResponse, GetFederationDashboardApiArg>({
        query: (queryArg) => ({
          url: `/federations/${encodeURIComponent(String(queryArg.id))}/dashboard`,
        }),
        providesTags: ['Dashboard'],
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
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListNoticesApiResponse = /** status 200  */ NoticePage;
export type ListNoticesApiArg = {
  cursor?: string;
  limit?: number;
  language: Language;
};
export type GetUnreadNoticeCountApiResponse = /** status 200  */ UnreadNoticeCount;
export type GetUnreadNoticeCountApiArg = void;
export type MarkAllNoticesReadApiResponse = unknown;
export type MarkAllNoticesReadApiArg = void;
export type MarkNoticeReadApiResponse = unknown;
export type MarkNoticeReadApiArg = {
  id: string;
};
export type ListClubMembersApiResponse = /** status 200  */ MemberList;
export type ListClubMembersApiArg = {
  id: string;
};
export type InviteClubMemberApiResponse = unknown;
export type InviteClubMemberApiArg = {
  id: string;
  clubInvitationInput: ClubInvitationInput;
};
export type ListFederationOfficersApiResponse = /** status 200  */ MemberList;
export type ListFederationOfficersApiArg = {
  id: string;
};
export type InviteOfficerApiResponse = unknown;
export type InviteOfficerApiArg = {
  id: string;
  officerInvitationInput: OfficerInvitationInput;
};
export type ChangeMemberRoleApiResponse = unknown;
export type ChangeMemberRoleApiArg = {
  id: string;
  roleChange: RoleChange;
};
export type RemoveMembershipApiResponse = unknown;
export type RemoveMembershipApiArg = {
  id: string;
};
export type ListOwnInvitationsApiResponse = /** status 200  */ OwnInvitationList;
export type ListOwnInvitationsApiArg = void;
export type AcceptInvitationApiResponse = unknown;
export type AcceptInvitationApiArg = {
  id: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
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
export type ReauthenticateSessionApiResponse = unknown;
export type ReauthenticateSessionApiArg = {
  reauthentication: Reauthentication;
};
export type RevokeOtherSessionsApiResponse = unknown;
export type RevokeOtherSessionsApiArg = void;
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type ListFederationsApiResponse = /** status 200  */ FederationList;
export type ListFederationsApiArg = void;
export type GetFederationApiResponse = /** status 200  */ FederationProfile;
export type GetFederationApiArg = {
  id: string;
};
export type UpdateFederationApiResponse = /** status 200  */ FederationProfile;
export type UpdateFederationApiArg = {
  id: string;
  federationChanges: FederationChanges;
};
export type GetFederationSetupApiResponse = /** status 200  */ FederationSetup;
export type GetFederationSetupApiArg = {
  id: string;
};
export type GetFederationCalendarApiResponse = /** status 200  */ FederationCalendar;
export type GetFederationCalendarApiArg = {
  id: string;
  month: string;
};
export type RevokeSanctionApiResponse = unknown;
export type RevokeSanctionApiArg = {
  id: string;
  officerReason: OfficerReason;
};
export type RestoreSanctionApiResponse = unknown;
export type RestoreSanctionApiArg = {
  id: string;
};
export type ListCompetitionModelsApiResponse = /** status 200  */ CompetitionModelList;
export type ListCompetitionModelsApiArg = {
  id: string;
};
export type CreateCompetitionModelApiResponse = unknown;
export type CreateCompetitionModelApiArg = {
  id: string;
  competitionModelInput: CompetitionModelInput;
};
export type UpdateCompetitionModelApiResponse = unknown;
export type UpdateCompetitionModelApiArg = {
  id: string;
  competitionModelUpdate: CompetitionModelUpdate;
};
export type DeleteCompetitionModelApiResponse = unknown;
export type DeleteCompetitionModelApiArg = {
  id: string;
};
export type ListRankingDefinitionsApiResponse = /** status 200  */ RankingDefinitionList;
export type ListRankingDefinitionsApiArg = {
  id: string;
};
export type SaveRankingDefinitionApiResponse = unknown;
export type SaveRankingDefinitionApiArg = {
  id: string;
  season: number;
  rankingDefinitionUpdate: RankingDefinitionUpdate;
};
export type DeleteRankingDefinitionApiResponse = unknown;
export type DeleteRankingDefinitionApiArg = {
  id: string;
  season: number;
};
export type CreateClubApiResponse = /** status 201  */ ClubProfile;
export type CreateClubApiArg = {
  clubInput: ClubInput;
};
export type GetClubApiResponse = /** status 200  */ ClubProfile;
export type GetClubApiArg = {
  id: string;
};
export type UpdateClubApiResponse = /** status 200  */ ClubProfile;
export type UpdateClubApiArg = {
  id: string;
  clubUpdate: ClubUpdate;
};
export type GetClubWorkspaceApiResponse = /** status 200  */ ClubWorkspace;
export type GetClubWorkspaceApiArg = {
  id: string;
};
export type RequestAffiliationApiResponse = unknown;
export type RequestAffiliationApiArg = {
  id: string;
  affiliationInput: AffiliationInput;
};
export type WithdrawAffiliationApiResponse = unknown;
export type WithdrawAffiliationApiArg = {
  id: string;
};
export type ListAffiliationsApiResponse = /** status 200  */ ClubAffiliationList;
export type ListAffiliationsApiArg = {
  id: string;
  status: 'pending' | 'affiliated';
};
export type ApproveAffiliationApiResponse = unknown;
export type ApproveAffiliationApiArg = {
  id: string;
  clubId: string;
};
export type RejectAffiliationApiResponse = unknown;
export type RejectAffiliationApiArg = {
  id: string;
  clubId: string;
  officerReason: OfficerReason;
};
export type RevokeAffiliationApiResponse = unknown;
export type RevokeAffiliationApiArg = {
  id: string;
  clubId: string;
  officerReason: OfficerReason;
};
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
  healthRecordUpdate: HealthRecordUpdate;
};
export type DeleteHealthRecordApiResponse = unknown;
export type DeleteHealthRecordApiArg = {
  id: string;
};
export type GetPhotoApiResponse = /** status 200  */ Blob;
export type GetPhotoApiArg = {
  id: string;
};
export type ListDogLicensesApiResponse = /** status 200  */ OwnLicenseList;
export type ListDogLicensesApiArg = {
  id: string;
};
export type RequestLicenseApiResponse = /** status 201  */ OwnLicense;
export type RequestLicenseApiArg = {
  licenseRequest: LicenseRequest;
};
export type WithdrawLicenseApiResponse = unknown;
export type WithdrawLicenseApiArg = {
  id: string;
};
export type ApproveLicensesApiResponse = /** status 200  */ LicenseDecisionOutcome;
export type ApproveLicensesApiArg = {
  id: string;
  licenseApproval: LicenseApproval;
};
export type RejectLicensesApiResponse = /** status 200  */ LicenseDecisionOutcome;
export type RejectLicensesApiArg = {
  id: string;
  licenseRejection: LicenseRejection;
};
export type AmendLicenseApiResponse = unknown;
export type AmendLicenseApiArg = {
  id: string;
  licenseAmendment: LicenseAmendment;
};
export type RevokeLicenseApiResponse = unknown;
export type RevokeLicenseApiArg = {
  id: string;
  licenseRevocation: LicenseRevocation;
};
export type ListFederationLicensesApiResponse = /** status 200  */ RegisteredLicensePage;
export type ListFederationLicensesApiArg = {
  id: string;
  /** Matches the dog, the handler, the microchip and the license number. */
  search?: string;
  status?: 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'expired';
  season?: number;
  cursor?: string;
  limit?: number;
  /** By request time. */
  order?: 'oldest' | 'newest';
};
export type ExportFederationLicensesApiResponse = /** status 200  */ ExportedFile;
export type ExportFederationLicensesApiArg = {
  id: string;
  /** Matches the dog, the handler, the microchip and the license number. */
  search?: string;
  status?: 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'expired';
  season?: number;
  language: Language;
};
export type ListClubEventsApiResponse = /** status 200  */ ClubEventPage;
export type ListClubEventsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  group: ClubEventGroup;
};
export type CreateEventApiResponse = /** status 201  */ ManagedEvent;
export type CreateEventApiArg = {
  id: string;
  eventFields: EventFields;
};
export type GetManagedEventApiResponse = /** status 200  */ ManagedEvent;
export type GetManagedEventApiArg = {
  id: string;
};
export type ListTimeZonesApiResponse = /** status 200  */ TimeZoneList;
export type ListTimeZonesApiArg = void;
export type UpdateEventApiResponse = /** status 200  */ ManagedEvent;
export type UpdateEventApiArg = {
  id: string;
  eventUpdate: EventUpdate;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  id: string;
};
export type GetEventApiResponse = /** status 200  */ EventDetail;
export type GetEventApiArg = {
  id: string;
};
export type DuplicateEventApiResponse = /** status 201  */ ManagedEvent;
export type DuplicateEventApiArg = {
  id: string;
  eventDuplication: EventDuplication;
};
export type CreateTrialsApiResponse = /** status 200  */ ManagedEvent;
export type CreateTrialsApiArg = {
  id: string;
  trialBatch: TrialBatch;
};
export type UpdateTrialsApiResponse = /** status 200  */ ManagedEvent;
export type UpdateTrialsApiArg = {
  id: string;
  trialsUpdate: TrialsUpdate;
};
export type DeleteTrialsApiResponse = /** status 200  */ ManagedEvent;
export type DeleteTrialsApiArg = {
  id: string;
  trialsDeletion: TrialsDeletion;
};
export type SaveRingOrderApiResponse = /** status 200  */ ManagedEvent;
export type SaveRingOrderApiArg = {
  id: string;
  ringOrder: RingOrder;
};
export type ListEventsApiResponse = /** status 200  */ CatalogueEventPage;
export type ListEventsApiArg = {
  /** Every word must occur in the title, the venue or the club name. */
  search?: string;
  federationId?: string;
  clubId?: string;
  region?: string;
  level?: number;
  entriesOpen?: 'true' | 'false';
  /** Events with a trial that matches the size and license of one of the user's dogs. */
  forMyDogs?: 'true' | 'false';
  following?: 'true' | 'false';
  cursor?: string;
  limit?: number;
  /** Past events are listed latest first. Defaults to upcoming unless dateFrom or dateTo is set. */
  period?: 'upcoming' | 'past';
  /** Events that end on or after this date. */
  dateFrom?: string;
  /** Events that start on or before this date. */
  dateTo?: string;
};
export type ListEventDaysApiResponse = /** status 200  */ CatalogueDayList;
export type ListEventDaysApiArg = {
  /** Every word must occur in the title, the venue or the club name. */
  search?: string;
  federationId?: string;
  clubId?: string;
  region?: string;
  level?: number;
  entriesOpen?: 'true' | 'false';
  /** Events with a trial that matches the size and license of one of the user's dogs. */
  forMyDogs?: 'true' | 'false';
  following?: 'true' | 'false';
  /** `yyyy-MM` */
  month: string;
};
export type ListEventRegionsApiResponse = /** status 200  */ CatalogueRegionList;
export type ListEventRegionsApiArg = void;
export type ExportEventCalendarApiResponse = /** status 200  */ ExportedFile;
export type ExportEventCalendarApiArg = {
  id: string;
  language: Language;
};
export type FollowEventApiResponse = unknown;
export type FollowEventApiArg = {
  id: string;
};
export type UnfollowEventApiResponse = unknown;
export type UnfollowEventApiArg = {
  id: string;
};
export type GetEntryOptionsApiResponse = /** status 200  */ EntryOptions;
export type GetEntryOptionsApiArg = {
  id: string;
};
export type SubmitEntriesApiResponse = /** status 201  */ OwnParticipant;
export type SubmitEntriesApiArg = {
  entrySubmission: EntrySubmission;
};
export type ListOwnEntriesApiResponse = /** status 200  */ OwnEntriesPage;
export type ListOwnEntriesApiArg = {
  cursor?: string;
  limit?: number;
  period?: 'upcoming' | 'past';
};
export type UpdateParticipantApiResponse = unknown;
export type UpdateParticipantApiArg = {
  id: string;
  participantChanges: ParticipantChanges;
};
export type ListManagedStartListsApiResponse = /** status 200  */ ManagedStartLists;
export type ListManagedStartListsApiArg = {
  id: string;
  /** Limits the response to one trial's list. */
  trialId?: string;
};
export type GenerateStartListsApiResponse = unknown;
export type GenerateStartListsApiArg = {
  id: string;
  startListGeneration: StartListGeneration;
};
export type PublishStartListsApiResponse = unknown;
export type PublishStartListsApiArg = {
  id: string;
  startListPublication: StartListPublication;
};
export type GetManagedStartListApiResponse = /** status 200  */ ManagedStartList;
export type GetManagedStartListApiArg = {
  id: string;
};
export type SaveStartListApiResponse = /** status 200  */ ManagedStartList;
export type SaveStartListApiArg = {
  id: string;
  startListOrder: StartListOrder;
};
export type GetLiveStartListApiResponse = /** status 200  */ LiveStartList;
export type GetLiveStartListApiArg = {
  id: string;
};
export type GetTrialResultsApiResponse = /** status 200  */ TrialResults;
export type GetTrialResultsApiArg = {
  id: string;
};
export type GetTrialOverviewApiResponse = /** status 200  */ TrialOverview;
export type GetTrialOverviewApiArg = {
  id: string;
};
export type ExportTrialResultsApiResponse = /** status 200  */ ExportedFile;
export type ExportTrialResultsApiArg = {
  id: string;
  language: Language;
};
export type GetCombinedResultsApiResponse = /** status 200  */ CombinedResults;
export type GetCombinedResultsApiArg = {
  id: string;
};
export type ExportCombinedResultsApiResponse = /** status 200  */ ExportedFile;
export type ExportCombinedResultsApiArg = {
  id: string;
  language: Language;
};
export type GetEventDayApiResponse = /** status 200  */ EventDay;
export type GetEventDayApiArg = {
  id: string;
};
export type GetResultsOverviewApiResponse = /** status 200  */ ResultsOverview;
export type GetResultsOverviewApiArg = {
  id: string;
};
export type ExportEventResultsApiResponse = /** status 200  */ ExportedFile;
export type ExportEventResultsApiArg = {
  id: string;
  language: Language;
};
export type PublishResultsApiResponse = unknown;
export type PublishResultsApiArg = {
  id: string;
  resultsPublication: ResultsPublication;
};
export type SyncRunsApiResponse = /** status 200  */ SyncReceipt;
export type SyncRunsApiArg = {
  syncBatch: SyncBatch;
};
export type GetRunLogApiResponse = /** status 200  */ RunLog;
export type GetRunLogApiArg = {
  id: string;
};
export type DecideHeldRunApiResponse = unknown;
export type DecideHeldRunApiArg = {
  id: string;
  heldRunDecision: HeldRunDecision;
};
export type ListJudgingTrialsApiResponse = /** status 200  */ JudgingDownload;
export type ListJudgingTrialsApiArg = void;
export type GetJudgingTrialApiResponse = /** status 200  */ JudgingDownload;
export type GetJudgingTrialApiArg = {
  id: string;
};
export type SetOpenEntryApiResponse = unknown;
export type SetOpenEntryApiArg = {
  id: string;
  openEntry: OpenEntry;
};
export type ListRankingClassesApiResponse = /** status 200  */ RankingClassList;
export type ListRankingClassesApiArg = {
  id: string;
};
export type GetRankingApiResponse = /** status 200  */ RankingPage;
export type GetRankingApiArg = {
  id: string;
  season: number;
  level: number;
  sizeCategory: SizeCategory;
  cursor?: string;
  limit?: number;
};
export type ListRankingResultsApiResponse = /** status 200  */ RankingResultList;
export type ListRankingResultsApiArg = {
  id: string;
  dogId: string;
  season: number;
  level: number;
  sizeCategory: SizeCategory;
};
export type ListDogHistoryApiResponse = /** status 200  */ DogHistoryPage;
export type ListDogHistoryApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetDogStatisticsApiResponse = /** status 200  */ DogStatistics;
export type GetDogStatisticsApiArg = {
  id: string;
};
export type PublishEventApiResponse = unknown;
export type PublishEventApiArg = {
  id: string;
};
export type CloseEntriesApiResponse = unknown;
export type CloseEntriesApiArg = {
  id: string;
};
export type ReopenEntriesApiResponse = unknown;
export type ReopenEntriesApiArg = {
  id: string;
  entriesReopening: EntriesReopening;
};
export type CancelEventApiResponse = unknown;
export type CancelEventApiArg = {
  id: string;
  cancellation: Cancellation;
};
export type CancelTrialApiResponse = unknown;
export type CancelTrialApiArg = {
  id: string;
  cancellation: Cancellation;
};
export type GetEntryReviewApiResponse = /** status 200  */ EntryReview;
export type GetEntryReviewApiArg = {
  id: string;
};
export type ExportEntriesApiResponse = /** status 200  */ ExportedFile;
export type ExportEntriesApiArg = {
  id: string;
  language: Language;
};
export type AcceptEntriesApiResponse = /** status 200  */ EntryAcceptanceResult;
export type AcceptEntriesApiArg = {
  id: string;
  entrySelection: EntrySelection;
};
export type RejectEntriesApiResponse = unknown;
export type RejectEntriesApiArg = {
  id: string;
  entryRejection: EntryRejection;
};
export type ReinstateEntriesApiResponse = /** status 200  */ EntryAcceptanceResult;
export type ReinstateEntriesApiArg = {
  id: string;
  entrySelection: EntrySelection;
};
export type MoveEntriesApiResponse = unknown;
export type MoveEntriesApiArg = {
  id: string;
  entryMoves: EntryMoves;
};
export type WithdrawEntriesApiResponse = unknown;
export type WithdrawEntriesApiArg = {
  id: string;
  entrySelection: EntrySelection;
};
export type SendOrganiserMessageApiResponse = /** status 200  */ OrganiserMessageReceipt;
export type SendOrganiserMessageApiArg = {
  id: string;
  organiserMessage: OrganiserMessage;
};
export type CreatePasskeySignInOptionsApiResponse = /** status 200  */ PasskeyRequestOptions;
export type CreatePasskeySignInOptionsApiArg = void;
export type VerifyPasskeyApiResponse = /** status 200  */ SessionGrant;
export type VerifyPasskeyApiArg = {
  passkeyAssertion: PasskeyAssertion;
};
export type ListPasskeysApiResponse = /** status 200  */ PasskeyList;
export type ListPasskeysApiArg = void;
export type RegisterPasskeyApiResponse = unknown;
export type RegisterPasskeyApiArg = {
  passkeyRegistration: PasskeyRegistration;
};
export type CreatePasskeyRegistrationOptionsApiResponse = /** status 200  */ PasskeyCreationOptions;
export type CreatePasskeyRegistrationOptionsApiArg = void;
export type DeletePasskeyApiResponse = unknown;
export type DeletePasskeyApiArg = {
  id: string;
};
export type ExportAccountDataApiResponse = /** status 200  */ ExportedFile;
export type ExportAccountDataApiArg = {
  language: Language;
};
export type CheckAccountDeletionApiResponse = /** status 200  */ AccountDeletionCheck;
export type CheckAccountDeletionApiArg = void;
export type GetHandlerDashboardApiResponse = /** status 200  */ HandlerDashboard;
export type GetHandlerDashboardApiArg = void;
export type ListNextRunsApiResponse = /** status 200  */ NextRunList;
export type ListNextRunsApiArg = void;
export type GetClubDashboardApiResponse = /** status 200  */ ClubDashboard;
export type GetClubDashboardApiArg = {
  id: string;
};
export type GetFederationDashboardApiResponse = /** status 200  */ FederationDashboard;
export type GetFederationDashboardApiArg = {
  id: string;
};
export type Language = 'pt' | 'en' | 'es';
export type ThemePreference = 'system' | 'light' | 'dark';
export type NoticeCategory = 'entries' | 'events' | 'competition' | 'licenses' | 'organisation' | 'reminders';
export type OwnMembership = {
  id: string;
  orgId: string;
  orgType: 'club' | 'federation';
  orgName: string;
  role: 'admin' | 'staff' | 'judge' | 'officer';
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
  | 'UNAUTHENTICATED'
  | 'FORBIDDEN'
  | 'NOT_FOUND'
  | 'CONFLICT'
  | 'BASE_VALUES_STALE'
  | 'BODY_TOO_LARGE'
  | 'RATE_LIMITED'
  | 'INTERNAL_ERROR'
  | 'SERVICE_UNAVAILABLE'
  | 'VALIDATION_FAILED'
  | 'FIELD_REQUIRED'
  | 'FIELD_INVALID'
  | 'TEXT_TOO_LONG'
  | 'NUMBER_TOO_SMALL'
  | 'NUMBER_TOO_LARGE'
  | 'TOO_MANY_ITEMS'
  | 'DATE_IN_FUTURE'
  | 'EMAIL_INVALID'
  | 'SIGN_IN_CODE_INVALID'
  | 'SIGN_IN_CODE_EXPIRED'
  | 'SIGN_IN_ATTEMPTS_EXCEEDED'
  | 'MAIL_UNAVAILABLE'
  | 'RECENT_SIGN_IN_REQUIRED'
  | 'PASSKEY_REJECTED'
  | 'PASSKEY_UNKNOWN'
  | 'PASSKEY_ALREADY_REGISTERED'
  | 'ACCOUNT_IS_ONLY_ADMIN'
  | 'MICROCHIP_INVALID'
  | 'MICROCHIP_ALREADY_REGISTERED'
  | 'MICROCHIP_LOCKED'
  | 'SIZE_CATEGORY_LOCKED'
  | 'DOG_HAS_FUTURE_ENTRIES'
  | 'PHOTO_UNREADABLE'
  | 'PHOTO_TOO_LARGE'
  | 'PHOTO_TOO_MANY_PIXELS'
  | 'VALID_UNTIL_BEFORE_DATE'
  | 'LICENSE_SEASON_UNAVAILABLE'
  | 'LICENSE_ALREADY_REQUESTED'
  | 'LICENSE_ALREADY_DECIDED'
  | 'LICENSE_NOT_APPROVED'
  | 'LICENSE_NUMBER_IN_USE'
  | 'ALREADY_MEMBER'
  | 'ALREADY_INVITED'
  | 'LAST_CLUB_ADMIN'
  | 'LAST_FEDERATION_OFFICER'
  | 'OFFICER_ROLE_FIXED'
  | 'AFFILIATION_EXISTS'
  | 'AFFILIATION_ALREADY_DECIDED'
  | 'CLUB_HAS_UPCOMING_EVENTS'
  | 'SEASON_START_LOCKED'
  | 'COMPETITION_MODEL_LOCKED'
  | 'COMPETITION_MODEL_IN_USE'
  | 'LAST_COMPETITION_MODEL'
  | 'RANKING_SEASON_OUT_OF_RANGE'
  | 'FIRST_RANKING_DEFINITION'
  | 'SANCTION_ALREADY_DECIDED'
  | 'EVENT_VERSION_STALE'
  | 'EVENT_ACTION_NOT_ALLOWED'
  | 'EVENT_ENDS_BEFORE_START'
  | 'EVENT_TOO_LONG'
  | 'EVENT_FEDERATION_LOCKED'
  | 'EVENT_CLUB_NOT_AFFILIATED'
  | 'EVENT_HAS_NO_TRIALS'
  | 'EVENT_DATES_EXCLUDE_TRIALS'
  | 'EVENT_HAS_PUBLISHED_START_LIST'
  | 'ENTRY_CLOSE_IN_PAST'
  | 'ENTRY_CLOSE_AFTER_START'
  | 'ENTRY_CLOSE_LOCKED'
  | 'TRIAL_COUNT_EXCEEDED'
  | 'TRIAL_SELECTION_STALE'
  | 'TRIAL_ALREADY_EXISTS'
  | 'TRIAL_DATE_OUTSIDE_EVENT'
  | 'TRIAL_CLASS_LOCKED'
  | 'TRIAL_HAS_ENTRIES'
  | 'TRIAL_NOT_EDITABLE'
  | 'TRIAL_MODEL_INVALID'
  | 'TRIAL_JUDGE_NOT_MEMBER'
  | 'TRIAL_LIMIT_BELOW_ACCEPTED'
  | 'TRIAL_MCT_BELOW_SCT'
  | 'TRIAL_START_TIMES_OUT_OF_ORDER'
  | 'START_LIST_VERSION_STALE'
  | 'START_LIST_NOT_GENERATED'
  | 'START_LIST_ENTRIES_STILL_OPEN'
  | 'START_LIST_HAS_RUNS'
  | 'ENTRIES_CLOSED'
  | 'ENTRY_ALREADY_EXISTS'
  | 'ENTRY_REJECTED'
  | 'ENTRY_TRIAL_CANCELLED'
  | 'ENTRY_SIZE_MISMATCH'
  | 'ENTRY_VACCINATION_MISSING'
  | 'ENTRY_LICENSE_MISSING'
  | 'ENTRY_LICENSE_PENDING'
  | 'ENTRY_COUNT_EXCEEDED'
  | 'ENTRY_LIMIT_REACHED'
  | 'ENTRY_NOT_ACTIVE'
  | 'ENTRY_LOCKED'
  | 'ENTRY_EVENT_ENDED'
  | 'IN_HEAT_REQUIRES_FEMALE'
  | 'RUN_VALUES_INVALID'
  | 'RUN_TIME_REQUIRED'
  | 'RUN_CLOCK_INVALID'
  | 'RUN_ENTRY_UNKNOWN'
  | 'RUN_START_LIST_UNPUBLISHED'
  | 'COURSE_FIGURES_INVALID'
  | 'COURSE_FIGURES_LOCKED'
  | 'HELD_RUN_DECIDED'
  | 'HELD_RUN_TRIAL_CANCELLED'
  | 'HELD_RUN_TRIAL_FULL'
  | 'START_LIST_HIDDEN'
  | 'RESULTS_HIDDEN'
  | 'RESULTS_TRIAL_NOT_SCORABLE'
  | 'RESULTS_COURSE_TIMES_MISSING'
  | 'RESULTS_RUNS_MISSING';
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
export type NoticeGroup = 'entries' | 'events' | 'competition' | 'licenses' | 'organisation' | 'reminders' | 'security';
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
export type MembershipRole = 'admin' | 'staff' | 'judge' | 'officer';
export type Member = {
  /** The id of the membership. */
  id: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  name: string | null;
  /** Null unless the caller manages the members. */
  email: string | null;
  role: MembershipRole;
  status: 'invited' | 'active';
  createdAt: string;
};
export type MemberList = {
  items: Member[];
};
export type ClubInvitationInput = {
  email: string;
  role: 'admin' | 'staff' | 'judge';
};
export type OfficerInvitationInput = {
  email: string;
};
export type RoleChange = {
  role: 'admin' | 'staff' | 'judge';
};
export type OwnInvitation = {
  id: string;
  orgId: string;
  orgType: 'club' | 'federation';
  orgName: string;
  role: MembershipRole;
};
export type OwnInvitationList = {
  items: OwnInvitation[];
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
export type Reauthentication = {
  code: string;
};
export type LicenseRegime = 'official' | 'informative';
export type FederationProfile = {
  id: string;
  name: string;
  shortName: string;
  country: string;
  timeZone: string;
  licenseRegime: LicenseRegime;
  seasonStartMonth: number;
  currentSeason: number;
  description: string;
  contact: string;
};
export type FederationList = {
  items: FederationProfile[];
};
export type FederationChanges = {
  name?: string;
  shortName?: string;
  country?: string;
  timeZone?: string;
  licenseRegime?: 'official' | 'informative';
  seasonStartMonth?: number;
  description?: string;
  contact?: string;
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    name: string;
    shortName: string;
    country: string;
    timeZone: string;
    description: string;
    contact: string;
  };
};
export type FederationSetup = {
  id: string;
  name: string;
  shortName: string;
  country: string;
  timeZone: string;
  licenseRegime: LicenseRegime;
  seasonStartMonth: number;
  currentSeason: number;
  description: string;
  contact: string;
  isSeasonStartLocked: boolean;
  officerCount: number;
  affiliatedClubCount: number;
  competitionModelCount: number;
  /** In the current season. */
  approvedLicenseCount: number;
  pendingLicenseCount: number;
};
export type SanctionedEvent = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  region: string;
  clubName: string;
  isCancelled: boolean;
  sanctionRevocationReason: string | null;
  /** The other sanctioned events that share a day and the region with this one. */
  clashes: {
    title: string;
    startDate: string;
    endDate: string;
  }[];
};
export type FederationCalendar = {
  items: SanctionedEvent[];
};
export type OfficerReason = {
  reason: string;
};
export type CompetitionModelDetails = {
  name: string;
  faultPoints: number;
  refusalPoints: number;
  timeFaultPerSecond: number;
  maxRefusals: number;
  rankingRule: 'faults_then_time' | 'course_faults_then_time';
  id: string;
  /** A trial uses the model, so it cannot be deleted. */
  isInUse: boolean;
  /** A published start list uses the model, so only its name can change. */
  isLocked: boolean;
};
export type CompetitionModelList = {
  /** Oldest first. */
  items: CompetitionModelDetails[];
};
export type CompetitionModelInput = {
  name: string;
  faultPoints: number;
  refusalPoints: number;
  timeFaultPerSecond: number;
  maxRefusals: number;
  rankingRule: 'faults_then_time' | 'course_faults_then_time';
};
export type CompetitionModelUpdate = {
  name: string;
  faultPoints: number;
  refusalPoints: number;
  timeFaultPerSecond: number;
  maxRefusals: number;
  rankingRule: 'faults_then_time' | 'course_faults_then_time';
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    name: string;
    faultPoints: number;
    refusalPoints: number;
    timeFaultPerSecond: number;
    maxRefusals: number;
    rankingRule: 'faults_then_time' | 'course_faults_then_time';
  };
};
export type RankingDefinitionInput = {
  pointsByRank: number[];
  minimumQualification: 'excellent' | 'very_good' | 'good' | 'not_classified';
  cleanRunBonus: number;
  excellentRunBonus: number;
  bestResultCount: number | null;
};
export type SeasonRankingDefinition = {
  season: number;
  /** Null when the season has its own definition. */
  inheritedFromSeason: number | null;
  definition: RankingDefinitionInput;
};
export type RankingDefinitionList = {
  /** From the next season back to the first. */
  items: SeasonRankingDefinition[];
};
export type RankingDefinitionUpdate = {
  pointsByRank: number[];
  minimumQualification: 'excellent' | 'very_good' | 'good' | 'not_classified';
  cleanRunBonus: number;
  excellentRunBonus: number;
  bestResultCount: number | null;
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    pointsByRank: number[];
    minimumQualification: 'excellent' | 'very_good' | 'good' | 'not_classified';
    cleanRunBonus: number;
    excellentRunBonus: number;
    bestResultCount: number | null;
  };
};
export type ClubProfile = {
  id: string;
  name: string;
  country: string;
  region: string;
  description: string;
  contact: string;
  /** Null unless the club is affiliated. */
  federation: {
    id: string;
    name: string;
    shortName: string;
  } | null;
};
export type ClubInput = {
  name: string;
  country: string;
  region: string;
  description?: string;
  contact?: string;
};
export type ClubUpdate = {
  name: string;
  country: string;
  region: string;
  description?: string;
  contact?: string;
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    name: string;
    country: string;
    region: string;
    description: string;
    contact: string;
  };
};
export type ClubWorkspace = {
  id: string;
  name: string;
  country: string;
  region: string;
  description: string;
  contact: string;
  /** The federation that affiliationStatus refers to. */
  federation: {
    id: string;
    name: string;
    shortName: string;
  } | null;
  affiliationStatus: 'none' | 'pending' | 'affiliated' | 'rejected';
  affiliationReason: string | null;
  affiliationRequestedAt: string | null;
  memberCount: number;
};
export type AffiliationInput = {
  federationId: string;
};
export type ClubAffiliation = {
  id: string;
  name: string;
  country: string;
  region: string;
  description: string;
  contact: string;
  affiliationRequestedAt: string | null;
};
export type ClubAffiliationList = {
  items: ClubAffiliation[];
};
export type DogSex = 'M' | 'F';
export type SizeCategory = 'S' | 'M' | 'I' | 'L';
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
  licenseStatus: 'approved' | 'pending' | 'none';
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
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    name: string;
    breed: string;
    sex: DogSex;
    birthDate: string;
    microchip: string;
    heightCm: number;
    sizeCategory: SizeCategory;
  };
};
export type HealthRecordType = 'vaccination' | 'vet_check' | 'other';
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
export type HealthRecordUpdate = {
  type: HealthRecordType;
  date: string;
  validUntil?: string | null;
  notes?: string;
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    type: HealthRecordType;
    date: string;
    validUntil: string | null;
    notes: string;
  };
};
export type Level = 1 | 2 | 3;
export type OwnLicense = {
  id: string;
  season: number;
  number: string | null;
  level: Level | null;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'expired';
  /** Why the license was rejected or revoked. */
  reason: string | null;
  /** True for a rejected license that had been approved. */
  isRevoked: boolean;
  createdAt: string;
  decidedAt: string | null;
  dogId: string;
  federation: {
    id: string;
    name: string;
    shortName: string;
    seasonStartMonth: number;
  };
  regime: LicenseRegime;
  seasonEndDate: string;
  /** The season for which a request renews this license, if any. */
  renewalSeason: number | null;
};
export type OwnLicenseList = {
  items: OwnLicense[];
};
export type LicenseRequest = {
  dogId: string;
  federationId: string;
  season: number;
};
export type LicenseDecisionOutcome = {
  decidedCount: number;
  /** Licenses that were no longer pending. */
  skippedCount: number;
};
export type LicenseApproval = {
  licenseIds: string[];
  /** Only with one license. When omitted: the dog's previous number, or the next in sequence. */
  number?: string;
  /** When omitted: the level of the dog's previous license. */
  level?: Level | null;
};
export type LicenseRejection = {
  licenseIds: string[];
  reason: string;
};
export type LicenseAmendment = {
  number: string;
  level: Level | null;
  /** The values that the client last read. An update that would overwrite a later value is refused. */
  base?: {
    number: string | null;
    level: Level | null;
  };
};
export type LicenseRevocation = {
  reason: string;
};
export type RegisteredLicense = {
  id: string;
  season: number;
  number: string | null;
  level: Level | null;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'expired';
  /** Why the license was rejected or revoked. */
  reason: string | null;
  /** True for a rejected license that had been approved. */
  isRevoked: boolean;
  createdAt: string;
  decidedAt: string | null;
  dog: {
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
  };
  handler: {
    name: string;
    email: string;
  };
  /** The dog's latest approved license of an earlier season in this federation. */
  previousLicense: {
    season: number;
    number: string | null;
    level: Level | null;
  } | null;
};
export type RegisteredLicensePage = {
  items: RegisteredLicense[];
  nextCursor: string | null;
  totalCount: number;
  currentSeason: number;
  seasonStartMonth: number;
};
export type ExportedFile = {
  fileName: string;
  mimeType: string;
  content: string;
};
export type EventStatus = 'draft' | 'published' | 'entries_closed' | 'running' | 'finished' | 'cancelled';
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
  reviewableCount: number;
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
export type ClubEventGroup = 'active' | 'draft' | 'finished' | 'cancelled';
export type EventAction =
  'edit' | 'delete' | 'publish' | 'close_entries' | 'reopen_entries' | 'order_starts' | 'start' | 'finish' | 'cancel';
export type PublicationBlocker =
  'EVENT_CLUB_NOT_AFFILIATED' | 'EVENT_HAS_NO_TRIALS' | 'ENTRY_CLOSE_IN_PAST' | 'ENTRY_CLOSE_AFTER_START';
export type Discipline = 'agility' | 'jumping';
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
export type EventFields = {
  federationId: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  country: string;
  region: string;
  timeZone: string;
  entryCloseLocal: string;
  description: string;
  contact: string;
};
export type TimeZoneList = {
  items: string[];
};
export type EventUpdate = {
  federationId: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  country: string;
  region: string;
  timeZone: string;
  entryCloseLocal: string;
  description: string;
  contact: string;
  version: number;
};
export type CatalogueTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  ring: number;
  startTime: string | null;
  judgeName: string | null;
  /** Submitted and accepted entries, the waitlist included. */
  entryCount: number;
  entryLimit: number | null;
  startListPublished: boolean;
  resultsPublished: boolean;
  cancellationReason: string | null;
};
export type EventDetail = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  country: string;
  region: string;
  timeZone: string;
  status: EventStatus;
  /** True until the last day ends at the venue. */
  isUpcoming: boolean;
  isSanctioned: boolean;
  entryClose: string;
  /** `entryClose` as `yyyy-MM-ddTHH:mm` in `timeZone`. */
  entryCloseLocal: string;
  clubId: string;
  clubName: string;
  federationId: string;
  federationShortName: string;
  levels: Level[];
  /** Whether the user has a submitted or accepted entry. */
  isEntered: boolean;
  isFollowed: boolean;
  description: string;
  contact: string;
  federationName: string;
  licenseRegime: LicenseRegime;
  /** The season of the first day, such as "2027" or "2026/27". */
  seasonLabel: string;
  cancellationReason: string | null;
  sanctionRevocationReason: string | null;
  trials: CatalogueTrial[];
};
export type EventDuplication = {
  title: string;
  startDate: string;
};
export type TrialBatch = {
  modelId?: string;
  ring?: number;
  entryLimit?: number | null;
  judgeUserId?: string | null;
  judgeName?: string | null;
  courseLengthM?: number | null;
  sctSeconds?: number | null;
  mctSeconds?: number | null;
  version: number;
  dates: string[];
  disciplines: Discipline[];
  levels: Level[];
  sizeCategories: SizeCategory[];
};
export type TrialsUpdate = {
  modelId?: string;
  ring?: number;
  entryLimit?: number | null;
  judgeUserId?: string | null;
  judgeName?: string | null;
  courseLengthM?: number | null;
  sctSeconds?: number | null;
  mctSeconds?: number | null;
  version: number;
  trialIds: string[];
  date?: string;
  discipline?: Discipline;
  level?: Level;
  sizeCategory?: SizeCategory;
};
export type TrialsDeletion = {
  version: number;
  trialIds: string[];
};
export type RingOrder = {
  version: number;
  date: string;
  ring: number;
  trials: {
    id: string;
    startTime: string | null;
  }[];
};
export type CatalogueEvent = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  country: string;
  region: string;
  timeZone: string;
  status: EventStatus;
  /** True until the last day ends at the venue. */
  isUpcoming: boolean;
  isSanctioned: boolean;
  entryClose: string;
  /** `entryClose` as `yyyy-MM-ddTHH:mm` in `timeZone`. */
  entryCloseLocal: string;
  clubId: string;
  clubName: string;
  federationId: string;
  federationShortName: string;
  levels: Level[];
  /** Whether the user has a submitted or accepted entry. */
  isEntered: boolean;
  isFollowed: boolean;
};
export type CatalogueEventPage = {
  items: CatalogueEvent[];
  nextCursor: string | null;
  /** For each month (`yyyy-MM`) on this page, the number of matching events that start in it. */
  monthCounts: {
    month: string;
    eventCount: number;
  }[];
};
export type CatalogueDayList = {
  items: {
    date: string;
    eventCount: number;
  }[];
};
export type CatalogueRegionList = {
  items: {
    country: string;
    region: string;
  }[];
};
export type EnteredEvent = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  venue: string;
  status: EventStatus;
  cancellationReason: string | null;
  timeZone: string;
  entryClose: string;
  entryCloseLocal: string;
  areParticipantsEditable: boolean;
  federation: {
    id: string;
    shortName: string;
    licenseRegime: LicenseRegime;
    seasonStartMonth: number;
  };
};
export type EligibilityBlocker =
  | 'entries_closed'
  | 'trial_cancelled'
  | 'already_entered'
  | 'entry_rejected'
  | 'size_mismatch'
  | 'vaccination_missing'
  | 'license_missing'
  | 'license_pending';
export type EligibilityWarning =
  'size_mismatch' | 'vaccination_missing' | 'license_missing' | 'license_pending' | 'level_mismatch' | 'under_age';
export type TrialOption = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  entryLimit: number | null;
  activeCount: number;
  blockers: EligibilityBlocker[];
  warnings: EligibilityWarning[];
  season: number;
  licenseLevel: Level | null;
  vaccinationEndDate: string | null;
};
export type DogOption = {
  id: string;
  name: string;
  sex: ('M' | 'F' | null) | null;
  sizeCategory: SizeCategory;
  photoUrl: string | null;
  handlerName: string | null;
  note: string;
  isInHeat: boolean;
  heightCm: number;
  level: Level | null;
  trials: TrialOption[];
};
export type EntryOptions = {
  event: EnteredEvent;
  dogs: DogOption[];
};
export type EntryStatus = 'submitted' | 'accepted' | 'rejected' | 'withdrawn';
export type OwnEntry = {
  id: string;
  status: EntryStatus;
  reason: string | null;
  waitlistPosition: number | null;
  warnings: EligibilityWarning[];
  season: number;
  trial: {
    id: string;
    date: string;
    discipline: Discipline;
    level: Level;
    sizeCategory: SizeCategory;
    cancellationReason: string | null;
    startListPublished: boolean;
    resultsPublished: boolean;
  };
};
export type OwnParticipant = {
  id: string;
  bib: number | null;
  handlerName: string | null;
  note: string;
  isInHeat: boolean;
  dog: {
    id: string;
    name: string;
    sex: ('M' | 'F' | null) | null;
    sizeCategory: SizeCategory;
    photoUrl: string | null;
  };
  entries: OwnEntry[];
};
export type EntrySubmission = {
  dogId: string;
  trialIds: string[];
  handlerName?: string | null;
  note?: string;
  isInHeat?: boolean;
};
export type OwnEventEntries = {
  event: EnteredEvent;
  participants: OwnParticipant[];
};
export type OwnEntriesPage = {
  items: OwnEventEntries[];
  nextCursor: string | null;
};
export type ParticipantChanges = {
  handlerName?: string | null;
  note?: string;
  isInHeat?: boolean;
};
export type PrintedStarter = {
  bib: number | null;
  dogName: string;
  breed: string | null;
  handlerName: string | null;
  isInHeat: boolean;
};
export type ManagedStartLists = {
  items: {
    trialId: string;
    starters: PrintedStarter[];
  }[];
};
export type StartListGeneration = {
  startLists: {
    trialId: string;
    version: number;
  }[];
};
export type StartListPublication = {
  trialIds: string[];
};
export type ManagedStarter = {
  entryId: string;
  bib: number | null;
  dogName: string;
  breed: string | null;
  handlerId: string;
  handlerName: string | null;
  isInHeat: boolean;
  hasRun: boolean;
};
export type ManagedStartList = {
  trialId: string;
  eventId: string;
  version: number;
  starters: ManagedStarter[];
};
export type StartListOrder = {
  version: number;
  entryIds: string[];
};
export type TrialState = 'scheduled' | 'ready' | 'live' | 'complete' | 'published' | 'cancelled';
export type LiveStartListItem = {
  entryId: string;
  dogId: string;
  dogName: string;
  breed: string | null;
  handlerName: string | null;
  bib: number | null;
  order: number;
  hasRun: boolean;
};
export type LiveStartList = {
  state: TrialState;
  entryCount: number;
  runCount: number;
  courseLengthM: number | null;
  sctSeconds: number | null;
  mctSeconds: number | null;
  runningEntryId: string | null;
  secondsPerDog: number | null;
  items: LiveStartListItem[];
};
export type TrialResult = {
  entryId: string;
  dogId: string;
  dogName: string;
  breed: string | null;
  handlerName: string | null;
  bib: number | null;
  rank: number | null;
  outcome: 'clean' | 'faulted' | 'eliminated' | 'dns';
  eliminationReason: ('refusals' | 'time' | 'judge' | null) | null;
  qualification: ('excellent' | 'very_good' | 'good' | 'not_classified' | null) | null;
  faults: number;
  refusals: number;
  timeSeconds: number | null;
  timeFaults: number | null;
  totalFaults: number | null;
  speedMetresPerSecond: number | null;
  points: number | null;
};
export type TrialResults = {
  state: TrialState;
  entryCount: number;
  runCount: number;
  courseLengthM: number | null;
  sctSeconds: number | null;
  mctSeconds: number | null;
  resultsPublished: boolean;
  resultsAmendedAt: string | null;
  items: TrialResult[];
};
export type TrialOverview = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  state: TrialState;
  entryCount: number;
  runCount: number;
  ring: number;
  startTime: string | null;
  courseLengthM: number | null;
  sctSeconds: number | null;
  mctSeconds: number | null;
  event: {
    id: string;
    title: string;
  };
  judgeName: string | null;
  cancellationReason: string | null;
  hasCombinedResults: boolean;
  ownDogIds: string[];
  canSeeProvisionalResults: boolean;
  canCorrectRuns: boolean;
};
export type CombinedResult = {
  dogId: string;
  dogName: string;
  breed: string | null;
  handlerName: string | null;
  bib: number | null;
  totalFaults: number | null;
  timeSeconds: number | null;
  rank: number | null;
  runs: {
    totalFaults: number | null;
    timeSeconds: number | null;
  }[];
};
export type CombinedResults = {
  resultsPublished: boolean;
  trials: {
    id: string;
    date: string;
    discipline: Discipline;
    level: Level;
    sizeCategory: SizeCategory;
  }[];
  items: CombinedResult[];
};
export type TrialCompetitor = {
  entryId: string;
  dogId: string;
  dogName: string;
  breed: string | null;
  handlerName: string | null;
  bib: number | null;
};
export type EventDayTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  state: TrialState;
  entryCount: number;
  runCount: number;
  ring: number;
  startTime: string | null;
  runningDog: TrialCompetitor | null;
};
export type ScheduledTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  state: TrialState;
  entryCount: number;
  runCount: number;
  ring: number;
  startTime: string | null;
};
export type OwnRun = {
  entryId: string;
  dogId: string;
  dogName: string;
  bib: number | null;
  event: {
    id: string;
    title: string;
  };
  trial: ScheduledTrial;
  order: number | null;
  isRunning: boolean;
  dogsBeforeCount: number | null;
  waitMinutes: number | null;
  result: TrialResult | null;
};
export type EventDay = {
  event: {
    id: string;
    title: string;
    venue: string;
    status: EventStatus;
  };
  today: string;
  trials: EventDayTrial[];
  ownRuns: OwnRun[];
};
export type ResultsOverviewTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  state: TrialState;
  entryCount: number;
  runCount: number;
  ring: number;
  startTime: string | null;
  hasCourseTimes: boolean;
  isAmended: boolean;
  heldRunCount: number;
  overwrittenRunCount: number;
  competitorsWithoutRun: TrialCompetitor[];
};
export type ResultsOverview = {
  trials: ResultsOverviewTrial[];
};
export type ResultsPublication = {
  trialIds: string[];
  allowsMissingRuns?: boolean;
};
export type SyncAnswer = {
  id: string;
  status: 'stored' | 'held' | 'refused';
  code: ProblemCode | null;
};
export type SyncReceipt = {
  serverTime: string;
  runs: SyncAnswer[];
  courseFigures: SyncAnswer[];
};
export type RunUpload = {
  id: string;
  trialId: string;
  confirmedAt: string;
  entryId: string;
  isVoid?: boolean;
  faults: number;
  refusals: number;
  timeSeconds: number | null;
  manualOutcome: ('eliminated' | 'dns' | null) | null;
};
export type CourseFiguresUpload = {
  id: string;
  trialId: string;
  confirmedAt: string;
  courseLengthM: number | null;
  sctSeconds: number | null;
  mctSeconds: number | null;
};
export type SyncBatch = {
  runs: RunUpload[];
  courseFigures?: CourseFiguresUpload[];
};
export type RunVersion = {
  id: string;
  state: 'current' | 'overwritten' | 'held' | 'dismissed';
  holdReason: ('entry_moved' | 'entry_not_accepted' | 'trial_cancelled' | 'results_published' | null) | null;
  run: {
    faults: number;
    refusals: number;
    timeSeconds: number | null;
    manualOutcome: ('eliminated' | 'dns' | null) | null;
  } | null;
  confirmedByName: string | null;
  confirmedAt: string;
  confirmedAtLocal: string;
};
export type RunHistory = {
  entryId: string;
  bib: number | null;
  dogName: string;
  handlerName: string | null;
  versions: RunVersion[];
};
export type RunLog = {
  course: {
    courseLengthM: number | null;
    sctSeconds: number | null;
    mctSeconds: number | null;
  };
  model: {
    faultPoints: number;
    refusalPoints: number;
    timeFaultPerSecond: number;
    maxRefusals: number;
  };
  histories: RunHistory[];
};
export type HeldRunDecision = {
  decision: 'apply' | 'dismiss';
};
export type JudgingStarter = {
  entryId: string;
  bib: number | null;
  dogName: string;
  handlerName: string | null;
  run: {
    faults: number;
    refusals: number;
    timeSeconds: number | null;
    manualOutcome: ('eliminated' | 'dns' | null) | null;
  } | null;
  confirmedAt: string | null;
};
export type JudgingTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  eventId: string;
  eventTitle: string;
  ring: number;
  sequenceIndex: number;
  startTime: string | null;
  courseLengthM: number | null;
  sctSeconds: number | null;
  mctSeconds: number | null;
  courseFiguresSetAt: string | null;
  model: {
    faultPoints: number;
    refusalPoints: number;
    timeFaultPerSecond: number;
    maxRefusals: number;
  };
  startListPublished: boolean;
  resultsPublished: boolean;
  isCancelled: boolean;
  starters: JudgingStarter[];
};
export type JudgingDownload = {
  serverTime: string;
  trials: JudgingTrial[];
};
export type OpenEntry = {
  entryId: string | null;
};
export type RankingClass = {
  season: number;
  level: Level;
  sizeCategory: SizeCategory;
};
export type RankingClassList = {
  items: RankingClass[];
};
export type RankingItem = {
  dogId: string;
  dogName: string;
  rank: number;
  points: number;
  handlerName: string | null;
  countedResultCount: number;
  isOwnDog: boolean;
};
export type RankingPage = {
  items: RankingItem[];
  nextCursor: string | null;
  dogCount: number;
  bestResultCount: number | null;
};
export type RankingResult = {
  trialId: string;
  eventTitle: string;
  date: string;
  discipline: Discipline;
  rank: number;
  points: number;
  isCounted: boolean;
};
export type RankingResultList = {
  items: RankingResult[];
};
export type DogHistoryPage = {
  items: OwnRun[];
  nextCursor: string | null;
};
export type RankingPosition = {
  dogId: string;
  dogName: string;
  rank: number;
  points: number;
  season: number;
  level: Level;
  sizeCategory: SizeCategory;
  federationId: string;
  federationShortName: string;
};
export type DogStatistics = {
  runCount: number;
  cleanRunCount: number;
  rankingPositions: RankingPosition[];
};
export type EntriesReopening = {
  entryCloseLocal: string;
};
export type Cancellation = {
  reason: string;
};
export type ReviewTrial = {
  id: string;
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
  ring: number;
  entryLimit: number | null;
  activeCount: number;
  acceptedCount: number;
  isCancelled: boolean;
  isLocked: boolean;
};
export type ReviewEntry = {
  id: string;
  status: EntryStatus;
  reason: string | null;
  waitlistPosition: number | null;
  warnings: EligibilityWarning[];
  trialId: string;
  isLocked: boolean;
};
export type ReviewParticipant = {
  id: string;
  bib: number | null;
  handlerName: string | null;
  note: string;
  isInHeat: boolean;
  dog: {
    name: string;
    sizeCategory: SizeCategory;
    breed: string | null;
    heightCm: number | null;
    microchip: string | null;
  };
  owner: {
    name: string | null;
    email: string | null;
  };
  license: {
    isApproved: boolean;
    number: string | null;
    level: Level | null;
  } | null;
  vaccinationEndDate: string | null;
  entries: ReviewEntry[];
};
export type EntryReview = {
  eventTitle: string;
  trials: ReviewTrial[];
  participants: ReviewParticipant[];
};
export type EntryAcceptanceResult = {
  acceptedCount: number;
  waitlistedCount: number;
};
export type EntrySelection = {
  entryIds: string[];
};
export type EntryRejection = {
  entryIds: string[];
  reason: string;
};
export type EntryMoves = {
  moves: {
    entryId: string;
    trialId: string;
  }[];
};
export type OrganiserMessageReceipt = {
  recipientCount: number;
};
export type OrganiserMessage = {
  message: string;
};
export type PasskeyRequestOptions = {
  challenge: string;
  rpId: string;
  timeout: number;
  userVerification: 'required';
};
export type PasskeyAssertion = {
  id: string;
  rawId: string;
  type: 'public-key';
  response: {
    clientDataJSON: string;
    authenticatorData: string;
    signature: string;
  };
};
export type Passkey = {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
};
export type PasskeyList = {
  items: Passkey[];
};
export type PasskeyRegistration = {
  name: string;
  credential: {
    id: string;
    rawId: string;
    type: 'public-key';
    response: {
      clientDataJSON: string;
      attestationObject: string;
    };
  };
};
export type PasskeyCreationOptions = {
  challenge: string;
  rp: {
    id: string;
    name: string;
  };
  user: {
    id: string;
    name: string;
    displayName: string;
  };
  pubKeyCredParams: {
    type: 'public-key';
    alg: number;
  }[];
  timeout: number;
  excludeCredentials: {
    type: 'public-key';
    id: string;
  }[];
  authenticatorSelection: {
    residentKey: 'required';
    requireResidentKey: boolean;
    userVerification: 'required';
  };
};
export type DeletionBlockingClub = {
  id: string;
  name: string;
};
export type AccountDeletionCheck = {
  /** The clubs whose only admin is the user. */
  blockingClubs: DeletionBlockingClub[];
};
export type HandlerDashboard = {
  dogs: OwnDog[];
  /** Whether the user has ever made an entry. */
  hasEntries: boolean;
  nextRuns: OwnRun[];
  latestResults: OwnRun[];
  rankingPositions: RankingPosition[];
  /** Upcoming events with a submitted or accepted entry. */
  enteredEvents: CatalogueEvent[];
  /** Open events for the user's dogs, not yet entered, that close soonest. */
  closingEvents: CatalogueEvent[];
  pendingLicenses: {
    id: string;
    dogId: string;
    federationShortName: string;
    seasonLabel: string;
  }[];
};
export type NextRunList = {
  items: OwnRun[];
};
export type ClubTask = {
  kind: 'heldRuns' | 'results' | 'overwrittenRuns' | 'entries' | 'startLists' | 'draft';
  count: number;
  eventId: string;
  eventTitle: string;
};
export type ClubDashboard = {
  affiliationStatus: 'none' | 'pending' | 'affiliated' | 'rejected';
  tasks: ClubTask[];
  upcomingEvents: CatalogueEvent[];
};
export type FederationDashboard = {
  pendingLicenseCount: number;
  oldestRequestAt: string | null;
  /** In the current season. */
  approvedLicenseCount: number;
  pendingAffiliationCount: number;
  affiliatedClubCount: number;
  upcomingEvents: CatalogueEvent[];
};
export const {
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useListNoticesQuery,
  useLazyListNoticesQuery,
  useGetUnreadNoticeCountQuery,
  useLazyGetUnreadNoticeCountQuery,
  useMarkAllNoticesReadMutation,
  useMarkNoticeReadMutation,
  useListClubMembersQuery,
  useLazyListClubMembersQuery,
  useInviteClubMemberMutation,
  useListFederationOfficersQuery,
  useLazyListFederationOfficersQuery,
  useInviteOfficerMutation,
  useChangeMemberRoleMutation,
  useRemoveMembershipMutation,
  useListOwnInvitationsQuery,
  useLazyListOwnInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useReauthenticateSessionMutation,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
  useListFederationsQuery,
  useLazyListFederationsQuery,
  useGetFederationQuery,
  useLazyGetFederationQuery,
  useUpdateFederationMutation,
  useGetFederationSetupQuery,
  useLazyGetFederationSetupQuery,
  useGetFederationCalendarQuery,
  useLazyGetFederationCalendarQuery,
  useRevokeSanctionMutation,
  useRestoreSanctionMutation,
  useListCompetitionModelsQuery,
  useLazyListCompetitionModelsQuery,
  useCreateCompetitionModelMutation,
  useUpdateCompetitionModelMutation,
  useDeleteCompetitionModelMutation,
  useListRankingDefinitionsQuery,
  useLazyListRankingDefinitionsQuery,
  useSaveRankingDefinitionMutation,
  useDeleteRankingDefinitionMutation,
  useCreateClubMutation,
  useGetClubQuery,
  useLazyGetClubQuery,
  useUpdateClubMutation,
  useGetClubWorkspaceQuery,
  useLazyGetClubWorkspaceQuery,
  useRequestAffiliationMutation,
  useWithdrawAffiliationMutation,
  useListAffiliationsQuery,
  useLazyListAffiliationsQuery,
  useApproveAffiliationMutation,
  useRejectAffiliationMutation,
  useRevokeAffiliationMutation,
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
  useListDogLicensesQuery,
  useLazyListDogLicensesQuery,
  useRequestLicenseMutation,
  useWithdrawLicenseMutation,
  useApproveLicensesMutation,
  useRejectLicensesMutation,
  useAmendLicenseMutation,
  useRevokeLicenseMutation,
  useListFederationLicensesQuery,
  useLazyListFederationLicensesQuery,
  useExportFederationLicensesQuery,
  useLazyExportFederationLicensesQuery,
  useListClubEventsQuery,
  useLazyListClubEventsQuery,
  useCreateEventMutation,
  useGetManagedEventQuery,
  useLazyGetManagedEventQuery,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useGetEventQuery,
  useLazyGetEventQuery,
  useDuplicateEventMutation,
  useCreateTrialsMutation,
  useUpdateTrialsMutation,
  useDeleteTrialsMutation,
  useSaveRingOrderMutation,
  useListEventsQuery,
  useLazyListEventsQuery,
  useListEventDaysQuery,
  useLazyListEventDaysQuery,
  useListEventRegionsQuery,
  useLazyListEventRegionsQuery,
  useExportEventCalendarQuery,
  useLazyExportEventCalendarQuery,
  useFollowEventMutation,
  useUnfollowEventMutation,
  useGetEntryOptionsQuery,
  useLazyGetEntryOptionsQuery,
  useSubmitEntriesMutation,
  useListOwnEntriesQuery,
  useLazyListOwnEntriesQuery,
  useUpdateParticipantMutation,
  useListManagedStartListsQuery,
  useLazyListManagedStartListsQuery,
  useGenerateStartListsMutation,
  usePublishStartListsMutation,
  useGetManagedStartListQuery,
  useLazyGetManagedStartListQuery,
  useSaveStartListMutation,
  useGetLiveStartListQuery,
  useLazyGetLiveStartListQuery,
  useGetTrialResultsQuery,
  useLazyGetTrialResultsQuery,
  useGetTrialOverviewQuery,
  useLazyGetTrialOverviewQuery,
  useExportTrialResultsQuery,
  useLazyExportTrialResultsQuery,
  useGetCombinedResultsQuery,
  useLazyGetCombinedResultsQuery,
  useExportCombinedResultsQuery,
  useLazyExportCombinedResultsQuery,
  useGetEventDayQuery,
  useLazyGetEventDayQuery,
  useGetResultsOverviewQuery,
  useLazyGetResultsOverviewQuery,
  useExportEventResultsQuery,
  useLazyExportEventResultsQuery,
  usePublishResultsMutation,
  useSyncRunsMutation,
  useGetRunLogQuery,
  useLazyGetRunLogQuery,
  useDecideHeldRunMutation,
  useListJudgingTrialsQuery,
  useLazyListJudgingTrialsQuery,
  useGetJudgingTrialQuery,
  useLazyGetJudgingTrialQuery,
  useSetOpenEntryMutation,
  useListRankingClassesQuery,
  useLazyListRankingClassesQuery,
  useGetRankingQuery,
  useLazyGetRankingQuery,
  useListRankingResultsQuery,
  useLazyListRankingResultsQuery,
  useListDogHistoryQuery,
  useLazyListDogHistoryQuery,
  useGetDogStatisticsQuery,
  useLazyGetDogStatisticsQuery,
  usePublishEventMutation,
  useCloseEntriesMutation,
  useReopenEntriesMutation,
  useCancelEventMutation,
  useCancelTrialMutation,
  useGetEntryReviewQuery,
  useLazyGetEntryReviewQuery,
  useExportEntriesQuery,
  useLazyExportEntriesQuery,
  useAcceptEntriesMutation,
  useRejectEntriesMutation,
  useReinstateEntriesMutation,
  useMoveEntriesMutation,
  useWithdrawEntriesMutation,
  useSendOrganiserMessageMutation,
  useCreatePasskeySignInOptionsMutation,
  useVerifyPasskeyMutation,
  useListPasskeysQuery,
  useLazyListPasskeysQuery,
  useRegisterPasskeyMutation,
  useCreatePasskeyRegistrationOptionsMutation,
  useDeletePasskeyMutation,
  useExportAccountDataQuery,
  useLazyExportAccountDataQuery,
  useCheckAccountDeletionQuery,
  useLazyCheckAccountDeletionQuery,
  useGetHandlerDashboardQuery,
  useLazyGetHandlerDashboardQuery,
  useListNextRunsQuery,
  useLazyListNextRunsQuery,
  useGetClubDashboardQuery,
  useLazyGetClubDashboardQuery,
  useGetFederationDashboardQuery,
  useLazyGetFederationDashboardQuery,
} = injectedRtkApi;
