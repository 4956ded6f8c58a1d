from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from convoca.models.files import File
from tests.support.images import build_image_bytes


@pytest.fixture
def post_image(client, community, member):
    async def send_upload(content):
        params = {"communityId": community.id}
        return await client.post("/images", params=params, files={"file": content}, auth=member)

    return send_upload


@pytest.fixture
def upload_and_download(client, member, post_image):
    async def get_served_bytes(content, suffix=""):
        image = (await post_image(content)).json()
        return (await client.get(f"/images/{image['id']}{suffix}", auth=member)).content

    return get_served_bytes


async def test_orientation_is_applied_to_the_pixels(post_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = (await post_image(build_image_bytes((40, 30), exif=exif))).json()

    assert (image["width"], image["height"]) == (30, 40)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_served_image_has_no_metadata(upload_and_download, image_format, suffix):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "Elm Street"}
    metadata = {"exif": exif, "xmp": b"Elm Street", "comment": b"Elm Street"}
    content = build_image_bytes((40, 30), image_format, **metadata)

    served_bytes = await upload_and_download(content, suffix)

    assert (b"Elm Street" in content, b"Elm Street" in served_bytes) == (True, False)
    assert dict(Image.open(BytesIO(served_bytes)).getexif()) == {}


async def test_thumbnail_keeps_the_aspect_ratio(upload_and_download):
    served_bytes = await upload_and_download(build_image_bytes((1440, 1080)), "/thumbnail")

    assert Image.open(BytesIO(served_bytes)).size == (720, 540)


async def test_transparent_pixels_become_white(upload_and_download):
    content = build_image_bytes(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    served_bytes = await upload_and_download(content)

    assert Image.open(BytesIO(served_bytes)).getpixel((0, 0)) == (255, 255, 255)


async def test_pixel_count_is_refused_from_the_header_alone(post_image):
    header = build_image_bytes((10_000, 5001), "PNG", mode="1", color=0)[:100]

    response = await post_image(header)

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image_bytes((400, 300))[:800]],
    ids=["empty", "svg", "truncated"],
)
async def test_unreadable_file_is_refused(post_image, content):
    response = await post_image(content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


async def test_repeated_id_stores_one_image_with_its_thumbnail(
    factory, community, count_stored_files
):
    image_id = str(uuid4())
    await factory.upload_image(community, id=image_id)

    await factory.upload_image(community, id=image_id)

    assert await count_stored_files() == 2


async def test_stored_bytes_count_toward_the_quota(factory, community, organizer, adapters):
    await factory.upload_image(community)

    file_store = await factory.get_json(f"/communities/{community.id}/file-store", organizer)

    paths = adapters.file_storage.directory.iterdir()
    assert file_store["usedBytes"] == sum(path.stat().st_size for path in paths)


async def test_image_beyond_the_quota_is_refused(factory, community, post_image):
    file = await factory.upload_file(community)
    await factory.update_row(File, file["id"], size_bytes=5 * 1024**3 - 10)

    response = await post_image(build_image_bytes())

    assert response.json()["code"] == "quota_exceeded"


async def test_muted_member_cannot_upload(factory, community, member, post_image):
    await factory.moderate_target(community, "mute", "user", member.id)

    response = await post_image(build_image_bytes())

    assert response.json()["code"] == "muted"
