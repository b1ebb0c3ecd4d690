import type { MatchView } from "@remontada/api-client";
import { Button, XStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DisputeButton } from "./dispute-button";
import { useConfirmMatch } from "./use-match-actions";

interface ConfirmationButtonsProps {
  match: MatchView;
  size: "large" | "small";
}

export function ConfirmationButtons({ match, size }: ConfirmationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useConfirmMatch();

  return (
    <XStack gap={8}>
      <DisputeButton match={match} flex={1} size={size} isDisabled={confirmation.isPending} />
      <Button
        flex={1}
        size={size}
        label={t("matches.actions.confirm")}
        isLoading={confirmation.isPending}
        onPress={() =>
          confirmation.mutate({ path: { matchId: match.id }, body: { revision: match.revision } })
        }
      />
    </XStack>
  );
}
