import { createSearchMatcher, normalizeSearchText } from '../searchText';

it.each([
  ['  SAO   paulo ', 'São Paulo'],
  ['zürich', 'Zurich'],
  ['lodz', 'Łódź'],
  ['st johns', 'St. John’s'],
  ['istanbul', 'İstanbul'],
  ['lights cafe', 'Café Lights'],
])('matches the query "%s" to "%s"', (query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

it('requires every word of the query', () => {
  expect(createSearchMatcher('front lamp')(normalizeSearchText('Front Door'))).toBe(false);
});
