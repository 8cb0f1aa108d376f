import { AxiosError, create, type AxiosInstance } from "axios";

import { ApiError } from "./errors";
import type { Schemas } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;
// An upload may take any time on a slow network, as long as it makes progress.
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

export interface ClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

export interface UploadOptions {
  /** Aborted by the caller to cancel, and by the client after a timeout. */
  controller: AbortController;
  onProgress: (fraction: number) => void;
}

export interface Client {
  /** A value of query that is null or undefined is omitted. */
  get: <Result>(path: string, query?: object) => Promise<Result>;
  post: <Result>(path: string, body?: object, timeoutMs?: number) => Promise<Result>;
  put: <Result>(path: string, body: object) => Promise<Result>;
  patch: <Result>(path: string, body: object) => Promise<Result>;
  delete: <Result = void>(path: string) => Promise<Result>;
  /** With body, the request is a POST. */
  download: (path: string, body?: object) => Promise<Uint8Array>;
  upload: <Result>(path: string, form: FormData, options: UploadOptions) => Promise<Result>;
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
    ({ response, config, message, code }: AxiosError<Partial<Schemas["ErrorResponse"]> | undefined>) => {
      if (code !== AxiosError.ERR_CANCELED) onReachabilityChange(response !== undefined);
      if (!response) throw new ApiError("unreachable", message);
      // A late 401 for an earlier token must not end the current session.
      if (response.status === 401 && config?.headers.Authorization === `Bearer ${getToken()}`) onUnauthorized();
      // A proxy's error page and the body of a download carry no code.
      const errorCode = response.data?.code ?? (response.status === 404 ? "notFound" : "serverError");
      throw new ApiError(errorCode, message, response.data?.fieldErrors, response.status, response.data?.details);
    },
  );
  return instance;
}

async function uploadForm<Result>(
  instance: AxiosInstance,
  path: string,
  form: FormData,
  { controller, onProgress }: UploadOptions,
): Promise<Result> {
  const abortUpload = (): void => controller.abort();
  let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  let isSettled = false;
  try {
    const response = await instance.post(path, form, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        // axios throttles these events, so the last one can follow the response.
        if (isSettled) return;
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
        onProgress(progress);
      },
    });
    return response.data;
  } finally {
    isSettled = true;
    clearTimeout(idleTimer);
  }
}

/** Every method rejects with an ApiError. */
export function createClient(options: ClientOptions): Client {
  const instance = createAxiosInstance(options);
  return {
    get: async (path, params) => (await instance.get(path, { params })).data,
    post: async (path, body, timeout = REQUEST_TIMEOUT_MS) => (await instance.post(path, body, { timeout })).data,
    put: async (path, body) => (await instance.put(path, body)).data,
    patch: async (path, body) => (await instance.patch(path, body)).data,
    delete: async (path) => (await instance.delete(path)).data,
    async download(url, data) {
      const method = data ? "POST" : "GET";
      const response = await instance({ url, method, data, responseType: "arraybuffer", timeout: DOWNLOAD_TIMEOUT_MS });
      return new Uint8Array(response.data);
    },
    upload: (path, form, uploadOptions) => uploadForm(instance, path, form, uploadOptions),
  };
}
