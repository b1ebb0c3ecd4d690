import type { sharing as english } from "../en/sharing";

export const sharing: typeof english = {
  shareImage: "Compartir imagen",
  format: { label: "Formato", image: "Imagen", spreadsheet: "Hoja de cálculo" },
  result: {
    title: "Compartir resultado",
    overline: "Resultado",
    winners: "Pareja ganadora",
    comeback: "¡Remontada!",
  },
  standings: {
    title: "Compartir clasificación",
    top: "Top {{count}}",
    final: "Clasificación final",
    emptyTitle: "Aún no hay nada que compartir",
    emptyMessage: "La imagen estará lista en cuanto la temporada tenga un resultado confirmado.",
  },
};
