import {
  Button,
  Card,
  SpokenSummary,
  Text,
  useColors,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import QRCode from "react-native-qrcode-svg";

import { copyText } from "./copy-text";
import { formatInviteCode } from "./invite-code";

interface InviteCardProps {
  code: string;
  url: string;
}

export function InviteCard({ code, url }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();

  return (
    <Card alignItems="center" paddingHorizontal={12} paddingTop={18} paddingBottom={20} gap={10}>
      <SpokenSummary label={t("invites.qrCode")}>
        <YStack padding={12} borderRadius="$field" backgroundColor="$paper">
          <QRCode
            value={url}
            size={isNarrow ? 132 : 164}
            color={colors.hero}
            backgroundColor={colors.paper}
          />
        </YStack>
      </SpokenSummary>
      {/* Spelled out, so that a screen reader does not pronounce the code as a word. */}
      <SpokenSummary label={t("invites.codeSummary", { code: Array.from(code).join(" ") })}>
        <Text
          variant="display"
          fontSize={isNarrow ? 27 : 32}
          lineHeight={40}
          letterSpacing={3}
          maxFontSizeMultiplier={1.15}
        >
          {formatInviteCode(code)}
        </Text>
      </SpokenSummary>
      <XStack
        flexDirection={isNarrow ? "column" : "row"}
        flexWrap={isNarrow ? "nowrap" : "wrap"}
        justifyContent="center"
        gap={8}
        marginTop={4}
      >
        <Button
          variant="soft"
          size="small"
          icon={Copy}
          label={t("invites.copyCode")}
          onPress={() => void copyText(code, t("invites.codeCopied"))}
        />
        <Button
          variant="soft"
          size="small"
          icon={Link}
          label={t("invites.copyLink")}
          onPress={() => void copyText(url, t("invites.linkCopied"))}
        />
      </XStack>
    </Card>
  );
}
