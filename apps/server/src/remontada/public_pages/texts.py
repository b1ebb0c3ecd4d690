"""The pages' short texts. The legal documents have a template per language instead."""

from remontada.core.localization import LocalizedText

LABELS = {
    "other_language": LocalizedText(en="Español", es="English"),
    "tagline": LocalizedText(en="Your padel league, rated", es="Tu liga de pádel, con puntuación"),
    "pitch": LocalizedText(
        en="Log matches with your group and watch the standings move. Remontada is free.",
        es="Registra partidos con tu grupo y mira cómo cambia la clasificación. Es gratis.",
    ),
    "privacy": LocalizedText(en="Privacy", es="Privacidad"),
    "terms": LocalizedText(en="Terms", es="Condiciones"),
    "contact": LocalizedText(en="Contact", es="Contacto"),
    "invite_description": LocalizedText(
        en="You’re invited to a padel league", es="Te han invitado a una liga de pádel"
    ),
    "invite_code": LocalizedText(en="Invite code", es="Código de invitación"),
    "open_app": LocalizedText(en="Open in Remontada", es="Abrir en Remontada"),
    "no_app": LocalizedText(en="Don’t have the app yet?", es="¿Aún no tienes la app?"),
    "install_step": LocalizedText(
        en="Install Remontada. It’s free.", es="Instala Remontada. Es gratis."
    ),
    "sign_in_step": LocalizedText(
        en="Sign in with Apple or Google.", es="Inicia sesión con Apple o Google."
    ),
    "join_step": LocalizedText(
        en="Open this link again, or enter the code in the app.",
        es="Vuelve a abrir este enlace o escribe el código en la app.",
    ),
    "standings": LocalizedText(en="Standings", es="Clasificación"),
    "no_results": LocalizedText(
        en="No results yet this season. Come back after the first match.",
        es="Aún no hay resultados esta temporada. Vuelve después del primer partido.",
    ),
    "rank": LocalizedText(en="Rank", es="Puesto"),
    "player": LocalizedText(en="Player", es="Jugador"),
    "played": LocalizedText(en="Played", es="Partidos jugados"),
    "played_short": LocalizedText(en="P", es="PJ"),
    "won": LocalizedText(en="Won", es="Partidos ganados"),
    "won_short": LocalizedText(en="W", es="PG"),
    "rating": LocalizedText(en="Rating", es="Puntuación"),
    "rating_short": LocalizedText(en="Rating", es="Punt."),
    "win": LocalizedText(en="Win", es="Ganado"),
    "win_short": LocalizedText(en="W", es="G"),
    "loss": LocalizedText(en="Loss", es="Perdido"),
    "loss_short": LocalizedText(en="L", es="P"),
}

INVITE_NOT_FOUND_TITLE = LocalizedText(en="Code not found", es="Código no encontrado")
INVITE_NOT_FOUND_MESSAGE = LocalizedText(
    en="This invite is no longer valid. Ask the league’s admin for a new link.",
    es="Esta invitación ya no es válida. Pide un enlace nuevo a quien administra la liga.",
)
RATE_LIMITED_TITLE = LocalizedText(en="Too many attempts", es="Demasiados intentos")
STANDINGS_NOT_FOUND_TITLE = LocalizedText(
    en="These standings aren’t available", es="Esta clasificación no está disponible"
)
STANDINGS_NOT_FOUND_MESSAGE = LocalizedText(
    en="The link is wrong or has been turned off. Ask the league’s admin for a new one.",
    es="El enlace es incorrecto o se ha desactivado. Pide otro a quien administra la liga.",
)
AUTH_RETURN_TITLE = LocalizedText(en="Go back to the app", es="Vuelve a la app")
AUTH_RETURN_MESSAGE = LocalizedText(
    en="Sign-in finishes in Remontada. Close this page and try again from the app. "
    "If you end up here again, update the app and allow it to open its links.",
    es="El inicio de sesión termina en Remontada. Cierra esta página y vuelve a intentarlo desde "
    "la app. Si acabas aquí otra vez, actualiza la app y permite que abra sus enlaces.",
)
