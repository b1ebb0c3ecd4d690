from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class MatchNotFoundError(ApiError):
    status_code = 404
    code = "match_not_found"
    message = LocalizedText(
        en="This match doesn’t exist or is private.", es="Este partido no existe o es privado."
    )


class SetCountError(ApiError):
    status_code = 422
    code = "set_count"
    field = "sets"
    message = LocalizedText(
        en="Enter between one and three sets.", es="Anota entre uno y tres sets."
    )


class InvalidSetError(ApiError):
    status_code = 422
    code = "invalid_set"
    field = "sets"
    message = LocalizedText(
        en=(
            "Set {number}: {games_a}-{games_b} isn’t a valid set. A set ends 6-0 "
            "to 6-4, 7-5 or 7-6."
        ),
        es=(
            "Set {number}: {games_a}-{games_b} no es un set válido. Un set acaba "
            "de 6-0 a 6-4, 7-5 o 7-6."
        ),
    )


class TiedSetsError(ApiError):
    status_code = 422
    code = "tied_sets"
    field = "sets"
    message = LocalizedText(
        en="The sets are tied. Add the deciding set.",
        es="Hay empate a sets. Añade el set decisivo.",
    )


class RepeatedPlayerError(ApiError):
    status_code = 422
    code = "repeated_player"
    field = "players"
    message = LocalizedText(
        en="Choose four different players.", es="Elige cuatro jugadores distintos."
    )


class LoggerNotPlayingError(ApiError):
    status_code = 422
    code = "logger_not_playing"
    field = "players"
    message = LocalizedText(
        en="You can only log a match that you played in.",
        es="Solo puedes registrar un partido que hayas jugado.",
    )


class PlayerNotMemberError(ApiError):
    status_code = 422
    code = "player_not_member"
    field = "players"
    message = LocalizedText(
        en="Every player must be a member of the league.",
        es="Todos los jugadores deben ser miembros de la liga.",
    )


class PlayerNotEligibleError(ApiError):
    status_code = 422
    code = "player_not_eligible"
    field = "players"
    message = LocalizedText(
        en="A friendly is for your friends and the players of your leagues who have an account.",
        es="Un amistoso es para tus amigos y los jugadores con cuenta de tus ligas.",
    )


class PlayedTooLongAgoError(ApiError):
    status_code = 422
    code = "played_too_long_ago"
    field = "playedAt"
    message = LocalizedText(
        en="You can log matches from the last {limit} days.",
        es="Puedes registrar partidos de los últimos {limit} días.",
    )


class PlayedInFutureError(ApiError):
    status_code = 422
    code = "played_in_future"
    field = "playedAt"
    message = LocalizedText(
        en="This time is in the future. Log the match after you play it.",
        es="Esa hora aún no ha llegado. Registra el partido después de jugarlo.",
    )


class SeasonClosedError(ApiError):
    status_code = 409
    code = "season_closed"
    message = LocalizedText(
        en="This season has ended. Log the match in the current season.",
        es="Esta temporada ha terminado. Registra el partido en la temporada actual.",
    )


class SeasonFrozenError(ApiError):
    status_code = 409
    code = "season_frozen"
    message = LocalizedText(
        en="This season has ended, so its results can’t change.",
        es="Esta temporada ha terminado y sus resultados ya no se pueden cambiar.",
    )


class MatchDuplicateError(ApiError):
    status_code = 409
    code = "match_duplicate"
    message = LocalizedText(
        en="Another player has already logged this match.",
        es="Otra persona ya ha registrado este partido.",
    )


class MatchCancelledError(ApiError):
    status_code = 409
    code = "match_cancelled"
    message = LocalizedText(
        en="This match has been cancelled or deleted.",
        es="Este partido se ha cancelado o eliminado.",
    )


class StaleRevisionError(ApiError):
    status_code = 409
    code = "stale_revision"
    message = LocalizedText(
        en="This result has changed. Check it and try again.",
        es="Este resultado ha cambiado. Revísalo y vuelve a intentarlo.",
    )


class MatchWithoutResultError(ApiError):
    status_code = 409
    code = "match_without_result"
    message = LocalizedText(
        en="This match has no result yet.", es="Este partido aún no tiene resultado."
    )


class MatchConfirmedError(ApiError):
    status_code = 409
    code = "match_confirmed"
    message = LocalizedText(
        en="This result has already been confirmed.", es="Este resultado ya está confirmado."
    )


class MatchDisputedError(ApiError):
    status_code = 409
    code = "match_disputed"
    message = LocalizedText(
        en="This result is disputed. The player who logged it has to send it again.",
        es="Este resultado está en revisión. Quien lo registró debe volver a enviarlo.",
    )


class DisputeExpiredError(ApiError):
    status_code = 409
    code = "dispute_expired"
    message = LocalizedText(
        en="An automatic confirmation can be disputed for {limit} days only.",
        es="Una confirmación automática solo se puede impugnar durante {limit} días.",
    )


class OpponentRequiredError(ApiError):
    status_code = 403
    code = "opponent_required"
    message = LocalizedText(
        en="Only a player of the other team can confirm or dispute this result.",
        es="Solo la pareja rival puede confirmar o impugnar este resultado.",
    )


class LoggerRequiredError(ApiError):
    status_code = 403
    code = "logger_required"
    message = LocalizedText(
        en="Only the player who logged this result can edit it.",
        es="Solo quien registró este resultado puede editarlo.",
    )


class ParticipantRequiredError(ApiError):
    status_code = 403
    code = "participant_required"
    message = LocalizedText(
        en="Only a player of this match can add its result.",
        es="Solo quien juega este partido puede añadir su resultado.",
    )


class DeletionNotAllowedError(ApiError):
    status_code = 403
    code = "deletion_not_allowed"
    message = LocalizedText(
        en="You can’t delete or cancel this match.",
        es="No puedes eliminar ni cancelar este partido.",
    )
