from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class LeagueNotFoundError(ApiError):
    status_code = 404
    code = "league_not_found"
    message = LocalizedText(
        en="This league doesn’t exist or is private.", es="Esta liga no existe o es privada."
    )


class SeasonNotFoundError(ApiError):
    status_code = 404
    code = "season_not_found"
    message = LocalizedText(
        en="This season doesn’t exist or is private.", es="Esta temporada no existe o es privada."
    )


class MembershipRequiredError(ApiError):
    status_code = 403
    code = "membership_required"
    message = LocalizedText(
        en="Only members of the league can do this.",
        es="Solo los miembros de la liga pueden hacer esto.",
    )


class AdminRequiredError(ApiError):
    status_code = 403
    code = "admin_required"
    message = LocalizedText(
        en="Only the league admin can do this.",
        es="Solo quien administra la liga puede hacer esto.",
    )


class InviteCodeNotFoundError(ApiError):
    status_code = 404
    code = "invite_code_not_found"
    field = "inviteCode"
    message = LocalizedText(en="Code not found", es="Código no encontrado")


class LeagueFullError(ApiError):
    status_code = 422
    code = "league_full"
    message = LocalizedText(
        en="A league can have up to {limit} members.",
        es="Una liga puede tener hasta {limit} miembros.",
    )


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"
    message = LocalizedText(
        en="This player isn’t in the league.", es="Este jugador no está en la liga."
    )


class JoinRequestNotFoundError(ApiError):
    status_code = 404
    code = "join_request_not_found"
    message = LocalizedText(
        en="This request is no longer pending.", es="Esta solicitud ya no está pendiente."
    )


class InvalidAdminError(ApiError):
    status_code = 422
    code = "invalid_admin"
    field = "playerId"
    message = LocalizedText(
        en="The new admin must be a member with an account.",
        es="Solo un miembro con cuenta puede administrar la liga.",
    )


class AdminCannotLeaveError(ApiError):
    status_code = 409
    code = "admin_cannot_leave"
    message = LocalizedText(
        en="Make another member the admin before you leave.",
        es="Cede la administración a otro miembro antes de salir.",
    )


class SeasonAlreadyEndedError(ApiError):
    status_code = 409
    code = "season_already_ended"
    message = LocalizedText(
        en="This season has already ended.", es="Esta temporada ya ha terminado."
    )


MEMBER_ERRORS = (LeagueNotFoundError, MembershipRequiredError)
ADMIN_ERRORS = (LeagueNotFoundError, AdminRequiredError)
