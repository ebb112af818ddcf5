export const API_URL = "https://api.test";

interface StubRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
}

type Reply = object | null | Response;

/** Keyed by "METHOD /path". A value is a JSON body, null for 204, a Response, or a function that gives one. */
export type StubRoutes = Record<string, Reply | ((request: StubRequest) => Reply | Promise<Reply>)>;

let unmatchedRoutes: string[] = [];

afterEach(() => {
  const routes = unmatchedRoutes;
  unmatchedRoutes = [];
  expect(routes).toEqual([]);
});

export function replyWithError(status: number, code: string, details: object = {}) {
  return () =>
    new Response(JSON.stringify({ error: { code, message: code, ...details } }), { status });
}

export function failWithNetworkError(): never {
  throw new TypeError("Network request failed");
}

export function neverReply() {
  return new Promise<never>(() => undefined);
}

/** A route's `reply` that is pending until the test calls `resolveReply`. */
export function deferReply() {
  let resolveReply!: (body: object) => void;
  const promise = new Promise<object>((resolve) => (resolveReply = resolve));
  return { reply: () => promise, resolveReply };
}

/** Answers `fetch` from `routes`, which a test may change later. An unmatched request fails the test. */
export function stubApi(routes: StubRoutes) {
  const requests: StubRequest[] = [];

  async function answerRequest(input: Request) {
    const url = new URL(input.url);
    const text = await input.text();
    const request = {
      route: `${input.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      headers: input.headers,
    };
    requests.push(request);

    const route = routes[request.route];
    if (route === undefined) unmatchedRoutes.push(request.route);
    const reply = typeof route === "function" ? await route(request) : route;
    if (reply instanceof Response) return reply;
    return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 });
  }

  globalThis.fetch = (input) =>
    new Promise((resolve, reject) => {
      const request = input as Request;
      request.signal.addEventListener("abort", () => reject(request.signal.reason));
      answerRequest(request).then(resolve, reject);
    });

  return {
    routes,
    listRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
