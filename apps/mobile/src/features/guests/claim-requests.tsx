import type { GuestClaimView } from "@remontada/api-client";
import { AvatarStack, Button, Card, SectionHeading, Text, XStack, YStack } from "@remontada/ui";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import { ConfirmDialog } from "../../components/confirm-dialog";
import { NextPageLink } from "../../components/next-page-link";
import { QueryBoundary } from "../../components/query-boundary";
import { useApproveClaim, useDeleteClaim, useGuestClaims } from "./use-guest-claims";

function ClaimCard({ leagueId, claim }: { leagueId: string; claim: GuestClaimView }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { claimant, guest } = claim;
  const names = { name: claimant.displayName, guest: guest.player.displayName };
  const approveMutation = useApproveClaim(claimant.displayName);
  const rejectMutation = useDeleteClaim(t("guests.review.rejected"));
  const path = { leagueId, claimId: claim.id };

  return (
    <Card gap={12}>
      <XStack gap={12} alignItems="center">
        <AvatarStack people={[claimant, guest.player]} size={36} />
        <YStack flex={1} gap={2}>
          <Text variant="bodyStrong">{t("guests.review.statement", names)}</Text>
          <Text variant="caption" color="$muted">
            {t("guests.matchCount", { count: guest.matchCount })}
          </Text>
        </YStack>
      </XStack>
      <XStack gap={8}>
        <Button
          flex={1}
          variant="outline"
          size="small"
          label={t("guests.review.reject")}
          isLoading={rejectMutation.isPending}
          onPress={() => rejectMutation.mutate({ path })}
        />
        <Button
          flex={1}
          size="small"
          label={t("guests.review.approve")}
          isDisabled={rejectMutation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </XStack>
      <ConfirmDialog
        isOpen={isConfirming}
        icon={UserCheck}
        title={t("guests.review.approveTitle", names)}
        message={t("guests.review.approveMessage", names)}
        confirmLabel={t("guests.review.approveConfirm")}
        isPending={approveMutation.isPending}
        onConfirm={() =>
          approveMutation.mutate({ path }, { onSettled: () => setIsConfirming(false) })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

/** The admin's unanswered claims. Most leagues have none, so it takes no space while loading. */
export function ClaimRequests({ leagueId }: { leagueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGuestClaims(leagueId);
  const claims = getPageItems(query.data);

  return (
    <QueryBoundary
      query={query}
      skeleton={null}
      errorVariant="card"
      errorTitle={t("guests.review.loadError")}
    >
      {() =>
        claims.length > 0 && (
          <>
            <SectionHeading title={t("guests.review.title")} />
            {claims.map((claim) => (
              <ClaimCard key={claim.id} leagueId={leagueId} claim={claim} />
            ))}
            <NextPageLink query={query} label={t("leagues.members.moreRequests")} />
            <SectionHeading title={t("guests.listTitle")} />
          </>
        )
      }
    </QueryBoundary>
  );
}
