import { getCalendars } from "expo-localization";
import { useEffect } from "react";

import { useIsOnline } from "../../hooks/use-is-online";
import { useOwnPlayer } from "../../hooks/use-own-player";
import { usePreferencesStore } from "../../stores/preferences";
import { useUpdateSettings } from "./use-update-settings";

/** Sends the app's language and the device's time zone to the server, which writes email in them. */
export function DeviceSettingsSync(): null {
  const locale = usePreferencesStore((state) => state.language);
  const timeZone = getCalendars()[0].timeZone;
  const isOnline = useIsOnline();
  const { data: player } = useOwnPlayer();
  const { mutate } = useUpdateSettings({ showsErrorToast: false });

  const isOutdated =
    player !== undefined &&
    (player.locale !== locale || (timeZone !== null && player.timeZone !== timeZone));

  useEffect(() => {
    if (isOutdated && isOnline) {
      mutate({ body: { locale, timeZone: timeZone ?? undefined } });
    }
  }, [isOutdated, isOnline, locale, timeZone, mutate]);

  return null;
}
