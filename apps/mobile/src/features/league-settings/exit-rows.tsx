import type { LeagueDetail } from "@remontada/api-client";
import { type IconComponent, ListRow, showToast } from "@remontada/ui";
import { useRouter } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useLeaveLeague } from "../leagues/use-membership";
import { useDeleteLeague } from "./use-league-settings";

type ExitKind = "leave" | "delete";

function useExitHandler(kind: ExitKind, league: LeagueDetail): () => void {
  const { t } = useTranslation();
  const router = useRouter();

  return () => {
    router.dismissTo("/");
    showToast({
      message: t(`leagueSettings.${kind}.done`, { league: league.name }),
      tone: "neutral",
    });
  };
}

interface ExitRowProps {
  kind: ExitKind;
  icon: IconComponent;
  leagueName: string;
  mutation: { isPending: boolean; isSuccess: boolean };
  onConfirm: () => void;
}

function ExitRow({ kind, icon, leagueName, mutation, onConfirm }: ExitRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`leagueSettings.${kind}.action`)}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming && !mutation.isSuccess}
        icon={icon}
        title={t(`leagueSettings.${kind}.title`, { league: leagueName })}
        message={t(`leagueSettings.${kind}.message`)}
        confirmLabel={t(`leagueSettings.${kind}.confirm`)}
        isDestructive
        isPending={mutation.isPending}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function LeaveLeagueRow({ league }: { league: LeagueDetail }): ReactElement {
  const mutation = useLeaveLeague(useExitHandler("leave", league));
  return (
    <ExitRow
      kind="leave"
      icon={LogOut}
      leagueName={league.name}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ path: { leagueId: league.id } })}
    />
  );
}

export function DeleteLeagueRow({ league }: { league: LeagueDetail }): ReactElement {
  const mutation = useDeleteLeague(useExitHandler("delete", league));
  return (
    <ExitRow
      kind="delete"
      icon={Trash}
      leagueName={league.name}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ path: { leagueId: league.id } })}
    />
  );
}
