import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Problem, ProblemCode } from '@/api/generated';

export interface ReceivedRequest {
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
}

/** Returns the response body, or throws a {@link StandInProblem}. */
type RouteHandler<Body> = (request: ReceivedRequest) => Body | Promise<Body>;

export class StandInProblem extends Error {
  readonly document: Problem;

  constructor(
    status: number,
    code: ProblemCode,
    { field, params = {} }: { field?: string; params?: Problem['params'] } = {},
  ) {
    super(code);
    this.document = { title: code, status, detail: code, code, params, errors: field ? [{ field, code, params }] : [] };
  }
}

function matchRoute(route: string, methodAndPath: string) {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(methodAndPath);
  return match && { ...match.groups };
}

/** A small in-memory HTTP server for the app's tests. It holds data and none of the real server's rules. */
export class ApiStandIn {
  url = '';
  /** While false, connections are dropped, as in airplane mode. */
  isReachable = true;

  private routes: { route: string; handler: RouteHandler<unknown> }[] = [];
  private requests: ReceivedRequest[] = [];
  private readonly server = createServer((request, response) => void this.handleRequest(request, response));

  async start() {
    await new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  reset() {
    this.routes = [];
    this.requests = [];
    this.isReachable = true;
  }

  /** Answers `route`, such as "GET /dogs/:id", with a body or a handler. The latest registration wins. */
  setRoute<Body>(route: string, response: Body | RouteHandler<Body>) {
    const handler = typeof response === 'function' ? (response as RouteHandler<Body>) : () => response;
    this.routes.unshift({ route, handler });
  }

  setProblem(route: string, ...problem: ConstructorParameters<typeof StandInProblem>) {
    this.setRoute(route, () => Promise.reject(new StandInProblem(...problem)));
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (!this.isReachable) return void request.socket.destroy();
    // A kept-alive socket can time out while Jest blocks the event loop, which fails the next request.
    response.setHeader('Connection', 'close');
    response.setHeader('Content-Type', 'application/json');
    try {
      response.end(JSON.stringify((await this.callRoute(request)) ?? null));
    } catch (error) {
      if (!(error instanceof StandInProblem)) return void request.socket.destroy();
      response.writeHead(error.document.status).end(JSON.stringify(error.document));
    }
  }

  private async callRoute(request: IncomingMessage) {
    const { pathname, searchParams } = new URL(request.url ?? '', this.url);
    const bodyText = await text(request);
    const body: unknown = request.headers['content-type']?.includes('json') ? JSON.parse(bodyText) : bodyText;
    for (const { route, handler } of this.routes) {
      const params = matchRoute(route, `${request.method} ${pathname}`);
      if (!params) continue;
      const receivedRequest = {
        route,
        params,
        query: Object.fromEntries(searchParams),
        body,
        authorization: request.headers.authorization,
      };
      this.requests.push(receivedRequest);
      return handler(receivedRequest);
    }
    throw new StandInProblem(404, 'NOT_FOUND');
  }
}
