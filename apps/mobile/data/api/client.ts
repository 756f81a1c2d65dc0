import axios, { isAxiosError, type AxiosAdapter, type AxiosError, type AxiosInstance } from 'axios';
import { errorBodySchema, type ErrorCode } from '@memorial/core';

const TIMEOUT_MS = 10_000;

/** Every failed call. It carries a code and nothing that the user typed, so it is safe to report. */
export class ApiFailure extends Error {
  override name = 'ApiFailure';

  constructor(
    readonly code: ErrorCode | 'offline',
    readonly field?: string,
  ) {
    super(code);
  }
}

export const failureCode = (error: unknown): ApiFailure['code'] | undefined =>
  error instanceof ApiFailure ? error.code : undefined;

function failureOf({ response }: AxiosError): ApiFailure {
  if (!response) return new ApiFailure('offline');
  const refusal = errorBodySchema.safeParse(response.data).data?.error;
  if (refusal) return new ApiFailure(refusal.code as ErrorCode, refusal.field);
  // A download's refusal arrives as bytes, and a proxy's as a page.
  return new ApiFailure(
    response.status === 401 ? 'unauthorized' : response.status === 404 ? 'not_found' : 'unavailable',
  );
}

interface ClientParts {
  baseUrl: string;
  token(): string | undefined;
  onTokenRefused(): void;
  adapter?: AxiosAdapter;
}

export function createApiClient({ baseUrl, token, onTokenRefused, adapter }: ClientParts): AxiosInstance {
  // The token must never follow an address that came from a record.
  const client = axios.create({ baseURL: baseUrl, allowAbsoluteUrls: false, timeout: TIMEOUT_MS, adapter });
  const bearer = (): string | undefined => token() && `Bearer ${token()}`;

  client.interceptors.request.use((request) => {
    request.headers.Authorization ??= bearer();
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const failure = failureOf(error);
    // A late answer to an earlier sign-in says nothing about the present one.
    const sentCurrentToken = bearer() !== undefined && error.config?.headers.Authorization === bearer();
    if (failure.code === 'unauthorized' && sentCurrentToken) onTokenRefused();
    throw failure;
  });
  return client;
}
