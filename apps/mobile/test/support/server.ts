import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { ERROR_STATUS, type ErrorCode } from '@memorial/core';

/**
 * Scripted answers for the screens' tests. They show how a screen takes success, refusal and silence; the calls
 * themselves meet the real server in e2e/.
 */
type Handler = (body: any, request: InternalAxiosRequestConfig) => unknown; // eslint-disable-line @typescript-eslint/no-explicit-any

const handlers = new Map<string, Handler>();
export const calls: { route: string; body: unknown; request: InternalAxiosRequestConfig }[] = [];

/** `answer('GET /coupons', () => ({ items: [] }))`. A route with no handler is out of reach. */
export const answer = (route: string, handler: Handler) => handlers.set(route, handler);

class Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly field?: string,
  ) {}
}

/** For a handler to return. */
export const refusal = (code: ErrorCode, field?: string) => new Refusal(code, field);

export function resetServer() {
  handlers.clear();
  calls.length = 0;
}

axios.defaults.adapter = async (request) => {
  const route = `${request.method?.toUpperCase()} ${request.url}`;
  const body = typeof request.data === 'string' ? JSON.parse(request.data) : request.data;
  calls.push({ route, body, request });
  const handler = handlers.get(route);
  if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  const data = await handler(body, request);
  const response = { data, status: 200, statusText: '', headers: {}, config: request };
  if (!(data instanceof Refusal)) return response;
  const refused = { ...response, status: ERROR_STATUS[data.code], data: { error: { ...data, message: '' } } };
  throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, request, undefined, refused);
};
