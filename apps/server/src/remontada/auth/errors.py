from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class InvalidSessionError(ApiError):
    status_code = 401
    code = "invalid_session"
    message = LocalizedText(
        en="Your session has ended. Sign in again.",
        es="Tu sesión ha caducado. Vuelve a iniciar sesión.",
    )

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class SignInRejectedError(ApiError):
    status_code = 401
    code = "sign_in_rejected"
    message = LocalizedText(
        en="We couldn’t verify your sign-in. Try again.",
        es="No hemos podido verificar tu inicio de sesión. Vuelve a intentarlo.",
    )


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = "provider_unavailable"
    message = LocalizedText(
        en="We can’t reach {provider} right now. Try again in a moment.",
        es="No podemos conectar con {provider} ahora mismo. Vuelve a intentarlo en un momento.",
    )
