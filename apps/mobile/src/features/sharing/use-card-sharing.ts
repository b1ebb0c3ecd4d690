import { type RefObject, useRef } from "react";
import type { View } from "react-native";

import { useApiMutation } from "../../api/use-api-mutation";
import { useGateways } from "../../gateways";

interface CardSharing {
  cardRef: RefObject<View | null>;
  isSharing: boolean;
  shareCard: () => void;
}

/** Captures the view at `cardRef` as a PNG and opens the share sheet. It needs no connection. */
export function useCardSharing(fileTitle: string): CardSharing {
  const { share, viewCapture } = useGateways();
  const cardRef = useRef<View>(null);

  async function shareView(view: View): Promise<void> {
    const uri = await viewCapture.captureView(view);
    await share.shareImage({ uri, fileName: `${fileTitle}.png` });
  }

  const { mutate, isPending } = useApiMutation<void, Error, View>({ mutationFn: shareView });

  function shareCard(): void {
    if (cardRef.current !== null) {
      mutate(cardRef.current);
    }
  }

  return { cardRef, isSharing: isPending, shareCard };
}
