import { Heading, Icon, Text, XStack, YStack } from "@remontada/ui";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import Crown from "lucide-react-native/icons/crown";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { DropIn } from "../../../components/drop-in";

/** Celebrates the viewer's climb to rank 1, with haptic feedback when it mounts. */
export function FirstRankCard({ seasonName }: { seasonName: string }): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <XStack
      aria-live="polite"
      padding={16}
      gap={14}
      alignItems="center"
      borderRadius="$panel"
      backgroundColor="$accent"
    >
      <DropIn>
        <YStack padding={14} borderRadius="$pill" backgroundColor="$hero">
          <Icon icon={Crown} size={28} color="gold" />
        </YStack>
      </DropIn>
      <YStack flex={1} gap={2}>
        <Heading variant="subtitle" fontFamily="$extrabold" color="$onAccent">
          {t("leagues.standings.firstRankTitle")}
        </Heading>
        <Text variant="label" color="$onAccent">
          {t("leagues.standings.firstRankMessage", { season: seasonName })}
        </Text>
      </YStack>
    </XStack>
  );
}
