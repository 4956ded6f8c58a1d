import asyncio
import re
from datetime import datetime, timedelta

import pytest

from convoca.core.clock import get_current_time
from convoca.models.communities import Community
from tests.support.locking import send_queued_requests


async def test_preview_shows_the_community_without_joining(
    factory, community, non_member, get_roles
):
    invite = await factory.get_json(f"/invites/{community.invite_code}", non_member)

    assert (invite["name"], invite["status"]) == ("Elm St Tenants", "not_member")
    assert await get_roles(non_member) == {}


async def test_accepting_makes_the_user_a_member(community, non_member, accept_invite, get_roles):
    response = await accept_invite(community, non_member)

    assert (response.json()["status"], response.json()["memberCount"]) == ("member", 2)
    assert await get_roles(non_member) == {"Elm St Tenants": "member"}


async def test_accepting_again_keeps_the_role(community, moderator, accept_invite, get_roles):
    await accept_invite(community, moderator)

    assert await get_roles(moderator) == {"Elm St Tenants": "moderator"}


async def test_concurrent_acceptances_count_each_user_once(factory, community, accept_invite):
    accounts = [await factory.create_account() for _ in range(3)]

    await asyncio.gather(*(accept_invite(community, account) for account in accounts * 2))

    body = await factory.get_json(f"/communities/{community.id}", community.organizer)
    assert body["memberCount"] == 4


@pytest.mark.parametrize("typed_code", ["acde2345", "ACDE-2345", " acde 2345 ", "ACDE٢٣٤٥"])
async def test_code_is_accepted_as_people_type_it(factory, community, non_member, typed_code):
    await factory.update_row(Community, community.id, invite_code="ACDE2345")

    invite = await factory.get_json(f"/invites/{typed_code}", non_member)

    assert invite["id"] == community.id


async def test_code_has_eight_characters_without_look_alikes(community):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", community.invite_code)


@pytest.mark.parametrize("code", ["00000000", "-", "%25", "%00"])
async def test_unknown_code_is_rejected(client, child, non_member, code):
    response = await client.get(f"/invites/{code}", auth=non_member)

    assert (response.status_code, response.json()["code"]) == (404, "invalid_code")


async def test_expired_code_is_rejected(clock, community, non_member, accept_invite):
    clock.advance_time(days=30)

    response = await accept_invite(community, non_member)

    assert (response.status_code, response.json()["code"]) == (404, "invalid_code")


async def test_replacement_invalidates_the_old_code(client, community, organizer, non_member):
    replacement = await client.post(f"/communities/{community.id}/invite-code", auth=organizer)

    old_response = await client.get(f"/invites/{community.invite_code}", auth=non_member)
    new_response = await client.get(f"/invites/{replacement.json()['inviteCode']}", auth=non_member)
    assert (old_response.status_code, new_response.status_code) == (404, 200)


async def test_replacement_is_valid_for_30_days(clock, client, community, organizer):
    clock.advance_time(days=30)
    expired_at = get_current_time()

    response = await client.post(f"/communities/{community.id}/invite-code", auth=organizer)

    expires_at = datetime.fromisoformat(response.json()["inviteExpiresAt"])
    assert expired_at <= expires_at - timedelta(days=30) <= get_current_time()


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(19, 200), (20, 429)])
async def test_20_wrong_codes_block_further_attempts(
    client, community, non_member, accept_invite, wrong_count, expected_status
):
    await client.get(f"/invites/{community.invite_code}", auth=non_member)
    for _ in range(wrong_count):
        await client.get("/invites/00000000", auth=non_member)

    response = await accept_invite(community, non_member)

    assert response.status_code == expected_status


async def test_acceptance_fails_when_the_last_member_leaves_first(
    factory, community, organizer, non_member, accept_invite, leave_community
):
    requests = [leave_community(community, organizer), accept_invite(community, non_member)]

    assert await send_queued_requests(factory, community.id, *requests) == [204, 404]
