import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '../src/services/api/client';

interface RecordedRequest {
  /** Such as "GET /me". */
  operation: string;
  query: unknown;
  body: unknown;
}

class MockProblem {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

/** A response of problem details, for the `responses` of `mockApi`. */
export function createProblem(status: number, code: string, fields: object = {}) {
  return new MockProblem(status, { status, code, detail: code, values: {}, errors: [], ...fields });
}

/** A response that never arrives because the server is unreachable. */
export const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** A response body, a problem or NETWORK_ERROR for each operation, or a function that returns one. */
export type MockResponses = Record<string, unknown>;

/** Answers the app's requests from `responses`, and returns the list that records them. */
export function mockApi(responses: MockResponses): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  httpClient.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const operation = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { operation, query: config.params, body };
    requests.push(request);

    const entry = operation in responses ? responses[operation] : createProblem(404, 'not_found');
    const result = typeof entry === 'function' ? await entry(request) : entry;
    if (result instanceof AxiosError) throw result;
    const response = { config, headers: {}, statusText: '' };
    if (!(result instanceof MockProblem)) return { ...response, status: 200, data: result };
    const problemResponse = { ...response, status: result.status, data: result.body };
    throw new AxiosError(operation, AxiosError.ERR_BAD_RESPONSE, config, null, problemResponse);
  };
  return requests;
}
