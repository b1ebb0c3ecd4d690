import type { MatchView } from "@remontada/api-client";
import { Banner } from "@remontada/ui";
import type { TFunction } from "i18next";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";
import { useViewerId } from "../../stores/session";
import { useMatchCaptions } from "./use-match-captions";

/** Explains why `match` counts in fewer scopes than usual, or returns null when it does not. */
function getScopeNote(t: TFunction, match: MatchView): string | null {
  if (match.isImported) return t("matches.notes.imported");
  const isConfirmed = match.status === "confirmed";
  if (isConfirmed && !match.countedScopes.includes("global"))
    return t("matches.notes.guestOpponents");
  if (match.season?.status === "closed" && !match.countedScopes.includes("season")) {
    return t("matches.notes.closedSeason", { season: match.season.name });
  }
  return null;
}

function DisputeNotice({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { disputedBy, disputeReason, loggedBy } = match;
  const isViewerLogger = loggedBy === null || loggedBy.id === viewerId;
  const lines = [
    disputeReason && t("matches.notes.disputeReason", { reason: disputeReason }),
    isViewerLogger
      ? t("matches.notes.correctOrDelete")
      : t("matches.notes.awaitingCorrection", { name: getShortName(loggedBy) }),
  ];
  const title =
    disputedBy?.id === viewerId
      ? t("matches.notes.disputedByViewer")
      : t("matches.notes.disputedBy", { name: disputedBy && getShortName(disputedBy) });

  return (
    <Banner tone="danger" icon={Flag} title={title} message={lines.filter(Boolean).join("\n")} />
  );
}

/** What the match is waiting for, and anything unusual about how it counts. */
export function MatchNotices({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();
  const { deadline, waitingFor } = useMatchCaptions(match);
  const scopeNote = getScopeNote(t, match);

  return (
    <>
      {deadline !== null && (
        <Banner
          tone={waitingFor === null ? "warning" : "primary"}
          icon={Clock}
          title={waitingFor ?? t("matches.notes.checkResult")}
          message={deadline}
        />
      )}
      {match.status === "disputed" && <DisputeNotice match={match} />}
      {match.status === "confirmed" && match.actions.includes("dispute") && (
        <Banner tone="neutral" icon={Clock} message={t("matches.notes.disputeWindow")} />
      )}
      {scopeNote !== null && <Banner tone="neutral" message={scopeNote} />}
    </>
  );
}
