import re
from base64 import b64decode

import pytest

from convoca.models.users import Language
from convoca.rendering.localizer import Localizer


def list_printed_names(response):
    return re.findall(r"<td>\s*<bdi>(.*?)</bdi>", response.text)


async def test_notice_escapes_the_text(client, factory, community, member):
    announcement = await factory.create_announcement(community, title="<i>Lift", body="A <img> B")

    response = await client.get(f"/announcements/{announcement['id']}/print", auth=member)

    assert "&lt;i&gt;Lift" in response.text
    assert "A &lt;img&gt; B" in response.text


async def test_notice_embeds_its_photo(client, factory, community, member):
    image = await factory.upload_image(community)
    announcement = await factory.create_announcement(community, imageIds=[image["id"]])
    thumbnail = await client.get(f"/images/{image['id']}/thumbnail", auth=member)

    response = await client.get(f"/announcements/{announcement['id']}/print", auth=member)

    [encoded_image] = re.findall(r'<img src="data:image/jpeg;base64,(.*?)"', response.text)
    assert b64decode(encoded_image) == thumbnail.content


async def test_notice_does_not_name_the_author(client, announcement, path, member):
    response = await client.get(f"{path}/print", auth=member)

    assert announcement["title"] in response.text
    assert announcement["author"]["displayName"] not in response.text


async def test_notice_defaults_to_the_language_of_the_account(client, factory, community, path):
    reader = await factory.create_member(community, locale="ar")

    response = await client.get(f"{path}/print", auth=reader)

    assert '<html lang="ar" dir="rtl">' in response.text


async def test_hidden_announcement_has_no_notice(
    client, factory, community, announcement, path, moderator
):
    await factory.moderate_target(community, "hide", "announcement", announcement["id"], moderator)

    response = await client.get(f"{path}/print", auth=moderator)

    assert response.json()["code"] == "content_unavailable"


async def test_list_names_the_current_members_who_have_not_acknowledged(
    client, factory, community, organizer
):
    await factory.create_member(community, name="Zoe <b>")
    await factory.create_member(community, name="Álvaro")
    removed_member = await factory.create_member(community, name="Max")
    path = f"/announcements/{(await factory.create_announcement(community))['id']}"
    await factory.send_request("PUT", f"{path}/acknowledgement", organizer)
    await factory.remove_member(community, removed_member)

    response = await client.get(f"{path}/unacknowledged/print", auth=organizer)

    assert list_printed_names(response) == ["Álvaro", "Zoe &lt;b&gt;"]


@pytest.mark.parametrize(
    ("language", "count", "expected_start"),
    [
        (Language.RU, 21, "21 участник не"),
        (Language.RU, 12, "12 участников не"),
        (Language.AR, 2, "عضوان"),
        (Language.EN, 1200, "1,200 members"),
    ],
)
def test_list_summary_has_the_plural_form_of_its_count(language, count, expected_start):
    summary = Localizer(language).translate("unacknowledged_list.summary", count=count)

    assert summary.startswith(expected_start)
