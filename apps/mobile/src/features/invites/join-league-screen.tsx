import type { LeagueDetail } from "@remontada/api-client";
import {
  Button,
  CourtIllustration,
  Note,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
  TextLink,
  YStack,
} from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/api-error";
import { StackScreen } from "../../components/stack-screen";
import { useGoBack } from "../../hooks/use-go-back";
import { isViewerMember } from "../leagues/league-roles";
import { useJoinHandler } from "../leagues/use-membership";
import { normalizeInviteText, parseInviteCode } from "./invite-code";
import { InviteCodeField } from "./invite-code-field";
import { InvitedLeagueCard } from "./invited-league-card";
import { useInvitedLeague, useJoinLeagueByCode } from "./use-invite";

function LeaguePreview({
  league,
  isLoading,
}: {
  league: LeagueDetail | undefined;
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={208} borderRadius="$panel" />
      </SkeletonGroup>
    );
  }
  if (league === undefined) {
    return (
      <YStack alignItems="center" paddingTop={28} gap={8}>
        <CourtIllustration />
        <TextLink
          label={t("leagues.list.browse")}
          onPress={() => router.replace("/leagues/browse")}
        />
      </YStack>
    );
  }
  return (
    <>
      <InvitedLeagueCard league={league} />
      {league.viewerNeedsApproval && (
        <Note
          message={t(
            league.viewerRole === "pending"
              ? "leagues.membership.pendingMessage"
              : "invites.join.needsApproval",
          )}
        />
      )}
    </>
  );
}

/** Opens empty from Home, or with the `code` of an invite link. */
export function JoinLeagueScreen(): ReactElement {
  const { code: linkCode = "" } = useLocalSearchParams<{ code?: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const handleJoined = useJoinHandler();
  const [text, setText] = useState(() => normalizeInviteText(linkCode));
  const [isFormatChecked, setIsFormatChecked] = useState(linkCode !== "");
  const inviteCode = parseInviteCode(text);
  const preview = useInvitedLeague(inviteCode);
  const league = preview.data;
  const ownLeagueId = league && isViewerMember(league) ? league.id : null;

  const mutation = useJoinLeagueByCode((joinedLeague) => {
    handleJoined(joinedLeague);
    // A private league stays hidden while the request is pending.
    if (isViewerMember(joinedLeague) || joinedLeague.visibility === "public") {
      router.replace(`/leagues/${joinedLeague.id}`);
    } else {
      goBack();
    }
  });

  useEffect(() => {
    if (ownLeagueId !== null) {
      router.replace(`/leagues/${ownLeagueId}`);
    }
  }, [ownLeagueId, router]);

  function changeText(newText: string): void {
    setText(newText);
    setIsFormatChecked(false);
  }

  function submit(): void {
    if (inviteCode === null) {
      setIsFormatChecked(true);
    } else if (preview.isError) {
      void preview.refetch();
    } else if (!mutation.isPending) {
      mutation.mutate({ body: { inviteCode } });
    }
  }

  const formatError =
    isFormatChecked && inviteCode === null ? t("invites.join.invalidCode") : undefined;

  return (
    <StackScreen
      title={t("invites.join.title")}
      backIcon="close"
      footer={
        <Button
          label={t(
            league?.viewerNeedsApproval ? "leagues.membership.request" : "leagues.membership.join",
          )}
          isLoading={mutation.isPending || preview.isLoading}
          isDisabled={league?.viewerRole === "pending"}
          onPress={submit}
        />
      }
    >
      <ScreenScroll gap={16}>
        <InviteCodeField
          value={text}
          error={preview.isError ? getErrorMessage(preview.error) : formatError}
          onChange={changeText}
          onSubmit={submit}
        />
        <LeaguePreview league={league} isLoading={preview.isLoading} />
      </ScreenScroll>
    </StackScreen>
  );
}
