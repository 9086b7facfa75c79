import { getDevServerUrl } from '../getDevServerUrl';

/** Calls one of the dev server's `/dev` routes, with POST when `body` is given. */
export async function callDevRoute<Result>(path: string, body?: object): Promise<Result> {
  const init = body && { method: 'POST', body: JSON.stringify(body) };
  const response = await fetch(`${getDevServerUrl()}/dev${path}`, init);
  if (!response.ok) throw new Error(`/dev${path} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Result;
}
