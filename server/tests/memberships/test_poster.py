import re
from datetime import UTC, datetime

import pytest

from convoca.models.communities import Community


@pytest.fixture
def get_poster(client, community, organizer):
    async def send_poster_request(**params):
        path = f"/communities/{community.id}/invite-code/print"
        return await client.get(path, params=params, auth=organizer)

    return send_poster_request


def list_section_languages(response):
    return re.findall(r'<section lang="(\w+)"', response.text)


async def test_qr_code_holds_the_invite_link(community, get_poster):
    response = await get_poster()

    link = f"https://convoca.example/links/invite/{community.invite_code}"
    assert f'class="qr-code"><title>{link}</title>' in response.text


async def test_each_chosen_language_appears_once(get_poster):
    response = await get_poster(languages=["es", "ar", "es"])

    assert list_section_languages(response) == ["es", "ar"]


async def test_language_defaults_to_that_of_the_community(factory, community, get_poster):
    await factory.update_row(Community, community.id, language="ru")

    assert list_section_languages(await get_poster(language="fr")) == ["ru"]


async def test_expiry_is_in_the_requested_time_zone(factory, community, get_poster):
    expires_at = datetime(2099, 3, 1, 2, 30, tzinfo=UTC)
    await factory.update_row(Community, community.id, invite_expires_at=expires_at)

    response = await get_poster(timeZone="America/New_York")

    assert "Valid until February 28, 2099, 9:30" in response.text


async def test_unknown_time_zone_is_rejected(get_poster):
    assert (await get_poster(timeZone="America")).status_code == 422


async def test_expired_code_has_no_poster(factory, community, get_poster):
    expires_at = datetime(2020, 1, 1, tzinfo=UTC)
    await factory.update_row(Community, community.id, invite_expires_at=expires_at)

    assert (await get_poster()).json()["code"] == "invalid_code"
