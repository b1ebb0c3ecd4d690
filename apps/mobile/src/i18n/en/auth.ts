export const auth = {
  tagline: "Your padel league with friends.\nEvery match counts.",
  language: "Language",
  signInWith: { apple: "Sign in with Apple", google: "Sign in with Google" },
  failed: "We couldn’t sign you in. Try again.",
  unreachable: "Remontada isn’t responding. Check your connection and try again.",
  pendingInvite: "Sign in to join the league",
  free: "Free, with no ads.",
  privacy: "Privacy policy",
  terms: "Terms of use",
};
