from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class GuestNotFoundError(ApiError):
    status_code = 404
    code = "guest_not_found"
    message = LocalizedText(
        en="That guest is no longer in the league.", es="Ese invitado ya no está en la liga."
    )


class GuestNameTakenError(ApiError):
    status_code = 409
    code = "guest_name_taken"
    field = "name"
    message = LocalizedText(
        en="Someone in the league already has that name. Add a surname or an initial.",
        es="Ya hay alguien con ese nombre en la liga. Añade un apellido o una inicial.",
    )


class ClaimNotFoundError(ApiError):
    status_code = 404
    code = "claim_not_found"
    message = LocalizedText(
        en="That request has already been answered or withdrawn.",
        es="Esa solicitud ya se ha respondido o retirado.",
    )


class ClaimantHasMatchesError(ApiError):
    status_code = 409
    code = "claimant_has_matches"
    message = LocalizedText(
        en="Only a member with no results in this league can ask for a guest’s results.",
        es="Solo quien aún no tiene resultados en esta liga puede pedir los de un invitado.",
    )
