import { FLORENCE } from '../../../test/factories';
import { buildAnswer, buildResult } from '../../../test/planFactories';
import { describeAnswer, describeNoMatch, describeNotices } from './answerText';

const CAFES = [
  buildResult({ category: 'cafe' }),
  buildResult({ category: 'cafe', lat: FLORENCE.lat + 0.0085 }),
];

test.each([
  [
    buildAnswer({ scope: 'friends' }, { places: CAFES }),
    '2 cafes from your friends, all within 1.0 km.',
  ],
  [
    buildAnswer({}, { places: [...CAFES, buildResult({ lat: 0 })] }),
    '3 places.',
  ],
  [
    buildAnswer({ title: 'River bridge' }),
    'Here is River bridge, in Florence.',
  ],
  [
    buildAnswer(
      {},
      {
        places: [
          buildResult({ lat: FLORENCE.lat + 0.0011 }),
          buildResult({}, { isExact: false }),
        ],
      },
    ),
    'One viewpoint, 130 m away. One more is similar.',
  ],
  [
    buildAnswer({ scope: 'list', listName: 'Rainy days' }, { places: CAFES }),
    '2 cafes on Rainy days, all within 1.0 km.',
  ],
])('answer %# is described in a sentence', (answer, expected) => {
  expect(describeAnswer(answer, FLORENCE)).toBe(expected);
});

test.each([
  [{ keywords: ['qzx'] }, 'No place around here mentions “qzx”.'],
  [
    { scope: 'following' as const },
    'Nobody you follow has dropped a place like that around here.',
  ],
])('an empty answer to %j says why', (fields, expected) => {
  expect(describeNoMatch(buildAnswer(fields).interpretation)).toBe(expected);
});

test('notices name every unmatched word and relaxed filter', () => {
  const answer = buildAnswer(
    {},
    {
      notices: ['words_unmatched'],
      unmatchedWords: ['sushi', 'harp'],
      relaxedFilters: ['keywords', 'radius'],
    },
  );

  expect(describeNotices(answer)).toBe(
    'I found nothing for “sushi”, “harp”. Nothing is that close, so I looked farther.',
  );
});
