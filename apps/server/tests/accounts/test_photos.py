from io import BytesIO

import pytest
from PIL import ExifTags, Image

from remontada.gateways.protocols import GatewayUnavailableError
from remontada.players.photos import run_photo_deletion
from tests.support.players import read_json


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 60), "blue")).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(player, content=None):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return player.put("/players/me/photo", files={"file": file})


def upload_and_download(player, content):
    photo_url = read_json(upload_photo(player, content))["photoUrl"]
    return player.client.get(photo_url).content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_served_as_a_square_jpeg(player, image_format):
    photo = Image.open(BytesIO(upload_and_download(player, encode_image(None, image_format))))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_metadata_is_removed(player):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private note"

    photo = upload_and_download(player, encode_image(exif=exif, comment="private note"))

    assert b"private note" not in photo


def test_orientation_is_applied(player):
    image = Image.new("RGB", (64, 64), "white")
    image.paste("black", (0, 0, 64, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3

    photo = Image.open(BytesIO(upload_and_download(player, encode_image(image, exif=exif))))

    assert photo.getpixel((256, 20)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image()[:-40], encode_image(None, "GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_unreadable_photo_is_refused(player, content):
    assert upload_photo(player, content).json()["code"] == "unreadable_photo"


def test_photo_above_the_pixel_limit_is_refused(player):
    response = upload_photo(player, encode_image(Image.new("1", (7100, 7100)), "PNG"))

    assert response.json()["message"] == "That photo is too large. The limit is 50 megapixels."


@pytest.mark.parametrize("excess_bytes", [1, 2**20])
def test_file_above_the_size_limit_is_refused(player, settings, excess_bytes):
    response = upload_photo(player, bytes(settings.max_photo_bytes + excess_bytes))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


def test_deleted_photo_stops_being_served_at_once(client, player):
    photo_url = read_json(upload_photo(player))["photoUrl"]

    read_json(player.delete("/players/me/photo"))

    assert client.get(photo_url).status_code == 404


def test_replaced_photo_is_deleted_from_storage(player, gateways, run_job):
    upload_photo(player)
    photo_url = read_json(upload_photo(player))["photoUrl"]

    run_job(run_photo_deletion)

    assert [f"/photos/{key}" for key in gateways.storage.objects] == [photo_url]


def test_deletion_is_retried_after_a_storage_outage(player, gateways, run_job):
    upload_photo(player)
    player.delete("/players/me/photo")
    gateways.storage.is_available = False
    with pytest.raises(GatewayUnavailableError):
        run_job(run_photo_deletion)
    gateways.storage.is_available = True

    run_job(run_photo_deletion)

    assert gateways.storage.objects == {}


def test_storage_outage_keeps_the_previous_photo(player, gateways):
    photo_url = read_json(upload_photo(player))["photoUrl"]
    gateways.storage.is_available = False

    assert upload_photo(player).status_code == 503
    assert player.get_profile()["photoUrl"] == photo_url
