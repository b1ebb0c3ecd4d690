import type { UseMutationResult } from "@tanstack/react-query";
import type { AxiosResponse } from "axios";

import { useApiMutation } from "../../api/use-api-mutation";
import { useGateways } from "../../gateways";

type CsvRequest = (options: { timeout: number }) => Promise<AxiosResponse<string>>;

const DOWNLOAD_TIMEOUT_MS = 60_000;
const DEFAULT_FILE_NAME = "remontada.csv";

/** Downloads a CSV file and opens the share sheet, under the file name that the server gives. */
export function useCsvExport(requestCsv: CsvRequest): UseMutationResult<void, Error, void> {
  const { share } = useGateways();

  async function shareCsv(): Promise<void> {
    const { data, headers } = await requestCsv({ timeout: DOWNLOAD_TIMEOUT_MS });
    const fileName = /filename="(.+)"/.exec(String(headers["content-disposition"]))?.[1];
    await share.shareTextFile({
      fileName: fileName ?? DEFAULT_FILE_NAME,
      mimeType: "text/csv",
      // Excel needs one byte order mark to read UTF-8. Some platforms strip the server's.
      content: data.replace(/^\uFEFF?/, "\uFEFF"),
    });
  }

  return useApiMutation<void, Error, void>({ mutationFn: shareCsv });
}
