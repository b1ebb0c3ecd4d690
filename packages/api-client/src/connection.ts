import { isAxiosError } from "axios";

import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiConnection {
  baseUrl: string;
  getSessionToken: () => string | null;
  getLocale: () => string;
  /** Called when the server rejects the current session token. */
  onUnauthorized: () => void;
}

/** Sets the base URL, timeout and headers of every generated request function. */
export function setApiConnection(connection: ApiConnection): void {
  const { request, response } = client.instance.interceptors;

  function getAuthorization(): string | null {
    const token = connection.getSessionToken();
    return token === null ? null : `Bearer ${token}`;
  }

  client.setConfig({ baseURL: connection.baseUrl, timeout: REQUEST_TIMEOUT_MS });

  request.clear();
  request.use((config) => {
    config.headers.set("Accept-Language", connection.getLocale());
    // A caller's own Authorization header wins, which binds a request to one account.
    config.headers.set("Authorization", getAuthorization(), false);
    return config;
  });

  response.clear();
  response.use(undefined, (error: unknown) => {
    // A late 401 for a previous token must not end the current session.
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.get("Authorization") === getAuthorization()
    ) {
      connection.onUnauthorized();
    }
    return Promise.reject(error);
  });
}

/** Returns the absolute URL of `path`, which is relative to the API and starts with a slash. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}
