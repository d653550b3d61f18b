import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildFix, buildPage, buildPlace } from '../../../test/factories';
import { NO_RESPONSE, ProblemResponse } from '../../../test/fakeApi';
import {
  buildAnswer,
  buildPlan,
  buildResult,
} from '../../../test/planFactories';
import { renderScreen } from '../../../test/render';
import { addRecentSearch } from './recentSearches';
import { SearchScreen } from './SearchScreen';

beforeEach(() => jest.useFakeTimers());

const ASK = 'POST /assistant/search';

function renderSearch(
  text: string | undefined,
  responses = {},
  isOnline = true,
) {
  return renderScreen(<SearchScreen route={{ params: { text } }} />, {
    fix: buildFix(),
    responses: {
      'GET /assistant/suggestions': NO_RESPONSE,
      'GET /plans': NO_RESPONSE,
      ...responses,
    },
    isOnline,
  });
}

test('suggestions and distinct recent searches show before typing', async () => {
  ['parks', 'coffee', 'Parks'].forEach(addRecentSearch);
  renderSearch(undefined, {
    'GET /plans': buildPage([]),
    'GET /assistant/suggestions': [{ text: 'Hidden gems', topic: 'hidden' }],
  });

  expect(await findButton('Hidden gems')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^parks$/i })).toHaveLength(1);
});

test('typing lists matching places without asking the assistant', async () => {
  const { requests } = renderSearch(undefined, {
    'GET /search': { places: [buildPlace()], cities: [] },
  });

  await userEvent.type(screen.getByLabelText('Search or ask anything'), 'riv');

  expect(await findButton(/^River bridge/)).toBeOnTheScreen();
  expect(requests.map(request => request.route)).not.toContain(ASK);
});

test('text over the limit is flagged and not sent', async () => {
  const { requests } = renderSearch('a'.repeat(501));

  expect(await screen.findByText('1 character too long')).toBeOnTheScreen();
  expect(requests.map(request => request.route)).not.toContain(ASK);
});

test('removing a chip asks again without that filter', async () => {
  const { requests } = renderSearch('cafes my friends like', {
    [ASK]: buildAnswer({
      terms: [{ id: 'cafe', label: 'Cafes' }],
      scope: 'friends',
    }),
  });

  await pressButton('Remove Friends');
  await pressButton('Remove Cafes');

  expect(requests.findLast(({ route }) => route === ASK)?.body).toMatchObject({
    removedFilters: ['scope'],
    removedTerms: ['cafe'],
  });
});

test('a result says why it fits', async () => {
  const reason = { labels: ['Pizza'], noteExcerpt: 'Wood-fired pizza' };
  renderSearch('pizza', {
    [ASK]: buildAnswer({}, { places: [buildResult({}, reason)] }),
  });

  expect(await findButton(/Pizza, “Wood-fired pizza”$/)).toBeOnTheScreen();
});

test('an unmatched term is named, and the other places are marked as similar', async () => {
  const places = [buildResult({}, { labels: ['Japanese'], isExact: false })];
  renderSearch('sushi', {
    [ASK]: buildAnswer(
      {},
      { places, notices: ['words_unmatched'], unmatchedWords: ['sushi'] },
    ),
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'I found nothing for “sushi”.',
  );
  expect(await findButton(/Similar: Japanese$/)).toBeOnTheScreen();
});

test('a plan’s row names its stops and shows an edit', async () => {
  const plan = {
    id: 'plan-1',
    request: '1 day',
    cityName: 'Florence',
    dayCount: 1,
    stopCount: 5,
    stopTitles: ['A', 'B', 'C'],
    isEdited: true,
    photoKey: null,
    createdAt: '2027-01-01T00:00:00Z',
  };
  renderSearch(undefined, {
    'GET /plans': buildPage([plan]),
    'GET /assistant/suggestions': [],
  });

  expect(
    await findButton(/5 stops · Edited · “1 day”\sA, B, C \+2$/),
  ).toBeOnTheScreen();
});

test('a plan opens at once', async () => {
  const { onNavigate } = renderSearch('2 days', {
    [ASK]: buildAnswer({ dayCount: 2 }, { plan: buildPlan(['A'], ['B']) }),
  });

  await waitFor(() =>
    expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
      name: 'Plan',
      params: { planId: 'plan-1' },
    }),
  );
});

test('a shortened plan explains itself before it opens', async () => {
  const { onNavigate } = renderSearch('2 days', {
    [ASK]: buildAnswer(
      { dayCount: 2 },
      { plan: buildPlan(['A']), notices: ['plan_shortened'] },
    ),
  });

  expect(await findButton('Open plan')).toBeEnabled();
  expect(screen.getByText(/only enough places for one day/)).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test('an unknown city is named', async () => {
  renderSearch('cafes in Narnia', {
    [ASK]: buildAnswer({ unknownCityName: 'Narnia' }, { places: [] }),
  });

  expect(
    await screen.findByText('I don’t know a city called “Narnia”'),
  ).toBeOnTheScreen();
});

test('a failed request can be tried again', async () => {
  const answers = [new ProblemResponse(500, 'internal_error'), buildAnswer()];
  renderSearch('views', { [ASK]: () => answers.shift() });

  await pressButton('Try again');

  expect(await findButton(/^River bridge/)).toBeOnTheScreen();
});

test('offline, a request waits for the connection', async () => {
  const { requests } = renderSearch('views', {}, false);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
