export { common } from "./common";
export { logMatch } from "./log-match";
export { matchQueue } from "./match-queue";
export { matches } from "./matches";
export { auth } from "./auth";
export { clubs } from "./clubs";
export { profileForm } from "./profile-form";
export { settings } from "./settings";
