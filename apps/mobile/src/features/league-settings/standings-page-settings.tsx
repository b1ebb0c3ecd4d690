import type { LeagueDetail } from "@remontada/api-client";
import { ListGroup, ListRow, SwitchRow } from "@remontada/ui";
import Link from "lucide-react-native/icons/link";
import Link2Off from "lucide-react-native/icons/link-2-off";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useGateways } from "../../gateways";
import { copyText } from "../invites/copy-text";
import { useDisablePublicStandings, useEnablePublicStandings } from "./use-league-settings";

export function StandingsPageSettings({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const { share } = useGateways();
  const [isConfirming, setIsConfirming] = useState(false);
  const enableMutation = useEnablePublicStandings();
  const disableMutation = useDisablePublicStandings();
  const url = league.publicStandingsUrl;
  const path = { leagueId: league.id };

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={ListOrdered}
          title={t("leagueSettings.standingsPage.title")}
          subtitle={t("leagueSettings.standingsPage.hint")}
          value={url !== null || enableMutation.isPending}
          isDisabled={enableMutation.isPending}
          onChange={(isEnabled) =>
            isEnabled ? enableMutation.mutate({ path }) : setIsConfirming(true)
          }
        />
        {url !== null && (
          <ListRow
            icon={Share2}
            title={t("leagueSettings.standingsPage.share")}
            onPress={() =>
              void share.shareText(
                t("leagueSettings.standingsPage.shareMessage", { league: league.name, url }),
              )
            }
          />
        )}
        {url !== null && (
          <ListRow
            icon={Link}
            title={t("invites.copyLink")}
            onPress={() => void copyText(url, t("invites.linkCopied"))}
          />
        )}
      </ListGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        icon={Link2Off}
        title={t("leagueSettings.standingsPage.revokeTitle")}
        message={t("leagueSettings.standingsPage.revokeMessage")}
        confirmLabel={t("leagueSettings.standingsPage.revokeConfirm")}
        isDestructive
        isPending={disableMutation.isPending}
        onConfirm={() =>
          disableMutation.mutate({ path }, { onSuccess: () => setIsConfirming(false) })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
