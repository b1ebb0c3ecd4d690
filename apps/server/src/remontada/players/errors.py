from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class PlayerNotFoundError(ApiError):
    status_code = 404
    code = "player_not_found"
    message = LocalizedText(
        en="We couldn’t find that player.", es="No hemos encontrado a ese jugador."
    )


class PhotoNotFoundError(ApiError):
    status_code = 404
    code = "photo_not_found"
    message = LocalizedText(en="That photo no longer exists.", es="Esa foto ya no existe.")


class UnreadablePhotoError(ApiError):
    status_code = 422
    code = "unreadable_photo"
    field = "file"
    message = LocalizedText(
        en="We couldn’t read that photo. Choose a JPEG, PNG or WebP image.",
        es="No hemos podido leer esa foto. Elige una imagen JPEG, PNG o WebP.",
    )


class PhotoResolutionError(ApiError):
    status_code = 422
    code = "photo_resolution_too_high"
    field = "file"
    message = LocalizedText(
        en="That photo is too large. The limit is {megapixels:g} megapixels.",
        es="Esa foto es demasiado grande. El límite es {megapixels:g} megapíxeles.",
    )
