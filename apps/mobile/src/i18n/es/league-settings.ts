import type { leagueSettings as english } from "../en/league-settings";

export const leagueSettings: typeof english = {
  title: "Ajustes de la liga",
  manageMembers: "Gestionar miembros",
  ownership: "Administración",
  details: {
    name: "Nombre",
    rename: "Cambiar el nombre",
    club: "Club",
    noClub: "Ninguno",
  },
  access: {
    title: "Acceso",
    isPublic: "Liga pública",
    regenerate: "Cambiar el código de invitación",
    regenerateTitle: "¿Cambiar el código de invitación?",
    regenerateMessage:
      "El código, el enlace y el QR actuales dejarán de funcionar. Los miembros siguen en la liga.",
    regenerateConfirm: "Cambiar código",
    regenerated: "La liga tiene un código de invitación nuevo",
    publishTitle: "¿Hacer pública la liga?",
    publishMessage:
      "Cualquier jugador de Remontada podrá encontrarla y ver sus miembros, su clasificación y sus resultados.",
    publishConfirm: "Hacer pública",
  },
  standingsPage: {
    title: "Página de clasificación",
    hint: "Para quien no tiene la app. Cualquiera con el enlace ve los nombres y las puntuaciones.",
    share: "Compartir la página",
    shareMessage: "Clasificación de «{{league}}»: {{url}}",
    revokeTitle: "¿Desactivar la página de clasificación?",
    revokeMessage:
      "Su enlace dejará de funcionar para siempre. Si vuelves a activarla, se creará uno nuevo.",
    revokeConfirm: "Desactivar",
  },
  season: {
    title: "Temporada",
    end: "Terminar la temporada",
    endHint: "Cierra «{{season}}» y empieza la siguiente",
  },
  transfer: {
    title: "Ceder la administración",
    hint: "Tienes que hacerlo antes de salir de la liga",
    rule: "Solo puede administrar la liga otro miembro con cuenta.",
  },
  leave: {
    action: "Salir de la liga",
    title: "¿Salir de «{{league}}»?",
    message:
      "Saldrás de la clasificación y de tus partidos programados. Tus resultados se conservan y, si vuelves, recuperas tu puntuación de la temporada.",
    confirm: "Salir",
    done: "Has salido de «{{league}}»",
  },
  delete: {
    action: "Eliminar liga",
    title: "¿Eliminar «{{league}}»?",
    message:
      "Todos los miembros perderán su clasificación, sus temporadas y sus partidos programados. Los resultados confirmados siguen contando para la puntuación global. No se puede deshacer.",
    confirm: "Eliminar",
    done: "Se ha eliminado «{{league}}»",
  },
};
