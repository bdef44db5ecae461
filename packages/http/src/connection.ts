import {
  type AnswerOf,
  type Endpoint,
  errorBody,
  type ParamsOf,
  Refusal,
  type Sent,
} from '@fitness/contract';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { Unanswered } from './unanswered';

export const TIMEOUT_MS = 10_000;

export interface ConnectionOptions {
  /** The API's base, ending in `/api`. */
  baseUrl: string;
  /** The bearer token to send now, if any. */
  token: () => string | null;
  /** The server answered 401 to this token. */
  onTokenRejected: (token: string) => void;
  /** The server's clock, to the second, from each answer. */
  onServerTime?: (ms: number) => void;
  timeoutMs?: number;
}

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type CallOptions<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  Part<'query', Sent<E, 'query'>> &
  Part<'body', Sent<E, 'body'>> & {
    idempotencyKey?: string;
    /** The `version` of the record being edited. */
    ifMatch?: number;
    signal?: AbortSignal;
  };

/** Calls an endpoint. It rejects with a `Refusal` (4xx) or as `Unanswered`. */
export type Call = <E extends Endpoint>(
  endpoint: E,
  ...options: Record<never, never> extends CallOptions<E> ? [CallOptions<E>?] : [CallOptions<E>]
) => Promise<AnswerOf<E>>;

interface LooseOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  ifMatch?: number;
  signal?: AbortSignal;
}

function answerOf(endpoint: Endpoint, { status, data }: AxiosResponse): unknown {
  if (status >= 400) {
    const error = errorBody.safeParse(data).data;
    if (error && status < 500) throw new Refusal(error.code, error.message, error.fields);
    throw new Unanswered('server', error?.message);
  }
  // A Wi-Fi sign-in page answers 200 too, and must not reach the cache.
  const answer = endpoint.answer?.safeParse(data);
  if (answer ? !answer.success : status !== 204) throw new Unanswered('unreachable');
  return answer?.data;
}

export function connect(settings: ConnectionOptions): Call {
  const client = axios.create({
    baseURL: settings.baseUrl,
    timeout: settings.timeoutMs ?? TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
  client.interceptors.response.use(
    (response) => {
      const serverTime = Date.parse(response.headers.date ?? '');
      if (serverTime) settings.onServerTime?.(serverTime);
      return response;
    },
    (error: AxiosError) => {
      if (axios.isCancel(error as unknown)) throw error;
      throw new Unanswered(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    },
  );

  return (async (endpoint: Endpoint, options: LooseOptions = {}) => {
    const token = settings.token();
    const response = await client.request({
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(options.params?.[name] ?? ''),
      ),
      params: options.query,
      data: options.body,
      signal: options.signal,
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        'Content-Type': options.body === undefined ? false : 'application/json',
        'Idempotency-Key': options.idempotencyKey ?? false,
        'If-Match': options.ifMatch === undefined ? false : `"${options.ifMatch}"`,
      },
    });
    if (response.status === 401 && token && endpoint.access !== 'public') {
      settings.onTokenRejected(token);
    }
    return answerOf(endpoint, response);
  }) as Call;
}
