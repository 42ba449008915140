import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/api/api-error';
import type { ErrorBody } from '@/api/schema';

/** By "METHOD /path": a response body, an `ApiError`, or a function that returns either. */
export type Responses = Record<string, unknown>;

export function buildApiError(status: number, code: ErrorBody['code'], body?: Partial<ErrorBody>) {
  return new ApiError(status, { code, message: code, ...body });
}

/** Answers every axios request from `responses`, else with 404. Returns the log of requests. */
export function installFakeServer(responses: Responses) {
  const requests: { route: string; body: unknown }[] = [];
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`;
    const body = config.data && JSON.parse(config.data);
    requests.push({ route, body });
    const entry = route in responses ? responses[route] : buildApiError(404, 'not_found');
    const data = typeof entry === 'function' ? await entry(body, config) : entry;
    const response = { status: 200, statusText: '', headers: {}, config, data };
    if (!(data instanceof ApiError)) return response;
    const errorResponse = data.status
      ? { ...response, status: data.status, data: data.body }
      : undefined;
    throw new AxiosError(data.message, undefined, config, undefined, errorResponse);
  };
  return requests;
}
