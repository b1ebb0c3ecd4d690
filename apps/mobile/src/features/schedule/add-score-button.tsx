import { Button, type ButtonProps } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface AddScoreButtonProps extends Pick<ButtonProps, "size" | "variant"> {
  matchId: string;
}

export function AddScoreButton({ matchId, ...buttonProps }: AddScoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Button
      {...buttonProps}
      label={t(
        buttonProps.size === "small"
          ? "schedule.actions.addScore"
          : "schedule.actions.addScoreLong",
      )}
      onPress={() =>
        router.navigate({ pathname: "/matches/log", params: { scheduledMatchId: matchId } })
      }
    />
  );
}
