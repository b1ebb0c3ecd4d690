import type { MatchDetail } from "@remontada/api-client";
import { Button, IconButton, Sheet } from "@remontada/ui";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatSets } from "../matches/match-score";
import { ResultCard } from "./result-card";
import { useCardSharing } from "./use-card-sharing";

/** Renders nothing for a match that has no result, or whose result is disputed. */
export function ShareResultButton({ match }: { match: MatchDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { cardRef, isSharing, shareCard } = useCardSharing(
    `Remontada ${formatSets(match.sets, match.winner ?? "A")}`,
  );

  if (match.status !== "confirmed" && match.status !== "pending") {
    return null;
  }
  return (
    <>
      <IconButton
        variant="plain"
        icon={Share2}
        label={t("sharing.result.title")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("sharing.result.title")}
        footer={
          <Button
            icon={Share2}
            label={t("sharing.shareImage")}
            isLoading={isSharing}
            onPress={shareCard}
          />
        }
      >
        <ResultCard ref={cardRef} match={match} />
      </Sheet>
    </>
  );
}
