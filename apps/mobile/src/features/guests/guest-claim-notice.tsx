import type { LeagueDetail } from "@remontada/api-client";
import { AvatarStack, Banner, Button, Card, Heading, Text, XStack, YStack } from "@remontada/ui";
import { useRouter } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import { useViewerId } from "../../stores/session";
import { isViewerAdmin, isViewerMember } from "../leagues/league-roles";
import { dismissClaimPrompt, useClaimPromptStore } from "./claim-prompt-store";
import { PendingClaimBanner } from "./pending-claim-banner";
import { useGuestClaims } from "./use-guest-claims";
import { useGuests } from "./use-guests";

const AVATAR_COUNT = 3;

function ClaimPrompt({ leagueId }: { leagueId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const promptKey = `${useViewerId()}:${leagueId}`;
  const isDismissed = useClaimPromptStore((state) => state.dismissedKeys.includes(promptKey));
  const page = useGuests(leagueId).data?.pages[0];

  if (page?.viewerClaim) {
    return <PendingClaimBanner leagueId={leagueId} claim={page.viewerClaim} />;
  }
  if (!page?.canClaim || page.items.length === 0 || isDismissed) {
    return null;
  }
  return (
    <Card gap={12}>
      <YStack gap={4}>
        <XStack gap={12} alignItems="center">
          <Heading flex={1}>{t("guests.prompt.title")}</Heading>
          <AvatarStack people={page.items.slice(0, AVATAR_COUNT).map(({ player }) => player)} />
        </XStack>
        <Text color="$muted">{t("guests.prompt.message")}</Text>
      </YStack>
      <XStack gap={8}>
        <Button
          variant="outline"
          size="small"
          label={t("guests.prompt.dismiss")}
          onPress={() => dismissClaimPrompt(promptKey)}
        />
        <Button
          flex={1}
          variant="soft"
          size="small"
          label={t("guests.prompt.action")}
          onPress={() => router.navigate(`/leagues/${leagueId}/guests`)}
        />
      </XStack>
    </Card>
  );
}

function ClaimReviewBanner({ leagueId }: { leagueId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const claims = getPageItems(useGuestClaims(leagueId).data);
  const [firstClaim] = claims;

  if (firstClaim === undefined) {
    return null;
  }
  return (
    <Banner
      icon={UserCheck}
      message={t("guests.review.notice", {
        count: claims.length,
        name: firstClaim.claimant.displayName,
      })}
      action={{
        label: t("guests.review.action"),
        onPress: () => router.navigate(`/leagues/${leagueId}/guests`),
      }}
    />
  );
}

/** Offers "That's me" to a member with no results, and tells the admin of unanswered claims. */
export function GuestClaimNotice({ league }: { league: LeagueDetail }): ReactElement | null {
  if (isViewerAdmin(league)) {
    return <ClaimReviewBanner leagueId={league.id} />;
  }
  return isViewerMember(league) ? <ClaimPrompt leagueId={league.id} /> : null;
}
