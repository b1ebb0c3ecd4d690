import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useState } from "react";

import { createQueryClient } from "../api/query-client";
import { createPersistOptions } from "../api/query-persistence";
import { ViewerIdContext } from "../stores/session";

interface AccountProviderProps {
  playerId: string;
  children: ReactNode;
}

/** Owns one account's query cache. Give it `playerId` as its key, so no data outlives the account. */
export function AccountProvider({ playerId, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(playerId));

  return (
    <ViewerIdContext value={playerId}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </ViewerIdContext>
  );
}
