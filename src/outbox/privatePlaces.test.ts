import { onlineManager } from '@tanstack/react-query';

import { buildPlace, FLORENCE } from '../../test/factories';
import { ProblemResponse } from '../../test/fakeApi';
import { buildPlaceWrite, buildQueuedPhoto } from '../../test/outboxFactories';
import { setUpApp } from '../../test/render';
import { applyPatch, combinePatches } from '../data/records';
import { enqueuePrivatePlaceDeletion, enqueueWrite } from './actions';
import { getHandler } from './handlers';
import { sendOutbox } from './sender';
import { updateEntry, useOutbox } from './store';

const values = { ...FLORENCE, title: 'Hotel', category: 'other', cityName: '' };
const place = buildPlace({
  id: 'hotel',
  visibility: 'private',
  photoKey: null,
});
const CREATION = {
  type: 'createPrivatePlace',
  placeId: 'hotel',
  values,
  privateNote: '',
};
const UPDATE = {
  type: 'updatePrivatePlace',
  placeId: 'hotel',
  values: { ...values, title: 'Hostel', lat: 44 },
};
const NOTE = { type: 'privateNote', place, text: 'Room 12' };
const RESPONSES = {
  'POST /places': {},
  'PATCH /places/hotel': {},
  'PUT /places/hotel/private-note': '',
  'DELETE /places/hotel': '',
};

function enqueueOffline(writes, responses = {}) {
  const { native, requests } = setUpApp({
    isOnline: false,
    responses: { ...RESPONSES, ...responses },
  });
  writes.forEach(write => enqueueWrite(write));
  return async function sendWrites() {
    onlineManager.setOnline(true);
    await sendOutbox(native.files);
    return requests.map(({ route }) => route);
  };
}

function listPatchedItems(section, items = []) {
  const patches = useOutbox
    .getState()
    .entries.map(entry => getHandler(entry.write).getPatch(entry));
  return applyPatch({ section, items }, combinePatches(patches)).items;
}

test('a waiting place shows the writes that follow its creation', () => {
  enqueueOffline([CREATION, UPDATE, NOTE]);

  expect(listPatchedItems('private')).toMatchObject([
    { title: 'Hostel', lat: 44, privateNote: 'Room 12' },
  ]);
});

test('the writes to a place follow its creation, and only the last of a type is sent', async () => {
  const sendWrites = enqueueOffline([CREATION, UPDATE, NOTE, UPDATE]);

  expect(await sendWrites()).toEqual([
    'POST /places',
    'PUT /places/hotel/private-note',
    'PATCH /places/hotel',
  ]);
});

test.each([
  [false, []],
  [true, ['DELETE /places/hotel']],
])(
  'deleting a waiting place with wasAttempted %s sends %j',
  async (wasAttempted, expected) => {
    const sendWrites = enqueueOffline([CREATION, UPDATE, NOTE]);
    updateEntry(useOutbox.getState().entries[0].id, { wasAttempted });

    enqueuePrivatePlaceDeletion('hotel', 'Hotel');

    expect(await sendWrites()).toEqual(expected);
  },
);

test('a waiting deletion hides the place and the visits to it', () => {
  enqueueOffline([]);

  enqueuePrivatePlaceDeletion('hotel', 'Hotel');

  expect(listPatchedItems('private', [place])).toEqual([]);
  expect(listPatchedItems('visits', [{ id: 'visit', place }])).toEqual([]);
});

test('a waiting note adds a public place to the noted section', () => {
  enqueueOffline([{ ...NOTE, place: buildPlace() }]);

  expect(listPatchedItems('noted')).toMatchObject([{ privateNote: 'Room 12' }]);
});

test.each([
  ['stored', {}, ['POST /places', 'DELETE /places/hotel']],
  [
    'refused',
    new ProblemResponse(409, 'nearby_place_limit_reached'),
    ['POST /places'],
  ],
])(
  'the requests for a replacement that is %s',
  async (_name, response, expected) => {
    const photo = buildQueuedPhoto({ photoKey: 'photo' });
    const sendWrites = enqueueOffline(
      [buildPlaceWrite({ photo, replacedPlaceId: 'hotel' })],
      { 'POST /places': response },
    );

    expect(await sendWrites()).toEqual(expected);
  },
);
