import { copyFile, mkdir } from "node:fs/promises";
import path from "node:path";

import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

/** Copies the vector drawable that the push gateway names. Notifee ships no config plugin. */
const withNotificationIcon: ConfigPlugin<{ drawablePath: string }> = (config, { drawablePath }) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, "app/src/main/res/drawable");
      await mkdir(drawableDirectory, { recursive: true });
      await copyFile(
        path.resolve(projectRoot, drawablePath),
        path.join(drawableDirectory, "notification_icon.xml"),
      );
      return modConfig;
    },
  ]);

export default withNotificationIcon;
