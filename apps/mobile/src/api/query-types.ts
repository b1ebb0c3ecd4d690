import type { Options } from "@remontada/api-client";
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";
import type { AxiosError } from "axios";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type ApiQuery<Data> = UseQueryResult<Data, AxiosError>;

export type PaginatedQuery<Item, ItemPage extends Page<Item> = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<ItemPage>,
  AxiosError
>;

/** `RequestData` is the operation's generated `...Data` type. */
export type ApiMutation<Response, RequestData extends { url: string }> = UseMutationResult<
  Response,
  AxiosError,
  Options<RequestData>
>;
