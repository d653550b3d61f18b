import { listTagsByFrequency, parseTags, trimTags } from './tags';

test.each([
  ['Go early #Date, #rainy_day! #date', ['#date', '#rainy_day']],
  ['#café #寿司 #खाना', ['#café', '#寿司', '#खाना']],
  ['#one#two\n(#three)', ['#one', '#two', '#three']],
  ['https://example.com/#menu #food', ['#food']],
  ['A book on C#7, a lone # and &#39;', []],
  [null, []],
])('%j has the tags %j', (note, expected) => {
  expect(parseTags(note)).toEqual(expected);
});

test.each([
  ['#date Menu:\nhttps://a.example/#top #food', 'Menu: https://a.example/#top'],
  ['Go at #dawn with Nina #date, #view', 'Go at #dawn with Nina'],
  ['Via Roma 1\n\n#want_to_go #pizza', 'Via Roma 1'],
  ['#one#two (#three)', ''],
])('trimming the tags of %j gives %j', (note, expected) => {
  expect(trimTags(note)).toBe(expected);
});

test('the most used tag comes first', () => {
  const records = ['#rare #common', '#common', null].map(privateNote => ({
    privateNote,
  }));

  expect(listTagsByFrequency(records)).toEqual(['#common', '#rare']);
});
