export { ScheduleMatchScreen as default } from "../../../features/schedule/schedule-match-screen";
