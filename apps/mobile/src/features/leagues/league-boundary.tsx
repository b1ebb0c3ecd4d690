import type { LeagueDetail } from "@remontada/api-client";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "../../api/api-error";
import type { ApiQuery } from "../../api/query-types";
import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";

interface LeagueBoundaryProps {
  query: ApiQuery<LeagueDetail>;
  /** The header's title until the league has loaded. */
  title?: string;
  skeleton: ReactNode;
  /** Renders the whole screen. */
  children: (league: LeagueDetail) => ReactElement;
}

/** For a screen whose header or footer depends on the league. */
export function LeagueBoundary({
  query,
  title,
  skeleton,
  children,
}: LeagueBoundaryProps): ReactElement {
  const { t } = useTranslation();

  if (query.data !== undefined && !isNotFoundError(query.error)) {
    return children(query.data);
  }
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryBoundary
          query={query}
          skeleton={skeleton}
          errorTitle={t("leagues.loadError")}
          notFoundTitle={t("leagues.notFound")}
        >
          {() => null}
        </QueryBoundary>
      </ScrollContent>
    </StackScreen>
  );
}
