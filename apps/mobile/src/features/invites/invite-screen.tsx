import type { LeagueDetail } from "@remontada/api-client";
import {
  Ball,
  Button,
  Confetti,
  ErrorState,
  Heading,
  ListGroup,
  Skeleton,
  SkeletonGroup,
  Text,
  YStack,
} from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DropIn } from "../../components/drop-in";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import { useGateways } from "../../gateways";
import { LeagueBoundary } from "../leagues/league-boundary";
import { useLeague } from "../leagues/use-league";
import { EmailInviteRow } from "./email-invite-row";
import { InviteCard } from "./invite-card";
import { formatInviteCode } from "./invite-code";

function InviteContent({
  league,
  isNewLeague,
}: {
  league: LeagueDetail;
  isNewLeague: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { share } = useGateways();
  const { name, inviteCode, inviteUrl } = league;
  const openLeague = (): void => router.dismissTo(`/leagues/${league.id}`);

  if (inviteCode === null || inviteUrl === null) {
    return (
      <StackScreen title={name}>
        <ErrorState
          icon={Lock}
          title={t("invites.adminOnlyTitle")}
          message={t("invites.adminOnlyMessage", { name: league.admin.displayName })}
          actionLabel={t("invites.goToLeague")}
          onAction={openLeague}
        />
      </StackScreen>
    );
  }

  const shareMessage = t("invites.shareMessage", {
    league: name,
    url: inviteUrl,
    code: formatInviteCode(inviteCode),
  });
  const accessMessage = t(
    league.visibility === "public" && league.requiresApproval
      ? "invites.approvalMessage"
      : "invites.message",
  );

  return (
    <StackScreen
      title={isNewLeague ? undefined : name}
      backIcon={isNewLeague ? "close" : "back"}
      footer={
        <>
          <Button
            icon={Share2}
            label={t("invites.share")}
            onPress={() => void share.shareText(shareMessage)}
          />
          {isNewLeague && (
            <Button variant="outline" label={t("invites.goToLeague")} onPress={openLeague} />
          )}
        </>
      }
    >
      <ScrollContent>
        <YStack alignItems="center" gap={6} paddingHorizontal={12} paddingBottom={8}>
          <DropIn>
            <Ball size={54} />
          </DropIn>
          <Heading
            level={1}
            variant="title"
            fontSize={24}
            lineHeight={30}
            marginTop={8}
            textAlign="center"
          >
            {isNewLeague ? t("invites.createdTitle", { league: name }) : t("invites.title")}
          </Heading>
          <Text color="$muted" textAlign="center">
            {isNewLeague
              ? `${t("invites.createdMessage", { season: league.activeSeason.name })} ${accessMessage}`
              : accessMessage}
          </Text>
        </YStack>
        <InviteCard code={inviteCode} url={inviteUrl} />
        <ListGroup>
          <EmailInviteRow leagueId={league.id} />
        </ListGroup>
      </ScrollContent>
      {isNewLeague && <Confetti />}
    </StackScreen>
  );
}

/** `?created=1` celebrates a league that the viewer has just created. */
export function InviteScreen(): ReactElement {
  const { leagueId, created } = useLocalSearchParams<{ leagueId: string; created?: string }>();
  const query = useLeague(leagueId);

  return (
    <LeagueBoundary
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton alignSelf="center" width={54} height={54} borderRadius="$pill" />
          <Skeleton alignSelf="center" width="70%" height={28} />
          <Skeleton alignSelf="center" width="55%" marginBottom={12} />
          <Skeleton height={340} borderRadius="$card" />
          <Skeleton height={56} borderRadius="$card" />
        </SkeletonGroup>
      }
    >
      {(league) => <InviteContent league={league} isNewLeague={created === "1"} />}
    </LeagueBoundary>
  );
}
