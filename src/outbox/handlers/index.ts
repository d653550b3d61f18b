import type { OutboxWrite } from '../writes';
import { checkinHandler } from './checkins';
import { messageHandler } from './messages';
import { createPlaceHandler, deletePlaceHandler } from './places';
import {
  createPrivatePlaceHandler,
  privateNoteHandler,
  updatePrivatePlaceHandler,
} from './privatePlaces';
import {
  loveHandler,
  preferenceHandler,
  saveHandler,
  voteHandler,
} from './toggles';
import type { WriteHandler } from './WriteHandler';

const HANDLERS = {
  createPlace: createPlaceHandler,
  createPrivatePlace: createPrivatePlaceHandler,
  updatePrivatePlace: updatePrivatePlaceHandler,
  privateNote: privateNoteHandler,
  deletePlace: deletePlaceHandler,
  checkin: checkinHandler,
  message: messageHandler,
  save: saveHandler,
  love: loveHandler,
  vote: voteHandler,
  preference: preferenceHandler,
} satisfies {
  [Write in OutboxWrite as Write['type']]: WriteHandler<Write>;
};

export type WriteResult<Write extends OutboxWrite> = Awaited<
  ReturnType<(typeof HANDLERS)[Write['type']]['send']>
>;

export function getHandler(write: OutboxWrite): WriteHandler<OutboxWrite> {
  return HANDLERS[write.type] as WriteHandler<OutboxWrite>;
}
