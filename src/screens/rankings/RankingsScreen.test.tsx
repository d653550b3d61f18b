import { fireEvent, screen } from '@testing-library/react-native';

import { buildRankingRow } from '../../../test/areaFactories';
import {
  NO_RESPONSE,
  ProblemResponse,
  type FakeResponses,
} from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import type { RankingKind } from '../../hooks/queries/rankings';
import { useLastCameraStore } from '../../stores/map';
import { RankingsScreen } from './RankingsScreen';

function renderRankings(kind: RankingKind, responses: FakeResponses) {
  return renderScreen(<RankingsScreen route={{ params: { kind } }} />, {
    responses: {
      'GET /cities/nearest': { id: 1, name: 'Lisbon' },
      'GET /rankings/week': NO_RESPONSE,
      ...responses,
    },
  });
}

test('a viewer far below the top rows sees the own row once', async () => {
  const rows = [
    buildRankingRow(1, 'giulia', 14),
    buildRankingRow(4_321, 'sam', 1),
  ];
  renderRankings('areas', { 'GET /rankings/areas': { rows } });

  expect(
    await screen.findAllByRole('button', { name: 'Rank 4321, You, 1 area' }),
  ).toHaveLength(1);
});

test('a ranking that holds only the unranked viewer is empty', async () => {
  renderRankings('week', {
    'GET /rankings/week': { rows: [buildRankingRow(null, 'sam', 0)] },
  });

  expect(await screen.findByText('First place is open')).toBeOnTheScreen();
});

test('the city tab ranks the city at the center of the map', async () => {
  renderRankings('week', {
    'GET /cities/nearest': { id: 7, name: 'Florence' },
    'GET /rankings/cities/7': { rows: [buildRankingRow(1, 'sam', 21)] },
  });

  fireEvent.press(await screen.findByRole('tab', { name: 'Florence' }));

  expect(
    await screen.findByRole('button', { name: 'Rank 1, You, 21 points' }),
  ).toBeOnTheScreen();
});

test('the week starts with the city on the map, and the world is one press away', async () => {
  const getRows = ({ query }) => ({
    rows: [buildRankingRow(1, query.has('cityId') ? 'ines' : 'giulia', 2)],
  });
  useLastCameraStore.setState({ camera: { lat: 41.15, lng: -8.61, zoom: 14 } });
  renderRankings('week', {
    'GET /cities/nearest': { id: 7, name: 'Porto' },
    'GET /rankings/week': getRows,
  });
  expect(await screen.findByText('@ines')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('checkbox', { name: 'World' }));

  expect(await screen.findByText('@giulia')).toBeOnTheScreen();
});

test('a failed city lookup offers to try again', async () => {
  renderRankings('city', {
    'GET /cities/nearest': new ProblemResponse(503, 'service_unavailable'),
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});
