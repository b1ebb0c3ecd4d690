import type { LeagueDetail } from "@remontada/api-client";
import { Avatar, ListGroup, ListRow } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportSeasonRow } from "../exports/export-season-row";
import { GuestsRow } from "../guests/guests-row";
import { LeagueOverviewCard } from "../leagues/league-overview-card";
import { isViewerMember } from "../leagues/league-roles";
import { ReportRow } from "../moderation/report-controls";
import { LeaveLeagueRow } from "./exit-rows";

/** The read-only view for everyone but the admin. */
export function MemberSettings({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <LeagueOverviewCard league={league} />
      <ListGroup>
        <ListRow
          leading={<Avatar person={league.admin} size={40} />}
          overline={t("leagues.role.admin")}
          title={league.admin.displayName}
          titleLineCount={2}
          hasChevron
          onPress={() => router.navigate(`/players/${league.admin.id}`)}
        />
      </ListGroup>
      <ListGroup>
        {isViewerMember(league) && <GuestsRow league={league} />}
        <ExportSeasonRow league={league} />
      </ListGroup>
      <ListGroup>
        <ReportRow subject={{ type: "league", id: league.id, name: league.name }} />
        {isViewerMember(league) && <LeaveLeagueRow league={league} />}
      </ListGroup>
    </>
  );
}
