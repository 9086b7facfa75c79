export const tournamentKeys = {
  all: ['tournaments'] as const,
  lists: ['tournaments', 'list'] as const,
  list: (filters: object) => ['tournaments', 'list', filters] as const,
  record: (id: string) => ['tournaments', id] as const,
  detail: (id: string) => ['tournaments', id, 'detail'] as const,
  scoreboard: (id: string) => ['tournaments', id, 'scoreboard'] as const,
  entrants: (id: string) => ['tournaments', id, 'entrants'] as const,
};

export const seriesKeys = {
  all: ['series'] as const,
  list: (filters: object) => ['series', 'list', filters] as const,
  record: (id: string) => ['series', id] as const,
  detail: (id: string) => ['series', id, 'detail'] as const,
  standings: (id: string) => ['series', id, 'standings'] as const,
  roster: (id: string) => ['series', id, 'roster'] as const,
};
