import { profileSchema } from "../profile-form/profile-schema";

/** A guest is a player, so the rules for a display name apply. */
export const guestNameSchema = profileSchema.shape.displayName;
