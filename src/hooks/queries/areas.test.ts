import { buildArea } from '../../../test/areaFactories';
import { FLORENCE } from '../../../test/factories';
import { setUpApp } from '../../../test/render';
import { invalidateResource } from '../../data/changes';
import { fetchAreaIdAt } from './areas';

const area = buildArea();
const responses = { 'GET /areas/lookup': area };

test('an invalidation does not cancel the lookup of a pressed area', async () => {
  setUpApp({ responses });

  const lookup = fetchAreaIdAt(FLORENCE);
  await invalidateResource({ type: 'area' });

  expect(await lookup).toBe(area.id);
});

test('a second press in the same area sends no request', async () => {
  const { requests } = setUpApp({ responses });
  await fetchAreaIdAt(FLORENCE);

  await fetchAreaIdAt({ ...FLORENCE, lat: FLORENCE.lat + 0.0001 });

  expect(requests).toHaveLength(1);
});
