import { useScheduleRows } from "./use-schedule-rows";

/** Keeps the viewer's schedule in the cache, so it opens offline without an earlier visit. */
export function SchedulePrefetch(): null {
  useScheduleRows();
  return null;
}
