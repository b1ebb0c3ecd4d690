import type { GuestClaimView } from "@remontada/api-client";
import { Banner } from "@remontada/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteClaim } from "./use-guest-claims";

interface PendingClaimBannerProps {
  leagueId: string;
  claim: GuestClaimView;
}

export function PendingClaimBanner({ leagueId, claim }: PendingClaimBannerProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeleteClaim(t("guests.claim.withdrawn"));

  function withdrawClaim(): void {
    if (!mutation.isPending) {
      mutation.mutate({ path: { leagueId, claimId: claim.id } });
    }
  }

  return (
    <Banner
      tone="primary"
      icon={Clock}
      message={t("guests.claim.pending", { name: claim.guest.player.displayName })}
      action={{ label: t("guests.claim.withdraw"), onPress: withdrawClaim }}
    />
  );
}
