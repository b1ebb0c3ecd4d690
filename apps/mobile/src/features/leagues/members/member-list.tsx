import type { LeagueDetail, PlayerSummary } from "@remontada/api-client";
import { IconButton, ListGroup, ListRow, SectionHeading, Sheet } from "@remontada/ui";
import { useRouter } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../../components/paginated-list";
import { isViewerAdmin } from "../league-roles";
import { useLeague } from "../use-league";
import { JoinRequests } from "./join-requests";
import { RemoveMemberDialog, TransferAdminDialog } from "./member-dialogs";
import { MembershipRow } from "./membership-row";
import { useMembers } from "./use-members";

type MemberOverlay = "actions" | "transfer" | "remove";

export function MemberList({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const leagueQuery = useLeague(league.id);
  const query = useMembers(league.id, "active");
  const isAdmin = isViewerAdmin(league);
  const [player, setPlayer] = useState<PlayerSummary | null>(null);
  const [overlay, setOverlay] = useState<MemberOverlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function openActions(selectedPlayer: PlayerSummary): void {
    if (selectedPlayer.kind === "guest") {
      router.navigate(`/leagues/${league.id}/guests`);
      return;
    }
    setPlayer(selectedPlayer);
    setOverlay("actions");
  }

  return (
    <>
      <PaginatedList
        query={query}
        onRefresh={leagueQuery.refetch}
        keyExtractor={(member) => member.player.id}
        header={
          <>
            {league.joinRequestCount > 0 && <JoinRequests leagueId={league.id} />}
            <SectionHeading
              title={t("leagues.playerCount", { count: league.memberCount })}
              action={
                isAdmin
                  ? {
                      label: t("leagues.members.invite"),
                      onPress: () => router.navigate(`/leagues/${league.id}/invite`),
                    }
                  : undefined
              }
            />
          </>
        }
        renderItem={(member) => (
          <MembershipRow
            member={member}
            actions={
              isAdmin &&
              !member.isAdmin && (
                <IconButton
                  variant="plain"
                  icon={Ellipsis}
                  label={t("leagues.members.manage", { name: member.player.displayName })}
                  onPress={() => openActions(member.player)}
                />
              )
            }
          />
        )}
        empty={null}
      />
      <Sheet
        isOpen={overlay === "actions"}
        onClose={closeOverlay}
        title={player?.displayName ?? ""}
      >
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title={t("leagues.members.makeAdmin")}
            onPress={() => setOverlay("transfer")}
          />
          <ListRow
            icon={UserMinus}
            title={t("leagues.members.remove")}
            isDestructive
            onPress={() => setOverlay("remove")}
          />
        </ListGroup>
      </Sheet>
      <TransferAdminDialog
        leagueId={league.id}
        player={overlay === "transfer" ? player : null}
        onClose={closeOverlay}
      />
      <RemoveMemberDialog
        leagueId={league.id}
        player={overlay === "remove" ? player : null}
        onClose={closeOverlay}
      />
    </>
  );
}
