from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class SelfRelationshipError(ApiError):
    status_code = 422
    code = "self_relationship"
    message = LocalizedText(en="Choose a player other than yourself.", es="Elige a otro jugador.")


class FriendRequestNotFoundError(ApiError):
    status_code = 404
    code = "friend_request_not_found"
    message = LocalizedText(
        en="This request is no longer pending.", es="Esta solicitud ya no está pendiente."
    )


class FriendRequestBlockedError(ApiError):
    status_code = 403
    code = "friend_request_blocked"
    message = LocalizedText(
        en="You can’t send a request to this player.",
        es="No puedes enviar una solicitud a este jugador.",
    )
