import type { matchQueue as english } from "../en/match-queue";

export const matchQueue: typeof english = {
  queued: "En cola",
  waitingForConnection: "Se enviará al recuperar la conexión",
  sending: "Enviando…",
  retrying: "Lo reintentaremos en breve",
  estimatedChange: "Cambio estimado",
  notSaved: "Sin guardar",
  discard: "Descartar",
  discardConfirm: "Descartar resultado",
  discardTitle: "¿Descartar este resultado?",
  discardMessage: "No llegó a guardarse, así que tendrías que anotarlo de nuevo.",
  sentToast: "Tu resultado en cola se ha enviado",
  rejectedToast: "Un resultado en cola no se ha guardado",
};
