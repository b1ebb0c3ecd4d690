export { OwnProfileScreen as default } from "../../../features/players/own-profile-screen";
