import { listTagsByFrequency, parseTags, removeTags } from './tags';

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

test('removing tags keeps the text and its URLs', () => {
  expect(removeTags('#date Menu:\nhttps://a.example/#top #food')).toBe(
    'Menu: https://a.example/#top',
  );
});

test('the most used tag comes first', () => {
  const records = ['#rare #common', '#common', null].map(privateNote => ({
    privateNote,
  }));

  expect(listTagsByFrequency(records)).toEqual(['#common', '#rare']);
});
