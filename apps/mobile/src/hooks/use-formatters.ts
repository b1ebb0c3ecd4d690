import { type Formatters, getFormatters } from "../format/formatters";
import { usePreferencesStore } from "../stores/preferences";

export function useFormatters(): Formatters {
  return getFormatters(usePreferencesStore((state) => state.language));
}
