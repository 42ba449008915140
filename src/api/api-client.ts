import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError } from './api-error';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];
type Json<T> = { content: { 'application/json': T } };

type RequestOptions<Operation> = { signal?: AbortSignal } & (Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Operation extends { requestBody: Json<infer Body> } ? { body: Body } : unknown);

type ResponseBody<Operation> = Operation extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

type Send<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: object extends RequestOptions<paths[P][M]>
    ? [RequestOptions<paths[P][M]>?]
    : [RequestOptions<paths[P][M]>]
) => Promise<ResponseBody<paths[P][M]>>;

/** Typed by the OpenAPI document. Every failure but a cancellation is an `ApiError`. */
export type ApiClient = { [M in Method]: Send<M> };

/** Wraps each request: supplies its access token, and may retry it or observe its failure. */
export type RequestRunner = <T>(send: (accessToken?: string) => Promise<T>) => Promise<T>;

type UntypedOptions = {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
};

async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
  try {
    return (await axios.request({ timeout: REQUEST_TIMEOUT_MS, ...config })).data;
  } catch (error) {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) throw error;
    throw error.response
      ? ApiError.fromResponse(error.response.status, error.response.data)
      : new ApiError();
  }
}

export function createApiClient(
  serverUrl: string,
  runRequest: RequestRunner = (send) => send(),
): ApiClient {
  function createSend<M extends Method>(method: M): Send<M> {
    const send = (
      template: string,
      { path = {}, query, body, signal }: UntypedOptions = {},
    ): Promise<unknown> => {
      const url =
        serverUrl +
        template.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(path[name] ?? ''));
      return runRequest((accessToken) => {
        const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
        return sendRequest({ method, url, params: query, data: body, headers, signal });
      });
    };
    return send as Send<M>;
  }
  return {
    get: createSend('get'),
    post: createSend('post'),
    put: createSend('put'),
    patch: createSend('patch'),
    delete: createSend('delete'),
  };
}
