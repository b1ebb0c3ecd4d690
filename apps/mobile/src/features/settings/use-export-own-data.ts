import { exportOwnData } from "@remontada/api-client";
import type { UseMutationResult } from "@tanstack/react-query";

import { useApiMutation } from "../../api/use-api-mutation";
import { useGateways } from "../../gateways";

export function useExportOwnData(): UseMutationResult<void, Error, void> {
  const { share } = useGateways();

  async function shareOwnData(): Promise<void> {
    const { data } = await exportOwnData();
    // axios strips the byte order mark, which Excel needs to read the file as UTF-8.
    await share.shareTextFile({
      fileName: "remontada-data.csv",
      mimeType: "text/csv",
      content: `\uFEFF${data}`,
    });
  }

  return useApiMutation<void, Error, void>({ mutationFn: shareOwnData });
}
