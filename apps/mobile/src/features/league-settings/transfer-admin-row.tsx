import type { LeagueDetail, PlayerSummary } from "@remontada/api-client";
import { ListRow, Note, Sheet } from "@remontada/ui";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../components/paginated-list";
import { TransferAdminDialog } from "../leagues/members/member-dialogs";
import { MembershipRow } from "../leagues/members/membership-row";
import { useMembers } from "../leagues/members/use-members";

interface CandidateListProps {
  leagueId: string;
  onSelect: (player: PlayerSummary) => void;
}

function CandidateList({ leagueId, onSelect }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const query = useMembers(leagueId, "active");

  return (
    <PaginatedList
      query={query}
      keyExtractor={(member) => member.player.id}
      header={<Note message={t("leagueSettings.transfer.rule")} />}
      renderItem={(member) => (
        <MembershipRow
          member={member}
          isDisabled={member.isAdmin || member.player.kind !== "account"}
          onPress={() => onSelect(member.player)}
        />
      )}
      contentContainerStyle={{ flexGrow: 1 }}
      empty={null}
    />
  );
}

export function TransferAdminRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [candidate, setCandidate] = useState<PlayerSummary | null>(null);

  function selectCandidate(player: PlayerSummary): void {
    setIsChoosing(false);
    setCandidate(player);
  }

  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={t("leagueSettings.transfer.title")}
        subtitle={t("leagueSettings.transfer.hint")}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("leagueSettings.transfer.title")}
        layout="list"
      >
        <CandidateList leagueId={league.id} onSelect={selectCandidate} />
      </Sheet>
      <TransferAdminDialog
        leagueId={league.id}
        player={candidate}
        onClose={() => setCandidate(null)}
      />
    </>
  );
}
