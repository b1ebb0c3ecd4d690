import { client } from "@remontada/api-client";
import type * as api from "@remontada/api-client";
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import openApi from "../../../server/openapi.json";

type Api = typeof api;

/** The name of any generated request function. */
type OperationId = {
  [Name in keyof Api]: `${Name}Mutation` extends keyof Api
    ? Name
    : `${Name}Options` extends keyof Api
      ? Name
      : never;
}[keyof Api];

type ResponseBody<Id extends OperationId> =
  Awaited<ReturnType<Api[Id]>> extends infer Result
    ? Result extends { status: number; data: infer Body }
      ? Body
      : never
    : never;

interface RecordedRequest {
  /** The URL's path, such as `/matches/42/confirm`. */
  path: string;
  query: Record<string, string>;
  body: unknown;
  headers: Record<string, unknown>;
}

interface ErrorResponse {
  status: number;
  code?: string;
  message?: string;
  details?: Record<string, unknown>;
  headers?: Record<string, string>;
}

interface MockResponse {
  status: number;
  data: unknown;
  headers?: Record<string, string>;
}

/** Null simulates a connection failure. */
type Handler = (request: RecordedRequest) => Promise<MockResponse | null> | MockResponse | null;

export const API_URL = "https://api.example.com";

const pathItems: Record<string, Record<string, { operationId: string }>> = openApi.paths;

const OPERATIONS = Object.entries(pathItems)
  // A literal path such as /players/me takes precedence over /players/{playerId}.
  .sort(([a], [b]) => a.split("{").length - b.split("{").length)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({
      method,
      pattern: new RegExp(`^${path.replace(/\{\w+\}/g, "[^/]+")}$`),
      id: operationId.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()),
    })),
  );

const handlers = new Map<string, Handler>();
const requests = new Map<string, RecordedRequest[]>();

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const url = new URL(config.url ?? "");
  const operation = OPERATIONS.find(
    ({ method, pattern }) => method === config.method && pattern.test(url.pathname),
  );
  if (operation === undefined) {
    throw new Error(`${config.method} ${url.pathname} is not in openapi.json`);
  }

  const request: RecordedRequest = {
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
  requests.set(operation.id, [...(requests.get(operation.id) ?? []), request]);

  const result = await new Promise<MockResponse | null>((resolve) => {
    const handler = handlers.get(operation.id);
    if (handler === undefined) {
      setTimeout(() => resolve(null), config.timeout);
    } else {
      resolve(handler(request));
    }
  });
  if (result === null) {
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }

  const response = { statusText: "", headers: {}, ...result, config };
  if (response.status >= 400) {
    throw new AxiosError(
      `Request failed with status ${response.status}`,
      undefined,
      config,
      undefined,
      response,
    );
  }
  return response;
}

/** Replaces axios's transport. A request with no mocked response stays pending until its timeout. */
export const apiMock = {
  respond<Id extends OperationId>(operationId: Id, body: ResponseBody<Id>): void {
    handlers.set(operationId, () => ({ status: 200, data: body }));
  },

  respondWith<Id extends OperationId>(
    operationId: Id,
    getBody: (request: RecordedRequest) => ResponseBody<Id> | Promise<ResponseBody<Id>>,
  ): void {
    handlers.set(operationId, async (request) => ({ status: 200, data: await getBody(request) }));
  },

  /** Without `code`, the body is a proxy's HTML page instead of the API's JSON. */
  fail(
    operationId: OperationId,
    { status, headers = {}, code, message = code, details }: ErrorResponse,
  ): void {
    const data = code === undefined ? "<html></html>" : { code, message, details };
    handlers.set(operationId, () => ({ status, headers, data }));
  },

  disconnect(operationId: OperationId): void {
    handlers.set(operationId, () => null);
  },

  getRequests(operationId: OperationId): RecordedRequest[] {
    return requests.get(operationId) ?? [];
  },

  /** Returns the operation of each recorded request, sorted. */
  listRequestedOperations(): string[] {
    return [...requests].flatMap(([operationId, calls]) => calls.map(() => operationId)).sort();
  },

  clearRequests(): void {
    requests.clear();
  },
};

beforeEach(() => {
  handlers.clear();
  requests.clear();
  client.setConfig({ adapter: handleRequest, baseURL: API_URL });
});
