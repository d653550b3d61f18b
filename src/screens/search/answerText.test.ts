import { buildPlace, FLORENCE } from '../../../test/factories';
import { buildAnswer } from '../../../test/planFactories';
import { describeAnswer, describeNoMatch } from './answerText';

const CAFES = [
  buildPlace({ category: 'cafe' }),
  buildPlace({ category: 'cafe', lat: FLORENCE.lat + 0.0085 }),
];

test.each([
  [
    buildAnswer({ scope: 'friends' }, { places: CAFES }),
    '2 cafes from your friends, all within 1.0 km.',
  ],
  [
    buildAnswer({}, { places: [...CAFES, buildPlace({ lat: 0 })] }),
    '3 places.',
  ],
  [
    buildAnswer({ title: 'River bridge' }),
    'Here is River bridge, in Florence.',
  ],
  [
    buildAnswer({ keywords: ['candlelit'] }, { relaxedFilters: ['keywords'] }),
    'No name matches “candlelit”, so I left that out. One viewpoint, 100 m away.',
  ],
])('answer %# is described in a sentence', (answer, expected) => {
  expect(describeAnswer(answer, FLORENCE)).toBe(expected);
});

test.each([
  [{ keywords: ['qzx'] }, 'No place has “qzx” in its name.'],
  [
    { scope: 'following' as const },
    'Nobody you follow has dropped a place like that around here.',
  ],
])('an empty answer to %j says why', (fields, expected) => {
  expect(describeNoMatch(buildAnswer(fields).interpretation)).toBe(expected);
});
