import { buildPlace } from '../../test/factories';
import { NETWORK_FAILURE, ProblemResponse } from '../../test/fakeApi';
import {
  buildEntry,
  buildMessageWrite,
  buildPlaceWrite,
  buildQueuedPhoto,
} from '../../test/outboxFactories';
import { setUpApp } from '../../test/render';
import { MAX_SEND_DELAY_MS } from '../config/limits';
import { discardEntry, enqueueWrite } from './actions';
import { sendOutbox } from './sender';
import { useOutbox } from './store';

const PHOTO_ROUTE = 'POST /photos';
const CREATION_ROUTE = 'POST /places';
const LOOKUP_ROUTE = 'GET /places/place-lane';
const MESSAGE_ROUTE = 'POST /chats/chat-1/messages';
const NOT_FOUND = new ProblemResponse(404, 'not_found');

beforeEach(() => jest.useFakeTimers());

const listEntries = () => useOutbox.getState().entries;

function setUpSender(overrides = {}, options = {}) {
  const responses = {
    [PHOTO_ROUTE]: { photoKey: 'key-1' },
    [CREATION_ROUTE]: buildPlace(),
    [LOOKUP_ROUTE]: NOT_FOUND,
    [MESSAGE_ROUTE]: { sequence: 1 },
    ...overrides,
  };
  const { native, requests } = setUpApp({ responses, ...options });
  return {
    files: native.files,
    responses,
    listRequests: route => requests.filter(request => request.route === route),
    sendEntries: () =>
      Promise.all([
        sendOutbox(native.files),
        jest.advanceTimersByTimeAsync(10_000),
      ]),
  };
}

test('a sent place leaves the outbox with its file', async () => {
  const { sendEntries, files } = setUpSender();
  enqueueWrite(buildPlaceWrite());

  await sendEntries();

  expect(listEntries()).toEqual([]);
  expect(files.deleteFile).toHaveBeenCalledWith('photo-lane.jpg');
});

test('an entry fails after three retries', async () => {
  const { sendEntries, listRequests } = setUpSender({
    [PHOTO_ROUTE]: NETWORK_FAILURE,
  });
  enqueueWrite(buildPlaceWrite());

  await sendEntries();

  expect(listRequests(PHOTO_ROUTE)).toHaveLength(4);
  expect(listEntries()).toMatchObject([{ status: 'failed' }]);
});

test('a retry does not upload the photo again', async () => {
  const { sendEntries, listRequests } = setUpSender({
    [CREATION_ROUTE]: NETWORK_FAILURE,
  });
  enqueueWrite(buildPlaceWrite());

  await sendEntries();

  expect(listRequests(PHOTO_ROUTE)).toHaveLength(1);
});

test('a refusal is not retried, and keeps the file', async () => {
  const { sendEntries, listRequests, files } = setUpSender({
    [CREATION_ROUTE]: new ProblemResponse(422, 'invalid_input'),
  });
  enqueueWrite(buildPlaceWrite());

  await sendEntries();
  await sendEntries();

  expect(listRequests(CREATION_ROUTE)).toHaveLength(1);
  expect(files.deleteFile).not.toHaveBeenCalled();
});

test('a photo that the server has deleted is uploaded again', async () => {
  const { sendEntries, listRequests } = setUpSender({
    [CREATION_ROUTE]: ({ body }) =>
      body.photoKey === 'key-1'
        ? buildPlace()
        : new ProblemResponse(422, 'photo_unavailable'),
  });
  enqueueWrite(
    buildPlaceWrite({ photo: buildQueuedPhoto({ photoKey: 'expired-key' }) }),
  );

  await sendEntries();

  expect(listRequests(PHOTO_ROUTE)).toHaveLength(1);
  expect(listEntries()).toEqual([]);
});

test('a public place that was never attempted expires', async () => {
  const { sendEntries } = setUpSender({}, { isOnline: false });
  enqueueWrite(buildPlaceWrite());
  jest.advanceTimersByTime(MAX_SEND_DELAY_MS);

  await sendEntries();

  expect(listEntries()).toMatchObject([
    { status: 'refused', errorCode: 'send_expired' },
  ]);
});

test('an attempted place does not expire while it waits for a network', async () => {
  const { sendEntries } = setUpSender({}, { isOnline: false });
  const state = { wasAttempted: true, submittedAtMs: Date.now() };
  useOutbox.setState({ entries: [buildEntry(buildPlaceWrite(), state)] });
  jest.advanceTimersByTime(MAX_SEND_DELAY_MS);

  await sendEntries();

  expect(listEntries()).toMatchObject([{ status: 'waiting' }]);
});

test('an overdue place that has arrived counts as sent', async () => {
  const { sendEntries, responses } = setUpSender({
    [CREATION_ROUTE]: NETWORK_FAILURE,
  });
  enqueueWrite(buildPlaceWrite());
  await sendEntries();
  responses[LOOKUP_ROUTE] = buildPlace();
  jest.advanceTimersByTime(MAX_SEND_DELAY_MS);

  await sendEntries();

  expect(listEntries()).toEqual([]);
});

test('discarding an attempted place deletes it from the server', async () => {
  const { sendEntries, listRequests, files } = setUpSender({
    [CREATION_ROUTE]: NETWORK_FAILURE,
    'DELETE /places/place-lane': '',
  });
  enqueueWrite(buildPlaceWrite());
  await sendEntries();

  discardEntry(listEntries()[0].id, files);
  await sendEntries();

  expect(listRequests('DELETE /places/place-lane')).toHaveLength(1);
});

test('a failed message blocks the next one of its chat', async () => {
  const { sendEntries, listRequests } = setUpSender({
    [MESSAGE_ROUTE]: NETWORK_FAILURE,
  });
  enqueueWrite(buildMessageWrite({ clientMessageId: 'first' }));
  enqueueWrite(buildMessageWrite({ clientMessageId: 'second' }));

  await sendEntries();

  expect(listRequests(MESSAGE_ROUTE).at(-1).body.clientMessageId).toBe('first');
});

test('a failed place does not block a message', async () => {
  const { sendEntries } = setUpSender({ [PHOTO_ROUTE]: NETWORK_FAILURE });
  enqueueWrite(buildPlaceWrite());
  enqueueWrite(buildMessageWrite());

  await sendEntries();

  expect(listEntries()).toMatchObject([
    { status: 'failed' },
    { status: 'sent' },
  ]);
});

test('a toggle replaces its waiting predecessor', () => {
  const love = { type: 'love', placeId: 'bridge', title: 'Bridge' } as const;

  enqueueWrite({ ...love, isLoved: true });
  enqueueWrite({ ...love, isLoved: false });

  expect(listEntries()).toMatchObject([{ write: { isLoved: false } }]);
});

test('a refused check-in photo leaves the check-in stored', async () => {
  const photo = buildQueuedPhoto();
  const { sendEntries } = setUpSender({
    'POST /places/bridge/checkins': {},
    [PHOTO_ROUTE]: new ProblemResponse(422, 'photo_unreadable'),
  });
  enqueueWrite({
    type: 'checkin',
    checkinId: 'checkin-1',
    place: buildPlace({ id: 'bridge' }),
    visit: { fix: photo.fix, isSharedWithFriends: false },
    photo,
  });

  await sendEntries();

  expect(listEntries()).toMatchObject([
    { status: 'refused', write: { visit: null } },
  ]);
});
