import type * as api from "@remontada/api-client";
import type { QueryKey } from "@tanstack/react-query";

type ExtractOperationId<Name> = Name extends `${string}InfiniteQueryKey`
  ? never
  : Name extends `${infer OperationId}QueryKey`
    ? OperationId
    : never;

/** The id of any GET operation in the OpenAPI file. */
export type QueryOperationId = ExtractOperationId<keyof typeof api>;

/** The first element of a generated query key. */
interface QueryRequest {
  _id: string;
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

// Not a zod schema: the persister checks every cached query after each change to any of them.
function isQueryRequest(value: unknown): value is QueryRequest {
  return typeof value === "object" && value !== null && "_id" in value;
}

/** Returns the request in a generated query key, or undefined for any other key. */
export function parseQueryKey([request]: QueryKey): QueryRequest | undefined {
  return isQueryRequest(request) ? request : undefined;
}
