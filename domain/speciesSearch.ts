import { SPECIES } from '@/constants/species';

export interface SpeciesMatch {
  name: string;
  /** The alias that matched, when the name itself did not. */
  alias?: string;
}

const splitWords = (text: string) =>
  text
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(Boolean);

function matchesWords(candidate: string, queryWords: string[]): boolean {
  const candidateWords = splitWords(candidate);
  return queryWords.every((queryWord) => candidateWords.some((word) => word.startsWith(queryWord)));
}

/** Lists the species that match `query`: `recentSpecies` first, then matches by name, then by alias. */
export function searchSpecies(query: string, recentSpecies: readonly string[]): SpeciesMatch[] {
  const queryWords = splitWords(query);
  const allNames = new Set([...recentSpecies, ...SPECIES.map(({ name }) => name)]);
  const matchingNames = [...allNames].filter((name) => matchesWords(name, queryWords));

  const aliasMatches = SPECIES.flatMap(({ name, aliases }) => {
    const alias = aliases.find((candidate) => matchesWords(candidate, queryWords));
    return alias && !matchingNames.includes(name) ? [{ name, alias }] : [];
  });
  return [...matchingNames.map((name) => ({ name })), ...aliasMatches];
}
