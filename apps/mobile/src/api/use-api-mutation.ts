import { showToast } from "@remontada/ui";
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { getErrorMessage, parseApiError } from "./api-error";
import { type ChangeEvent, invalidateForEvent } from "./invalidation";

interface ApiMutationOptions<Data, Failure, Variables> {
  /** Describes the change, so that the affected queries refetch without waiting for the socket. */
  getEvent?: (data: Data, variables: Variables) => ChangeEvent;
  onSuccess?: (data: Data, variables: Variables) => unknown;
  onError?: (error: Failure, variables: Variables) => unknown;
  /** Set it to false where the screen shows the error itself. */
  showsErrorToast?: boolean;
}

/** Runs a generated mutation. Offline it fails at once, and any failure shows the server's message. */
export function useApiMutation<Data, Failure, Variables>(
  mutation: UseMutationOptions<Data, Failure, Variables>,
  {
    getEvent,
    onSuccess,
    onError,
    showsErrorToast = true,
  }: ApiMutationOptions<Data, Failure, Variables> = {},
): UseMutationResult<Data, Failure, Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    ...mutation,
    onSuccess(data, variables) {
      onSuccess?.(data, variables);
      if (getEvent) {
        // Not awaited: a refetch pauses when the connection drops, and would keep the mutation pending.
        void invalidateForEvent(queryClient, getEvent(data, variables));
      }
    },
    onError(error, variables) {
      if (showsErrorToast) {
        showToast({ message: getErrorMessage(error), tone: "danger" });
      }
      // A conflict means that the screen showed outdated data.
      if (parseApiError(error).status === 409) {
        void invalidateForEvent(queryClient, { type: "resync" });
      }
      onError?.(error, variables);
    },
  });
}
