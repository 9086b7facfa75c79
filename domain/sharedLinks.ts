const ROUTES_BY_PAGE: Record<string, string> = { scoreboards: 'tournaments', standings: 'series' };

/** Maps the URL of a public results page to the app's route for it. Returns any other `url` unchanged. */
export function resolveSharedLink(url: string): string {
  const [, page = '', id] = /\/(scoreboards|standings)\/([\w-]+)/.exec(url) ?? [];
  const route = ROUTES_BY_PAGE[page];
  return route && id ? `/${route}/${id}` : url;
}
