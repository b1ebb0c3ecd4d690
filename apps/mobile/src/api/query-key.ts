import type * as api from "@remontada/api-client";
import type { QueryKey } from "@tanstack/react-query";
import { z } from "zod";

type ExtractOperationId<Name> = Name extends `${string}InfiniteQueryKey`
  ? never
  : Name extends `${infer OperationId}QueryKey`
    ? OperationId
    : never;

/** The id of any GET operation in the OpenAPI file. */
export type QueryOperationId = ExtractOperationId<keyof typeof api>;

const parametersSchema = z.record(z.string(), z.unknown()).default({});
const requestSchema = z.object({
  _id: z.string(),
  path: parametersSchema,
  query: parametersSchema,
});

type QueryRequest = z.infer<typeof requestSchema>;

/** Returns the request in a generated query key, or undefined for any other key. */
export function parseQueryKey(queryKey: QueryKey): QueryRequest | undefined {
  return requestSchema.safeParse(queryKey[0]).data;
}
