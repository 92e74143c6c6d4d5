import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { toApiError } from './ApiError';
import type { Method, PathOf, RequestArguments, ResponseBody } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

interface ApiCredentials {
  token: string;
  /** Called when the server answers this token with 401. */
  onRejected(): void;
}

let currentCredentials: ApiCredentials | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function setApiCredentials(credentials: ApiCredentials | null): void {
  currentCredentials = credentials;
}

/** The absolute URL of a `path` on the server, such as an image or the privacy page. */
export function getServerUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

/** A request as plain data, which the outgoing queue can store. */
export interface ApiRequest<Body = unknown> {
  method: Method;
  url: string;
  query?: unknown;
  body: Body;
}

export function createRequest<M extends Method, Path extends PathOf<M>>(
  method: M,
  path: Path,
  ...[options]: RequestArguments<M, Path>
): ApiRequest {
  const params = (options?.params ?? {}) as Record<string, string>;
  const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  return { method, url, query: options?.query, body: options?.body };
}

/** Rejects with an ApiError. Each outcome also tells the app whether the server is reachable. */
export async function sendRequest<Result>(request: ApiRequest): Promise<Result> {
  const credentials = currentCredentials;
  try {
    const response = await httpClient.request<Result>({
      method: request.method,
      url: request.url,
      params: request.query,
      data: request.body,
      headers: {
        Authorization: credentials ? `Bearer ${credentials.token}` : undefined,
        ...(request.body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    onlineManager.setOnline(true);
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (error.code === 'offline') onlineManager.setOnline(false);
    if (error.code === 'unauthenticated' && credentials === currentCredentials) {
      credentials?.onRejected();
    }
    throw error;
  }
}

function createMethod<M extends Method>(method: M) {
  return <Path extends PathOf<M>>(path: Path, ...options: RequestArguments<M, Path>) =>
    sendRequest<ResponseBody<M, Path>>(createRequest(method, path, ...options));
}

/** Typed by the server's OpenAPI file: `api.get('/children/{childId}', { params: { childId } })`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
