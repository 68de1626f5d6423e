export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed when the response is JSON; otherwise the text, with any BOM kept. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

type HeaderValues = Record<string, string>;

/** An array repeats its key, and an undefined value is omitted. */
function formatQuery(query: object) {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item): [string, string] => [name, String(item)]),
  );
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

export function createHttpClient(baseUrl: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<TestResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
    };
  }

  return {
    send,
    get: (path: string, query: object = {}) => send('GET', path + formatQuery(query)),
    post: (path: string, body?: unknown, headers?: HeaderValues) =>
      send('POST', path, body, headers),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Returns the body of a 2xx response and throws on any other. */
export async function getBody(request: Promise<TestResponse>) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
