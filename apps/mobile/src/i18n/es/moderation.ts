import type { moderation as english } from "../en/moderation";

export const moderation: typeof english = {
  report: {
    action: { player: "Denunciar jugador", league: "Denunciar liga", club: "Denunciar club" },
    chooseClub: "¿Qué club denuncias?",
    actionFor: "Denunciar {{name}}",
    message: "Cuéntanos qué ocurre con «{{name}}». Solo el equipo de Remontada verá tu denuncia.",
    reason: "Motivo",
    reasons: {
      offensive: "Nombre o foto ofensivos",
      harassment: "Acoso",
      impersonation: "Suplantación de identidad",
      false_results: "Resultados falsos",
      spam: "Spam",
      other: "Otro motivo",
    },
    reasonRequired: "Elige un motivo.",
    comment: "Detalles (opcional)",
    commentPlaceholder: "¿Qué ha pasado?",
    commentTooLong: "Usa 500 caracteres como máximo.",
    submit: "Enviar denuncia",
    sent: "Denuncia enviada. Gracias por avisarnos.",
  },
  block: {
    action: "Bloquear jugador",
    unblockAction: "Desbloquear jugador",
    title: "¿Bloquear a {{name}}?",
    message:
      "No podrá enviarte solicitudes ni invitaciones, ni registrar amistosos contigo. Si sois amigos, dejaréis de serlo.",
    confirm: "Bloquear",
    blocked: "Has bloqueado a {{name}}",
    notice: "Has bloqueado a este jugador.",
  },
};
