import { Heading, IconTile, ProgressBar, Text, useColors, XStack, YStack } from "@remontada/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

/** The server reports no progress, so its work is the bar's last part. */
const UPLOAD_SHARE = 0.7;

interface ImportProgressProps {
  fileName: string;
  uploadFraction: number;
  /** What the server does once it has the file. */
  task: "reading" | "saving";
}

export function ImportProgress({
  fileName,
  uploadFraction,
  task,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const status = t(`imports.progress.${uploadFraction < 1 ? "uploading" : task}`);

  return (
    <YStack flex={1} paddingHorizontal={40} paddingBottom={72} gap={18} justifyContent="center">
      <YStack alignItems="center" gap={14}>
        <IconTile icon={FileSpreadsheet} tone="success" size={84} />
        <Heading textAlign="center" numberOfLines={2}>
          {fileName}
        </Heading>
      </YStack>
      <ProgressBar fraction={uploadFraction * UPLOAD_SHARE} label={status} color="primary" />
      <XStack gap={10} alignItems="center" justifyContent="center">
        <ActivityIndicator aria-hidden color={colors.muted} />
        <Text aria-live="polite" color="$muted" flexShrink={1}>
          {status}
        </Text>
      </XStack>
    </YStack>
  );
}
