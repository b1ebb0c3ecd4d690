import { Button, Heading, IconTile, ListGroup, ListRow, Sheet, Text, YStack } from "@remontada/ui";
import BellRing from "lucide-react-native/icons/bell-ring";
import Clock from "lucide-react-native/icons/clock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOwnPlayer } from "../../hooks/use-own-player";
import { closeReminderPrompt, useReminderPromptStore } from "./reminder-prompt-store";
import { useReminderPermission } from "./use-reminder-permission";

/** Explains reminders before the system prompt, which iOS shows only once. */
export function ReminderPrompt(): ReactElement {
  const { t } = useTranslation();
  const { data: player } = useOwnPlayer();
  const { permission, requestPermission } = useReminderPermission();
  const isPending = useReminderPromptStore((state) => state.isRequested && !state.isAnswered);

  function allowReminders(): void {
    closeReminderPrompt();
    requestPermission();
  }

  return (
    <Sheet
      isOpen={isPending && permission === "undetermined" && player?.notificationsEnabled === true}
      onClose={closeReminderPrompt}
      title={t("reminders.prompt.title")}
      isTitleHidden
      footer={
        <>
          <Button label={t("reminders.prompt.allow")} onPress={allowReminders} />
          <Button
            variant="text"
            label={t("reminders.prompt.later")}
            onPress={closeReminderPrompt}
          />
        </>
      }
    >
      <YStack alignItems="center" gap={6} paddingVertical={8}>
        <IconTile icon={BellRing} size={64} />
        <Heading variant="subtitle" textAlign="center" marginTop={8}>
          {t("reminders.prompt.title")}
        </Heading>
        <Text color="$muted" textAlign="center">
          {t("reminders.prompt.message")}
        </Text>
      </YStack>
      <ListGroup>
        <ListRow
          icon={Clock}
          title={t("reminders.prompt.timingTitle")}
          subtitle={t("reminders.prompt.timingMessage")}
        />
        <ListRow
          icon={WifiOff}
          title={t("reminders.prompt.offlineTitle")}
          subtitle={t("reminders.prompt.offlineMessage")}
        />
      </ListGroup>
    </Sheet>
  );
}
