import { regionChoices } from './region-choices';

const REGIONS = [
  { code: 'CI', name: 'Côte d’Ivoire' },
  { code: 'NZ', name: 'New Zealand' },
  { code: 'GB', name: 'United Kingdom' },
];

const namesFor = (query) => regionChoices(REGIONS, 'GB', query).map(({ name }) => name);

test('None and the current region lead the list', () => {
  expect(namesFor('')).toEqual(['None', 'United Kingdom', 'Côte d’Ivoire', 'New Zealand']);
});

test.each([
  ["cote d'iv", 'Côte d’Ivoire'],
  ['nz', 'New Zealand'],
  ['Britain', 'United Kingdom'],
  ['none', 'None'],
])('“%s” finds %s', (query, name) => {
  expect(namesFor(query)).toEqual([name]);
});
