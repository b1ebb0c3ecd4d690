import type { LeagueMember } from "@remontada/api-client";
import {
  Button,
  IconButton,
  ListGroup,
  SectionHeading,
  showToast,
  SkeletonGroup,
  SkeletonRows,
  useIsNarrow,
} from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../../api/pagination";
import { NextPageLink } from "../../../components/next-page-link";
import { QueryBoundary } from "../../../components/query-boundary";
import { MemberRow } from "./member-row";
import { useApproveMember, useMembers, useRemoveMember } from "./use-members";

function JoinRequestRow({
  leagueId,
  member,
}: {
  leagueId: string;
  member: LeagueMember;
}): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const name = member.player.displayName;
  const path = { leagueId, playerId: member.player.id };
  const approveMutation = useApproveMember(() =>
    showToast({ message: t("leagues.members.approved", { name }) }),
  );
  const rejectMutation = useRemoveMember(() =>
    showToast({ message: t("leagues.members.rejected"), tone: "neutral" }),
  );
  const approveName = t("leagues.members.approvePlayer", { name });
  const approveProps = {
    isLoading: approveMutation.isPending,
    isDisabled: rejectMutation.isPending,
    onPress: () => approveMutation.mutate({ path }),
  };

  return (
    <MemberRow
      member={member}
      actions={
        <>
          <IconButton
            icon={X}
            label={t("leagues.members.rejectPlayer", { name })}
            isLoading={rejectMutation.isPending}
            isDisabled={approveMutation.isPending}
            onPress={() => rejectMutation.mutate({ path })}
          />
          {isNarrow ? (
            <IconButton variant="primary" icon={Check} label={approveName} {...approveProps} />
          ) : (
            <Button
              size="small"
              label={t("leagues.members.approve")}
              aria-label={approveName}
              {...approveProps}
            />
          )}
        </>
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
