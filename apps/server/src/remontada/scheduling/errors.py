from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class MatchNotScheduledError(ApiError):
    status_code = 409
    code = "match_not_scheduled"
    message = LocalizedText(
        en="This match has been cancelled or already has a result.",
        es="Este partido se ha cancelado o ya tiene resultado.",
    )


class MatchIdInUseError(ApiError):
    status_code = 409
    code = "match_id_in_use"
    message = LocalizedText(
        en="This match couldn’t be saved. Schedule it again.",
        es="No se ha podido guardar el partido. Vuelve a programarlo.",
    )


class OrganiserRequiredError(ApiError):
    status_code = 403
    code = "organiser_required"
    message = LocalizedText(
        en="Only the organiser or the league admin can change this match.",
        es="Solo quien organiza el partido o administra la liga puede cambiarlo.",
    )


class OrganiserMissingError(ApiError):
    status_code = 422
    code = "organiser_missing"
    field = "playerIds"
    message = LocalizedText(
        en="The organiser must be one of the players.",
        es="Quien organiza el partido tiene que jugarlo.",
    )


class TooFewPlayersError(ApiError):
    status_code = 422
    code = "too_few_players"
    field = "playerIds"
    message = LocalizedText(
        en="Choose at least {limit} players.", es="Elige al menos {limit} jugadores."
    )


class RepeatedPlayerError(ApiError):
    status_code = 422
    code = "repeated_player"
    field = "playerIds"
    message = LocalizedText(
        en="Each player can appear only once.", es="Cada jugador solo puede aparecer una vez."
    )


class InvitationBlockedError(ApiError):
    status_code = 422
    code = "invitation_blocked"
    field = "playerIds"
    message = LocalizedText(
        en="You can’t invite one of these players.",
        es="No puedes invitar a uno de estos jugadores.",
    )


class ScheduledInPastError(ApiError):
    status_code = 422
    code = "scheduled_in_past"
    field = "scheduledAt"
    message = LocalizedText(
        en="Choose a time in the future.", es="Elige una fecha y una hora futuras."
    )


class ScheduledTooFarError(ApiError):
    status_code = 422
    code = "scheduled_too_far"
    field = "scheduledAt"
    message = LocalizedText(
        en="A match can be scheduled up to {limit} days ahead.",
        es="Puedes programar un partido con hasta {limit} días de antelación.",
    )


class NotInvitedError(ApiError):
    status_code = 403
    code = "not_invited"
    message = LocalizedText(
        en="You’re not one of this match’s players.",
        es="No estás entre los jugadores de este partido.",
    )


class OrganiserCannotDeclineError(ApiError):
    status_code = 409
    code = "organiser_cannot_decline"
    message = LocalizedText(
        en="You organise this match. Cancel it if you can’t play.",
        es="Organizas este partido. Cancélalo si no puedes jugar.",
    )


class NoOpenSlotError(ApiError):
    status_code = 409
    code = "no_open_slot"
    message = LocalizedText(en="This match is already full.", es="Este partido ya está completo.")


class MatchAlreadyStartedError(ApiError):
    status_code = 409
    code = "match_already_started"
    message = LocalizedText(en="This match has already started.", es="Este partido ya ha empezado.")
