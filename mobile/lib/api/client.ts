import { create, type AxiosError, type AxiosInstance } from "axios";

import { ApiError } from "./errors";
import type { Schemas } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

export interface ClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

export interface Client {
  get: <Result>(path: string) => Promise<Result>;
  post: <Result>(path: string, body?: object) => Promise<Result>;
  put: <Result>(path: string, body: object) => Promise<Result>;
}

function createAxiosInstance({
  baseUrl,
  getToken,
  onUnauthorized,
  onReachabilityChange,
}: ClientOptions): AxiosInstance {
  const instance = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  // Synchronous, so that a request carries the token of the moment at which it was made.
  instance.interceptors.request.use(
    (config) => {
      const token = getToken();
      if (token) config.headers.Authorization = `Bearer ${token}`;
      return config;
    },
    undefined,
    { synchronous: true },
  );
  instance.interceptors.response.use(
    (response) => {
      onReachabilityChange(true);
      return response;
    },
    ({ response, config, message }: AxiosError<Partial<Schemas["ErrorResponse"]> | undefined>) => {
      onReachabilityChange(response !== undefined);
      if (!response) throw new ApiError("unreachable", message);
      // A late 401 for an earlier token must not end the current session.
      if (response.status === 401 && config?.headers.Authorization === `Bearer ${getToken()}`) onUnauthorized();
      throw new ApiError(response.data?.code ?? "serverError", message, response.data?.fieldErrors);
    },
  );
  return instance;
}

/** Every method rejects with an ApiError. */
export function createClient(options: ClientOptions): Client {
  const instance = createAxiosInstance(options);
  return {
    get: async (path) => (await instance.get(path)).data,
    post: async (path, body) => (await instance.post(path, body)).data,
    put: async (path, body) => (await instance.put(path, body)).data,
  };
}
