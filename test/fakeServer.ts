import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';
import { WebSocketServer } from 'ws';

import type { ApiClient } from '@/services/api/client';
import type { Problem } from '@/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Path<M extends Method> = ClientPathsWithMethod<ApiClient, M> & string;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON; otherwise the raw text. */
  body: unknown;
}

interface Route {
  method: Method;
  pattern: RegExp;
  handle: (request: RecordedRequest, response: ServerResponse) => void;
}

/** Answers with whatever a test registered, typed from the API schema. It holds no business rule. */
export class FakeServer {
  requests: RecordedRequest[] = [];
  /** The JSON messages that clients sent over WebSocket. */
  socketMessages: unknown[] = [];
  private routes: Route[] = [];
  private readonly httpServer = createServer((request, response) => void this.dispatch(request, response));
  private readonly socketServer = new WebSocketServer({ server: this.httpServer }).on(
    'connection',
    (socket) => {
      socket.on('message', (data: Buffer) => this.socketMessages.push(JSON.parse(data.toString())));
    },
  );

  get url(): string {
    return `http://127.0.0.1:${String((this.httpServer.address() as AddressInfo).port)}`;
  }

  /** Answers `path` with a success body. The latest registration for a path wins. */
  respond<M extends Method, P extends Path<M>>(
    method: M,
    path: P,
    body?: MethodResponse<ApiClient, M, P> | ((request: RecordedRequest) => MethodResponse<ApiClient, M, P>),
  ): void {
    this.addRoute(method, path, (request, response) => {
      const content: unknown = body instanceof Function ? body(request) : body;
      if (content === undefined) response.writeHead(204).end();
      else response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(content));
    });
  }

  fail<M extends Method>(method: M, path: Path<M>, problem: Partial<Problem> = {}): void {
    this.addRoute(method, path, (_request, response) => {
      writeProblem(response, problem);
    });
  }

  /** Closes the connection without a response, as a lost signal does. */
  dropConnection<M extends Method>(method: M, path: Path<M>): void {
    this.addRoute(method, path, (_request, response) => response.destroy());
  }

  broadcast(message: unknown): void {
    for (const socket of this.socketServer.clients) socket.send(JSON.stringify(message));
  }

  closeSockets(): void {
    for (const socket of this.socketServer.clients) socket.terminate();
  }

  async start(): Promise<void> {
    this.requests = [];
    this.socketMessages = [];
    this.routes = [];
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.closeSockets();
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  private addRoute(method: Method, path: string, handle: Route['handle']): void {
    this.routes.unshift({ method, pattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`), handle });
  }

  private async dispatch(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(message.url ?? '/', 'http://127.0.0.1');
    const content = await text(message).catch(() => '');
    const isJson = content !== '' && message.headers['content-type'] === 'application/json';
    const request: RecordedRequest = {
      method: message.method?.toLowerCase() ?? 'get',
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
      body: isJson ? JSON.parse(content) : content,
    };
    this.requests.push(request);

    const route = this.routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(pathname),
    );
    if (route) route.handle(request, response);
    else writeProblem(response, { status: 404, code: 'notFound', detail: `No fake route for ${pathname}` });
  }
}

function writeProblem(response: ServerResponse, overrides: Partial<Problem>): void {
  const problem: Problem = {
    status: 503,
    code: 'unavailable',
    title: 'Error',
    detail: 'Failed.',
    ...overrides,
  };
  response
    .writeHead(problem.status, { 'Content-Type': 'application/problem+json' })
    .end(JSON.stringify(problem));
}

/** Call at the top of a test file. Each test gets an empty server. */
export function setUpFakeServer(): FakeServer {
  const server = new FakeServer();
  beforeEach(() => server.start());
  afterEach(() => server.stop());
  return server;
}
