import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/numbers';
import { matchesTeamName } from '@/domain/tournament/teamSearch';
import type { RosterTeam } from '@/services/api/schema';

// A sheet's content is not virtualised, and a roster holds up to 2,000 teams.
const MAX_ROW_COUNT = 50;
export const MIN_SEARCHABLE_COUNT = 15;

interface TeamChoicesProps {
  teams: readonly RosterTeam[];
  renderTeam: (team: RosterTeam) => ReactElement;
}

/** Roster teams inside a sheet, with a search field once they are many. */
export function TeamChoices({ teams, renderTeam }: TeamChoicesProps) {
  const [searchText, setSearchText] = useState('');
  const matches = teams.filter(({ name }) => matchesTeamName(name, searchText));

  return (
    <>
      {teams.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder="Team name" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.slice(0, MAX_ROW_COUNT).map(renderTeam)}
      {matches.length === 0 && <Text color="textSecondary">No team matches.</Text>}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" align="center">
          Search to find the other {formatNumber(matches.length - MAX_ROW_COUNT)}.
        </Text>
      )}
    </>
  );
}
