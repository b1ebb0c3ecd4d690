import {
  Button,
  Heading,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScroll,
  TextField,
  YStack,
} from "@remontada/ui";
import History from "lucide-react-native/icons/history";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";
import { useDeleteAccount } from "./use-delete-account";

const CONSEQUENCES = [
  { subject: "profile", icon: UserRoundX },
  { subject: "matches", icon: History },
  { subject: "leagues", icon: Trophy },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const [confirmation, setConfirmation] = useState("");
  const keyword = t("settings.deletion.keyword");

  return (
    <StackScreen
      title={t("settings.deletion.action")}
      footer={
        <Button
          variant="danger"
          label={t("settings.deletion.submit")}
          isDisabled={confirmation.trim().toUpperCase() !== keyword}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate({})}
        />
      }
    >
      <ScreenScroll gap={16}>
        <YStack alignItems="center" gap={10} paddingTop={8}>
          <IconTile icon={TriangleAlert} tone="danger" size={64} />
          <Heading variant="subtitle" textAlign="center">
            {t("settings.deletion.heading")}
          </Heading>
        </YStack>
        <ListGroup>
          {CONSEQUENCES.map(({ subject, icon }) => (
            <ListRow
              key={subject}
              icon={icon}
              title={t(`settings.deletion.${subject}`)}
              titleLineCount={0}
            />
          ))}
        </ListGroup>
        <TextField
          label={t("settings.deletion.confirmationLabel", { keyword })}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </ScreenScroll>
    </StackScreen>
  );
}
