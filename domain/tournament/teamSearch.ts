import type { LocalEntrant } from './entrantChanges';

type Team = Pick<LocalEntrant, 'teamName' | 'boatNumber'>;

/** Two names with the same normal form are one team. */
export function normalizeTeamName(teamName: string): string {
  return teamName.trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase();
}

function toSearchKey(text: string): string {
  return normalizeTeamName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '');
}

function hasBoatNumber({ boatNumber }: Team, searchText: string): boolean {
  return String(boatNumber) === searchText.trim().replace(/^#/, '');
}

/** Matches any part of the name, ignoring case, accents and apostrophes. */
export function matchesTeamName(teamName: string, searchText: string): boolean {
  return searchText === '' || toSearchKey(teamName).includes(toSearchKey(searchText));
}

export function matchesTeamSearch(team: Team, searchText: string): boolean {
  return hasBoatNumber(team, searchText) || matchesTeamName(team.teamName, searchText);
}

/** Returns the one team that `searchText` identifies: by boat number, by whole name, or as the only match. */
export function findSearchedTeam<Item extends Team>(teams: readonly Item[], searchText: string) {
  const matches = teams.filter((team) => matchesTeamSearch(team, searchText));
  return (
    matches.find((team) => hasBoatNumber(team, searchText)) ??
    matches.find(({ teamName }) => toSearchKey(teamName) === toSearchKey(searchText)) ??
    (matches.length === 1 ? matches[0] : undefined)
  );
}
