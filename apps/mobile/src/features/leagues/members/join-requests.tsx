import type { LeagueMember } from "@remontada/api-client";
import { ListGroup, SectionHeading, showToast, SkeletonGroup, SkeletonRows } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../../api/pagination";
import { NextPageLink } from "../../../components/next-page-link";
import { QueryBoundary } from "../../../components/query-boundary";
import { RequestButtons } from "../../../components/request-buttons";
import { MembershipRow } from "./membership-row";
import { useApproveMember, useMembers, useRemoveMember } from "./use-members";

function JoinRequestRow({
  leagueId,
  member,
}: {
  leagueId: string;
  member: LeagueMember;
}): ReactElement {
  const { t } = useTranslation();
  const name = member.player.displayName;
  const path = { leagueId, playerId: member.player.id };
  const approveMutation = useApproveMember(() =>
    showToast({ message: t("leagues.members.approved", { name }) }),
  );
  const rejectMutation = useRemoveMember(() =>
    showToast({ message: t("leagues.members.rejected"), tone: "neutral" }),
  );

  return (
    <MembershipRow
      member={member}
      actions={
        <RequestButtons
          acceptText={t("leagues.members.approve")}
          accept={{
            label: t("leagues.members.approvePlayer", { name }),
            isPending: approveMutation.isPending,
            onPress: () => approveMutation.mutate({ path }),
          }}
          decline={{
            label: t("leagues.members.rejectPlayer", { name }),
            isPending: rejectMutation.isPending,
            onPress: () => rejectMutation.mutate({ path }),
          }}
        />
      }
    />
  );
}

export function JoinRequests({ leagueId }: { leagueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMembers(leagueId, "pending");

  return (
    <>
      <SectionHeading title={t("leagues.members.requests")} />
      <QueryBoundary
        query={query}
        errorVariant="card"
        skeleton={
          <SkeletonGroup>
            <SkeletonRows rowCount={1} />
          </SkeletonGroup>
        }
      >
        {(data) => (
          <ListGroup>
            {getPageItems(data).map((member) => (
              <JoinRequestRow key={member.player.id} leagueId={leagueId} member={member} />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
      <NextPageLink query={query} label={t("leagues.members.moreRequests")} />
    </>
  );
}
