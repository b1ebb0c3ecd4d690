import type { LeagueDetail } from "@remontada/api-client";
import { ListGroup, ListRow, SectionHeading } from "@remontada/ui";
import { useRouter } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Tag from "lucide-react-native/icons/tag";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportSeasonRow } from "../exports/export-season-row";
import { GuestsRow } from "../guests/guests-row";
import { formatInviteCode } from "../invites/invite-code";
import { EndSeasonRow } from "../seasons/end-season-row";
import { ApprovalRow, RegenerateCodeRow, VisibilityRow } from "./access-rows";
import { LeagueClubRow, NameRow } from "./detail-rows";
import { DeleteLeagueRow } from "./exit-rows";
import { StandingsPageSettings } from "./standings-page-settings";
import { TransferAdminRow } from "./transfer-admin-row";

export function AdminSettings({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { joinRequestCount, memberCount, inviteCode } = league;

  return (
    <>
      <ListGroup>
        <NameRow league={league} />
        <LeagueClubRow league={league} />
        <ListRow
          icon={Tag}
          title={t("leagues.form.category")}
          value={t(`common.category.${league.category}`)}
        />
      </ListGroup>

      <SectionHeading title={t("leagues.tabs.members")} />
      <ListGroup>
        <ListRow
          icon={UserPlus}
          title={t("leagues.members.invite")}
          value={inviteCode === null ? undefined : formatInviteCode(inviteCode)}
          hasChevron
          onPress={() => router.navigate(`/leagues/${league.id}/invite`)}
        />
        <ListRow
          icon={Users}
          title={t("leagueSettings.manageMembers")}
          value={
            joinRequestCount > 0
              ? t("leagues.requestCount", { count: joinRequestCount })
              : String(memberCount)
          }
          hasChevron
          onPress={() => router.dismissTo(`/leagues/${league.id}?tab=members`)}
        />
        <GuestsRow league={league} />
      </ListGroup>

      <SectionHeading title={t("leagueSettings.season.title")} />
      <ListGroup>
        <EndSeasonRow league={league} />
        <ListRow
          icon={FileUp}
          title={t("imports.title")}
          subtitle={t("imports.rowHint")}
          hasChevron
          onPress={() => router.navigate(`/leagues/${league.id}/import`)}
        />
        <ExportSeasonRow league={league} />
      </ListGroup>

      <SectionHeading title={t("leagueSettings.access.title")} />
      <ListGroup>
        <VisibilityRow league={league} />
        {league.visibility === "public" && <ApprovalRow league={league} />}
        <RegenerateCodeRow league={league} />
      </ListGroup>
      <StandingsPageSettings league={league} />

      <SectionHeading title={t("leagueSettings.ownership")} />
      <ListGroup>
        <TransferAdminRow league={league} />
        <DeleteLeagueRow league={league} />
      </ListGroup>
    </>
  );
}
