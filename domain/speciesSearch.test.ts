import { searchSpecies } from './speciesSearch';

test("finds a species by an anglers' alias", () => {
  expect(searchSpecies('smallie', [])).toEqual([{ name: 'Smallmouth bass', alias: 'smallie' }]);
});

test('matches word prefixes in any order and case', () => {
  expect(searchSpecies('BASS large', [])).toEqual([{ name: 'Largemouth bass' }]);
});

test('lists every species that shares an alias', () => {
  const names = searchSpecies('speck', []).map(({ name }) => name);

  expect(names).toEqual(['Crappie', 'Spotted seatrout']);
});

test('lists recent species first, including those typed as free text', () => {
  const names = searchSpecies('', ['Walleye', 'Mooneye']).map(({ name }) => name);

  expect(names.slice(0, 3)).toEqual(['Walleye', 'Mooneye', 'Largemouth bass']);
});
