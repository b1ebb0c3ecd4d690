import { Button, EmptyState } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface MissingPlayersStateProps {
  /** Null is a friendly. */
  leagueId: string | null;
  /** Called before navigating, so that the sheet that shows this state can close. */
  onLeave: () => void;
}

/** Says where to find more players when a context has fewer than four. */
export function MissingPlayersState({ leagueId, onLeave }: MissingPlayersStateProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isFriendly = leagueId === null;

  function openPlayerSource(): void {
    onLeave();
    router.dismissTo(isFriendly ? "/friends" : `/leagues/${leagueId}`);
  }

  return (
    <EmptyState
      title={t("matches.picker.emptyTitle")}
      message={t(
        isFriendly ? "matches.picker.emptyFriendlyMessage" : "matches.picker.emptyLeagueMessage",
      )}
    >
      <Button
        variant="soft"
        label={t(isFriendly ? "matches.picker.findFriends" : "matches.picker.openLeague")}
        onPress={openPlayerSource}
      />
    </EmptyState>
  );
}
