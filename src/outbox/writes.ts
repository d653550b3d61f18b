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
};

export type DeletePlaceWrite = {
  type: 'deletePlace';
  placeId: string;
  title: string;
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
