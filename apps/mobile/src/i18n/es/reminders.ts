import type { reminders as english } from "../en/reminders";

export const reminders: typeof english = {
  notification: {
    title: "Pádel hoy a las {{time}}",
    titleTomorrow: "Pádel mañana a las {{time}}",
    channel: "Recordatorios de partidos",
  },
  note: "Recordatorio: {{time}}",
  banner: {
    off: "Sin notificaciones no recibirás recordatorios de tus partidos.",
    inexact: "Sin permiso de alarmas, los recordatorios pueden llegar tarde.",
    allow: "Permitir",
  },
  prompt: {
    title: "No te pierdas ningún partido",
    message: "Permite las notificaciones y te avisaremos antes de jugar.",
    timingTitle: "Un recordatorio por partido",
    timingMessage: "Elige 15 minutos, 1 hora o 1 día antes en Ajustes.",
    offlineTitle: "Funciona sin cobertura",
    offlineMessage: "Tu móvil guarda el recordatorio, aunque no tenga conexión.",
    allow: "Activar recordatorios",
    later: "Ahora no",
  },
};
