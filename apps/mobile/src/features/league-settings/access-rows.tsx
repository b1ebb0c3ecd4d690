import type { LeagueDetail } from "@remontada/api-client";
import { ListRow, showToast, SwitchRow } from "@remontada/ui";
import Globe from "lucide-react-native/icons/globe";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useRegenerateInviteCode, useUpdateLeague } from "./use-league-settings";

/** Making a league public exposes its members and results, so only that direction asks first. */
export function VisibilityRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useUpdateLeague();
  const visibility = mutation.isPending ? mutation.variables.body.visibility : league.visibility;

  function saveVisibility(newVisibility: LeagueDetail["visibility"]): void {
    setIsConfirming(false);
    mutation.mutate({ path: { leagueId: league.id }, body: { visibility: newVisibility } });
  }

  return (
    <>
      <SwitchRow
        icon={Globe}
        title={t("leagueSettings.access.isPublic")}
        subtitle={t("leagues.form.publicHint")}
        value={visibility === "public"}
        isDisabled={mutation.isPending}
        onChange={(isPublic) => (isPublic ? setIsConfirming(true) : saveVisibility("private"))}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={Globe}
        title={t("leagueSettings.access.publishTitle")}
        message={t("leagueSettings.access.publishMessage")}
        confirmLabel={t("leagueSettings.access.publishConfirm")}
        onConfirm={() => saveVisibility("public")}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ApprovalRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const mutation = useUpdateLeague();

  return (
    <SwitchRow
      icon={UserCheck}
      title={t("leagues.form.approval")}
      subtitle={t("leagues.form.approvalHint")}
      value={
        mutation.isPending
          ? mutation.variables.body.requiresApproval === true
          : league.requiresApproval
      }
      isDisabled={mutation.isPending}
      onChange={(requiresApproval) =>
        mutation.mutate({ path: { leagueId: league.id }, body: { requiresApproval } })
      }
    />
  );
}

export function RegenerateCodeRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useRegenerateInviteCode();

  function handleRegenerated(): void {
    setIsConfirming(false);
    showToast({ message: t("leagueSettings.access.regenerated") });
  }

  return (
    <>
      <ListRow
        icon={RefreshCw}
        title={t("leagueSettings.access.regenerate")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={RefreshCw}
        title={t("leagueSettings.access.regenerateTitle")}
        message={t("leagueSettings.access.regenerateMessage")}
        confirmLabel={t("leagueSettings.access.regenerateConfirm")}
        isDestructive
        isPending={mutation.isPending}
        onConfirm={() =>
          mutation.mutate({ path: { leagueId: league.id } }, { onSuccess: handleRegenerated })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
