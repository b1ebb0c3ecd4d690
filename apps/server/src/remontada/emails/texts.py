"""The wording of emails and of the unsubscribe page."""

from typing import NamedTuple

from remontada.core.localization import LocalizedText
from remontada.notifications.models import NotificationKind


class MessageText(NamedTuple):
    title: LocalizedText
    body: LocalizedText


MATCH_MESSAGES = {
    NotificationKind.MATCH_PENDING: MessageText(
        LocalizedText(
            en="{actor} logged a result for you to confirm",
            es="{actor} ha registrado un resultado: confírmalo",
        ),
        LocalizedText(
            en="Confirm the score, or dispute it if it’s wrong. With no answer, it is confirmed "
            "automatically.",
            es="Confirma el resultado o impúgnalo si no es correcto. Si nadie responde, se "
            "confirma automáticamente.",
        ),
    ),
    NotificationKind.MATCH_INVITATION: MessageText(
        LocalizedText(en="{actor} invited you to a match", es="{actor} te invita a un partido"),
        LocalizedText(
            en="Let the others know whether you can play.",
            es="Responde para que el resto sepa si juegas.",
        ),
    ),
    NotificationKind.MATCH_CHANGED: MessageText(
        LocalizedText(en="Your match has changed", es="Tu partido ha cambiado"),
        LocalizedText(
            en="These are the new details. If you can’t make it, say so in the app.",
            es="Estos son los nuevos datos. Si no puedes ir, avisa desde la app.",
        ),
    ),
    NotificationKind.MATCH_CANCELLED: MessageText(
        LocalizedText(en="Your match is cancelled", es="Tu partido se ha cancelado"),
        LocalizedText(en="This match won’t be played.", es="Este partido ya no se jugará."),
    ),
    NotificationKind.MATCH_REPLACED: MessageText(
        LocalizedText(en="You’re no longer in this match", es="Ya no juegas este partido"),
        LocalizedText(en="{actor} changed the players.", es="{actor} ha cambiado los jugadores."),
    ),
    NotificationKind.MATCH_REMINDER: MessageText(
        LocalizedText(en="Your match is coming up", es="Tu partido se acerca"),
        LocalizedText(en="See you on court.", es="Nos vemos en la pista."),
    ),
}
LEAGUE_INVITE = MessageText(
    LocalizedText(en="{actor} invited you to {league}", es="{actor} te invita a «{league}»"),
    LocalizedText(
        en="Join the league on Remontada to log your padel matches and follow the standings.",
        es="Únete a la liga en Remontada para registrar tus partidos de pádel y seguir la "
        "clasificación.",
    ),
)

# Babel patterns.
DATE_TIME_PATTERN = LocalizedText(en="EEEE d MMMM, HH:mm", es="EEEE, d 'de' MMMM, HH:mm")

WHEN_LABEL = LocalizedText(en="When", es="Cuándo")
CLUB_LABEL = LocalizedText(en="Club", es="Club")
LEAGUE_LABEL = LocalizedText(en="League", es="Liga")
TEAM_A_LABEL = LocalizedText(en="Team A", es="Pareja A")
TEAM_B_LABEL = LocalizedText(en="Team B", es="Pareja B")
SCORE_LABEL = LocalizedText(en="Score", es="Marcador")
INVITE_CODE_LABEL = LocalizedText(en="Invite code", es="Código de invitación")
OPEN_SLOT = LocalizedText(en="Open spot", es="Plaza libre")

OPEN_MATCH_ACTION = LocalizedText(en="Open the match", es="Abrir el partido")
OPEN_APP_ACTION = LocalizedText(en="Open Remontada", es="Abrir Remontada")
JOIN_LEAGUE_ACTION = LocalizedText(en="Join the league", es="Unirme a la liga")
UNSUBSCRIBE_ACTION = LocalizedText(en="Unsubscribe", es="Darme de baja")

PLAYER_REASON = LocalizedText(
    en="You get this email because email is on in your Remontada settings.",
    es="Recibes este correo porque tienes activado el correo en los ajustes de Remontada.",
)
INVITE_REASON = LocalizedText(
    en="You get this email because a league admin entered your address.",
    es="Recibes este correo porque quien administra una liga ha indicado tu dirección.",
)

UNSUBSCRIBE_QUESTION = MessageText(
    LocalizedText(en="Stop these emails?", es="¿Dejar de recibir estos correos?"),
    LocalizedText(
        en="Remontada will stop sending them to your address.",
        es="Remontada dejará de enviarlos a tu dirección.",
    ),
)
PLAYER_UNSUBSCRIBED = MessageText(
    LocalizedText(en="You’re unsubscribed", es="Te has dado de baja"),
    LocalizedText(
        en="You can turn email back on in the app’s Settings.",
        es="Puedes volver a activar el correo en los ajustes de la app.",
    ),
)
ADDRESS_UNSUBSCRIBED = MessageText(
    PLAYER_UNSUBSCRIBED.title,
    LocalizedText(
        en="You won’t get any more league invites by email.",
        es="No recibirás más invitaciones a ligas por correo.",
    ),
)
INVALID_LINK = MessageText(
    LocalizedText(en="This link doesn’t work", es="Este enlace no funciona"),
    LocalizedText(
        en="Open the whole link from the email, or turn email off in the app’s Settings.",
        es="Abre el enlace completo del correo o desactiva el correo en los ajustes de la app.",
    ),
)
