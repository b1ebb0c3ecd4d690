import { Button, IconButton, useIsNarrow } from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

interface RequestAction {
  /** The accessible name, which includes the requester's name. */
  label: string;
  isPending: boolean;
  onPress: () => void;
}

interface RequestButtonsProps {
  /** The visible text of the accept button, where it fits. */
  acceptText: string;
  accept: RequestAction;
  decline: RequestAction;
}

/** The `actions` of a `ListRow` that shows a request. */
export function RequestButtons({ acceptText, accept, decline }: RequestButtonsProps): ReactElement {
  const isNarrow = useIsNarrow();
  const acceptProps = {
    isLoading: accept.isPending,
    isDisabled: decline.isPending,
    onPress: accept.onPress,
  };

  return (
    <>
      <IconButton
        icon={X}
        label={decline.label}
        isLoading={decline.isPending}
        isDisabled={accept.isPending}
        onPress={decline.onPress}
      />
      {isNarrow ? (
        <IconButton variant="primary" icon={Check} label={accept.label} {...acceptProps} />
      ) : (
        <Button size="small" label={acceptText} aria-label={accept.label} {...acceptProps} />
      )}
    </>
  );
}
