import { findSearchedTeam, matchesTeamSearch } from './teamSearch';

const TEAMS = [
  { teamName: 'Reel Deal', boatNumber: 1 },
  { teamName: 'Reel Deal 2', boatNumber: 12 },
  { teamName: 'Peña’s Crew', boatNumber: 2 },
];

test.each([
  ['deal', ['Reel Deal', 'Reel Deal 2']],
  ['1', ['Reel Deal']],
  [' ', ['Reel Deal', 'Reel Deal 2', 'Peña’s Crew']],
])('the search "%s" lists %j', (searchText, expectedNames) => {
  const matches = TEAMS.filter((team) => matchesTeamSearch(team, searchText));
  expect(matches.map(({ teamName }) => teamName)).toEqual(expectedNames);
});

test.each([
  ['a boat number before a name that contains it', '2', 'Peña’s Crew'],
  ['a boat number with its sign', '#12', 'Reel Deal 2'],
  ['a whole name that begins another', ' reel  deal', 'Reel Deal'],
  ['a name typed without accent or apostrophe', 'penas', 'Peña’s Crew'],
  ['no team when several match', 'reel', undefined],
])('finds %s', (_title, searchText, expectedName) => {
  expect(findSearchedTeam(TEAMS, searchText)?.teamName).toBe(expectedName);
});
