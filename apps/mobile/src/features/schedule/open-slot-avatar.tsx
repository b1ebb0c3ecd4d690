import { Icon, YStack } from "@remontada/ui";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

const SIZE = 36;

export function OpenSlotAvatar({ isFillable = false }: { isFillable?: boolean }): ReactElement {
  return (
    <YStack
      width={SIZE}
      height={SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius={SIZE / 2}
      borderWidth={1}
      borderStyle="dashed"
      borderColor={isFillable ? "$primary" : "$muted"}
    >
      {isFillable && <Icon icon={Plus} size={18} color="primary" />}
    </YStack>
  );
}
