import { fireEvent, screen } from '@testing-library/react-native';

import { buildArea, buildRankingRow } from '../../../test/areaFactories';
import {
  buildAccount,
  buildFix,
  buildPage,
  FLORENCE,
} from '../../../test/factories';
import { ProblemResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import type { AreaDetail } from '../../api/generated';
import { AreaScreen } from './AreaScreen';

const ROWS = ['giulia', null, 'noor', 'yuki', 'sam'].map((username, index) => ({
  ...buildRankingRow(index + 1, username, 50 - index),
  placeCount: 4,
  loveCount: 10 - index,
}));

function renderArea(area: unknown, options = {}) {
  return renderScreen(<AreaScreen route={{ params: { areaId: '1_1' } }} />, {
    ...options,
    responses: {
      'GET /areas/1_1': area,
      'GET /areas/1_1/ranking': { rows: ROWS },
      'GET /areas/1_1/places': buildPage([]),
    },
  });
}

async function renderLoadedArea(area: AreaDetail, options = {}) {
  renderArea(area, options);
  await screen.findByText('No places here yet');
  await screen.findByText('@noor');
}

test('a challenger sees the owner and the places needed', async () => {
  await renderLoadedArea(buildArea());

  expect(screen.getByText('@giulia leads')).toBeOnTheScreen();
  expect(screen.getByText('2 places to take it')).toBeOnTheScreen();
  expect(screen.getByText('64 of 80')).toBeOnTheScreen();
});

test('the owner sees the lead', async () => {
  await renderLoadedArea(
    buildArea({ owner: buildAccount(), requiredPlaceCount: 0 }),
  );

  expect(screen.getByText('8 points ahead')).toBeOnTheScreen();
});

test('an owner 2 points ahead sees the risk instead of a full bar', async () => {
  await renderLoadedArea(
    buildArea({
      owner: buildAccount(),
      requiredPlaceCount: 0,
      leadPoints: 2,
      contest: 'at_risk',
    }),
  );

  expect(screen.getByText('At risk')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test.each([
  [FLORENCE.lat, 1],
  [FLORENCE.lat + 1, 0],
])(
  'a user at latitude %d gets %d buttons to create a place',
  async (lat, expected) => {
    await renderLoadedArea(buildArea(), { fix: buildFix({ lat }) });

    expect(
      screen.queryAllByRole('button', { name: 'Drop a place here' }),
    ).toHaveLength(expected);
  },
);

test('an area with a blocked owner is not shown as unowned', async () => {
  await renderLoadedArea(buildArea({ owner: null }));

  expect(screen.getByText('Another explorer leads')).toBeOnTheScreen();
});

test('the collapsed ranking keeps the own row, and expands', async () => {
  await renderLoadedArea(buildArea());
  await screen.findByRole('button', { name: 'Rank 5, You, 46 points' });
  expect(screen.queryByText('@yuki')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'See all' }));

  expect(screen.getByText('@yuki')).toBeOnTheScreen();
});

test('an anonymous row opens nothing', async () => {
  await renderLoadedArea(buildArea());

  expect(
    await screen.findByRole('button', { name: /^Rank 2, Explorer/ }),
  ).toBeDisabled();
});

test('a failed request offers to try again', async () => {
  renderArea(new ProblemResponse(503, 'service_unavailable'));

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('offline, the page says that it will load later', () => {
  renderArea(buildArea(), { isOnline: false });

  expect(
    screen.getByRole('heading', { name: 'You’re offline' }),
  ).toBeOnTheScreen();
});
