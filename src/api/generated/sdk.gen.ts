// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptShareLinkData, AcceptShareLinkErrors, AcceptShareLinkResponses, AddCheckinPhotoData, AddCheckinPhotoErrors, AddCheckinPhotoResponses, AddImportPlacesData, AddImportPlacesErrors, AddImportPlacesResponses, AddListMemberData, AddListMemberErrors, AddListMemberResponses, AddListPlaceData, AddListPlaceErrors, AddListPlaceResponses, AddListPlacesData, AddListPlacesErrors, AddListPlacesResponses, AddListVoteData, AddListVoteErrors, AddListVoteResponses, AddLoveData, AddLoveErrors, AddLoveResponses, AddPlanStopsData, AddPlanStopsErrors, AddPlanStopsResponses, AddSongHeartData, AddSongHeartErrors, AddSongHeartResponses, AskAssistantData, AskAssistantErrors, AskAssistantResponses, BlockUserData, BlockUserErrors, BlockUserResponses, CancelMeetupData, CancelMeetupErrors, CancelMeetupResponses, ClaimPushData, ClaimPushErrors, ClaimPushResponses, ConfirmPushData, ConfirmPushErrors, ConfirmPushResponses, CreateCheckinData, CreateCheckinErrors, CreateCheckinResponses, CreateImportData, CreateImportErrors, CreateImportResponses, CreateListData, CreateListErrors, CreateListPlanData, CreateListPlanErrors, CreateListPlanResponses, CreateListResponses, CreateMeetupData, CreateMeetupErrors, CreateMeetupResponses, CreateMessageData, CreateMessageErrors, CreateMessageResponses, CreateNoteData, CreateNoteErrors, CreateNoteResponses, CreatePlaceData, CreatePlaceErrors, CreatePlaceResponses, CreateReportData, CreateReportErrors, CreateReportResponses, CreateShareLinkData, CreateShareLinkErrors, CreateShareLinkResponses, CreateSongData, CreateSongErrors, CreateSongResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteCheckinPhotoData, DeleteCheckinPhotoErrors, DeleteCheckinPhotoResponses, DeleteListData, DeleteListErrors, DeleteListResponses, DeleteNoteData, DeleteNoteErrors, DeleteNoteResponses, DeletePlaceData, DeletePlaceErrors, DeletePlaceResponses, DeletePlanData, DeletePlanErrors, DeletePlanResponses, DeleteSongData, DeleteSongErrors, DeleteSongResponses, DeleteUnlocatedPlaceData, DeleteUnlocatedPlaceErrors, DeleteUnlocatedPlaceResponses, DeleteVisitorPhotoData, DeleteVisitorPhotoErrors, DeleteVisitorPhotoResponses, DismissChatData, DismissChatErrors, DismissChatResponses, EndActiveCheckinData, EndActiveCheckinErrors, EndActiveCheckinResponses, ExportAccountData, ExportAccountErrors, ExportAccountResponses, FollowUserData, FollowUserErrors, FollowUserResponses, GetAccountData, GetAccountErrors, GetAccountResponses, GetActiveCheckinData, GetActiveCheckinErrors, GetActiveCheckinResponses, GetAreaByPositionData, GetAreaByPositionErrors, GetAreaByPositionResponses, GetAreaData, GetAreaErrors, GetAreaRankingData, GetAreaRankingErrors, GetAreaRankingResponses, GetAreaResponses, GetAreasRankingData, GetAreasRankingErrors, GetAreasRankingResponses, GetAreaStandingsData, GetAreaStandingsErrors, GetAreaStandingsResponses, GetChatCountsData, GetChatCountsErrors, GetChatCountsResponses, GetChatData, GetChatErrors, GetChatResponses, GetCityRankingData, GetCityRankingErrors, GetCityRankingResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetInboxStatusData, GetInboxStatusErrors, GetInboxStatusResponses, GetLinkPreviewData, GetLinkPreviewErrors, GetLinkPreviewResponses, GetListData, GetListErrors, GetListResponses, GetMeetupData, GetMeetupErrors, GetMeetupResponses, GetNearestCityData, GetNearestCityErrors, GetNearestCityResponses, GetPhotoData, GetPhotoErrors, GetPhotoResponses, GetPlaceAllowanceData, GetPlaceAllowanceErrors, GetPlaceAllowanceResponses, GetPlaceData, GetPlaceErrors, GetPlaceResponses, GetPlacesRankingData, GetPlacesRankingErrors, GetPlacesRankingResponses, GetPlaceTimeData, GetPlaceTimeErrors, GetPlaceTimeResponses, GetPlanData, GetPlanErrors, GetPlanResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetReadinessData, GetReadinessErrors, GetReadinessResponses, GetUserBadgesData, GetUserBadgesErrors, GetUserBadgesResponses, GetWeeklyRankingData, GetWeeklyRankingErrors, GetWeeklyRankingResponses, InviteToMeetupData, InviteToMeetupErrors, InviteToMeetupResponses, JoinMeetupData, JoinMeetupErrors, JoinMeetupResponses, LeaveMeetupData, LeaveMeetupErrors, LeaveMeetupResponses, ListActiveCheckinsData, ListActiveCheckinsErrors, ListActiveCheckinsResponses, ListAreaPlacesData, ListAreaPlacesErrors, ListAreaPlacesResponses, ListAssistantSuggestionsData, ListAssistantSuggestionsErrors, ListAssistantSuggestionsResponses, ListBlockedUsersData, ListBlockedUsersErrors, ListBlockedUsersResponses, ListCellPlacesData, ListCellPlacesErrors, ListCellPlacesResponses, ListChatsData, ListChatsErrors, ListChatsResponses, ListClosedChatsData, ListClosedChatsErrors, ListClosedChatsResponses, ListDiscoverPlacesData, ListDiscoverPlacesErrors, ListDiscoverPlacesResponses, ListDuePushesData, ListDuePushesErrors, ListDuePushesResponses, ListDuplicateCandidatesData, ListDuplicateCandidatesErrors, ListDuplicateCandidatesResponses, ListFolloweesData, ListFolloweesErrors, ListFolloweesResponses, ListFollowersData, ListFollowersErrors, ListFollowersResponses, ListFriendsData, ListFriendsErrors, ListFriendsResponses, ListImportsData, ListImportsErrors, ListImportsResponses, ListMapAreasData, ListMapAreasErrors, ListMapAreasResponses, ListMapMarkersData, ListMapMarkersErrors, ListMapMarkersResponses, ListMeetupAttendeesData, ListMeetupAttendeesErrors, ListMeetupAttendeesResponses, ListMeetupInviteesData, ListMeetupInviteesErrors, ListMeetupInviteesResponses, ListMeetupMarkersData, ListMeetupMarkersErrors, ListMeetupMarkersResponses, ListMemberCandidatesData, ListMemberCandidatesErrors, ListMemberCandidatesResponses, ListMessagesData, ListMessagesErrors, ListMessagesResponses, ListMyMapPlacesData, ListMyMapPlacesErrors, ListMyMapPlacesResponses, ListNearbyMeetupsData, ListNearbyMeetupsErrors, ListNearbyMeetupsResponses, ListNotesData, ListNotesErrors, ListNotesResponses, ListNotificationPreferencesData, ListNotificationPreferencesErrors, ListNotificationPreferencesResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, ListOfflineChatsData, ListOfflineChatsErrors, ListOfflineChatsResponses, ListOfflineListsData, ListOfflineListsErrors, ListOfflineListsResponses, ListOfflineMeetupsData, ListOfflineMeetupsErrors, ListOfflineMeetupsResponses, ListOfflinePlaceDetailsData, ListOfflinePlaceDetailsErrors, ListOfflinePlaceDetailsResponses, ListOfflinePlacesData, ListOfflinePlacesErrors, ListOfflinePlacesResponses, ListOfflinePlansData, ListOfflinePlansErrors, ListOfflinePlansResponses, ListOfflineUpcomingMeetupsData, ListOfflineUpcomingMeetupsErrors, ListOfflineUpcomingMeetupsResponses, ListOfflineVisitsData, ListOfflineVisitsErrors, ListOfflineVisitsResponses, ListOneWayFollowersData, ListOneWayFollowersErrors, ListOneWayFollowersResponses, ListPlaceMeetupsData, ListPlaceMeetupsErrors, ListPlaceMeetupsResponses, ListPlaceSummariesData, ListPlaceSummariesErrors, ListPlaceSummariesResponses, ListPlansData, ListPlansErrors, ListPlansResponses, ListSearchMatchesData, ListSearchMatchesErrors, ListSearchMatchesResponses, ListSharedListEntriesData, ListSharedListEntriesErrors, ListSharedListEntriesResponses, ListSharedListMeetupsData, ListSharedListMeetupsErrors, ListSharedListMeetupsResponses, ListSharedListsData, ListSharedListsErrors, ListSharedListsResponses, ListShareLinksData, ListShareLinksErrors, ListShareLinksResponses, ListSimilarUsersData, ListSimilarUsersErrors, ListSimilarUsersResponses, ListSongsData, ListSongsErrors, ListSongsResponses, ListStopAlternativesData, ListStopAlternativesErrors, ListStopAlternativesResponses, ListSuggestedUsersData, ListSuggestedUsersErrors, ListSuggestedUsersResponses, ListThumbnailsData, ListThumbnailsErrors, ListThumbnailsResponses, ListUnlocatedPlacesData, ListUnlocatedPlacesErrors, ListUnlocatedPlacesResponses, ListUserAreasData, ListUserAreasErrors, ListUserAreasResponses, ListUserPlacesData, ListUserPlacesErrors, ListUserPlacesResponses, ListUserSummariesData, ListUserSummariesErrors, ListUserSummariesResponses, ListVisitorPhotosData, ListVisitorPhotosErrors, ListVisitorPhotosResponses, ListVisitsData, ListVisitsErrors, ListVisitsResponses, LocatePlaceData, LocatePlaceErrors, LocatePlaceResponses, LogProfileViewData, LogProfileViewErrors, LogProfileViewResponses, MarkChatReadData, MarkChatReadErrors, MarkChatReadResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, MatchContactsData, MatchContactsErrors, MatchContactsResponses, OpenDirectChatData, OpenDirectChatErrors, OpenDirectChatResponses, PreviewImportData, PreviewImportErrors, PreviewImportResponses, RemoveFollowerData, RemoveFollowerErrors, RemoveFollowerResponses, RemoveListMemberData, RemoveListMemberErrors, RemoveListMemberResponses, RemoveListPlaceData, RemoveListPlaceErrors, RemoveListPlaceResponses, RemoveListVoteData, RemoveListVoteErrors, RemoveListVoteResponses, RemoveLoveData, RemoveLoveErrors, RemoveLoveResponses, RemoveMeetupAttendeeData, RemoveMeetupAttendeeErrors, RemoveMeetupAttendeeResponses, RemovePlanStopData, RemovePlanStopErrors, RemovePlanStopResponses, RemoveReactionData, RemoveReactionErrors, RemoveReactionResponses, RemoveSongHeartData, RemoveSongHeartErrors, RemoveSongHeartResponses, RenameListData, RenameListErrors, RenameListResponses, RenamePlanData, RenamePlanErrors, RenamePlanResponses, ReorderPlanStopsData, ReorderPlanStopsErrors, ReorderPlanStopsResponses, ReplacePlanStopData, ReplacePlanStopErrors, ReplacePlanStopResponses, ReportDeviceData, ReportDeviceErrors, ReportDeviceResponses, RequestCodeData, RequestCodeErrors, RequestCodeResponses, RevokeShareLinkData, RevokeShareLinkErrors, RevokeShareLinkResponses, SavePlaceData, SavePlaceErrors, SavePlaceResponses, SearchCitiesData, SearchCitiesErrors, SearchCitiesResponses, SearchUsersData, SearchUsersErrors, SearchUsersResponses, SetNotificationPreferenceData, SetNotificationPreferenceErrors, SetNotificationPreferenceResponses, SetOnboardingStepData, SetOnboardingStepErrors, SetOnboardingStepResponses, SetPlanDayStartData, SetPlanDayStartErrors, SetPlanDayStartResponses, SetPrivateNoteData, SetPrivateNoteErrors, SetPrivateNoteResponses, SetReactionData, SetReactionErrors, SetReactionResponses, SetUsernameData, SetUsernameErrors, SetUsernameResponses, SignOutData, SignOutErrors, SignOutResponses, UnblockUserData, UnblockUserErrors, UnblockUserResponses, UndoImportData, UndoImportErrors, UndoImportResponses, UnfollowUserData, UnfollowUserErrors, UnfollowUserResponses, UnsavePlaceData, UnsavePlaceErrors, UnsavePlaceResponses, UpdateMeetupData, UpdateMeetupErrors, UpdateMeetupResponses, UpdatePlaceData, UpdatePlaceErrors, UpdatePlaceResponses, UpdatePlanStopData, UpdatePlanStopErrors, UpdatePlanStopResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, UploadPhotoData, UploadPhotoErrors, UploadPhotoResponses, VerifyCodeData, VerifyCodeErrors, VerifyCodeResponses, VerifyPurchaseData, VerifyPurchaseErrors, VerifyPurchaseResponses, WithdrawMeetupInvitationData, WithdrawMeetupInvitationErrors, WithdrawMeetupInvitationResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Get Health
 *
 * Answers while the process is up. It does not query the database.
 */
export const getHealth = <ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>) => (options?.client ?? client).get<GetHealthResponses, GetHealthErrors, ThrowOnError>({ url: '/health', ...options });

/**
 * Get Readiness
 *
 * Answers 503 while the database, its revision or the photo store is not usable.
 */
export const getReadiness = <ThrowOnError extends boolean = true>(options?: Options<GetReadinessData, ThrowOnError>) => (options?.client ?? client).get<GetReadinessResponses, GetReadinessErrors, ThrowOnError>({ url: '/health/ready', ...options });

/**
 * Request Code
 */
export const requestCode = <ThrowOnError extends boolean = true>(options: Options<RequestCodeData, ThrowOnError>) => (options.client ?? client).post<RequestCodeResponses, RequestCodeErrors, ThrowOnError>({
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Code
 */
export const verifyCode = <ThrowOnError extends boolean = true>(options: Options<VerifyCodeData, ThrowOnError>) => (options.client ?? client).post<VerifyCodeResponses, VerifyCodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Map Markers
 */
export const listMapMarkers = <ThrowOnError extends boolean = true>(options: Options<ListMapMarkersData, ThrowOnError>) => (options.client ?? client).get<ListMapMarkersResponses, ListMapMarkersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places',
    ...options
});

/**
 * Create Place
 */
export const createPlace = <ThrowOnError extends boolean = true>(options: Options<CreatePlaceData, ThrowOnError>) => (options.client ?? client).post<CreatePlaceResponses, CreatePlaceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Cell Places
 *
 * The places behind one or more markers of `GET /places`.
 */
export const listCellPlaces = <ThrowOnError extends boolean = true>(options: Options<ListCellPlacesData, ThrowOnError>) => (options.client ?? client).get<ListCellPlacesResponses, ListCellPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/map/cell-places',
    ...options
});

/**
 * Upload Photo
 */
export const uploadPhoto = <ThrowOnError extends boolean = true>(options: Options<UploadPhotoData, ThrowOnError>) => (options.client ?? client).post<UploadPhotoResponses, UploadPhotoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/photos',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Get Photo
 */
export const getPhoto = <ThrowOnError extends boolean = true>(options: Options<GetPhotoData, ThrowOnError>) => (options.client ?? client).get<GetPhotoResponses, GetPhotoErrors, ThrowOnError>({
    responseType: 'blob',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/photos/{key}',
    ...options
});

/**
 * List Thumbnails
 *
 * The small size of those photos that the viewer may see, in no particular order.
 */
export const listThumbnails = <ThrowOnError extends boolean = true>(options: Options<ListThumbnailsData, ThrowOnError>) => (options.client ?? client).get<ListThumbnailsResponses, ListThumbnailsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/thumbnails',
    ...options
});

/**
 * List Duplicate Candidates
 *
 * The visible places within 50 m, nearest first.
 */
export const listDuplicateCandidates = <ThrowOnError extends boolean = true>(options: Options<ListDuplicateCandidatesData, ThrowOnError>) => (options.client ?? client).get<ListDuplicateCandidatesResponses, ListDuplicateCandidatesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/duplicates',
    ...options
});

/**
 * Get Place Allowance
 */
export const getPlaceAllowance = <ThrowOnError extends boolean = true>(options: Options<GetPlaceAllowanceData, ThrowOnError>) => (options.client ?? client).get<GetPlaceAllowanceResponses, GetPlaceAllowanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/allowance',
    ...options
});

/**
 * List Place Summaries
 *
 * Those of up to 100 places that the viewer may see.
 */
export const listPlaceSummaries = <ThrowOnError extends boolean = true>(options: Options<ListPlaceSummariesData, ThrowOnError>) => (options.client ?? client).get<ListPlaceSummariesResponses, ListPlaceSummariesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/place-summaries',
    ...options
});

/**
 * Delete Place
 */
export const deletePlace = <ThrowOnError extends boolean = true>(options: Options<DeletePlaceData, ThrowOnError>) => (options.client ?? client).delete<DeletePlaceResponses, DeletePlaceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}',
    ...options
});

/**
 * Get Place
 */
export const getPlace = <ThrowOnError extends boolean = true>(options: Options<GetPlaceData, ThrowOnError>) => (options.client ?? client).get<GetPlaceResponses, GetPlaceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}',
    ...options
});

/**
 * Update Place
 */
export const updatePlace = <ThrowOnError extends boolean = true>(options: Options<UpdatePlaceData, ThrowOnError>) => (options.client ?? client).patch<UpdatePlaceResponses, UpdatePlaceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove Love
 */
export const removeLove = <ThrowOnError extends boolean = true>(options: Options<RemoveLoveData, ThrowOnError>) => (options.client ?? client).delete<RemoveLoveResponses, RemoveLoveErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/love',
    ...options
});

/**
 * Add Love
 */
export const addLove = <ThrowOnError extends boolean = true>(options: Options<AddLoveData, ThrowOnError>) => (options.client ?? client).put<AddLoveResponses, AddLoveErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/love',
    ...options
});

/**
 * Set Private Note
 *
 * An empty `text` deletes the note.
 */
export const setPrivateNote = <ThrowOnError extends boolean = true>(options: Options<SetPrivateNoteData, ThrowOnError>) => (options.client ?? client).put<SetPrivateNoteResponses, SetPrivateNoteErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/private-note',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Account
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Get Account
 */
export const getAccount = <ThrowOnError extends boolean = true>(options?: Options<GetAccountData, ThrowOnError>) => (options?.client ?? client).get<GetAccountResponses, GetAccountErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Update Profile
 */
export const updateProfile = <ThrowOnError extends boolean = true>(options: Options<UpdateProfileData, ThrowOnError>) => (options.client ?? client).patch<UpdateProfileResponses, UpdateProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Username
 */
export const setUsername = <ThrowOnError extends boolean = true>(options: Options<SetUsernameData, ThrowOnError>) => (options.client ?? client).put<SetUsernameResponses, SetUsernameErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/username',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Onboarding Step
 */
export const setOnboardingStep = <ThrowOnError extends boolean = true>(options: Options<SetOnboardingStepData, ThrowOnError>) => (options.client ?? client).put<SetOnboardingStepResponses, SetOnboardingStepErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/onboarding',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Sign Out
 */
export const signOut = <ThrowOnError extends boolean = true>(options?: Options<SignOutData, ThrowOnError>) => (options?.client ?? client).post<SignOutResponses, SignOutErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/sign-out',
    ...options
});

/**
 * Export Account
 */
export const exportAccount = <ThrowOnError extends boolean = true>(options?: Options<ExportAccountData, ThrowOnError>) => (options?.client ?? client).get<ExportAccountResponses, ExportAccountErrors, ThrowOnError>({
    responseType: 'blob',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export',
    ...options
});

/**
 * List Map Areas
 *
 * The owned areas in and just around the viewport.
 */
export const listMapAreas = <ThrowOnError extends boolean = true>(options: Options<ListMapAreasData, ThrowOnError>) => (options.client ?? client).get<ListMapAreasResponses, ListMapAreasErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/areas',
    ...options
});

/**
 * Get Area By Position
 */
export const getAreaByPosition = <ThrowOnError extends boolean = true>(options: Options<GetAreaByPositionData, ThrowOnError>) => (options.client ?? client).get<GetAreaByPositionResponses, GetAreaByPositionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/areas/lookup',
    ...options
});

/**
 * Get Area
 */
export const getArea = <ThrowOnError extends boolean = true>(options: Options<GetAreaData, ThrowOnError>) => (options.client ?? client).get<GetAreaResponses, GetAreaErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/areas/{area_id}',
    ...options
});

/**
 * Get Area Ranking
 *
 * The top 50, followed by the viewer's row if it is not among them.
 */
export const getAreaRanking = <ThrowOnError extends boolean = true>(options: Options<GetAreaRankingData, ThrowOnError>) => (options.client ?? client).get<GetAreaRankingResponses, GetAreaRankingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/areas/{area_id}/ranking',
    ...options
});

/**
 * List Area Places
 *
 * Newest first.
 */
export const listAreaPlaces = <ThrowOnError extends boolean = true>(options: Options<ListAreaPlacesData, ThrowOnError>) => (options.client ?? client).get<ListAreaPlacesResponses, ListAreaPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/areas/{area_id}/places',
    ...options
});

/**
 * Get Area Standings
 *
 * The areas that the viewer owns, could take with one place, or could lose to one.
 */
export const getAreaStandings = <ThrowOnError extends boolean = true>(options: Options<GetAreaStandingsData, ThrowOnError>) => (options.client ?? client).get<GetAreaStandingsResponses, GetAreaStandingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/area-standings',
    ...options
});

/**
 * List User Areas
 *
 * The areas that the user owns, most recently taken first.
 */
export const listUserAreas = <ThrowOnError extends boolean = true>(options: Options<ListUserAreasData, ThrowOnError>) => (options.client ?? client).get<ListUserAreasResponses, ListUserAreasErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/areas',
    ...options
});

/**
 * List Search Matches
 *
 * Titles and cities that match text as it is typed.
 */
export const listSearchMatches = <ThrowOnError extends boolean = true>(options: Options<ListSearchMatchesData, ThrowOnError>) => (options.client ?? client).get<ListSearchMatchesResponses, ListSearchMatchesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search',
    ...options
});

/**
 * Ask Assistant
 *
 * Answers with places, or with a stored plan when the request names a number of days.
 */
export const askAssistant = <ThrowOnError extends boolean = true>(options: Options<AskAssistantData, ThrowOnError>) => (options.client ?? client).post<AskAssistantResponses, AskAssistantErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/assistant/search',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Assistant Suggestions
 */
export const listAssistantSuggestions = <ThrowOnError extends boolean = true>(options: Options<ListAssistantSuggestionsData, ThrowOnError>) => (options.client ?? client).get<ListAssistantSuggestionsResponses, ListAssistantSuggestionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/assistant/suggestions',
    ...options
});

/**
 * List Chats
 *
 * The chats in `scope`, most recently active first.
 */
export const listChats = <ThrowOnError extends boolean = true>(options?: Options<ListChatsData, ThrowOnError>) => (options?.client ?? client).get<ListChatsResponses, ListChatsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats',
    ...options
});

/**
 * Open Direct Chat
 *
 * Returns the viewer's one direct chat with the user, creating it if needed.
 */
export const openDirectChat = <ThrowOnError extends boolean = true>(options: Options<OpenDirectChatData, ThrowOnError>) => (options.client ?? client).post<OpenDirectChatResponses, OpenDirectChatErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Chat Counts
 */
export const getChatCounts = <ThrowOnError extends boolean = true>(options?: Options<GetChatCountsData, ThrowOnError>) => (options?.client ?? client).get<GetChatCountsResponses, GetChatCountsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/chat-counts',
    ...options
});

/**
 * List Closed Chats
 *
 * For reporting or blocking whoever wrote within 30 days and then blocked the viewer.
 */
export const listClosedChats = <ThrowOnError extends boolean = true>(options?: Options<ListClosedChatsData, ThrowOnError>) => (options?.client ?? client).get<ListClosedChatsResponses, ListClosedChatsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/closed-chats',
    ...options
});

/**
 * Dismiss Chat
 *
 * Removes a request or a closed chat from its list. The other user is not told.
 */
export const dismissChat = <ThrowOnError extends boolean = true>(options: Options<DismissChatData, ThrowOnError>) => (options.client ?? client).put<DismissChatResponses, DismissChatErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats/{chat_id}/dismissal',
    ...options
});

/**
 * Get Chat
 */
export const getChat = <ThrowOnError extends boolean = true>(options: Options<GetChatData, ThrowOnError>) => (options.client ?? client).get<GetChatResponses, GetChatErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats/{chat_id}',
    ...options
});

/**
 * List Messages
 *
 * The history, newest first.
 */
export const listMessages = <ThrowOnError extends boolean = true>(options: Options<ListMessagesData, ThrowOnError>) => (options.client ?? client).get<ListMessagesResponses, ListMessagesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats/{chat_id}/messages',
    ...options
});

/**
 * Create Message
 *
 * The socket's `message:send`, for a client that has no socket open.
 */
export const createMessage = <ThrowOnError extends boolean = true>(options: Options<CreateMessageData, ThrowOnError>) => (options.client ?? client).post<CreateMessageResponses, CreateMessageErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats/{chat_id}/messages',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Mark Chat Read
 */
export const markChatRead = <ThrowOnError extends boolean = true>(options: Options<MarkChatReadData, ThrowOnError>) => (options.client ?? client).put<MarkChatReadResponses, MarkChatReadErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/chats/{chat_id}/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Checkin
 */
export const createCheckin = <ThrowOnError extends boolean = true>(options: Options<CreateCheckinData, ThrowOnError>) => (options.client ?? client).post<CreateCheckinResponses, CreateCheckinErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/checkins',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Checkin Photo
 *
 * For any of the viewer's check-ins, also one without a place. The check-in stays.
 */
export const deleteCheckinPhoto = <ThrowOnError extends boolean = true>(options: Options<DeleteCheckinPhotoData, ThrowOnError>) => (options.client ?? client).delete<DeleteCheckinPhotoResponses, DeleteCheckinPhotoErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/checkins/{checkin_id}/photo',
    ...options
});

/**
 * Add Checkin Photo
 *
 * For the viewer's live check-in without a photo. The photo is from the same day and place.
 */
export const addCheckinPhoto = <ThrowOnError extends boolean = true>(options: Options<AddCheckinPhotoData, ThrowOnError>) => (options.client ?? client).put<AddCheckinPhotoResponses, AddCheckinPhotoErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/checkins/{checkin_id}/photo',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Visits
 *
 * The viewer's check-ins and own places with a photo, latest first.
 */
export const listVisits = <ThrowOnError extends boolean = true>(options?: Options<ListVisitsData, ThrowOnError>) => (options?.client ?? client).get<ListVisitsResponses, ListVisitsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/visits',
    ...options
});

/**
 * End Active Checkin
 */
export const endActiveCheckin = <ThrowOnError extends boolean = true>(options?: Options<EndActiveCheckinData, ThrowOnError>) => (options?.client ?? client).delete<EndActiveCheckinResponses, EndActiveCheckinErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/active-checkin',
    ...options
});

/**
 * Get Active Checkin
 */
export const getActiveCheckin = <ThrowOnError extends boolean = true>(options?: Options<GetActiveCheckinData, ThrowOnError>) => (options?.client ?? client).get<GetActiveCheckinResponses, GetActiveCheckinErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/active-checkin',
    ...options
});

/**
 * List Active Checkins
 *
 * Friends who shared a live check-in in the last 2 hours, latest first.
 */
export const listActiveCheckins = <ThrowOnError extends boolean = true>(options: Options<ListActiveCheckinsData, ThrowOnError>) => (options.client ?? client).get<ListActiveCheckinsResponses, ListActiveCheckinsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/checkins/active',
    ...options
});

/**
 * List Visitor Photos
 */
export const listVisitorPhotos = <ThrowOnError extends boolean = true>(options: Options<ListVisitorPhotosData, ThrowOnError>) => (options.client ?? client).get<ListVisitorPhotosResponses, ListVisitorPhotosErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/visitor-photos',
    ...options
});

/**
 * Delete Visitor Photo
 *
 * For the photo's author, and for the place's owner, after whose call the author keeps it.
 */
export const deleteVisitorPhoto = <ThrowOnError extends boolean = true>(options: Options<DeleteVisitorPhotoData, ThrowOnError>) => (options.client ?? client).delete<DeleteVisitorPhotoResponses, DeleteVisitorPhotoErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/visitor-photos/{photo_key}',
    ...options
});

/**
 * Get Nearest City
 */
export const getNearestCity = <ThrowOnError extends boolean = true>(options: Options<GetNearestCityData, ThrowOnError>) => (options.client ?? client).get<GetNearestCityResponses, GetNearestCityErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cities/nearest',
    ...options
});

/**
 * Search Cities
 *
 * With both `lat` and `lng`, nearer cities rank higher.
 */
export const searchCities = <ThrowOnError extends boolean = true>(options: Options<SearchCitiesData, ThrowOnError>) => (options.client ?? client).get<SearchCitiesResponses, SearchCitiesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cities',
    ...options
});

/**
 * List Discover Places
 *
 * Ranked by nearness, recency and love. Pass the same position with every cursor.
 */
export const listDiscoverPlaces = <ThrowOnError extends boolean = true>(options?: Options<ListDiscoverPlacesData, ThrowOnError>) => (options?.client ?? client).get<ListDiscoverPlacesResponses, ListDiscoverPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/discover',
    ...options
});

/**
 * Preview Import
 *
 * Reads a file's places. Nothing is stored.
 */
export const previewImport = <ThrowOnError extends boolean = true>(options: Options<PreviewImportData, ThrowOnError>) => (options.client ?? client).post<PreviewImportResponses, PreviewImportErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/preview',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * List Imports
 *
 * The imports that still hold a place, newest first.
 */
export const listImports = <ThrowOnError extends boolean = true>(options?: Options<ListImportsData, ThrowOnError>) => (options?.client ?? client).get<ListImportsResponses, ListImportsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports',
    ...options
});

/**
 * Create Import
 */
export const createImport = <ThrowOnError extends boolean = true>(options: Options<CreateImportData, ThrowOnError>) => (options.client ?? client).post<CreateImportResponses, CreateImportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Add Import Places
 *
 * Stores a preview's places and skips duplicates. Equal fingerprints in a batch are merged.
 */
export const addImportPlaces = <ThrowOnError extends boolean = true>(options: Options<AddImportPlacesData, ThrowOnError>) => (options.client ?? client).post<AddImportPlacesResponses, AddImportPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/{import_id}/places',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Undo Import
 *
 * Deletes the import's places, except those with a check-in.
 */
export const undoImport = <ThrowOnError extends boolean = true>(options: Options<UndoImportData, ThrowOnError>) => (options.client ?? client).delete<UndoImportResponses, UndoImportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/{import_id}',
    ...options
});

/**
 * List Unlocated Places
 *
 * The imported places that need a position, by title.
 */
export const listUnlocatedPlaces = <ThrowOnError extends boolean = true>(options?: Options<ListUnlocatedPlacesData, ThrowOnError>) => (options?.client ?? client).get<ListUnlocatedPlacesResponses, ListUnlocatedPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/unlocated-places',
    ...options
});

/**
 * Locate Place
 *
 * Turns it into a private place with the same id.
 */
export const locatePlace = <ThrowOnError extends boolean = true>(options: Options<LocatePlaceData, ThrowOnError>) => (options.client ?? client).put<LocatePlaceResponses, LocatePlaceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/unlocated-places/{unlocated_id}/location',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Unlocated Place
 */
export const deleteUnlocatedPlace = <ThrowOnError extends boolean = true>(options: Options<DeleteUnlocatedPlaceData, ThrowOnError>) => (options.client ?? client).delete<DeleteUnlocatedPlaceResponses, DeleteUnlocatedPlaceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/unlocated-places/{unlocated_id}',
    ...options
});

/**
 * List Share Links
 *
 * The viewer's links, newest first.
 */
export const listShareLinks = <ThrowOnError extends boolean = true>(options?: Options<ListShareLinksData, ThrowOnError>) => (options?.client ?? client).get<ListShareLinksResponses, ListShareLinksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/share-links',
    ...options
});

/**
 * Create Share Link
 *
 * Returns the viewer's link to the target if one exists.
 */
export const createShareLink = <ThrowOnError extends boolean = true>(options: Options<CreateShareLinkData, ThrowOnError>) => (options.client ?? client).post<CreateShareLinkResponses, CreateShareLinkErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/share-links',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Revoke Share Link
 */
export const revokeShareLink = <ThrowOnError extends boolean = true>(options: Options<RevokeShareLinkData, ThrowOnError>) => (options.client ?? client).delete<RevokeShareLinkResponses, RevokeShareLinkErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/share-links/{token}',
    ...options
});

/**
 * Get Link Preview
 */
export const getLinkPreview = <ThrowOnError extends boolean = true>(options: Options<GetLinkPreviewData, ThrowOnError>) => (options.client ?? client).get<GetLinkPreviewResponses, GetLinkPreviewErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/share-links/{token}',
    ...options
});

/**
 * Accept Share Link
 *
 * Joins the list or the meetup, or makes friends with a creator who shared their own profile.
 *
 * It changes nothing for any other link.
 */
export const acceptShareLink = <ThrowOnError extends boolean = true>(options: Options<AcceptShareLinkData, ThrowOnError>) => (options.client ?? client).put<AcceptShareLinkResponses, AcceptShareLinkErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/share-links/{token}/acceptance',
    ...options
});

/**
 * List Shared Lists
 *
 * The viewer's lists, most recently changed first.
 */
export const listSharedLists = <ThrowOnError extends boolean = true>(options?: Options<ListSharedListsData, ThrowOnError>) => (options?.client ?? client).get<ListSharedListsResponses, ListSharedListsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists',
    ...options
});

/**
 * Create List
 */
export const createList = <ThrowOnError extends boolean = true>(options: Options<CreateListData, ThrowOnError>) => (options.client ?? client).post<CreateListResponses, CreateListErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete List
 */
export const deleteList = <ThrowOnError extends boolean = true>(options: Options<DeleteListData, ThrowOnError>) => (options.client ?? client).delete<DeleteListResponses, DeleteListErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}',
    ...options
});

/**
 * Get List
 */
export const getList = <ThrowOnError extends boolean = true>(options: Options<GetListData, ThrowOnError>) => (options.client ?? client).get<GetListResponses, GetListErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}',
    ...options
});

/**
 * Rename List
 */
export const renameList = <ThrowOnError extends boolean = true>(options: Options<RenameListData, ThrowOnError>) => (options.client ?? client).patch<RenameListResponses, RenameListErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Member Candidates
 *
 * The viewer's friends who are not members, by username.
 */
export const listMemberCandidates = <ThrowOnError extends boolean = true>(options: Options<ListMemberCandidatesData, ThrowOnError>) => (options.client ?? client).get<ListMemberCandidatesResponses, ListMemberCandidatesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/candidates',
    ...options
});

/**
 * Remove List Member
 *
 * With the viewer's own id, leaves the list. An owner who leaves transfers it.
 */
export const removeListMember = <ThrowOnError extends boolean = true>(options: Options<RemoveListMemberData, ThrowOnError>) => (options.client ?? client).delete<RemoveListMemberResponses, RemoveListMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/members/{user_id}',
    ...options
});

/**
 * Add List Member
 */
export const addListMember = <ThrowOnError extends boolean = true>(options: Options<AddListMemberData, ThrowOnError>) => (options.client ?? client).put<AddListMemberResponses, AddListMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/members/{user_id}',
    ...options
});

/**
 * List Shared List Entries
 *
 * Most votes first, then in the order added.
 */
export const listSharedListEntries = <ThrowOnError extends boolean = true>(options: Options<ListSharedListEntriesData, ThrowOnError>) => (options.client ?? client).get<ListSharedListEntriesResponses, ListSharedListEntriesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/places',
    ...options
});

/**
 * Add List Places
 *
 * Adds all of the places or none. Safe to repeat.
 */
export const addListPlaces = <ThrowOnError extends boolean = true>(options: Options<AddListPlacesData, ThrowOnError>) => (options.client ?? client).post<AddListPlacesResponses, AddListPlacesErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/places',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove List Place
 */
export const removeListPlace = <ThrowOnError extends boolean = true>(options: Options<RemoveListPlaceData, ThrowOnError>) => (options.client ?? client).delete<RemoveListPlaceResponses, RemoveListPlaceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/places/{place_id}',
    ...options
});

/**
 * Add List Place
 */
export const addListPlace = <ThrowOnError extends boolean = true>(options: Options<AddListPlaceData, ThrowOnError>) => (options.client ?? client).put<AddListPlaceResponses, AddListPlaceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/places/{place_id}',
    ...options
});

/**
 * Remove List Vote
 */
export const removeListVote = <ThrowOnError extends boolean = true>(options: Options<RemoveListVoteData, ThrowOnError>) => (options.client ?? client).delete<RemoveListVoteResponses, RemoveListVoteErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/places/{place_id}/vote',
    ...options
});

/**
 * Add List Vote
 */
export const addListVote = <ThrowOnError extends boolean = true>(options: Options<AddListVoteData, ThrowOnError>) => (options.client ?? client).put<AddListVoteResponses, AddListVoteErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/places/{place_id}/vote',
    ...options
});

/**
 * List Nearby Meetups
 *
 * The meetups within 100 km that have not ended, earliest first.
 */
export const listNearbyMeetups = <ThrowOnError extends boolean = true>(options: Options<ListNearbyMeetupsData, ThrowOnError>) => (options.client ?? client).get<ListNearbyMeetupsResponses, ListNearbyMeetupsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups',
    ...options
});

/**
 * Create Meetup
 */
export const createMeetup = <ThrowOnError extends boolean = true>(options: Options<CreateMeetupData, ThrowOnError>) => (options.client ?? client).post<CreateMeetupResponses, CreateMeetupErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Meetup Markers
 */
export const listMeetupMarkers = <ThrowOnError extends boolean = true>(options: Options<ListMeetupMarkersData, ThrowOnError>) => (options.client ?? client).get<ListMeetupMarkersResponses, ListMeetupMarkersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/markers',
    ...options
});

/**
 * Cancel Meetup
 *
 * The meetup leaves the map and the panel. Its chat remains.
 */
export const cancelMeetup = <ThrowOnError extends boolean = true>(options: Options<CancelMeetupData, ThrowOnError>) => (options.client ?? client).delete<CancelMeetupResponses, CancelMeetupErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}',
    ...options
});

/**
 * Get Meetup
 */
export const getMeetup = <ThrowOnError extends boolean = true>(options: Options<GetMeetupData, ThrowOnError>) => (options.client ?? client).get<GetMeetupResponses, GetMeetupErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}',
    ...options
});

/**
 * Update Meetup
 */
export const updateMeetup = <ThrowOnError extends boolean = true>(options: Options<UpdateMeetupData, ThrowOnError>) => (options.client ?? client).patch<UpdateMeetupResponses, UpdateMeetupErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Leave Meetup
 *
 * Also declines the viewer's invitation.
 */
export const leaveMeetup = <ThrowOnError extends boolean = true>(options: Options<LeaveMeetupData, ThrowOnError>) => (options.client ?? client).delete<LeaveMeetupResponses, LeaveMeetupErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/attendance',
    ...options
});

/**
 * Join Meetup
 */
export const joinMeetup = <ThrowOnError extends boolean = true>(options: Options<JoinMeetupData, ThrowOnError>) => (options.client ?? client).put<JoinMeetupResponses, JoinMeetupErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/attendance',
    ...options
});

/**
 * List Meetup Attendees
 *
 * The host first. A viewer who does not attend gets only the host and their own friends.
 */
export const listMeetupAttendees = <ThrowOnError extends boolean = true>(options: Options<ListMeetupAttendeesData, ThrowOnError>) => (options.client ?? client).get<ListMeetupAttendeesResponses, ListMeetupAttendeesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/attendees',
    ...options
});

/**
 * Remove Meetup Attendee
 *
 * The removed user no longer sees the meetup, so cannot join again.
 */
export const removeMeetupAttendee = <ThrowOnError extends boolean = true>(options: Options<RemoveMeetupAttendeeData, ThrowOnError>) => (options.client ?? client).delete<RemoveMeetupAttendeeResponses, RemoveMeetupAttendeeErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/attendees/{user_id}',
    ...options
});

/**
 * List Meetup Invitees
 *
 * The invitees who do not attend. Only the host may see them.
 */
export const listMeetupInvitees = <ThrowOnError extends boolean = true>(options: Options<ListMeetupInviteesData, ThrowOnError>) => (options.client ?? client).get<ListMeetupInviteesResponses, ListMeetupInviteesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/invitations',
    ...options
});

/**
 * Invite To Meetup
 *
 * An existing invitation keeps its answer.
 */
export const inviteToMeetup = <ThrowOnError extends boolean = true>(options: Options<InviteToMeetupData, ThrowOnError>) => (options.client ?? client).post<InviteToMeetupResponses, InviteToMeetupErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/invitations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Withdraw Meetup Invitation
 */
export const withdrawMeetupInvitation = <ThrowOnError extends boolean = true>(options: Options<WithdrawMeetupInvitationData, ThrowOnError>) => (options.client ?? client).delete<WithdrawMeetupInvitationResponses, WithdrawMeetupInvitationErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/meetups/{meetup_id}/invitations/{user_id}',
    ...options
});

/**
 * List Shared List Meetups
 *
 * The meetups made from the list that have not ended, earliest first.
 */
export const listSharedListMeetups = <ThrowOnError extends boolean = true>(options: Options<ListSharedListMeetupsData, ThrowOnError>) => (options.client ?? client).get<ListSharedListMeetupsResponses, ListSharedListMeetupsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/meetups',
    ...options
});

/**
 * List Place Meetups
 *
 * The meetups at the place that have not ended, earliest first.
 */
export const listPlaceMeetups = <ThrowOnError extends boolean = true>(options: Options<ListPlaceMeetupsData, ThrowOnError>) => (options.client ?? client).get<ListPlaceMeetupsResponses, ListPlaceMeetupsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/meetups',
    ...options
});

/**
 * Get Place Time
 */
export const getPlaceTime = <ThrowOnError extends boolean = true>(options: Options<GetPlaceTimeData, ThrowOnError>) => (options.client ?? client).get<GetPlaceTimeResponses, GetPlaceTimeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/time',
    ...options
});

/**
 * Create Report
 *
 * A repeated report replaces the reason and comment of the viewer's open one.
 */
export const createReport = <ThrowOnError extends boolean = true>(options: Options<CreateReportData, ThrowOnError>) => (options.client ?? client).post<CreateReportResponses, CreateReportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Notes
 *
 * The note that was submitted with the place, then the others, newest first.
 */
export const listNotes = <ThrowOnError extends boolean = true>(options: Options<ListNotesData, ThrowOnError>) => (options.client ?? client).get<ListNotesResponses, ListNotesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/notes',
    ...options
});

/**
 * Create Note
 */
export const createNote = <ThrowOnError extends boolean = true>(options: Options<CreateNoteData, ThrowOnError>) => (options.client ?? client).post<CreateNoteResponses, CreateNoteErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/notes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Note
 *
 * For the note's author and the place's owner.
 */
export const deleteNote = <ThrowOnError extends boolean = true>(options: Options<DeleteNoteData, ThrowOnError>) => (options.client ?? client).delete<DeleteNoteResponses, DeleteNoteErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{note_id}',
    ...options
});

/**
 * Remove Reaction
 */
export const removeReaction = <ThrowOnError extends boolean = true>(options: Options<RemoveReactionData, ThrowOnError>) => (options.client ?? client).delete<RemoveReactionResponses, RemoveReactionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{note_id}/reaction',
    ...options
});

/**
 * Set Reaction
 *
 * Replaces the viewer's previous reaction.
 */
export const setReaction = <ThrowOnError extends boolean = true>(options: Options<SetReactionData, ThrowOnError>) => (options.client ?? client).put<SetReactionResponses, SetReactionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{note_id}/reaction',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Notifications
 */
export const listNotifications = <ThrowOnError extends boolean = true>(options?: Options<ListNotificationsData, ThrowOnError>) => (options?.client ?? client).get<ListNotificationsResponses, ListNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications',
    ...options
});

/**
 * Get Inbox Status
 */
export const getInboxStatus = <ThrowOnError extends boolean = true>(options?: Options<GetInboxStatusData, ThrowOnError>) => (options?.client ?? client).get<GetInboxStatusResponses, GetInboxStatusErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/status',
    ...options
});

/**
 * List Due Pushes
 *
 * For a background wake-up, which has no socket. Listing a push does not use the cap.
 */
export const listDuePushes = <ThrowOnError extends boolean = true>(options?: Options<ListDuePushesData, ThrowOnError>) => (options?.client ?? client).get<ListDuePushesResponses, ListDuePushesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/due',
    ...options
});

/**
 * Mark Notifications Read
 */
export const markNotificationsRead = <ThrowOnError extends boolean = true>(options: Options<MarkNotificationsReadData, ThrowOnError>) => (options.client ?? client).put<MarkNotificationsReadResponses, MarkNotificationsReadErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Claim Push
 *
 * Call on `notification:new` or for a due push, and display only what this returns.
 */
export const claimPush = <ThrowOnError extends boolean = true>(options: Options<ClaimPushData, ThrowOnError>) => (options.client ?? client).post<ClaimPushResponses, ClaimPushErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/{notification_id}/claim',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Confirm Push
 *
 * Call after displaying a claimed push. Until then it is announced again.
 */
export const confirmPush = <ThrowOnError extends boolean = true>(options: Options<ConfirmPushData, ThrowOnError>) => (options.client ?? client).put<ConfirmPushResponses, ConfirmPushErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/{notification_id}/delivery',
    ...options
});

/**
 * List Notification Preferences
 */
export const listNotificationPreferences = <ThrowOnError extends boolean = true>(options?: Options<ListNotificationPreferencesData, ThrowOnError>) => (options?.client ?? client).get<ListNotificationPreferencesResponses, ListNotificationPreferencesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notification-preferences',
    ...options
});

/**
 * Set Notification Preference
 */
export const setNotificationPreference = <ThrowOnError extends boolean = true>(options: Options<SetNotificationPreferenceData, ThrowOnError>) => (options.client ?? client).put<SetNotificationPreferenceResponses, SetNotificationPreferenceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notification-preferences/{notification_type}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Report Device
 *
 * The position is stored rounded to about 1 km. An unknown time zone is ignored.
 */
export const reportDevice = <ThrowOnError extends boolean = true>(options: Options<ReportDeviceData, ThrowOnError>) => (options.client ?? client).patch<ReportDeviceResponses, ReportDeviceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/device',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Offline Places
 *
 * A whole section of `GET /me/map`, or the viewer's 1,000 newest public places.
 */
export const listOfflinePlaces = <ThrowOnError extends boolean = true>(options: Options<ListOfflinePlacesData, ThrowOnError>) => (options.client ?? client).get<ListOfflinePlacesResponses, ListOfflinePlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/places',
    ...options
});

/**
 * List Offline Visits
 *
 * The latest 20,000 items of `GET /me/visits`.
 */
export const listOfflineVisits = <ThrowOnError extends boolean = true>(options?: Options<ListOfflineVisitsData, ThrowOnError>) => (options?.client ?? client).get<ListOfflineVisitsResponses, ListOfflineVisitsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/visits',
    ...options
});

/**
 * List Offline Lists
 *
 * The 50 most recently changed lists, with all their entries.
 */
export const listOfflineLists = <ThrowOnError extends boolean = true>(options?: Options<ListOfflineListsData, ThrowOnError>) => (options?.client ?? client).get<ListOfflineListsResponses, ListOfflineListsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/lists',
    ...options
});

/**
 * List Offline Plans
 *
 * The 30 newest plans.
 */
export const listOfflinePlans = <ThrowOnError extends boolean = true>(options?: Options<ListOfflinePlansData, ThrowOnError>) => (options?.client ?? client).get<ListOfflinePlansResponses, ListOfflinePlansErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/plans',
    ...options
});

/**
 * List Offline Meetups
 *
 * Up to 30 joined meetups: the next ones, then those that ended in the last 7 days.
 */
export const listOfflineMeetups = <ThrowOnError extends boolean = true>(options?: Options<ListOfflineMeetupsData, ThrowOnError>) => (options?.client ?? client).get<ListOfflineMeetupsResponses, ListOfflineMeetupsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/meetups',
    ...options
});

/**
 * List Offline Chats
 *
 * The 20 most recently active chats, each with the first page of its history.
 */
export const listOfflineChats = <ThrowOnError extends boolean = true>(options?: Options<ListOfflineChatsData, ThrowOnError>) => (options?.client ?? client).get<ListOfflineChatsResponses, ListOfflineChatsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/chats',
    ...options
});

/**
 * List Offline Place Details
 *
 * Up to 200 planned, saved, visited or private places, each with its first 5 notes.
 */
export const listOfflinePlaceDetails = <ThrowOnError extends boolean = true>(options?: Options<ListOfflinePlaceDetailsData, ThrowOnError>) => (options?.client ?? client).get<ListOfflinePlaceDetailsResponses, ListOfflinePlaceDetailsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/place-details',
    ...options
});

/**
 * List Offline Upcoming Meetups
 *
 * Up to 100 meetups of the offline lists and places that have not ended, earliest first.
 */
export const listOfflineUpcomingMeetups = <ThrowOnError extends boolean = true>(options?: Options<ListOfflineUpcomingMeetupsData, ThrowOnError>) => (options?.client ?? client).get<ListOfflineUpcomingMeetupsResponses, ListOfflineUpcomingMeetupsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/offline/upcoming-meetups',
    ...options
});

/**
 * List Plans
 *
 * The viewer's plans from `POST /assistant/search` and those of their lists, newest first.
 */
export const listPlans = <ThrowOnError extends boolean = true>(options?: Options<ListPlansData, ThrowOnError>) => (options?.client ?? client).get<ListPlansResponses, ListPlansErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans',
    ...options
});

/**
 * Delete Plan
 */
export const deletePlan = <ThrowOnError extends boolean = true>(options: Options<DeletePlanData, ThrowOnError>) => (options.client ?? client).delete<DeletePlanResponses, DeletePlanErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}',
    ...options
});

/**
 * Get Plan
 */
export const getPlan = <ThrowOnError extends boolean = true>(options: Options<GetPlanData, ThrowOnError>) => (options.client ?? client).get<GetPlanResponses, GetPlanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}',
    ...options
});

/**
 * Rename Plan
 */
export const renamePlan = <ThrowOnError extends boolean = true>(options: Options<RenamePlanData, ThrowOnError>) => (options.client ?? client).patch<RenamePlanResponses, RenamePlanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create List Plan
 *
 * Plans the most voted places. A list has one plan: if it exists, it is returned unchanged.
 */
export const createListPlan = <ThrowOnError extends boolean = true>(options: Options<CreateListPlanData, ThrowOnError>) => (options.client ?? client).post<CreateListPlanResponses, CreateListPlanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{list_id}/plan',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Plan Day Start
 */
export const setPlanDayStart = <ThrowOnError extends boolean = true>(options: Options<SetPlanDayStartData, ThrowOnError>) => (options.client ?? client).put<SetPlanDayStartResponses, SetPlanDayStartErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/day-start',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Add Plan Stops
 *
 * Appends the places that the plan lacks to the day. Safe to repeat.
 */
export const addPlanStops = <ThrowOnError extends boolean = true>(options: Options<AddPlanStopsData, ThrowOnError>) => (options.client ?? client).post<AddPlanStopsResponses, AddPlanStopsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/stops',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove Plan Stop
 *
 * A day that loses its only stop is removed too.
 */
export const removePlanStop = <ThrowOnError extends boolean = true>(options: Options<RemovePlanStopData, ThrowOnError>) => (options.client ?? client).delete<RemovePlanStopResponses, RemovePlanStopErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/stops/{stop_id}',
    ...options
});

/**
 * Update Plan Stop
 */
export const updatePlanStop = <ThrowOnError extends boolean = true>(options: Options<UpdatePlanStopData, ThrowOnError>) => (options.client ?? client).patch<UpdatePlanStopResponses, UpdatePlanStopErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/stops/{stop_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Replace Plan Stop
 */
export const replacePlanStop = <ThrowOnError extends boolean = true>(options: Options<ReplacePlanStopData, ThrowOnError>) => (options.client ?? client).put<ReplacePlanStopResponses, ReplacePlanStopErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/stops/{stop_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reorder Plan Stops
 */
export const reorderPlanStops = <ThrowOnError extends boolean = true>(options: Options<ReorderPlanStopsData, ThrowOnError>) => (options.client ?? client).put<ReorderPlanStopsResponses, ReorderPlanStopsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/stop-order',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Stop Alternatives
 *
 * Nearby places that the plan lacks, preferring the stop's category.
 */
export const listStopAlternatives = <ThrowOnError extends boolean = true>(options: Options<ListStopAlternativesData, ThrowOnError>) => (options.client ?? client).get<ListStopAlternativesResponses, ListStopAlternativesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/plans/{plan_id}/stops/{stop_id}/alternatives',
    ...options
});

/**
 * Get Profile
 */
export const getProfile = <ThrowOnError extends boolean = true>(options: Options<GetProfileData, ThrowOnError>) => (options.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}',
    ...options
});

/**
 * List User Places
 *
 * Public places, newest first. The owner also gets those that an operator has hidden.
 */
export const listUserPlaces = <ThrowOnError extends boolean = true>(options: Options<ListUserPlacesData, ThrowOnError>) => (options.client ?? client).get<ListUserPlacesResponses, ListUserPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/places',
    ...options
});

/**
 * Log Profile View
 */
export const logProfileView = <ThrowOnError extends boolean = true>(options: Options<LogProfileViewData, ThrowOnError>) => (options.client ?? client).post<LogProfileViewResponses, LogProfileViewErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/views',
    ...options
});

/**
 * Verify Purchase
 */
export const verifyPurchase = <ThrowOnError extends boolean = true>(options: Options<VerifyPurchaseData, ThrowOnError>) => (options.client ?? client).post<VerifyPurchaseResponses, VerifyPurchaseErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchases/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Weekly Ranking
 *
 * The top 10 by places shared since Monday in `timeZone`, in `cityId` or else worldwide.
 *
 * An unknown zone means UTC.
 */
export const getWeeklyRanking = <ThrowOnError extends boolean = true>(options?: Options<GetWeeklyRankingData, ThrowOnError>) => (options?.client ?? client).get<GetWeeklyRankingResponses, GetWeeklyRankingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rankings/week',
    ...options
});

/**
 * Get City Ranking
 *
 * The top 100 by the sum of their area scores in the city.
 */
export const getCityRanking = <ThrowOnError extends boolean = true>(options: Options<GetCityRankingData, ThrowOnError>) => (options.client ?? client).get<GetCityRankingResponses, GetCityRankingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rankings/cities/{city_id}',
    ...options
});

/**
 * Get Places Ranking
 *
 * The top 100 by check-ins with a photo.
 */
export const getPlacesRanking = <ThrowOnError extends boolean = true>(options?: Options<GetPlacesRankingData, ThrowOnError>) => (options?.client ?? client).get<GetPlacesRankingResponses, GetPlacesRankingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rankings/places',
    ...options
});

/**
 * Get Areas Ranking
 *
 * The top 100 by owned areas.
 */
export const getAreasRanking = <ThrowOnError extends boolean = true>(options?: Options<GetAreasRankingData, ThrowOnError>) => (options?.client ?? client).get<GetAreasRankingResponses, GetAreasRankingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rankings/areas',
    ...options
});

/**
 * Get User Badges
 */
export const getUserBadges = <ThrowOnError extends boolean = true>(options: Options<GetUserBadgesData, ThrowOnError>) => (options.client ?? client).get<GetUserBadgesResponses, GetUserBadgesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/badges',
    ...options
});

/**
 * Unsave Place
 */
export const unsavePlace = <ThrowOnError extends boolean = true>(options: Options<UnsavePlaceData, ThrowOnError>) => (options.client ?? client).delete<UnsavePlaceResponses, UnsavePlaceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/save',
    ...options
});

/**
 * Save Place
 */
export const savePlace = <ThrowOnError extends boolean = true>(options: Options<SavePlaceData, ThrowOnError>) => (options.client ?? client).put<SavePlaceResponses, SavePlaceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/save',
    ...options
});

/**
 * List My Map Places
 *
 * Newest first. The `private` section holds the viewer's private and hidden places.
 */
export const listMyMapPlaces = <ThrowOnError extends boolean = true>(options: Options<ListMyMapPlacesData, ThrowOnError>) => (options.client ?? client).get<ListMyMapPlacesResponses, ListMyMapPlacesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/map',
    ...options
});

/**
 * Unfollow User
 */
export const unfollowUser = <ThrowOnError extends boolean = true>(options: Options<UnfollowUserData, ThrowOnError>) => (options.client ?? client).delete<UnfollowUserResponses, UnfollowUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/follow',
    ...options
});

/**
 * Follow User
 */
export const followUser = <ThrowOnError extends boolean = true>(options: Options<FollowUserData, ThrowOnError>) => (options.client ?? client).put<FollowUserResponses, FollowUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/follow',
    ...options
});

/**
 * Remove Follower
 *
 * The user is not notified, and may follow again.
 */
export const removeFollower = <ThrowOnError extends boolean = true>(options: Options<RemoveFollowerData, ThrowOnError>) => (options.client ?? client).delete<RemoveFollowerResponses, RemoveFollowerErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/followers/{user_id}',
    ...options
});

/**
 * Unblock User
 */
export const unblockUser = <ThrowOnError extends boolean = true>(options: Options<UnblockUserData, ThrowOnError>) => (options.client ?? client).delete<UnblockUserResponses, UnblockUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/block',
    ...options
});

/**
 * Block User
 */
export const blockUser = <ThrowOnError extends boolean = true>(options: Options<BlockUserData, ThrowOnError>) => (options.client ?? client).put<BlockUserResponses, BlockUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/block',
    ...options
});

/**
 * Search Users
 *
 * Matches a username prefix. An exact match comes first.
 */
export const searchUsers = <ThrowOnError extends boolean = true>(options: Options<SearchUsersData, ThrowOnError>) => (options.client ?? client).get<SearchUsersResponses, SearchUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users',
    ...options
});

/**
 * List Followers
 */
export const listFollowers = <ThrowOnError extends boolean = true>(options: Options<ListFollowersData, ThrowOnError>) => (options.client ?? client).get<ListFollowersResponses, ListFollowersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/followers',
    ...options
});

/**
 * List Followees
 */
export const listFollowees = <ThrowOnError extends boolean = true>(options: Options<ListFolloweesData, ThrowOnError>) => (options.client ?? client).get<ListFolloweesResponses, ListFolloweesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{user_id}/followees',
    ...options
});

/**
 * List Friends
 *
 * Mutual follows, by display name.
 */
export const listFriends = <ThrowOnError extends boolean = true>(options?: Options<ListFriendsData, ThrowOnError>) => (options?.client ?? client).get<ListFriendsResponses, ListFriendsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/friends',
    ...options
});

/**
 * List One Way Followers
 *
 * The followers that the viewer does not follow, newest first.
 */
export const listOneWayFollowers = <ThrowOnError extends boolean = true>(options?: Options<ListOneWayFollowersData, ThrowOnError>) => (options?.client ?? client).get<ListOneWayFollowersResponses, ListOneWayFollowersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/one-way-followers',
    ...options
});

/**
 * List Blocked Users
 */
export const listBlockedUsers = <ThrowOnError extends boolean = true>(options?: Options<ListBlockedUsersData, ThrowOnError>) => (options?.client ?? client).get<ListBlockedUsersResponses, ListBlockedUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/blocks',
    ...options
});

/**
 * List Similar Users
 *
 * Users not yet followed, by the overlap of loved and created public places.
 */
export const listSimilarUsers = <ThrowOnError extends boolean = true>(options?: Options<ListSimilarUsersData, ThrowOnError>) => (options?.client ?? client).get<ListSimilarUsersResponses, ListSimilarUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/similar-users',
    ...options
});

/**
 * List Suggested Users
 *
 * Contributors not yet followed: those near the position first, then global ones.
 */
export const listSuggestedUsers = <ThrowOnError extends boolean = true>(options?: Options<ListSuggestedUsersData, ThrowOnError>) => (options?.client ?? client).get<ListSuggestedUsersResponses, ListSuggestedUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/suggested-users',
    ...options
});

/**
 * Match Contacts
 *
 * Finds the users who allow contact matching. The hashes are not stored.
 */
export const matchContacts = <ThrowOnError extends boolean = true>(options: Options<MatchContactsData, ThrowOnError>) => (options.client ?? client).post<MatchContactsResponses, MatchContactsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/contacts/match',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List User Summaries
 *
 * Those of up to 100 users that the viewer may see.
 */
export const listUserSummaries = <ThrowOnError extends boolean = true>(options: Options<ListUserSummariesData, ThrowOnError>) => (options.client ?? client).get<ListUserSummariesResponses, ListUserSummariesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/user-summaries',
    ...options
});

/**
 * List Songs
 *
 * The viewer's own songs, then the others by heart count.
 */
export const listSongs = <ThrowOnError extends boolean = true>(options: Options<ListSongsData, ThrowOnError>) => (options.client ?? client).get<ListSongsResponses, ListSongsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/songs',
    ...options
});

/**
 * Create Song
 */
export const createSong = <ThrowOnError extends boolean = true>(options: Options<CreateSongData, ThrowOnError>) => (options.client ?? client).post<CreateSongResponses, CreateSongErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/places/{place_id}/songs',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Song
 */
export const deleteSong = <ThrowOnError extends boolean = true>(options: Options<DeleteSongData, ThrowOnError>) => (options.client ?? client).delete<DeleteSongResponses, DeleteSongErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/songs/{song_id}',
    ...options
});

/**
 * Remove Song Heart
 */
export const removeSongHeart = <ThrowOnError extends boolean = true>(options: Options<RemoveSongHeartData, ThrowOnError>) => (options.client ?? client).delete<RemoveSongHeartResponses, RemoveSongHeartErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/songs/{song_id}/heart',
    ...options
});

/**
 * Add Song Heart
 */
export const addSongHeart = <ThrowOnError extends boolean = true>(options: Options<AddSongHeartData, ThrowOnError>) => (options.client ?? client).put<AddSongHeartResponses, AddSongHeartErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/songs/{song_id}/heart',
    ...options
});
