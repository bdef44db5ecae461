import {
  type Endpoint,
  errorBody,
  fileTooLarge,
  HttpError,
  MEGABYTE,
  type ParamsOf,
  type RequestInput,
  type ResponseOf,
} from '@fitness/contract';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { NoResponseError } from './errors';

export const TIMEOUT_MS = 10_000;
/** Long enough to send a file and for the server to process it. */
const UPLOAD_TIMEOUT_MS = 300_000;

export interface HttpClientOptions {
  /** The API's base, ending in `/api`. */
  baseUrl: string;
  /** The bearer token to send now, if any. */
  token: () => string | null;
  /** The server responded 401 to this token. */
  onTokenRejected: (token: string) => void;
  /** The server's clock, to the second, from each response. */
  onServerTime?: (ms: number) => void;
  timeoutMs?: number;
}

type RequestPart<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

interface Upload {
  file: Blob;
  /** The fraction of the file that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type RequestOptions<E extends Endpoint> = RequestPart<'params', ParamsOf<E>> &
  RequestPart<'query', RequestInput<E, 'query'>> &
  RequestPart<'body', RequestInput<E, 'body'>> &
  (E['upload'] extends object ? Upload : unknown) & {
    idempotencyKey?: string;
    /** The `version` of the record being edited. */
    ifMatch?: number;
    signal?: AbortSignal;
  };

/** Calls an endpoint. It rejects with an `HttpError` (4xx) or a `NoResponseError`. */
export type HttpClient = <E extends Endpoint>(
  endpoint: E,
  ...options: Record<never, never> extends RequestOptions<E>
    ? [RequestOptions<E>?]
    : [RequestOptions<E>]
) => Promise<ResponseOf<E>>;

interface UntypedOptions extends Partial<Upload> {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  ifMatch?: number;
  signal?: AbortSignal;
}

function parseResponse(endpoint: Endpoint, { status, data }: AxiosResponse): unknown {
  if (status >= 400) {
    const error = errorBody.safeParse(data).data;
    if (error && status < 500) throw HttpError.fromBody(error);
    throw new NoResponseError('server', error?.message);
  }
  // A Wi-Fi sign-in page responds 200 too, and must not reach the cache.
  const parsed = endpoint.response?.safeParse(data);
  if (parsed ? !parsed.success : status !== 204) throw new NoResponseError('unreachable');
  return parsed?.data;
}

export function createHttpClient(settings: HttpClientOptions): HttpClient {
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
      throw new NoResponseError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    },
  );

  return (async (endpoint: Endpoint, options: UntypedOptions = {}) => {
    const { file, onProgress } = options;
    if (file && endpoint.upload && file.size > endpoint.upload.maxMegabytes * MEGABYTE) {
      throw fileTooLarge(endpoint.upload.maxMegabytes);
    }
    const contentType = file ? 'application/octet-stream' : 'application/json';
    const data = file ?? options.body;
    const token = settings.token();
    const response = await client.request({
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(options.params?.[name] ?? ''),
      ),
      params: options.query,
      data,
      ...(file && {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      }),
      signal: options.signal,
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        'Content-Type': data === undefined ? false : contentType,
        'Idempotency-Key': options.idempotencyKey ?? false,
        'If-Match': options.ifMatch === undefined ? false : `"${options.ifMatch}"`,
      },
    });
    if (response.status === 401 && token && endpoint.access !== 'public') {
      settings.onTokenRejected(token);
    }
    return parseResponse(endpoint, response);
  }) as HttpClient;
}
