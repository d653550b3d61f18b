import { buildMessage } from '../../test/chatFactories';
import { buildPage, buildPlace, buildUser } from '../../test/factories';
import type { PlaceSummary } from '../api/generated';
import {
  applyPatch,
  createPatch,
  createRecordGuard,
  REMOVED,
  removeRecord,
} from './records';

const bridge = buildPlace({ id: 'bridge' });
const garden = buildPlace({ id: 'garden', owner: buildUser({ id: 'marco' }) });
const renameBridge = createPatch(
  createRecordGuard<PlaceSummary>('bridge', 'title'),
  place => ({ ...place, title: 'Old bridge' }),
);

test('a patch reaches a record at any depth', () => {
  const data = { pages: [buildPage([{ place: bridge }])] };

  expect(applyPatch(data, renameBridge).pages[0].items[0].place.title).toBe(
    'Old bridge',
  );
});

test('a patch keeps the identity of the other records', () => {
  expect(applyPatch([bridge, garden], renameBridge)[1]).toBe(garden);
});

test('a response without the record keeps its identity', () => {
  const page = buildPage([garden]);

  expect(removeRecord(page, 'bridge')).toBe(page);
});

test('a list entry is removed with its place', () => {
  const entries = [{ place: bridge }, { place: garden }];

  expect(removeRecord(entries, 'bridge')).toEqual([{ place: garden }]);
});

test('a place is removed with its owner', () => {
  expect(removeRecord([bridge, garden], 'marco')).toEqual([bridge]);
});

test('a message outlives its place', () => {
  const message = buildMessage(1, { place: bridge });

  expect(removeRecord([message], 'bridge')).toEqual([
    { ...message, place: null },
  ]);
});

test('the record’s own response is removed whole', () => {
  expect(removeRecord(bridge, 'bridge')).toBe(REMOVED);
});
