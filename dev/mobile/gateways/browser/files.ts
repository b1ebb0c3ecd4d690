import type { PickedFile, ShareGateway } from "@remontada/mobile/src/gateways";

import { recordCall } from "../call-log";
import { presentBrowserNotification } from "./notification";

/** Opens the browser's file chooser. `accept` is the file input's attribute. */
export function pickBrowserFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.item(0);
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    byteCount: file.size,
    uploadPart: file,
  };
}

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** Downloads files, and shows shared text as a notification. */
export const browserShare: ShareGateway = {
  async shareText(message): Promise<void> {
    recordCall({ method: "share.shareText", message });
    presentBrowserNotification({ title: "Shared", body: message });
  },
  async shareTextFile({ fileName, mimeType, content }): Promise<void> {
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName);
  },
  async shareImage({ uri, fileName }): Promise<void> {
    downloadFile(uri, fileName);
  },
};
