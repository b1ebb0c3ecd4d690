from fastapi import APIRouter, Response, UploadFile

from remontada.accounts import profile
from remontada.accounts.schemas import OwnPlayer, UpdateProfileRequest, UpdateSettingsRequest
from remontada.auth.dependencies import Caller, Visitor
from remontada.clubs.errors import UnknownClubError
from remontada.core.body_limits import BodyTooLargeError, read_upload
from remontada.core.errors import declare_errors
from remontada.core.rate_limits import PHOTO_UPLOAD_QUOTA, RateLimitedError, consume_quota
from remontada.players import photos
from remontada.players.errors import PhotoResolutionError, UnreadablePhotoError
from remontada.players.locks import lock_player

# A new photo gets a new key, so a cached response never becomes stale.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["account"])


class PhotoResponse(Response):
    media_type = photos.PHOTO_CONTENT_TYPE


@router.get("/players/me")
def get_own_player(caller: Caller) -> OwnPlayer:
    with caller.begin() as context:
        return profile.get_own_player(context)


@router.put("/players/me", responses=declare_errors(UnknownClubError))
def update_own_profile(request: UpdateProfileRequest, caller: Caller) -> OwnPlayer:
    with caller.begin() as context:
        return profile.update_profile(context, request=request)


@router.patch("/players/me/settings")
def update_own_settings(request: UpdateSettingsRequest, caller: Caller) -> OwnPlayer:
    with caller.begin() as context:
        return profile.update_settings(context, request=request)


@router.put(
    "/players/me/photo",
    responses=declare_errors(
        BodyTooLargeError, UnreadablePhotoError, PhotoResolutionError, RateLimitedError
    ),
)
def upload_own_photo(file: UploadFile, caller: Caller) -> OwnPlayer:
    # Two transactions, so that decoding and the storage request hold no database connection.
    with caller.begin() as context:
        consume_quota(context.session, context.settings, PHOTO_UPLOAD_QUOTA, context.player_id)
        key = photos.reserve_photo_key(context.session)

    content = read_upload(file, caller.settings.max_photo_bytes)
    photo = photos.encode_photo(content, max_pixels=caller.settings.max_photo_pixels)
    caller.gateways.storage.put_object(key, photo, photos.PHOTO_CONTENT_TYPE)

    with caller.begin() as context:
        player = lock_player(context.session, context.player_id)
        photos.attach_photo(context.session, player, key)
        return profile.build_own_player(context.session, player)


@router.delete("/players/me/photo")
def delete_own_photo(caller: Caller) -> OwnPlayer:
    with caller.begin() as context:
        player = lock_player(context.session, context.player_id)
        photos.discard_photo(context.session, player)
        return profile.build_own_player(context.session, player)


@router.get("/photos/{key}", include_in_schema=False)
def get_photo(key: str, visitor: Visitor) -> PhotoResponse:
    """Needs no session, because image views send no header. The key is unguessable."""
    content = photos.load_photo(visitor.session_factory, visitor.gateways, key)
    return PhotoResponse(content, headers=PHOTO_HEADERS)
