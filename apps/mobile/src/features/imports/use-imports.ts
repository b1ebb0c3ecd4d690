import {
  type ImportSummary,
  listImportsInfiniteOptions,
  type UndoImportData,
  undoImportMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { usePaginatedQuery } from "../../api/use-paginated-query";
import { IMPORT_TIMEOUT_MS } from "./use-import-flow";

export function useImports(leagueId: string): PaginatedQuery<ImportSummary> {
  // Ending a season changes `canUndo`, and no event names this list.
  return usePaginatedQuery(listImportsInfiniteOptions({ path: { leagueId } }), { staleTime: 0 });
}

export function useUndoImport(onSuccess: () => void): ApiMutation<void, UndoImportData> {
  const { t } = useTranslation();
  return useApiMutation(undoImportMutation({ timeout: IMPORT_TIMEOUT_MS }), {
    getEvent: () => ({ type: "history.changed" }),
    onSuccess() {
      onSuccess();
      showToast({ message: t("imports.undo.done") });
    },
  });
}
