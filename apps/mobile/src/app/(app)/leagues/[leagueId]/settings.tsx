export { LeagueSettingsScreen as default } from "../../../../features/league-settings/league-settings-screen";
