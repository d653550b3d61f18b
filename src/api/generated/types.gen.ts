// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * Account
 *
 * A user as they see themselves. No other response holds an email address.
 */
export type Account = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Email
     */
    email: string;
    /**
     * Ispremium
     */
    isPremium: boolean;
    /**
     * Isfindablebycontacts
     */
    isFindableByContacts: boolean;
    /**
     * Hasfollowedonlymessages
     */
    hasFollowedOnlyMessages: boolean;
    onboardingStep: OnboardingStep;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ActiveCheckin
 */
export type ActiveCheckin = {
    user: UserSummary;
};

/**
 * ActiveCheckinStatus
 */
export type ActiveCheckinStatus = {
    checkin: OwnActiveCheckin | null;
};

/**
 * AreaContest
 *
 * One more place would change the owner: one by the viewer, or one by the viewer's rival.
 */
export type AreaContest = 'within_reach' | 'at_risk';

/**
 * AreaDetail
 */
export type AreaDetail = {
    /**
     * Id
     */
    id: string;
    bounds: Bounds;
    owner: UserSummary | null;
    /**
     * Ownedsince
     */
    ownedSince: string | null;
    contest: AreaContest | null;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Lovecount
     */
    loveCount: number;
    /**
     * Explorercount
     */
    explorerCount: number;
    /**
     * Leaderscore
     */
    leaderScore: number;
    /**
     * Viewerscore
     */
    viewerScore: number;
    /**
     * Requiredplacecount
     */
    requiredPlaceCount: number;
    /**
     * Leadpoints
     */
    leadPoints: number;
};

/**
 * AreaRanking
 */
export type AreaRanking = {
    /**
     * Rows
     */
    rows: Array<AreaRankingRow>;
};

/**
 * AreaRankingRow
 */
export type AreaRankingRow = {
    /**
     * Rank
     */
    rank: number | null;
    user: UserSummary | null;
    /**
     * Score
     */
    score: number;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Lovecount
     */
    loveCount: number;
};

/**
 * AreaStanding
 */
export type AreaStanding = {
    /**
     * Id
     */
    id: string;
    bounds: Bounds;
    owner: UserSummary | null;
    /**
     * Ownedsince
     */
    ownedSince: string | null;
    contest: AreaContest | null;
    /**
     * Scoredifference
     */
    scoreDifference: number;
    /**
     * Placetitle
     */
    placeTitle: string;
    /**
     * Placephotokey
     */
    placePhotoKey: string;
    /**
     * Cityname
     */
    cityName: string;
};

/**
 * AreaStandingList
 */
export type AreaStandingList = {
    /**
     * Count
     */
    count: number;
    /**
     * Areas
     */
    areas: Array<AreaStanding>;
};

/**
 * AreaStandings
 */
export type AreaStandings = {
    owned: AreaStandingList;
    withinReach: AreaStandingList;
    atRisk: AreaStandingList;
};

/**
 * AreaSummary
 */
export type AreaSummary = {
    /**
     * Id
     */
    id: string;
    bounds: Bounds;
    owner: UserSummary | null;
    /**
     * Ownedsince
     */
    ownedSince: string | null;
    contest: AreaContest | null;
};

/**
 * AreaTakenEvent
 *
 * Sent to the area's previous owner and to its new one.
 */
export type AreaTakenEvent = {
    /**
     * Type
     */
    type: 'area:taken';
    /**
     * Areaid
     */
    areaId: string;
    bounds: Bounds;
    /**
     * Isviewerowner
     */
    isViewerOwner: boolean;
};

/**
 * AssistantAnswer
 */
export type AssistantAnswer = {
    interpretation: Interpretation;
    /**
     * Relaxedfilters
     */
    relaxedFilters: Array<SearchFilter>;
    /**
     * Notices
     */
    notices: Array<SearchNotice>;
    /**
     * Unmatchedwords
     */
    unmatchedWords: Array<string>;
    /**
     * Places
     */
    places: Array<MatchedPlace>;
    plan: PlanDetail | null;
};

/**
 * AssistantRequest
 */
export type AssistantRequest = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Text
     */
    text: string;
    userPosition?: Position | null;
    /**
     * Removedfilters
     */
    removedFilters?: Array<SearchFilter>;
    /**
     * Removedcategories
     */
    removedCategories?: Array<Category>;
    /**
     * Removedterms
     */
    removedTerms?: Array<string>;
};

/**
 * Attendee
 */
export type Attendee = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Isblocked
     *
     * Only the host gets attendees whom they blocked, named as in `/me/blocks`.
     */
    isBlocked: boolean;
};

/**
 * AuthEvent
 */
export type AuthEvent = {
    /**
     * Type
     */
    type: 'auth';
    /**
     * Token
     */
    token: string;
};

/**
 * AuthOkEvent
 */
export type AuthOkEvent = {
    /**
     * Type
     */
    type: 'auth:ok';
};

/**
 * Badges
 */
export type Badges = {
    /**
     * Photocheckincount
     */
    photoCheckinCount: number;
    /**
     * Placeslevel
     */
    placesLevel: number;
    /**
     * Photosperlevel
     */
    photosPerLevel: number;
    /**
     * Requiredphotocount
     */
    requiredPhotoCount: number;
    /**
     * Ownedareacount
     */
    ownedAreaCount: number;
    /**
     * Areasrank
     */
    areasRank: number | null;
};

/**
 * BlockedUser
 *
 * The names are those at `blockedAt`, and empty if that user had blocked the viewer first.
 */
export type BlockedUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Blockedat
     */
    blockedAt: string;
};

/**
 * Bounds
 *
 * A box whose `west` exceeds its `east` crosses the antimeridian.
 */
export type Bounds = {
    /**
     * West
     */
    west: number;
    /**
     * South
     */
    south: number;
    /**
     * East
     */
    east: number;
    /**
     * North
     */
    north: number;
};

/**
 * Category
 */
export type Category = 'viewpoint' | 'cafe' | 'study' | 'hidden' | 'photo' | 'food' | 'nature' | 'other';

/**
 * ChatCounts
 *
 * `unreadChatCount` excludes requests.
 */
export type ChatCounts = {
    /**
     * Unreadchatcount
     */
    unreadChatCount: number;
    /**
     * Requestcount
     */
    requestCount: number;
    /**
     * Newrequestcount
     *
     * The requests that have unread messages.
     */
    newRequestCount: number;
};

/**
 * ChatJoinEvent
 *
 * `since` is the last sequence that the client holds. Without it, nothing is replayed.
 */
export type ChatJoinEvent = {
    /**
     * Type
     */
    type: 'chat:join';
    /**
     * Chatid
     */
    chatId: string;
    /**
     * Since
     */
    since?: number | null;
};

/**
 * ChatJoinedEvent
 *
 * Every message after `since` follows. A `since` above the requested one means a gap.
 */
export type ChatJoinedEvent = {
    /**
     * Type
     */
    type: 'chat:joined';
    /**
     * Chatid
     */
    chatId: string;
    /**
     * Since
     */
    since: number;
};

/**
 * ChatKind
 */
export type ChatKind = 'direct' | 'meetup' | 'list';

/**
 * ChatLeaveEvent
 */
export type ChatLeaveEvent = {
    /**
     * Type
     */
    type: 'chat:leave';
    /**
     * Chatid
     */
    chatId: string;
};

/**
 * ChatMessage
 *
 * A `place` message has a null `place` when the viewer may not see the place.
 *
 * A `list`, `plan` or `meetup` message has only that id, which is null after a deletion. Its own
 * route decides what the viewer sees of it.
 */
export type ChatMessage = {
    /**
     * Id
     */
    id: string;
    /**
     * Chatid
     */
    chatId: string;
    /**
     * Clientmessageid
     */
    clientMessageId: string;
    /**
     * Sequence
     */
    sequence: number;
    /**
     * Null only for a `meetup_cancelled` line that the host did not cause.
     */
    sender: UserSummary | null;
    kind: MessageKind;
    /**
     * Text
     */
    text: string | null;
    place: MessagePlace | null;
    /**
     * Listid
     */
    listId?: string | null;
    /**
     * Planid
     */
    planId?: string | null;
    /**
     * Meetupid
     */
    meetupId?: string | null;
    /**
     * Linktoken
     */
    linkToken?: string | null;
    /**
     * The new time of a `meetup_moved` line.
     */
    meetupTime: MeetupTime | null;
    /**
     * Hiddenreason
     *
     * Only its sender gets a hidden message.
     */
    hiddenReason: string | null;
    /**
     * Sentat
     */
    sentAt: string;
};

/**
 * ChatScope
 */
export type ChatScope = 'inbox' | 'requests';

/**
 * ChatSummary
 *
 * A `direct` chat has a `peer`; a `meetup` or `list` chat has a `title`.
 */
export type ChatSummary = {
    /**
     * Id
     */
    id: string;
    kind: ChatKind;
    /**
     * Title
     */
    title: string | null;
    /**
     * Meetupid
     */
    meetupId: string | null;
    /**
     * Listid
     */
    listId?: string | null;
    peer: UserSummary | null;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Isrequest
     */
    isRequest: boolean;
    /**
     * Why the viewer cannot send.
     */
    sendRestriction: SendRestriction | null;
    /**
     * Unreadcount
     */
    unreadCount: number;
    lastMessage: ChatMessage | null;
    /**
     * Updatedat
     */
    updatedAt: string;
};

/**
 * ChatUpdatedEvent
 *
 * A chat that this socket has not joined has a new message.
 */
export type ChatUpdatedEvent = {
    /**
     * Type
     */
    type: 'chat:updated';
    /**
     * Chatid
     */
    chatId: string;
};

/**
 * CheckinPhotoUpdate
 */
export type CheckinPhotoUpdate = {
    /**
     * Photokey
     */
    photoKey: string;
};

/**
 * CheckinSource
 */
export type CheckinSource = 'live' | 'gallery';

/**
 * CheckinSummary
 */
export type CheckinSummary = {
    /**
     * Id
     */
    id: string;
    source: CheckinSource;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Localdate
     */
    localDate: string;
};

/**
 * City
 */
export type City = {
    /**
     * Id
     */
    id: number;
    /**
     * Name
     */
    name: string;
    /**
     * Regionname
     */
    regionName: string | null;
    /**
     * Countrycode
     */
    countryCode: string;
    /**
     * Countryname
     */
    countryName: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timeZone: string;
    /**
     * Nearbycityname
     */
    nearbyCityName?: string | null;
};

/**
 * ClientEvent
 */
export type ClientEvent = ({
    type: 'auth';
} & AuthEvent) | ({
    type: 'ping';
} & PingEvent) | ({
    type: 'chat:join';
} & ChatJoinEvent) | ({
    type: 'chat:leave';
} & ChatLeaveEvent) | ({
    type: 'message:send';
} & MessageSendEvent);

/**
 * ClosedChat
 *
 * A direct chat whose peer wrote and then blocked the viewer. It holds no profile data.
 */
export type ClosedChat = {
    /**
     * Id
     */
    id: string;
    /**
     * Peerid
     */
    peerId: string;
    /**
     * Messageid
     *
     * The peer's last message.
     */
    messageId: string;
    /**
     * Text
     */
    text: string | null;
    /**
     * Sentat
     */
    sentAt: string;
};

/**
 * CodeRequest
 */
export type CodeRequest = {
    /**
     * Email
     */
    email: string;
};

/**
 * CodeVerification
 */
export type CodeVerification = {
    /**
     * Email
     */
    email: string;
    /**
     * Code
     */
    code: string;
};

/**
 * ColumnRole
 */
export type ColumnRole = 'title' | 'latitude' | 'longitude' | 'position' | 'link' | 'address' | 'note' | 'tags' | 'date' | 'extra' | 'ignored';

/**
 * ContactHashes
 *
 * Hex SHA-256 digests of lower-cased email addresses without whitespace.
 */
export type ContactHashes = {
    /**
     * Emailhashes
     */
    emailHashes: Array<string>;
};

/**
 * ContactMatch
 */
export type ContactMatch = {
    /**
     * Emailhash
     */
    emailHash: string;
    user: UserListItem;
};

/**
 * ContentType
 *
 * What an operator can hide.
 */
export type ContentType = 'place' | 'photo' | 'note' | 'song' | 'message' | 'meetup';

/**
 * DateOrder
 */
export type DateOrder = 'day_first' | 'month_first';

/**
 * DayStart
 */
export type DayStart = {
    /**
     * Dayindex
     */
    dayIndex: number;
    /**
     * Startmin
     *
     * Minutes after local midnight. Null removes the day's clock times.
     */
    startMin: number | null;
};

/**
 * DeviceReport
 *
 * An absent field keeps its previous value.
 */
export type DeviceReport = {
    /**
     * Timezone
     */
    timeZone?: string | null;
    position?: Position | null;
    /**
     * Pushtoken
     */
    pushToken?: string | null;
};

/**
 * DirectChatCreation
 */
export type DirectChatCreation = {
    /**
     * Userid
     */
    userId: string;
};

/**
 * DiscoverPlace
 */
export type DiscoverPlace = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Photokey
     */
    photoKey: string | null;
    visibility: Visibility;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Lovecount
     */
    loveCount: number;
    /**
     * Checkincount
     */
    checkinCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Publishat
     */
    publishAt: string | null;
    owner: UserSummary;
    /**
     * Isloved
     */
    isLoved: boolean;
    saveKind: SaveKind | null;
    /**
     * Privatenote
     */
    privateNote: string | null;
    lovedBy: UserSummary | null;
    /**
     * Isdistant
     */
    isDistant: boolean;
};

/**
 * DuePushes
 */
export type DuePushes = {
    /**
     * Notificationids
     *
     * In the order in which to claim them.
     */
    notificationIds: Array<string>;
};

/**
 * FieldError
 */
export type FieldError = {
    /**
     * Location
     */
    location: Array<string | number>;
    /**
     * Type
     */
    type: string;
};

/**
 * FileWarning
 */
export type FileWarning = {
    code: WarningCode;
    /**
     * Count
     */
    count: number;
};

/**
 * GalleryCheckinCreation
 */
export type GalleryCheckinCreation = {
    /**
     * Source
     */
    source: 'gallery';
    /**
     * Photokey
     */
    photoKey: string;
};

/**
 * HiddenContent
 */
export type HiddenContent = {
    contentType: ContentType;
    /**
     * Excerpt
     */
    excerpt: string;
    /**
     * Reason
     */
    reason: string;
};

/**
 * ImportBatch
 */
export type ImportBatch = {
    /**
     * Places
     */
    places: Array<ImportCandidate>;
};

/**
 * ImportCandidate
 */
export type ImportCandidate = {
    /**
     * Fingerprint
     */
    fingerprint: string;
    /**
     * Title
     */
    title: string | null;
    /**
     * Lat
     */
    lat: number | null;
    /**
     * Lng
     */
    lng: number | null;
    /**
     * Isapproximate
     */
    isApproximate: boolean;
    category: Category;
    /**
     * Privatenote
     */
    privateNote: string;
    /**
     * Createdat
     */
    createdAt: string | null;
};

/**
 * ImportCreation
 */
export type ImportCreation = {
    /**
     * Id
     */
    id: string;
    /**
     * Filenames
     */
    fileNames: Array<string>;
};

/**
 * ImportPreview
 */
export type ImportPreview = {
    /**
     * Places
     */
    places: Array<PreviewPlace>;
    /**
     * Warnings
     */
    warnings: Array<FileWarning>;
    /**
     * Columns
     */
    columns: Array<SpreadsheetColumn>;
    /**
     * Remainingcount
     */
    remainingCount: number;
};

/**
 * ImportSummary
 */
export type ImportSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Filenames
     */
    fileNames: Array<string>;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Unlocatedcount
     */
    unlocatedCount: number;
};

/**
 * ImportUpload
 */
export type ImportUpload = {
    /**
     * Filename
     */
    fileName?: string;
    /**
     * Columnroles
     */
    columnRoles?: Array<ColumnRole>;
    dateOrder?: DateOrder | null;
    /**
     * File
     */
    file: Blob | File;
};

/**
 * InboxEntry
 */
export type InboxEntry = {
    /**
     * Id
     */
    id: string;
    type: NotificationType;
    actor: UserSummary | null;
    place: PlaceSummary | null;
    /**
     * Areaid
     */
    areaId: string | null;
    /**
     * Areacityname
     */
    areaCityName: string | null;
    /**
     * Isactorfollowed
     *
     * Set for `new_follower` only.
     */
    isActorFollowed: boolean;
    sharedList: InboxList | null;
    /**
     * Null if the viewer may no longer see it.
     */
    meetup: InboxMeetup | null;
    hiddenContent: HiddenContent | null;
    /**
     * Isread
     */
    isRead: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * InboxList
 */
export type InboxList = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
};

/**
 * InboxMeetup
 */
export type InboxMeetup = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Startsat
     *
     * With the offset of the meetup's time zone.
     */
    startsAt: string;
    /**
     * Isopen
     *
     * False once it has ended or is cancelled.
     */
    isOpen: boolean;
    /**
     * Isattending
     */
    isAttending: boolean;
    /**
     * Isdeclined
     */
    isDeclined: boolean;
};

/**
 * InboxReadUpdate
 */
export type InboxReadUpdate = {
    /**
     * Until
     *
     * `createdAt` of the newest entry that was displayed.
     */
    until: string;
};

/**
 * InboxStatus
 */
export type InboxStatus = {
    /**
     * Hasunread
     */
    hasUnread: boolean;
};

/**
 * Interpretation
 *
 * What the request asks for, before any relaxation.
 */
export type Interpretation = {
    /**
     * Kind
     */
    kind: 'places' | 'plan';
    /**
     * Daycount
     */
    dayCount: number | null;
    /**
     * Categories
     */
    categories: Array<Category>;
    /**
     * Excludedcategories
     */
    excludedCategories: Array<Category>;
    /**
     * Terms
     */
    terms: Array<TermSummary>;
    /**
     * Excludedterms
     */
    excludedTerms: Array<TermSummary>;
    city: City | null;
    /**
     * Unknowncityname
     */
    unknownCityName: string | null;
    scope: SearchScope;
    /**
     * Listname
     */
    listName: string | null;
    /**
     * Isunvisited
     */
    isUnvisited: boolean;
    /**
     * Radiusm
     */
    radiusM: number | null;
    /**
     * Maxagehours
     */
    maxAgeHours: number | null;
    /**
     * Keywords
     */
    keywords: Array<string>;
    /**
     * Title
     */
    title: string | null;
    /**
     * Isnearby
     */
    isNearby: boolean;
    /**
     * Isnearuser
     */
    isNearUser: boolean;
};

/**
 * InvitationCreation
 */
export type InvitationCreation = {
    /**
     * Userids
     */
    userIds: Array<string>;
};

/**
 * InvitationStatus
 */
export type InvitationStatus = 'pending' | 'accepted' | 'declined';

/**
 * Invitee
 */
export type Invitee = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Isdeclined
     */
    isDeclined: boolean;
};

/**
 * JpegSize
 */
export type JpegSize = 'small' | 'medium' | 'large';

/**
 * LinkPlace
 *
 * Holds nothing of a viewer or of the place's owner.
 */
export type LinkPlace = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Daynumber
     */
    dayNumber?: number | null;
    /**
     * Staymin
     */
    stayMin?: number | null;
};

/**
 * LinkPreview
 */
export type LinkPreview = {
    targetType: LinkTargetType;
    /**
     * Targetid
     */
    targetId: string;
    inviter: UserSummary;
    /**
     * Title
     */
    title: string;
    /**
     * Places
     */
    places: Array<LinkPlace>;
    /**
     * Placecount
     */
    placeCount: number;
    schedule: LinkSchedule | null;
    /**
     * Isaccepted
     */
    isAccepted: boolean;
};

/**
 * LinkSchedule
 *
 * The times have the offset of `timeZone`.
 */
export type LinkSchedule = {
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Timezone
     */
    timeZone: string;
    status: MeetupStatus;
};

/**
 * LinkTarget
 */
export type LinkTarget = {
    targetType: LinkTargetType;
    /**
     * Targetid
     */
    targetId: string;
};

/**
 * LinkTargetType
 */
export type LinkTargetType = 'place' | 'list' | 'meetup' | 'plan' | 'user';

/**
 * ListCreation
 */
export type ListCreation = {
    /**
     * Id
     *
     * Makes a retry return the same list.
     */
    id?: string;
    /**
     * Name
     */
    name: string;
    /**
     * Placeid
     *
     * The list's first place.
     */
    placeId?: string | null;
};

/**
 * ListDetail
 */
export type ListDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Coverphotokeys
     */
    coverPhotoKeys: Array<string>;
    /**
     * Ownerid
     */
    ownerId: string;
    /**
     * Chatid
     */
    chatId: string;
    /**
     * Planid
     */
    planId: string | null;
    /**
     * Members
     */
    members: Array<UserSummary>;
};

/**
 * ListEntry
 */
export type ListEntry = {
    /**
     * Listid
     */
    listId: string;
    place: PlaceSummary;
    addedBy: UserSummary | null;
    /**
     * Votecount
     */
    voteCount: number;
    /**
     * Hasvoted
     */
    hasVoted: boolean;
};

/**
 * ListPlaceAddition
 */
export type ListPlaceAddition = {
    /**
     * Placeids
     */
    placeIds: Array<string>;
};

/**
 * ListPlanCreation
 */
export type ListPlanCreation = {
    /**
     * Daycount
     */
    dayCount?: number;
};

/**
 * ListSummary
 */
export type ListSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Coverphotokeys
     */
    coverPhotoKeys: Array<string>;
    /**
     * Hasplace
     */
    hasPlace: boolean;
};

/**
 * ListUpdate
 */
export type ListUpdate = {
    /**
     * Name
     */
    name: string;
};

/**
 * LiveCheckinCreation
 *
 * `capturedAt` and `sentAt` are the phone's times of the position and of this request.
 */
export type LiveCheckinCreation = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Id
     *
     * Makes a retry return the same check-in.
     */
    id?: string;
    /**
     * Source
     */
    source: 'live';
    /**
     * Capturedat
     */
    capturedAt?: string | null;
    /**
     * Sentat
     */
    sentAt?: string | null;
    /**
     * Accuracym
     */
    accuracyM: number;
    /**
     * Ismocked
     */
    isMocked?: boolean;
    /**
     * Issharedwithfriends
     */
    isSharedWithFriends?: boolean;
    /**
     * Photokey
     */
    photoKey?: string | null;
};

/**
 * MapAreas
 */
export type MapAreas = {
    /**
     * Areas
     */
    areas: Array<AreaSummary>;
    /**
     * Issampled
     */
    isSampled: boolean;
};

/**
 * MapMarker
 *
 * One cell's places, at their centroid, represented by the most loved one.
 */
export type MapMarker = {
    /**
     * Cell
     */
    cell: number;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Placeid
     */
    placeId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Photokey
     */
    photoKey: string;
    category: Category;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Ringcolor
     */
    ringColor: string | null;
    saveKind: SaveKind | null;
};

/**
 * MapMarkers
 */
export type MapMarkers = {
    /**
     * Level
     */
    level: number;
    /**
     * Markers
     */
    markers: Array<MapMarker>;
};

/**
 * MatchReason
 */
export type MatchReason = {
    /**
     * Labels
     */
    labels: Array<string>;
    /**
     * Noteexcerpt
     */
    noteExcerpt: string | null;
    /**
     * Isexact
     */
    isExact: boolean;
    /**
     * Istitlematch
     */
    isTitleMatch: boolean;
};

/**
 * MatchedPlace
 */
export type MatchedPlace = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Photokey
     */
    photoKey: string | null;
    visibility: Visibility;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Lovecount
     */
    loveCount: number;
    /**
     * Checkincount
     */
    checkinCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Publishat
     */
    publishAt: string | null;
    owner: UserSummary;
    /**
     * Isloved
     */
    isLoved: boolean;
    saveKind: SaveKind | null;
    /**
     * Privatenote
     */
    privateNote: string | null;
    reason: MatchReason;
};

/**
 * MeetupAudience
 */
export type MeetupAudience = 'public' | 'friends' | 'invited';

/**
 * MeetupCreation
 */
export type MeetupCreation = {
    /**
     * Startsat
     */
    startsAt?: string | null;
    /**
     * Localstartsat
     *
     * The start in the place's time zone, with no offset. Replaces `startsAt`.
     */
    localStartsAt?: string | null;
    /**
     * Id
     *
     * Makes a retry return the same meetup.
     */
    id?: string;
    /**
     * Placeid
     */
    placeId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Durationmin
     */
    durationMin?: number;
    /**
     * By default `public`, or `invited` with `listId`.
     */
    audience?: MeetupAudience | null;
    /**
     * Listid
     *
     * The list that shows the meetup.
     */
    listId?: string | null;
    /**
     * Inviteeids
     *
     * Friends or members of the list. By default all its members.
     */
    inviteeIds?: Array<string> | null;
};

/**
 * MeetupDetail
 */
export type MeetupDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    status: MeetupStatus;
    /**
     * Startsat
     *
     * With the offset of `timeZone`.
     */
    startsAt: string;
    /**
     * Endsat
     *
     * With the offset of `timeZone`.
     */
    endsAt: string;
    /**
     * Timezone
     */
    timeZone: string;
    audience: MeetupAudience;
    place: PlaceSummary | null;
    /**
     * Also set when a block with the place's owner makes `place` null.
     */
    location: MeetupLocation | null;
    /**
     * Listid
     *
     * Null unless the viewer is a member of the list.
     */
    listId: string | null;
    /**
     * Null unless invited.
     */
    invitationStatus: InvitationStatus | null;
    /**
     * Isjoinable
     */
    isJoinable: boolean;
    /**
     * Hiddenreason
     *
     * Only the host sees a hidden meetup.
     */
    hiddenReason: string | null;
    host: UserSummary | null;
    /**
     * Chatid
     *
     * Null unless the viewer attends.
     */
    chatId: string | null;
    /**
     * Attendeecount
     */
    attendeeCount: number;
    /**
     * Attendeepreview
     */
    attendeePreview: Array<UserSummary>;
};

/**
 * MeetupLocation
 */
export type MeetupLocation = {
    /**
     * Title
     */
    title: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * MeetupMarker
 *
 * One cell's meetups, represented by the earliest.
 */
export type MeetupMarker = {
    /**
     * Meetupid
     */
    meetupId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Placeid
     */
    placeId: string;
    /**
     * Startsat
     *
     * With the offset of the place's time zone.
     */
    startsAt: string;
    /**
     * Meetupcount
     */
    meetupCount: number;
};

/**
 * MeetupStatus
 */
export type MeetupStatus = 'upcoming' | 'ongoing' | 'ended' | 'cancelled';

/**
 * MeetupTime
 */
export type MeetupTime = {
    /**
     * Startsat
     *
     * With the offset of the meetup's time zone.
     */
    startsAt: string;
    /**
     * Endsat
     *
     * With the offset of the meetup's time zone.
     */
    endsAt: string;
};

/**
 * MeetupUpdate
 */
export type MeetupUpdate = {
    /**
     * Startsat
     */
    startsAt?: string | null;
    /**
     * Localstartsat
     *
     * The start in the place's time zone, with no offset. Replaces `startsAt`.
     */
    localStartsAt?: string | null;
    /**
     * Title
     */
    title?: string | null;
    /**
     * Durationmin
     */
    durationMin?: number | null;
    audience?: MeetupAudience | null;
    /**
     * Isendconfirmed
     *
     * Permits an end in the past.
     */
    isEndConfirmed?: boolean;
};

/**
 * MessageCreation
 *
 * Holds exactly one of `text`, `placeId`, `listId`, `planId` and `meetupId`.
 */
export type MessageCreation = {
    /**
     * Clientmessageid
     */
    clientMessageId: string;
    /**
     * Text
     */
    text?: string | null;
    /**
     * Placeid
     */
    placeId?: string | null;
    /**
     * Listid
     */
    listId?: string | null;
    /**
     * Planid
     */
    planId?: string | null;
    /**
     * Meetupid
     */
    meetupId?: string | null;
    /**
     * Linktoken
     *
     * The sender's share link to `planId`, which every reader gets.
     */
    linkToken?: string | null;
};

/**
 * MessageKind
 */
export type MessageKind = 'text' | 'place' | 'list' | 'plan' | 'meetup' | 'meetup_moved' | 'meetup_cancelled';

/**
 * MessageNewEvent
 */
export type MessageNewEvent = {
    /**
     * Type
     */
    type: 'message:new';
    message: ChatMessage;
};

/**
 * MessagePlace
 *
 * Has no viewer-specific field, so one serialized message serves a whole chat.
 */
export type MessagePlace = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Photokey
     */
    photoKey: string;
    /**
     * Cityname
     */
    cityName: string;
};

/**
 * MessageReceipt
 */
export type MessageReceipt = {
    /**
     * Id
     */
    id: string;
    /**
     * Chatid
     */
    chatId: string;
    /**
     * Clientmessageid
     */
    clientMessageId: string;
    /**
     * Sequence
     */
    sequence: number;
};

/**
 * MessageSendEvent
 */
export type MessageSendEvent = {
    /**
     * Clientmessageid
     */
    clientMessageId: string;
    /**
     * Text
     */
    text?: string | null;
    /**
     * Placeid
     */
    placeId?: string | null;
    /**
     * Listid
     */
    listId?: string | null;
    /**
     * Planid
     */
    planId?: string | null;
    /**
     * Meetupid
     */
    meetupId?: string | null;
    /**
     * Linktoken
     *
     * The sender's share link to `planId`, which every reader gets.
     */
    linkToken?: string | null;
    /**
     * Type
     */
    type: 'message:send';
    /**
     * Chatid
     */
    chatId: string;
};

/**
 * MessageSentEvent
 */
export type MessageSentEvent = {
    /**
     * Type
     */
    type: 'message:sent';
    receipt: MessageReceipt;
};

/**
 * MyMapSection
 */
export type MyMapSection = 'saved' | 'been' | 'private';

/**
 * NoteCreation
 */
export type NoteCreation = {
    /**
     * Id
     */
    id?: string;
    /**
     * Text
     */
    text: string;
};

/**
 * NoteSummary
 */
export type NoteSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Text
     */
    text: string;
    author: UserSummary;
    /**
     * Isinitial
     */
    isInitial: boolean;
    /**
     * Hiddenreason
     */
    hiddenReason: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Reactions
     */
    reactions: Array<ReactionCount>;
    ownReaction: ReactionEmoji | null;
};

/**
 * NotificationNewEvent
 */
export type NotificationNewEvent = {
    /**
     * Type
     */
    type: 'notification:new';
    /**
     * Notificationid
     */
    notificationId: string;
};

/**
 * NotificationPreference
 */
export type NotificationPreference = {
    type: PushType;
    /**
     * Isenabled
     */
    isEnabled: boolean;
};

/**
 * NotificationPreferenceUpdate
 */
export type NotificationPreferenceUpdate = {
    /**
     * Isenabled
     */
    isEnabled: boolean;
};

/**
 * NotificationType
 */
export type NotificationType = 'trending' | 'weekend' | 'saved_your_place' | 'note_reaction' | 'area_taken' | 'profile_view' | 'new_follower' | 'added_to_list' | 'meetup_invitation' | 'meetup_changed' | 'meetup_cancelled' | 'meetup_at_your_place' | 'content_hidden';

/**
 * Occasion
 *
 * A stop's time of day, in order.
 */
export type Occasion = 'coffee' | 'lunch' | 'sunset' | 'dinner' | 'evening';

/**
 * OfflineChat
 */
export type OfflineChat = {
    detail: ChatSummary;
    messages: PageChatMessage;
};

/**
 * OfflineList
 */
export type OfflineList = {
    detail: ListDetail;
    /**
     * Entries
     */
    entries: Array<ListEntry>;
};

/**
 * OfflineMeetup
 */
export type OfflineMeetup = {
    detail: MeetupDetail;
    attendees: PageAttendee;
};

/**
 * OfflinePlace
 */
export type OfflinePlace = {
    detail: PlaceDetail;
    /**
     * Notes
     */
    notes: Array<NoteSummary>;
};

/**
 * OfflineSection
 */
export type OfflineSection = 'saved' | 'been' | 'private' | 'noted' | 'public';

/**
 * OnboardingStep
 */
export type OnboardingStep = 'username' | 'location' | 'people' | 'tour' | 'done';

/**
 * OnboardingUpdate
 */
export type OnboardingUpdate = {
    step: OnboardingStep;
};

/**
 * OwnActiveCheckin
 */
export type OwnActiveCheckin = {
    place: PlaceSummary;
    /**
     * Endsat
     */
    endsAt: string;
};

/**
 * OwnProfileDetails
 */
export type OwnProfileDetails = {
    /**
     * Recentviewercount
     */
    recentViewerCount: number;
    /**
     * Photohiddenreason
     */
    photoHiddenReason: string | null;
};

/**
 * OwnerScope
 */
export type OwnerScope = 'all' | 'following' | 'friends';

/**
 * Page[AreaSummary]
 */
export type PageAreaSummary = {
    /**
     * Items
     */
    items: Array<AreaSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Attendee]
 */
export type PageAttendee = {
    /**
     * Items
     */
    items: Array<Attendee>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[BlockedUser]
 */
export type PageBlockedUser = {
    /**
     * Items
     */
    items: Array<BlockedUser>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ChatMessage]
 */
export type PageChatMessage = {
    /**
     * Items
     */
    items: Array<ChatMessage>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ChatSummary]
 */
export type PageChatSummary = {
    /**
     * Items
     */
    items: Array<ChatSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ClosedChat]
 */
export type PageClosedChat = {
    /**
     * Items
     */
    items: Array<ClosedChat>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[DiscoverPlace]
 */
export type PageDiscoverPlace = {
    /**
     * Items
     */
    items: Array<DiscoverPlace>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ImportSummary]
 */
export type PageImportSummary = {
    /**
     * Items
     */
    items: Array<ImportSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[InboxEntry]
 */
export type PageInboxEntry = {
    /**
     * Items
     */
    items: Array<InboxEntry>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Invitee]
 */
export type PageInvitee = {
    /**
     * Items
     */
    items: Array<Invitee>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ListEntry]
 */
export type PageListEntry = {
    /**
     * Items
     */
    items: Array<ListEntry>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ListSummary]
 */
export type PageListSummary = {
    /**
     * Items
     */
    items: Array<ListSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[MeetupDetail]
 */
export type PageMeetupDetail = {
    /**
     * Items
     */
    items: Array<MeetupDetail>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[NoteSummary]
 */
export type PageNoteSummary = {
    /**
     * Items
     */
    items: Array<NoteSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[PlaceSummary]
 */
export type PagePlaceSummary = {
    /**
     * Items
     */
    items: Array<PlaceSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[PlanSummary]
 */
export type PagePlanSummary = {
    /**
     * Items
     */
    items: Array<PlanSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ShareLinkSummary]
 */
export type PageShareLinkSummary = {
    /**
     * Items
     */
    items: Array<ShareLinkSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[SongSummary]
 */
export type PageSongSummary = {
    /**
     * Items
     */
    items: Array<SongSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[UserListItem]
 */
export type PageUserListItem = {
    /**
     * Items
     */
    items: Array<UserListItem>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[UserSummary]
 */
export type PageUserSummary = {
    /**
     * Items
     */
    items: Array<UserSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Visit]
 */
export type PageVisit = {
    /**
     * Items
     */
    items: Array<Visit>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[VisitorPhoto]
 */
export type PageVisitorPhoto = {
    /**
     * Items
     */
    items: Array<VisitorPhoto>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * PhotoPurpose
 */
export type PhotoPurpose = 'public' | 'private' | 'avatar' | 'checkin';

/**
 * PhotoUpload
 *
 * A `public` photo requires `lat`, `lng`, `accuracyM` and `capturedAt`.
 */
export type PhotoUpload = {
    /**
     * Lat
     */
    lat?: number | null;
    /**
     * Lng
     */
    lng?: number | null;
    /**
     * Accuracym
     */
    accuracyM?: number | null;
    /**
     * Ismocked
     */
    isMocked?: boolean;
    /**
     * Capturedat
     */
    capturedAt?: string | null;
    /**
     * Submittedat
     */
    submittedAt?: string | null;
    /**
     * Sentat
     */
    sentAt?: string | null;
    /**
     * Id
     */
    id: string;
    /**
     * File
     */
    file: Blob | File;
    purpose: PhotoPurpose;
};

/**
 * PingEvent
 */
export type PingEvent = {
    /**
     * Type
     */
    type: 'ping';
};

/**
 * PlaceAllowance
 */
export type PlaceAllowance = {
    /**
     * Remainingcount
     */
    remainingCount: number;
};

/**
 * PlaceCreation
 */
export type PlaceCreation = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    visibility: Visibility;
    /**
     * Publishdelaymin
     *
     * Ignored for a private place.
     */
    publishDelayMin?: 0 | 120;
    /**
     * Photokey
     */
    photoKey?: string | null;
    /**
     * Note
     */
    note?: string | null;
    /**
     * Privatenote
     */
    privateNote?: string | null;
};

/**
 * PlaceDetail
 */
export type PlaceDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Photokey
     */
    photoKey: string | null;
    visibility: Visibility;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Lovecount
     */
    loveCount: number;
    /**
     * Checkincount
     */
    checkinCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Publishat
     */
    publishAt: string | null;
    owner: UserSummary;
    /**
     * Isloved
     */
    isLoved: boolean;
    saveKind: SaveKind | null;
    /**
     * Privatenote
     */
    privateNote: string | null;
    /**
     * Areaid
     */
    areaId: string;
    /**
     * Timezone
     */
    timeZone: string;
    /**
     * Capturedat
     */
    capturedAt: string | null;
    status: PlaceStatus;
    /**
     * Hiddenreason
     */
    hiddenReason: string | null;
    /**
     * Lastcheckindate
     */
    lastCheckinDate: string | null;
    /**
     * Sunsetat
     */
    sunsetAt: string | null;
    /**
     * Nextcheckinat
     */
    nextCheckinAt: string | null;
    todayCheckin: CheckinSummary | null;
    /**
     * Galleryphotokey
     */
    galleryPhotoKey: string | null;
    /**
     * Ownnotecount
     */
    ownNoteCount: number;
    /**
     * Ownsongcount
     */
    ownSongCount: number;
};

/**
 * PlaceLocation
 */
export type PlaceLocation = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Privatenote
     */
    privateNote: string;
};

/**
 * PlaceStatus
 */
export type PlaceStatus = 'active' | 'scheduled' | 'hidden' | 'deleted';

/**
 * PlaceSummary
 */
export type PlaceSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    category: Category;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Photokey
     */
    photoKey: string | null;
    visibility: Visibility;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Lovecount
     */
    loveCount: number;
    /**
     * Checkincount
     */
    checkinCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Publishat
     */
    publishAt: string | null;
    owner: UserSummary;
    /**
     * Isloved
     */
    isLoved: boolean;
    saveKind: SaveKind | null;
    /**
     * Privatenote
     */
    privateNote: string | null;
};

/**
 * PlaceTime
 */
export type PlaceTime = {
    /**
     * Time
     *
     * The current time, with the offset of `timeZone`.
     */
    time: string;
    /**
     * Timezone
     */
    timeZone: string;
};

/**
 * PlaceUpdate
 */
export type PlaceUpdate = {
    /**
     * Title
     */
    title?: string | null;
    category?: Category | null;
    /**
     * `private` deletes the place for everyone else, and is final.
     */
    visibility?: Visibility | null;
    /**
     * Lat
     */
    lat?: number | null;
    /**
     * Lng
     */
    lng?: number | null;
};

/**
 * PlanDay
 */
export type PlanDay = {
    /**
     * Index
     */
    index: number;
    /**
     * Stops
     */
    stops: Array<PlanStopDetail>;
    /**
     * Startmin
     *
     * Minutes after local midnight.
     */
    startMin?: number | null;
    /**
     * Staymin
     */
    stayMin: number;
    /**
     * Travelmin
     */
    travelMin: number;
    /**
     * Totalmin
     */
    totalMin: number;
    /**
     * Distancem
     */
    distanceM: number;
};

/**
 * PlanDetail
 */
export type PlanDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Request
     */
    request: string;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Listid
     */
    listId?: string | null;
    /**
     * Members
     *
     * Those of the list.
     */
    members?: Array<UserSummary>;
    /**
     * Days
     */
    days: Array<PlanDay>;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * PlanStopDetail
 *
 * `placeId` and `place` are null when the place is no longer available.
 */
export type PlanStopDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Placeid
     */
    placeId: string | null;
    place: PlaceSummary | null;
    /**
     * Staymin
     */
    stayMin: number;
    occasion?: Occasion | null;
    travel: Travel | null;
    /**
     * Arrivalmin
     *
     * On the scale of the day's `startMin`; it can pass midnight.
     */
    arrivalMin?: number | null;
    /**
     * Isvisited
     *
     * The viewer has checked in there on or after the date of `createdAt`.
     */
    isVisited?: boolean;
};

/**
 * PlanSummary
 */
export type PlanSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Request
     */
    request: string;
    /**
     * Cityname
     */
    cityName: string;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Listid
     */
    listId?: string | null;
    /**
     * Daycount
     */
    dayCount: number;
    /**
     * Stopcount
     */
    stopCount: number;
    /**
     * Stoptitles
     */
    stopTitles?: Array<string>;
    /**
     * Isedited
     */
    isEdited?: boolean;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * PlanUpdate
 */
export type PlanUpdate = {
    /**
     * Name
     */
    name: string;
};

/**
 * PongEvent
 */
export type PongEvent = {
    /**
     * Type
     */
    type: 'pong';
};

/**
 * Position
 */
export type Position = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * PreviewPlace
 */
export type PreviewPlace = {
    /**
     * Fingerprint
     */
    fingerprint: string;
    /**
     * Title
     */
    title: string | null;
    /**
     * Lat
     */
    lat: number | null;
    /**
     * Lng
     */
    lng: number | null;
    /**
     * Isapproximate
     */
    isApproximate: boolean;
    category: Category;
    /**
     * Privatenote
     */
    privateNote: string;
    /**
     * Createdat
     */
    createdAt: string | null;
    /**
     * Cityname
     */
    cityName?: string | null;
    /**
     * Isduplicate
     */
    isDuplicate?: boolean;
};

/**
 * PrivateNoteUpdate
 */
export type PrivateNoteUpdate = {
    /**
     * Text
     */
    text: string;
};

/**
 * Problem
 *
 * RFC 9457 problem details.
 */
export type Problem = {
    /**
     * Status
     */
    status: number;
    /**
     * Code
     */
    code: 'account_suspended' | 'body_too_large' | 'chat_followed_only' | 'chat_reply_required' | 'chat_request_limit_reached' | 'checkin_distance_exceeded' | 'checkin_expired' | 'checkin_limit_reached' | 'checkin_photo_date_mismatch' | 'checkin_photo_exists' | 'code_expired' | 'code_invalid' | 'device_clock_invalid' | 'email_undeliverable' | 'forbidden' | 'friend_required' | 'id_conflict' | 'import_columns_ambiguous' | 'import_columns_missing' | 'import_file_malformed' | 'import_format_unsupported' | 'import_projection_unsupported' | 'import_row_misaligned' | 'import_too_complex' | 'import_too_many_places' | 'internal_error' | 'invalid_input' | 'last_plan_stop' | 'list_empty' | 'list_member_limit_reached' | 'list_place_limit_reached' | 'location_inaccurate' | 'meetup_closed' | 'meetup_end_past' | 'meetup_full' | 'meetup_host_leave' | 'meetup_invitee_limit_reached' | 'meetup_invitee_unavailable' | 'meetup_limit_reached' | 'meetup_start_past' | 'meetup_start_too_far' | 'method_not_allowed' | 'nearby_place_limit_reached' | 'not_found' | 'note_limit_reached' | 'own_place_love' | 'photo_age_exceeded' | 'photo_already_published' | 'photo_capture_expired' | 'photo_date_in_future' | 'photo_date_missing' | 'photo_distance_exceeded' | 'photo_location_missing' | 'photo_too_large' | 'photo_unavailable' | 'photo_unreadable' | 'place_already_planned' | 'place_not_movable' | 'place_not_publishable' | 'plan_day_conflict' | 'plan_day_stop_limit_reached' | 'private_place_limit_reached' | 'rate_limited' | 'receipt_already_used' | 'receipt_invalid' | 'save_limit_reached' | 'self_target' | 'service_unavailable' | 'song_limit_reached' | 'stop_order_conflict' | 'store_unconfigured' | 'unauthorized' | 'username_taken';
    /**
     * Title
     */
    title: string;
    /**
     * Detail
     */
    detail: string;
    /**
     * Errors
     */
    errors?: Array<FieldError>;
};

/**
 * Profile
 */
export type Profile = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Isfollowee
     */
    isFollowee: boolean;
    /**
     * Isfollower
     */
    isFollower: boolean;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Areacount
     */
    areaCount: number;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Followeecount
     */
    followeeCount: number;
    ownDetails: OwnProfileDetails | null;
};

/**
 * ProfileUpdate
 *
 * An omitted field keeps its value. A null `photoKey` removes the photo.
 */
export type ProfileUpdate = {
    /**
     * Displayname
     */
    displayName?: string | null;
    /**
     * Photokey
     */
    photoKey?: string | null;
    /**
     * Color
     */
    color?: '#C2418A' | '#0B7A7C' | '#6A48EE' | '#BF4F10' | '#3B7D2B' | '#8F6A08' | '#1F6FB5' | '#B3261E' | null;
    /**
     * Isfindablebycontacts
     */
    isFindableByContacts?: boolean | null;
    /**
     * Hasfollowedonlymessages
     */
    hasFollowedOnlyMessages?: boolean | null;
};

/**
 * Push
 */
export type Push = {
    entry: InboxEntry;
    /**
     * Eventcount
     */
    eventCount: number;
    /**
     * Displaytimeoutms
     *
     * The app must not display the push later than this after sending its claim.
     */
    displayTimeoutMs: number;
};

/**
 * PushClaim
 */
export type PushClaim = {
    /**
     * Null if the push must not be displayed now.
     */
    push: Push | null;
};

/**
 * PushType
 *
 * The notification types that are pushed, and that a user can turn off.
 */
export type PushType = 'trending' | 'weekend' | 'saved_your_place' | 'note_reaction' | 'area_taken' | 'profile_view';

/**
 * Ranking
 *
 * The top rows in order, followed by the viewer's row if it is not among them.
 */
export type Ranking = {
    /**
     * Rows
     */
    rows: Array<RankingRow>;
};

/**
 * RankingRow
 */
export type RankingRow = {
    /**
     * Rank
     */
    rank: number | null;
    user: UserSummary | null;
    /**
     * Score
     */
    score: number;
};

/**
 * ReactionCount
 */
export type ReactionCount = {
    emoji: ReactionEmoji;
    /**
     * Count
     */
    count: number;
};

/**
 * ReactionEmoji
 */
export type ReactionEmoji = '👍' | '❤️' | '😂' | '😮' | '🙏';

/**
 * ReactionUpdate
 */
export type ReactionUpdate = {
    emoji: ReactionEmoji;
};

/**
 * ReadPosition
 */
export type ReadPosition = {
    /**
     * Sequence
     */
    sequence: number;
};

/**
 * Receipt
 *
 * `signedData` is Apple's JWS, or Google's `originalJson`. Only Google has a `signature`.
 */
export type Receipt = {
    store: Store;
    /**
     * Signeddata
     */
    signedData: string;
    /**
     * Signature
     */
    signature?: string | null;
};

/**
 * ReportCreation
 */
export type ReportCreation = {
    targetType: ReportTargetType;
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    /**
     * Comment
     */
    comment?: string | null;
};

/**
 * ReportReason
 */
export type ReportReason = 'spam' | 'harassment' | 'explicit' | 'dangerous' | 'privacy' | 'misleading' | 'other';

/**
 * ReportTargetType
 */
export type ReportTargetType = 'user' | 'place' | 'photo' | 'note' | 'song' | 'message' | 'meetup';

/**
 * ResourceChangedEvent
 *
 * The client's copy of the resource is outdated, or the user has lost access to it.
 */
export type ResourceChangedEvent = {
    /**
     * Type
     */
    type: 'resource:changed';
    resourceType: ResourceType;
    /**
     * Resourceid
     */
    resourceId: string;
};

/**
 * ResourceType
 *
 * The resources from `account` on are the recipient's own, and have the recipient's id.
 */
export type ResourceType = 'list' | 'meetup' | 'chat' | 'messages' | 'plan' | 'place' | 'account' | 'inbox' | 'saves' | 'own_places' | 'imports' | 'follows' | 'blocks' | 'share_links';

/**
 * SaveKind
 */
export type SaveKind = 'saved' | 'been';

/**
 * SaveResult
 */
export type SaveResult = {
    /**
     * Isfirstsave
     */
    isFirstSave: boolean;
};

/**
 * SearchFilter
 *
 * A part of an interpretation that the user can remove and the assistant can relax.
 */
export type SearchFilter = 'duration' | 'categories' | 'city' | 'scope' | 'radius' | 'nearby' | 'recency' | 'keywords' | 'title' | 'unvisited';

/**
 * SearchMatches
 */
export type SearchMatches = {
    /**
     * Places
     */
    places: Array<PlaceSummary>;
    /**
     * Cities
     */
    cities: Array<City>;
};

/**
 * SearchNotice
 */
export type SearchNotice = 'unknown_city' | 'no_match' | 'day_count_clamped' | 'plan_shortened' | 'words_unmatched' | 'partial_match' | 'position_unknown';

/**
 * SearchScope
 */
export type SearchScope = 'all' | 'following' | 'friends' | 'saved' | 'been' | 'own' | 'list';

/**
 * SendRestriction
 */
export type SendRestriction = 'awaiting_reply' | 'followed_only';

/**
 * ServerEvent
 */
export type ServerEvent = ({
    type: 'auth:ok';
} & AuthOkEvent) | ({
    type: 'pong';
} & PongEvent) | ({
    type: 'chat:joined';
} & ChatJoinedEvent) | ({
    type: 'chat:updated';
} & ChatUpdatedEvent) | ({
    type: 'message:new';
} & MessageNewEvent) | ({
    type: 'message:sent';
} & MessageSentEvent) | ({
    type: 'resource:changed';
} & ResourceChangedEvent) | ({
    type: 'area:taken';
} & AreaTakenEvent) | ({
    type: 'notification:new';
} & NotificationNewEvent) | ({
    type: 'error';
} & SocketErrorEvent);

/**
 * ShareLinkSummary
 *
 * `title` is null while the creator may not share the target.
 */
export type ShareLinkSummary = {
    targetType: LinkTargetType;
    /**
     * Targetid
     */
    targetId: string;
    /**
     * Token
     */
    token: string;
    /**
     * Url
     */
    url: string;
    /**
     * Title
     */
    title: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * SignInResult
 */
export type SignInResult = {
    /**
     * Token
     */
    token: string;
    user: Account;
};

/**
 * SimilarUser
 */
export type SimilarUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Isfollowee
     */
    isFollowee: boolean;
    /**
     * Isfollower
     */
    isFollower: boolean;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Areacount
     */
    areaCount: number;
    /**
     * Placephotokeys
     */
    placePhotoKeys: Array<string>;
    /**
     * Cityname
     */
    cityName: string | null;
    /**
     * Commonplacecount
     */
    commonPlaceCount: number;
};

/**
 * SocketErrorEvent
 */
export type SocketErrorEvent = {
    /**
     * Chatid
     */
    chatId: string | null;
    /**
     * Clientmessageid
     */
    clientMessageId: string | null;
    /**
     * Type
     */
    type: 'error';
    problem: Problem;
};

/**
 * SongCreation
 */
export type SongCreation = {
    /**
     * Id
     */
    id?: string;
    /**
     * Title
     */
    title: string;
    /**
     * Artist
     */
    artist: string;
    /**
     * Previewurl
     */
    previewUrl?: string | null;
};

/**
 * SongSummary
 */
export type SongSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Artist
     */
    artist: string;
    /**
     * Previewurl
     */
    previewUrl: string | null;
    addedBy: UserSummary;
    /**
     * Heartcount
     */
    heartCount: number;
    /**
     * Ishearted
     */
    isHearted: boolean;
    /**
     * Hiddenreason
     */
    hiddenReason: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * SpreadsheetColumn
 */
export type SpreadsheetColumn = {
    /**
     * Name
     */
    name: string;
    role: ColumnRole;
    /**
     * Sample
     */
    sample: string;
};

/**
 * StopAddition
 *
 * A `dayIndex` that equals the number of days adds a day.
 */
export type StopAddition = {
    /**
     * Placeids
     */
    placeIds: Array<string>;
    /**
     * Dayindex
     */
    dayIndex: number;
};

/**
 * StopOrder
 *
 * Every stop of one day.
 */
export type StopOrder = {
    /**
     * Stopids
     */
    stopIds: Array<string>;
};

/**
 * StopReplacement
 */
export type StopReplacement = {
    /**
     * Placeid
     */
    placeId: string;
};

/**
 * StopUpdate
 *
 * `dayIndex` moves the stop to the end of that day. The number of days adds a day.
 */
export type StopUpdate = {
    /**
     * Staymin
     */
    stayMin?: number | null;
    /**
     * Dayindex
     */
    dayIndex?: number | null;
};

/**
 * Store
 */
export type Store = 'apple' | 'google';

/**
 * SuggestedUser
 */
export type SuggestedUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Isfollowee
     */
    isFollowee: boolean;
    /**
     * Isfollower
     */
    isFollower: boolean;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Areacount
     */
    areaCount: number;
    /**
     * Placephotokeys
     */
    placePhotoKeys: Array<string>;
    /**
     * Cityname
     */
    cityName: string | null;
    /**
     * Isnearby
     */
    isNearby: boolean;
};

/**
 * Suggestion
 */
export type Suggestion = {
    /**
     * Text
     */
    text: string;
    /**
     * Topic
     */
    topic: Category | 'plan' | 'new' | 'friends' | 'saved';
};

/**
 * TermSummary
 */
export type TermSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Label
     */
    label: string;
};

/**
 * Thumbnail
 */
export type Thumbnail = {
    /**
     * Key
     */
    key: string;
    /**
     * Format
     */
    format: 'webp' | 'jpeg';
    /**
     * Content
     *
     * Base64.
     */
    content: string;
};

/**
 * TimeZoneReport
 */
export type TimeZoneReport = {
    /**
     * Timezone
     */
    timeZone?: string | null;
};

/**
 * Travel
 *
 * An estimate from the straight-line `distanceM`.
 */
export type Travel = {
    mode: TravelMode;
    /**
     * Distancem
     */
    distanceM: number;
    /**
     * Durationmin
     */
    durationMin: number;
};

/**
 * TravelMode
 */
export type TravelMode = 'walk' | 'ride';

/**
 * UnlocatedPlacePage
 */
export type UnlocatedPlacePage = {
    /**
     * Items
     */
    items: Array<UnlocatedPlaceSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
    /**
     * Totalcount
     */
    totalCount: number;
};

/**
 * UnlocatedPlaceSummary
 */
export type UnlocatedPlaceSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Lat
     */
    lat: number | null;
    /**
     * Lng
     */
    lng: number | null;
    category: Category;
    /**
     * Privatenote
     */
    privateNote: string;
};

/**
 * UploadedPhoto
 */
export type UploadedPhoto = {
    /**
     * Photokey
     */
    photoKey: string;
};

/**
 * UserListItem
 *
 * A user and their relationship to the viewer. Both flags together mean friends.
 */
export type UserListItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
    /**
     * Isfollowee
     */
    isFollowee: boolean;
    /**
     * Isfollower
     */
    isFollower: boolean;
    /**
     * Placecount
     */
    placeCount: number;
    /**
     * Areacount
     */
    areaCount: number;
};

/**
 * UserSummary
 */
export type UserSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Username
     */
    username: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Color
     */
    color: string;
};

/**
 * UsernameUpdate
 */
export type UsernameUpdate = {
    /**
     * Username
     */
    username: string;
};

/**
 * Visibility
 */
export type Visibility = 'public' | 'private';

/**
 * Visit
 */
export type Visit = {
    /**
     * Id
     */
    id: string;
    /**
     * Source
     *
     * `place` is the creation of an own place with a photo.
     */
    source: 'live' | 'gallery' | 'place';
    /**
     * Photokey
     */
    photoKey: string | null;
    /**
     * Localdate
     *
     * For `gallery` and `place`, the date of the photo.
     */
    localDate: string;
    /**
     * Cityname
     */
    cityName: string;
    place: PlaceSummary | null;
};

/**
 * VisitorPhoto
 */
export type VisitorPhoto = {
    /**
     * Photokey
     */
    photoKey: string;
    author: UserSummary;
    /**
     * Localdate
     */
    localDate: string;
    /**
     * Hiddenreason
     */
    hiddenReason: string | null;
    /**
     * Publishat
     */
    publishAt: string | null;
};

/**
 * WarningCode
 */
export type WarningCode = 'shape_skipped' | 'record_ignored' | 'record_merged' | 'position_unreadable' | 'date_unreadable' | 'date_ambiguous' | 'note_truncated' | 'encoding_assumed' | 'network_link_skipped' | 'member_unrecognized' | 'member_unreadable';

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type GetReadinessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health/ready';
};

export type GetReadinessErrors = {
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetReadinessError = GetReadinessErrors[keyof GetReadinessErrors];

export type GetReadinessResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type GetReadinessResponse = GetReadinessResponses[keyof GetReadinessResponses];

export type RequestCodeData = {
    body: CodeRequest;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestCodeErrors = {
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`, `email_undeliverable`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RequestCodeError = RequestCodeErrors[keyof RequestCodeErrors];

export type RequestCodeResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RequestCodeResponse = RequestCodeResponses[keyof RequestCodeResponses];

export type VerifyCodeData = {
    body: CodeVerification;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifyCodeErrors = {
    /**
     * `code_invalid`, `code_expired`
     */
    401: Problem;
    /**
     * `account_suspended`
     */
    403: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type VerifyCodeError = VerifyCodeErrors[keyof VerifyCodeErrors];

export type VerifyCodeResponses = {
    /**
     * Successful Response
     */
    200: SignInResult;
};

export type VerifyCodeResponse = VerifyCodeResponses[keyof VerifyCodeResponses];

export type ListMapMarkersData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Category
         */
        category?: Array<Category>;
        scope?: OwnerScope;
        /**
         * West
         */
        west: number;
        /**
         * South
         */
        south: number;
        /**
         * East
         */
        east: number;
        /**
         * North
         */
        north: number;
        /**
         * Zoom
         */
        zoom: number;
    };
    url: '/places';
};

export type ListMapMarkersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMapMarkersError = ListMapMarkersErrors[keyof ListMapMarkersErrors];

export type ListMapMarkersResponses = {
    /**
     * Successful Response
     */
    200: MapMarkers;
};

export type ListMapMarkersResponse = ListMapMarkersResponses[keyof ListMapMarkersResponses];

export type CreatePlaceData = {
    body: PlaceCreation;
    path?: never;
    query?: never;
    url: '/places';
};

export type CreatePlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`, `photo_already_published`, `nearby_place_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `photo_unavailable`, `photo_distance_exceeded`, `private_place_limit_reached`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreatePlaceError = CreatePlaceErrors[keyof CreatePlaceErrors];

export type CreatePlaceResponses = {
    /**
     * Successful Response
     */
    201: PlaceDetail;
};

export type CreatePlaceResponse = CreatePlaceResponses[keyof CreatePlaceResponses];

export type ListCellPlacesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Category
         */
        category?: Array<Category>;
        scope?: OwnerScope;
        /**
         * Level
         */
        level: number;
        /**
         * Cell
         */
        cell: Array<number>;
    };
    url: '/map/cell-places';
};

export type ListCellPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListCellPlacesError = ListCellPlacesErrors[keyof ListCellPlacesErrors];

export type ListCellPlacesResponses = {
    /**
     * Successful Response
     */
    200: PagePlaceSummary;
};

export type ListCellPlacesResponse = ListCellPlacesResponses[keyof ListCellPlacesResponses];

export type UploadPhotoData = {
    body: PhotoUpload;
    path?: never;
    query?: never;
    url: '/photos';
};

export type UploadPhotoErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `photo_unreadable`, `photo_too_large`, `photo_location_missing`, `photo_distance_exceeded`, `photo_capture_expired`, `location_inaccurate`, `device_clock_invalid`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UploadPhotoError = UploadPhotoErrors[keyof UploadPhotoErrors];

export type UploadPhotoResponses = {
    /**
     * Successful Response
     */
    201: UploadedPhoto;
};

export type UploadPhotoResponse = UploadPhotoResponses[keyof UploadPhotoResponses];

export type GetPhotoData = {
    body?: never;
    path: {
        /**
         * Key
         */
        key: string;
    };
    query?: {
        size?: JpegSize;
    };
    url: '/photos/{key}';
};

export type GetPhotoErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetPhotoError = GetPhotoErrors[keyof GetPhotoErrors];

export type GetPhotoResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type ListThumbnailsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Key
         */
        key: Array<string>;
    };
    url: '/thumbnails';
};

export type ListThumbnailsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListThumbnailsError = ListThumbnailsErrors[keyof ListThumbnailsErrors];

export type ListThumbnailsResponses = {
    /**
     * Response List Thumbnails
     *
     * Successful Response
     */
    200: Array<Thumbnail>;
};

export type ListThumbnailsResponse = ListThumbnailsResponses[keyof ListThumbnailsResponses];

export type ListDuplicateCandidatesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/places/duplicates';
};

export type ListDuplicateCandidatesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListDuplicateCandidatesError = ListDuplicateCandidatesErrors[keyof ListDuplicateCandidatesErrors];

export type ListDuplicateCandidatesResponses = {
    /**
     * Response List Duplicate Candidates
     *
     * Successful Response
     */
    200: Array<PlaceSummary>;
};

export type ListDuplicateCandidatesResponse = ListDuplicateCandidatesResponses[keyof ListDuplicateCandidatesResponses];

export type GetPlaceAllowanceData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/places/allowance';
};

export type GetPlaceAllowanceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetPlaceAllowanceError = GetPlaceAllowanceErrors[keyof GetPlaceAllowanceErrors];

export type GetPlaceAllowanceResponses = {
    /**
     * Successful Response
     */
    200: PlaceAllowance;
};

export type GetPlaceAllowanceResponse = GetPlaceAllowanceResponses[keyof GetPlaceAllowanceResponses];

export type ListPlaceSummariesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Id
         */
        id: Array<string>;
    };
    url: '/place-summaries';
};

export type ListPlaceSummariesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListPlaceSummariesError = ListPlaceSummariesErrors[keyof ListPlaceSummariesErrors];

export type ListPlaceSummariesResponses = {
    /**
     * Response List Place Summaries
     *
     * Successful Response
     */
    200: Array<PlaceSummary>;
};

export type ListPlaceSummariesResponse = ListPlaceSummariesResponses[keyof ListPlaceSummariesResponses];

export type DeletePlaceData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}';
};

export type DeletePlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeletePlaceError = DeletePlaceErrors[keyof DeletePlaceErrors];

export type DeletePlaceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeletePlaceResponse = DeletePlaceResponses[keyof DeletePlaceResponses];

export type GetPlaceData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}';
};

export type GetPlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetPlaceError = GetPlaceErrors[keyof GetPlaceErrors];

export type GetPlaceResponses = {
    /**
     * Successful Response
     */
    200: PlaceDetail;
};

export type GetPlaceResponse = GetPlaceResponses[keyof GetPlaceResponses];

export type UpdatePlaceData = {
    body: PlaceUpdate;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}';
};

export type UpdatePlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `private_place_limit_reached`, `place_not_publishable`, `place_not_movable`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UpdatePlaceError = UpdatePlaceErrors[keyof UpdatePlaceErrors];

export type UpdatePlaceResponses = {
    /**
     * Successful Response
     */
    200: PlaceDetail;
};

export type UpdatePlaceResponse = UpdatePlaceResponses[keyof UpdatePlaceResponses];

export type RemoveLoveData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/love';
};

export type RemoveLoveErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveLoveError = RemoveLoveErrors[keyof RemoveLoveErrors];

export type RemoveLoveResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveLoveResponse = RemoveLoveResponses[keyof RemoveLoveResponses];

export type AddLoveData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/love';
};

export type AddLoveErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `own_place_love`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddLoveError = AddLoveErrors[keyof AddLoveErrors];

export type AddLoveResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AddLoveResponse = AddLoveResponses[keyof AddLoveResponses];

export type SetPrivateNoteData = {
    body: PrivateNoteUpdate;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/private-note';
};

export type SetPrivateNoteErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SetPrivateNoteError = SetPrivateNoteErrors[keyof SetPrivateNoteErrors];

export type SetPrivateNoteResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SetPrivateNoteResponse = SetPrivateNoteResponses[keyof SetPrivateNoteResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteAccountErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetAccountErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetAccountError = GetAccountErrors[keyof GetAccountErrors];

export type GetAccountResponses = {
    /**
     * Successful Response
     */
    200: Account;
};

export type GetAccountResponse = GetAccountResponses[keyof GetAccountResponses];

export type UpdateProfileData = {
    body: ProfileUpdate;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateProfileErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `photo_unavailable`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UpdateProfileError = UpdateProfileErrors[keyof UpdateProfileErrors];

export type UpdateProfileResponses = {
    /**
     * Successful Response
     */
    200: Account;
};

export type UpdateProfileResponse = UpdateProfileResponses[keyof UpdateProfileResponses];

export type SetUsernameData = {
    body: UsernameUpdate;
    path?: never;
    query?: never;
    url: '/me/username';
};

export type SetUsernameErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `username_taken`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SetUsernameError = SetUsernameErrors[keyof SetUsernameErrors];

export type SetUsernameResponses = {
    /**
     * Successful Response
     */
    200: Account;
};

export type SetUsernameResponse = SetUsernameResponses[keyof SetUsernameResponses];

export type SetOnboardingStepData = {
    body: OnboardingUpdate;
    path?: never;
    query?: never;
    url: '/me/onboarding';
};

export type SetOnboardingStepErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SetOnboardingStepError = SetOnboardingStepErrors[keyof SetOnboardingStepErrors];

export type SetOnboardingStepResponses = {
    /**
     * Successful Response
     */
    200: Account;
};

export type SetOnboardingStepResponse = SetOnboardingStepResponses[keyof SetOnboardingStepResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type SignOutErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type ExportAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export';
};

export type ExportAccountErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ExportAccountError = ExportAccountErrors[keyof ExportAccountErrors];

export type ExportAccountResponses = {
    /**
     * Successful Response
     */
    200: Blob | File;
};

export type ExportAccountResponse = ExportAccountResponses[keyof ExportAccountResponses];

export type ListMapAreasData = {
    body?: never;
    path?: never;
    query: {
        /**
         * West
         */
        west: number;
        /**
         * South
         */
        south: number;
        /**
         * East
         */
        east: number;
        /**
         * North
         */
        north: number;
    };
    url: '/areas';
};

export type ListMapAreasErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMapAreasError = ListMapAreasErrors[keyof ListMapAreasErrors];

export type ListMapAreasResponses = {
    /**
     * Successful Response
     */
    200: MapAreas;
};

export type ListMapAreasResponse = ListMapAreasResponses[keyof ListMapAreasResponses];

export type GetAreaByPositionData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/areas/lookup';
};

export type GetAreaByPositionErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetAreaByPositionError = GetAreaByPositionErrors[keyof GetAreaByPositionErrors];

export type GetAreaByPositionResponses = {
    /**
     * Successful Response
     */
    200: AreaDetail;
};

export type GetAreaByPositionResponse = GetAreaByPositionResponses[keyof GetAreaByPositionResponses];

export type GetAreaData = {
    body?: never;
    path: {
        /**
         * Area Id
         */
        area_id: string;
    };
    query?: never;
    url: '/areas/{area_id}';
};

export type GetAreaErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetAreaError = GetAreaErrors[keyof GetAreaErrors];

export type GetAreaResponses = {
    /**
     * Successful Response
     */
    200: AreaDetail;
};

export type GetAreaResponse = GetAreaResponses[keyof GetAreaResponses];

export type GetAreaRankingData = {
    body?: never;
    path: {
        /**
         * Area Id
         */
        area_id: string;
    };
    query?: never;
    url: '/areas/{area_id}/ranking';
};

export type GetAreaRankingErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetAreaRankingError = GetAreaRankingErrors[keyof GetAreaRankingErrors];

export type GetAreaRankingResponses = {
    /**
     * Successful Response
     */
    200: AreaRanking;
};

export type GetAreaRankingResponse = GetAreaRankingResponses[keyof GetAreaRankingResponses];

export type ListAreaPlacesData = {
    body?: never;
    path: {
        /**
         * Area Id
         */
        area_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/areas/{area_id}/places';
};

export type ListAreaPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListAreaPlacesError = ListAreaPlacesErrors[keyof ListAreaPlacesErrors];

export type ListAreaPlacesResponses = {
    /**
     * Successful Response
     */
    200: PagePlaceSummary;
};

export type ListAreaPlacesResponse = ListAreaPlacesResponses[keyof ListAreaPlacesResponses];

export type GetAreaStandingsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/me/area-standings';
};

export type GetAreaStandingsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetAreaStandingsError = GetAreaStandingsErrors[keyof GetAreaStandingsErrors];

export type GetAreaStandingsResponses = {
    /**
     * Successful Response
     */
    200: AreaStandings;
};

export type GetAreaStandingsResponse = GetAreaStandingsResponses[keyof GetAreaStandingsResponses];

export type ListUserAreasData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{user_id}/areas';
};

export type ListUserAreasErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListUserAreasError = ListUserAreasErrors[keyof ListUserAreasErrors];

export type ListUserAreasResponses = {
    /**
     * Successful Response
     */
    200: PageAreaSummary;
};

export type ListUserAreasResponse = ListUserAreasResponses[keyof ListUserAreasResponses];

export type ListSearchMatchesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
        /**
         * Text
         */
        text: string;
    };
    url: '/search';
};

export type ListSearchMatchesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSearchMatchesError = ListSearchMatchesErrors[keyof ListSearchMatchesErrors];

export type ListSearchMatchesResponses = {
    /**
     * Successful Response
     */
    200: SearchMatches;
};

export type ListSearchMatchesResponse = ListSearchMatchesResponses[keyof ListSearchMatchesResponses];

export type AskAssistantData = {
    body: AssistantRequest;
    path?: never;
    query?: never;
    url: '/assistant/search';
};

export type AskAssistantErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AskAssistantError = AskAssistantErrors[keyof AskAssistantErrors];

export type AskAssistantResponses = {
    /**
     * Successful Response
     */
    200: AssistantAnswer;
};

export type AskAssistantResponse = AskAssistantResponses[keyof AskAssistantResponses];

export type ListAssistantSuggestionsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/assistant/suggestions';
};

export type ListAssistantSuggestionsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListAssistantSuggestionsError = ListAssistantSuggestionsErrors[keyof ListAssistantSuggestionsErrors];

export type ListAssistantSuggestionsResponses = {
    /**
     * Response List Assistant Suggestions
     *
     * Successful Response
     */
    200: Array<Suggestion>;
};

export type ListAssistantSuggestionsResponse = ListAssistantSuggestionsResponses[keyof ListAssistantSuggestionsResponses];

export type ListChatsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        scope?: ChatScope;
    };
    url: '/chats';
};

export type ListChatsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListChatsError = ListChatsErrors[keyof ListChatsErrors];

export type ListChatsResponses = {
    /**
     * Successful Response
     */
    200: PageChatSummary;
};

export type ListChatsResponse = ListChatsResponses[keyof ListChatsResponses];

export type OpenDirectChatData = {
    body: DirectChatCreation;
    path?: never;
    query?: never;
    url: '/chats';
};

export type OpenDirectChatErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type OpenDirectChatError = OpenDirectChatErrors[keyof OpenDirectChatErrors];

export type OpenDirectChatResponses = {
    /**
     * Successful Response
     */
    200: ChatSummary;
};

export type OpenDirectChatResponse = OpenDirectChatResponses[keyof OpenDirectChatResponses];

export type GetChatCountsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/chat-counts';
};

export type GetChatCountsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetChatCountsError = GetChatCountsErrors[keyof GetChatCountsErrors];

export type GetChatCountsResponses = {
    /**
     * Successful Response
     */
    200: ChatCounts;
};

export type GetChatCountsResponse = GetChatCountsResponses[keyof GetChatCountsResponses];

export type ListClosedChatsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/closed-chats';
};

export type ListClosedChatsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListClosedChatsError = ListClosedChatsErrors[keyof ListClosedChatsErrors];

export type ListClosedChatsResponses = {
    /**
     * Successful Response
     */
    200: PageClosedChat;
};

export type ListClosedChatsResponse = ListClosedChatsResponses[keyof ListClosedChatsResponses];

export type DismissChatData = {
    body?: never;
    path: {
        /**
         * Chat Id
         */
        chat_id: string;
    };
    query?: never;
    url: '/chats/{chat_id}/dismissal';
};

export type DismissChatErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DismissChatError = DismissChatErrors[keyof DismissChatErrors];

export type DismissChatResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DismissChatResponse = DismissChatResponses[keyof DismissChatResponses];

export type GetChatData = {
    body?: never;
    path: {
        /**
         * Chat Id
         */
        chat_id: string;
    };
    query?: never;
    url: '/chats/{chat_id}';
};

export type GetChatErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetChatError = GetChatErrors[keyof GetChatErrors];

export type GetChatResponses = {
    /**
     * Successful Response
     */
    200: ChatSummary;
};

export type GetChatResponse = GetChatResponses[keyof GetChatResponses];

export type ListMessagesData = {
    body?: never;
    path: {
        /**
         * Chat Id
         */
        chat_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/chats/{chat_id}/messages';
};

export type ListMessagesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMessagesError = ListMessagesErrors[keyof ListMessagesErrors];

export type ListMessagesResponses = {
    /**
     * Successful Response
     */
    200: PageChatMessage;
};

export type ListMessagesResponse = ListMessagesResponses[keyof ListMessagesResponses];

export type CreateMessageData = {
    body: MessageCreation;
    path: {
        /**
         * Chat Id
         */
        chat_id: string;
    };
    query?: never;
    url: '/chats/{chat_id}/messages';
};

export type CreateMessageErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `chat_followed_only`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`, `chat_reply_required`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `chat_request_limit_reached`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateMessageError = CreateMessageErrors[keyof CreateMessageErrors];

export type CreateMessageResponses = {
    /**
     * Successful Response
     */
    201: MessageReceipt;
};

export type CreateMessageResponse = CreateMessageResponses[keyof CreateMessageResponses];

export type MarkChatReadData = {
    body: ReadPosition;
    path: {
        /**
         * Chat Id
         */
        chat_id: string;
    };
    query?: never;
    url: '/chats/{chat_id}/read';
};

export type MarkChatReadErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type MarkChatReadError = MarkChatReadErrors[keyof MarkChatReadErrors];

export type MarkChatReadResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MarkChatReadResponse = MarkChatReadResponses[keyof MarkChatReadResponses];

export type CreateCheckinData = {
    /**
     * Body
     */
    body: ({
        source: 'live';
    } & LiveCheckinCreation) | ({
        source: 'gallery';
    } & GalleryCheckinCreation);
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/checkins';
};

export type CreateCheckinErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`, `checkin_limit_reached`, `photo_already_published`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `checkin_expired`, `checkin_photo_date_mismatch`, `device_clock_invalid`, `checkin_distance_exceeded`, `location_inaccurate`, `photo_unavailable`, `photo_location_missing`, `photo_distance_exceeded`, `photo_date_missing`, `photo_age_exceeded`, `photo_date_in_future`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateCheckinError = CreateCheckinErrors[keyof CreateCheckinErrors];

export type CreateCheckinResponses = {
    /**
     * Successful Response
     */
    201: CheckinSummary;
};

export type CreateCheckinResponse = CreateCheckinResponses[keyof CreateCheckinResponses];

export type DeleteCheckinPhotoData = {
    body?: never;
    path: {
        /**
         * Checkin Id
         */
        checkin_id: string;
    };
    query?: never;
    url: '/checkins/{checkin_id}/photo';
};

export type DeleteCheckinPhotoErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteCheckinPhotoError = DeleteCheckinPhotoErrors[keyof DeleteCheckinPhotoErrors];

export type DeleteCheckinPhotoResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteCheckinPhotoResponse = DeleteCheckinPhotoResponses[keyof DeleteCheckinPhotoResponses];

export type AddCheckinPhotoData = {
    body: CheckinPhotoUpdate;
    path: {
        /**
         * Checkin Id
         */
        checkin_id: string;
    };
    query?: never;
    url: '/checkins/{checkin_id}/photo';
};

export type AddCheckinPhotoErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `checkin_photo_exists`, `photo_already_published`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `checkin_photo_date_mismatch`, `photo_unavailable`, `photo_distance_exceeded`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddCheckinPhotoError = AddCheckinPhotoErrors[keyof AddCheckinPhotoErrors];

export type AddCheckinPhotoResponses = {
    /**
     * Successful Response
     */
    200: CheckinSummary;
};

export type AddCheckinPhotoResponse = AddCheckinPhotoResponses[keyof AddCheckinPhotoResponses];

export type ListVisitsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/visits';
};

export type ListVisitsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListVisitsError = ListVisitsErrors[keyof ListVisitsErrors];

export type ListVisitsResponses = {
    /**
     * Successful Response
     */
    200: PageVisit;
};

export type ListVisitsResponse = ListVisitsResponses[keyof ListVisitsResponses];

export type EndActiveCheckinData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/active-checkin';
};

export type EndActiveCheckinErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type EndActiveCheckinError = EndActiveCheckinErrors[keyof EndActiveCheckinErrors];

export type EndActiveCheckinResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type EndActiveCheckinResponse = EndActiveCheckinResponses[keyof EndActiveCheckinResponses];

export type GetActiveCheckinData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/active-checkin';
};

export type GetActiveCheckinErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetActiveCheckinError = GetActiveCheckinErrors[keyof GetActiveCheckinErrors];

export type GetActiveCheckinResponses = {
    /**
     * Successful Response
     */
    200: ActiveCheckinStatus;
};

export type GetActiveCheckinResponse = GetActiveCheckinResponses[keyof GetActiveCheckinResponses];

export type ListActiveCheckinsData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/checkins/active';
};

export type ListActiveCheckinsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListActiveCheckinsError = ListActiveCheckinsErrors[keyof ListActiveCheckinsErrors];

export type ListActiveCheckinsResponses = {
    /**
     * Response List Active Checkins
     *
     * Successful Response
     */
    200: Array<ActiveCheckin>;
};

export type ListActiveCheckinsResponse = ListActiveCheckinsResponses[keyof ListActiveCheckinsResponses];

export type ListVisitorPhotosData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/places/{place_id}/visitor-photos';
};

export type ListVisitorPhotosErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListVisitorPhotosError = ListVisitorPhotosErrors[keyof ListVisitorPhotosErrors];

export type ListVisitorPhotosResponses = {
    /**
     * Successful Response
     */
    200: PageVisitorPhoto;
};

export type ListVisitorPhotosResponse = ListVisitorPhotosResponses[keyof ListVisitorPhotosResponses];

export type DeleteVisitorPhotoData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
        /**
         * Photo Key
         */
        photo_key: string;
    };
    query?: never;
    url: '/places/{place_id}/visitor-photos/{photo_key}';
};

export type DeleteVisitorPhotoErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteVisitorPhotoError = DeleteVisitorPhotoErrors[keyof DeleteVisitorPhotoErrors];

export type DeleteVisitorPhotoResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteVisitorPhotoResponse = DeleteVisitorPhotoResponses[keyof DeleteVisitorPhotoResponses];

export type GetNearestCityData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/cities/nearest';
};

export type GetNearestCityErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetNearestCityError = GetNearestCityErrors[keyof GetNearestCityErrors];

export type GetNearestCityResponses = {
    /**
     * Successful Response
     */
    200: City;
};

export type GetNearestCityResponse = GetNearestCityResponses[keyof GetNearestCityResponses];

export type SearchCitiesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Text
         */
        text: string;
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
    };
    url: '/cities';
};

export type SearchCitiesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SearchCitiesError = SearchCitiesErrors[keyof SearchCitiesErrors];

export type SearchCitiesResponses = {
    /**
     * Response Search Cities
     *
     * Successful Response
     */
    200: Array<City>;
};

export type SearchCitiesResponse = SearchCitiesResponses[keyof SearchCitiesResponses];

export type ListDiscoverPlacesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Category
         */
        category?: Array<Category>;
        scope?: OwnerScope;
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
    };
    url: '/discover';
};

export type ListDiscoverPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListDiscoverPlacesError = ListDiscoverPlacesErrors[keyof ListDiscoverPlacesErrors];

export type ListDiscoverPlacesResponses = {
    /**
     * Successful Response
     */
    200: PageDiscoverPlace;
};

export type ListDiscoverPlacesResponse = ListDiscoverPlacesResponses[keyof ListDiscoverPlacesResponses];

export type PreviewImportData = {
    body: ImportUpload;
    path?: never;
    query?: never;
    url: '/imports/preview';
};

export type PreviewImportErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `import_format_unsupported`, `import_file_malformed`, `import_columns_missing`, `import_columns_ambiguous`, `import_row_misaligned`, `import_projection_unsupported`, `import_too_complex`, `import_too_many_places`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type PreviewImportError = PreviewImportErrors[keyof PreviewImportErrors];

export type PreviewImportResponses = {
    /**
     * Successful Response
     */
    200: ImportPreview;
};

export type PreviewImportResponse = PreviewImportResponses[keyof PreviewImportResponses];

export type ListImportsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/imports';
};

export type ListImportsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListImportsError = ListImportsErrors[keyof ListImportsErrors];

export type ListImportsResponses = {
    /**
     * Successful Response
     */
    200: PageImportSummary;
};

export type ListImportsResponse = ListImportsResponses[keyof ListImportsResponses];

export type CreateImportData = {
    body: ImportCreation;
    path?: never;
    query?: never;
    url: '/imports';
};

export type CreateImportErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateImportError = CreateImportErrors[keyof CreateImportErrors];

export type CreateImportResponses = {
    /**
     * Successful Response
     */
    201: ImportSummary;
};

export type CreateImportResponse = CreateImportResponses[keyof CreateImportResponses];

export type AddImportPlacesData = {
    body: ImportBatch;
    path: {
        /**
         * Import Id
         */
        import_id: string;
    };
    query?: never;
    url: '/imports/{import_id}/places';
};

export type AddImportPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `private_place_limit_reached`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddImportPlacesError = AddImportPlacesErrors[keyof AddImportPlacesErrors];

export type AddImportPlacesResponses = {
    /**
     * Successful Response
     */
    200: ImportSummary;
};

export type AddImportPlacesResponse = AddImportPlacesResponses[keyof AddImportPlacesResponses];

export type UndoImportData = {
    body?: never;
    path: {
        /**
         * Import Id
         */
        import_id: string;
    };
    query?: never;
    url: '/imports/{import_id}';
};

export type UndoImportErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UndoImportError = UndoImportErrors[keyof UndoImportErrors];

export type UndoImportResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UndoImportResponse = UndoImportResponses[keyof UndoImportResponses];

export type ListUnlocatedPlacesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/unlocated-places';
};

export type ListUnlocatedPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListUnlocatedPlacesError = ListUnlocatedPlacesErrors[keyof ListUnlocatedPlacesErrors];

export type ListUnlocatedPlacesResponses = {
    /**
     * Successful Response
     */
    200: UnlocatedPlacePage;
};

export type ListUnlocatedPlacesResponse = ListUnlocatedPlacesResponses[keyof ListUnlocatedPlacesResponses];

export type LocatePlaceData = {
    body: PlaceLocation;
    path: {
        /**
         * Unlocated Id
         */
        unlocated_id: string;
    };
    query?: never;
    url: '/unlocated-places/{unlocated_id}/location';
};

export type LocatePlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `private_place_limit_reached`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type LocatePlaceError = LocatePlaceErrors[keyof LocatePlaceErrors];

export type LocatePlaceResponses = {
    /**
     * Successful Response
     */
    200: PlaceDetail;
};

export type LocatePlaceResponse = LocatePlaceResponses[keyof LocatePlaceResponses];

export type DeleteUnlocatedPlaceData = {
    body?: never;
    path: {
        /**
         * Unlocated Id
         */
        unlocated_id: string;
    };
    query?: never;
    url: '/unlocated-places/{unlocated_id}';
};

export type DeleteUnlocatedPlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteUnlocatedPlaceError = DeleteUnlocatedPlaceErrors[keyof DeleteUnlocatedPlaceErrors];

export type DeleteUnlocatedPlaceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteUnlocatedPlaceResponse = DeleteUnlocatedPlaceResponses[keyof DeleteUnlocatedPlaceResponses];

export type ListShareLinksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/share-links';
};

export type ListShareLinksErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListShareLinksError = ListShareLinksErrors[keyof ListShareLinksErrors];

export type ListShareLinksResponses = {
    /**
     * Successful Response
     */
    200: PageShareLinkSummary;
};

export type ListShareLinksResponse = ListShareLinksResponses[keyof ListShareLinksResponses];

export type CreateShareLinkData = {
    body: LinkTarget;
    path?: never;
    query?: never;
    url: '/share-links';
};

export type CreateShareLinkErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateShareLinkError = CreateShareLinkErrors[keyof CreateShareLinkErrors];

export type CreateShareLinkResponses = {
    /**
     * Successful Response
     */
    201: ShareLinkSummary;
};

export type CreateShareLinkResponse = CreateShareLinkResponses[keyof CreateShareLinkResponses];

export type RevokeShareLinkData = {
    body?: never;
    path: {
        /**
         * Token
         */
        token: string;
    };
    query?: never;
    url: '/share-links/{token}';
};

export type RevokeShareLinkErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RevokeShareLinkError = RevokeShareLinkErrors[keyof RevokeShareLinkErrors];

export type RevokeShareLinkResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RevokeShareLinkResponse = RevokeShareLinkResponses[keyof RevokeShareLinkResponses];

export type GetLinkPreviewData = {
    body?: never;
    path: {
        /**
         * Token
         */
        token: string;
    };
    query?: never;
    url: '/share-links/{token}';
};

export type GetLinkPreviewErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetLinkPreviewError = GetLinkPreviewErrors[keyof GetLinkPreviewErrors];

export type GetLinkPreviewResponses = {
    /**
     * Successful Response
     */
    200: LinkPreview;
};

export type GetLinkPreviewResponse = GetLinkPreviewResponses[keyof GetLinkPreviewResponses];

export type AcceptShareLinkData = {
    body?: never;
    path: {
        /**
         * Token
         */
        token: string;
    };
    query?: never;
    url: '/share-links/{token}/acceptance';
};

export type AcceptShareLinkErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `list_member_limit_reached`, `meetup_closed`, `meetup_full`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AcceptShareLinkError = AcceptShareLinkErrors[keyof AcceptShareLinkErrors];

export type AcceptShareLinkResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AcceptShareLinkResponse = AcceptShareLinkResponses[keyof AcceptShareLinkResponses];

export type ListSharedListsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Placeid
         *
         * The place that `hasPlace` tests.
         */
        placeId?: string | null;
    };
    url: '/lists';
};

export type ListSharedListsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSharedListsError = ListSharedListsErrors[keyof ListSharedListsErrors];

export type ListSharedListsResponses = {
    /**
     * Successful Response
     */
    200: PageListSummary;
};

export type ListSharedListsResponse = ListSharedListsResponses[keyof ListSharedListsResponses];

export type CreateListData = {
    body: ListCreation;
    path?: never;
    query?: never;
    url: '/lists';
};

export type CreateListErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateListError = CreateListErrors[keyof CreateListErrors];

export type CreateListResponses = {
    /**
     * Successful Response
     */
    201: ListDetail;
};

export type CreateListResponse = CreateListResponses[keyof CreateListResponses];

export type DeleteListData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: never;
    url: '/lists/{list_id}';
};

export type DeleteListErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteListError = DeleteListErrors[keyof DeleteListErrors];

export type DeleteListResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteListResponse = DeleteListResponses[keyof DeleteListResponses];

export type GetListData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: never;
    url: '/lists/{list_id}';
};

export type GetListErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetListError = GetListErrors[keyof GetListErrors];

export type GetListResponses = {
    /**
     * Successful Response
     */
    200: ListDetail;
};

export type GetListResponse = GetListResponses[keyof GetListResponses];

export type RenameListData = {
    body: ListUpdate;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: never;
    url: '/lists/{list_id}';
};

export type RenameListErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RenameListError = RenameListErrors[keyof RenameListErrors];

export type RenameListResponses = {
    /**
     * Successful Response
     */
    200: ListDetail;
};

export type RenameListResponse = RenameListResponses[keyof RenameListResponses];

export type ListMemberCandidatesData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/lists/{list_id}/candidates';
};

export type ListMemberCandidatesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMemberCandidatesError = ListMemberCandidatesErrors[keyof ListMemberCandidatesErrors];

export type ListMemberCandidatesResponses = {
    /**
     * Successful Response
     */
    200: PageUserSummary;
};

export type ListMemberCandidatesResponse = ListMemberCandidatesResponses[keyof ListMemberCandidatesResponses];

export type RemoveListMemberData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/members/{user_id}';
};

export type RemoveListMemberErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveListMemberError = RemoveListMemberErrors[keyof RemoveListMemberErrors];

export type RemoveListMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveListMemberResponse = RemoveListMemberResponses[keyof RemoveListMemberResponses];

export type AddListMemberData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/members/{user_id}';
};

export type AddListMemberErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `list_member_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `friend_required`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddListMemberError = AddListMemberErrors[keyof AddListMemberErrors];

export type AddListMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AddListMemberResponse = AddListMemberResponses[keyof AddListMemberResponses];

export type ListSharedListEntriesData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/lists/{list_id}/places';
};

export type ListSharedListEntriesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSharedListEntriesError = ListSharedListEntriesErrors[keyof ListSharedListEntriesErrors];

export type ListSharedListEntriesResponses = {
    /**
     * Successful Response
     */
    200: PageListEntry;
};

export type ListSharedListEntriesResponse = ListSharedListEntriesResponses[keyof ListSharedListEntriesResponses];

export type AddListPlacesData = {
    body: ListPlaceAddition;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/places';
};

export type AddListPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `list_place_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddListPlacesError = AddListPlacesErrors[keyof AddListPlacesErrors];

export type AddListPlacesResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AddListPlacesResponse = AddListPlacesResponses[keyof AddListPlacesResponses];

export type RemoveListPlaceData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/places/{place_id}';
};

export type RemoveListPlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveListPlaceError = RemoveListPlaceErrors[keyof RemoveListPlaceErrors];

export type RemoveListPlaceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveListPlaceResponse = RemoveListPlaceResponses[keyof RemoveListPlaceResponses];

export type AddListPlaceData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/places/{place_id}';
};

export type AddListPlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `list_place_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddListPlaceError = AddListPlaceErrors[keyof AddListPlaceErrors];

export type AddListPlaceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AddListPlaceResponse = AddListPlaceResponses[keyof AddListPlaceResponses];

export type RemoveListVoteData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/places/{place_id}/vote';
};

export type RemoveListVoteErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveListVoteError = RemoveListVoteErrors[keyof RemoveListVoteErrors];

export type RemoveListVoteResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveListVoteResponse = RemoveListVoteResponses[keyof RemoveListVoteResponses];

export type AddListVoteData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/places/{place_id}/vote';
};

export type AddListVoteErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddListVoteError = AddListVoteErrors[keyof AddListVoteErrors];

export type AddListVoteResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AddListVoteResponse = AddListVoteResponses[keyof AddListVoteResponses];

export type ListNearbyMeetupsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/meetups';
};

export type ListNearbyMeetupsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListNearbyMeetupsError = ListNearbyMeetupsErrors[keyof ListNearbyMeetupsErrors];

export type ListNearbyMeetupsResponses = {
    /**
     * Successful Response
     */
    200: PageMeetupDetail;
};

export type ListNearbyMeetupsResponse = ListNearbyMeetupsResponses[keyof ListNearbyMeetupsResponses];

export type CreateMeetupData = {
    body: MeetupCreation;
    path?: never;
    query?: never;
    url: '/meetups';
};

export type CreateMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`, `meetup_limit_reached`, `meetup_invitee_limit_reached`, `meetup_invitee_unavailable`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `meetup_start_past`, `meetup_start_too_far`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateMeetupError = CreateMeetupErrors[keyof CreateMeetupErrors];

export type CreateMeetupResponses = {
    /**
     * Successful Response
     */
    201: MeetupDetail;
};

export type CreateMeetupResponse = CreateMeetupResponses[keyof CreateMeetupResponses];

export type ListMeetupMarkersData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Category
         */
        category?: Array<Category>;
        scope?: OwnerScope;
        /**
         * West
         */
        west: number;
        /**
         * South
         */
        south: number;
        /**
         * East
         */
        east: number;
        /**
         * North
         */
        north: number;
    };
    url: '/meetups/markers';
};

export type ListMeetupMarkersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMeetupMarkersError = ListMeetupMarkersErrors[keyof ListMeetupMarkersErrors];

export type ListMeetupMarkersResponses = {
    /**
     * Response List Meetup Markers
     *
     * Successful Response
     */
    200: Array<MeetupMarker>;
};

export type ListMeetupMarkersResponse = ListMeetupMarkersResponses[keyof ListMeetupMarkersResponses];

export type CancelMeetupData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}';
};

export type CancelMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `meetup_closed`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CancelMeetupError = CancelMeetupErrors[keyof CancelMeetupErrors];

export type CancelMeetupResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type CancelMeetupResponse = CancelMeetupResponses[keyof CancelMeetupResponses];

export type GetMeetupData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}';
};

export type GetMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetMeetupError = GetMeetupErrors[keyof GetMeetupErrors];

export type GetMeetupResponses = {
    /**
     * Successful Response
     */
    200: MeetupDetail;
};

export type GetMeetupResponse = GetMeetupResponses[keyof GetMeetupResponses];

export type UpdateMeetupData = {
    body: MeetupUpdate;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}';
};

export type UpdateMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `meetup_closed`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `meetup_end_past`, `meetup_start_past`, `meetup_start_too_far`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UpdateMeetupError = UpdateMeetupErrors[keyof UpdateMeetupErrors];

export type UpdateMeetupResponses = {
    /**
     * Successful Response
     */
    200: MeetupDetail;
};

export type UpdateMeetupResponse = UpdateMeetupResponses[keyof UpdateMeetupResponses];

export type LeaveMeetupData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}/attendance';
};

export type LeaveMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `meetup_host_leave`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type LeaveMeetupError = LeaveMeetupErrors[keyof LeaveMeetupErrors];

export type LeaveMeetupResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type LeaveMeetupResponse = LeaveMeetupResponses[keyof LeaveMeetupResponses];

export type JoinMeetupData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}/attendance';
};

export type JoinMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `meetup_closed`, `meetup_full`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type JoinMeetupError = JoinMeetupErrors[keyof JoinMeetupErrors];

export type JoinMeetupResponses = {
    /**
     * Successful Response
     */
    200: MeetupDetail;
};

export type JoinMeetupResponse = JoinMeetupResponses[keyof JoinMeetupResponses];

export type ListMeetupAttendeesData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/meetups/{meetup_id}/attendees';
};

export type ListMeetupAttendeesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMeetupAttendeesError = ListMeetupAttendeesErrors[keyof ListMeetupAttendeesErrors];

export type ListMeetupAttendeesResponses = {
    /**
     * Successful Response
     */
    200: PageAttendee;
};

export type ListMeetupAttendeesResponse = ListMeetupAttendeesResponses[keyof ListMeetupAttendeesResponses];

export type RemoveMeetupAttendeeData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}/attendees/{user_id}';
};

export type RemoveMeetupAttendeeErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `meetup_host_leave`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveMeetupAttendeeError = RemoveMeetupAttendeeErrors[keyof RemoveMeetupAttendeeErrors];

export type RemoveMeetupAttendeeResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveMeetupAttendeeResponse = RemoveMeetupAttendeeResponses[keyof RemoveMeetupAttendeeResponses];

export type ListMeetupInviteesData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/meetups/{meetup_id}/invitations';
};

export type ListMeetupInviteesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMeetupInviteesError = ListMeetupInviteesErrors[keyof ListMeetupInviteesErrors];

export type ListMeetupInviteesResponses = {
    /**
     * Successful Response
     */
    200: PageInvitee;
};

export type ListMeetupInviteesResponse = ListMeetupInviteesResponses[keyof ListMeetupInviteesResponses];

export type InviteToMeetupData = {
    body: InvitationCreation;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}/invitations';
};

export type InviteToMeetupErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `meetup_closed`, `meetup_invitee_limit_reached`, `meetup_invitee_unavailable`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type InviteToMeetupError = InviteToMeetupErrors[keyof InviteToMeetupErrors];

export type InviteToMeetupResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type InviteToMeetupResponse = InviteToMeetupResponses[keyof InviteToMeetupResponses];

export type WithdrawMeetupInvitationData = {
    body?: never;
    path: {
        /**
         * Meetup Id
         */
        meetup_id: string;
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/meetups/{meetup_id}/invitations/{user_id}';
};

export type WithdrawMeetupInvitationErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type WithdrawMeetupInvitationError = WithdrawMeetupInvitationErrors[keyof WithdrawMeetupInvitationErrors];

export type WithdrawMeetupInvitationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type WithdrawMeetupInvitationResponse = WithdrawMeetupInvitationResponses[keyof WithdrawMeetupInvitationResponses];

export type ListSharedListMeetupsData = {
    body?: never;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/lists/{list_id}/meetups';
};

export type ListSharedListMeetupsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSharedListMeetupsError = ListSharedListMeetupsErrors[keyof ListSharedListMeetupsErrors];

export type ListSharedListMeetupsResponses = {
    /**
     * Successful Response
     */
    200: PageMeetupDetail;
};

export type ListSharedListMeetupsResponse = ListSharedListMeetupsResponses[keyof ListSharedListMeetupsResponses];

export type ListPlaceMeetupsData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/places/{place_id}/meetups';
};

export type ListPlaceMeetupsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListPlaceMeetupsError = ListPlaceMeetupsErrors[keyof ListPlaceMeetupsErrors];

export type ListPlaceMeetupsResponses = {
    /**
     * Successful Response
     */
    200: PageMeetupDetail;
};

export type ListPlaceMeetupsResponse = ListPlaceMeetupsResponses[keyof ListPlaceMeetupsResponses];

export type GetPlaceTimeData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/time';
};

export type GetPlaceTimeErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetPlaceTimeError = GetPlaceTimeErrors[keyof GetPlaceTimeErrors];

export type GetPlaceTimeResponses = {
    /**
     * Successful Response
     */
    200: PlaceTime;
};

export type GetPlaceTimeResponse = GetPlaceTimeResponses[keyof GetPlaceTimeResponses];

export type CreateReportData = {
    body: ReportCreation;
    path?: never;
    query?: never;
    url: '/reports';
};

export type CreateReportErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `self_target`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type ListNotesData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/places/{place_id}/notes';
};

export type ListNotesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListNotesError = ListNotesErrors[keyof ListNotesErrors];

export type ListNotesResponses = {
    /**
     * Successful Response
     */
    200: PageNoteSummary;
};

export type ListNotesResponse = ListNotesResponses[keyof ListNotesResponses];

export type CreateNoteData = {
    body: NoteCreation;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/notes';
};

export type CreateNoteErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `id_conflict`, `note_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateNoteError = CreateNoteErrors[keyof CreateNoteErrors];

export type CreateNoteResponses = {
    /**
     * Successful Response
     */
    201: NoteSummary;
};

export type CreateNoteResponse = CreateNoteResponses[keyof CreateNoteResponses];

export type DeleteNoteData = {
    body?: never;
    path: {
        /**
         * Note Id
         */
        note_id: string;
    };
    query?: never;
    url: '/notes/{note_id}';
};

export type DeleteNoteErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteNoteError = DeleteNoteErrors[keyof DeleteNoteErrors];

export type DeleteNoteResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteNoteResponse = DeleteNoteResponses[keyof DeleteNoteResponses];

export type RemoveReactionData = {
    body?: never;
    path: {
        /**
         * Note Id
         */
        note_id: string;
    };
    query?: never;
    url: '/notes/{note_id}/reaction';
};

export type RemoveReactionErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveReactionError = RemoveReactionErrors[keyof RemoveReactionErrors];

export type RemoveReactionResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveReactionResponse = RemoveReactionResponses[keyof RemoveReactionResponses];

export type SetReactionData = {
    body: ReactionUpdate;
    path: {
        /**
         * Note Id
         */
        note_id: string;
    };
    query?: never;
    url: '/notes/{note_id}/reaction';
};

export type SetReactionErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SetReactionError = SetReactionErrors[keyof SetReactionErrors];

export type SetReactionResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SetReactionResponse = SetReactionResponses[keyof SetReactionResponses];

export type ListNotificationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/notifications';
};

export type ListNotificationsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListNotificationsError = ListNotificationsErrors[keyof ListNotificationsErrors];

export type ListNotificationsResponses = {
    /**
     * Successful Response
     */
    200: PageInboxEntry;
};

export type ListNotificationsResponse = ListNotificationsResponses[keyof ListNotificationsResponses];

export type GetInboxStatusData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/notifications/status';
};

export type GetInboxStatusErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetInboxStatusError = GetInboxStatusErrors[keyof GetInboxStatusErrors];

export type GetInboxStatusResponses = {
    /**
     * Successful Response
     */
    200: InboxStatus;
};

export type GetInboxStatusResponse = GetInboxStatusResponses[keyof GetInboxStatusResponses];

export type ListDuePushesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/notifications/due';
};

export type ListDuePushesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListDuePushesError = ListDuePushesErrors[keyof ListDuePushesErrors];

export type ListDuePushesResponses = {
    /**
     * Successful Response
     */
    200: DuePushes;
};

export type ListDuePushesResponse = ListDuePushesResponses[keyof ListDuePushesResponses];

export type MarkNotificationsReadData = {
    body: InboxReadUpdate;
    path?: never;
    query?: never;
    url: '/notifications/read';
};

export type MarkNotificationsReadErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type MarkNotificationsReadError = MarkNotificationsReadErrors[keyof MarkNotificationsReadErrors];

export type MarkNotificationsReadResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MarkNotificationsReadResponse = MarkNotificationsReadResponses[keyof MarkNotificationsReadResponses];

export type ClaimPushData = {
    body: TimeZoneReport;
    path: {
        /**
         * Notification Id
         */
        notification_id: string;
    };
    query?: never;
    url: '/notifications/{notification_id}/claim';
};

export type ClaimPushErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ClaimPushError = ClaimPushErrors[keyof ClaimPushErrors];

export type ClaimPushResponses = {
    /**
     * Successful Response
     */
    200: PushClaim;
};

export type ClaimPushResponse = ClaimPushResponses[keyof ClaimPushResponses];

export type ConfirmPushData = {
    body?: never;
    path: {
        /**
         * Notification Id
         */
        notification_id: string;
    };
    query?: never;
    url: '/notifications/{notification_id}/delivery';
};

export type ConfirmPushErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ConfirmPushError = ConfirmPushErrors[keyof ConfirmPushErrors];

export type ConfirmPushResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ConfirmPushResponse = ConfirmPushResponses[keyof ConfirmPushResponses];

export type ListNotificationPreferencesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/notification-preferences';
};

export type ListNotificationPreferencesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListNotificationPreferencesError = ListNotificationPreferencesErrors[keyof ListNotificationPreferencesErrors];

export type ListNotificationPreferencesResponses = {
    /**
     * Response List Notification Preferences
     *
     * Successful Response
     */
    200: Array<NotificationPreference>;
};

export type ListNotificationPreferencesResponse = ListNotificationPreferencesResponses[keyof ListNotificationPreferencesResponses];

export type SetNotificationPreferenceData = {
    body: NotificationPreferenceUpdate;
    path: {
        notification_type: PushType;
    };
    query?: never;
    url: '/me/notification-preferences/{notification_type}';
};

export type SetNotificationPreferenceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SetNotificationPreferenceError = SetNotificationPreferenceErrors[keyof SetNotificationPreferenceErrors];

export type SetNotificationPreferenceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SetNotificationPreferenceResponse = SetNotificationPreferenceResponses[keyof SetNotificationPreferenceResponses];

export type ReportDeviceData = {
    body: DeviceReport;
    path?: never;
    query?: never;
    url: '/me/device';
};

export type ReportDeviceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ReportDeviceError = ReportDeviceErrors[keyof ReportDeviceErrors];

export type ReportDeviceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ReportDeviceResponse = ReportDeviceResponses[keyof ReportDeviceResponses];

export type ListOfflinePlacesData = {
    body?: never;
    headers?: {
        /**
         * If-None-Match
         *
         * The `ETag` of an earlier response.
         */
        'if-none-match'?: string | null;
    };
    path?: never;
    query: {
        /**
         * Id
         *
         * Returns only these records. Without it, the whole set.
         */
        id?: Array<string>;
        section: OfflineSection;
    };
    url: '/me/offline/places';
};

export type ListOfflinePlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflinePlacesError = ListOfflinePlacesErrors[keyof ListOfflinePlacesErrors];

export type ListOfflinePlacesResponses = {
    /**
     * Successful Response
     */
    200: PagePlaceSummary;
};

export type ListOfflinePlacesResponse = ListOfflinePlacesResponses[keyof ListOfflinePlacesResponses];

export type ListOfflineVisitsData = {
    body?: never;
    headers?: {
        /**
         * If-None-Match
         *
         * The `ETag` of an earlier response.
         */
        'if-none-match'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/me/offline/visits';
};

export type ListOfflineVisitsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflineVisitsError = ListOfflineVisitsErrors[keyof ListOfflineVisitsErrors];

export type ListOfflineVisitsResponses = {
    /**
     * Successful Response
     */
    200: PageVisit;
};

export type ListOfflineVisitsResponse = ListOfflineVisitsResponses[keyof ListOfflineVisitsResponses];

export type ListOfflineListsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Id
         *
         * Returns only these records. Without it, the whole set.
         */
        id?: Array<string>;
    };
    url: '/me/offline/lists';
};

export type ListOfflineListsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflineListsError = ListOfflineListsErrors[keyof ListOfflineListsErrors];

export type ListOfflineListsResponses = {
    /**
     * Response List Offline Lists
     *
     * Successful Response
     */
    200: Array<OfflineList>;
};

export type ListOfflineListsResponse = ListOfflineListsResponses[keyof ListOfflineListsResponses];

export type ListOfflinePlansData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Id
         *
         * Returns only these records. Without it, the whole set.
         */
        id?: Array<string>;
    };
    url: '/me/offline/plans';
};

export type ListOfflinePlansErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflinePlansError = ListOfflinePlansErrors[keyof ListOfflinePlansErrors];

export type ListOfflinePlansResponses = {
    /**
     * Response List Offline Plans
     *
     * Successful Response
     */
    200: Array<PlanDetail>;
};

export type ListOfflinePlansResponse = ListOfflinePlansResponses[keyof ListOfflinePlansResponses];

export type ListOfflineMeetupsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Id
         *
         * Returns only these records. Without it, the whole set.
         */
        id?: Array<string>;
    };
    url: '/me/offline/meetups';
};

export type ListOfflineMeetupsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflineMeetupsError = ListOfflineMeetupsErrors[keyof ListOfflineMeetupsErrors];

export type ListOfflineMeetupsResponses = {
    /**
     * Response List Offline Meetups
     *
     * Successful Response
     */
    200: Array<OfflineMeetup>;
};

export type ListOfflineMeetupsResponse = ListOfflineMeetupsResponses[keyof ListOfflineMeetupsResponses];

export type ListOfflineChatsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Id
         *
         * Returns only these records. Without it, the whole set.
         */
        id?: Array<string>;
    };
    url: '/me/offline/chats';
};

export type ListOfflineChatsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflineChatsError = ListOfflineChatsErrors[keyof ListOfflineChatsErrors];

export type ListOfflineChatsResponses = {
    /**
     * Response List Offline Chats
     *
     * Successful Response
     */
    200: Array<OfflineChat>;
};

export type ListOfflineChatsResponse = ListOfflineChatsResponses[keyof ListOfflineChatsResponses];

export type ListOfflinePlaceDetailsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Id
         *
         * Returns only these records. Without it, the whole set.
         */
        id?: Array<string>;
    };
    url: '/me/offline/place-details';
};

export type ListOfflinePlaceDetailsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflinePlaceDetailsError = ListOfflinePlaceDetailsErrors[keyof ListOfflinePlaceDetailsErrors];

export type ListOfflinePlaceDetailsResponses = {
    /**
     * Response List Offline Place Details
     *
     * Successful Response
     */
    200: Array<OfflinePlace>;
};

export type ListOfflinePlaceDetailsResponse = ListOfflinePlaceDetailsResponses[keyof ListOfflinePlaceDetailsResponses];

export type ListOfflineUpcomingMeetupsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/offline/upcoming-meetups';
};

export type ListOfflineUpcomingMeetupsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOfflineUpcomingMeetupsError = ListOfflineUpcomingMeetupsErrors[keyof ListOfflineUpcomingMeetupsErrors];

export type ListOfflineUpcomingMeetupsResponses = {
    /**
     * Response List Offline Upcoming Meetups
     *
     * Successful Response
     */
    200: Array<MeetupDetail>;
};

export type ListOfflineUpcomingMeetupsResponse = ListOfflineUpcomingMeetupsResponses[keyof ListOfflineUpcomingMeetupsResponses];

export type ListPlansData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/plans';
};

export type ListPlansErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListPlansError = ListPlansErrors[keyof ListPlansErrors];

export type ListPlansResponses = {
    /**
     * Successful Response
     */
    200: PagePlanSummary;
};

export type ListPlansResponse = ListPlansResponses[keyof ListPlansResponses];

export type DeletePlanData = {
    body?: never;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}';
};

export type DeletePlanErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeletePlanError = DeletePlanErrors[keyof DeletePlanErrors];

export type DeletePlanResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeletePlanResponse = DeletePlanResponses[keyof DeletePlanResponses];

export type GetPlanData = {
    body?: never;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}';
};

export type GetPlanErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetPlanError = GetPlanErrors[keyof GetPlanErrors];

export type GetPlanResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type GetPlanResponse = GetPlanResponses[keyof GetPlanResponses];

export type RenamePlanData = {
    body: PlanUpdate;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}';
};

export type RenamePlanErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RenamePlanError = RenamePlanErrors[keyof RenamePlanErrors];

export type RenamePlanResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type RenamePlanResponse = RenamePlanResponses[keyof RenamePlanResponses];

export type CreateListPlanData = {
    body: ListPlanCreation;
    path: {
        /**
         * List Id
         */
        list_id: string;
    };
    query?: never;
    url: '/lists/{list_id}/plan';
};

export type CreateListPlanErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `list_empty`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateListPlanError = CreateListPlanErrors[keyof CreateListPlanErrors];

export type CreateListPlanResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type CreateListPlanResponse = CreateListPlanResponses[keyof CreateListPlanResponses];

export type SetPlanDayStartData = {
    body: DayStart;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/day-start';
};

export type SetPlanDayStartErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `plan_day_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SetPlanDayStartError = SetPlanDayStartErrors[keyof SetPlanDayStartErrors];

export type SetPlanDayStartResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type SetPlanDayStartResponse = SetPlanDayStartResponses[keyof SetPlanDayStartResponses];

export type AddPlanStopsData = {
    body: StopAddition;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/stops';
};

export type AddPlanStopsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `plan_day_conflict`, `plan_day_stop_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddPlanStopsError = AddPlanStopsErrors[keyof AddPlanStopsErrors];

export type AddPlanStopsResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type AddPlanStopsResponse = AddPlanStopsResponses[keyof AddPlanStopsResponses];

export type RemovePlanStopData = {
    body?: never;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
        /**
         * Stop Id
         */
        stop_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/stops/{stop_id}';
};

export type RemovePlanStopErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `last_plan_stop`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemovePlanStopError = RemovePlanStopErrors[keyof RemovePlanStopErrors];

export type RemovePlanStopResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type RemovePlanStopResponse = RemovePlanStopResponses[keyof RemovePlanStopResponses];

export type UpdatePlanStopData = {
    body: StopUpdate;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
        /**
         * Stop Id
         */
        stop_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/stops/{stop_id}';
};

export type UpdatePlanStopErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `plan_day_conflict`, `plan_day_stop_limit_reached`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UpdatePlanStopError = UpdatePlanStopErrors[keyof UpdatePlanStopErrors];

export type UpdatePlanStopResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type UpdatePlanStopResponse = UpdatePlanStopResponses[keyof UpdatePlanStopResponses];

export type ReplacePlanStopData = {
    body: StopReplacement;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
        /**
         * Stop Id
         */
        stop_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/stops/{stop_id}';
};

export type ReplacePlanStopErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `place_already_planned`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ReplacePlanStopError = ReplacePlanStopErrors[keyof ReplacePlanStopErrors];

export type ReplacePlanStopResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type ReplacePlanStopResponse = ReplacePlanStopResponses[keyof ReplacePlanStopResponses];

export type ReorderPlanStopsData = {
    body: StopOrder;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/stop-order';
};

export type ReorderPlanStopsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `stop_order_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ReorderPlanStopsError = ReorderPlanStopsErrors[keyof ReorderPlanStopsErrors];

export type ReorderPlanStopsResponses = {
    /**
     * Successful Response
     */
    200: PlanDetail;
};

export type ReorderPlanStopsResponse = ReorderPlanStopsResponses[keyof ReorderPlanStopsResponses];

export type ListStopAlternativesData = {
    body?: never;
    path: {
        /**
         * Plan Id
         */
        plan_id: string;
        /**
         * Stop Id
         */
        stop_id: string;
    };
    query?: never;
    url: '/plans/{plan_id}/stops/{stop_id}/alternatives';
};

export type ListStopAlternativesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListStopAlternativesError = ListStopAlternativesErrors[keyof ListStopAlternativesErrors];

export type ListStopAlternativesResponses = {
    /**
     * Response List Stop Alternatives
     *
     * Successful Response
     */
    200: Array<PlaceSummary>;
};

export type ListStopAlternativesResponse = ListStopAlternativesResponses[keyof ListStopAlternativesResponses];

export type GetProfileData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}';
};

export type GetProfileErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * Successful Response
     */
    200: Profile;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type ListUserPlacesData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{user_id}/places';
};

export type ListUserPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListUserPlacesError = ListUserPlacesErrors[keyof ListUserPlacesErrors];

export type ListUserPlacesResponses = {
    /**
     * Successful Response
     */
    200: PagePlaceSummary;
};

export type ListUserPlacesResponse = ListUserPlacesResponses[keyof ListUserPlacesResponses];

export type LogProfileViewData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}/views';
};

export type LogProfileViewErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type LogProfileViewError = LogProfileViewErrors[keyof LogProfileViewErrors];

export type LogProfileViewResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type LogProfileViewResponse = LogProfileViewResponses[keyof LogProfileViewResponses];

export type VerifyPurchaseData = {
    body: Receipt;
    path?: never;
    query?: never;
    url: '/purchases/verify';
};

export type VerifyPurchaseErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `receipt_already_used`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `receipt_invalid`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`, `store_unconfigured`
     */
    503: Problem;
};

export type VerifyPurchaseError = VerifyPurchaseErrors[keyof VerifyPurchaseErrors];

export type VerifyPurchaseResponses = {
    /**
     * Successful Response
     */
    200: Account;
};

export type VerifyPurchaseResponse = VerifyPurchaseResponses[keyof VerifyPurchaseResponses];

export type GetWeeklyRankingData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Timezone
         */
        timeZone?: string;
        /**
         * Cityid
         */
        cityId?: number | null;
    };
    url: '/rankings/week';
};

export type GetWeeklyRankingErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetWeeklyRankingError = GetWeeklyRankingErrors[keyof GetWeeklyRankingErrors];

export type GetWeeklyRankingResponses = {
    /**
     * Successful Response
     */
    200: Ranking;
};

export type GetWeeklyRankingResponse = GetWeeklyRankingResponses[keyof GetWeeklyRankingResponses];

export type GetCityRankingData = {
    body?: never;
    path: {
        /**
         * City Id
         */
        city_id: number;
    };
    query?: never;
    url: '/rankings/cities/{city_id}';
};

export type GetCityRankingErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetCityRankingError = GetCityRankingErrors[keyof GetCityRankingErrors];

export type GetCityRankingResponses = {
    /**
     * Successful Response
     */
    200: Ranking;
};

export type GetCityRankingResponse = GetCityRankingResponses[keyof GetCityRankingResponses];

export type GetPlacesRankingData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/rankings/places';
};

export type GetPlacesRankingErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetPlacesRankingError = GetPlacesRankingErrors[keyof GetPlacesRankingErrors];

export type GetPlacesRankingResponses = {
    /**
     * Successful Response
     */
    200: Ranking;
};

export type GetPlacesRankingResponse = GetPlacesRankingResponses[keyof GetPlacesRankingResponses];

export type GetAreasRankingData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/rankings/areas';
};

export type GetAreasRankingErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetAreasRankingError = GetAreasRankingErrors[keyof GetAreasRankingErrors];

export type GetAreasRankingResponses = {
    /**
     * Successful Response
     */
    200: Ranking;
};

export type GetAreasRankingResponse = GetAreasRankingResponses[keyof GetAreasRankingResponses];

export type GetUserBadgesData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}/badges';
};

export type GetUserBadgesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type GetUserBadgesError = GetUserBadgesErrors[keyof GetUserBadgesErrors];

export type GetUserBadgesResponses = {
    /**
     * Successful Response
     */
    200: Badges;
};

export type GetUserBadgesResponse = GetUserBadgesResponses[keyof GetUserBadgesResponses];

export type UnsavePlaceData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/save';
};

export type UnsavePlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UnsavePlaceError = UnsavePlaceErrors[keyof UnsavePlaceErrors];

export type UnsavePlaceResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UnsavePlaceResponse = UnsavePlaceResponses[keyof UnsavePlaceResponses];

export type SavePlaceData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/save';
};

export type SavePlaceErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `save_limit_reached`
     */
    402: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SavePlaceError = SavePlaceErrors[keyof SavePlaceErrors];

export type SavePlaceResponses = {
    /**
     * Successful Response
     */
    200: SaveResult;
};

export type SavePlaceResponse = SavePlaceResponses[keyof SavePlaceResponses];

export type ListMyMapPlacesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        section: MyMapSection;
    };
    url: '/me/map';
};

export type ListMyMapPlacesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListMyMapPlacesError = ListMyMapPlacesErrors[keyof ListMyMapPlacesErrors];

export type ListMyMapPlacesResponses = {
    /**
     * Successful Response
     */
    200: PagePlaceSummary;
};

export type ListMyMapPlacesResponse = ListMyMapPlacesResponses[keyof ListMyMapPlacesResponses];

export type UnfollowUserData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}/follow';
};

export type UnfollowUserErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UnfollowUserError = UnfollowUserErrors[keyof UnfollowUserErrors];

export type UnfollowUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UnfollowUserResponse = UnfollowUserResponses[keyof UnfollowUserResponses];

export type FollowUserData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}/follow';
};

export type FollowUserErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `self_target`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type FollowUserError = FollowUserErrors[keyof FollowUserErrors];

export type FollowUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type FollowUserResponse = FollowUserResponses[keyof FollowUserResponses];

export type RemoveFollowerData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/me/followers/{user_id}';
};

export type RemoveFollowerErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveFollowerError = RemoveFollowerErrors[keyof RemoveFollowerErrors];

export type RemoveFollowerResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveFollowerResponse = RemoveFollowerResponses[keyof RemoveFollowerResponses];

export type UnblockUserData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}/block';
};

export type UnblockUserErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type UnblockUserError = UnblockUserErrors[keyof UnblockUserErrors];

export type UnblockUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UnblockUserResponse = UnblockUserResponses[keyof UnblockUserResponses];

export type BlockUserData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: never;
    url: '/users/{user_id}/block';
};

export type BlockUserErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `self_target`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type BlockUserError = BlockUserErrors[keyof BlockUserErrors];

export type BlockUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type BlockUserResponse = BlockUserResponses[keyof BlockUserResponses];

export type SearchUsersData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Username
         */
        username: string;
    };
    url: '/users';
};

export type SearchUsersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type SearchUsersError = SearchUsersErrors[keyof SearchUsersErrors];

export type SearchUsersResponses = {
    /**
     * Successful Response
     */
    200: PageUserListItem;
};

export type SearchUsersResponse = SearchUsersResponses[keyof SearchUsersResponses];

export type ListFollowersData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{user_id}/followers';
};

export type ListFollowersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListFollowersError = ListFollowersErrors[keyof ListFollowersErrors];

export type ListFollowersResponses = {
    /**
     * Successful Response
     */
    200: PageUserListItem;
};

export type ListFollowersResponse = ListFollowersResponses[keyof ListFollowersResponses];

export type ListFolloweesData = {
    body?: never;
    path: {
        /**
         * User Id
         */
        user_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{user_id}/followees';
};

export type ListFolloweesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListFolloweesError = ListFolloweesErrors[keyof ListFolloweesErrors];

export type ListFolloweesResponses = {
    /**
     * Successful Response
     */
    200: PageUserListItem;
};

export type ListFolloweesResponse = ListFolloweesResponses[keyof ListFolloweesResponses];

export type ListFriendsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/friends';
};

export type ListFriendsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListFriendsError = ListFriendsErrors[keyof ListFriendsErrors];

export type ListFriendsResponses = {
    /**
     * Successful Response
     */
    200: PageUserListItem;
};

export type ListFriendsResponse = ListFriendsResponses[keyof ListFriendsResponses];

export type ListOneWayFollowersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/one-way-followers';
};

export type ListOneWayFollowersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListOneWayFollowersError = ListOneWayFollowersErrors[keyof ListOneWayFollowersErrors];

export type ListOneWayFollowersResponses = {
    /**
     * Successful Response
     */
    200: PageUserListItem;
};

export type ListOneWayFollowersResponse = ListOneWayFollowersResponses[keyof ListOneWayFollowersResponses];

export type ListBlockedUsersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/blocks';
};

export type ListBlockedUsersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListBlockedUsersError = ListBlockedUsersErrors[keyof ListBlockedUsersErrors];

export type ListBlockedUsersResponses = {
    /**
     * Successful Response
     */
    200: PageBlockedUser;
};

export type ListBlockedUsersResponse = ListBlockedUsersResponses[keyof ListBlockedUsersResponses];

export type ListSimilarUsersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/similar-users';
};

export type ListSimilarUsersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSimilarUsersError = ListSimilarUsersErrors[keyof ListSimilarUsersErrors];

export type ListSimilarUsersResponses = {
    /**
     * Response List Similar Users
     *
     * Successful Response
     */
    200: Array<SimilarUser>;
};

export type ListSimilarUsersResponse = ListSimilarUsersResponses[keyof ListSimilarUsersResponses];

export type ListSuggestedUsersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
    };
    url: '/me/suggested-users';
};

export type ListSuggestedUsersErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSuggestedUsersError = ListSuggestedUsersErrors[keyof ListSuggestedUsersErrors];

export type ListSuggestedUsersResponses = {
    /**
     * Response List Suggested Users
     *
     * Successful Response
     */
    200: Array<SuggestedUser>;
};

export type ListSuggestedUsersResponse = ListSuggestedUsersResponses[keyof ListSuggestedUsersResponses];

export type MatchContactsData = {
    body: ContactHashes;
    path?: never;
    query?: never;
    url: '/contacts/match';
};

export type MatchContactsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type MatchContactsError = MatchContactsErrors[keyof MatchContactsErrors];

export type MatchContactsResponses = {
    /**
     * Response Match Contacts
     *
     * Successful Response
     */
    200: Array<ContactMatch>;
};

export type MatchContactsResponse = MatchContactsResponses[keyof MatchContactsResponses];

export type ListUserSummariesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Id
         */
        id: Array<string>;
    };
    url: '/user-summaries';
};

export type ListUserSummariesErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListUserSummariesError = ListUserSummariesErrors[keyof ListUserSummariesErrors];

export type ListUserSummariesResponses = {
    /**
     * Response List User Summaries
     *
     * Successful Response
     */
    200: Array<UserListItem>;
};

export type ListUserSummariesResponse = ListUserSummariesResponses[keyof ListUserSummariesResponses];

export type ListSongsData = {
    body?: never;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/places/{place_id}/songs';
};

export type ListSongsErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type ListSongsError = ListSongsErrors[keyof ListSongsErrors];

export type ListSongsResponses = {
    /**
     * Successful Response
     */
    200: PageSongSummary;
};

export type ListSongsResponse = ListSongsResponses[keyof ListSongsResponses];

export type CreateSongData = {
    body: SongCreation;
    path: {
        /**
         * Place Id
         */
        place_id: string;
    };
    query?: never;
    url: '/places/{place_id}/songs';
};

export type CreateSongErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `song_limit_reached`, `id_conflict`
     */
    409: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type CreateSongError = CreateSongErrors[keyof CreateSongErrors];

export type CreateSongResponses = {
    /**
     * Successful Response
     */
    201: SongSummary;
};

export type CreateSongResponse = CreateSongResponses[keyof CreateSongResponses];

export type DeleteSongData = {
    body?: never;
    path: {
        /**
         * Song Id
         */
        song_id: string;
    };
    query?: never;
    url: '/songs/{song_id}';
};

export type DeleteSongErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `forbidden`
     */
    403: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type DeleteSongError = DeleteSongErrors[keyof DeleteSongErrors];

export type DeleteSongResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteSongResponse = DeleteSongResponses[keyof DeleteSongResponses];

export type RemoveSongHeartData = {
    body?: never;
    path: {
        /**
         * Song Id
         */
        song_id: string;
    };
    query?: never;
    url: '/songs/{song_id}/heart';
};

export type RemoveSongHeartErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type RemoveSongHeartError = RemoveSongHeartErrors[keyof RemoveSongHeartErrors];

export type RemoveSongHeartResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveSongHeartResponse = RemoveSongHeartResponses[keyof RemoveSongHeartResponses];

export type AddSongHeartData = {
    body?: never;
    path: {
        /**
         * Song Id
         */
        song_id: string;
    };
    query?: never;
    url: '/songs/{song_id}/heart';
};

export type AddSongHeartErrors = {
    /**
     * `unauthorized`
     */
    401: Problem;
    /**
     * `not_found`
     */
    404: Problem;
    /**
     * `body_too_large`
     */
    413: Problem;
    /**
     * `invalid_input`
     */
    422: Problem;
    /**
     * `rate_limited`
     */
    429: Problem;
    /**
     * `service_unavailable`
     */
    503: Problem;
};

export type AddSongHeartError = AddSongHeartErrors[keyof AddSongHeartErrors];

export type AddSongHeartResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AddSongHeartResponse = AddSongHeartResponses[keyof AddSongHeartResponses];
