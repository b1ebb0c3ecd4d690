import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  tagline: "Tu liga de pádel con amigos.\nCada partido cuenta.",
  language: "Idioma",
  signInWith: { apple: "Iniciar sesión con Apple", google: "Iniciar sesión con Google" },
  failed: "No hemos podido iniciar tu sesión. Vuelve a intentarlo.",
  unreachable: "Remontada no responde. Revisa tu conexión y vuelve a intentarlo.",
  pendingInvite: "Inicia sesión para unirte a la liga",
  free: "Gratis y sin anuncios.",
  privacy: "Política de privacidad",
  terms: "Condiciones de uso",
};
