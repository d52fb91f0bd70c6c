import { errorReply, routePath, routes, type Call, type Reply, type RouteName } from '@nahstelle/contract';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { serverUrl } from '@/constants/config';
import { currentLocale } from '@/stores/preferences';
import { currentSession, useSessionStore } from '@/stores/session';
import { knownError, offlineError, replyError } from './errors';

const client = axios.create({ baseURL: serverUrl, timeout: 15_000 });

export function requestHeaders(): Record<string, string> {
  const session = currentSession();
  return { 'Accept-Language': currentLocale(), ...(session && { Authorization: `Bearer ${session.token}` }) };
}

/** Calls a route of the contract. Rejects with an AppError; a 401 also ends the session that made the call. */
export async function call<N extends RouteName>(
  name: N,
  input: Call<N>,
  options: AxiosRequestConfig = {}
): Promise<Reply<N>> {
  const { params, query, body } = input as { params?: Record<string, string>; query?: object; body?: object };
  const session = currentSession();
  try {
    const reply = await client.request<Reply<N>>({
      method: routes[name].method,
      url: routePath(routes[name], params),
      params: query,
      data: body,
      ...options,
      headers: { ...requestHeaders(), ...options.headers },
    });
    return reply.data;
  } catch (error) {
    if (!isAxiosError(error) || !error.response) throw offlineError();
    const { status, data } = error.response;
    if (status === 401 && session && session === currentSession()) useSessionStore.setState({ session: null });
    const refusal = errorReply.safeParse(data);
    if (refusal.success) throw replyError(refusal.data);
    throw knownError(status === 413 ? 'too_large' : status === 404 ? 'not_found' : 'unavailable');
  }
}
