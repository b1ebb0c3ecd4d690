import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { SharedImage, SharedTextFile, ShareGateway } from "../share";

/** The recipient sees the file's name, which may contain a league name that a player typed. */
function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replaceAll(/[\\/:*?"<>|#%[\]^{}`]/g, "-"));
}

export const shareSheet: ShareGateway = {
  async shareText(message: string): Promise<void> {
    await Share.share({ message });
  },

  async shareTextFile({ fileName, mimeType, content }: SharedTextFile): Promise<void> {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareImage({ uri, fileName }: SharedImage): Promise<void> {
    const file = getCacheFile(fileName);
    await new File(uri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
};
