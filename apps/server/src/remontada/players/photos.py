from datetime import timedelta
from io import BytesIO
from secrets import token_urlsafe

from PIL import Image, ImageOps
from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.settings import Settings
from remontada.gateways.protocols import Gateways
from remontada.players.errors import PhotoNotFoundError, PhotoResolutionError, UnreadablePhotoError
from remontada.players.models import DiscardedPhoto, Player

PHOTO_SIZE = (512, 512)
PHOTO_CONTENT_TYPE = "image/jpeg"
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
UPLOAD_TIMEOUT = timedelta(hours=1)


def encode_photo(content: bytes, *, max_pixels: int) -> bytes:
    """Return an upright, square JPEG that carries only the pixels of `content`."""
    resolution_error = PhotoResolutionError(megapixels=max_pixels / 1_000_000)
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > max_pixels:
                raise resolution_error
            # Lets the JPEG decoder scale down while it reads, which bounds its memory.
            image.draft("RGB", PHOTO_SIZE)
            ImageOps.exif_transpose(image, in_place=True)
            square = ImageOps.fit(image.convert("RGBA"), PHOTO_SIZE)
    except Image.DecompressionBombError as error:
        raise resolution_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadablePhotoError from error

    # A new image has none of the original's metadata, such as its GPS position.
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def reserve_photo_key(session: Session) -> str:
    """Return a new key, marked for deletion in case the upload never reaches `attach_photo`."""
    key = f"{token_urlsafe(24)}.jpg"
    session.add(DiscardedPhoto(key=key, delete_at=get_current_time() + UPLOAD_TIMEOUT))
    return key


def attach_photo(session: Session, player: Player, key: str) -> None:
    discard_photo(session, player)
    session.execute(delete(DiscardedPhoto).where(DiscardedPhoto.key == key))
    player.photo_key = key


def discard_photo(session: Session, player: Player) -> None:
    """Stop serving the photo of the locked `player` and queue the deletion of its object."""
    if player.photo_key is not None:
        session.add(DiscardedPhoto(key=player.photo_key, delete_at=get_current_time()))
        player.photo_key = None


def load_photo(session_factory: SessionFactory, gateways: Gateways, key: str) -> bytes:
    with session_factory.begin() as session:
        is_in_use = session.scalar(select(exists().where(Player.photo_key == key)))
    content = gateways.storage.get_object(key) if is_in_use else None
    if content is None:
        raise PhotoNotFoundError
    return content


def run_photo_deletion(
    session_factory: SessionFactory, _settings: Settings, gateways: Gateways
) -> None:
    while True:
        with session_factory.begin() as session:
            photo = session.scalar(
                select(DiscardedPhoto)
                .where(DiscardedPhoto.delete_at <= get_current_time())
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if photo is None:
                return
            gateways.storage.delete_object(photo.key)
            session.delete(photo)
