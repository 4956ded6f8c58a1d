import pytest
from sqlalchemy import select

from convoca.models.communities import Community
from tests.support.locking import send_queued_requests


@pytest.fixture
def list_organizers(factory, community, member):
    async def list_organizer_names():
        items = await factory.list_items(f"/communities/{community.id}/members", member)
        return [item["displayName"] for item in items if item["role"] == "organizer"]

    return list_organizer_names


async def test_preview_names_the_default_successor(factory, community, organizer, member):
    await factory.create_sub_community(community)

    preview = await factory.get_json("/me/deletion-preview", organizer)

    assert preview["successions"] == [
        {
            "communityId": community.id,
            "communityName": "Elm St Tenants",
            "defaultSuccessor": {"id": member.id, "displayName": "María Ortiz"},
        }
    ]


async def test_preview_has_no_successor_for_the_last_member(factory, organizer):
    preview = await factory.get_json("/me/deletion-preview", organizer)

    assert [item["defaultSuccessor"] for item in preview["successions"]] == [None]


async def test_preview_is_empty_when_another_organizer_remains(factory, community, organizer):
    await factory.create_member(community, role="organizer")

    assert await factory.get_json("/me/deletion-preview", organizer) == {"successions": []}


async def test_chosen_member_becomes_organizer(
    community, organizer, member, moderator, request_deletion, list_organizers
):
    await request_deletion(organizer, successorIds={community.id: member.id})

    assert await list_organizers() == ["María Ortiz"]


async def test_longest_standing_moderator_is_the_default(
    factory, community, organizer, member, moderator, request_deletion, list_organizers
):
    await factory.create_member(community, role="moderator")

    await request_deletion(organizer)

    assert await list_organizers() == ["Luc Martin"]


async def test_longest_standing_member_is_the_default_without_a_current_moderator(
    factory, community, organizer, moderator, member, request_deletion, list_organizers
):
    await factory.remove_member(community, moderator)
    await factory.create_member(community)

    await request_deletion(organizer)

    assert await list_organizers() == ["María Ortiz"]


async def test_nobody_is_promoted_while_another_organizer_remains(
    community, member, moderator, request_deletion, list_organizers
):
    response = await request_deletion(moderator, successorIds={community.id: member.id})

    assert response.status_code == 204
    assert await list_organizers() == ["Dana Reyes"]


async def test_successor_from_another_community_is_rejected(
    factory, community, organizer, request_deletion, list_organizers
):
    other = await factory.create_community(name="Oak Co-op")

    response = await request_deletion(organizer, successorIds={community.id: other.organizer.id})

    assert response.status_code == 422
    assert await list_organizers() == ["Dana Reyes"]


async def test_successor_who_has_left_is_rejected_when_no_other_member_remains(
    factory, community, organizer, member, request_deletion
):
    await factory.remove_member(community, member)

    response = await request_deletion(organizer, successorIds={community.id: member.id})

    assert response.status_code == 422


async def test_user_cannot_be_their_own_successor(community, organizer, member, request_deletion):
    response = await request_deletion(organizer, successorIds={community.id: organizer.id})

    assert response.status_code == 422


@pytest.mark.parametrize("role", ["moderator", "organizer"])
async def test_concurrent_deletions_leave_an_organizer(
    factory, community, organizer, request_deletion, list_organizers, role
):
    successor = await factory.create_member(community, role=role)

    await send_queued_requests(
        factory, community.id, request_deletion(organizer), request_deletion(successor)
    )

    assert await list_organizers() == ["María Ortiz"]


async def test_community_is_deleted_with_its_last_member(factory, organizer, request_deletion):
    await request_deletion(organizer)

    assert (await factory.execute_statement(select(Community.id))).all() == []
