/** What the outbox stores. A released version's entries must stay readable, so only add optional fields. */
import type { ErrorCode } from '../api/errors';
import type {
  Category,
  MessagePlace,
  PushType,
  PlaceCreation,
  PlaceSummary,
  Visibility,
} from '../api/generated';
import type { LocationFix } from '../native/location';

/** A capture in the app's file store. */
export type QueuedPhoto = {
  uploadId: string;
  fileName: string;
  fix: LocationFix;
  capturedAtMs: number;
  /** Set once the server holds the photo. */
  photoKey?: string;
};

export type CreatePlaceWrite = {
  type: 'createPlace';
  placeId: string;
  title: string;
  category: Category;
  note: string;
  visibility: Visibility;
  publishDelayMin?: PlaceCreation['publishDelayMin'];
  photo: QueuedPhoto;
  privateNote?: string;
  /** A private place without a photo, which is deleted once the server holds the new place. */
  replacedPlaceId?: string;
};

/** `cityName` is an estimate, shown until the server has answered. */
export type PrivatePlaceValues = Pick<
  PlaceSummary,
  'title' | 'category' | 'lat' | 'lng' | 'cityName'
>;

/** A private place without a photo. */
export type CreatePrivatePlaceWrite = {
  type: 'createPrivatePlace';
  placeId: string;
  values: PrivatePlaceValues;
  privateNote: string;
};

export type UpdatePrivatePlaceWrite = {
  type: 'updatePrivatePlace';
  placeId: string;
  values: PrivatePlaceValues;
};

/** An empty `text` deletes the note. */
export type PrivateNoteWrite = {
  type: 'privateNote';
  place: PlaceSummary;
  text: string;
};

export type DeletePlaceWrite = {
  type: 'deletePlace';
  placeId: string;
  title: string;
  /** True if the user deleted the place, and did not merely discard its entry. */
  isExplicit?: boolean;
};

export type CheckinWrite = {
  type: 'checkin';
  checkinId: string;
  place: PlaceSummary;
  /** Null once the server holds the check-in, and only its photo remains. */
  visit: { fix: LocationFix; isSharedWithFriends: boolean } | null;
  photo: QueuedPhoto | null;
};

export type MessageContent = {
  text: string | null;
  place: MessagePlace | null;
};

export type MessageWrite = MessageContent & {
  type: 'message';
  chatId: string;
  clientMessageId: string;
  /** Set once the server holds the message. */
  sequence?: number;
};

export type SaveWrite = { type: 'save'; place: PlaceSummary; isSaved: boolean };

export type LoveWrite = {
  type: 'love';
  placeId: string;
  title: string;
  isLoved: boolean;
};

export type VoteWrite = {
  type: 'vote';
  listId: string;
  placeId: string;
  title: string;
  hasVoted: boolean;
};

export type PreferenceWrite = {
  type: 'preference';
  notificationType: PushType;
  isEnabled: boolean;
};

export type OutboxWrite =
  | CreatePlaceWrite
  | CreatePrivatePlaceWrite
  | UpdatePrivatePlaceWrite
  | PrivateNoteWrite
  | DeletePlaceWrite
  | CheckinWrite
  | MessageWrite
  | SaveWrite
  | LoveWrite
  | VoteWrite
  | PreferenceWrite;

export type OutboxEntry<Write extends OutboxWrite = OutboxWrite> = {
  id: string;
  write: Write;
  /** `failed` is sent again after a reconnect; `refused` only if the user asks. */
  status: 'waiting' | 'failed' | 'refused' | 'sent';
  /** The phone's time of the user's action. */
  submittedAtMs: number;
  /** Once true, the server may hold the write even though no response arrived. */
  wasAttempted: boolean;
  errorCode?: ErrorCode;
  /** Whether the user has been told of the `failed` or `refused` status. */
  isReported?: boolean;
};
