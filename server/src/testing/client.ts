import assert from 'node:assert/strict';
import { routePath, routes, successStatus, type Route, type RouteName } from '@nahstelle/contract';

export interface Input {
  /** Short for `params: { id }`. */
  id?: string;
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Answer {
  status: number;
  /** Parsed if it is JSON, else the bytes. */
  body: any;
  headers: Headers;
}

/** Calls routes by name over real HTTP, as a guest or with a token. */
export class Client {
  constructor(
    public url: string,
    public token?: string
  ) {}

  async call(name: RouteName, { id, params, query = {}, body, headers }: Input = {}): Promise<Answer> {
    const route: Route = routes[name];
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(given.map(([key, value]) => [key, String(value)]));
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}${routePath(route, id ? { id } : params)}?${search}`, {
      method: route.method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const parsed = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, body: parsed, headers: response.headers };
  }

  /** The reply of a call that must succeed. */
  async ok(name: RouteName, input?: Input): Promise<any> {
    const { status, body } = await this.call(name, input);
    assert.equal(status, successStatus(routes[name]), `${name}: ${status} ${JSON.stringify(body?.error)}`);
    return body;
  }

  /** A refusal as `"409 already_applied"`; the bare status if the call succeeded. */
  async outcome(name: RouteName, input?: Input): Promise<string> {
    const { status, body } = await this.call(name, input);
    return `${status} ${body?.error?.code ?? ''}`.trim();
  }

  /** The field faults of a call that must be a 400. */
  async faults(name: RouteName, input?: Input): Promise<Record<string, string>> {
    const { status, body } = await this.call(name, input);
    assert.equal(status, 400, `${name}: ${status}`);
    return body.error.fields;
  }

  /** Every item of a list, following its cursors. */
  async all(name: RouteName, input: Input = {}, cursor?: string): Promise<any[]> {
    const { items, nextCursor } = await this.ok(name, { ...input, query: { ...input.query, cursor } });
    return nextCursor ? [...items, ...(await this.all(name, input, nextCursor))] : items;
  }
}
