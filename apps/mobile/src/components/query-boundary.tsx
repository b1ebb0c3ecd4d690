import { ErrorState } from "@remontada/ui";
import type { QueryObserverBaseResult } from "@tanstack/react-query";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError, parseApiError } from "../api/api-error";
import { NotFoundState } from "./not-found-state";

export interface QueryStateProps {
  skeleton: ReactNode;
  /** Such as "We couldn’t load this league". */
  errorTitle?: string;
  notFoundTitle?: string;
  /** "card" is for a query that fills only a section of its screen. */
  errorVariant?: "screen" | "card";
}

interface QueryBoundaryProps<Data> extends QueryStateProps {
  query: Pick<QueryObserverBaseResult<Data, unknown>, "data" | "error" | "isError" | "isPaused"> & {
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also after a failed refetch, or its loading, offline, error or not-found state. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  errorTitle,
  notFoundTitle,
  errorVariant,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const retryProps = {
    actionLabel: t("common.retry"),
    onAction: () => void query.refetch(),
    variant: errorVariant,
  };

  if (query.isError && isNotFoundError(query.error)) {
    return <NotFoundState title={notFoundTitle} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <ErrorState
        icon={WifiOff}
        title={t("common.errors.offlineTitle")}
        message={t("common.errors.offlineMessage")}
        {...retryProps}
      />
    );
  }
  if (query.isError) {
    const { code, message } = parseApiError(query.error);
    return (
      <ErrorState
        title={errorTitle ?? t("common.errors.loadTitle")}
        message={code === null ? t("common.errors.loadMessage") : message}
        {...retryProps}
      />
    );
  }
  return skeleton;
}
